import Ionicons from '@expo/vector-icons/Ionicons';
import type { ComponentProps } from 'react';

import { type ColorName, colors } from '@/theme';

export type IconName = ComponentProps<typeof Ionicons>['name'];

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the enclosing control carries the accessibility label. */
export function Icon({ name, size = 20, color = 'textPrimary' }: IconProps) {
  return <Ionicons name={name} size={size} color={colors[color]} aria-hidden />;
}
