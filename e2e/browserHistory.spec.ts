import { KALE, SPINACH } from './support/catalog';
import { getButton, getTextbox, openTab, selectFood } from './support/controls';
import { expect, test } from './support/fixtures';
import { getRankingRow, openRanking } from './support/rankings';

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

test('Back after "Compare with…" returns to the ranking', async ({ page }) => {
  const [row] = await openRanking(page, 'by=iron');
  await getRankingRow(page, row.foodId).click();
  await getButton(page, 'Compare with…').click();
  await selectFood(page, KALE);
  await expect(page).toHaveURL(/\/compare\?/);

  await page.goBack();

  await expect(getButton(page, 'Rank by Iron')).toBeVisible();
});
