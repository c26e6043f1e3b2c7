import type { ComponentType } from 'react';
import type { HostInstance } from 'react-native';

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface Clock {
  getCurrentDate(): Date;
}

export interface Haptics {
  playImpact(): void;
}

export type Unsubscribe = () => void;

export interface BackButton {
  /** While subscribed, `listener` replaces the default action of Android's back button. */
  addListener(listener: () => void): Unsubscribe;
}

export type LifecycleEvent = 'foreground' | 'background';

export interface AppLifecycle {
  addListener(event: LifecycleEvent, listener: () => void): Unsubscribe;
}

export interface ScreenReader {
  setFocus(element: HostInstance): void;
}

export interface SplashScreen {
  hide(): void;
}

export interface DailyNotification {
  /** Local time, 0–23. */
  hour: number;
  minute: number;
  title: string;
  body: string;
  speciesId: string;
}

export interface NotificationTap {
  /** Differs between deliveries, and is the same when the system replays a tap. */
  deliveryId: string;
  speciesId: string;
}

export interface NotificationScheduler {
  /** Never opens the system prompt. */
  hasPermission(): Promise<boolean>;
  /** Opens the system prompt if permission is missing and the system still allows the request. */
  requestPermission(): Promise<boolean>;
  /** Creates the one repeating trigger, or replaces it. */
  scheduleDaily(notification: DailyNotification): Promise<void>;
  cancelDaily(): Promise<void>;
  /** `listener` also receives a tap that preceded the subscription, such as the launch tap. */
  addTapListener(listener: (tap: NotificationTap) => void): Unsubscribe;
}

export interface TimeInputProps {
  /** Local time as "HH:mm". */
  time: string;
  onChange(time: string): void;
}

/**
 * A dialog has its own buttons and calls `onChange` only when confirmed. An inline input calls it
 * on every change, and the app supplies the buttons.
 */
export type TimePicker =
  | { kind: 'dialog'; openDialog(props: TimeInputProps): void }
  | { kind: 'inline'; TimeInput: ComponentType<TimeInputProps> };

export interface SystemSettings {
  openAppSettings(): void;
}

/** Everything that the app needs from the device. The entry point passes the implementations. */
export interface Services {
  storage: KeyValueStorage;
  clock: Clock;
  haptics: Haptics;
  backButton: BackButton;
  appLifecycle: AppLifecycle;
  splashScreen: SplashScreen;
  screenReader: ScreenReader;
  notificationScheduler: NotificationScheduler;
  timePicker: TimePicker;
  systemSettings: SystemSettings;
}
