import { type NavigationContainerRef, StackActions } from '@react-navigation/native';
import { useEffect } from 'react';

import { useServices } from '@/hooks/useServices';
import { useUserDataStore } from '@/hooks/useUserData';
import { subscribeToNotificationTaps } from '@/store/notificationTaps';

import type { RootStackParamList } from './types';

/** Opens Detail for a tapped notification. The scheduler holds a tap until `canOpenDetail` is true. */
export function useNotificationTaps(
  navigation: NavigationContainerRef<RootStackParamList>,
  canOpenDetail: boolean,
): void {
  const { notificationScheduler } = useServices();
  const userDataStore = useUserDataStore();

  useEffect(() => {
    if (!canOpenDetail) {
      return;
    }
    return subscribeToNotificationTaps(userDataStore, notificationScheduler, (speciesId) =>
      navigation.dispatch(StackActions.push('Detail', { speciesId })),
    );
  }, [canOpenDetail, navigation, notificationScheduler, userDataStore]);
}
