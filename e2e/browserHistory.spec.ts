import { SPINACH } from './support/catalog';
import { getButton, getTextbox, openTab } from './support/controls';
import { expect, test } from './support/fixtures';
import { openRanking } from './support/rankings';

test('Back returns from a food to its search results', async ({ page }) => {
  await page.goto('/search');
  await getTextbox(page, 'Search foods').fill('spinach');
  await page.getByTestId(`search-row-${SPINACH.id}`).click();
  await expect(page).toHaveURL(`/food/${SPINACH.id}`);

  await page.goBack();

  await expect(getTextbox(page, 'Search foods')).toHaveValue('spinach');
  await expect(page.getByTestId(`search-row-${SPINACH.id}`)).toBeInViewport();
});

test('Back to another tab leaves no sheet over it', async ({ page }) => {
  await openRanking(page);
  await openTab(page, 'Compare');
  await getButton(page, 'Choose food A').click();
  await expect(page.getByRole('dialog')).toBeVisible();

  await page.goBack();

  await expect(page.getByRole('dialog')).toBeHidden();
});

test('Back returns from an applied preset to the list of formulas', async ({ page }) => {
  await openRanking(page);
  await openTab(page, 'Formulas');
  await getButton(page, 'Apply Lean Diet').click();
  await expect(page).toHaveURL(/preset=lean-diet/);

  await page.goBack();

  await expect(getButton(page, 'Apply Lean Diet')).toBeVisible();
});

test.describe('a ranking opened from a food', () => {
  test.beforeEach(async ({ page }) => {
    await page.goto(`/food/${SPINACH.id}`);
    await page.getByTestId('portion-input').fill('200');
    await page.getByTestId('nutrient-row-protein').click();
    await getButton(page, 'Rank by this nutrient').click();
    await expect(page).toHaveURL(/\/ranking\?by=protein/);
  });

  test('goes back to the open sheet', async ({ page }) => {
    await page.goBack();

    await expect(getButton(page, 'Rank by this nutrient')).toBeInViewport({ ratio: 1 });
  });

  test("goes back to the food's portion and scroll position", async ({ page }) => {
    await page.goBack();

    await expect(page).toHaveURL(`/food/${SPINACH.id}?grams=200`);
    await expect(page.getByTestId('nutrient-row-protein')).toBeInViewport();
  });

  test('keeps a changed view through a reload', async ({ page }) => {
    const dryMatterRadio = page.getByRole('radio', { name: 'Dry matter' });
    await dryMatterRadio.click();
    await expect(page).toHaveURL(/basis=dry/);

    await page.reload();

    await expect(dryMatterRadio).toBeChecked();
  });
});
