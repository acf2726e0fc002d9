import { loadFoodStanding } from '@/lib/nutrition/ranking/foodStanding';
import { listForms } from '@/lib/nutrition/ranking/rankedRow';

import {
  listNames,
  listRows,
  loadFormulaRanking,
  loadNutrientRanking,
  type ViewChanges,
} from '../support/loadViews';
import { createTestCatalog } from '../support/testCatalog';

const catalog = createTestCatalog(
  ['Tofu, firm', { calcium: 201, protein: 9 }, { genericId: 'tofu', formOrder: 0 }],
  ['Tofu, silken', { calcium: 31, protein: 5, iron: 1 }, { genericId: 'tofu', formOrder: 1 }],
  ['Tofu, fried', { calcium: 961, protein: 19, iron: 5 }, { genericId: 'tofu', formOrder: 2 }],
  ['Cheddar', { calcium: 710, protein: 23, iron: 0.1 }, { group: 'dairy' }]
);

function loadGrouped(nutrientId: string, changes?: ViewChanges) {
  return loadNutrientRanking(catalog, nutrientId, { ...changes, groupVariants: true });
}

describe('a grouped row', () => {
  test.each([
    ['desc', ['Cheddar', 'Tofu, firm']],
    ['asc', ['Tofu, firm', 'Cheddar']],
  ] as const)('shows the typical form in %s order', async (order, expectedNames) => {
    expect(listNames(await loadGrouped('calcium', { order }))).toEqual(expectedNames);
  });

  test('shows the next form if the typical one lacks the value', async () => {
    expect(listNames(await loadGrouped('iron'))).toContain('Tofu, silken');
  });

  test('shows the next form if the typical one fails a filter', async () => {
    expect(listNames(await loadGrouped('calcium', { excludedWords: 'firm' }))).toContain(
      'Tofu, silken'
    );
  });

  test("prefers a form that has all of a formula's values", async () => {
    const result = await loadFormulaRanking(
      catalog,
      { calcium: 1, iron: 1 },
      { groupVariants: true }
    );
    expect(listNames(result)).toContain('Tofu, silken');
  });

  test('counts only the forms that have the value', async () => {
    expect(listRows(await loadGrouped('iron')).map((row) => row.formCount)).toEqual([2, 1]);
  });

  test('has the range of its forms', async () => {
    const result = await loadGrouped('calcium');
    expect(listForms(result.ranking, listRows(result)[1].food).rangeText).toBe('31–961 mg');
  });
});

describe('the standing of a food', () => {
  async function loadStanding(name: string, nutrientId: string, changes?: ViewChanges) {
    const food = catalog.listFoods().find((other) => other.name === name)!;
    const result = await loadGrouped(nutrientId, { ...changes, focusedFoodIndex: food.index });
    return loadFoodStanding(catalog, result, food);
  }

  test('is its own rank although it is not the typical form', async () => {
    expect((await loadStanding('Tofu, fried', 'calcium')).text).toBe('No. 1 of 2 · 961 mg');
  });

  test('names only the filters that hide it', async () => {
    const { text } = await loadStanding('Tofu, fried', 'calcium', {
      groups: ['dairy'],
      excludedWords: 'firm',
    });
    expect(text).toBe('Hidden by “Dairy & eggs”');
  });

  test('offers the view without those filters', async () => {
    const { revealingView } = await loadStanding('Tofu, fried', 'calcium', {
      groups: ['dairy'],
      excludedWords: 'firm',
    });
    expect(revealingView).toMatchObject({ groups: [], excludedWords: 'firm' });
  });

  test('names a missing value', async () => {
    expect((await loadStanding('Tofu, firm', 'iron')).text).toBe('Not ranked. No value for iron.');
  });
});
