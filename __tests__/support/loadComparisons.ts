import type { FoodRepository } from '@/lib/catalog/foodRepository';
import type { CompareBasis } from '@/lib/nutrition/compare/compareBasis';
import { SLOTS } from '@/lib/nutrition/compare/compareView';
import { createComparison, type Comparison } from '@/lib/nutrition/compare/comparison';
import {
  createComparisonTable,
  DEFAULT_TABLE_OPTIONS,
  type TableOptions,
} from '@/lib/nutrition/compare/comparisonTable';
import type { Serving } from '@/lib/nutrition/food';
import type { Person } from '@/lib/nutrition/person/person';
import type { EnergyUnit } from '@/lib/nutrition/units';

import { createTestCatalog, type TestAmounts, type TestFood } from './testCatalog';

const FOOD_NAMES = ['Kale', 'Chard', 'Leek', 'Okra', 'Peas', 'Yam'];

interface CompareOptions {
  basis?: CompareBasis;
  energyUnit?: EnergyUnit;
  person?: Person;
  portions?: (Serving | null)[];
}

export async function compareFoods(
  catalog: FoodRepository,
  foodIds: string[],
  { basis = 'eaten', energyUnit = 'kcal', person, portions = [] }: CompareOptions = {}
) {
  const slots = foodIds.map(async (id, index) => ({
    slot: SLOTS[index],
    profile: (await catalog.get(id))!,
    portion: portions[index] ?? null,
  }));
  return createComparison(catalog.nutrients(), await Promise.all(slots), basis, energyUnit, person);
}

export function compareTestFoods(foods: TestFood[], options?: CompareOptions) {
  const foodIds = foods.map(([name]) => `test-${name.toLowerCase()}`);
  return compareFoods(createTestCatalog(...foods), foodIds, options);
}

/** Compares Kale, Chard, Leek, Okra, Peas and Yam, or as many as `amountsList` has items. */
export function compareAmounts(amountsList: TestAmounts[], options?: CompareOptions) {
  return compareTestFoods(
    amountsList.map((amounts, index) => [FOOD_NAMES[index], amounts]),
    options
  );
}

export function createTable(comparison: Comparison, options: Partial<TableOptions> = {}) {
  return createComparisonTable(comparison, { ...DEFAULT_TABLE_OPTIONS, ...options });
}

export function getRow({ listRows }: Comparison, nutrientId: string) {
  return listRows().find((row) => row.nutrient.id === nutrientId)!;
}

export function listValues(comparison: Comparison, nutrientId: string) {
  return getRow(comparison, nutrientId).cells.map((cell) => cell.quantity?.value ?? null);
}
