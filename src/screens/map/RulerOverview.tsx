import { memo } from 'react';
import Svg, { Circle, Line, Rect } from 'react-native-svg';

import { getFamily, speciesList } from '@/data/catalog';
import { DEPTH_ZONES, getCombinedBand } from '@/domain/depth';
import { filterSpecies, matchesFamilies } from '@/domain/filter';
import { getMapY } from '@/domain/mapPosition';
import { useLitSpeciesIds } from '@/hooks/useUserData';
import { colors, zoneColors } from '@/theme';

export const OVERVIEW_WIDTH = 48;
/** Points above 0 m, so that a dot at the surface is not clipped. */
export const OVERVIEW_PADDING = 4;

const DOTS_LEFT = 5;
const DOTS_WIDTH = 32;
const TRACK_LEFT = 42;
const MAX_BAND_WIDTH = 8;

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
  const litSpeciesIds = useLitSpeciesIds();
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
      {DEPTH_ZONES.map(({ id, maxM }) => (
        <Line
          key={id}
          x1={2}
          x2={TRACK_LEFT - 2}
          y1={getMapY(maxM) * scaleY}
          y2={getMapY(maxM) * scaleY}
          stroke={colors.border}
        />
      ))}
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
      {speciesList.map((species) => {
        const isLit = litSpeciesIds.has(species.id);
        const isEnabled = matchesFamilies(species, familyIds);
        return (
          <Circle
            key={species.id}
            testID="overview-dot"
            cx={DOTS_LEFT + species.mapX * DOTS_WIDTH}
            cy={species.mapY * scaleY}
            r={isLit ? 1.7 : 1.3}
            fill={getFamily(species.familyId).colorHex}
            fillOpacity={isEnabled ? (isLit ? 1 : 0.6) : 0.12}
          />
        );
      })}
    </Svg>
  );
});
