import { expect, test } from '@playwright/test';

import {
  getCenter,
  tapButton,
  tapMapTarget,
  tapRuler,
  toggleFamily,
  showOnMap,
  waitForStableCenter,
} from './support/app';
import { doubleTapPoint, dragTouch, pinchTouches } from './support/touch';

const MAP_CENTER = { x: 160, y: 420 };

async function readRulerDepthM(page) {
  return Number(await page.getByRole('slider').getAttribute('aria-valuenow'));
}

/** The horizontal distance between two length ticks, which is proportional to the zoom. */
async function measureTickDistance(page) {
  const { x } = await waitForStableCenter(page.getByTestId('length-tick-20'));
  return x - (await getCenter(page.getByTestId('length-tick-10'))).x;
}

test('a new user dives to the sperm whale and lights it, and it is still lit after a reload', async ({
  page,
}) => {
  const star = page.getByTestId('star-sperm-whale');
  await page.goto('/');
  await tapButton(page, 'Dive in');
  await tapButton(page, 'Close hint');
  await expect(async () => {
    await dragTouch(page, { x: 60, y: 620 }, { x: 60, y: 320 });
    expect((await waitForStableCenter(star)).y).toBeLessThan(600);
  }).toPass({ intervals: [0] });
  await pinchTouches(page, await getCenter(star), 60, 180);
  await tapMapTarget(page, 'star-sperm-whale');
  await tapButton(page, 'Open');
  await expect(page.getByTestId('lighting-animation')).toBeVisible();
  await tapButton(page, 'Show on map');
  await expect(page.getByRole('dialog', { name: 'Sperm whale preview' })).toBeVisible();
  await page.reload();
  await expect(star).toHaveAccessibleName(/, lit,/);
});

test.describe('with the intro seen', () => {
  test.beforeEach(({ page }) => page.goto('/?lit=1'));

  test('dragging upwards dives', async ({ page }) => {
    const initialDepthM = await readRulerDepthM(page);
    await dragTouch(page, { x: 160, y: 600 }, { x: 160, y: 300 });
    await expect.poll(() => readRulerDepthM(page)).toBeGreaterThan(initialDepthM + 100);
  });

  test('a pinch keeps the star under its centre in position', async ({ page }) => {
    const star = page.getByTestId('star-humpback-whale');
    const before = await waitForStableCenter(star);
    await pinchTouches(page, before, 40, 200, { stepCount: 40 });
    const after = await waitForStableCenter(star);
    expect(Math.hypot(after.x - before.x, after.y - before.y)).toBeLessThan(22);
  });

  test('a double tap when zoomed in at depth returns to 1× in the sunlit zone', async ({
    page,
  }) => {
    const initialDistance = await measureTickDistance(page);
    await tapRuler(page, 0.47);
    await pinchTouches(page, MAP_CENTER, 30, 380);
    expect(await measureTickDistance(page)).toBeGreaterThan(initialDistance * 3);
    await expect(page.getByTestId('ruler-zone')).toHaveText('Deep');
    await doubleTapPoint(page, MAP_CENTER);
    await expect(page.getByTestId('ruler-zone')).toHaveText('Sunlit');
    expect(await measureTickDistance(page)).toBeCloseTo(initialDistance, 0);
  });

  test('choosing a search result zooms to 4×', async ({ page }) => {
    const initialDistance = await measureTickDistance(page);
    await showOnMap(page, '杀人鲸');
    await expect.poll(() => measureTickDistance(page)).toBeCloseTo(initialDistance * 4, 0);
  });

  test('under the beaked whale filter, the pill leads to stars that can be tapped', async ({
    page,
  }) => {
    await toggleFamily(page, 'Beaked whales');
    await tapButton(page, /^6 species/);
    await tapMapTarget(page, 'star-bairds-beaked-whale');
    await expect(page.getByRole('dialog', { name: "Baird's beaked whale preview" })).toBeVisible();
  });

  test('dragging the preview down closes it', async ({ page }) => {
    await showOnMap(page, 'orca');
    const { x, y } = await waitForStableCenter(page.getByTestId('preview-handle'));
    await dragTouch(page, { x, y }, { x, y: y + 220 });
    await expect(page.getByRole('dialog')).toBeHidden();
  });

  test('no Svg is larger than the viewport at 8×', async ({ page }) => {
    await page.goto('/?lit=48');
    await waitForStableCenter(page.getByTestId('star-orca'));
    await pinchTouches(page, MAP_CENTER, 30, 380);
    await pinchTouches(page, MAP_CENTER, 30, 380);
    const oversizedCount = await page
      .locator('svg')
      .evaluateAll(
        (elements) =>
          elements
            .map((element) => element.getBoundingClientRect())
            .filter(({ width, height }) => width > innerWidth + 1 || height > innerHeight + 1)
            .length,
      );
    expect(oversizedCount).toBe(0);
  });
});

test('the largest star is not shrunk to fit its touch target', async ({ page }) => {
  await page.goto('/?lit=48');
  const drawing = page.getByTestId('star-blue-whale').locator('svg');
  const expectedHeight = Number(await drawing.getAttribute('height'));
  expect((await drawing.boundingBox()).height).toBeCloseTo(expectedHeight);
});

test('under reduced motion the camera arrives without a flight', async ({ page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await page.goto('/?lit=1');
  await tapRuler(page, 0.6);
  await expect(page.getByTestId('ruler-zone')).toHaveText('Deep');
  await page.getByTestId('target-layer').evaluate((layer) => {
    window.transforms = new Set();
    new MutationObserver(() => window.transforms.add(layer.style.transform)).observe(layer, {
      attributes: true,
    });
  });
  await tapButton(page, 'Surface');
  await expect(page.getByTestId('ruler-zone')).toHaveText('Sunlit');
  expect(await page.evaluate(() => window.transforms.size)).toBe(1);
});
