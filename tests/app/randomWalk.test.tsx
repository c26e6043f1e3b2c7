import { act, fireEvent, screen } from '@testing-library/react-native';
import fc from 'fast-check';

import { speciesList } from '@/data/catalog';
import { STORAGE_KEYS } from '@/store/storedFormat';

import { createFakeServices } from '../../dev/fakes/services';
import { emitGesture, panMap, pinchMap, tapTarget } from '../support/map';
import { advanceTime, layoutMap, relaunchApp, renderApp } from '../support/renderApp';

const ACTION_COUNT = 1000;
const TIMEOUT_MS = 900_000;
const QUERIES = ['whale', 'orka', '鲸', 'zzzz', '', 'beaked'];

/** The only controls that may delete stored entries. */
const DELETING_LABELS = { sightings: /^Reset$/, favourites: /^(Clear$|Unstar )/ };

const hasTestId = (elements, testId) => elements.some(({ props }) => props.testID === testId);
const selectItem = (items, choice) => items[choice % items.length];

/**
 * The labelled or identified host elements on screen. Unlike a Testing Library query, it does not
 * descend into hidden screens or drawings, which makes 1,000 steps several times faster.
 */
function getVisibleElements(element = screen.UNSAFE_root) {
  const { type, props } = element;
  if (typeof element === 'string' || props['aria-hidden'] || type === 'RNSVGSvgView') {
    return [];
  }
  const isIncluded =
    typeof type === 'string' && (props.onClick || props.testID || props.onChangeText);
  return [
    ...(isIncluded ? [element] : []),
    ...element.children.flatMap((child) => getVisibleElements(child)),
  ];
}

function readStoredIds({ storage }, key) {
  return JSON.parse(storage.items.get(STORAGE_KEYS[key]) ?? '{"data":[]}').data.map(
    ({ speciesId }) => speciesId,
  );
}

function createActions(services, pressedLabels) {
  const { storage, notificationScheduler, appLifecycle, backButton } = services;

  async function pressRandomControl(choice, elements) {
    const control = selectItem(
      elements.filter(({ props }) => props.onClick),
      choice,
    );
    pressedLabels.push(control.props.accessibilityLabel);
    fireEvent.press(control);
  }

  async function interactWithScreen(choice, elements) {
    const searchField = elements.find(({ props }) => props.onChangeText);
    if (searchField) {
      fireEvent.changeText(searchField, selectItem(QUERIES, choice));
    } else if (hasTestId(elements, 'target-layer')) {
      const gestures = [
        () => tapTarget(selectItem(speciesList, choice >> 2).id),
        () => panMap((choice % 400) - 200, (choice % 4000) - 2000, (choice % 2000) - 1000),
        () => pinchMap(((choice % 40) + 1) / 10),
        () => emitGesture('map-double-tap', [{}]),
      ];
      await selectItem(gestures, choice)();
    } else {
      await pressRandomControl(choice, elements);
    }
  }

  function injectFailures(choice) {
    storage.rejectsWrites = choice % 3 === 0;
    storage.rejectsReads = choice % 7 === 0;
    notificationScheduler.rejectsScheduling = choice % 5 === 0;
    notificationScheduler.rejectsCancellation = choice % 4 === 0;
    notificationScheduler.permission = choice % 11 < 3 ? 'denied' : 'granted';
  }

  return {
    pressRandomControl,
    interactWithScreen,
    injectFailures,
    pressBack: () => act(() => void backButton.emitPress()),
    changeLifecycle: (choice) =>
      act(() => appLifecycle.emitEvent(selectItem(['foreground', 'background'], choice))),
    tapNotification: (choice) =>
      act(() =>
        notificationScheduler.emitTap({
          deliveryId: String(choice),
          speciesId: selectItem(speciesList, choice).id,
        }),
      ),
    relaunch: () => relaunchApp(services),
  };
}

const ACTION_WEIGHTS = {
  pressRandomControl: 66,
  interactWithScreen: 18,
  injectFailures: 7,
  pressBack: 2,
  changeLifecycle: 3,
  tapNotification: 2,
  relaunch: 2,
};

test(
  '1,000 seeded actions with injected failures cause no crash and lose nothing that was saved',
  async () => {
    const services = await renderApp(createFakeServices());
    const pressedLabels = [];
    const actions = createActions(services, pressedLabels);
    const actionNames = Object.entries(ACTION_WEIGHTS).flatMap(([name, weight]) =>
      Array(weight).fill(name),
    );
    const steps = fc.sample(
      fc.noBias(fc.tuple(fc.constantFrom(...actionNames), fc.nat(1_000_000))),
      { seed: 48, numRuns: ACTION_COUNT },
    );

    const savedIds = { sightings: [], favourites: [] };
    // A deletion whose write was rejected reaches the storage at a later step.
    const isDeletionPending = { sightings: false, favourites: false };
    let maxSightingCount = 0;
    let elements = getVisibleElements();

    for (const [actionName, choice] of steps) {
      pressedLabels.length = 0;
      await actions[actionName](choice, elements);
      await advanceTime();
      elements = getVisibleElements();
      if (
        elements.some(
          ({ props, children }) => props.testID === 'map-screen' && children.length === 0,
        )
      ) {
        await layoutMap();
        elements = getVisibleElements();
      }

      expect(elements.map(({ props }) => props.accessibilityLabel)).not.toContain('Restart');
      for (const [key, deletingLabel] of Object.entries(DELETING_LABELS)) {
        const storedIds = readStoredIds(services, key);
        isDeletionPending[key] ||= pressedLabels.some((label) => deletingLabel.test(label));
        const lostIds = isDeletionPending[key]
          ? []
          : savedIds[key].filter((id) => !storedIds.includes(id));
        expect(lostIds).toEqual([]);
        isDeletionPending[key] &&= storedIds.join() === savedIds[key].join();
        savedIds[key] = storedIds;
      }
      maxSightingCount = Math.max(maxSightingCount, savedIds.sightings.length);
    }

    expect(maxSightingCount).toBeGreaterThan(10);
  },
  TIMEOUT_MS,
);
