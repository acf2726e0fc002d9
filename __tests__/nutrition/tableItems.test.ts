import { getParentId } from '@/lib/nutrition/detail/nutrientParents';
import { listFoldedSections, type TableItem } from '@/lib/nutrition/detail/tableItems';
import { findNutrient } from '@/lib/nutrition/nutrientNames';

import { openBuiltCatalog } from '../support/builtCatalog';
import { loadNutrientTable } from '../support/loadNutrientTable';
import { createTestCatalog } from '../support/testCatalog';

const GREEK_YOGURT_ID = 'usda-01256';

const testCatalog = createTestCatalog(
  ['Milk', { protein: 3, sugars: 5, lactose: 5, starch: 0 }],
  ['Pear', { fiber: 3, fructose: 6 }]
);

function describeItem(item: TableItem): string {
  return item.kind === 'nutrient' ? item.row.nutrient.id : item.kind;
}

async function loadMacroItems(...expandedIds: string[]) {
  const { rows } = await loadNutrientTable(testCatalog, 'test-milk');
  return listFoldedSections(rows, (id) => expandedIds.includes(id))[0].data;
}

async function loadYogurtItems(isExpanded: boolean) {
  const { rows } = await loadNutrientTable(await openBuiltCatalog(), GREEK_YOGURT_ID);
  return { rows, items: listFoldedSections(rows, () => isExpanded).flatMap(({ data }) => data) };
}

test('minor nutrients are folded by default', async () => {
  expect((await loadMacroItems()).map(describeItem)).toEqual([
    'protein',
    'sugars',
    'orphans',
    'unmeasured',
  ]);
});

test('an expanded parent is followed by its minor nutrients', async () => {
  expect((await loadMacroItems('sugars')).map(describeItem).slice(1, 3)).toEqual([
    'sugars',
    'lactose',
  ]);
});

test('a minor nutrient whose parent is not measured folds under its category', async () => {
  expect((await loadMacroItems('Macros')).map(describeItem).slice(2, 4)).toEqual([
    'orphans',
    'starch',
  ]);
});

test("one item names a category's unmeasured nutrients", async () => {
  expect((await loadMacroItems()).at(-1)).toMatchObject({ names: ['Fiber', 'Fructose'] });
});

test('the expanded table has every nutrient exactly once', async () => {
  const { rows, items } = await loadYogurtItems(true);
  const names = items.flatMap((item) => {
    if (item.kind === 'orphans') return [];
    return item.kind === 'nutrient' ? item.row.nutrient.name : item.names;
  });
  expect(names.sort()).toEqual(rows.map((row) => row.nutrient.name).sort());
});

test('the folded table of Greek yogurt has at most 55 items', async () => {
  expect((await loadYogurtItems(false)).items.length).toBeLessThanOrEqual(55);
});

test("a minor nutrient is in its parent's category", async () => {
  const nutrients = (await openBuiltCatalog()).nutrients();
  const misplacedNutrients = nutrients.filter(({ id, category }) => {
    const parent = findNutrient(nutrients, getParentId(id) ?? id);
    return parent && parent.category !== category;
  });
  expect(misplacedNutrients).toEqual([]);
});
