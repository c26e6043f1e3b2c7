import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { useServices } from '@/hooks/useServices';
import type { NotificationFailure } from '@/store/dailySpeciesStore';
import { applyAlpha, colors, radius, spacing } from '@/theme';

const FAILURE_CONTENT: Record<NotificationFailure, { message: string; hasSettingsLink: boolean }> =
  {
    permissionDenied: {
      message:
        'Notifications are off for Cetus. Allow them in your phone’s settings, then try again.',
      hasSettingsLink: true,
    },
    schedulingFailed: {
      message: 'Your phone couldn’t schedule the notification. Turn it on to try again.',
      hasSettingsLink: false,
    },
    cancellationFailed: {
      message:
        'Your phone couldn’t cancel the notification. Cetus will try again next time you open it, or you can block it in your phone’s settings.',
      hasSettingsLink: true,
    },
  };

export function NotificationFailureNote({ failure }: { failure: NotificationFailure }) {
  const { systemSettings } = useServices();
  const { message, hasSettingsLink } = FAILURE_CONTENT[failure];

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  return (
    <View style={[styles.note, !hasSettingsLink && styles.noteWithoutLink]}>
      <AppText role="alert" variant="small">
        {message}
      </AppText>
      {hasSettingsLink && (
        <Touchable
          aria-label="Open settings"
          onPress={systemSettings.openAppSettings}
          style={styles.link}
        >
          <AppText variant="smallStrong" color="accent" style={styles.linkLabel}>
            Open settings
          </AppText>
          <Icon name="open-outline" size={15} color="accent" />
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  note: {
    marginBottom: spacing.md,
    paddingHorizontal: spacing.md,
    paddingTop: spacing.md,
    borderRadius: radius.small,
    backgroundColor: applyAlpha(colors.warning, 0.13),
  },
  noteWithoutLink: { paddingBottom: spacing.md },
  link: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  linkLabel: { flexShrink: 1 },
});
