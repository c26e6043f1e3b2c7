import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useUserData } from '@/hooks/useUserData';
import { colors, durationsMs, radius, spacing } from '@/theme';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const NOTICE_CONTENT = {
  writeRejected: { icon: 'refresh', message: "Couldn't save — try again" },
  invalidData: {
    icon: 'alert-circle-outline',
    message: "Some saved data couldn't be read. Everything else is here.",
  },
} as const;

/** Clears the tab bar. */
const BOTTOM_OFFSET = 76;

/** Shows the store's oldest notice. Pressing it dismisses it and retries any unsaved keys. */
export function Toast() {
  const insets = useSafeAreaInsets();
  const notice = useUserData((state) => state.notices[0]);
  const dismissNotice = useUserData((state) => state.dismissNotice);
  const retryUnsavedKeys = useUserData((state) => state.retryUnsavedKeys);

  useEffect(() => {
    if (!notice) {
      return;
    }
    AccessibilityInfo.announceForAccessibility(NOTICE_CONTENT[notice.kind].message);
    const timeoutId = setTimeout(() => dismissNotice(notice.kind), durationsMs.toast);
    return () => clearTimeout(timeoutId);
  }, [notice, dismissNotice]);

  if (!notice) {
    return null;
  }
  const { icon, message } = NOTICE_CONTENT[notice.kind];
  return (
    <View role="alert" style={[styles.container, { bottom: insets.bottom + BOTTOM_OFFSET }]}>
      <Touchable
        aria-label={message}
        style={styles.toast}
        onPress={() => {
          dismissNotice(notice.kind);
          void retryUnsavedKeys();
        }}
      >
        <Icon name={icon} size={18} color="warning" />
        <AppText variant="chip" style={styles.message}>
          {message}
        </AppText>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: spacing.screen,
    right: spacing.screen,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.md,
    borderRadius: radius.large,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.toast,
  },
  message: { flexShrink: 1 },
});
