import { AccessibilityInfo } from 'react-native';

import type { ScreenReader } from './types';

export const deviceScreenReader: ScreenReader = {
  setFocus: (element) => AccessibilityInfo.sendAccessibilityEvent(element, 'focus'),
};
