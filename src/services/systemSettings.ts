import { Linking } from 'react-native';

import type { SystemSettings } from './types';

export const deviceSystemSettings: SystemSettings = {
  openAppSettings() {
    // The call rejects when a device policy hides the page. The calling screen also gives the steps.
    Linking.openSettings().catch(() => {});
  },
};
