import type { FoodRepository } from '@/lib/catalog/foodRepository';
import { loadSwaps, type SwapGoal } from '@/lib/nutrition/detail/swaps';

import { openBuiltCatalog } from '../support/builtCatalog';
import { createTestCatalog } from '../support/testCatalog';

const cheeses = createTestCatalog(
  ['Feta', { sodium: 1000, water: 50, potassium: 60, 'saturated-fat': 14 }],
  ['Swiss', { sodium: 200, water: 40, potassium: 160, 'saturated-fat': 18 }],
  ['Edam', { sodium: 900, water: 40, potassium: 50, 'saturated-fat': 14 }],
  ['Gouda', { sodium: 901, water: 40 }],
  ['Roquefort', { sodium: 1800, water: 40 }],
  ['Unmeasured cheese', { water: 40 }],
  ['Dried cheese', { sodium: 10, water: 3 }],
  ['Rare cheese', { sodium: 10, water: 40 }, { isEveryday: false }],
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
