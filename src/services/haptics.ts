import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

import type { Haptics } from './types';

export const deviceHaptics: Haptics = {
  playImpact() {
    // The call rejects on a device without a vibrator, where no feedback is the expected result.
    impactAsync(ImpactFeedbackStyle.Medium).catch(() => {});
  },
};
