import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLayoutSize } from '@/hooks/useLayoutSize';
import type { TabScreenProps } from '@/navigation/types';

import { StarMap } from './StarMap';

export function MapScreen({ navigation, route }: TabScreenProps<'Map'>) {
  const [size, handleLayout] = useLayoutSize();
  const clearFocusParameter = useCallback(
    () => navigation.setParams({ focusSpeciesId: undefined }),
    [navigation],
  );
  return (
    <View testID="map-screen" onLayout={handleLayout} style={styles.screen}>
      {size && (
        <StarMap
          {...size}
          focusSpeciesId={route.params?.focusSpeciesId}
          onFocusHandled={clearFocusParameter}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
