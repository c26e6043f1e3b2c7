import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line, Path } from 'react-native-svg';

import { AppText } from '@/components/AppText';
import { landmarks } from '@/data/guide';
import { projectToLayer, SIDE_MARGIN, SURFACE_MARGIN, type Viewport } from '@/domain/camera';
import { DEPTH_ZONES, MAX_DEPTH_M } from '@/domain/depth';
import { formatDepth } from '@/domain/format';
import { getMapY, UNKNOWN_BAND_MAP_Y } from '@/domain/mapPosition';
import { applyAlpha, colors, spacing } from '@/theme';
import type { Rectangle } from '@/types/geometry';

import { MapItem } from './MapItem';
import { MapLayer } from './MapLayer';
import type { MapCamera } from './useMapCamera';

const WAVE_HEIGHT = 8;
const WAVE_COUNT = 7;

// `top` is relative to the guide's line. A landmark's text is above its line and a boundary's
// caption below, so the two can share a depth.
const SURFACE_AREA = { top: -SURFACE_MARGIN, width: Infinity, height: SURFACE_MARGIN };
const LANDMARK_AREA = { top: -64, width: 100, height: 64 };
const CAPTION_AREA = { top: 0, width: 104, height: 22 };

const BOUNDARIES = [
  ...DEPTH_ZONES.slice(1).map((zone) => ({ depthM: zone.minM, label: zone.label })),
  { depthM: MAX_DEPTH_M, label: 'End of the map' },
];

/** The areas of the guides' text in layer coordinates, with the camera at its left bound at 1×. */
export function getGuideAreas(viewport: Viewport, zoom: number): Rectangle[] {
  return [
    { depthM: 0, ...SURFACE_AREA },
    ...BOUNDARIES.map(({ depthM }) => ({ depthM, ...CAPTION_AREA })),
    ...landmarks.map(({ depthM }) => ({ depthM, ...LANDMARK_AREA })),
  ].map(({ depthM, top, width, height }) => {
    const { y } = projectToLayer({ mapX: 0, mapY: getMapY(depthM) }, viewport, zoom);
    return { x: -SIDE_MARGIN, y: y + top, width: width + spacing.screen, height };
  });
}

function Surface({ width }: { width: number }) {
  const halfWave = width / WAVE_COUNT;
  const path = `M0 ${WAVE_HEIGHT / 2}q${halfWave / 2} -5 ${halfWave} 0${`t${halfWave} 0`.repeat(WAVE_COUNT - 1)}`;
  return (
    <View style={styles.surface}>
      <AppText variant="diagramCapitals" color="textSecondary" style={styles.surfaceCaption}>
        Surface · 0 m
      </AppText>
      <Svg width={width} height={WAVE_HEIGHT}>
        <Path d={path} fill="none" stroke={colors.waterHighlight} strokeOpacity={0.45} />
      </Svg>
    </View>
  );
}

/** The surface, the zone boundaries, the landmarks and the "depth unknown" band. */
export const DepthGuides = memo(function DepthGuides({ camera }: { camera: MapCamera }) {
  const { width, maxMapY } = camera.viewport;
  return (
    <MapLayer camera={camera} axes="y">
      <Surface width={width} />
      {BOUNDARIES.map(({ depthM, label }) => (
        <MapItem key={depthM} camera={camera} mapX={0} mapY={getMapY(depthM)} aria-hidden>
          <Svg width={width} height={1}>
            <Line
              x2={width}
              y1={0.5}
              y2={0.5}
              stroke={colors.waterHighlight}
              strokeOpacity={0.25}
              strokeDasharray="2 5"
            />
          </Svg>
          <AppText variant="diagramCapitals" color="textSecondary" style={styles.caption}>
            {label} · {formatDepth(depthM)}
          </AppText>
        </MapItem>
      ))}
      {landmarks.map(({ id, depthM, label }) => (
        <MapItem
          key={id}
          camera={camera}
          mapX={0}
          mapY={getMapY(depthM)}
          accessible
          style={styles.landmark}
        >
          <View style={styles.landmarkTick} />
          <AppText variant="diagram" style={styles.landmarkDepth}>
            {formatDepth(depthM)}
          </AppText>
          <AppText variant="diagramNote" color="textMuted">
            {label}
          </AppText>
        </MapItem>
      ))}
      {maxMapY > UNKNOWN_BAND_MAP_Y && (
        <MapItem
          camera={camera}
          mapX={0}
          mapY={UNKNOWN_BAND_MAP_Y}
          accessible
          style={[styles.unknownBand, { width }]}
        >
          <AppText variant="diagramCapitals" color="textBody">
            Depth unknown
          </AppText>
          <AppText variant="diagramNote" color="textSecondary">
            No reliable depth was found for these species, so they sit off the scale.
          </AppText>
        </MapItem>
      )}
    </MapLayer>
  );
});

const styles = StyleSheet.create({
  surface: { position: 'absolute', top: -WAVE_HEIGHT / 2 },
  surfaceCaption: { position: 'absolute', top: -18, left: spacing.screen },
  caption: { marginTop: 6, marginLeft: spacing.screen },
  landmark: {
    top: LANDMARK_AREA.top,
    width: LANDMARK_AREA.width + spacing.screen,
    height: LANDMARK_AREA.height,
    justifyContent: 'flex-end',
    paddingLeft: spacing.screen,
    paddingBottom: 5,
  },
  landmarkTick: {
    position: 'absolute',
    left: 0,
    bottom: 0,
    width: 96,
    height: 1,
    backgroundColor: applyAlpha(colors.waterHighlight, 0.22),
  },
  landmarkDepth: { color: applyAlpha(colors.waterHighlight, 0.75) },
  unknownBand: {
    gap: 2,
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.borderStrong,
    backgroundColor: colors.sheet,
  },
});
