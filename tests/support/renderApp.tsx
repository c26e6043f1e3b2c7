import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { App } from '../../App';
import { createFakeServices } from '../../dev/fakes/services';
import { createFakeStorage } from '../../dev/fakes/storage';
import { createStoredItems } from '../../dev/fakes/storedItems';

/** The map's size on a 390 × 844 phone, without the tab bar. */
export const MAP_SIZE = { width: 390, height: 780 };

beforeEach(() => jest.useFakeTimers());

/** Runs timers, animation frames and promises for `durationMs`. */
export async function advanceTime(durationMs = 50) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export function emitLayout(element, size) {
  fireEvent(element, 'layout', { nativeEvent: { layout: { x: 0, y: 0, ...size } } });
}

/** Jest has no layout engine, so a newly mounted map is given its size here. */
export async function layoutMap() {
  const mapScreen = screen.queryByTestId('map-screen', { includeHiddenElements: true });
  if (mapScreen) {
    act(() => mapScreen.props.onLayout({ nativeEvent: { layout: MAP_SIZE } }));
    await advanceTime();
  }
}

/** Fake services for a user who has seen the intro; `options` are those of `createStoredItems`. */
export function createServices(options = {}) {
  return createFakeServices(createFakeStorage(createStoredItems(options)));
}

/** Launches the real app on `services`. Call `screen.unmount()` first to relaunch. */
export async function renderApp(services = createServices()) {
  render(<App services={services} />);
  await advanceTime();
  await layoutMap();
  return services;
}

/** Presses the control whose accessibility label is `label`. */
export async function pressControl(label) {
  fireEvent.press(screen.getByLabelText(label));
  await advanceTime();
}

export const INCLUDE_HIDDEN = { includeHiddenElements: true };

export async function relaunchApp(services) {
  screen.unmount();
  await renderApp(services);
}
