import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { Toast } from '@/components/Toast';
import { DailySpeciesContext } from '@/hooks/useDailySpecies';
import { ServicesContext, useServices } from '@/hooks/useServices';
import { UserDataContext, useUserData, useUserDataStore } from '@/hooks/useUserData';
import { RootNavigator } from '@/navigation/RootNavigator';
import { ErrorBoundary } from '@/screens/error/ErrorBoundary';
import { ErrorScreen } from '@/screens/error/ErrorScreen';
import type { Services } from '@/services/types';
import { createDailySpeciesStore } from '@/store/dailySpeciesStore';
import { createUserDataStore } from '@/store/userDataStore';
import { colors } from '@/theme';
import { fontAssets } from '@/theme/fonts';

export function App({ services }: { services: Services }) {
  const [store] = useState(() => createUserDataStore(services));
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <ServicesContext value={services}>
          <UserDataContext value={store}>
            <StatusBar style="light" />
            <AppContent />
          </UserDataContext>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function AppContent() {
  const { appLifecycle, splashScreen } = useServices();
  const status = useUserData((state) => state.status);
  const loadUserData = useUserData((state) => state.loadUserData);
  const retryUnsavedKeys = useUserData((state) => state.retryUnsavedKeys);
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const isLoading = status === 'loading' || (!areFontsLoaded && !fontError);

  useEffect(() => {
    void loadUserData();
  }, [loadUserData]);

  useEffect(
    () => appLifecycle.addListener('background', () => void retryUnsavedKeys()),
    [appLifecycle, retryUnsavedKeys],
  );

  useEffect(() => {
    if (!isLoading) {
      splashScreen.hide();
    }
  }, [isLoading, splashScreen]);

  if (isLoading) {
    return null;
  }
  if (status !== 'loaded') {
    return <ErrorScreen kind={status} onRetry={() => void loadUserData()} />;
  }
  return <LoadedApp />;
}

function LoadedApp() {
  const services = useServices();
  const userDataStore = useUserDataStore();
  const [dailySpeciesStore] = useState(() => createDailySpeciesStore(userDataStore, services));

  useEffect(() => dailySpeciesStore.getState().startUpdates(), [dailySpeciesStore]);

  return (
    <DailySpeciesContext value={dailySpeciesStore}>
      <ErrorBoundary>
        <RootNavigator />
        <Toast />
      </ErrorBoundary>
    </DailySpeciesContext>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.canvas },
});
