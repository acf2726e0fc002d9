import { formatQuantity } from '@/lib/nutrition/quantity';
import { describeOmission } from '@/lib/nutrition/ranking/omissions';

import { openBuiltCatalog } from '../support/builtCatalog';
import { listNames, listRows, loadRanking, type ViewChanges } from '../support/loadViews';
import { createTestCatalog } from '../support/testCatalog';

// The positive protein amounts are 1, 4, 8, 10 and 20, whose lower quartile is 4.
const catalog = createTestCatalog(
  ['Apple', { protein: 1, phosphorus: 1 }],
  ['Beans', { protein: 8, phosphorus: 160, calcium: 40, energy: 100 }],
  ['Cheese', { protein: 20, phosphorus: 500 }],
  ['Kale', { protein: 4, phosphorus: 60 }],
  ['Oil', { protein: 0, phosphorus: 0 }],
  ['Seitan', { protein: 10 }]
);

function loadRatio(id: string, perId: string, changes?: ViewChanges) {
  return loadRanking(catalog, { ...changes, target: { kind: 'ratio', id, perId } });
}

test.each([
  ['desc', ['Cheese', 'Beans', 'Kale']],
  ['asc', ['Kale', 'Beans', 'Cheese']],
] as const)('%s order ranks the foods that reach the lower quartile', async (order, expected) => {
  expect(listNames(await loadRatio('phosphorus', 'protein', { order }))).toEqual(expected);
});

test('the foods left out are counted by reason', async () => {
  const { ranking } = await loadRatio('phosphorus', 'protein');
  expect(ranking.omissions.map(describeOmission)).toEqual([
    '1 not measured for phosphorus',
    '2 left out: under 4 g of protein',
  ]);
});

test('the threshold does not depend on the filters', async () => {
  expect(listNames(await loadRatio('phosphorus', 'protein', { requiredWords: 'apple' }))).toEqual(
    []
  );
});

test.each([
  ['phosphorus', 'protein', 'kcal', '20 mg per g'],
  ['calcium', 'phosphorus', 'kcal', '0.25'],
  ['energy', 'protein', 'kcal', '12.5 kcal per g'],
  ['energy', 'protein', 'kJ', '52.3 kJ per g'],
  ['calcium', 'energy', 'kJ', '0.0956 mg per kJ'],
] as const)('%s per %s in %s mode reads %s', async (id, perId, energyUnit, expectedText) => {
  const [row] = listRows(await loadRatio(id, perId, { requiredWords: 'beans', energyUnit }));
  expect(formatQuantity(row.quantity)).toBe(expectedText);
});

test('a row has both amounts', async () => {
  const [row] = listRows(await loadRatio('phosphorus', 'protein', { basis: 'serving' }));
  expect(row.amounts.map((amount) => formatQuantity(amount.quantity))).toEqual(['500 mg', '20 g']);
});

test('a small amount stays in the unit that the ratio divides', async () => {
  const target = { kind: 'ratio', id: 'fiber', perId: 'carbohydrate' } as const;
  const source = createTestCatalog(['Rice', { fiber: 0.01, carbohydrate: 20 }]);
  const [row] = listRows(await loadRanking(source, { target }));
  expect(row.amounts.map((amount) => formatQuantity(amount.quantity))).toEqual(['0.01 g', '20 g']);
});

test('raw egg white has 1.38 mg of phosphorus per g of protein', async () => {
  const target = { kind: 'ratio', id: 'phosphorus', perId: 'protein' } as const;
  const rows = listRows(await loadRanking(await openBuiltCatalog(), { target }));
  expect(formatQuantity(rows.find((row) => row.food.id === 'usda-01124')!.quantity)).toBe(
    '1.38 mg per g'
  );
});
