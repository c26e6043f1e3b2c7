import { memo } from 'react';
import Svg, { Path } from 'react-native-svg';

import { colors } from '@/theme';
import type { Size } from '@/types/geometry';

const PARTICLE_COUNT = 70;

/** A fixed pseudo-random fraction in [0, 1) for `seed`. */
function getNoise(seed: number): number {
  return Math.abs(Math.sin(seed * 12.9898) * 43758.5453) % 1;
}

/** Specks far smaller than any star, which make movement through empty water visible. */
export const MarineSnow = memo(function MarineSnow({ width, height }: Size) {
  const path = Array.from({ length: PARTICLE_COUNT }, (_, index) => {
    const x = Math.round(getNoise(index * 3 + 1) * width);
    const y = Math.round(getNoise(index * 3 + 2) * height);
    return `M${x} ${y}v${getNoise(index * 3 + 3).toFixed(1)}`;
  }).join('');
  return (
    <Svg width={width} height={height}>
      <Path d={path} stroke={colors.waterHighlight} strokeOpacity={0.3} strokeLinecap="round" />
    </Svg>
  );
});
