import { getButton, getDialog, getTextbox } from './support/controls';
import { expect, test } from './support/fixtures';

test('a double tap that closes a sheet opens nothing under it', async ({ page }) => {
  await page.goto('/rankings');
  await getButton(page, 'Rank by Protein').click();
  await getTextbox(page, 'Search nutrients').fill('fiber');
  await page.getByTestId('target-fiber').dblclick({ delay: 30 });
  await expect(getButton(page, 'Rank by Fiber')).toBeVisible();
});

test('a double tap that opens a sheet leaves it open', async ({ page }) => {
  await page.goto('/rankings');
  await getButton(page, 'Saved rankings').dblclick({ delay: 30 });
  await expect(getDialog(page, 'Saved rankings')).toBeVisible();
});

test('a double tap removes one limit', async ({ page }) => {
  await page.goto('/rankings?by=fiber&limits=sodium:max:140:eaten,fat:max:10:eaten');
  await getButton(page, /^Filters/).click();
  const removeButtons = getButton(getDialog(page, 'Filters'), /^Remove/);

  await removeButtons.first().dblclick({ delay: 30 });

  await expect(removeButtons).toHaveCount(1);
});
