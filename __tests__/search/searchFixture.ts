import { createFoodSearch } from '@/lib/search/foodSearch';
import { createIndexLoader } from '@/lib/search/storedIndex';
import { buildSearchIndex } from '@/scripts/catalog/search/buildSearchIndex';
import type { SearchableFood } from '@/scripts/catalog/search/foodCost';

export type FoodFixture = string | (Partial<SearchableFood> & { name: string });

function createFood(fixture: FoodFixture, index: number): SearchableFood {
  return {
    id: `usda-${index}`,
    index,
    tableId: 'usda',
    sourceCode: `9000${index}`,
    title: '',
    subtitle: '',
    localName: null,
    group: 'other',
    category: 'Other',
    family: 'Other',
    variantGroup: index,
    moistureG: null,
    energyKcal: null,
    serving: { label: null, grams: 100 },
    isEveryday: true,
    isPlant: true,
    isFortified: false,
    isProduce: false,
    aliasList: [],
    formTags: [],
    formOrder: 0,
    ...(typeof fixture === 'string' ? { name: fixture } : fixture),
  };
}

export function createSearchFixture(fixtures: readonly FoodFixture[]) {
  const foods = fixtures.map(createFood);
  const parts = buildSearchIndex(foods);
  const readIndexPart = jest.fn(async (partKey: string) => parts.get(partKey)!);
  const search = createFoodSearch(foods, createIndexLoader(readIndexPart));
  const searchAll = (query: string) => search(query, () => true);
  return { search, searchAll, readIndexPart, partCount: parts.size };
}

/** Returns the names of the `fixtures` that match `query`, best first. */
export async function findNames(fixtures: readonly FoodFixture[], query: string) {
  const { foods } = await createSearchFixture(fixtures).searchAll(query);
  return foods.map((food) => food.name);
}
