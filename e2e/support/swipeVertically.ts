import type { Page } from '@playwright/test';

const STEP_COUNT = 8;

/** Drags one finger vertically through the middle of the page. */
export async function swipeVertically(page: Page, startY: number, endY: number): Promise<void> {
  const session = await page.context().newCDPSession(page);
  for (let step = 0; step <= STEP_COUNT; step++) {
    await session.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [{ x: 200, y: startY + ((endY - startY) * step) / STEP_COUNT }],
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}
