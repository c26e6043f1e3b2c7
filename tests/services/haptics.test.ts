import { impactAsync } from 'expo-haptics';

import { deviceHaptics } from '@/services/haptics';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(),
}));

test('playImpact plays a medium impact', () => {
  impactAsync.mockResolvedValue();
  deviceHaptics.playImpact();
  expect(impactAsync).toHaveBeenCalledWith('medium');
});

test('playImpact handles a rejection', () => {
  const rejection = Promise.reject(new Error('No vibrator'));
  const catchRejection = jest.spyOn(rejection, 'catch');
  impactAsync.mockReturnValue(rejection);
  deviceHaptics.playImpact();
  expect(catchRejection).toHaveBeenCalled();
});
