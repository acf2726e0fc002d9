import { scaleToPortion } from '../basis';
import type { ColumnSource } from '../column';
import { getDailyValuePercent, HIGH_DAILY_VALUE_PERCENT } from '../dailyValues';
import { isAtLeast } from '../numbers';
import { getNutrientName, uncapitalizeName } from '../nutrientNames';
import type { Metric } from './metric';

/** Returns a function that names those of `nutrientIds` in which one serving of a food is high. */
export async function loadHighNutrientWarnings(
  source: ColumnSource,
  nutrientIds: readonly string[]
): Promise<Metric['getWarnings']> {
  const columns = await Promise.all(nutrientIds.map((id) => source.loadColumn(id)));
  return (foodIndex) => {
    const { grams } = source.listFoods()[foodIndex].serving;
    return nutrientIds
      .filter((id, columnIndex) => {
        const amount = scaleToPortion(columns[columnIndex].amounts[foodIndex], grams);
        const percent = getDailyValuePercent(id, amount);
        return percent !== null && isAtLeast(percent, HIGH_DAILY_VALUE_PERCENT);
      })
      .map((id) => `High ${uncapitalizeName(getNutrientName(source.nutrients(), id))}`);
  };
}
