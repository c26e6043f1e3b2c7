import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, G, RadialGradient, Stop } from 'react-native-svg';

import { AppText } from '@/components/AppText';
import { StarShape } from '@/components/Star';
import { getFamily, speciesList } from '@/data/catalog';
import type { Progress } from '@/domain/progress';
import { colors } from '@/theme';

const SIZE = 280;
const RING_RADIUS = 86;
const RING_WIDTH = 8;
const CIRCUMFERENCE = 2 * Math.PI * RING_RADIUS;

/** Consecutive stars alternate between these distances from the centre. */
const ORBIT_RADII = { even: 110, odd: 124 };

interface ProgressRingProps {
  progress: Progress;
  litSpeciesIds: ReadonlySet<string>;
}

/** The overall progress, encircled by one star per species in family order. */
export function ProgressRing({
  progress: { litCount, totalCount, percent },
  litSpeciesIds,
}: ProgressRingProps) {
  const glowId = `glow${useId()}`;
  const fraction = litCount / totalCount;
  return (
    <View
      accessible
      role="img"
      aria-label={`${litCount} of ${totalCount} stars lit, ${percent}%`}
      style={styles.container}
    >
      <Svg width={SIZE} height={SIZE} viewBox={`${-SIZE / 2} ${-SIZE / 2} ${SIZE} ${SIZE}`}>
        <Defs>
          <RadialGradient id={glowId}>
            <Stop offset={0.2} stopColor={colors.accent} stopOpacity={0.05 + 0.2 * fraction} />
            <Stop offset={1} stopColor={colors.accent} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Circle r={SIZE / 2} fill={`url(#${glowId})`} />
        <Circle r={RING_RADIUS} fill="none" stroke={colors.track} strokeWidth={RING_WIDTH} />
        {litCount > 0 && (
          <Circle
            r={RING_RADIUS}
            fill="none"
            stroke={colors.accent}
            strokeWidth={RING_WIDTH}
            strokeLinecap="round"
            strokeDasharray={[fraction * CIRCUMFERENCE, CIRCUMFERENCE]}
            transform="rotate(-90)"
          />
        )}
        {speciesList.map((species, index) => {
          const angle = (2 * Math.PI * index) / speciesList.length;
          const distance = index % 2 === 0 ? ORBIT_RADII.even : ORBIT_RADII.odd;
          return (
            <G
              key={species.id}
              transform={`translate(${(Math.sin(angle) * distance).toFixed(1)} ${(-Math.cos(angle) * distance).toFixed(1)})`}
            >
              <StarShape
                colorHex={getFamily(species.familyId).colorHex}
                radius={3}
                isLit={litSpeciesIds.has(species.id)}
              />
            </G>
          );
        })}
      </Svg>
      <View style={styles.figures}>
        <AppText variant="title">
          {litCount} / {totalCount}
        </AppText>
        <AppText variant="tab" color="textSecondary">
          {percent}% lit
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignSelf: 'center', alignItems: 'center', justifyContent: 'center' },
  figures: { position: 'absolute', alignItems: 'center', gap: 2 },
});
