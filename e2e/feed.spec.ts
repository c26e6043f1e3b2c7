import { expect, test } from '@playwright/test';

import { openTab, scrollFeedTo, selectRegion, tapButton } from './support/app';
import { dragTouch } from './support/touch';

/** The readout is a column of every depth, of which its parent shows one row. */
function readDepthText(page) {
  return page.getByTestId('feed-depth').evaluate((column) => {
    const { top } = column.parentElement.getBoundingClientRect();
    return [...column.children].find((row) => Math.abs(row.getBoundingClientRect().top - top) < 1)
      .textContent;
  });
}

test.beforeEach(async ({ page }) => {
  await page.goto('/?lit=0');
  await openTab(page, 'Dive Feed');
  await page.getByTestId('feed-summary').waitFor();
});

test('swiping to the bottom increases the scale monotonically, to the deepest record dive', async ({
  page,
}) => {
  test.slow();
  const depthsM = [];
  await expect(async () => {
    await dragTouch(page, { x: 200, y: 720 }, { x: 200, y: 220 }, { isFling: true, stepCount: 6 });
    depthsM.push(Number.parseInt((await readDepthText(page)).replace(',', '')));
    expect(depthsM.at(-1)).toBe(2992);
  }).toPass({ intervals: [100] });
  expect(depthsM).toEqual([...depthsM].sort((a, b) => a - b));
  await expect(page.getByLabel('Depth 2,992 m, Abyss')).toBeVisible();
});

test('a traveller to Iceland compares fin with sei whale, stars both and finds them again', async ({
  page,
}) => {
  await selectRegion(page, 'Iceland');
  await scrollFeedTo(page, 'fin-whale');
  await page.getByTestId('feed-fin-whale').getByRole('button').tap();
  for (const name of [
    'Compare with Sei whale',
    'Star Fin whale',
    'Star Sei whale',
    'Back',
    'Back',
  ]) {
    await tapButton(page, name);
  }
  await openTab(page, 'My Galaxy');
  await expect(page.getByRole('button', { name: /^Starred: / })).toHaveText([
    /Sei whale/,
    /Fin whale/,
  ]);
});
