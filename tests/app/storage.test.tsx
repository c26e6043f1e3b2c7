import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { speciesList } from '@/data/catalog';
import { STORAGE_KEYS } from '@/store/storedFormat';

import { isStarLit, openDetail } from '../support/map';
import {
  advanceTime,
  createServices,
  layoutMap,
  pressControl,
  relaunchApp,
  renderApp,
} from '../support/renderApp';

const WRITE_FAILURE_MESSAGE = "Couldn't save — try again";
const FIVE_SPECIES_IDS = speciesList.slice(0, 5).map(({ id }) => id);

const getLitSpeciesIds = () => speciesList.map(({ id }) => id).filter(isStarLit);

describe('a rejected write', () => {
  let services;

  beforeEach(async () => {
    services = await renderApp();
    services.storage.rejectsWrites = true;
    await openDetail('orca');
    services.storage.rejectsWrites = false;
  });

  test('shows the toast', () => {
    expect(screen.getByText(WRITE_FAILURE_MESSAGE)).toBeOnTheScreen();
  });

  test('is announced', () => {
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      WRITE_FAILURE_MESSAGE,
    );
  });

  test('still plays the animation and lights the star', () => {
    expect(screen.getByTestId('lighting-animation')).toBeOnTheScreen();
    expect(isStarLit('orca')).toBe(true);
  });

  test('reverts on the next launch', async () => {
    await relaunchApp(services);
    expect(isStarLit('orca')).toBe(false);
  });

  test('is retried by pressing the toast', async () => {
    await pressControl(WRITE_FAILURE_MESSAGE);
    await relaunchApp(services);
    expect(isStarLit('orca')).toBe(true);
  });

  test('is retried on a move to the background', async () => {
    act(() => services.appLifecycle.emitEvent('background'));
    await advanceTime();
    await relaunchApp(services);
    expect(isStarLit('orca')).toBe(true);
  });
});

describe('a rejected read', () => {
  let services;
  let setItemSpy;

  beforeEach(async () => {
    services = createServices({ litSpeciesIds: FIVE_SPECIES_IDS });
    jest.spyOn(services.storage, 'getItem').mockRejectedValueOnce(new Error('read rejected'));
    setItemSpy = jest.spyOn(services.storage, 'setItem');
    await renderApp(services);
  });

  test('shows the error screen', () => {
    expect(screen.getByText("Couldn't load your galaxy")).toBeOnTheScreen();
  });

  test('writes nothing, also on a move to the background', async () => {
    act(() => services.appLifecycle.emitEvent('background'));
    await advanceTime();
    expect(setItemSpy).not.toHaveBeenCalled();
  });

  test('"Try again" loads all five sightings', async () => {
    await pressControl('Try again');
    await layoutMap();
    expect(getLitSpeciesIds()).toEqual(FIVE_SPECIES_IDS);
  });
});

test('a newer format version asks for an update', async () => {
  const services = createServices();
  services.storage.items.set(STORAGE_KEYS.sightings, '{"version":2,"data":{}}');
  await renderApp(services);
  expect(screen.getByText(/newer version of Cetus/)).toBeOnTheScreen();
});

test('the user is told about invalid data once', async () => {
  const services = createServices();
  services.storage.items.set(STORAGE_KEYS.favourites, '{"version":1,"da');
  await renderApp(services);
  expect(screen.getByText(/Some saved data/)).toBeOnTheScreen();
  await relaunchApp(services);
  expect(screen.queryByText(/Some saved data/)).toBeNull();
});

test('a restart after a render error keeps data that is not saved yet', async () => {
  const services = await renderApp();
  const consoleSpy = jest.spyOn(console, 'error').mockImplementation(() => {});
  services.storage.rejectsWrites = true;
  services.haptics.playImpact = () => {
    throw new Error('injected failure');
  };
  await openDetail('orca');
  consoleSpy.mockRestore();
  await pressControl('Restart');
  await layoutMap();
  expect(isStarLit('orca')).toBe(true);
});
