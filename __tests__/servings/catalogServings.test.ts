import { queryCatalog } from '../support/queryCatalog';

const findUsdaFoods = (condition: string) =>
  queryCatalog(
    `SELECT name, serving_label, serving_g FROM food WHERE table_id = 'usda' AND (${condition})`
  );

test.each([
  ['almonds', 'usda-12061', 25, 36],
  ['cheddar', 'usda-01009', 25, 33],
  ['raw egg', 'usda-01123', 50, 50],
  ['olive oil', 'usda-04053', 13.5, 13.5],
  ['roasted chicken breast', 'usda-05064', 75, 95],
  ['dried thyme', 'usda-02042', 0.1, 3],
  ['table salt', 'usda-02047', 1.5, 1.5],
  ['honey', 'usda-19296', 21, 21],
  ['ketchup', 'usda-11935', 15, 17],
  ['grilled sirloin filet', 'usda-23258', 75, 95],
  ['a fried thigh with skin', 'usda-21471', 136, 136],
  ['a drumstick with skin', 'usda-05069', 105, 105],
  ['a candy bar', 'usda-19135', 58, 58],
  ['whole milk', 'usda-01077', 244, 244],
])('a serving of %s (%s) weighs %d to %d g', async (_name, foodId, minGrams, maxGrams) => {
  const [{ grams }] = await queryCatalog<{ grams: number }>(
    'SELECT serving_g AS grams FROM food WHERE id = ?',
    [foodId]
  );
  expect(grams).toBeGreaterThanOrEqual(minGrams);
  expect(grams).toBeLessThanOrEqual(maxGrams);
});

test.each([
  ['weighs under 0.1 g or over 550 g', 'serving_g NOT BETWEEN 0.1 AND 550'],
  ['has a label over 22 characters', 'length(serving_label) > 22'],
  ['has a remark in its label', "serving_label LIKE '%(%' OR serving_label LIKE '%NLEA%'"],
  ['is over 100 g of a dry food', 'moisture_g < 10 AND serving_g > 100'],
  [
    'has over 700 kcal outside restaurants',
    "energy_kcal * serving_g / 100 > 700 AND category NOT IN ('Fast Foods', 'Restaurant Foods')",
  ],
])('no USDA serving %s', async (_description, condition) => {
  expect(await findUsdaFoods(condition)).toEqual([]);
});
