import type { DailyNotification, NotificationScheduler, NotificationTap } from '@/services/types';

type Permission = 'granted' | 'denied';

export interface FakeNotificationScheduler extends NotificationScheduler {
  permission: Permission | 'undetermined';
  /** The user's answer to the system prompt, which appears only while `permission` is undetermined. */
  promptAnswer: Permission;
  promptCount: number;
  rejectsScheduling: boolean;
  rejectsCancellation: boolean;
  /** The one repeating request that the system holds. */
  trigger: DailyNotification | null;
  /** The successful schedule and cancel calls, oldest first. */
  calls: ('schedule' | 'cancel')[];
  /** With no listener, the tap is held for the next one, as on a cold start. */
  emitTap(tap: NotificationTap): void;
}

export function createFakeNotificationScheduler(): FakeNotificationScheduler {
  let tapListener: ((tap: NotificationTap) => void) | null = null;
  let pendingTap: NotificationTap | null = null;

  const scheduler: FakeNotificationScheduler = {
    permission: 'undetermined',
    promptAnswer: 'granted',
    promptCount: 0,
    rejectsScheduling: false,
    rejectsCancellation: false,
    trigger: null,
    calls: [],

    hasPermission: async () => scheduler.permission === 'granted',

    async requestPermission() {
      if (scheduler.permission === 'undetermined') {
        scheduler.promptCount += 1;
        scheduler.permission = scheduler.promptAnswer;
      }
      return scheduler.permission === 'granted';
    },

    async scheduleDaily(notification) {
      if (scheduler.rejectsScheduling) {
        throw new Error('scheduleDaily rejected: rejectsScheduling is true');
      }
      scheduler.calls.push('schedule');
      scheduler.trigger = notification;
    },

    async cancelDaily() {
      if (scheduler.rejectsCancellation) {
        throw new Error('cancelDaily rejected: rejectsCancellation is true');
      }
      scheduler.calls.push('cancel');
      scheduler.trigger = null;
    },

    addTapListener(listener) {
      tapListener = listener;
      if (pendingTap) {
        scheduler.emitTap(pendingTap);
      }
      return () => {
        tapListener = null;
      };
    },

    emitTap(tap) {
      pendingTap = tapListener ? null : tap;
      tapListener?.(tap);
    },
  };
  return scheduler;
}
