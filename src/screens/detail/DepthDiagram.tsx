import { StyleSheet, View } from 'react-native';
import Svg, { Line, Path, Rect } from 'react-native-svg';

import { AppText } from '@/components/AppText';
import { SpeciesImage } from '@/components/SpeciesImage';
import { DEPTH_ZONES, type DepthBand, MAX_DEPTH_M, selectMagnifiedDepthM } from '@/domain/depth';
import { formatDepth } from '@/domain/format';
import { colors, zoneColors } from '@/theme';

const HEIGHT = 240;
const AXIS_WIDTH = 52;
const MAGNIFIED_AXIS_WIDTH = 44;
const MAGNIFIED_WIDTH = 56;
const CONNECTOR_WIDTH = 24;
const BAND_WIDTH = 12;
const MIN_BAND_HEIGHT = 4;
const ZONE_GAP = 1.5;
const ZONE_LABEL_WIDTH = 68;
const MAX_IMAGE_WIDTH = 110;

const TEXT_HEIGHT = 14;

interface DepthFigures {
  habitatBand: DepthBand | null;
  forageBand: DepthBand | null;
  maxDiveDepthM: number | null;
  colorHex: string;
}

interface ColumnProps extends DepthFigures {
  x: number;
  width: number;
  /** The depth at the bottom of the column. */
  bottomM: number;
}

/** The zones from the surface to `bottomM`, with both bands and the record dive. */
function Column({
  x,
  width,
  bottomM,
  habitatBand,
  forageBand,
  maxDiveDepthM,
  colorHex,
}: ColumnProps) {
  const getY = (depthM: number) => (Math.min(depthM, bottomM) / bottomM) * HEIGHT;
  const getBandProps = ({ minM, maxM }: DepthBand) => {
    const height = Math.max(MIN_BAND_HEIGHT, getY(maxM) - getY(minM));
    return {
      y: getY(minM),
      height,
      width: BAND_WIDTH,
      rx: Math.min(BAND_WIDTH, height) / 2,
      fill: colorHex,
    };
  };
  return (
    <>
      {DEPTH_ZONES.filter((zone) => zone.minM < bottomM).map(({ id, minM, maxM }) => (
        <Rect
          key={id}
          x={x}
          y={getY(minM)}
          width={width}
          height={getY(maxM) - getY(minM) - ZONE_GAP}
          rx={5}
          fill={zoneColors[id]}
        />
      ))}
      {habitatBand && <Rect testID="habitat-band" x={x + 11} {...getBandProps(habitatBand)} />}
      {forageBand && (
        <Rect
          testID="forage-band"
          x={x + 33}
          {...getBandProps(forageBand)}
          fillOpacity={0.25}
          stroke={colorHex}
        />
      )}
      {maxDiveDepthM !== null && maxDiveDepthM <= bottomM && (
        <Line
          x1={x + 4}
          x2={x + MAGNIFIED_WIDTH - 4}
          y1={getY(maxDiveDepthM)}
          y2={getY(maxDiveDepthM)}
          stroke={colors.textPrimary}
          strokeWidth={1.5}
          strokeDasharray="4 3"
        />
      )}
    </>
  );
}

/** The 0–3,000 m bar. A shallow species also gets a magnified view of the top of the bar. */
export function DepthDiagram({
  width,
  speciesId,
  ...figures
}: DepthFigures & { width: number; speciesId: string }) {
  const band = figures.habitatBand ?? figures.forageBand;
  const magnifiedDepthM = selectMagnifiedDepthM(band);
  const magnifiedX = width - MAGNIFIED_AXIS_WIDTH - MAGNIFIED_WIDTH;
  const barRight = magnifiedDepthM === null ? width : magnifiedX - CONNECTOR_WIDTH;
  const imageWidth = Math.min(
    MAX_IMAGE_WIDTH,
    width - AXIS_WIDTH - MAGNIFIED_WIDTH - ZONE_LABEL_WIDTH,
  );
  const getTextTop = (fraction: number) => fraction * HEIGHT - TEXT_HEIGHT / 2;
  return (
    <View style={styles.diagram}>
      <Svg width={width} height={HEIGHT}>
        <Column x={AXIS_WIDTH} width={barRight - AXIS_WIDTH} bottomM={MAX_DEPTH_M} {...figures} />
        {magnifiedDepthM !== null && (
          <>
            <Path
              d={`M${barRight} 0H${magnifiedX}V${HEIGHT}L${barRight} ${(magnifiedDepthM / MAX_DEPTH_M) * HEIGHT}Z`}
              fill={colors.control}
            />
            <Column x={magnifiedX} width={MAGNIFIED_WIDTH} bottomM={magnifiedDepthM} {...figures} />
          </>
        )}
      </Svg>
      {band && magnifiedDepthM === null && (
        <View
          style={[
            styles.image,
            { top: ((band.minM + band.maxM) / 2 / MAX_DEPTH_M) * HEIGHT - imageWidth / 4 },
          ]}
        >
          <SpeciesImage speciesId={speciesId} width={imageWidth} />
        </View>
      )}
      {[0, ...DEPTH_ZONES.map((zone) => zone.maxM)].map((depthM) => (
        <AppText
          key={depthM}
          variant="diagram"
          color="textSecondary"
          style={[styles.axisLabel, { top: getTextTop(depthM / MAX_DEPTH_M) }]}
        >
          {formatDepth(depthM)}
        </AppText>
      ))}
      {DEPTH_ZONES.map(({ id, label, minM, maxM }) => (
        <AppText
          key={id}
          variant="diagramCapitals"
          color="textBody"
          style={[
            styles.label,
            { right: width - barRight + 6, top: getTextTop((minM + maxM) / 2 / MAX_DEPTH_M) },
          ]}
        >
          {label}
        </AppText>
      ))}
      {magnifiedDepthM !== null &&
        [0, 0.5, 1].map((fraction) => (
          <AppText
            key={fraction}
            variant="diagram"
            color="textSecondary"
            style={[
              styles.label,
              { left: magnifiedX + MAGNIFIED_WIDTH + 6, top: getTextTop(fraction) },
            ]}
          >
            {formatDepth(fraction * magnifiedDepthM)}
          </AppText>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  diagram: { marginVertical: TEXT_HEIGHT / 2 },
  label: { position: 'absolute' },
  image: { position: 'absolute', left: AXIS_WIDTH + MAGNIFIED_WIDTH },
  axisLabel: { position: 'absolute', left: 0, width: AXIS_WIDTH - 6, textAlign: 'right' },
});
