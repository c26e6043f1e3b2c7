import { type NavigationProp, StackActions, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import type { RootStackParamList } from '@/navigation/types';

export function useRootNavigation(): NavigationProp<RootStackParamList> {
  return useNavigation<NavigationProp<RootStackParamList>>();
}

/** Returns a function that opens a new screen on top of the calling screen. */
export function usePushScreen() {
  const navigation = useRootNavigation();
  return useCallback(
    <Route extends keyof RootStackParamList>(route: Route, params: RootStackParamList[Route]) => {
      // The second press of a double tap arrives after the calling screen has lost focus.
      if (navigation.isFocused()) {
        navigation.dispatch(StackActions.push(route, params));
      }
    },
    [navigation],
  );
}

export function useOpenSpecies(): (speciesId: string) => void {
  const pushScreen = usePushScreen();
  return useCallback((speciesId) => pushScreen('Detail', { speciesId }), [pushScreen]);
}

/** Returns a function that closes every stacked screen and focuses the map on a species. */
export function useShowOnMap(): (speciesId: string) => void {
  const navigation = useRootNavigation();
  return useCallback(
    (focusSpeciesId) =>
      navigation.dispatch(
        StackActions.popTo('Tabs', { screen: 'Map', params: { focusSpeciesId } }),
      ),
    [navigation],
  );
}
