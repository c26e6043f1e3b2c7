import { expect, type Locator, type Page } from '@playwright/test';

import type { Point } from '@/types/geometry';

export async function tapButton(page: Page, name: string | RegExp): Promise<void> {
  await page.getByRole('button', { name, exact: true }).tap();
}

export async function openTab(page: Page, name: string): Promise<void> {
  await page.getByRole('tab', { name }).tap();
}

export async function toggleFamily(page: Page, name: string): Promise<void> {
  await page.getByRole('checkbox', { name, exact: true }).tap();
}

export async function getCenter(locator: Locator): Promise<Point> {
  const box = await locator.boundingBox();
  if (!box) {
    throw new Error(`${locator} has no bounding box`);
  }
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

/** Resolves with the centre of `locator` once two consecutive readings are equal. */
export async function waitForStableCenter(locator: Locator): Promise<Point> {
  let center = await getCenter(locator);
  await expect(async () => {
    const previousCenter = center;
    await locator.page().waitForTimeout(250);
    center = await getCenter(locator);
    expect(center).toEqual(previousCenter);
  }).toPass();
  return center;
}

/** Taps by coordinates: a star is not a click target, the map around it is. */
export async function tapMapTarget(page: Page, testId: string): Promise<void> {
  const { x, y } = await waitForStableCenter(page.getByTestId(testId));
  await page.touchscreen.tap(x, y);
}

/** Taps the ruler at `fraction` of its height. */
export async function tapRuler(page: Page, fraction: number): Promise<void> {
  const ruler = page.getByTestId('ruler-overview');
  const box = await ruler.boundingBox();
  await ruler.tap({ position: { x: 30, y: (box?.height ?? 0) * fraction } });
}

export async function searchFor(page: Page, query: string): Promise<void> {
  await tapButton(page, 'Search species');
  await page.getByLabel('Species name').fill(query);
}

export async function showOnMap(page: Page, name: string): Promise<void> {
  await searchFor(page, name);
  await page.getByTestId('search-results').getByRole('button').first().tap();
  await page.getByRole('dialog').waitFor();
}

export async function openDetail(page: Page, name: string): Promise<void> {
  await showOnMap(page, name);
  await tapButton(page, 'Open');
  await page.getByRole('heading', { name: 'Sources' }).waitFor();
}

export async function selectRegion(page: Page, name: string): Promise<void> {
  await tapButton(page, /^Region:/);
  await page.getByRole('radio', { name }).tap();
  await page.getByRole('dialog').waitFor({ state: 'detached' });
}

/** Scrolls the virtualised feed until the item with `key` is rendered, then puts it at the top. */
export async function scrollFeedTo(page: Page, key: string): Promise<void> {
  const item = page.getByTestId(`feed-${key}`);
  await expect(async () => {
    if ((await item.count()) === 0) {
      await page.getByTestId('feed-list').evaluate((list) => (list.scrollTop += 1200));
    }
    expect(await item.count()).toBe(1);
  }).toPass({ intervals: [150] });
  await item.evaluate((element) => element.scrollIntoView());
}

export async function scrollToHeading(page: Page, name: string): Promise<void> {
  await page.getByRole('heading', { name, exact: true }).evaluate((heading: HTMLElement) => {
    // Clears a floating header.
    heading.style.scrollMarginTop = heading.closest('[data-testid^="detail-"]') ? '124px' : '12px';
    heading.scrollIntoView();
  });
}
