import { memo } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';

import { families, getFamily, speciesList } from '@/data/catalog';
import { DEPTH_ZONES, getCombinedBand } from '@/domain/depth';
import { filterSpecies, matchesFamilies } from '@/domain/filter';
import { getMapY } from '@/domain/mapPosition';
import { colors, zoneColors } from '@/theme';
import type { Species } from '@/types/species';

import { useMapLitSpeciesIds } from './useMapLitSpeciesIds';

export const OVERVIEW_WIDTH = 48;
/** Points above 0 m, so that a dot at the surface is not clipped. */
export const OVERVIEW_PADDING = 4;

const DOTS_LEFT = 5;
const DOTS_WIDTH = 32;
const TRACK_LEFT = 42;
const MAX_BAND_WIDTH = 8;

const DOT_STYLES = { dim: { diameter: 2.6, opacity: 0.6 }, lit: { diameter: 3.4, opacity: 1 } };
const FILTERED_DOT_OPACITY = 0.12;

/** One minute segment per species, which a round line cap draws as a dot. */
function createDotPath(members: Species[], scaleY: number): string {
  return members
    .map(({ mapX, mapY }) => `M${DOTS_LEFT + mapX * DOTS_WIDTH} ${mapY * scaleY}h0.1`)
    .join('');
}

interface RulerOverviewProps {
  /** Points per unit of mapY. */
  scaleY: number;
  height: number;
  familyIds: readonly string[];
}

/** The whole map in miniature: the zones, every star, and the band of each selected family. */
export const RulerOverview = memo(function RulerOverview({
  scaleY,
  height,
  familyIds,
}: RulerOverviewProps) {
  const litSpeciesIds = useMapLitSpeciesIds();
  const bandWidth = Math.min(MAX_BAND_WIDTH, DOTS_WIDTH / familyIds.length);
  const bandsLeft = TRACK_LEFT - 3 - bandWidth * familyIds.length;
  return (
    <Svg
      width={OVERVIEW_WIDTH}
      height={height}
      viewBox={`0 ${-OVERVIEW_PADDING} ${OVERVIEW_WIDTH} ${height}`}
    >
      {DEPTH_ZONES.map(({ id, minM, maxM }) => (
        <Rect
          key={id}
          x={TRACK_LEFT}
          y={getMapY(minM) * scaleY + 1}
          width={3}
          height={getMapY(maxM - minM) * scaleY - 2}
          rx={1.5}
          fill={zoneColors[id]}
          stroke={colors.border}
        />
      ))}
      <Path
        d={DEPTH_ZONES.map(({ maxM }) => `M2 ${getMapY(maxM) * scaleY}H${TRACK_LEFT - 2}`).join('')}
        stroke={colors.border}
      />
      {familyIds.map((familyId, index) => {
        const band = getCombinedBand(filterSpecies(speciesList, [familyId], null));
        return (
          band && (
            <Rect
              key={familyId}
              testID={`family-band-${familyId}`}
              x={bandsLeft + index * bandWidth}
              y={getMapY(band.minM) * scaleY}
              width={bandWidth - 1}
              height={Math.max(3, getMapY(band.maxM - band.minM) * scaleY)}
              rx={bandWidth / 2}
              fill={getFamily(familyId).colorHex}
              fillOpacity={0.55}
            />
          )
        );
      })}
      {families.flatMap((family) =>
        Object.entries(DOT_STYLES).map(([state, { diameter, opacity }]) => {
          const members = filterSpecies(speciesList, [family.id], null).filter(
            ({ id }) => litSpeciesIds.has(id) === (state === 'lit'),
          );
          return (
            members[0] && (
              <Path
                key={`${family.id}-${state}`}
                testID="overview-dots"
                d={createDotPath(members, scaleY)}
                stroke={family.colorHex}
                strokeWidth={diameter}
                strokeLinecap="round"
                strokeOpacity={
                  matchesFamilies(members[0], familyIds) ? opacity : FILTERED_DOT_OPACITY
                }
              />
            )
          );
        }),
      )}
    </Svg>
  );
});
