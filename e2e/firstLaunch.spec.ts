import { EGG } from './support/catalog';
import { getButton } from './support/controls';
import { expect, test } from './support/fixtures';
import { applyFilters, getRankingRow, waitForRows } from './support/rankings';

test.use({ isDisclaimerAccepted: false });

test('shows the disclaimer once', async ({ page }) => {
  await page.goto('/');
  await expect(page.getByText('not medical advice')).toBeVisible();
  await expect(page.getByText('not affiliated with any government agency')).toBeVisible();
  await page.getByTestId('accept-disclaimer').click();
  await waitForRows(page);

  await page.reload();

  const expectedTabs = ['Rankings', 'Compare', 'Formulas', 'Search', 'Settings'];
  await expect(page.getByRole('tab')).toContainText(expectedTabs);
  await expect(page.getByTestId('accept-disclaimer')).toBeHidden();
});

test('"All foods" ranks protein, highest first, with three medals and a full first bar', async ({
  page,
}) => {
  await page.goto('/');
  await page.getByTestId('accept-disclaimer').click();

  const rows = await applyFilters(page, () => page.getByTestId('all-foods').click());
  const values = rows.map((row) => row.value);
  await expect(getButton(page, 'Rank by Protein')).toBeVisible();
  await expect(page.getByTestId('basis-eaten')).toBeChecked();
  expect(rows[0]).toMatchObject({ rank: 1, name: 'Soy protein isolate', value: 88.32 });
  expect(values).toEqual(values.toSorted((first, second) => second - first));
  await expect(getButton(page, /(gold|silver|bronze) medal/)).toHaveCount(3);
  await expect(getRankingRow(page, rows[4].foodId)).toBeInViewport({ ratio: 1 });
  const firstBar = getRankingRow(page, rows[0].foodId).getByTestId('bar-fill');
  await expect
    .poll(() => firstBar.evaluate((bar) => bar.clientWidth / bar.parentElement!.clientWidth))
    .toBe(1);
});

test('follows a link after the disclaimer is accepted', async ({ page }) => {
  await page.goto(`/food/${EGG.id}?grams=75`);

  await page.getByTestId('accept-disclaimer').click();

  await expect(page.getByText(EGG.name)).toBeVisible();
  await expect(page.getByTestId('portion-input')).toHaveValue('75');
});
