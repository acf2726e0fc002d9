import { SAMPLE_TABLE } from '@/dev/sampleTable';
import { createFoodList } from '@/lib/nutrition/foodList';
import { buildFoodIndex } from '@/lib/search/indexing/buildFoodIndex';
import { openIndex, type Lexicon } from '@/lib/search/indexing/searchIndex';
import { searchFoods } from '@/lib/search/searchFoods';
import { mergeFoods, type CatalogFood } from '@/scripts/catalog/database/mergeFoods';
import { readWordRules } from '@/scripts/catalog/search/readLexicon';

/** The text before a name's first comma is its title. Forms are given in order of typicality. */
export type FoodFixture = string | (Partial<CatalogFood> & { name: string });

const [BASE_FOOD] = mergeFoods([SAMPLE_TABLE]);
const wordRules = readWordRules();

export function createFood(fixture: FoodFixture, index: number): CatalogFood {
  const overrides = typeof fixture === 'string' ? { name: fixture } : fixture;
  const title = overrides.title ?? overrides.name.split(',')[0];
  return {
    ...BASE_FOOD,
    id: `usda-9000${index}`,
    index,
    tableId: 'usda',
    sourceCode: `9000${index}`,
    title,
    genericId: title,
    subtitle: '',
    otherNames: [],
    aliasList: [],
    commonness: 'familiar',
    formTags: [],
    formOrder: index,
    ...overrides,
  };
}

export function searchFixtures(
  fixtures: readonly FoodFixture[],
  query: string,
  missingFoods: Lexicon['missingFoods'] = []
) {
  const foods = fixtures.map(createFood);
  const index = openIndex(buildFoodIndex(foods, { wordRules, missingFoods }));
  return searchFoods(
    { index, foods: createFoodList(foods), isIncluded: () => true, preferredTableIds: ['usda'] },
    query
  );
}

/** Returns the names of the `fixtures` that `query` lists, best first. */
export function findNames(fixtures: readonly FoodFixture[], query: string) {
  return searchFixtures(fixtures, query).matches.map(({ food }) => food.name);
}
