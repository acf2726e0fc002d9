import { getButton, getDialog, getTextbox } from './support/controls';
import { doubleTap, getCenter } from './support/doubleTap';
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

test('a double tap that closes the nutrient picker moves no slider under it', async ({ page }) => {
  await page.goto('/formulas/lean-diet');
  await getButton(page, 'Duplicate').click();
  const sliderCenter = await getCenter(page.getByTestId('weight-slider').last());
  await getButton(page, 'Add a nutrient').click();
  await getTextbox(page, 'Search nutrients').fill('vitamin');
  await getButton(page, /^Vitamin/)
    .first()
    .click({ trial: true });

  await doubleTap(page, sliderCenter);

  await expect(page.getByTestId('weight-slider')).toHaveCount(4);
  await expect(getButton(page, 'Increase Energy weight, now −0.6')).toBeVisible();
});

test.describe('at first launch', () => {
  test.use({ isDisclaimerAccepted: false });

  test('a double tap on "I understand" opens no food', async ({ page }) => {
    await page.goto('/');

    await doubleTap(page, await getCenter(page.getByTestId('accept-disclaimer')));

    await expect(getButton(page, 'Rank by Protein')).toBeVisible();
  });
});
