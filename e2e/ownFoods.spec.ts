import { getButton, getTextbox } from './support/controls';
import { expect, test } from './support/fixtures';
import { pickFoodCsv } from './support/pickFoodCsv';

test('a typed label and an imported change to it persist across a reload', async ({ page }) => {
  await page.goto('/my-foods/new?name=Whey');
  await getTextbox(page, 'Serving size').fill('1 scoop (30 g)');
  await getTextbox(page, 'Protein (g)').fill('24');
  await getTextbox(page, 'Calcium (mg)').fill('20% DV');
  await getButton(page, 'Save').click();
  await expect(getButton(page, 'Edit food')).toBeVisible();

  await page.goto('/search?tables=own');
  await pickFoodCsv(page, 'Name;Protein\nWhey;70,5');
  await page.getByTestId('confirm-import').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await page.reload();
  await page.getByTestId(/^search-row-own-/).click();
  await getButton(page, 'Edit food').click();

  await expect(getTextbox(page, 'Protein (g)')).toHaveValue('21.15');
  await expect(getTextbox(page, 'Calcium (mg)')).toHaveValue('20% DV');
});
