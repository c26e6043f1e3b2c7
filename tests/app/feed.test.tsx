import { screen, within } from '@testing-library/react-native';
import { getAnimatedStyle } from 'react-native-reanimated';

import { getSpecies, speciesList } from '@/data/catalog';
import { getMapDepthM } from '@/domain/depth';
import { formatDepth } from '@/domain/format';

import {
  getFeedItems,
  openFeed,
  readFeedDepth,
  ROW_HEIGHT,
  scrollFeed,
  scrollFeedToIndex,
  selectRegion,
} from '../support/feed';
import { isStarLit } from '../support/map';
import { createServices, INCLUDE_HIDDEN, pressControl } from '../support/renderApp';

const getCardSpecies = () => getFeedItems().flatMap((item) => item.species ?? []);
const findIndex = (key) => getFeedItems().findIndex((item) => item.key === key);

function getWaterBlue() {
  const { backgroundColor } = getAnimatedStyle(screen.getByTestId('feed-water', INCLUDE_HIDDEN));
  return Number(backgroundColor.match(/\d+/g)[2]);
}

describe('cards', () => {
  test('a card has the illustration, the names, the depth range and the lit state', async () => {
    await openFeed(createServices({ litSpeciesIds: ['sperm-whale'] }));
    await pressControl('Sperm whales');
    const card = screen.getByTestId('feed-sperm-whale');
    expect(card).toHaveTextContent(/^\d+–[\d,]+ mlitSperm whale抹香鲸Physeter macrocephalus$/);
    expect(within(card).getByTestId('illustration-sperm-whale')).toBeOnTheScreen();
  });

  test('opening the feed mounts only its first cards', async () => {
    await openFeed();
    expect(screen.getAllByTestId(/^illustration-/).length).toBeLessThan(24);
  });

  test('a card more than 20 screens below the viewport is not mounted', async () => {
    await openFeed(createServices(), ROW_HEIGHT);
    for (let batchIndex = 0; batchIndex < 5; batchIndex += 1) {
      await scrollFeed(0, ROW_HEIGHT);
    }
    const isMounted = (index) => screen.queryByTestId(`feed-${getFeedItems()[index].key}`) !== null;
    expect([isMounted(18), isMounted(24)]).toEqual([true, false]);
  });

  test('showing a card lights no star', async () => {
    await openFeed();
    expect(isStarLit(getCardSpecies()[0].id)).toBe(false);
  });

  test('pressing a card opens Detail', async () => {
    await openFeed();
    const [species] = getCardSpecies();
    await pressControl(new RegExp(`^${species.nameEn}, `));
    expect(screen.getByTestId(`detail-${species.id}`)).toBeOnTheScreen();
  });
});

describe('unknown depth', () => {
  beforeEach(async () => {
    await openFeed();
    await pressControl(/^Depth not well documented/);
  });

  test('once expanded, the feed has a card for every species', () => {
    expect(new Set(getCardSpecies())).toEqual(new Set(speciesList));
  });

  test('the scale shows no figure over a card with no depth', async () => {
    await scrollFeedToIndex(2);
    expect(readFeedDepth()).toBe('—');
  });
});

test('the scale is right after a jump back up', async () => {
  await openFeed();
  const readings = await scrollFeedToIndex(12);
  await scrollFeed(4 * ROW_HEIGHT);
  expect(readFeedDepth()).toBe(readings[4]);
});

test('the scale shows the first card of a newly selected family', async () => {
  await openFeed();
  await scrollFeedToIndex(4);
  await pressControl('Sperm whales');
  await scrollFeed(0);
  expect(readFeedDepth()).toBe(formatDepth(getMapDepthM(getSpecies('sperm-whale'))));
});

test('the spoken label has the depth that the scale shows once the scroll ends', async () => {
  await openFeed();
  await scrollFeedToIndex(6);
  expect(screen.getByLabelText(`Depth ${readFeedDepth()}, Sunlit`)).toBeOnTheScreen();
});

test('the water is darker in the twilight zone than at the top', async () => {
  await openFeed();
  await pressControl('Oceanic dolphins');
  await scrollFeed(0);
  const surfaceBlue = getWaterBlue();
  await scrollFeedToIndex(findIndex('twilight'));
  expect(getWaterBlue()).toBeLessThan(surfaceBlue);
});

describe('region filter', () => {
  beforeEach(async () => {
    await openFeed();
    await selectRegion('Iceland');
  });

  test('the count and the coverage note are shown', () => {
    const count = speciesList.filter(({ regions }) =>
      regions.some(({ regionId }) => regionId === 'iceland'),
    ).length;
    expect(screen.getByTestId('feed-summary')).toHaveTextContent(
      `${count} species · IcelandThis guide covers 48 of the world’s 90-odd species.`,
    );
  });

  test('a card shows how common the species is, and its months', async () => {
    await pressControl('Sperm whales');
    expect(screen.getByTestId('feed-sperm-whale')).toHaveTextContent(
      /Common · [A-Z][a-z]{2}–[A-Z][a-z]{2}$/,
    );
  });

  test('it applies to record cards', () => {
    expect(findIndex('cuviers-beaked-whale-max-dive')).toBe(-1);
  });

  test('no match shows the empty state', async () => {
    await pressControl('River dolphins');
    expect(screen.getByText('None in these waters')).toBeOnTheScreen();
  });

  test('after the empty state the scale starts at the top again', async () => {
    await scrollFeed(0);
    const topReading = readFeedDepth();
    await scrollFeedToIndex(getFeedItems().length - 1);
    await pressControl('River dolphins');
    await pressControl('Show all families');
    expect(readFeedDepth()).toBe(topReading);
  });

  test('the empty state clears the families and keeps the region', async () => {
    await pressControl('River dolphins');
    await pressControl('Show all families');
    expect(screen.getByTestId('feed-summary')).toHaveTextContent(/Iceland/);
  });
});
