import type { FoodRepository } from '@/lib/catalog/foodRepository';
import { getAminoAcidProfile } from '@/lib/nutrition/detail/aminoAcidProfile';

import { readAmounts } from './referenceCalculation';
import { describeFullEdition, openBuiltCatalog } from '../support/builtCatalog';
import { listRows, loadRanking, type ViewChanges } from '../support/loadViews';
import { readCsvFixture } from '../support/readFixture';
import { createTestCatalog } from '../support/testCatalog';

let catalog: FoodRepository;

beforeAll(async () => {
  catalog = await openBuiltCatalog();
});

async function loadScores(source: FoodRepository, id: string, changes?: ViewChanges) {
  const rows = listRows(await loadRanking(source, { ...changes, target: { kind: 'score', id } }));
  return new Map(rows.map((row) => [row.food.id, row.quantity.value]));
}

describe('the powerhouse score', () => {
  let scores: Map<string, number>;

  beforeAll(async () => {
    scores = await loadScores(catalog, 'powerhouse');
  });

  test.each(readCsvFixture('powerhouseScores.csv'))(
    'of $item is within 0.05 of $published_score',
    (row) => {
      expect(scores.get(`usda-${row.sr28_ndb}`)).toBeCloseTo(Number(row.published_score), 1);
    }
  );

  test("covers only USDA's fruit and vegetable categories", () => {
    const scoredFoods = catalog.listFoods().filter((food) => scores.has(food.id));
    expect(new Set(scoredFoods.map((food) => food.category))).toEqual(
      new Set(['Fruits and Fruit Juices', 'Vegetables and Vegetable Products'])
    );
  });

  test('ignores the selected basis', async () => {
    expect([...(await loadScores(catalog, 'powerhouse', { basis: 'dry' }))]).toEqual([...scores]);
  });
});

test('NRF9.3 equals a plain calculation for every food that has all its inputs', async () => {
  const encouraged = {
    protein: 50,
    fiber: 25,
    'vitamin-a-iu': 5000,
    'vitamin-c': 60,
    'vitamin-e': 20,
    calcium: 1000,
    iron: 18,
    magnesium: 400,
    potassium: 3500,
  };
  const limited = { 'saturated-fat': 20, sodium: 2400, 'added-sugars': 50 };
  const foods = [...(await readAmounts('energy'))]
    .filter(([, energy]) => energy > 0)
    .map(([id, energy]) => ({ id, energy, score: 0 }));
  for (const [nutrientId, referenceValue] of Object.entries({ ...encouraged, ...limited })) {
    const amounts = await readAmounts(nutrientId);
    for (const food of foods) {
      const percent = (10_000 * (amounts.get(food.id) ?? NaN)) / food.energy / referenceValue;
      food.score += nutrientId in limited ? -percent : Math.min(100, percent);
    }
  }
  const expectedFoods = foods.filter((food) => !Number.isNaN(food.score));

  const scores = await loadScores(catalog, 'nrf');
  const errors = expectedFoods.map((food) => Math.abs(scores.get(food.id)! - food.score));
  expect(scores.size).toBeGreaterThan(1000);
  expect(scores.size).toBe(expectedFoods.length);
  expect(Math.max(...errors)).toBeLessThan(1e-8);
});

describeFullEdition('amino acid scores of real foods', () => {
  test.each([
    ['raw egg', 'usda-01123', 142],
    ['raw lentils', 'usda-16069', 94],
    ['almonds', 'usda-12061', 56],
    ['gelatin', 'usda-19177', 0],
  ])('%s (%s) scores %d', async (_name, foodId, expectedScore) => {
    const scores = await loadScores(catalog, 'amino-acid-score');
    expect(scores.get(foodId)).toBeCloseTo(expectedScore, 0);
  });

  test.each([
    ['usda-16069', 'Methionine + cysteine'],
    ['usda-12061', 'Lysine'],
    ['usda-19177', 'Tryptophan'],
  ])('%s is limited by %s', async (foodId, expectedLabel) => {
    expect(getAminoAcidProfile((await catalog.get(foodId))!)?.lowest.label).toBe(expectedLabel);
  });
});

describe('the scope of the amino acid score', () => {
  const aminoAcidIds = `histidine isoleucine leucine lysine methionine cystine phenylalanine
    tyrosine threonine tryptophan valine glycine`.split(/\s+/);
  const aminoAcids = Object.fromEntries(aminoAcidIds.map((id) => [id, 0.3]));
  const boundaryAmounts = { ...aminoAcids, protein: 3, energy: 120 };

  test.each([
    ['includes a food at all three thresholds', {}, 1],
    ['excludes under 3 g of protein', { protein: 2.99, energy: 50, glycine: 0 }, 0],
    ['excludes under 10% of energy from protein', { energy: 121 }, 0],
    ['excludes amino acids above 1.2 × protein', { glycine: 0.31 }, 0],
  ])('%s', async (_description, changes, expectedCount) => {
    const source = createTestCatalog(['Peas', { ...boundaryAmounts, ...changes }]);
    expect((await loadScores(source, 'amino-acid-score')).size).toBe(expectedCount);
  });
});
