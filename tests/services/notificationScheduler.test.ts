import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { deviceNotificationScheduler as scheduler } from '@/services/notificationScheduler';

jest.mock('expo-notifications', () => ({
  ...jest.requireActual('expo-notifications/build/NotificationChannelManager.types'),
  ...jest.requireActual('expo-notifications/build/NotificationPermissions.types'),
  ...jest.requireActual('expo-notifications/build/Notifications.types'),
  addNotificationResponseReceivedListener: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const [[foregroundHandler]] = Notifications.setNotificationHandler.mock.calls;
const NOTIFICATION = {
  hour: 8,
  minute: 5,
  title: 'Species of the day',
  body: 'Orca',
  speciesId: 'orca',
};
const DATE_MS = 1_800_000_000_000;

function createResponse(date, data = { speciesId: 'orca' }) {
  return {
    notification: { date, request: { identifier: 'species-of-the-day', content: { data } } },
  };
}

function receiveTaps(...responses) {
  const taps = [];
  scheduler.addTapListener((tap) => taps.push(tap));
  const [libraryListener] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;
  responses.forEach((response) => libraryListener(response));
  return taps;
}

beforeEach(() => {
  [
    Notifications.cancelScheduledNotificationAsync,
    Notifications.clearLastNotificationResponse,
    Notifications.getLastNotificationResponse,
    Notifications.requestPermissionsAsync,
    Notifications.setNotificationChannelAsync,
  ].forEach((mock) => mock.mockReset());
});

describe('permission', () => {
  test.each([
    ['granted', { status: 'granted' }, true],
    ['denied', { status: 'denied' }, false],
    ['undetermined', { status: 'undetermined' }, false],
    [
      'provisional on iOS',
      { status: 'undetermined', ios: { status: Notifications.IosAuthorizationStatus.PROVISIONAL } },
      true,
    ],
    ['granted but turned off on Android', { status: 'denied', granted: true }, false],
  ])('hasPermission reads %s', async (_, permissions, isPermitted) => {
    Notifications.getPermissionsAsync.mockResolvedValue(permissions);
    expect(await scheduler.hasPermission()).toBe(isPermitted);
  });

  test('requestPermission prompts when the status is denied but askable', async () => {
    Notifications.getPermissionsAsync.mockResolvedValue({ status: 'denied', canAskAgain: true });
    Notifications.requestPermissionsAsync.mockResolvedValue({ status: 'granted' });
    expect(await scheduler.requestPermission()).toBe(true);
  });

  test.each([
    { status: 'granted', canAskAgain: true },
    { status: 'denied', canAskAgain: false },
  ])('requestPermission does not prompt for %j', async (permissions) => {
    Notifications.getPermissionsAsync.mockResolvedValue(permissions);
    await scheduler.requestPermission();
    expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();
  });

  if (Platform.OS === 'android') {
    test('the channel exists before the prompt', async () => {
      Notifications.getPermissionsAsync.mockResolvedValue({
        status: 'undetermined',
        canAskAgain: true,
      });
      Notifications.requestPermissionsAsync.mockResolvedValue({ status: 'granted' });
      await scheduler.requestPermission();
      const [channelCallOrder] = Notifications.setNotificationChannelAsync.mock.invocationCallOrder;
      expect(channelCallOrder).toBeLessThan(
        Notifications.requestPermissionsAsync.mock.invocationCallOrder[0],
      );
    });

    test.each(['hasPermission', 'requestPermission'])(
      '%s is false when the channel is turned off',
      async (methodName) => {
        Notifications.getPermissionsAsync.mockResolvedValue({ status: 'granted' });
        Notifications.setNotificationChannelAsync.mockResolvedValue({
          importance: Notifications.AndroidImportance.NONE,
        });
        expect(await scheduler[methodName]()).toBe(false);
      },
    );
  }
});

describe('scheduling', () => {
  test('scheduleDaily passes a daily trigger under the fixed identifier', async () => {
    await scheduler.scheduleDaily(NOTIFICATION);
    expect(Notifications.scheduleNotificationAsync).toHaveBeenLastCalledWith({
      identifier: 'species-of-the-day',
      content: { title: 'Species of the day', body: 'Orca', data: { speciesId: 'orca' } },
      trigger: { type: 'daily', hour: 8, minute: 5, channelId: 'species-of-the-day' },
    });
  });

  test('cancelDaily cancels the fixed identifier', async () => {
    await scheduler.cancelDaily();
    expect(Notifications.cancelScheduledNotificationAsync).toHaveBeenCalledWith(
      'species-of-the-day',
    );
  });

  test('a notification is shown silently in the foreground', async () => {
    expect(await foregroundHandler.handleNotification()).toEqual({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: false,
      shouldSetBadge: false,
    });
  });
});

describe('taps', () => {
  test('the launch tap reaches a later listener', () => {
    Notifications.getLastNotificationResponse.mockReturnValue(createResponse(DATE_MS));
    expect(receiveTaps()).toMatchObject([{ speciesId: 'orca' }]);
  });

  test('a received response is cleared', () => {
    receiveTaps(createResponse(DATE_MS));
    expect(Notifications.clearLastNotificationResponse).toHaveBeenCalledTimes(1);
  });

  test('a date in seconds and in milliseconds identifies the same delivery', () => {
    const [secondsTap, millisecondsTap] = receiveTaps(
      createResponse(DATE_MS / 1000),
      createResponse(DATE_MS),
    );
    expect(secondsTap.deliveryId).toBe(millisecondsTap.deliveryId);
  });

  test('deliveries on different days have different ids', () => {
    const [firstTap, secondTap] = receiveTaps(
      createResponse(DATE_MS),
      createResponse(DATE_MS + 86_400_000),
    );
    expect(firstTap.deliveryId).not.toBe(secondTap.deliveryId);
  });

  test.each([null, {}, { speciesId: 7 }])('a response with the data %j is ignored', (data) => {
    expect(receiveTaps(createResponse(DATE_MS, data))).toEqual([]);
  });

  test('unsubscribing removes the library listener', () => {
    const subscription = { remove: jest.fn() };
    Notifications.addNotificationResponseReceivedListener.mockReturnValueOnce(subscription);
    scheduler.addTapListener(jest.fn())();
    expect(subscription.remove).toHaveBeenCalled();
  });
});
