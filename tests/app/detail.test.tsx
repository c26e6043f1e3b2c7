import { fireEvent, screen, within } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { getAnimatedStyle } from 'react-native-reanimated';

import { getSpecies } from '@/data/catalog';
import { getComparison } from '@/data/guide';

import { emitAccessibilityAction, getStar, isStarLit, openDetail } from '../support/map';
import {
  advanceTime,
  INCLUDE_HIDDEN,
  pressControl,
  relaunchApp,
  renderApp,
} from '../support/renderApp';

async function launchIntoDetail(speciesId) {
  const services = await renderApp();
  await openDetail(speciesId);
  return services;
}

function getLastRingOpacity() {
  return getAnimatedStyle(
    within(screen.getByTestId('lighting-animation')).getAllByTestId('pulse-ring').at(-1),
  ).opacity;
}

describe('lighting', () => {
  test('gives one haptic tap', async () => {
    const { haptics } = await launchIntoDetail('orca');
    expect(haptics.impactCount).toBe(1);
  });

  test('is announced', async () => {
    await launchIntoDetail('orca');
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Orca: star lit');
  });

  test('the pulse lasts 1.2 s', async () => {
    await launchIntoDetail('orca');
    await advanceTime(1050);
    expect(getLastRingOpacity()).toBeGreaterThan(0);
    await advanceTime(150);
    expect(getLastRingOpacity()).toBe(0);
  });

  test('survives a relaunch', async () => {
    await relaunchApp(await launchIntoDetail('orca'));
    expect(isStarLit('orca')).toBe(true);
  });
});

test('a double press on "Open" opens one Detail', async () => {
  await renderApp();
  await emitAccessibilityAction(getStar('orca'), 'activate');
  const openButton = screen.getByLabelText('Open');
  fireEvent.press(openButton);
  fireEvent.press(openButton);
  await advanceTime();
  expect(screen.getAllByTestId('detail-orca', INCLUDE_HIDDEN)).toHaveLength(1);
});

describe('content', () => {
  test('the whole record is shown', async () => {
    await launchIntoDetail('sperm-whale');
    const {
      nameZh,
      latin,
      idPoints,
      facts,
      range,
      behaviour,
      diet,
      statusNote,
      dorsalFin,
      groupSize,
      blow,
      sources,
    } = getSpecies('sperm-whale');
    const texts = [
      nameZh,
      latin,
      ...idPoints,
      ...facts,
      range,
      behaviour,
      diet,
      statusNote,
      dorsalFin,
      groupSize,
      blow.description,
      ...sources.map(({ url }) => url),
    ];
    expect(texts.filter((text) => screen.queryAllByText(text).length === 0)).toEqual([]);
  });

  test('the length has feet beneath it', async () => {
    await launchIntoDetail('sperm-whale');
    expect(screen.getByTestId('metric-Max length')).toHaveTextContent('Max length19.2 m63 ft');
  });

  test('the Chinese name is tagged with its language', async () => {
    await launchIntoDetail('sperm-whale');
    expect(screen.getByText('抹香鲸')).toHaveProp('accessibilityLanguage', 'zh-Hans');
  });

  test('the depth bar is spoken', async () => {
    await launchIntoDetail('sperm-whale');
    expect(
      screen.getByLabelText(
        /^Depth bar from 0 to 3,000 m\. Habitat: \d.* Feeds at: \d.* Record dive: \d/,
      ),
    ).toBeOnTheScreen();
  });

  test('a shallow band is drawn a second time, magnified', async () => {
    await launchIntoDetail('vaquita');
    expect(screen.getAllByTestId('habitat-band', INCLUDE_HIDDEN)).toHaveLength(2);
  });

  test.each([
    ['blue-whale', /diver in fins and a 12 m bus$/],
    ['vaquita', /diver in fins$/],
  ])('the size diagram of %s names its references', async (speciesId, expectedLabel) => {
    await launchIntoDetail(speciesId);
    expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
  });

  test.each([
    ['orca', 'Approximate range'],
    ['baiji', 'Former range, approximate'],
  ])('the range map of %s is captioned "%s"', async (speciesId, caption) => {
    await launchIntoDetail(speciesId);
    expect(screen.getByText(caption)).toBeOnTheScreen();
  });
});

describe('comparison', () => {
  beforeEach(async () => {
    await launchIntoDetail('fin-whale');
    await pressControl('Compare with Sei whale');
  });

  test('gives the sentence for the pair', () => {
    expect(screen.getByText(getComparison('sei-whale', 'fin-whale').distinction)).toBeOnTheScreen();
  });

  test.each(['Max length', 'Blow', 'Dorsal fin', 'Raises its flukes'])(
    'has "%s" for both species',
    (rowLabel) => {
      expect(screen.getAllByLabelText(new RegExp(`^(Fin|Sei) whale, ${rowLabel}: `))).toHaveLength(
        2,
      );
    },
  );

  test('draws both species at one scale', () => {
    const getWidth = (id) => screen.getAllByTestId(`illustration-${id}`)[0].props.style.width;
    expect(getWidth('sei-whale') / getWidth('fin-whale')).toBeCloseTo(
      getSpecies('sei-whale').maxLengthM / getSpecies('fin-whale').maxLengthM,
      1,
    );
  });

  test('lights no star', () => {
    expect(isStarLit('sei-whale')).toBe(false);
  });

  test('opening Detail from it lights the star', async () => {
    await pressControl('Open Sei whale');
    expect(isStarLit('sei-whale')).toBe(true);
  });
});
