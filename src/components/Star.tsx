import { memo, useId } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Defs, Path, RadialGradient, Stop } from 'react-native-svg';

import { colors } from '@/theme';

const DIM_OPACITY = 0.3;

/** Radius of the glow around a lit star of `radius`. */
function getGlowRadius(radius: number): number {
  return radius * 2 + 9;
}

/** Four fine points, each `length` long and twice `waist` wide at the centre. */
function createSpikePath(length: number, waist: number): string {
  return `M0 ${-length}L${waist} ${-waist}L${length} 0L${waist} ${waist}L0 ${length}L${-waist} ${waist}L${-length} 0L${-waist} ${-waist}Z`;
}

interface StarShapeProps {
  colorHex: string;
  radius: number;
  isLit: boolean;
  /** Marks a species whose length, and therefore radius, is unknown. */
  isDashed?: boolean;
  dimOpacity?: number;
}

/** A star centred on the origin of the enclosing Svg group. */
export function StarShape({
  colorHex,
  radius,
  isLit,
  isDashed = false,
  dimOpacity = DIM_OPACITY,
}: StarShapeProps) {
  const gradientId = `star${useId()}`;
  const outline = isDashed && (
    <Circle
      r={radius + 2}
      fill="none"
      stroke={colorHex}
      strokeOpacity={isLit ? 1 : dimOpacity}
      strokeDasharray="2 2"
    />
  );
  if (!isLit) {
    // Not a group with an opacity: Android allocates a bitmap of the whole Svg for each such group.
    return (
      <>
        <Circle r={radius} fill={colorHex} fillOpacity={dimOpacity} />
        <Circle r={Math.max(1.5, radius * 0.32)} fill={colors.starCore} fillOpacity={dimOpacity} />
        {outline}
      </>
    );
  }
  const glowRadius = getGlowRadius(radius);
  const edgeOffset = radius / glowRadius;
  return (
    <>
      <Defs>
        {/* The white core, the coloured disc and the glow, from the centre outwards. */}
        <RadialGradient id={gradientId}>
          <Stop offset={edgeOffset * 0.3} stopColor={colors.starCore} />
          <Stop offset={edgeOffset * 0.8} stopColor={colorHex} />
          <Stop offset={edgeOffset * 1.08} stopColor={colorHex} stopOpacity={0.45} />
          <Stop offset={0.6} stopColor={colorHex} stopOpacity={0.14} />
          <Stop offset={1} stopColor={colorHex} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Circle r={glowRadius} fill={`url(#${gradientId})`} />
      <Path
        d={createSpikePath(radius * 1.4 + 5, radius * 0.07 + 0.55)}
        fill={colors.starCore}
        fillOpacity={0.85}
      />
      {outline}
    </>
  );
}

/** A decorative star in a square whose side is twice `getGlowRadius(radius)`. */
export const Star = memo(function Star(props: StarShapeProps) {
  const extent = getGlowRadius(props.radius);
  return (
    <View aria-hidden>
      <Svg
        width={extent * 2}
        height={extent * 2}
        viewBox={`${-extent} ${-extent} ${extent * 2} ${extent * 2}`}
      >
        <StarShape {...props} />
      </Svg>
    </View>
  );
});
