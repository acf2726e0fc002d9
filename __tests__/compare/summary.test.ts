import { getSummaryCaveat, type Comparison } from '@/lib/nutrition/compare/comparison';

import { describeFullEdition, openBuiltCatalog } from '../support/builtCatalog';
import { compareAmounts, compareFoods } from '../support/loadComparisons';

function listStatements({ summary }: Comparison): string[] {
  return summary.map(({ food, text }) => `${food.label}: ${text}`);
}

test('omits a large ratio between negligible amounts', async () => {
  const comparison = await compareAmounts([
    { 'vitamin-c': 120, iron: 2, zinc: 0.01 },
    { 'vitamin-c': 30, iron: 3, zinc: 0.001 },
  ]);
  expect(listStatements(comparison)).toEqual(['Kale: 4× the vitamin C', 'Chard: 1.5× the iron']);
});

test('starts with the food whose lead matters most', async () => {
  const comparison = await compareAmounts([
    { protein: 10, 'pantothenic-acid': 6 },
    { protein: 30, 'pantothenic-acid': 1 },
  ]);
  expect(listStatements(comparison)).toEqual([
    'Chard: 3× the protein',
    'Kale: 6× the pantothenic acid',
  ]);
});

test.each([
  [1.5, 'Kale: 120 mg of vitamin C (vs 1.5)'],
  [0, 'Kale: 120 mg of vitamin C (vs none)'],
])('gives amounts in place of a multiple of %s mg', async (amount, expectedStatement) => {
  const comparison = await compareAmounts([{ 'vitamin-c': 120 }, { 'vitamin-c': amount }]);
  expect(listStatements(comparison)).toEqual([expectedStatement]);
});

test('names a minor nutrient if nothing else differs', async () => {
  const comparison = await compareAmounts([
    { protein: 20, glycine: 4 },
    { protein: 20, glycine: 1 },
  ]);
  expect(listStatements(comparison)).toEqual(['Kale: 4× the glycine']);
});

test('does not repeat a nutrient through its parts', async () => {
  const comparison = await compareAmounts([
    { protein: 40, leucine: 4 },
    { protein: 10, leucine: 1 },
  ]);
  expect(listStatements(comparison)).toEqual(['Kale: 4× the protein']);
});

test('among more than two foods, says what each has the most of', async () => {
  const comparison = await compareAmounts([
    { fiber: 9, iron: 1 },
    { fiber: 2, iron: 1 },
    { fiber: 1, iron: 5 },
  ]);
  expect(listStatements(comparison)).toEqual(['Kale: the most fiber', 'Leek: the most iron']);
});

test('says when a food has no value for what another has the most of', async () => {
  const comparison = await compareAmounts([{ iron: 1 }, {}, { iron: 5 }]);
  expect(getSummaryCaveat(comparison)).toBe('Not every food has a value for iron.');
});

describeFullEdition('the summary of real foods', () => {
  test.each([
    ['usda-14058', 'usda-01256', 'protein'],
    ['usda-01256', 'usda-14058', 'protein'],
    ['usda-14066', 'usda-01116', 'protein'],
    ['usda-14210', 'usda-14202', 'caffeine'],
  ])('%s against %s leads with %s', async (firstId, secondId, expectedId) => {
    const { summary } = await compareFoods(await openBuiltCatalog(), [firstId, secondId]);
    expect(summary[0].nutrientIds[0]).toBe(expectedId);
  });
});
