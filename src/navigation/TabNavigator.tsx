import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { MapScreen } from '@/screens/map/MapScreen';

import { loadCollectionScreen, loadFeedScreen } from './lazyScreens';
import { TabBar } from './TabBar';
import type { TabParamList } from './types';

const Tabs = createBottomTabNavigator<TabParamList>();

export function TabNavigator() {
  return (
    <Tabs.Navigator
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false }}
    >
      <Tabs.Screen name="Map" component={MapScreen} />
      <Tabs.Screen name="Feed" getComponent={loadFeedScreen} />
      <Tabs.Screen name="Collection" getComponent={loadCollectionScreen} />
    </Tabs.Navigator>
  );
}
