import { readBoundedAmount } from '../../column';
import {
  getDailyShare,
  listDailyShareInputs,
  type DailyShare,
  type DailyTargets,
} from '../../dailyShare';
import type { LoadedColumns } from '../../loadedColumns';

export type DailyShareReader = (foodIndex: number, grams: number) => DailyShare | null;

/** Returns a function that gives the share of the day's `nutrientId` in a portion of any food. */
export function createDailyShareReader(
  { getColumn }: LoadedColumns,
  nutrientId: string,
  targets: DailyTargets
): DailyShareReader {
  const inputIds = listDailyShareInputs(nutrientId);
  const columns = inputIds.map(getColumn);
  return (foodIndex, grams) =>
    getDailyShare(targets, nutrientId, grams, (inputId) =>
      readBoundedAmount(columns[inputIds.indexOf(inputId)], foodIndex)
    );
}
