import type { Page } from '@playwright/test';

/** Waits until `text` is visible, then checks the page. */
type CheckState = (text: string | RegExp) => Promise<void>;

/** Visits one area's screens, sheets and dialogs. */
export type StateVisitor = (page: Page, checkState: CheckState) => Promise<void>;

let clickOffset = 4;

/** Alternates the position, because two quick clicks on one point count as a double tap. */
export async function pressButton(page: Page, name: string | RegExp) {
  const button = page.getByRole('button', { name }).last();
  const { width, height } = (await button.boundingBox())!;
  clickOffset = -clickOffset;
  await button.click({ position: { x: width / 2 + clickOffset, y: height / 2 } });
}
