import { queryCatalog } from '../support/queryCatalog';

async function getAmount(foodId: string, nutrientId: string): Promise<number | null> {
  const rows = await queryCatalog<{ amount: number }>(
    'SELECT amount_per_100g AS amount FROM food_nutrient WHERE food_id = ? AND nutrient_id = ?',
    [foodId, nutrientId]
  );
  return rows.at(0)?.amount ?? null;
}

test.each([
  ['raw apple', 'usda-09003'],
  ['whole milk', 'usda-01077'],
  ['raw salmon', 'usda-15076'],
])('%s (%s) has no added sugars', async (_name, foodId) => {
  expect(await getAmount(foodId, 'added-sugars')).toBe(0);
});

test.each([
  ['granulated sugar', 'usda-19335'],
  ['cola', 'usda-14148'],
])('all the sugars in %s (%s) are added', async (_name, foodId) => {
  const totalSugars = await getAmount(foodId, 'sugars');
  expect(totalSugars).toBeGreaterThan(0);
  expect(await getAmount(foodId, 'added-sugars')).toBe(totalSugars);
});

test.each([
  ['fruit yogurt', 'usda-01121'],
  ['peaches in syrup', 'usda-09241'],
])('added sugars in %s (%s) are not measured', async (_name, foodId) => {
  expect(await getAmount(foodId, 'sugars')).toBeGreaterThan(0);
  expect(await getAmount(foodId, 'added-sugars')).toBeNull();
});
