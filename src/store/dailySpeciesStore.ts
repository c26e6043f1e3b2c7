import { createStore, type StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import { getSpecies, speciesList } from '@/data/catalog';
import {
  type DailyContext,
  type DailyPick,
  getMillisecondsUntilMidnight,
  parseTimeOfDay,
  resolveDailyPick,
  selectNextDeliveryId,
} from '@/domain/dailySpecies';
import type { Services, Unsubscribe } from '@/services/types';
import type { Settings } from '@/types/userData';

import type { UserDataStore } from './userDataStore';

const NOTIFICATION_TITLE = 'Species of the day';

export type NotificationFailure = 'permissionDenied' | 'schedulingFailed' | 'cancellationFailed';

export interface DailySpeciesState {
  pick: DailyPick;
  /** The position of the toggle. `Settings.dailyEnabled` follows once the scheduler has responded. */
  isNotificationEnabled: boolean;
  failure: NotificationFailure | null;
  /** Resolves when the trigger matches the toggle. Never rejects. */
  setNotificationEnabled(isEnabled: boolean): Promise<void>;
  /** Keeps the pick and the trigger current until the returned function is called. */
  startUpdates(): Unsubscribe;
}

export type DailySpeciesStore = StoreApi<DailySpeciesState>;

function getStoredPick({
  lastDailyDate: date,
  lastDailySpeciesId: speciesId,
}: Settings): DailyPick | null {
  return date !== null && speciesId !== null ? { date, speciesId } : null;
}

/** `userDataStore` must be loaded. */
export function createDailySpeciesStore(
  userDataStore: UserDataStore,
  {
    clock,
    appLifecycle,
    notificationScheduler,
  }: Pick<Services, 'clock' | 'appLifecycle' | 'notificationScheduler'>,
): DailySpeciesStore {
  const getSettings = () => userDataStore.getState().settings;

  function getContext(): DailyContext {
    const { sightings, settings } = userDataStore.getState();
    return {
      now: clock.getCurrentDate(),
      speciesList,
      litSpeciesIds: new Set(sightings.map(({ speciesId }) => speciesId)),
      dailyTime: settings.dailyTime,
      scheduledSpeciesId: settings.scheduledSpeciesId,
    };
  }

  return createStore<DailySpeciesState>((set, get) => {
    let lastTriggerUpdate = Promise.resolve();
    let midnightTimeoutId: ReturnType<typeof setTimeout> | undefined;

    /**
     * Saves the pick and `changes`, unless they are already stored. The pick can be recomputed
     * until the sightings or the trigger change, so a launch alone does not save it.
     */
    function savePick(changes: Partial<Settings> = {}): void {
      const { date, speciesId } = get().pick;
      const settings = {
        ...getSettings(),
        ...changes,
        lastDailyDate: date,
        lastDailySpeciesId: speciesId,
      };
      if (!shallow(settings, getSettings())) {
        userDataStore.getState().updateSettings(settings);
      }
    }

    async function scheduleTrigger(): Promise<NotificationFailure | null> {
      // Only the toggle leaves `dailyEnabled` false here, so nothing else opens the system prompt.
      const isPermitted = getSettings().dailyEnabled
        ? await notificationScheduler.hasPermission()
        : await notificationScheduler.requestPermission();
      if (!isPermitted) {
        return 'permissionDenied';
      }
      const context = getContext();
      const speciesId = selectNextDeliveryId(get().pick, context);
      await notificationScheduler.scheduleDaily({
        ...parseTimeOfDay(context.dailyTime),
        title: NOTIFICATION_TITLE,
        body: getSpecies(speciesId).nameEn,
        speciesId,
      });
      savePick({ dailyEnabled: true, scheduledSpeciesId: speciesId });
      return null;
    }

    /** Cancels even when no trigger is recorded, because the write of that record may have failed. */
    async function cancelTrigger(): Promise<void> {
      const isCancelled = await notificationScheduler.cancelDaily().then(
        () => true,
        () => false,
      );
      const { dailyEnabled, scheduledSpeciesId } = getSettings();
      if (dailyEnabled || scheduledSpeciesId !== null) {
        savePick({
          dailyEnabled: false,
          scheduledSpeciesId: isCancelled ? null : scheduledSpeciesId,
        });
        if (!isCancelled) {
          set({ failure: 'cancellationFailed' });
        } else if (get().failure === 'cancellationFailed') {
          set({ failure: null });
        }
      }
    }

    async function updateTrigger(): Promise<void> {
      if (get().isNotificationEnabled) {
        const failure = await scheduleTrigger().catch(() => 'schedulingFailed' as const);
        set({ failure });
        if (failure === null) {
          return;
        }
        set({ isNotificationEnabled: false });
      } else if (
        get().failure === 'permissionDenied' &&
        (await notificationScheduler.hasPermission().catch(() => false))
      ) {
        set({ failure: null });
      }
      await cancelTrigger();
    }

    /** Trigger updates run one at a time, and each reads the state that is current when it runs. */
    function updatePickAndTrigger(): Promise<void> {
      const now = clock.getCurrentDate();
      clearTimeout(midnightTimeoutId);
      midnightTimeoutId = setTimeout(updatePickAndTrigger, getMillisecondsUntilMidnight(now));
      set({ pick: resolveDailyPick(get().pick, getContext()) });
      lastTriggerUpdate = lastTriggerUpdate.then(updateTrigger);
      return lastTriggerUpdate;
    }

    return {
      pick: resolveDailyPick(getStoredPick(getSettings()), getContext()),
      isNotificationEnabled: getSettings().dailyEnabled,
      failure: null,

      setNotificationEnabled(isEnabled) {
        set({ isNotificationEnabled: isEnabled });
        return updatePickAndTrigger();
      },

      startUpdates() {
        const removeForegroundListener = appLifecycle.addListener(
          'foreground',
          updatePickAndTrigger,
        );
        const removeUserDataListener = userDataStore.subscribe((state, previousState) => {
          if (
            state.sightings !== previousState.sightings ||
            state.settings.dailyTime !== previousState.settings.dailyTime
          ) {
            void updatePickAndTrigger();
            savePick();
          }
        });
        void updatePickAndTrigger();
        return () => {
          removeForegroundListener();
          removeUserDataListener();
          clearTimeout(midnightTimeoutId);
        };
      },
    };
  });
}
