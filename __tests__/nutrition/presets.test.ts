import type { FoodRepository } from '@/lib/catalog/foodRepository';
import { INITIAL_VIEW } from '@/lib/nutrition/ranking/rankingView';
import { selectTarget } from '@/lib/nutrition/ranking/viewChanges';

import {
  ALL_BASES,
  computeValue,
  isIncluded,
  readAmounts,
  readFoodRows,
  type FoodRow,
} from './referenceCalculation';
import { openBuiltCatalog } from '../support/builtCatalog';
import {
  listNames,
  listRows,
  loadFormulaRanking,
  loadRanking,
  type ViewChanges,
} from '../support/loadViews';

const EXPECTED_WEIGHTS: Record<string, Record<string, number>> = {
  'clean-eating': { fiber: 1, 'added-sugars': -0.8, sodium: -0.6, 'vitamin-c': 0.5 },
  'lean-diet': { protein: 1, fat: -0.8, energy: -0.6 },
  'blood-sugar-care': { fiber: 1, sugars: -1, carbohydrate: -0.6 },
  'muscle-bulking': { protein: 1, leucine: 0.6, energy: 0.4 },
  'heart-health': {
    potassium: 0.8,
    magnesium: 0.6,
    calcium: 0.5,
    fiber: 0.6,
    sodium: -1,
    'saturated-fat': -0.8,
  },
};

let catalog: FoodRepository;
let foodRows: FoodRow[];

beforeAll(async () => {
  catalog = await openBuiltCatalog();
  foodRows = await readFoodRows();
});

function loadPresetRanking(id: string, changes: ViewChanges) {
  return loadRanking(catalog, { ...changes, target: { kind: 'formula', id } });
}

async function computeExpectedScores(weights: Record<string, number>, basis: string) {
  const foods = foodRows.filter((food) => isIncluded(food, basis));
  const totalWeight = Object.values(weights).reduce((sum, weight) => sum + Math.abs(weight), 0);
  const scores = foods.map(() => 0);
  for (const [nutrientId, weight] of Object.entries(weights)) {
    const amounts = await readAmounts(nutrientId);
    // Min-max normalisation cancels the unit.
    const values = foods.map((food) =>
      amounts.has(food.id) ? computeValue(amounts.get(food.id)!, 'g', food, basis) : null
    );
    const measuredValues = values.filter((value) => value !== null);
    const minimum = Math.min(...measuredValues);
    const range = Math.max(...measuredValues) - minimum;
    values.forEach((value, index) => {
      const norm = value === null || range === 0 ? 0.5 : (value - minimum) / range;
      scores[index] += (100 * weight * norm) / totalWeight;
    });
  }
  return new Map(foods.map((food, index) => [food.id, scores[index]]));
}

describe.each(Object.keys(EXPECTED_WEIGHTS))('%s', (presetId) => {
  test.each(ALL_BASES)('scores equal a plain calculation on the %s basis', async (basis) => {
    const expectedScores = await computeExpectedScores(EXPECTED_WEIGHTS[presetId], basis);
    const { ranking } = await loadPresetRanking(presetId, { basis });
    const { foods, metric } = ranking;
    const errors = ranking
      .listFoodIndexes()
      .map((index) => metric.values[index] - expectedScores.get(foods.get(index).id)!);
    expect(ranking.rowCount).toBe(expectedScores.size);
    expect(Math.max(...errors.map(Math.abs))).toBeLessThan(1e-9);
  });
});

describe('Heart Health per 100 g of USDA foods', () => {
  test('has 7,213 complete foods', async () => {
    const { ranking } = await loadPresetRanking('heart-health', { tableIds: ['usda'] });
    expect([ranking.partialPosition, ranking.partialCount]).toEqual([7213, 8789 - 7213]);
  });

  test('is led by dried basil at 25.4', async () => {
    const [firstRow] = listRows(await loadPresetRanking('heart-health', { tableIds: ['usda'] }));
    expect(firstRow.food.name).toBe('Spices, basil, dried');
    expect(firstRow.quantity.value).toBeCloseTo(25.4, 1);
  });

  test('has 85 partial-data foods in its top 100 when the lists are merged', async () => {
    const result = await loadPresetRanking('heart-health', {
      tableIds: ['usda'],
      mergePartial: true,
    });
    const topRows = listRows(result).slice(0, 100);
    expect(topRows.filter((row) => row.isPartial).length).toBe(85);
  });
});

describe('the view that a preset opens', () => {
  const loadOpeningView = (id: string) =>
    loadRanking(catalog, selectTarget(INITIAL_VIEW, { kind: 'formula', id }));

  test.each([
    ['heart-health', /^Broccoli/, /potato chips.*, salted/],
    ['blood-sugar-care', /^Lentils/, /^Lard/],
  ])('for %s keeps %s and excludes %s', async (presetId, keptPattern, excludedPattern) => {
    const names = listNames(await loadOpeningView(presetId));
    expect(names).toContainEqual(expect.stringMatching(keptPattern));
    expect(names.filter((name) => excludedPattern.test(name))).toEqual([]);
  });

  test('for Heart Health has at least 15 vegetables, beans and fruits in its top 20', async () => {
    const topRows = listRows(await loadOpeningView('heart-health')).slice(0, 20);
    const produceRows = topRows.filter(({ food }) => ['vegetable', 'fruit'].includes(food.group));
    expect(produceRows.length).toBeGreaterThanOrEqual(15);
  });
});

test('a water term uses the amount as eaten on the dry basis', async () => {
  const { metric } = (await loadFormulaRanking(catalog, { water: 1 }, { basis: 'dry' })).ranking;
  const spinach = await catalog.get('usda-11457');
  expect(metric.getBreakdown(spinach.index).lines[0].amount).toMatchObject({
    value: 91.4,
    unit: 'g',
  });
});
