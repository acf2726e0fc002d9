import { isDerivedNutrient } from '@/lib/nutrition/derivedNutrients';
import type { Food } from '@/lib/nutrition/food';
import type { Nutrient, NutrientValue } from '@/lib/nutrition/nutrient';
import { borrowEstimates, reconstructSimilarFood } from '@/lib/nutrition/own/borrowEstimates';
import { DEFAULT_SERVING } from '@/lib/nutrition/own/createOwnFoodLayer';
import { omitStaleLines } from '@/lib/nutrition/own/label/omitStaleLines';
import type { EnteredAmount, EnteredAmounts } from '@/lib/nutrition/own/ownFood';
import { formatOwnFoodId, isOwnFood } from '@/lib/nutrition/own/ownTable';
import { readOwnValue } from '@/lib/nutrition/own/readOwnValue';
import { getNameKey, MAX_FOOD_NAME_LENGTH } from '@/lib/nutrition/recordName';

import type { FoodRow } from './parseFoodRow';
import { NameAllocator } from '../records/NameAllocator';
import type { UserFood } from '../records/ownFoodKind';

export type PlannedRow = { row: FoodRow } & (
  { status: 'new' | 'updated'; record: UserFood } | { status: 'unchanged'; record?: never }
);

export interface ImportContext {
  nutrients: readonly Nutrient[];
  findFood(foodId: string): Food | undefined;
  createId(): string;
  timestamp: string;
}

/** What rounding to an exported file's digits can change. */
const RELATIVE_TOLERANCE = 1e-4;
/** Each pair gives one value in two ways, so a new amount of one replaces the other. */
const EQUIVALENT_IDS = [
  ['salt', 'sodium'],
  ['carbohydrate', 'net-carbs'],
];

/** Exported foods can share a name, so their ids identify them. */
export function getRowKey({ foodId, name }: FoodRow): string {
  return foodId ?? getNameKey(name);
}

export function isSameAmount(amount: EnteredAmount, value: NutrientValue | undefined): boolean {
  if (!value) return false;
  return (
    Math.abs((amount === 'trace' ? 0 : amount) - value.amount) <= value.amount * RELATIVE_TOLERANCE
  );
}

/** Leaves out the amounts that follow from the others, so that they follow later edits too. */
function omitDerivedAmounts({ amounts, group = 'other' }: FoodRow): EnteredAmounts {
  const entries = Object.entries(amounts);
  const baseFood = {
    group,
    amounts: Object.fromEntries(entries.filter(([id]) => !isDerivedNutrient(id))),
  };
  return Object.fromEntries(
    entries.filter(
      ([id, amount]) => !isDerivedNutrient(id) || !isSameAmount(amount, readOwnValue(baseFood, id))
    )
  );
}

/** The file's amounts replace the food's. An empty cell changes nothing, and an edited serving stays. */
function planUpdate(
  row: FoodRow,
  food: UserFood,
  { nutrients, timestamp }: ImportContext
): PlannedRow {
  const changedEntries = Object.entries(omitDerivedAmounts(row)).filter(
    ([id, amount]) => !isSameAmount(amount, readOwnValue(food, id))
  );
  const importedGrams = food.importedRow?.servingG ?? null;
  const isServingEdited = (food.serving?.grams ?? null) !== importedGrams;
  const isSameServing = row.serving?.grams === (food.serving ?? DEFAULT_SERVING).grams;
  const newServing = isServingEdited || isSameServing ? undefined : row.serving;
  if (changedEntries.length === 0 && !newServing) return { row, status: 'unchanged' };

  const replacedIds = EQUIVALENT_IDS.filter((ids) =>
    changedEntries.some(([id]) => ids.includes(id))
  ).flat();
  const keptEntries = Object.entries(food.amounts).filter(
    ([id, amount]) => !replacedIds.includes(id) || row.amounts[id] === amount
  );
  const record: UserFood = {
    ...food,
    amounts: Object.fromEntries([...keptEntries, ...changedEntries]),
    serving: newServing ?? food.serving,
    importedRow: {
      key: food.importedRow?.key ?? getRowKey(row),
      servingG: newServing?.grams ?? importedGrams,
    },
    updatedAt: timestamp,
  };
  record.label = omitStaleLines(food, record, nutrients);
  const similarFood = reconstructSimilarFood(food, nutrients);
  if (similarFood) record.similarFood = borrowEstimates(record, similarFood, nutrients);
  return { row, status: 'updated', record };
}

/** Matches each row to one of `foods` by its id, else by the row that it came from, else by its name. */
export function planImport(
  rows: readonly FoodRow[],
  foods: readonly UserFood[],
  context: ImportContext
): PlannedRow[] {
  const foodsByKey = new Map([
    ...foods.map((food) => [food.importedRow?.key, food] as const),
    ...foods.map((food) => [formatOwnFoodId(food.id), food] as const),
  ]);
  const matchedFoods = new Set(rows.map((row) => foodsByKey.get(getRowKey(row))));
  const unmatchedFoodsByName = new Map(
    foods.filter((food) => !matchedFoods.has(food)).map((food) => [getNameKey(food.name), food])
  );
  const names = new NameAllocator(
    foods.map(({ name }) => name),
    MAX_FOOD_NAME_LENGTH
  );

  return rows.map((row): PlannedRow => {
    const keyedFood = foodsByKey.get(getRowKey(row));
    if (keyedFood) return planUpdate(row, keyedFood, context);
    // What is left of the user's own table is their recipes, which a row cannot change.
    const listedFood = row.foodId ? context.findFood(row.foodId) : undefined;
    if (listedFood && isOwnFood(listedFood)) return { row, status: 'unchanged' };
    const namesake = unmatchedFoodsByName.get(getNameKey(row.name));
    unmatchedFoodsByName.delete(getNameKey(row.name));
    if (namesake) return planUpdate(row, namesake, context);

    const record: UserFood = {
      id: context.createId(),
      name: names.allocateName(row.name),
      group: row.group ?? 'other',
      amounts: omitDerivedAmounts(row),
      serving: row.serving,
      importedRow: { key: getRowKey(row), servingG: row.serving?.grams ?? null },
      createdAt: context.timestamp,
      updatedAt: context.timestamp,
    };
    return { row, status: 'new', record };
  });
}
