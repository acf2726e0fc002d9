import type { Page } from '@playwright/test';

import { getButton, getHeading, getLinkParams } from './support/controls';
import { exportCsv } from './support/downloads';
import { expect, test } from './support/fixtures';
import {
  applyFilters,
  getRankingRow,
  openRanking,
  readRankedCount,
  readVisibleRows,
  waitForRows,
} from './support/rankings';

const FOOD_WITHOUT_MOISTURE_ID = 'usda-08370';

async function scrollRanking(page: Page, distance: number): Promise<void> {
  await page.getByTestId('ranking-list').hover();
  await page.mouse.wheel(0, distance);
}

test('the Seafood chip leaves only seafood and updates the count', async ({ page }) => {
  await openRanking(page, 'tables=usda');

  const rows = await applyFilters(page, () =>
    page.getByRole('checkbox', { name: 'Seafood' }).tap()
  );

  expect(await readRankedCount(page)).toBe(265);
  expect(rows.filter((row) => !row.details.includes('Seafood'))).toEqual([]);
});

test('a food without a moisture value has no dry-matter rank, and says why', async ({ page }) => {
  await page.goto('/rankings?with=crunchins');
  const row = getRankingRow(page, FOOD_WITHOUT_MOISTURE_ID);
  await expect(row).toBeVisible();

  await page.getByTestId('basis-dry').click();
  await expect(page.getByTestId('ranked-count')).toHaveText(/^0 foods ranked/);
  await expect(row).toBeHidden();

  await page.getByTestId('basis-eaten').click();
  await row.click();
  await expect(page.getByText('DMB unavailable')).toBeVisible();
});

test('exports a header and the first 100 rows as shown', async ({ page }) => {
  const rows = await openRanking(page);

  const { fileName, text, header, records } = await exportCsv(page);

  expect(fileName).toMatch(/protein-per-100-g-\d{4}-\d\d-\d\d\.csv$/);
  expect(text).toMatch(/^\uFEFF(.+\r\n){101}$/);
  expect(header).toEqual(['rank', 'food', 'group', 'value', 'unit', 'basis']);
  expect(records.slice(0, rows.length)).toMatchObject(
    rows.map(({ rank, name, value }) => ({ rank: `${rank}`, food: name, value: `${value}` }))
  );
});

test('scrolls to the last food of the whole ranking', async ({ page }) => {
  await openRanking(page, 'tables=usda');

  // Foods that tie are listed by name, and this is the last name without protein.
  const lastRow = getButton(page, /^Rank \d+, Water, with corn syrup/);
  await expect(async () => {
    await scrollRanking(page, 10_000_000);
    await expect(lastRow).toBeInViewport({ ratio: 1, timeout: 1000 });
  }).toPass();
});

test('keeps the scroll position after opening a food and going back', async ({ page }) => {
  await openRanking(page);
  await scrollRanking(page, 5000);
  await expect.poll(async () => (await readVisibleRows(page))[0]?.rank ?? 0).toBeGreaterThan(30);
  const row = getRankingRow(page, (await waitForRows(page))[3].foodId);
  await row.hover();
  const expectedBox = await row.boundingBox();

  await row.click();
  await expect(getHeading(page, 'Food detail')).toBeVisible();
  await getButton(page, 'Back').click();

  await expect(row).toBeInViewport();
  await expect.poll(() => row.boundingBox()).toEqual(expectedBox);
});

test('lowest first names the tie at zero and skips past it', async ({ page }) => {
  await openRanking(page, 'by=sodium&tables=usda');

  await getButton(page, 'Sort order: highest first').click();
  await expect(page.getByTestId('ranked-count')).toContainText('198 foods tie at 0 mg');
  await getButton(page, 'Skip past them').click();

  await expect
    .poll(async () => (await readVisibleRows(page))[0])
    .toMatchObject({ rank: 199, value: 1 });
});

test('five taps find the most leucine per calorie among everyday foods', async ({ page }) => {
  await openRanking(page);

  await getButton(page, 'Rank by Protein').tap();
  await page.getByRole('checkbox', { name: 'Amino acids' }).tap();
  await applyFilters(page, () => getButton(page, /^Leucine,/).tap());
  await applyFilters(page, () => page.getByRole('checkbox', { name: 'Everyday foods' }).tap());
  await page.getByRole('radio', { name: '100 kcal' }).tap();

  await expect
    .poll(() => getLinkParams(page))
    .toEqual({ by: 'leucine', basis: 'kcal', everyday: '1' });
  const { records } = await exportCsv(page);
  expect(records[0]).toMatchObject({ unit: 'g', basis: 'per 100 kcal' });
  expect(records.slice(0, 20).filter(({ food }) => /isolate|powder/i.test(food))).toEqual([]);
});
