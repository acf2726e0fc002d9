import type { FoodRepository } from '@/lib/catalog/foodRepository';
import { rankByFormula } from '@/lib/nutrition/ranking/rankFoods';
import {
  changeView,
  DEFAULT_VIEW,
  getBestPickChanges,
  hasBestPicks,
  NO_FILTERS,
} from '@/lib/nutrition/ranking/rankingView';
import { findPreset } from '@/lib/nutrition/scores/presets';

import {
  ALL_BASES,
  computeValue,
  isIncluded,
  readAmounts,
  readFoodRows,
  type FoodRow,
} from './referenceCalculation';
import { openBuiltCatalog } from '../support/builtCatalog';
import { listNames, listRows, loadRanking, type ViewChanges } from '../support/loadViews';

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
    const { foods, foodIndexes, metric } = (await loadPresetRanking(presetId, { basis })).ranking;
    const errors = foodIndexes.map(
      (index) => metric.values[index] - expectedScores.get(foods[index].id)!
    );
    expect(foodIndexes.length).toBe(expectedScores.size);
    expect(Math.max(...errors.map(Math.abs))).toBeLessThan(1e-9);
  });
});

describe('Heart Health per 100 g of USDA foods', () => {
  test('has 7,217 complete foods', async () => {
    const { ranking } = await loadPresetRanking('heart-health', { tableIds: ['usda'] });
    expect([ranking.partialPosition, ranking.partialCount]).toEqual([7217, 8789 - 7217]);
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

describe('Best picks', () => {
  const heartHealth = findPreset('heart-health')!;

  test.each([
    ['heart-health', { nutrientId: 'sodium', bound: 'max', amount: 140, basis: 'eaten' }],
    ['blood-sugar-care', { nutrientId: 'fiber', bound: 'min', amount: 1.4, basis: 'kcal' }],
  ])('for %s sets everyday foods, grouped variants and a limit', (presetId, limit) => {
    expect(getBestPickChanges(NO_FILTERS, findPreset(presetId)!, true)).toEqual({
      everydayOnly: true,
      groupVariants: true,
      limits: expect.arrayContaining([limit]),
    });
  });

  test.each([
    ['heart-health', /^Broccoli/, /potato chips.*, salted/],
    ['blood-sugar-care', /^Lentils/, /^Lard/],
  ])('for %s keeps %s and excludes %s', async (presetId, keptPattern, excludedPattern) => {
    const changes = getBestPickChanges(NO_FILTERS, findPreset(presetId)!, true);
    const names = listNames(await loadPresetRanking(presetId, changes));
    expect(names).toContainEqual(expect.stringMatching(keptPattern));
    expect(names.filter((name) => excludedPattern.test(name))).toEqual([]);
  });

  test('is off once one of its filters is removed', () => {
    const filters = { ...NO_FILTERS, ...getBestPickChanges(NO_FILTERS, heartHealth, true) };
    expect(hasBestPicks(filters, heartHealth)).toBe(true);
    expect(hasBestPicks({ ...filters, limits: [] }, heartHealth)).toBe(false);
  });

  test("does not loosen the user's stricter limit", () => {
    const strictLimit = { nutrientId: 'sodium', bound: 'max', amount: 35, basis: 'eaten' } as const;
    const original = { ...NO_FILTERS, limits: [strictLimit] };
    const enabled = { ...original, ...getBestPickChanges(original, heartHealth, true) };
    expect(enabled.limits).toEqual([strictLimit]);
    expect(hasBestPicks(enabled, heartHealth)).toBe(true);
  });

  const bestPicksView = changeView(DEFAULT_VIEW, {
    target: { kind: 'formula', id: heartHealth.id },
    ...getBestPickChanges(NO_FILTERS, heartHealth, true),
  });

  test('drops its limits when a nutrient is ranked next', () => {
    const view = changeView(bestPicksView, { target: { kind: 'nutrient', id: 'sodium' } });
    expect(view.limits).toEqual([]);
  });

  test("takes the next preset's limits in place of its own", () => {
    const view = changeView(bestPicksView, { target: { kind: 'formula', id: 'blood-sugar-care' } });
    expect(view.limits.map((limit) => limit.nutrientId)).toEqual(['fiber']);
  });

  test.each([
    ['an unrelated', { nutrientId: 'iron', bound: 'min', amount: 1, basis: 'eaten' }],
    ['a looser', { nutrientId: 'sodium', bound: 'max', amount: 300, basis: 'eaten' }],
  ])('keeps %s limit when it is turned on and off', (_, limit) => {
    const original = { ...NO_FILTERS, limits: [limit] };
    const enabled = { ...original, ...getBestPickChanges(original, heartHealth, true) };
    expect({ ...enabled, ...getBestPickChanges(enabled, heartHealth, false) }).toEqual(original);
  });
});

test('a water term uses the amount as eaten on the dry basis', async () => {
  const { metric } = await rankByFormula(catalog, [{ nutrientId: 'water', weight: 1 }], 'dry');
  const spinach = await catalog.get('usda-11457');
  expect(metric.getScoreParts(spinach.index)[0].amount).toMatchObject({ value: 91.4, unit: 'g' });
});
