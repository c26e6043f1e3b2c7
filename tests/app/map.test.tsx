import { act, screen, within } from '@testing-library/react-native';

import { getSpecies, speciesList } from '@/data/catalog';
import { HEADER_HEIGHT } from '@/screens/map/MapHeader';

import { createFakeServices } from '../../dev/fakes/services';
import {
  emitAccessibilityAction,
  getStar,
  getStarPoint,
  isStarLit,
  openDetail,
  pinchMap,
  queryPreview,
  readCamera,
  readRuler,
  tapTarget,
  VIEWPORT,
} from '../support/map';
import {
  advanceTime,
  createServices,
  emitLayout,
  INCLUDE_HIDDEN,
  MAP_SIZE,
  pressControl,
  relaunchApp,
  renderApp,
} from '../support/renderApp';

const STAR_LABEL = /, (not )?lit, length /;

describe('intro', () => {
  test('is shown once', async () => {
    const services = await renderApp(createFakeServices());
    await pressControl('Dive in');
    await relaunchApp(services);
    expect(screen.queryByLabelText('Dive in')).toBeNull();
  });

  test('asks for no permission', async () => {
    const services = await renderApp(createFakeServices());
    await pressControl('Dive in');
    expect(services.notificationScheduler.promptCount).toBe(0);
  });
});

describe('hint', () => {
  test('is shown while no star is lit', async () => {
    await renderApp();
    expect(screen.getByLabelText('Close hint')).toBeOnTheScreen();
  });

  test('is absent once a star is lit', async () => {
    await renderApp(createServices({ litSpeciesIds: ['orca'] }));
    expect(screen.queryByLabelText('Close hint')).toBeNull();
  });
});

describe('stars', () => {
  test('the overview shows all 48 at once', async () => {
    await renderApp();
    const paths = screen.getAllByTestId('overview-dots', INCLUDE_HIDDEN);
    expect(paths.flatMap((path) => path.props.d.match(/M/g))).toHaveLength(48);
  });

  test('lit stars are joined only within a family', async () => {
    await renderApp(createServices({ litSpeciesIds: ['orca', 'spinner-dolphin', 'blue-whale'] }));
    expect(screen.getAllByTestId('constellation-line')).toHaveLength(1);
  });

  test.each([
    [2.9, 0],
    [3, 1],
  ])('at %d× a lit star has %d illustration', async (zoom, expectedCount) => {
    await renderApp(createServices({ litSpeciesIds: ['sperm-whale'] }));
    await pinchMap(zoom);
    expect(
      within(getStar('sperm-whale')).queryAllByTestId(/^illustration-/, INCLUDE_HIDDEN),
    ).toHaveLength(expectedCount);
  });
});

describe('family filter', () => {
  beforeEach(async () => {
    await renderApp();
    await pressControl('Beaked whales');
  });

  test('a second family adds to the selection', async () => {
    await pressControl('Porpoises');
    expect(screen.getAllByLabelText(STAR_LABEL)).toHaveLength(6 + 4);
  });

  test('"All" clears the selection', async () => {
    await pressControl('All families');
    expect(screen.getAllByLabelText(STAR_LABEL)).toHaveLength(48);
  });

  test('the ruler shows the band of each selected family', () => {
    expect(
      screen.getAllByTestId(/^family-band-/, INCLUDE_HIDDEN).map((band) => band.props.testID),
    ).toEqual(['family-band-beaked-whales']);
  });

  test('the pill moves the camera to the selection and then disappears', async () => {
    await pressControl(/^6 species · [\d,]+–[\d,]+ m$/);
    await advanceTime(800);
    expect(readRuler().zone).not.toBe('Sunlit');
    expect(screen.queryByLabelText(/^6 species/)).toBeNull();
  });

  test('"Show on map" clears a filter that would hide the star', async () => {
    await pressControl('My Galaxy');
    await pressControl(/^Sperm whales, /);
    await pressControl('Sperm whale, not lit');
    await pressControl('Show on map');
    await pressControl('Close preview');
    expect(screen.getByLabelText('All families')).toBeChecked();
  });
});

describe('preview', () => {
  test('shows the name, the family and the length', async () => {
    await renderApp();
    await tapTarget('sperm-whale');
    expect(queryPreview('sperm-whale')).toHaveTextContent(
      /Sperm whales.*Sperm whale.*抹香鲸.*Up to 19\.2 m long/,
    );
  });

  test('lights nothing', async () => {
    await renderApp();
    await tapTarget('sperm-whale');
    expect(isStarLit('sperm-whale')).toBe(false);
  });

  test('returns the screen reader to the star when it closes', async () => {
    const { screenReader } = await renderApp();
    const focusSpy = jest.spyOn(screenReader, 'setFocus');
    await tapTarget('sperm-whale');
    await pressControl('Close preview');
    expect(focusSpy.mock.lastCall[0].props.testID).toBe('star-sperm-whale');
  });

  test('is closed by the back button', async () => {
    const { backButton } = await renderApp();
    await tapTarget('sperm-whale');
    act(() => void backButton.emitPress());
    expect(queryPreview('sperm-whale')).toBeNull();
  });

  test('leaves the back button to Detail while Detail covers it', async () => {
    const { backButton } = await renderApp();
    await openDetail('sperm-whale');
    expect(backButton.emitPress()).toBe(false);
  });

  test.each(['vaquita', 'sperm-whale', 'blue-whale', 'longmans-beaked-whale'])(
    '"Show on map" centres %s above it',
    async (speciesId) => {
      await renderApp();
      await openDetail(speciesId);
      await pressControl('Show on map');
      emitLayout(screen.getByTestId('preview-content'), { width: MAP_SIZE.width, height: 284 });
      await advanceTime(1000);
      const visibleHeight = MAP_SIZE.height - HEADER_HEIGHT - 300;
      expect(getStarPoint(speciesId)).toEqual({
        x: expect.closeTo(VIEWPORT.width / 2),
        y: expect.closeTo(visibleHeight / 2),
      });
    },
  );
});

describe('screen reader', () => {
  beforeEach(() => renderApp());

  test('a label gives the name, family, lit state, length and depth', () => {
    expect(getStar('sperm-whale')).toHaveAccessibleName(
      /^Sperm whale, Sperm whales, not lit, length 19\.2 m, depth \d+–[\d,]+ m$/,
    );
  });

  test('stars are in depth order', () => {
    const mapYs = screen
      .getAllByLabelText(STAR_LABEL)
      .map((star) => getSpecies(star.props.testID.replace('star-', '')).mapY);
    expect(mapYs).toEqual(speciesList.map(({ mapY }) => mapY).sort((a, b) => a - b));
  });

  test('activating a star outside the viewport brings it into view', async () => {
    await emitAccessibilityAction(getStar('cuviers-beaked-whale'), 'activate');
    expect(getStarPoint('cuviers-beaked-whale').y).toBeGreaterThan(0);
    expect(getStarPoint('cuviers-beaked-whale').y).toBeLessThan(VIEWPORT.height / 2);
  });

  test('incrementing the ruler dives and updates its value', async () => {
    await emitAccessibilityAction(screen.getByLabelText('Depth'), 'increment');
    expect(screen.getByLabelText('Depth')).toHaveAccessibilityValue({
      text: /^3\d\d m, Twilight$/,
    });
  });

  test('the zoom action doubles the zoom', async () => {
    await emitAccessibilityAction(screen.getByLabelText('Depth'), 'zoomIn');
    expect(readCamera().zoom).toBeCloseTo(2);
  });

  test('the open preview hides the map', async () => {
    await tapTarget('sperm-whale');
    expect(screen.queryAllByLabelText(STAR_LABEL)).toEqual([]);
  });
});
