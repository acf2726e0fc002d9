import { loadPersonalSwaps } from '@/lib/nutrition/detail/personalSwaps';
import { createStagePerson } from '@/lib/nutrition/person/createPerson';
import { DEFAULT_PERSON } from '@/lib/nutrition/person/person';
import { canSuggestFood, getRestrictedFlags } from '@/lib/nutrition/person/restrictions';
import { findBlockingFilter } from '@/lib/nutrition/ranking/blockingFilters';
import { loadFoodStanding } from '@/lib/nutrition/ranking/foodStanding';
import { describeOmission } from '@/lib/nutrition/ranking/omissions';
import { loadScatterPlot } from '@/lib/nutrition/scatter/scatterPlot';

import { compareFoods } from '../support/loadComparisons';
import { loadNutrientTable } from '../support/loadNutrientTable';
import { listNames, loadFormulaRanking, loadRanking } from '../support/loadViews';
import { createTestCatalog } from '../support/testCatalog';
import { createTestPerson } from '../support/testPerson';

const catalog = createTestCatalog(
  [
    'Creamed',
    { protein: 9, sodium: 1 },
    { genericId: 'spinach', formOrder: 1, contains: ['milk'] },
  ],
  ['Boiled', { protein: 3, sodium: 70 }, { genericId: 'spinach', formOrder: 2 }],
  ['Mash', { protein: 8, sodium: 5 }, { mayContain: ['milk'], group: 'other' }],
  ['Kale', { protein: 2, sodium: 400 }],
  ['Alfalfa', { protein: 1, sodium: 900 }, { hazards: ['raw-sprouts'] }]
);
const person = createTestPerson({ excludedIngredients: ['milk'] });
const ALLOWED_NAMES = ['Boiled', 'Kale', 'Alfalfa'];

test('the flags of restricted foods agree with the test of one food', () => {
  const toddler = {
    ...createTestPerson({ age: 2, excludedIngredients: ['milk'] }),
    hiddenGenericIds: new Set(['Kale']),
  };
  expect([...getRestrictedFlags(catalog.foods, toddler)!]).toEqual(
    catalog.listFoods().map((food) => (canSuggestFood(food, toddler) ? 0 : 1))
  );
});

describe('a ranking', () => {
  test('keeps only the foods that are labelled free of the ingredient', async () => {
    expect(listNames(await loadRanking(catalog, { person }))).toEqual(ALLOWED_NAMES);
  });

  test('counts the foods that the profile hides', async () => {
    const { ranking } = await loadRanking(catalog, { person });
    expect(ranking.omissions.map(describeOmission)).toEqual(['2 hidden for this person']);
  });

  test('lists an allowed form in place of an excluded typical form', async () => {
    expect(listNames(await loadRanking(catalog, { person, groupVariants: true }))).toEqual(
      ALLOWED_NAMES
    );
  });

  test('does not count a grouped food that has an allowed form as hidden', async () => {
    const { ranking } = await loadRanking(catalog, { person, groupVariants: true });
    expect(ranking.omissions.map(describeOmission)).toEqual(['1 hidden for this person']);
  });

  test('by a formula keeps the exclusions', async () => {
    expect(listNames(await loadFormulaRanking(catalog, { protein: 1 }, { person }))).toEqual(
      ALLOWED_NAMES
    );
  });

  test('for a linked life stage keeps the restrictions of the active profile', async () => {
    const toddler = createTestPerson({ age: 2, excludedIngredients: ['milk'] });
    const result = await loadRanking(catalog, { person: createStagePerson('male-31-50', toddler) });
    expect(listNames(result)).toEqual(['Boiled', 'Kale']);
  });

  test('leaves out every form of a hidden food', async () => {
    const hiddenGenericIds = new Set(['spinach']);
    const result = await loadRanking(catalog, { person: { ...DEFAULT_PERSON, hiddenGenericIds } });
    expect(listNames(result)).toEqual(['Mash', 'Kale', 'Alfalfa']);
  });

  test('takes a diet as a filter without a profile', async () => {
    expect(listNames(await loadRanking(catalog, { diet: 'vegan' }))).toEqual(ALLOWED_NAMES);
  });

  test('offers no view that would reveal an excluded food', async () => {
    const result = await loadRanking(catalog, { person });
    expect(await loadFoodStanding(catalog, result, (await catalog.get('test-mash'))!)).toEqual({
      text: 'Not ranked. May contain milk.',
      isListed: false,
    });
  });

  test('that is empty promises only allowed foods from removing a filter', async () => {
    const result = await loadRanking(catalog, { person, groups: ['other'] });
    expect(await findBlockingFilter(catalog, result)).toMatchObject({ foodCount: 3 });
  });
});

test('the chart plots only allowed foods', async () => {
  const plot = await loadScatterPlot(
    catalog,
    await loadRanking(catalog, { person, againstId: 'sodium' })
  );
  expect(plot.foodIndexes.map((index) => plot.foods.get(index).name)).toEqual(ALLOWED_NAMES);
});

test('swaps offer only allowed foods', async () => {
  const kale = (await catalog.get('test-kale'))!;
  const { swaps } = await loadPersonalSwaps(
    catalog,
    kale,
    { nutrientId: 'sodium', direction: 'less' },
    person
  );
  expect(swaps.map((swap) => swap.food.name)).toEqual(['Boiled']);
});

test('a comparison marks the excluded foods', async () => {
  const { marks } = await compareFoods(catalog, ['test-creamed', 'test-mash', 'test-kale'], {
    person,
  });
  expect(marks).toMatchObject([[{ text: 'Contains milk' }], [{ text: 'May contain milk' }], []]);
});

test('a food to avoid in pregnancy is marked with the reason', async () => {
  const table = await loadNutrientTable(
    catalog,
    'test-alfalfa',
    10,
    createTestPerson({ maternalStatus: 'pregnancy' })
  );
  expect(table.marks).toEqual([
    { text: 'Avoid: raw sprouts', detail: expect.stringContaining('bacteria') },
  ]);
});
