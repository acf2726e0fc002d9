import { requireKoreanTable, SPINACH } from './support/catalog';
import { getButton, getHeading, getTextbox, openTab } from './support/controls';
import { expect, test } from './support/fixtures';
import { openRanking } from './support/rankings';

const UNUSUAL_QUERIES = [
  '%',
  '_',
  `"'`,
  '([{\\*',
  '🥦',
  '\ud83e',
  'constructor',
  'egg '.repeat(2500),
];

test('finds foods by prefix with the network off', async ({ page, context }) => {
  await openRanking(page);
  await context.setOffline(true);

  await openTab(page, 'Search');
  await page.getByTestId('search-input').pressSequentially('spin');

  await expect(page.getByTestId(`search-row-${SPINACH.id}`)).toBeInViewport();
});

test('says when results are for a corrected word', async ({ page }) => {
  await page.goto('/search?q=brocolli');

  await expect(page.getByText('Showing results for “broccoli”')).toBeVisible();
  await expect(getButton(page, /^Broccoli, raw/).first()).toBeInViewport();
});

test('answers punctuation, emoji and 10,000 pasted characters', async ({ page }) => {
  await page.goto('/search');

  for (const query of UNUSUAL_QUERIES) {
    await getTextbox(page, 'Search foods').fill(query);
    await expect(page.getByText(/^No foods found$|\d foods?$/)).toBeVisible();
    await getButton(page, 'Clear search').click();
    await expect(getHeading(page, 'Find any food')).toBeVisible();
  }
});

test('a group filter without a match offers to search all foods', async ({ page }) => {
  await page.goto('/search?q=spinach');

  await page.getByRole('checkbox', { name: 'Nuts & seeds' }).click();
  await expect(getHeading(page, 'No foods found')).toBeVisible();
  await getButton(page, 'Search all foods').click();

  await expect(page.getByTestId(`search-row-${SPINACH.id}`)).toBeVisible();
});

test('finds a Korean food by its Hangul name', async ({ page }) => {
  requireKoreanTable();
  await page.goto('/search');

  await getTextbox(page, 'Search foods').fill('김치');

  await expect(getButton(page, /^Kimchi/).first()).toContainText('김치');
});
