import AxeBuilder from '@axe-core/playwright';
import { expect, test } from '@playwright/test';

import { searchFor } from './support/app';
import { findLayoutFaults } from './support/layoutFaults';
import { DISPLAYS, openScreenState, SCREEN_STATES } from './support/screenStates';

test.describe('axe reports nothing', () => {
  for (const [stateName, state] of Object.entries(SCREEN_STATES)) {
    test(stateName, async ({ page }) => {
      await openScreenState(page, state, DISPLAYS.standard.query);
      const { violations } = await new AxeBuilder({ page }).analyze();
      expect(
        violations.flatMap(({ id, nodes }) =>
          nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`),
        ),
      ).toEqual([]);
    });
  }
});

test.describe('at 320 × 568 with 200% text', () => {
  const { viewport, query } = DISPLAYS.smallLargeText;
  test.use({ viewport });

  for (const [stateName, state] of Object.entries(SCREEN_STATES)) {
    test(`${stateName} has no layout fault`, async ({ page }) => {
      await openScreenState(page, state, query);
      expect(await findLayoutFaults(page)).toEqual([]);
    });
  }

  test('"Open" is on screen under the longest name', async ({ page }) => {
    await openScreenState(page, SCREEN_STATES['map-preview-long-name'], query);
    await expect(page.getByRole('button', { name: 'Open' })).toBeInViewport({ ratio: 1 });
  });

  test('one tap on the tenth result moves the map, with the height of a keyboard taken', async ({
    page,
  }) => {
    await page.setViewportSize({ width: viewport.width, height: viewport.height - 260 });
    await page.goto(`/?lit=0&${query}`);
    await searchFor(page, 'whale');
    await page.getByTestId('search-results').getByRole('button').nth(9).tap();
    await expect(page.getByRole('dialog')).toBeAttached();
  });
});
