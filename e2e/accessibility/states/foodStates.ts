import { pressButton, type StateVisitor } from '../stateVisitor';

export const FOOD_STATES: Record<string, StateVisitor> = {
  async 'Food detail'(page, checkState) {
    await page.goto('/food/usda-01009');
    await checkState('Carbohydrate');
    await page.getByTestId('nutrient-row-protein').click();
    await checkState('Rank by this nutrient');
    await pressButton(page, 'Close');
    await pressButton(page, 'Better swaps');
    await checkState('Closest matches');
    await page.goto('/food/usda-01123?nutrients=all');
    await checkState('Retinol');
    await page.goto('/food/usda-0');
    await checkState('Food not found');
  },

  async Compare(page, checkState) {
    await page.goto('/compare?a=usda-01123&basis=dry');
    await checkState('Pick a second food');
    await pressButton(page, 'Choose food B');
    await page.getByTestId('search-input').fill('raw egg');
    await checkState('Already chosen');
    await page.getByTestId('search-input').fill('spinach');
    await page.getByTestId('search-row-usda-11457').click();
    await checkState('Carbohydrate');
  },

  async Search(page, checkState) {
    await page.goto('/search');
    await page.getByTestId('search-input').fill('brocoli');
    await checkState('Showing results for');
    await page.getByRole('button', { name: /forms of Broccoli$/ }).click();
    await checkState(/^Boiled/);
    await page.getByTestId('search-input').fill('iron');
    await checkState('Rank foods');
    await page.getByTestId('search-input').fill('skyr');
    await checkState('No foods found');
  },
};
