import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, useWindowDimensions, type ViewProps } from 'react-native';

import { applyAlpha, colors, spacing } from '@/theme';

import { Card } from './Card';

const WATER_COLORS = [colors.waterSurface, applyAlpha(colors.waterSurface, 0.25)] as const;

/** The width inside a card that spans the screen: less the margins, the padding and the border. */
export function useCardContentWidth(): number {
  return useWindowDimensions().width - 2 * (spacing.screen + spacing.lg + 1);
}

/** A card with water behind its content, for illustrations. */
export function WaterCard({ children, style, ...props }: ViewProps) {
  return (
    <Card style={[styles.card, style]} {...props}>
      <LinearGradient colors={WATER_COLORS} style={StyleSheet.absoluteFill} />
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { overflow: 'hidden' },
});
