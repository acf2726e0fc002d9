import { pressButton, type StateVisitor } from '../stateVisitor';

export const RECIPE_STATES: Record<string, StateVisitor> = {
  async Recipes(page, checkState) {
    await page.goto('/recipes/new?items=usda-20044:100&name=Egg rice');
    await checkState('In one serving');
    await pressButton(page, 'Paste a list');
    await page.getByLabel('Ingredients, one on each line').fill('1 tbsp olive oil\nsalt to taste');
    await pressButton(page, 'Find the foods');
    await checkState('Check each line');
    await pressButton(page, 'Add 1 of 2');
    await checkState('Pasted but not added');
    await pressButton(page, 'Save');
    await checkState('Share as a file');
    await pressButton(page, 'Fill the gaps');
    await checkState('Most lacking');
  },
};
