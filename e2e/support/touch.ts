import type { Locator, Page } from '@playwright/test';

import { interpolateLinear } from '@/domain/math';

type Point = [x: number, y: number];

const STEP_COUNT = 8;
/** A finger that lifts while moving starts a fling, and Chromium drops the tap that stops one. */
const STATIONARY_DURATION_MS = 200;

/** Moves one finger along each path, all at the same time. */
export async function dragFingers(
  page: Page,
  ...paths: { from: Point; to: Point }[]
): Promise<void> {
  const session = await page.context().newCDPSession(page);
  for (let step = 0; step <= STEP_COUNT; step++) {
    await session.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: paths.map(({ from, to }, id) => ({
        id,
        x: interpolateLinear(from[0], to[0], step / STEP_COUNT),
        y: interpolateLinear(from[1], to[1], step / STEP_COUNT),
      })),
    });
  }
  await page.waitForTimeout(STATIONARY_DURATION_MS);
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await session.detach();
}

/** Drags one finger from the centre of `target` by `offset`. */
export async function swipeFrom(target: Locator, [offsetX, offsetY]: Point): Promise<void> {
  const { x, y, width, height } = (await target.boundingBox())!;
  const from: Point = [x + width / 2, y + height / 2];
  await dragFingers(target.page(), { from, to: [from[0] + offsetX, from[1] + offsetY] });
}
