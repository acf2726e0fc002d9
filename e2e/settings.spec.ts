import { CATALOG_TABLES, CATALOG_VERSION, EGG } from './support/catalog';
import { exportCsv } from './support/downloads';
import { expect, test } from './support/fixtures';
import { openRanking } from './support/rankings';

test.beforeEach(({ page }) => page.goto('/settings'));

test('names the edition and credit of each table, and the database version', async ({ page }) => {
  for (const table of CATALOG_TABLES) {
    await expect(page.getByTestId(`table-${table.id}`)).toContainText(table.edition);
    await expect(page.getByTestId(`table-${table.id}`)).toContainText(table.credit);
  }
  await expect(page.getByText(CATALOG_VERSION)).toBeVisible();
});

test('the energy unit applies after a restart', async ({ page }) => {
  const kilojouleOption = page.getByRole('radio', { name: 'kJ', exact: true });
  await kilojouleOption.click();
  await expect(kilojouleOption).toBeChecked();

  await page.goto(`/food/${EGG.id}`);

  await expect(page.getByTestId('nutrient-row-energy')).toContainText('598 kJ');
});

test('the kJ basis label leaves "Serving" on one line', async ({ page }) => {
  const servingText = page.getByText('Serving', { exact: true });
  const lineHeight = await servingText.evaluate((text) => getComputedStyle(text).lineHeight);

  await page.getByRole('radio', { name: 'kJ', exact: true }).click();
  await page.getByRole('radio', { name: '100 kcal (418 kJ)' }).waitFor();

  await expect(servingText).toHaveCSS('height', lineHeight);
});

test('the European CSV format has semicolons and decimal commas', async ({ page }) => {
  const semicolonOption = page.getByRole('radio', { name: 'Semicolons' });
  await semicolonOption.click();
  await expect(semicolonOption).toBeChecked();

  await openRanking(page);
  const { records } = await exportCsv(page, ';');

  expect(records[0]).toMatchObject({ food: 'Soy protein isolate', value: '88,32' });
});
