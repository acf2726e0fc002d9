import type { Page } from '@playwright/test';

import {
  getButton,
  getDialog,
  getLinkParams,
  getTextbox,
  selectNutrient,
} from './support/controls';
import { expect, test } from './support/fixtures';
import { applyFilters, openRanking, readVisibleRows, waitForRows } from './support/rankings';

async function submitFatLimit(page: Page, amountText: string): Promise<void> {
  await getButton(page, 'Filters').click();
  await getButton(page, 'Add a limit').click();
  await getButton(page, /^Nutrient:/).click();
  await selectNutrient(page, 'Fat');
  await page.getByRole('radio', { name: 'At most' }).click();
  await getTextbox(page, 'Amount').fill(amountText);
  await getButton(page, 'Set limit').click();
}

test('a limit accepts a decimal comma', async ({ page }) => {
  await openRanking(page, 'by=fat');

  const rows = await applyFilters(page, async () => {
    await submitFatLimit(page, '1,5');
    await getButton(page, /^Show [\d,]+ foods$/).click();
  });

  expect(rows[0].value).toBe(1.5);
  await expect(getButton(page, 'Filters, 1 on')).toBeVisible();
});

test('an empty ranking names the filter to loosen and removes it', async ({ page }) => {
  await page.goto('/rankings?groups=fruit&limits=protein:min:95:eaten');
  await expect(page.getByText('Loosen or remove “Protein ≥ 95 g per 100 g”')).toBeVisible();

  await getButton(page, 'Remove this filter').click();

  expect((await waitForRows(page))[0].details).toContain('Fruits');
});

test('grouped variants show one row that opens to the other forms', async ({ page }) => {
  await openRanking(page, 'by=iron&with=spinach&groups=vegetable&tables=usda');
  await getButton(page, /^Filters/).click();
  await page.getByRole('switch', { name: 'One row for each food' }).click();
  await getButton(page, /^Show \d+ foods?$/).click();

  await getButton(page, /^\d+ forms of Spinach$/).click();

  await expect(page.getByTestId('form-row-usda-11457')).toContainText('2.71 mg');
});

test('the count line lists the foods that are not measured', async ({ page }) => {
  await openRanking(page, 'by=leucine');

  await getButton(page, /ranked, [\d,]+ not measured for leucine$/).click();
  await getTextbox(page, 'Find a food in this list').fill('whey');

  await expect(
    getButton(getDialog(page, 'Not ranked'), /No value for leucine$/).first()
  ).toBeVisible();
});

test('a saved ranking reopens with its filters after a restart', async ({ page }) => {
  const expectedRows = await openRanking(
    page,
    'by=fiber&basis=serving&everyday=1&limits=sodium:max:140:eaten'
  );
  const expectedParams = getLinkParams(page);
  await getButton(page, 'Saved rankings').click();
  await getTextbox(page, 'Name').fill('Low-salt fiber');
  await getButton(page, 'Save ranking').click();
  await expect(page.getByRole('dialog')).toBeHidden();

  await openRanking(page, 'by=iron');
  await getButton(page, 'Saved rankings').click();
  await getButton(page, /^Low-salt fiber/).click();

  await expect.poll(() => getLinkParams(page)).toEqual(expectedParams);
  await expect.poll(async () => (await readVisibleRows(page))[0]).toEqual(expectedRows[0]);
});
