import { LinearGradient } from 'expo-linear-gradient';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/AppText';
import { FamilyFilter } from '@/components/FamilyFilter';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { applyAlpha, colors, MIN_TOUCH_SIZE, radius, spacing } from '@/theme';

const SEARCH_BAR_HEIGHT = 46;

/** Excludes the safe-area inset. */
export const HEADER_HEIGHT = spacing.sm + SEARCH_BAR_HEIGHT + 6 + MIN_TOUCH_SIZE + 6;

const SCRIM_COLORS = [colors.canvas, colors.canvas, applyAlpha(colors.canvas, 0)] as const;
const SCRIM_LOCATIONS = [0, 0.66, 1] as const;

interface MapHeaderProps {
  familyIds: readonly string[];
  onChangeFamilyIds: (familyIds: string[]) => void;
}

export const MapHeader = memo(function MapHeader({ familyIds, onChangeFamilyIds }: MapHeaderProps) {
  const insets = useSafeAreaInsets();
  const navigation = useRootNavigation();
  return (
    <View
      style={[
        styles.header,
        { height: insets.top + HEADER_HEIGHT, paddingTop: insets.top + spacing.sm },
      ]}
    >
      {/* Also keeps touches between the chips from reaching the map's gestures. */}
      <LinearGradient
        colors={SCRIM_COLORS}
        locations={SCRIM_LOCATIONS}
        style={StyleSheet.absoluteFill}
      />
      <Touchable
        aria-label="Search species"
        onPress={() => navigation.navigate('Search')}
        style={styles.searchBar}
      >
        <Icon name="search" size={18} color="textSecondary" />
        <AppText variant="field" color="textSecondary" numberOfLines={1} style={styles.placeholder}>
          Search whales, dolphins, 鲸…
        </AppText>
      </Touchable>
      <FamilyFilter familyIds={familyIds} onChange={onChangeFamilyIds} />
    </View>
  );
});

const styles = StyleSheet.create({
  header: { position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1, gap: 6 },
  searchBar: {
    height: SEARCH_BAR_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    marginHorizontal: spacing.screen,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.control,
  },
  placeholder: { flex: 1 },
});
