import { BackHandler } from 'react-native';

import { deviceBackButton } from '@/services/backButton';

function addBackListener() {
  const subscription = { remove: jest.fn() };
  const addEventListener = jest
    .spyOn(BackHandler, 'addEventListener')
    .mockReturnValue(subscription);
  const listener = jest.fn();
  const unsubscribe = deviceBackButton.addListener(listener);
  return { listener, subscription, unsubscribe, emitPress: addEventListener.mock.lastCall[1] };
}

test('a press calls the listener', () => {
  const { listener, emitPress } = addBackListener();
  emitPress();
  expect(listener).toHaveBeenCalledTimes(1);
});

test('a press is reported as handled', () => {
  expect(addBackListener().emitPress()).toBe(true);
});

test('unsubscribing removes the handler', () => {
  const { subscription, unsubscribe } = addBackListener();
  unsubscribe();
  expect(subscription.remove).toHaveBeenCalled();
});
