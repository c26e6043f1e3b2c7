// Usage: npm run capture:screenshots -- [--grep "<display> <state>"]
import { test } from '@playwright/test';

import { DISPLAYS, openScreenState, SCREEN_STATES } from './support/screenStates';

for (const [displayName, { viewport, query }] of Object.entries(DISPLAYS)) {
  test.describe(displayName, () => {
    test.use({ viewport, deviceScaleFactor: 2 });

    for (const [stateName, state] of Object.entries(SCREEN_STATES)) {
      test(stateName, async ({ page }) => {
        await openScreenState(page, state, query);
        await page.screenshot({ path: `screenshots/${displayName}/${stateName}.png` });
      });
    }
  });
}
