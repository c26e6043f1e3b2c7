import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { CollectionScreen } from '@/screens/collection/CollectionScreen';
import { FeedScreen } from '@/screens/feed/FeedScreen';
import { MapScreen } from '@/screens/map/MapScreen';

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
      <Tabs.Screen name="Feed" component={FeedScreen} />
      <Tabs.Screen name="Collection" component={CollectionScreen} />
    </Tabs.Navigator>
  );
}
