import {
  DarkTheme,
  NavigationContainer,
  type Theme,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { useUserData } from '@/hooks/useUserData';
import { colors } from '@/theme';

import {
  loadCompareScreen,
  loadDetailScreen,
  loadIntroScreen,
  loadSearchScreen,
  loadSettingsScreen,
} from './lazyScreens';
import { TabNavigator } from './TabNavigator';
import type { RootStackParamList } from './types';
import { useNotificationTaps } from './useNotificationTaps';

const Stack = createNativeStackNavigator<RootStackParamList>();

const DETAIL_PRELOAD_DELAY_MS = 2000;

const NAVIGATION_THEME: Theme = {
  ...DarkTheme,
  colors: {
    ...DarkTheme.colors,
    primary: colors.accent,
    background: colors.canvas,
    card: colors.canvas,
  },
};

export function RootNavigator() {
  const isIntroSeen = useUserData((state) => state.settings.introSeen);
  const isMotionReduced = useReducedMotion();
  const navigationRef = useNavigationContainerRef<RootStackParamList>();
  const [isReady, setIsReady] = useState(false);
  useNotificationTaps(navigationRef, isReady && isIntroSeen);
  // Detail is the usual next screen, so it is evaluated once the launch is over.
  useEffect(() => {
    const timeoutId = setTimeout(loadDetailScreen, DETAIL_PRELOAD_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, []);

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={NAVIGATION_THEME}
      onReady={() => setIsReady(true)}
    >
      <Stack.Navigator
        screenOptions={{ headerShown: false, animation: isMotionReduced ? 'fade' : 'default' }}
      >
        {isIntroSeen ? (
          <>
            <Stack.Screen name="Tabs" component={TabNavigator} options={{ animation: 'fade' }} />
            <Stack.Screen
              name="Search"
              getComponent={loadSearchScreen}
              options={{ animation: 'fade' }}
            />
            <Stack.Screen name="Detail" getComponent={loadDetailScreen} />
            <Stack.Screen name="Compare" getComponent={loadCompareScreen} />
            <Stack.Screen name="Settings" getComponent={loadSettingsScreen} />
          </>
        ) : (
          <Stack.Screen name="Intro" getComponent={loadIntroScreen} />
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
