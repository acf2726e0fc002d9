import { CHEDDAR, EGG, SPINACH } from './support/catalog';
import { getButton, getDialog, getHeading } from './support/controls';
import { expect, test } from './support/fixtures';
import { getRankingRow, parseDisplayedNumber } from './support/rankings';

const CHEDDAR_SATURATED_FAT_G = 18.867;

test('shows a tiny dry-matter value without an exponent', async ({ page }) => {
  await page.goto(`/food/${EGG.id}`);

  await expect(page.getByTestId('nutrient-row-vitamin-b12')).toContainText('0.00000373%');
});

test('a household measure sets the portion', async ({ page }) => {
  await page.goto(`/food/${EGG.id}`);

  await page.getByRole('radio', { name: '1 extra large (56 g)' }).click();

  await expect(page.getByTestId('portion-input')).toHaveValue('56');
  await expect(page.getByTestId('nutrient-row-protein')).toHaveAccessibleName(
    /12\.56 g per 100 g, .*7\.03 g in the portion, 14% of your day/
  );
});

test('typed grams set the portion', async ({ page }) => {
  await page.goto('/food/usda-11821');
  const gramsField = page.getByTestId('portion-input');

  await gramsField.clear();
  await gramsField.pressSequentially('74,5');

  // The NIH fact sheet gives 95 mg for 74.5 g of raw red pepper.
  await expect(page.getByTestId('nutrient-row-vitamin-c')).toHaveAccessibleName(
    /95\.1 mg in the portion/
  );
  await gramsField.press('Enter');
  await expect(page).toHaveURL(/grams=74\.5$/);
});

test('a category heading stays in view above its rows', async ({ page }) => {
  await page.goto(`/food/${EGG.id}?nutrients=all`);

  await page.getByTestId('nutrient-row-serine').scrollIntoViewIfNeeded();
  await page.getByTestId('nutrient-row-lysine').scrollIntoViewIfNeeded();

  await expect(getHeading(page, 'Amino acids')).toBeInViewport();
  await expect(page.getByTestId('nutrient-row-saturated-fat')).not.toBeInViewport();
});

test('a value leads to the ranking by its nutrient', async ({ page }) => {
  await page.goto(`/food/${SPINACH.id}`);

  await page.getByTestId('nutrient-row-iron').click();
  await getButton(page, 'Rank by this nutrient').click();

  await expect(getButton(page, 'Rank by Iron')).toBeVisible();
  await expect(getButton(page, /^Rank 1, .* mg,/)).toBeInViewport();
});

test('three taps from Rankings compare a cheese with a leaner swap', async ({ page }) => {
  await page.goto('/rankings?groups=dairy&with=cheddar');

  await getRankingRow(page, CHEDDAR.id).tap();
  await getButton(page, 'Better swaps').tap();
  await getButton(getDialog(page, 'Better swaps'), /^Compare with Cheese/)
    .first()
    .tap();

  await expect(getButton(page, `Food A: ${CHEDDAR.name}`)).toBeVisible();
  const fatCells = page.getByRole('group', { name: /^Saturated fat:/ }).getByText(/ g$/);
  await expect(fatCells.first()).toHaveText(`${CHEDDAR_SATURATED_FAT_G} g`);
  expect(parseDisplayedNumber(await fatCells.last().innerText())).toBeLessThan(
    CHEDDAR_SATURATED_FAT_G
  );
});

test.describe('a favourite', () => {
  test.beforeEach(async ({ page }) => {
    await page.goto(`/food/${SPINACH.id}`);
    await page.getByTestId('favourite').click();
    await expect(getButton(page, 'Remove from favourites')).toBeVisible();
  });

  test("is listed under Search's chip after a restart", async ({ page }) => {
    await page.goto('/search');

    await expect(getHeading(page, 'Recently viewed')).toBeVisible();
    await page.getByRole('checkbox', { name: 'Favourites' }).click();
    await expect(getHeading(page, 'Favourites')).toBeVisible();
    await expect(page.getByTestId(`search-row-${SPINACH.id}`)).toBeVisible();
  });

  test('filters a ranking', async ({ page }) => {
    await getButton(page, 'Back').click();
    await getButton(page, 'Filters').click();
    await page.getByRole('switch', { name: 'Favourites' }).click();
    await getButton(page, 'Show 1 food').click();

    await expect(getButton(page, /^Rank \d/)).toHaveAccessibleName(/^Rank 1, Spinach, raw/);
  });
});
