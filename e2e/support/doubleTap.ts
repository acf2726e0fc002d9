import type { Locator, Page } from '@playwright/test';

const TAP_INTERVAL_MS = 150;

interface Point {
  x: number;
  y: number;
}

export async function getCenter(locator: Locator): Promise<Point> {
  const box = await locator.boundingBox();
  if (!box) throw new Error(`${locator} has no bounding box`);
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

/** Sends two touches with explicit timestamps, so that system load does not change the interval. */
export async function doubleTap(page: Page, point: Point): Promise<void> {
  const session = await page.context().newCDPSession(page);
  const startMs = Date.now();
  for (const offsetMs of [0, TAP_INTERVAL_MS]) {
    const timestamp = (startMs + offsetMs) / 1000;
    for (const type of ['touchStart', 'touchEnd'] as const) {
      await session.send('Input.dispatchTouchEvent', { type, touchPoints: [point], timestamp });
    }
    await page.waitForTimeout(TAP_INTERVAL_MS);
  }
}
