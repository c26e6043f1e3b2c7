import { AppState } from 'react-native';

import { deviceAppLifecycle } from '@/services/appLifecycle';

function addLifecycleListener(event) {
  const subscription = { remove: jest.fn() };
  const addEventListener = jest.spyOn(AppState, 'addEventListener').mockReturnValue(subscription);
  const listener = jest.fn();
  const unsubscribe = deviceAppLifecycle.addListener(event, listener);
  return { listener, subscription, unsubscribe, emitState: addEventListener.mock.lastCall[1] };
}

test.each([
  ['foreground', 'active', 1],
  ['foreground', 'inactive', 0],
  ['foreground', 'background', 0],
  ['background', 'active', 0],
  ['background', 'inactive', 0],
  ['background', 'background', 1],
])('a %s listener is called for the state %s %i times', (event, appState, callCount) => {
  const { listener, emitState } = addLifecycleListener(event);
  emitState(appState);
  expect(listener).toHaveBeenCalledTimes(callCount);
});

test('unsubscribing removes the handler', () => {
  const { subscription, unsubscribe } = addLifecycleListener('foreground');
  unsubscribe();
  expect(subscription.remove).toHaveBeenCalled();
});
