import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { Platform, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { colors, spacing } from '@/theme';

import type { TabParamList } from './types';

const TABS = {
  Map: { label: 'Star Map', icon: 'sparkles' },
  Feed: { label: 'Dive Feed', icon: 'water' },
  Collection: { label: 'My Galaxy', icon: 'planet' },
} as const satisfies Record<keyof TabParamList, object>;

// iOS has no accessibility trait for the tab role.
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  return (
    <View
      role="tablist"
      style={[styles.bar, { paddingBottom: Math.max(insets.bottom, spacing.sm) }]}
    >
      {state.routes.map((route, index) => {
        const { label, icon } = TABS[route.name as keyof TabParamList];
        const isSelected = index === state.index;
        const color = isSelected ? 'accent' : 'textSecondary';
        return (
          <Touchable
            key={route.key}
            role={TAB_ROLE}
            aria-label={label}
            aria-selected={isSelected}
            style={styles.tab}
            onPress={() => {
              navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
              navigation.navigate(route.name);
            }}
          >
            <View style={[styles.indicator, isSelected && styles.selectedIndicator]} />
            <Icon name={isSelected ? icon : `${icon}-outline`} size={22} color={color} />
            <AppText variant="tab" color={color}>
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.canvas,
  },
  tab: { flex: 1, alignItems: 'center', gap: spacing.xs },
  indicator: { width: 36, height: 2, marginBottom: 3, borderRadius: 1 },
  selectedIndicator: { backgroundColor: colors.accent },
});
