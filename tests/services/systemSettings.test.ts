import { Linking } from 'react-native';

import { deviceSystemSettings } from '@/services/systemSettings';

test("openAppSettings opens the app's page in system settings", () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  deviceSystemSettings.openAppSettings();
  expect(openSettings).toHaveBeenCalledTimes(1);
});
