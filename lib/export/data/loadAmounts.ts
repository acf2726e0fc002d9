import { readValue, type ColumnSource } from '@/lib/nutrition/column';
import { getAmount, type Food, type FoodProfile } from '@/lib/nutrition/food';

export interface AmountSource extends ColumnSource {
  get(foodId: string): Promise<FoodProfile | null>;
}

/** Returns an amount per 100 g, or null if it is not measured. */
export type AmountReader = (food: Food, nutrientId: string) => number | null;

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
): Promise<AmountReader> {
  if (foodIds.length < nutrientIds.length) {
    const profiles = await loadSequentially(foodIds, (id) => source.get(id), monitor);
    return (food, nutrientId) => {
      const profile = profiles.get(food.id);
      return profile ? getAmount(profile, nutrientId) : null;
    };
  }
  const columns = await loadSequentially(nutrientIds, (id) => source.loadColumn(id), monitor);
  return (food, nutrientId) => {
    const column = columns.get(nutrientId);
    return column ? readValue(column.amounts, food.index) : null;
  };
}
