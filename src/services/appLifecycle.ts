import { AppState } from 'react-native';

import type { AppLifecycle } from './types';

const APP_STATE_BY_EVENT = { foreground: 'active', background: 'background' } as const;

export const deviceAppLifecycle: AppLifecycle = {
  addListener(event, listener) {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === APP_STATE_BY_EVENT[event]) {
        listener();
      }
    });
    return () => subscription.remove();
  },
};
