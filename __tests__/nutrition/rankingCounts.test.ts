import fc from 'fast-check';

import { describeOmission } from '@/lib/nutrition/ranking/omissions';
import type { RankingTarget } from '@/lib/nutrition/ranking/rankingView';

import { ALL_BASES } from './referenceCalculation';
import { openBuiltCatalog } from '../support/builtCatalog';
import { loadNutrientRanking, loadRanking } from '../support/loadViews';
import { createTestCatalog } from '../support/testCatalog';

const catalog = createTestCatalog(
  ['Kale', { protein: 4, energy: 50, sodium: 40, iron: 1 }],
  ['Salt', { protein: 0, energy: 0, sodium: 39_000 }],
  ['Plum', { protein: 1, energy: 45, iron: 0.2 }]
);

test('each reason for leaving a food out has its own count', async () => {
  const { ranking } = await loadNutrientRanking(catalog, 'sodium', { basis: 'kcal' });
  expect(ranking.omissions.map(describeOmission)).toEqual([
    '1 not measured for sodium',
    '1 without calories',
  ]);
});

test('each unmeasured food names the nutrient that it lacks', async () => {
  const limits = [{ nutrientId: 'iron', bound: 'min', amount: 0, basis: 'eaten' }] as const;
  const [omission] = (await loadNutrientRanking(catalog, 'sodium', { limits })).ranking.omissions;
  const entries = omission.listFoods().map((food) => [food.name, omission.describeFood(food)]);
  expect(Object.fromEntries(entries)).toEqual({
    Plum: 'No value for sodium',
    Salt: 'No value for iron',
  });
});

test("a published score names a food's missing inputs", async () => {
  const { ranking } = await loadRanking(catalog, { target: { kind: 'score', id: 'nrf' } });
  const [omission] = ranking.omissions;
  expect(omission.describeFood(omission.listFoods()[0])).toMatch(
    /^No value for fiber, vitamin A, /
  );
});

test('the count line names no nutrient when more than two are missing', async () => {
  const { ranking } = await loadRanking(catalog, { target: { kind: 'score', id: 'nrf' } });
  expect(describeOmission(ranking.omissions[0])).toBe('2 not fully measured');
});

test('ranked and omitted foods add up to the catalog, counted in the same unit', async () => {
  const builtCatalog = await openBuiltCatalog();
  const foods = builtCatalog.listFoods();
  const groupCount = new Set(foods.map((food) => food.variantGroup)).size;
  const anyView = fc.record({
    target: fc.constantFrom<RankingTarget>(
      { kind: 'nutrient', id: 'sodium' },
      { kind: 'nutrient', id: 'leucine' },
      { kind: 'ratio', id: 'phosphorus', perId: 'protein' },
      { kind: 'formula', id: 'heart-health' },
      { kind: 'score', id: 'nrf' },
      { kind: 'score', id: 'amino-acid-score' }
    ),
    basis: fc.constantFrom(...ALL_BASES),
    groupVariants: fc.boolean(),
  });
  const property = fc.asyncProperty(anyView, async (view) => {
    const { rowCount, omissions } = (await loadRanking(builtCatalog, view)).ranking;
    const total = rowCount + omissions.flatMap((omission) => omission.listFoods()).length;
    expect(total).toBe(view.groupVariants ? groupCount : foods.length);
  });
  await fc.assert(property, { seed: 1, numRuns: 24 });
});

test('a food outside a score counts as that, even if it lacks the value of a limit', async () => {
  const { ranking } = await loadRanking(
    createTestCatalog(
      ['Beef', { energy: 200 }, { isProduce: false }],
      ['Ham', { energy: 150, sodium: 900 }, { isProduce: false }]
    ),
    {
      target: { kind: 'score', id: 'powerhouse' },
      limits: [{ nutrientId: 'sodium', bound: 'max', amount: 100, basis: 'eaten' }],
    }
  );
  expect(ranking.omissions).toMatchObject([{ summary: 'outside this score', foodCount: 1 }]);
});
