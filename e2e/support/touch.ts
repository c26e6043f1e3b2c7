import type { Page } from '@playwright/test';

import type { Point } from '@/types/geometry';

const FRAME_MS = 16;

/** Longer than the interval from which a gesture's release velocity is computed. */
const HOLD_MS = 350;

interface TouchOptions {
  stepCount?: number;
  /** Releases while still moving. */
  isFling?: boolean;
}

/** Touches the screen at `getPoints(0)`, moves the touches to `getPoints(1)` and releases them. */
async function moveTouches(
  page: Page,
  getPoints: (progress: number) => Point[],
  { stepCount = 12, isFling = false }: TouchOptions = {},
): Promise<void> {
  const session = await page.context().newCDPSession(page);
  const dispatchTouch = (type: 'touchStart' | 'touchMove' | 'touchEnd', points: Point[]) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: points.map((point, id) => ({ ...point, id })),
    });

  await dispatchTouch('touchStart', getPoints(0));
  for (let step = 1; step <= stepCount; step += 1) {
    await dispatchTouch('touchMove', getPoints(step / stepCount));
  }
  if (!isFling) {
    await page.waitForTimeout(HOLD_MS);
    await dispatchTouch('touchMove', getPoints(1.001));
    await page.waitForTimeout(FRAME_MS);
  }
  await dispatchTouch('touchEnd', []);
  await session.detach();
}

export function dragTouch(
  page: Page,
  from: Point,
  to: Point,
  options?: TouchOptions,
): Promise<void> {
  return moveTouches(
    page,
    (progress) => [
      { x: from.x + (to.x - from.x) * progress, y: from.y + (to.y - from.y) * progress },
    ],
    options,
  );
}

/** Moves two touches, one above the other, from `fromSpan` to `toSpan` points apart. */
export function pinchTouches(
  page: Page,
  center: Point,
  fromSpan: number,
  toSpan: number,
  options?: TouchOptions,
): Promise<void> {
  return moveTouches(
    page,
    (progress) => {
      const span = fromSpan + (toSpan - fromSpan) * progress;
      return [-0.5, 0.5].map((side) => ({ x: center.x, y: center.y + side * span }));
    },
    options,
  );
}

/** Sends the four events without waiting for each, so that a slow machine cannot separate the taps. */
export async function doubleTapPoint(page: Page, point: Point): Promise<void> {
  await Promise.all([
    page.touchscreen.tap(point.x, point.y),
    page.touchscreen.tap(point.x, point.y),
  ]);
}
