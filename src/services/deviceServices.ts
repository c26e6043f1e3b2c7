import AsyncStorage from '@react-native-async-storage/async-storage';
import { hide } from 'expo-splash-screen';

import { deviceAppLifecycle } from './appLifecycle';
import { deviceBackButton } from './backButton';
import { deviceHaptics } from './haptics';
import { deviceNotificationScheduler } from './notificationScheduler';
import { deviceScreenReader } from './screenReader';
import { deviceSystemSettings } from './systemSettings';
import { deviceTimePicker } from './timePicker';
import type { Services } from './types';

export const deviceServices: Services = {
  storage: AsyncStorage,
  clock: { getCurrentDate: () => new Date() },
  haptics: deviceHaptics,
  backButton: deviceBackButton,
  appLifecycle: deviceAppLifecycle,
  splashScreen: { hide },
  screenReader: deviceScreenReader,
  notificationScheduler: deviceNotificationScheduler,
  timePicker: deviceTimePicker,
  systemSettings: deviceSystemSettings,
};
