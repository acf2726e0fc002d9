import { pressButton, type StateVisitor } from '../stateVisitor';

const FOOD_IDS = 'usda-11457,usda-05062,usda-05747,usda-01123,usda-09316,usda-02047';

export const COMPARE_STATES: Record<string, StateVisitor> = {
  async 'Compare with six foods'(page, checkState) {
    await page.goto(`/compare?foods=${FOOD_IDS}&basis=serving`);
    await checkState('Carbohydrate');
    await pressButton(page, /^Portion of Spinach/);
    await checkState('Type grams');
    await pressButton(page, 'Done');
    await page.getByTestId('export-menu').click();
    await checkState('All data');
    await pressButton(page, 'Choose nutrients');
    await checkState('All nutrients');
  },
};
