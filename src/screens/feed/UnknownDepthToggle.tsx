import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { colors, radius, spacing } from '@/theme';

interface UnknownDepthToggleProps {
  speciesCount: number;
  isExpanded: boolean;
  onPress: () => void;
}

export function UnknownDepthToggle({ speciesCount, isExpanded, onPress }: UnknownDepthToggleProps) {
  return (
    <Touchable
      aria-label={`Depth not well documented, ${speciesCount} species`}
      aria-expanded={isExpanded}
      onPress={onPress}
      style={styles.row}
    >
      <AppText variant="smallStrong" color="textBody" style={styles.title}>
        Depth not well documented
      </AppText>
      <AppText variant="small" color="textSecondary">
        {speciesCount}
      </AppText>
      <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={16} color="textSecondary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  title: { flex: 1 },
});
