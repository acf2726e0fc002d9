import { getButton } from './support/controls';
import { expect, test } from './support/fixtures';
import { swipeVertically } from './support/swipeVertically';

test.beforeEach(async ({ page }) => {
  await page.goto('/rankings');
  await getButton(page, /^Filters/).click();
});

test('a drag down closes a sheet', async ({ page }) => {
  // A hover waits until the sheet has stopped moving.
  await page.getByTestId('sheet-handle').hover();

  await swipeVertically(page, 60, 700);

  await expect(page.getByRole('dialog')).toBeHidden();
});

test('a press works while a sheet is still sliding out', async ({ page }) => {
  await getButton(page, 'Close').click();

  await getButton(page, /^Rank by/).click();

  await expect(page.getByRole('dialog')).toHaveAccessibleName(/^Rank by/);
});

test('Tab stays out of the screen under a sheet', async ({ page }) => {
  for (let tabCount = 0; tabCount < 4; tabCount++) {
    await page.keyboard.press('Shift+Tab');
    await expect(page.locator('main :focus, nav :focus')).toHaveCount(0);
  }
});
