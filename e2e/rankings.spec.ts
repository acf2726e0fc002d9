import { getButton } from './support/controls';
import { exportCsv } from './support/downloads';
import { expect, test } from './support/fixtures';
import {
  applyFilters,
  getRankingRow,
  openRanking,
  readRankedCount,
  readVisibleRows,
} from './support/rankings';

const FOOD_WITHOUT_MOISTURE_ID = 'usda-08370';

test('the Seafood chip leaves only seafood and updates the count', async ({ page }) => {
  await openRanking(page, 'tables=usda');

  const rows = await applyFilters(page, () =>
    page.getByRole('checkbox', { name: 'Seafood' }).tap()
  );

  expect(await readRankedCount(page)).toBeLessThan(500);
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

test('lowest first names the tie at zero and skips past it', async ({ page }) => {
  await openRanking(page, 'by=sodium&tables=usda');

  await getButton(page, 'Sort order: highest first').click();
  await expect(page.getByTestId('ranked-count')).toContainText('198 foods tie at 0 mg');
  await getButton(page, 'Skip past them').click();

  await expect
    .poll(async () => (await readVisibleRows(page))[0])
    .toMatchObject({ rank: 199, value: 1 });
});

test('three taps find the most leucine per calorie among everyday foods', async ({ page }) => {
  await openRanking(page, '');

  await page.getByTestId('target-picker').tap();
  // An opening sheet resets its scroll offset, so wait until it is at rest.
  await page.getByTestId('target-protein').click({ trial: true });
  await applyFilters(page, () => page.getByTestId('target-leucine').click());
  await page.getByTestId('basis-kcal').tap();

  const { records } = await exportCsv(page);
  expect(records[0]).toMatchObject({ unit: 'g', basis: 'per 100 kcal' });
  expect(records.slice(0, 20).filter(({ food }) => /isolate|powder/i.test(food))).toEqual([]);
});

test.describe('the first view', () => {
  test('has its first row within a quarter of the screen, and six in view', async ({ page }) => {
    const rows = await openRanking(page, '');

    const firstBox = await getRankingRow(page, rows[0].foodId).boundingBox();
    expect(firstBox!.y).toBeLessThanOrEqual(page.viewportSize()!.height / 4);
    await expect(getRankingRow(page, rows[5].foodId)).toBeInViewport({ ratio: 1 });
  });

  for (const params of ['preset=heart-health', 'by=fiber']) {
    test(`has its first row within a quarter of the screen with ${params}`, async ({ page }) => {
      const [row] = await openRanking(page, params);

      const box = await getRankingRow(page, row.foodId).boundingBox();
      expect(box!.y).toBeLessThanOrEqual(page.viewportSize()!.height / 4);
    });
  }

  test('shows six rows of a ratio with a profile and a filter on', async ({ page }) => {
    const rows = await openRanking(
      page,
      'by=phosphorus&per=protein&order=asc&everyday=1&variants=grouped&tables=usda&stage=pregnancy-19-30&exclude=milk'
    );

    await expect(getRankingRow(page, rows[5].foodId)).toBeInViewport({ ratio: 1 });
  });

  test('keeps only the top bar in view on scroll', async ({ page }) => {
    await openRanking(page, '');

    await page.getByTestId('ranking-list').evaluate((list) => (list.scrollTop = 2000));

    await expect(page.getByTestId('basis-eaten')).not.toBeInViewport();
    await expect(page.getByTestId('all-foods')).toBeInViewport();
    await expect(getButton(page, 'Protein, per 100 g')).toBeInViewport();
  });
});

test('a row with further forms opens from the middle of its bar', async ({ page }) => {
  await page.goto('/rankings?with=lentils boiled&variants=grouped&tables=usda');
  await expect(getButton(page, /^\d+ forms of /).first()).toBeVisible();
  const row = getButton(page, /^Rank 1,/);
  const { width, height } = (await row.boundingBox())!;

  await row.tap({ position: { x: width * 0.6, y: height - 14 } });

  await expect(page).toHaveURL(/\/food\/usda-/);
});
