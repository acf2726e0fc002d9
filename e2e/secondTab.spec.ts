import { getButton, getHeading } from './support/controls';
import { expect, test } from './support/fixtures';
import { draftFormula, saveFormula } from './support/formulas';

test('a second tab waits, then takes over with what the first saved', async ({ page, context }) => {
  await page.goto('/formulas');
  await draftFormula(page, 'Test');
  const secondPage = await context.newPage();
  await secondPage.goto('/formulas');
  await expect(getHeading(secondPage, 'Pith is open elsewhere')).toBeVisible();

  await saveFormula(page);
  await page.close();

  await expect(getButton(secondPage, 'Open Test')).toBeVisible();
});
