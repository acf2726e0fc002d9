import type { Locator, Page } from '@playwright/test';

import { expect, test } from '../support/fixtures';

const MAX_TAB_COUNT = 60;

/** Presses Tab until `target` has the focus, then presses `key`. */
async function activateByKeyboard(page: Page, target: Locator, key = 'Enter') {
  for (let tabCount = 0; tabCount < MAX_TAB_COUNT; tabCount++) {
    if (await target.evaluate((element) => element === document.activeElement)) break;
    await page.keyboard.press('Tab');
  }
  await expect(target).toBeFocused();
  await page.keyboard.press(key);
}

test('the space key selects a basis and a chip', async ({ page }) => {
  await page.goto('/rankings');
  await activateByKeyboard(page, page.getByTestId('basis-dry'), 'Space');
  await activateByKeyboard(page, page.getByRole('checkbox', { name: 'Seafood' }), 'Space');
  await expect(page).toHaveURL(/basis=dry&groups=seafood/);
});

test('a nutrient is chosen in the picker without a pointer', async ({ page }) => {
  await page.goto('/rankings');
  await activateByKeyboard(page, page.getByRole('button', { name: 'Rank by Protein' }));
  await activateByKeyboard(page, page.getByLabel('Search nutrients'), 'z');
  await page.keyboard.type('inc');
  await activateByKeyboard(page, page.getByRole('button', { name: /^Zinc/ }));
  await expect(page).toHaveURL(/by=zinc/);
});

test('Escape closes a sheet and returns the focus to its button', async ({ page }) => {
  await page.goto('/rankings');
  const filtersButton = page.getByRole('button', { name: 'Filters' });
  await activateByKeyboard(page, filtersButton);
  await activateByKeyboard(page, page.getByRole('switch', { name: 'Plant foods' }), 'Escape');
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(filtersButton).toBeFocused();
});

test('Tab visits the ranking rows in order, past the recycled ones', async ({ page }) => {
  await page.goto('/rankings?by=calcium&tables=usda');
  await page.getByRole('button', { name: /^Rank 1,/ }).focus();
  const ranks = [];
  for (let tabCount = 0; tabCount < 40; tabCount++) {
    await page.keyboard.press('Tab');
    const label = await page.evaluate(async () => {
      await new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve)));
      return document.activeElement?.ariaLabel;
    });
    ranks.push(Number(label?.match(/^Rank (\d+)/)?.[1]));
  }
  expect(ranks).toEqual([...ranks].sort((first, second) => first - second));
  expect(ranks.at(-1)).toBeGreaterThan(25);
});

test('the tab bar is reached without passing through the whole ranking', async ({ page }) => {
  await page.goto('/rankings');
  await page.getByTestId('ranked-count').waitFor();
  await activateByKeyboard(page, page.getByRole('tab', { name: 'Settings' }));
  await activateByKeyboard(page, page.getByRole('radio', { name: 'kJ', exact: true }), 'Space');
  await expect(page.getByRole('radio', { name: 'kJ', exact: true })).toBeChecked();
});

test('a weight is set with the step buttons', async ({ page }) => {
  await page.goto('/formulas/lean-diet');
  await activateByKeyboard(page, page.getByRole('button', { name: 'Duplicate' }));
  await activateByKeyboard(page, page.getByRole('button', { name: /^Decrease Protein/ }));
  await expect(
    page.getByRole('button', { name: 'Decrease Protein weight, now +0.9' })
  ).toBeFocused();
});

test('a ranking row is one stop that gives its rank, name, value and unit', async ({ page }) => {
  await page.goto('/rankings?by=protein&tables=usda');
  await expect(page.getByTestId('ranking-row-usda-16122')).toHaveAccessibleName(
    /^Rank 1, Soy protein isolate, 88\.32 g/
  );
});

test('the count is a live region', async ({ page }) => {
  await page.goto('/rankings');
  await expect(page.getByText('foods ranked')).toHaveAttribute('aria-live', 'polite');
});
