import { readBoundedAmount, type ColumnSource } from '../../column';
import {
  getDailyShare,
  listDailyShareInputs,
  type DailyShare,
  type DailyTargets,
} from '../../dailyShare';

export type DailyShareReader = (foodIndex: number, grams: number) => DailyShare | null;

/** Returns a function that gives the share of the day's `nutrientId` in a portion of any food. */
export async function loadDailyShareReader(
  source: ColumnSource,
  nutrientId: string,
  targets: DailyTargets
): Promise<DailyShareReader> {
  const inputIds = listDailyShareInputs(nutrientId);
  const columns = await Promise.all(inputIds.map((id) => source.loadColumn(id)));
  return (foodIndex, grams) =>
    getDailyShare(targets, nutrientId, grams, (inputId) =>
      readBoundedAmount(columns[inputIds.indexOf(inputId)], foodIndex)
    );
}
