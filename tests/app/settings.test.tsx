import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { landmarks } from '@/data/guide';
import { deviceTimePicker } from '@/services/timePicker';

import { version } from '../../package.json';
import { openSettings } from '../support/openSettings';
import { advanceTime, createServices, pressControl } from '../support/renderApp';

const GALAXY = {
  litSpeciesIds: ['orca', 'beluga', 'narwhal'],
  favouriteSpeciesIds: ['orca', 'vaquita'],
};

const getToggle = () => screen.getByLabelText('Daily notification');

async function enableNotification(schedulerState = {}) {
  const services = createServices();
  Object.assign(services.notificationScheduler, schedulerState);
  await openSettings(services);
  await pressControl('Daily notification');
  return services;
}

describe('the toggle', () => {
  test('is off at first', async () => {
    await openSettings();
    expect(getToggle()).not.toBeChecked();
  });

  test('has not prompted for permission before it is pressed', async () => {
    const { notificationScheduler } = await openSettings();
    expect(notificationScheduler.promptCount).toBe(0);
  });

  test('schedules 08:00 when turned on', async () => {
    const { notificationScheduler } = await enableNotification();
    expect(notificationScheduler.trigger).toMatchObject({ hour: 8, minute: 0 });
  });

  test('is still on after a relaunch', async () => {
    const services = await enableNotification();
    screen.unmount();
    await openSettings(services);
    expect(getToggle()).toBeChecked();
  });

  test('cancels the trigger when turned off', async () => {
    const { notificationScheduler } = await enableNotification();
    await pressControl('Daily notification');
    expect(notificationScheduler.trigger).toBeNull();
  });

  test('leaves no trigger after an even number of rapid presses', async () => {
    const { notificationScheduler } = await openSettings();
    for (let pressCount = 0; pressCount < 6; pressCount++) {
      fireEvent.press(getToggle());
    }
    await advanceTime();
    expect(notificationScheduler.trigger).toBeNull();
  });
});

describe('failures', () => {
  test.each([
    ['a denied prompt', { promptAnswer: 'denied' }, /Notifications are off for Cetus/],
    ['a rejected schedule call', { rejectsScheduling: true }, /couldn’t schedule/],
  ])('%s reverts the toggle with a note', async (_, schedulerState, note) => {
    await enableNotification(schedulerState);
    expect(getToggle()).not.toBeChecked();
    expect(screen.getByText(note)).toBeOnTheScreen();
  });

  test('the denied note opens system settings', async () => {
    const { systemSettings } = await enableNotification({ permission: 'denied' });
    await pressControl('Open settings');
    expect(systemSettings.openCount).toBe(1);
  });

  test('a revoked permission turns the toggle off with a note on the next foreground', async () => {
    const { notificationScheduler, appLifecycle } = await enableNotification();
    notificationScheduler.permission = 'denied';
    act(() => appLifecycle.emitEvent('foreground'));
    await advanceTime();
    expect(getToggle()).not.toBeChecked();
    expect(screen.getByText(/Notifications are off for Cetus/)).toBeOnTheScreen();
  });

  test('a rejected cancel call shows a note', async () => {
    await enableNotification({ rejectsCancellation: true });
    await pressControl('Daily notification');
    expect(screen.getByText(/couldn’t cancel/)).toBeOnTheScreen();
  });
});

describe('the time', () => {
  /** Selects 19:45 with the platform's own picker. */
  async function selectEveningTime() {
    const eveningDate = new Date('2027-01-10T19:45');
    await pressControl('Time, 08:00');
    if (Platform.OS === 'android') {
      act(() => DateTimePickerAndroid.open.mock.lastCall[0].onValueChange({}, eveningDate));
      await advanceTime();
    } else {
      fireEvent(screen.UNSAFE_getByType('DateTimePicker'), 'valueChange', {}, eveningDate);
      await pressControl('Save time');
    }
  }

  test('is shown after it is selected', async () => {
    await openSettings({ ...createServices(), timePicker: deviceTimePicker });
    await selectEveningTime();
    expect(screen.getByLabelText('Time, 19:45')).toBeOnTheScreen();
  });

  test('moves the trigger', async () => {
    const { notificationScheduler } = await openSettings({
      ...createServices(),
      timePicker: deviceTimePicker,
    });
    await pressControl('Daily notification');
    await selectEveningTime();
    expect(notificationScheduler.trigger).toMatchObject({ hour: 19, minute: 45 });
  });

  test('is unchanged when the picker is closed without saving', async () => {
    await openSettings();
    await pressControl('Time, 08:00');
    await pressControl('Hour 09');
    await pressControl('Close');
    expect(screen.getByLabelText('Time, 08:00')).toBeOnTheScreen();
  });
});

describe('confirmations', () => {
  test.each([
    ['Reset progress', 'Reset', '0 lit', '2 starred'],
    ['Reset progress', 'Cancel', '3 lit', '2 starred'],
    ['Clear starred', 'Clear', '3 lit', '0 starred'],
    ['Clear starred', 'Cancel', '3 lit', '2 starred'],
  ])('"%s" then "%s" leaves %s and %s', async (action, answer, litSummary, starredSummary) => {
    await openSettings(createServices(GALAXY));
    await pressControl(new RegExp(`^${action}`));
    await pressControl(answer);
    expect(screen.getByText(litSummary)).toBeOnTheScreen();
    expect(screen.getByText(starredSummary)).toBeOnTheScreen();
  });

  test('a reset keeps the notification on', async () => {
    await openSettings(createServices(GALAXY));
    await pressControl('Daily notification');
    await pressControl('Reset progress, 3 lit');
    await pressControl('Reset');
    expect(getToggle()).toBeChecked();
  });

  test.each(['Reset progress, 0 lit', 'Clear starred, 0 starred'])(
    '"%s" is disabled',
    async (label) => {
      await openSettings();
      expect(screen.getByLabelText(label)).toBeDisabled();
    },
  );
});

describe('about', () => {
  test.each([
    ['the sources note', /Content follows public sources/],
    ['the illustration note', /AI-generated/],
    ['the Natural Earth credit', /Made with Natural Earth/],
    ['the privacy line', /collects nothing/],
    ['the version', `Version ${version}`],
  ])('shows %s', async (_, text) => {
    await openSettings();
    expect(screen.getByText(text)).toBeOnTheScreen();
  });

  test('defines the depths', async () => {
    await openSettings();
    await pressControl('What the depths mean');
    expect(screen.getByText(/depths of its typical dives/)).toBeOnTheScreen();
  });

  test('credits the source of every landmark', async () => {
    await openSettings();
    await pressControl('Map landmark sources');
    const uncreditedLandmarks = landmarks.filter(
      ({ source }) => screen.queryAllByText(source.title, { exact: false }).length === 0,
    );
    expect(uncreditedLandmarks).toEqual([]);
  });
});
