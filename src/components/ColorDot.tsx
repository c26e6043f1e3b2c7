import { View } from 'react-native';

import { radius } from '@/theme';

export function ColorDot({ color, size = 7 }: { color: string; size?: number }) {
  return (
    <View
      style={{ width: size, height: size, borderRadius: radius.pill, backgroundColor: color }}
    />
  );
}
