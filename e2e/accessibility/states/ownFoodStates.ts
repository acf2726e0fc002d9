import { getTextbox } from '../../support/controls';
import { pickFoodCsv } from '../../support/pickFoodCsv';
import { pressButton, type StateVisitor } from '../stateVisitor';

export const OWN_FOOD_STATES: Record<string, StateVisitor> = {
  async 'Label form'(page, checkState) {
    await page.goto('/my-foods/new?name=Whey');
    await getTextbox(page, 'Serving size').fill('30 g');
    await getTextbox(page, 'Protein (g)').fill('240');
    await pressButton(page, 'Save');
    await checkState(/^Protein cannot be/);
    await getTextbox(page, 'Protein (g)').fill('24');
    await pressButton(page, 'Save');
    await checkState('DMB unavailable');
  },

  async 'My foods'(page, checkState) {
    await page.goto('/search?tables=own');
    await checkState('No foods of your own yet');
    await pickFoodCsv(page, '');
    await checkState('This file cannot be imported');
    await pressButton(page, 'OK');
    await pickFoodCsv(page, 'name,protein\nSkyr,11\nBar,120');
    await checkState(/^Protein cannot be/);
    await page.getByTestId('confirm-import').click();
    await checkState('Imported 1 food.');
  },
};
