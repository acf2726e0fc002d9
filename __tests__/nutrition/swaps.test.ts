import type { FoodRepository } from '@/lib/catalog/foodRepository';
import { suggestSwapGoal, type SwapGoal } from '@/lib/nutrition/detail/swapGoals';
import { loadSwaps } from '@/lib/nutrition/detail/swaps';

import { openBuiltCatalog } from '../support/builtCatalog';
import { loadNutrientTable } from '../support/loadNutrientTable';
import { createTestCatalog } from '../support/testCatalog';

const cheeses = createTestCatalog(
  ['Feta', { sodium: 1000, water: 50, potassium: 60, 'saturated-fat': 14 }],
  ['Swiss', { sodium: 200, water: 40, potassium: 160, 'saturated-fat': 18 }],
  ['Edam', { sodium: 900, water: 40, potassium: 50, 'saturated-fat': 14 }],
  ['Gouda', { sodium: 901, water: 40 }],
  ['Roquefort', { sodium: 1800, water: 40 }],
  ['Unmeasured cheese', { water: 40 }],
  ['Dried cheese', { sodium: 10, water: 3 }],
  ['Rare cheese', { sodium: 10, water: 40 }, { commonness: 'rare' }],
  ['Bread', { sodium: 10, water: 40 }, { family: 'Bread' }]
);

async function loadSodiumSwaps(
  catalog: FoodRepository,
  foodId: string,
  direction: SwapGoal['direction'] = 'less'
) {
  return loadSwaps(catalog, (await catalog.get(foodId))!, { nutrientId: 'sodium', direction });
}

test.each([
  ['less', ['Swiss', 'Edam']],
  ['more', ['Roquefort']],
] as const)(
  'swaps for %s sodium are similar everyday foods at least 10%% better',
  async (direction, expectedNames) => {
    const swaps = await loadSodiumSwaps(cheeses, 'test-feta', direction);
    expect(swaps.map((swap) => swap.food.name)).toEqual(expectedNames);
  }
);

test('the largest rise is measured against daily intake', async () => {
  const [swiss] = await loadSodiumSwaps(cheeses, 'test-feta');
  expect(swiss.largestRise).toMatchObject({
    nutrient: { id: 'saturated-fat' },
    fromAmount: 14,
    toAmount: 18,
  });
});

test('a swap in which no monitored nutrient rises states no rise', async () => {
  const [, edam] = await loadSodiumSwaps(cheeses, 'test-feta');
  expect(edam.largestRise).toBeNull();
});

test('a swap names the monitored nutrients that are not measured', async () => {
  const [roquefort] = await loadSodiumSwaps(cheeses, 'test-feta', 'more');
  const nutrientIds = roquefort.unmeasuredNutrients.map(({ id }) => id);
  expect(nutrientIds.sort()).toEqual(['potassium', 'saturated-fat']);
});

test('a reduced-sodium soy sauce states its sevenfold potassium', async () => {
  const swaps = await loadSodiumSwaps(await openBuiltCatalog(), 'usda-16123');
  const rise = swaps.find((swap) => swap.food.id === 'usda-16425')?.largestRise;
  expect(rise?.nutrient.id).toBe('potassium');
  expect(rise!.toAmount / rise!.fromAmount).toBeCloseTo(7, 0);
});

test.each([
  ['white flour', 'usda-20081', 'whole-grain flour', 'usda-20080'],
  ['dry spaghetti', 'usda-20120', 'dry whole-wheat pasta', 'usda-20124'],
  ['cooked spaghetti', 'usda-20121', 'cooked whole-wheat pasta', 'usda-20125'],
  ['raw white rice', 'usda-20044', 'raw brown rice', 'usda-20036'],
  ['cooked white rice', 'usda-20045', 'cooked brown rice', 'usda-20037'],
  ['white bread', 'usda-18069', 'whole-wheat bread', 'usda-18075'],
])('the first three swaps for %s (%s) include %s', async (_name, foodId, _swapName, expectedId) => {
  const catalog = await openBuiltCatalog();
  const table = await loadNutrientTable(catalog, foodId);
  const swaps = await loadSwaps(
    catalog,
    table.food,
    suggestSwapGoal(table),
    (food) => food.tableId === 'usda'
  );
  expect(swaps.slice(0, 3).map((swap) => swap.food.id)).toContain(expectedId);
});

test('another food is offered in its typical form, not its most extreme one', async () => {
  const catalog = createTestCatalog(
    ['Feta', { sodium: 1000 }],
    ['Plain swiss', { sodium: 200 }, { genericId: 'swiss', formOrder: 0 }],
    ['Low-sodium swiss', { sodium: 14 }, { genericId: 'swiss', formOrder: 1 }]
  );
  const swaps = await loadSodiumSwaps(catalog, 'test-feta');
  expect(swaps.map((swap) => swap.food.name)).toEqual(['Plain swiss']);
});

test('a negligible gain is not a swap', async () => {
  const catalog = createTestCatalog(['Rice', { sodium: 2 }], ['Millet', { sodium: 1 }]);
  expect(await loadSodiumSwaps(catalog, 'test-rice')).toEqual([]);
});

test('the suggested goal for soy sauce is less sodium', async () => {
  const table = await loadNutrientTable(await openBuiltCatalog(), 'usda-16123');
  expect(suggestSwapGoal(table)).toMatchObject({ nutrientId: 'sodium', direction: 'less' });
});
