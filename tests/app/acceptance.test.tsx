import { fireEvent, screen, within } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import { speciesList } from '@/data/catalog';
import { INITIAL_CAMERA } from '@/domain/camera';

import { createFakeServices } from '../../dev/fakes/services';
import { getFeedItems, openFeed, scrollFeedToIndex } from '../support/feed';
import {
  emitGesture,
  getAllStars,
  getStar,
  getStarPoint,
  isStarLit,
  openDetail,
  panToDepth,
  pinchMap,
  queryPreview,
  readCamera,
  readRuler,
  tapTarget,
  VIEWPORT,
} from '../support/map';
import { openSettings } from '../support/openSettings';
import {
  advanceTime,
  createServices,
  layoutMap,
  pressControl,
  renderApp,
} from '../support/renderApp';

async function startFreshInstall() {
  const services = await renderApp(createFakeServices());
  await pressControl('Dive in');
  await layoutMap();
  return services;
}

async function leaveDetail() {
  await pressControl('Back');
  await pressControl('Close preview');
}

async function searchFor(query) {
  await pressControl('Search species');
  fireEvent.changeText(screen.getByLabelText('Species name'), query);
  return within(screen.getByTestId('search-results')).getAllByRole('button');
}

function getFavouriteLabels() {
  return screen.queryAllByLabelText(/^Starred: /).map((row) => row.props.accessibilityLabel);
}

test('1. a fresh install shows 48 dim stars and 0 / 48', async () => {
  await startFreshInstall();
  expect(getAllStars()).toHaveLength(48);
  expect(speciesList.filter(({ id }) => isStarLit(id))).toEqual([]);
  await pressControl('My Galaxy');
  expect(screen.getByText('0 / 48')).toBeOnTheScreen();
});

test('2. opening the sperm whale plays the pulse, lights its star and counts it', async () => {
  await startFreshInstall();
  await tapTarget('sperm-whale');
  await pressControl('Open');
  expect(screen.getByTestId('lighting-animation')).toBeOnTheScreen();
  await leaveDetail();
  expect(isStarLit('sperm-whale')).toBe(true);
  await pressControl('My Galaxy');
  expect(screen.getByText('1 / 48')).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Sperm whales, /)).toHaveTextContent(/1 \/ 1/);
});

test('3. reopening a lit species plays nothing and keeps the count', async () => {
  const services = await renderApp(createServices({ litSpeciesIds: ['sperm-whale'] }));
  await openDetail('sperm-whale');
  expect(screen.getByTestId('detail-sperm-whale')).toBeOnTheScreen();
  expect(screen.queryByTestId('lighting-animation')).toBeNull();
  expect(services.haptics.impactCount).toBe(0);
  await leaveDetail();
  await pressControl('My Galaxy');
  expect(screen.getByText('1 / 48')).toBeOnTheScreen();
});

test('4. "杀人鲸" finds the orca, and choosing it zooms to 4× without lighting it', async () => {
  await renderApp();
  const [topResult] = await searchFor('杀人鲸');
  expect(topResult).toHaveAccessibleName(/^Orca/);
  fireEvent.press(topResult);
  await advanceTime();
  await advanceTime(1000);
  expect(readCamera().zoom).toBeCloseTo(4);
  expect(getStarPoint('orca').x).toBeCloseTo(VIEWPORT.width / 2);
  expect(queryPreview('orca')).toBeOnTheScreen();
  expect(isStarLit('orca')).toBe(false);
});

test('5. "orcinus orka" finds the orca by a fuzzy match', async () => {
  await renderApp();
  const [topResult] = await searchFor('orcinus orka');
  expect(topResult).toHaveAccessibleName(/^Orca/);
  expect(screen.getByText('Similar names')).toBeOnTheScreen();
});

test('6. the beaked whale filter leaves only beaked whales bright and tappable', async () => {
  await renderApp();
  await pressControl('Beaked whales');
  for (const { id, familyId } of speciesList) {
    const opacity = StyleSheet.flatten(getStar(id).props.style).opacity ?? 1;
    expect([id, opacity]).toEqual([id, familyId === 'beaked-whales' ? 1 : 0.1]);
  }
  await tapTarget('sperm-whale');
  expect(queryPreview('sperm-whale')).toBeNull();
  await tapTarget('cuviers-beaked-whale');
  expect(queryPreview('cuviers-beaked-whale')).toBeOnTheScreen();
});

test('7. a double tap at 5× and 1,500 m returns to 1× at the sunlit surface', async () => {
  await renderApp();
  await pinchMap(5);
  await panToDepth(1500);
  expect(readCamera().zoom).toBeCloseTo(5);
  expect(readRuler()).toEqual({ depth: '1,500 m', zone: 'Deep' });
  await emitGesture('map-double-tap', [{}], 450);
  expect(readCamera()).toEqual(INITIAL_CAMERA);
  expect(readRuler().zone).toBe('Sunlit');
});

test('8. the feed scale increases monotonically and ends in the abyss', async () => {
  await openFeed();
  const readings = await scrollFeedToIndex(getFeedItems().length - 1);
  const depthsM = readings.map((text) => Number.parseInt(text.replace(',', '')));
  expect(depthsM).toEqual([...depthsM].sort((a, b) => a - b));
  expect(depthsM.at(-1)).toBeGreaterThan(2000);
  expect(screen.getByLabelText(/^Depth .+, Abyss$/)).toBeOnTheScreen();
});

test('9. starred species appear newest first, and unstarring removes one', async () => {
  await renderApp();
  for (const [speciesId, name] of [
    ['orca', 'Orca'],
    ['beluga', 'Beluga'],
  ]) {
    await openDetail(speciesId);
    await pressControl(`Star ${name}`);
    await leaveDetail();
  }
  await pressControl('My Galaxy');
  expect(getFavouriteLabels()).toEqual(['Starred: Beluga', 'Starred: Orca']);
  await pressControl('Starred: Beluga');
  await pressControl('Unstar Beluga');
  await pressControl('Back');
  expect(getFavouriteLabels()).toEqual(['Starred: Orca']);
});

test('10. with permission denied, the toggle reverts and the note appears', async () => {
  const services = createServices();
  services.notificationScheduler.permission = 'denied';
  await openSettings(services);
  await pressControl('Daily notification');
  expect(screen.getByLabelText('Daily notification')).not.toBeChecked();
  expect(screen.getByText(/Notifications are off for Cetus/)).toBeOnTheScreen();
});

test('11. a null weight reads "Not well documented", never "0 kg"', async () => {
  await renderApp();
  await openDetail('omuras-whale');
  expect(screen.getByTestId('metric-Max weight')).toHaveTextContent(
    'Max weightNot well documented',
  );
  expect(screen.queryByText(/\b0 kg/)).toBeNull();
});

test('12. resetting progress clears the five lit stars and keeps the two favourites', async () => {
  const litSpeciesIds = speciesList.slice(0, 5).map(({ id }) => id);
  await openSettings(createServices({ litSpeciesIds, favouriteSpeciesIds: ['orca', 'beluga'] }));
  await pressControl(/^Reset progress/);
  await pressControl('Reset');
  await pressControl('Back');
  expect(screen.getByText('0 / 48')).toBeOnTheScreen();
  expect(getFavouriteLabels()).toHaveLength(2);
});
