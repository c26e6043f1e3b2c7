import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { NotificationScheduler, NotificationTap } from './types';

/** Scheduling under the same identifier replaces the request, so at most one exists. */
const REQUEST_IDENTIFIER = 'species-of-the-day';
const CHANNEL_ID = 'species-of-the-day';

/** As seconds this is the year 5138, and as milliseconds the year 1973. */
const MAX_TIMESTAMP_IN_SECONDS = 1e11;

// Without a handler, a notification that arrives in the foreground is not shown.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: false,
    shouldSetBadge: false,
  }),
});

/** Creates Android's channel if it is missing. Resolves to true when the user has turned it off. */
async function isChannelBlocked(): Promise<boolean> {
  if (Platform.OS !== 'android') {
    return false;
  }
  const channel = await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Species of the day',
    importance: Notifications.AndroidImportance.DEFAULT,
  });
  return channel?.importance === Notifications.AndroidImportance.NONE;
}

/** Reads `status`, because Android's `granted` stays true when the app's notifications are off. */
function allowsDelivery({ status, ios }: Notifications.NotificationPermissionsStatus): boolean {
  return (
    status === Notifications.PermissionStatus.GRANTED ||
    ios?.status === Notifications.IosAuthorizationStatus.PROVISIONAL
  );
}

function parseTap({
  notification: { date, request },
}: Notifications.NotificationResponse): NotificationTap | null {
  const speciesId = request.content.data?.speciesId;
  if (typeof speciesId !== 'string') {
    return null;
  }
  // iOS reports `date` in seconds, and Android in milliseconds.
  const dateMs = Math.round(date < MAX_TIMESTAMP_IN_SECONDS ? date * 1000 : date);
  return { deliveryId: `${request.identifier}:${dateMs}`, speciesId };
}

export const deviceNotificationScheduler: NotificationScheduler = {
  async hasPermission() {
    return !(await isChannelBlocked()) && allowsDelivery(await Notifications.getPermissionsAsync());
  },

  async requestPermission() {
    // Android 13 shows its prompt only after a channel exists.
    if (await isChannelBlocked()) {
      return false;
    }
    const permissions = await Notifications.getPermissionsAsync();
    if (allowsDelivery(permissions) || !permissions.canAskAgain) {
      return allowsDelivery(permissions);
    }
    return allowsDelivery(
      await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } }),
    );
  },

  async scheduleDaily({ hour, minute, title, body, speciesId }) {
    await Notifications.scheduleNotificationAsync({
      identifier: REQUEST_IDENTIFIER,
      content: { title, body, data: { speciesId } },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DAILY,
        hour,
        minute,
        channelId: CHANNEL_ID,
      },
    });
  },

  cancelDaily: () => Notifications.cancelScheduledNotificationAsync(REQUEST_IDENTIFIER),

  addTapListener(listener) {
    function handleResponse(response: Notifications.NotificationResponse): void {
      Notifications.clearLastNotificationResponse();
      const tap = parseTap(response);
      if (tap) {
        listener(tap);
      }
    }
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    const earlierResponse = Notifications.getLastNotificationResponse();
    if (earlierResponse) {
      handleResponse(earlierResponse);
    }
    return () => subscription.remove();
  },
};
