import { useId } from 'react';
import { View } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Stop } from 'react-native-svg';

import { colors } from '@/theme';
import type { BlowShape } from '@/types/species';

const SIZE = 60;

/** Each plume rises from the blowhole at (30, 52). */
const PLUME_PATHS: Record<BlowShape, string> = {
  column:
    'M29 52C28 40 24 26 23 15C20 9 24 3 28 4C30 0 36 2 36 6C40 8 39 13 37 16C36 27 32 40 31 52Z',
  bushy:
    'M29 52C27 45 22 40 18 35C11 33 11 24 17 22C17 15 25 12 29 15C34 10 43 15 42 21C49 23 49 32 42 35C38 40 33 45 31 52Z',
  'v-shaped':
    'M29 52C24 42 15 32 10 23C5 19 8 11 13 12C17 8 23 12 22 18C26 27 29 38 30 46C31 38 34 27 38 18C37 12 43 8 47 12C52 11 55 19 50 23C45 32 36 42 31 52Z',
  'heart-shaped': 'M29 52C25 43 13 37 12 27C11 17 25 13 30 27C35 13 49 17 48 27C47 37 35 43 31 52Z',
  angled:
    'M29 52C24 46 17 42 10 38C3 38 1 30 5 27C4 20 12 16 16 20C22 19 25 25 24 30C27 37 30 45 31 52Z',
  low: 'M29 52C27 48 23 46 21 44C16 42 18 35 23 36C24 30 33 30 35 35C41 33 44 41 39 44C37 46 33 48 31 52Z',
};

/** Decorative: the blow's description accompanies it. */
export function BlowDrawing({ shape }: { shape: BlowShape }) {
  const gradientId = `plume${useId()}`;
  return (
    <View aria-hidden testID={`blow-${shape}`}>
      <Svg width={SIZE} height={SIZE}>
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset={0} stopColor={colors.waterHighlight} stopOpacity={0.3} />
            <Stop offset={1} stopColor={colors.starCore} stopOpacity={0.95} />
          </LinearGradient>
        </Defs>
        <Path d={PLUME_PATHS[shape]} fill={`url(#${gradientId})`} />
        <Path d="M14 57Q30 47 50 57Z" fill={colors.textMuted} />
        <Path d="M4 57.5H56" stroke={colors.accent} strokeOpacity={0.6} strokeLinecap="round" />
      </Svg>
    </View>
  );
}
