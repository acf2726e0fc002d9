import type { FoodRepository } from '@/lib/catalog/foodRepository';
import { createLazyValue } from '@/lib/nutrition/createLazyValue';
import type { Food } from '@/lib/nutrition/food';
import { selectByFields, type FoodList } from '@/lib/nutrition/foodList';
import type { Nutrient } from '@/lib/nutrition/nutrient';
import { isOwnFood, OWN_TABLE } from '@/lib/nutrition/own/ownTable';
import { COUNTRIES, type Country, type TableDetails } from '@/lib/nutrition/table';

/** The open repository with the lookups that screens need. */
export interface Catalog {
  /** The tables' foods and the user's own. It is replaced whenever the user's foods change. */
  repository: FoodRepository;
  nutrients: readonly Nutrient[];
  tables: readonly TableDetails[];
  /** What a table filter offers: the tables, and the user's foods if there are any. */
  tableOptions: readonly Pick<TableDetails, 'id' | 'shortName'>[];
  /** The sources' own categories, sorted. */
  categories: readonly string[];
  /** Returns the categories in display order, each with the short names of the tables that use it. */
  getTableNamesByCategory(): ReadonlyMap<string, readonly string[]>;
  findFood(foodId: string): Food | undefined;
  /** Returns "Mine" for the user's food, and for another its country's source if `showsTables`. */
  getSourceLabel(food: Food, showsTables?: boolean): string | null;
  /** A list names tables only if this is true of its foods. */
  hasMixedCountries(foods: readonly Pick<Food, 'tableId'>[]): boolean;
}

function mapCategoriesToTables(
  foods: FoodList,
  tables: readonly TableDetails[]
): Map<string, string[]> {
  const categories = foods.getField('category').listValues();
  const categoryCodes = foods.getField('category').listCodes();
  const tableNamesByCategory = new Map<string, string[]>();
  for (const { id, shortName } of tables) {
    const usedFlags = new Uint8Array(categories.length);
    const foodIndexes = selectByFields(foods, { tableId: (tableId) => tableId === id });
    foodIndexes.forEach((index) => (usedFlags[categoryCodes[index]] = 1));
    for (const category of new Set(categories.filter((_, code) => usedFlags[code]).sort())) {
      tableNamesByCategory.set(category, [
        ...(tableNamesByCategory.get(category) ?? []),
        shortName,
      ]);
    }
  }
  return tableNamesByCategory;
}

/** Mapping all ids costs more than the few lookups that most screens make. */
const MAX_LINEAR_SEARCH_COUNT = 60;

function createIdLookup(foods: FoodList): Catalog['findFood'] {
  const indexesById = new Map<string, number>();
  let searchCount = 0;

  function searchIndex(foodId: string): number {
    if (searchCount === MAX_LINEAR_SEARCH_COUNT) return -1;
    // Ids are distinct, so their dictionary is in the order of the foods.
    const ids = foods.getField('id').listValues();
    if (++searchCount === MAX_LINEAR_SEARCH_COUNT) {
      ids.forEach((id, index) => indexesById.set(id, index));
    }
    const foodIndex = ids.indexOf(foodId);
    indexesById.set(foodId, foodIndex);
    return foodIndex;
  }

  return (foodId) => {
    const foodIndex = indexesById.get(foodId) ?? searchIndex(foodId);
    return foodIndex < 0 ? undefined : foods.get(foodIndex);
  };
}

export function createCatalog(repository: FoodRepository, baseRepository = repository): Catalog {
  const { foods } = repository;
  const { tables } = repository.getDetails();
  const countriesByTableId = new Map(tables.map((table) => [table.id, table.country]));
  return {
    repository,
    nutrients: repository.nutrients(),
    tables,
    tableOptions: repository === baseRepository ? tables : [...tables, OWN_TABLE],
    categories: [...new Set(baseRepository.foods.getField('category').listValues())].sort(),
    getTableNamesByCategory: createLazyValue(() =>
      mapCategoriesToTables(baseRepository.foods, tables)
    ),
    findFood: createIdLookup(foods),
    getSourceLabel(food, showsTables = true) {
      if (isOwnFood(food)) return OWN_TABLE.shortName;
      if (!showsTables || tables.length === 1) return null;
      // A country's tables share the name of its first one.
      const country = countriesByTableId.get(food.tableId);
      return tables.find((table) => table.country === country)?.shortName ?? null;
    },
    hasMixedCountries(listedFoods) {
      const hasCountry = (country: Country): boolean =>
        listedFoods.some((food) => countriesByTableId.get(food.tableId) === country);
      return COUNTRIES.filter(hasCountry).length > 1;
    },
  };
}
