import type { Page } from '@playwright/test';

import {
  openDetail,
  openTab,
  scrollFeedTo,
  scrollToHeading,
  searchFor,
  selectRegion,
  showOnMap,
  tapButton,
  tapMapTarget,
  tapRuler,
  toggleFamily,
  waitForStableCenter,
} from './app';
import { pinchTouches } from './touch';

/** Longer than the longest transition that a state starts. */
const TRANSITION_MS = 1300;

type Step = (page: Page) => Promise<unknown>;

interface ScreenState {
  query: string;
  steps: Step[];
}

function defineState(query: string, ...steps: Step[]): ScreenState {
  return { query, steps };
}

const openFeed: Step = (page) => openTab(page, 'Dive Feed');
const openCollection: Step = (page) => openTab(page, 'My Galaxy');
const openSettings: Step = (page) => openCollection(page).then(() => tapButton(page, 'Settings'));
const toggleNotification: Step = (page) => page.getByLabel('Daily notification').tap();
const selectBeakedWhales: Step = (page) => toggleFamily(page, 'Beaked whales');

function defineDetailState(name: string, heading?: string): ScreenState {
  return defineState(
    'lit=0',
    (page) => openDetail(page, name),
    async (page) => heading && scrollToHeading(page, heading),
  );
}

function defineComparisonState(...steps: Step[]): ScreenState {
  return defineState(
    'lit=0',
    (page) => openDetail(page, 'Fin whale'),
    (page) => tapButton(page, 'Compare with Sei whale'),
    ...steps,
  );
}

/** Every screen and state. The screenshots and the accessibility tests both iterate over it. */
export const SCREEN_STATES: Record<string, ScreenState> = {
  intro: defineState(''),
  'map-fresh': defineState('lit=0'),
  'map-partly-lit': defineState('lit=20'),
  'map-all-lit': defineState('lit=48'),
  'map-zoomed': defineState('lit=48', async (page) => {
    const { x, y } = await waitForStableCenter(page.getByTestId('star-humpback-whale'));
    await pinchTouches(page, { x, y: y + 20 }, 40, 180);
    await pinchTouches(page, { x, y: y + 20 }, 40, 180);
  }),
  'map-twilight': defineState('lit=20', (page) => tapRuler(page, 0.21)),
  'map-deep': defineState('lit=20', (page) => tapRuler(page, 0.34)),
  'map-depth-unknown': defineState('lit=20', (page) => tapRuler(page, 0.98)),
  'map-filter-pill': defineState('lit=20', selectBeakedWhales),
  'map-filtered': defineState(
    'lit=20',
    (page) => toggleFamily(page, 'Rorquals'),
    (page) => toggleFamily(page, 'Right whales'),
  ),
  'map-preview': defineState('lit=0', (page) => showOnMap(page, 'Sperm whale')),
  'map-preview-long-name': defineState('lit=0', (page) =>
    showOnMap(page, 'Narrow-ridged finless porpoise'),
  ),
  'map-preview-nearby': defineState('lit=20', (page) => tapMapTarget(page, 'star-vaquita')),
  'search-empty': defineState('lit=13', (page) => searchFor(page, '')),
  'search-results': defineState('lit=13', (page) => searchFor(page, 'whal')),
  'search-similar': defineState('lit=13', (page) => searchFor(page, 'humpbak')),
  'search-no-match': defineState('lit=13', (page) => searchFor(page, 'kraken')),
  detail: defineDetailState('Sperm whale'),
  'detail-null-weight': defineDetailState("Omura's whale"),
  'detail-long-name': defineDetailState('Indo-Pacific humpback dolphin'),
  'detail-identification': defineDetailState('Humpback whale', 'How to recognise it'),
  'detail-similar': defineDetailState('Blue whale', 'Look-alikes'),
  'detail-size': defineDetailState('Vaquita', 'How big'),
  'detail-depth': defineDetailState('Sperm whale', 'Depth'),
  'detail-depth-unknown': defineDetailState("Longman's beaked whale", 'Depth'),
  'detail-range': defineDetailState('Humpback whale', 'Range'),
  'detail-conservation': defineDetailState('Baiji', 'Conservation'),
  compare: defineComparisonState(),
  'compare-table': defineComparisonState((page) => scrollToHeading(page, 'Read more')),
  feed: defineState('lit=13', openFeed),
  'feed-depth-unknown': defineState('lit=13', openFeed, (page) =>
    tapButton(page, /^Depth not well documented/),
  ),
  'feed-twilight': defineState('lit=20', openFeed, (page) => scrollFeedTo(page, 'twilight')),
  'feed-abyss': defineState('lit=13', openFeed, selectBeakedWhales, (page) =>
    scrollFeedTo(page, 'abyss'),
  ),
  'feed-region-picker': defineState('lit=13', openFeed, (page) => tapButton(page, /^Region:/)),
  'feed-region': defineState('lit=13', openFeed, (page) => selectRegion(page, 'Iceland')),
  'feed-no-match': defineState(
    'lit=13',
    openFeed,
    (page) => selectRegion(page, 'Iceland'),
    (page) => toggleFamily(page, 'River dolphins'),
  ),
  'collection-empty': defineState('lit=0', openCollection),
  'collection-no-favourites': defineState('lit=0', openCollection, (page) =>
    scrollToHeading(page, 'Starred'),
  ),
  collection: defineState('lit=20&starred=3', openCollection),
  'collection-family': defineState(
    'lit=20',
    openCollection,
    (page) => tapButton(page, /^Right whales, \d/),
    (page) => scrollToHeading(page, 'Families'),
  ),
  'collection-favourites': defineState('lit=20&starred=3', openCollection, (page) =>
    scrollToHeading(page, 'Starred'),
  ),
  'collection-complete': defineState('lit=48', openCollection),
  settings: defineState('lit=13&starred=2', openSettings, toggleNotification),
  'settings-about': defineState('lit=13', openSettings, (page) => scrollToHeading(page, 'About')),
  'settings-depths': defineState('lit=13', openSettings, (page) =>
    tapButton(page, 'What the depths mean'),
  ),
  'settings-landmarks': defineState('lit=13', openSettings, (page) =>
    tapButton(page, 'Map landmark sources'),
  ),
  'settings-cancellation-failed': defineState(
    'lit=13&rejectCancellation',
    openSettings,
    toggleNotification,
    toggleNotification,
  ),
  'settings-time': defineState('lit=13', openSettings, (page) => tapButton(page, /^Time/)),
  'settings-denied': defineState('lit=13&denyNotifications', openSettings, toggleNotification),
  'settings-scheduling-failed': defineState(
    'lit=13&rejectScheduling',
    openSettings,
    toggleNotification,
  ),
  'settings-reset': defineState('lit=13', openSettings, (page) =>
    tapButton(page, /^Reset progress/),
  ),
  'settings-clear': defineState('lit=13&starred=2', openSettings, (page) =>
    tapButton(page, /^Clear starred/),
  ),
  'toast-write-rejected': defineState('rejectWrites', (page) => tapButton(page, 'Dive in')),
  'toast-invalid-data': defineState('lit=13&invalidData'),
  'error-read-rejected': defineState('rejectReads'),
};

/** Phones to lay out on. `query` sets the text scale and the safe-area insets. */
export const DISPLAYS = {
  standard: { viewport: { width: 390, height: 844 }, query: 'insetTop=47&insetBottom=34' },
  large: { viewport: { width: 430, height: 932 }, query: 'insetTop=59&insetBottom=34' },
  small: { viewport: { width: 320, height: 568 }, query: 'insetTop=20' },
  smallLargeText: { viewport: { width: 320, height: 568 }, query: 'insetTop=20&textScale=2' },
};

export async function openScreenState(
  page: Page,
  { query, steps }: ScreenState,
  displayQuery: string,
): Promise<void> {
  await page.goto(`/?${query}&${displayQuery}`);
  await page.getByRole('button').first().waitFor();
  for (const runStep of steps) {
    await runStep(page);
  }
  await page.waitForTimeout(TRANSITION_MS);
}
