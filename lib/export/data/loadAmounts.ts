import { readValue, type ColumnSource } from '@/lib/nutrition/column';
import { getAmount, type Food, type FoodProfile } from '@/lib/nutrition/food';

export interface AmountSource extends ColumnSource {
  get(foodId: string): Promise<FoodProfile | null>;
}

/** Returns an amount per 100 g, or null if it is not measured or is only a lower bound. */
export type AmountReader = (food: Food, nutrientId: string) => number | null;

export interface LoadedAmounts {
  readAmount: AmountReader;
  isEstimated(food: Food, nutrientId: string): boolean;
  /** The amounts per 100 g that `readAmount` omits, by food id and then nutrient id. */
  lowerBounds: ReadonlyMap<string, ReadonlyMap<string, number>>;
}

export interface ProgressMonitor {
  signal: AbortSignal;
  /** Receives the completed fraction, from 0 to 1. */
  onProgress(fraction: number): void;
}

/** Runs one query at a time, so that a screen's own queries wait for at most one of them. */
async function loadSequentially<T>(
  ids: readonly string[],
  loadItem: (id: string) => Promise<T>,
  { signal, onProgress }: ProgressMonitor
): Promise<Map<string, T>> {
  const itemsById = new Map<string, T>();
  for (const id of ids) {
    if (signal.aborted) break;
    itemsById.set(id, await loadItem(id));
    onProgress(itemsById.size / ids.length);
  }
  return itemsById;
}

/** Reads by food or by nutrient, whichever takes fewer queries. The result is partial if aborted. */
export async function loadAmounts(
  source: AmountSource,
  foodIds: readonly string[],
  nutrientIds: readonly string[],
  monitor: ProgressMonitor
): Promise<LoadedAmounts> {
  const lowerBounds = new Map<string, Map<string, number>>();
  function addLowerBound(foodId: string, nutrientId: string, amount: number): void {
    lowerBounds.set(foodId, (lowerBounds.get(foodId) ?? new Map()).set(nutrientId, amount));
  }

  if (foodIds.length < nutrientIds.length) {
    const profiles = await loadSequentially(foodIds, (id) => source.get(id), monitor);
    for (const [foodId, profile] of profiles) {
      for (const [nutrientId, { amount, isLowerBound }] of profile?.values ?? []) {
        if (isLowerBound) addLowerBound(foodId, nutrientId, amount);
      }
    }
    return {
      lowerBounds,
      isEstimated: (food, nutrientId) =>
        profiles.get(food.id)?.values.get(nutrientId)?.origin === 'estimated',
      readAmount(food, nutrientId) {
        const profile = profiles.get(food.id);
        return profile ? getAmount(profile, nutrientId) : null;
      },
    };
  }

  const columns = await loadSequentially(nutrientIds, (id) => source.loadColumn(id), monitor);
  for (const [nutrientId, column] of columns) {
    for (const [index, amount] of column.lowerBounds ?? []) {
      addLowerBound(source.foods.get(index).id, nutrientId, amount);
    }
  }
  return {
    lowerBounds,
    isEstimated: (food, nutrientId) =>
      columns.get(nutrientId)?.estimatedIndexes?.has(food.index) ?? false,
    readAmount(food, nutrientId) {
      const column = columns.get(nutrientId);
      return column ? readValue(column.amounts, food.index) : null;
    },
  };
}
