import type { Locator } from '@playwright/test';

import { waitForStoredSetting } from './support/backups';
import { KALE, SPINACH } from './support/catalog';
import { getButton, getHeading, getTextbox, openTab, selectFood } from './support/controls';
import { downloadFile, exportCsv } from './support/downloads';
import { expect, test } from './support/fixtures';
import { getRankingRow, openRanking } from './support/rankings';

const COMPARISON_LINK = `/compare?a=${SPINACH.id}&b=${KALE.id}`;
const SIX_FOODS_LINK = `/compare?foods=${SPINACH.id},${KALE.id},usda-05062,usda-05747,usda-01123,usda-09316`;

/** Holds a touch on `target` until a toast shows `expectedText`. */
async function holdTouch(target: Locator, expectedText: string): Promise<void> {
  const page = target.page();
  const session = await page.context().newCDPSession(page);
  await target.tap({ trial: true });
  const { x, y, width, height } = (await target.boundingBox())!;
  const touchPoints = [{ x: x + width / 2, y: y + height / 2 }];
  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints });
  await expect(page.getByRole('status')).toContainText(expectedText);
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

test('a long press on a ranking row fills slot A, then slot B', async ({ page }) => {
  const rows = await openRanking(page);

  await holdTouch(getRankingRow(page, rows[0].foodId), 'food A');
  await holdTouch(getRankingRow(page, rows[2].foodId), 'food B');
  await getButton(page, 'Open Compare').click();

  await expect(getButton(page, `Food A: ${rows[0].name}`)).toBeVisible();
  await expect(getButton(page, `Food B: ${rows[2].name}`)).toBeVisible();
});

test('the C key fills a third slot', async ({ page }) => {
  const rows = await openRanking(page);

  for (const row of rows.slice(0, 3)) await getRankingRow(page, row.foodId).press('c');
  await openTab(page, 'Compare');

  await expect(getButton(page, `Food A: ${rows[0].name}`)).toBeVisible();
  await expect(getButton(page, `Food C: ${rows[2].name}`)).toBeVisible();
});

test('the picker disables the food in the other slot', async ({ page }) => {
  await page.goto('/compare');
  await getButton(page, 'Choose food A').click();
  await selectFood(page, SPINACH);
  await expect(getHeading(page, 'Pick a second food')).toBeVisible();

  await getButton(page, 'Choose food B').click();
  await getTextbox(page, 'Search foods').fill(SPINACH.name);

  await expect(page.getByTestId(`search-row-${SPINACH.id}`)).toBeDisabled();
});

test('a comparison survives a restart', async ({ page }) => {
  await page.goto(COMPARISON_LINK);
  await getButton(page, 'Swap foods').click();
  await page.getByRole('radio', { name: 'Dry matter' }).click();
  await waitForStoredSetting(page, 'compareView', { a: KALE.id, b: SPINACH.id, basis: 'dry' });

  await page.reload();
  await openTab(page, 'Compare');

  await expect(getButton(page, `Food A: ${KALE.name}`)).toBeVisible();
  await expect(getButton(page, `Food B: ${SPINACH.name}`)).toBeVisible();
  await expect(page.getByRole('radio', { name: 'Dry matter' })).toBeChecked();
});

test('the 10% switch hides only smaller differences', async ({ page }) => {
  await page.goto(COMPARISON_LINK);
  await expect(page.getByTestId('nutrient-row-zinc')).toContainText('5.36%');

  await page.getByRole('switch', { name: 'Only differences ≥10%' }).click();

  await expect(page.getByTestId('nutrient-row-zinc')).toBeHidden();
  await expect(page.getByTestId('nutrient-row-iron')).toContainText('45.8%');
  await expect(page.getByTestId('nutrient-row-selenium')).toContainText('10%');
});

test('the radar has six axes, and a tap on one shows its raw values', async ({ page }) => {
  await page.goto(COMPARISON_LINK);

  await getButton(page, /^Iron axis/).tap();

  const axisNames = await getButton(page, / axis:/).allInnerTexts();
  expect(axisNames.sort()).toEqual([
    'Calcium',
    'Fiber',
    'Iron',
    'Potassium',
    'Protein',
    'Vitamin C',
  ]);
  await expect(page.getByTestId('radar-values')).toHaveText(/^Iron.*2\.71 mg.*1\.47 mg$/);
});

test('exports the table, with a dash for a missing value', async ({ page }) => {
  await page.goto(`/compare?a=${SPINACH.id}&b=usda-08370`);
  await page.getByTestId('radar').waitFor();

  const { fileName, header, records } = await exportCsv(page);

  expect(fileName).toMatch(/spinach-vs-.+-per-100-g-\d{4}-\d\d-\d\d\.csv$/);
  expect(header).toEqual(['nutrient', 'unit', 'foodA', 'foodB', 'diffPct']);
  const rows = records.map(Object.values);
  expect(rows).toContainEqual(['Sodium', 'mg', '79', '238', '66.8067']);
  expect(rows).toContainEqual(['Potassium', 'mg', '558', '—', '—']);
});

test('the full-data file keeps its byte order mark and has a row for each food', async ({
  page,
}) => {
  await page.goto(SIX_FOODS_LINK);
  await page.getByTestId('export-menu').click();

  const { text } = await downloadFile(page.getByTestId('export-data'));

  expect(text).toMatch(/^\uFEFFid,table,.*\r\n("usda-.*\r\n){6}$/);
});

test('at 320 wide, six headings and the nutrient names stay in view', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 640 });
  await page.goto(SIX_FOODS_LINK);
  const row = page.getByTestId('nutrient-row-thiamin');

  await row.scrollIntoViewIfNeeded();

  await expect(row.getByText('Thiamin')).toBeInViewport({ ratio: 1 });
  await expect(page.getByTestId('food-headings').last()).toBeInViewport({ ratio: 1 });
});
