import { act, screen } from '@testing-library/react-native';

import { speciesList } from '@/data/catalog';
import { selectDailySpecies } from '@/domain/dailySpecies';

import { createFakeServices } from '../../dev/fakes/services';
import { openSettings } from '../support/openSettings';
import { advanceTime, createServices, pressControl, renderApp } from '../support/renderApp';

const ORCA_TAP = { deliveryId: 'species-of-the-day:1', speciesId: 'orca' };
const BELUGA_TAP = { deliveryId: 'species-of-the-day:2', speciesId: 'beluga' };

const selectSpecies = (date) => selectDailySpecies(date, speciesList, new Set());
const getDailyCard = (name) => screen.getByLabelText(`Species of the day: ${name}`);
const getDetailScreens = () =>
  screen.queryAllByTestId(/^detail-(orca|beluga)$/, { includeHiddenElements: true });

function createEnabledServices() {
  const services = createServices({ settings: { dailyEnabled: true } });
  services.notificationScheduler.permission = 'granted';
  return services;
}

async function openCollection(localTime, services = createServices()) {
  jest.setSystemTime(new Date(localTime));
  await renderApp(services);
  await pressControl('My Galaxy');
  return services;
}

async function emitTap({ notificationScheduler }, tap) {
  act(() => notificationScheduler.emitTap(tap));
  await advanceTime();
}

async function launchFromTap(tap, services = createServices()) {
  services.notificationScheduler.emitTap(tap);
  return renderApp(services);
}

async function resetProgressFromDetail() {
  await pressControl('Back');
  await pressControl('My Galaxy');
  await pressControl('Settings');
  await pressControl(/^Reset progress/);
  await pressControl('Reset');
}

describe('My Galaxy', () => {
  test("shows today's pick while the notification is off", async () => {
    await openCollection('2027-03-01T07:00');
    expect(getDailyCard(selectSpecies('2027-03-01').nameEn)).toBeOnTheScreen();
  });

  test('shows the next pick from midnight', async () => {
    await openCollection('2027-03-01T23:59:58');
    await advanceTime(2000);
    expect(getDailyCard(selectSpecies('2027-03-02').nameEn)).toBeOnTheScreen();
  });

  test('agrees with the notification when the pick is read before the delivery', async () => {
    const { notificationScheduler } = await openCollection(
      '2027-03-01T07:00',
      createEnabledServices(),
    );
    await pressControl(/^Species of the day/);
    await pressControl('Back');
    expect(getDailyCard(notificationScheduler.trigger.body)).toBeOnTheScreen();
  });

  test('agrees with the notification after three days closed', async () => {
    const services = await openCollection('2027-03-01T07:00', createEnabledServices());
    const deliveredName = services.notificationScheduler.trigger.body;
    screen.unmount();
    await openCollection('2027-03-04T09:00', services);
    expect(getDailyCard(deliveredName)).toBeOnTheScreen();
  });
});

describe('a tap', () => {
  test('opens Detail while the app is running', async () => {
    await emitTap(await renderApp(), ORCA_TAP);
    expect(screen.getByTestId('detail-orca')).toBeOnTheScreen();
  });

  test('opens Detail once from a cold start', async () => {
    await emitTap(await launchFromTap(ORCA_TAP), ORCA_TAP);
    expect(getDetailScreens()).toHaveLength(1);
  });

  test('leaves the tabs under Detail after a cold start', async () => {
    await launchFromTap(ORCA_TAP);
    await pressControl('Back');
    expect(screen.getByLabelText('Star Map')).toBeOnTheScreen();
  });

  test('waits for the intro to finish', async () => {
    await launchFromTap(ORCA_TAP, createFakeServices());
    await pressControl('Dive in');
    expect(screen.getByTestId('detail-orca')).toBeOnTheScreen();
  });

  test('waits for a failed load to be retried', async () => {
    const services = createServices();
    services.storage.rejectsReads = true;
    await launchFromTap(ORCA_TAP, services);
    services.storage.rejectsReads = false;
    await pressControl('Try again');
    expect(screen.getByTestId('detail-orca')).toBeOnTheScreen();
  });

  test('closes an open confirmation', async () => {
    const services = await openSettings(createServices({ litSpeciesIds: ['beluga'] }));
    await pressControl(/^Reset progress/);
    await emitTap(services, ORCA_TAP);
    expect(screen.queryByText('Reset progress?', { includeHiddenElements: true })).toBeNull();
  });
});

describe('a replayed tap', () => {
  test('opens nothing after a reset and a relaunch', async () => {
    const services = await launchFromTap(ORCA_TAP);
    await resetProgressFromDetail();
    screen.unmount();
    await launchFromTap(ORCA_TAP, services);
    expect(getDetailScreens()).toEqual([]);
  });

  test("does not block the next day's tap", async () => {
    const services = await launchFromTap(ORCA_TAP);
    await resetProgressFromDetail();
    await emitTap(services, ORCA_TAP);
    await emitTap(services, { ...ORCA_TAP, deliveryId: 'species-of-the-day:2' });
    expect(getDetailScreens()).toHaveLength(1);
  });
});

describe('a tap while another Detail is open', () => {
  async function tapOverOrca() {
    const services = await launchFromTap(
      ORCA_TAP,
      createServices({ litSpeciesIds: ['orca'], favouriteSpeciesIds: ['orca'] }),
    );
    await emitTap(services, BELUGA_TAP);
    return services;
  }

  test('shows the new species', async () => {
    await tapOverOrca();
    expect(screen.getByTestId('detail-beluga')).toBeOnTheScreen();
  });

  test('lights the new species once', async () => {
    const { haptics } = await tapOverOrca();
    expect(haptics.impactCount).toBe(1);
  });

  test("shows the new species' own favourite state", async () => {
    await tapOverOrca();
    expect(screen.getByLabelText('Star Beluga')).toBeOnTheScreen();
  });
});
