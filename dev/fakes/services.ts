import type { LifecycleEvent, Services } from '@/services/types';

import { FakeTimeInput } from './FakeTimeInput';
import { createFakeNotificationScheduler } from './notificationScheduler';
import { createFakeStorage } from './storage';

function createListenerSet() {
  const listeners = new Set<() => void>();
  return {
    listeners,
    addListener(listener: () => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}

function createFakeBackButton() {
  const { listeners, addListener } = createListenerSet();
  return {
    addListener,
    /** Calls the newest listener, as Android does. Returns false when there is none. */
    emitPress(): boolean {
      const listener = [...listeners].at(-1);
      listener?.();
      return listener !== undefined;
    },
  };
}

function createFakeAppLifecycle() {
  const listenerSets = { foreground: createListenerSet(), background: createListenerSet() };
  return {
    addListener: (event: LifecycleEvent, listener: () => void) =>
      listenerSets[event].addListener(listener),
    emitEvent: (event: LifecycleEvent) =>
      listenerSets[event].listeners.forEach((listener) => listener()),
  };
}

function createFakeHaptics() {
  const haptics = {
    impactCount: 0,
    playImpact() {
      haptics.impactCount += 1;
    },
  };
  return haptics;
}

function createFakeSystemSettings() {
  const systemSettings = {
    openCount: 0,
    openAppSettings() {
      systemSettings.openCount += 1;
    },
  };
  return systemSettings;
}

export function createFakeServices(storage = createFakeStorage()) {
  return {
    storage,
    clock: { getCurrentDate: () => new Date() },
    haptics: createFakeHaptics(),
    backButton: createFakeBackButton(),
    appLifecycle: createFakeAppLifecycle(),
    splashScreen: { hide() {} },
    screenReader: { setFocus() {} },
    notificationScheduler: createFakeNotificationScheduler(),
    timePicker: { kind: 'inline', TimeInput: FakeTimeInput },
    systemSettings: createFakeSystemSettings(),
  } satisfies Services;
}
