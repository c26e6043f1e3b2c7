import {
  DarkTheme,
  NavigationContainer,
  type Theme,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { useUserData } from '@/hooks/useUserData';
import { CompareScreen } from '@/screens/compare/CompareScreen';
import { DetailScreen } from '@/screens/detail/DetailScreen';
import { IntroScreen } from '@/screens/intro/IntroScreen';
import { SearchScreen } from '@/screens/search/SearchScreen';
import { SettingsScreen } from '@/screens/settings/SettingsScreen';
import { colors } from '@/theme';

import { TabNavigator } from './TabNavigator';
import type { RootStackParamList } from './types';
import { useNotificationTaps } from './useNotificationTaps';

const Stack = createNativeStackNavigator<RootStackParamList>();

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
            <Stack.Screen name="Search" component={SearchScreen} options={{ animation: 'fade' }} />
            <Stack.Screen name="Detail" component={DetailScreen} />
            <Stack.Screen name="Compare" component={CompareScreen} />
            <Stack.Screen name="Settings" component={SettingsScreen} />
          </>
        ) : (
          <Stack.Screen name="Intro" component={IntroScreen} />
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
