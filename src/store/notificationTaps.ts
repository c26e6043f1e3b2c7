import { findSpecies } from '@/data/catalog';
import type { NotificationScheduler, Unsubscribe } from '@/services/types';

import type { UserDataStore } from './userDataStore';

/** A month of daily deliveries. */
const MAX_HANDLED_DELIVERY_COUNT = 31;

/**
 * Calls `openSpecies` once for each tapped delivery. Android replays the tap that launched the
 * app, also in a later process, so the handled deliveries are stored.
 */
export function subscribeToNotificationTaps(
  userDataStore: UserDataStore,
  notificationScheduler: NotificationScheduler,
  openSpecies: (speciesId: string) => void,
): Unsubscribe {
  return notificationScheduler.addTapListener(({ deliveryId, speciesId }) => {
    const { settings, updateSettings } = userDataStore.getState();
    if (settings.handledDeliveryIds.includes(deliveryId) || !findSpecies(speciesId)) {
      return;
    }
    updateSettings({
      handledDeliveryIds: [...settings.handledDeliveryIds, deliveryId].slice(
        -MAX_HANDLED_DELIVERY_COUNT,
      ),
    });
    openSpecies(speciesId);
  });
}
