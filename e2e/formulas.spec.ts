import { requireFullEdition } from './support/catalog';
import { getButton, getDialog, getTextbox, openTab } from './support/controls';
import { exportCsv } from './support/downloads';
import { expect, test } from './support/fixtures';
import { addTerm, createFormula, draftFormula, saveFormula, setWeight } from './support/formulas';
import { getRankingRow, openRanking, parseDisplayedNumber, waitForRows } from './support/rankings';

test('a custom formula scores foods and survives a restart', async ({ page }) => {
  await page.goto('/formulas');
  await draftFormula(page, 'Test');
  await setWeight(page, 'Protein', 1);
  await addTerm(page, 'Sodium', -0.8);
  await saveFormula(page);
  await getButton(page, 'Apply to Rankings').click();

  await expect(getButton(page, /^Rank 1, .*, score /).first()).toBeVisible();
  const rows = await waitForRows(page);
  expect(rows.filter((row) => Math.abs(row.value) > 100)).toEqual([]);
  await expect(page).toHaveURL(/formula=/);

  await page.reload();

  await expect(getButton(page, 'Rank by Test')).toBeVisible();
  await openTab(page, 'Formulas');
  await expect(getButton(page, 'Open Test')).toContainText(/Protein \+1\.0.*Sodium −0\.8/);
});

test('deleting the applied formula returns Rankings to nutrient mode', async ({ page }) => {
  await createFormula(page, 'Test');
  await getButton(page, 'Apply to Rankings').click();
  await expect(getButton(page, 'Rank by Test')).toBeVisible();

  await openTab(page, 'Formulas');
  await getButton(page, 'Open Test').click();
  await getButton(page, 'Delete').click();
  await getButton(getDialog(page, 'Delete “Test”?'), 'Delete').click();

  await expect(page.getByText('Deleted “Test”.')).toBeVisible();
  await openTab(page, 'Rankings');
  await expect(getButton(page, 'Rank by Protein')).toBeVisible();
  await expect(getButton(page, /^Rank 1, .+, [\d.]+ g,/).first()).toBeInViewport();
});

test('editing the applied formula updates the ranking', async ({ page }) => {
  await createFormula(page, 'Test');
  await getButton(page, 'Apply to Rankings').click();
  await page.getByTestId('all-foods').click();
  await expect(getButton(page, /^Rank 1, Soy protein isolate, score 100,/)).toBeVisible();

  await openTab(page, 'Formulas');
  await getButton(page, 'Open Test').click();
  await getButton(page, 'Remove Protein').click();
  await addTerm(page, 'Sodium');
  await saveFormula(page);
  await getButton(page, 'Back').click();
  await openTab(page, 'Rankings');

  await expect(getButton(page, /^Rank 1, .*salt.*, score 100,/i)).toBeInViewport();
});

test('a preset is read-only, and Duplicate creates an editable copy', async ({ page }) => {
  await page.goto('/formulas');
  await getButton(page, 'Open Heart Health (DASH)').click();
  await expect(page.getByText('Presets are read-only')).toBeVisible();
  await expect(page.getByRole('textbox')).toHaveCount(0);
  await expect(getButton(page, /^(Save|Delete|Increase|Decrease|Remove)/)).toHaveCount(0);

  await getButton(page, 'Duplicate').click();
  await getTextbox(page, 'Name').fill('My heart');
  await setWeight(page, 'Potassium', 0.9);
  await saveFormula(page);
  await getButton(page, 'Back').click();

  await expect(getButton(page, 'Open My heart')).toContainText('Potassium +0.9');
  await expect(getButton(page, 'Open Heart Health (DASH)')).toContainText('Potassium +0.8');
});

test('the row, the breakdown and the CSV agree on a score', async ({ page }) => {
  const [row] = await openRanking(page, 'preset=heart-health');
  const { records } = await exportCsv(page);

  await getRankingRow(page, row.foodId).click();

  await expect(page.getByTestId('breakdown-score')).toHaveText(`Score${row.value}`);
  const points = (await page.getByTestId('breakdown-points').allInnerTexts()).map(
    parseDisplayedNumber
  );
  expect(points.reduce((total, value) => total + value)).toBeCloseTo(row.value);
  expect(records[0]).toMatchObject({ food: row.name, unit: 'score' });
  expect(Number(records[0].value)).toBeCloseTo(row.value, 1);
});

test('dried basil leads the 7,213 USDA foods with complete Heart Health data', async ({ page }) => {
  requireFullEdition();

  const [row] = await openRanking(page, 'preset=heart-health&tables=usda');

  expect(row).toMatchObject({ name: 'Spices, basil, dried', value: 25.4 });
  await expect(page.getByTestId('ranked-count')).toContainText('7,213 complete');
});
