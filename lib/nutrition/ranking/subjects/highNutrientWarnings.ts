import { createDailyShareReader } from './dailyShareReader';
import { HIGH_SHARE_PERCENT, type DailyTargets } from '../../dailyShare';
import { DAILY_VALUE_TARGETS } from '../../dailyValues';
import type { LoadedColumns } from '../../loadedColumns';
import { isAtLeast } from '../../numbers';
import { getNutrientName, uncapitalizeName } from '../../nutrientNames';

/** Returns a function that names those of `nutrientIds` in which one serving of a food is high. */
export function createHighNutrientWarnings(
  source: LoadedColumns,
  nutrientIds: readonly string[],
  targets: DailyTargets
): (foodIndex: number) => string[] {
  // Without a target of the person's own, "high" has its meaning on US labels.
  const shareReaders = nutrientIds.map((id) =>
    createDailyShareReader(source, id, targets.byNutrientId.has(id) ? targets : DAILY_VALUE_TARGETS)
  );
  return (foodIndex) => {
    const { grams } = source.foods.get(foodIndex).serving;
    return nutrientIds
      .filter((_, readerIndex) => {
        const share = shareReaders[readerIndex](foodIndex, grams);
        return share !== null && isAtLeast(share.percent, HIGH_SHARE_PERCENT);
      })
      .map((id) => `High ${uncapitalizeName(getNutrientName(source.nutrients(), id))}`);
  };
}
