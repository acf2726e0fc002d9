import type { Page } from '@playwright/test';

/** Waits until `text` is visible, then checks the page. */
type CheckState = (text: string | RegExp) => Promise<void>;

/** Visits one area's screens, sheets and dialogs. */
export type StateVisitor = (page: Page, checkState: CheckState) => Promise<void>;

export function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name }).last().click();
}
