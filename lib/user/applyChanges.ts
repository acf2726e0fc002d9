import { MAX_RECENT_VIEW_COUNT, type UserData } from './userData';
import type { UserChange } from './userStore';

function sortDescending<T>(records: Iterable<T>, getKey: (record: T) => string): T[] {
  return [...records].sort((first, second) => (getKey(first) < getKey(second) ? 1 : -1));
}

/** Returns `records` in their stored order: newest first, then by key. */
const SORTERS: { [Name in keyof UserData]: (records: UserData[Name]) => UserData[Name] } = {
  formulas: (records) => sortDescending(records, (record) => record.createdAt + record.id),
  savedRankings: (records) => sortDescending(records, (record) => record.createdAt + record.id),
  favourites: (records) => sortDescending(records, (record) => record.addedAt + record.foodId),
  recentViews: (records) => sortDescending(records, (record) => record.viewedAt + record.foodId),
  settings: (records) => sortDescending(records, (record) => record.key),
};

/** A keyed copy of one list that returns the original array if nothing changes it. */
class RecordList<T> {
  private readonly recordsByKey: Map<string, T>;
  private isChanged = false;

  constructor(
    private readonly original: T[],
    private readonly getKey: (record: T) => string
  ) {
    this.recordsByKey = new Map(original.map((record) => [getKey(record), record]));
  }

  put(record: T): void {
    this.recordsByKey.set(this.getKey(record), record);
    this.isChanged = true;
  }

  delete(key: string): void {
    this.recordsByKey.delete(key);
    this.isChanged = true;
  }

  toArray(sortRecords: (records: T[]) => T[]): T[] {
    return this.isChanged ? sortRecords([...this.recordsByKey.values()]) : this.original;
  }
}

/** Returns the data that a `UserStore` holds after `changes`. Untouched lists keep their identity. */
export function applyChanges(data: UserData, changes: readonly UserChange[]): UserData {
  const formulas = new RecordList(data.formulas, (record) => record.id);
  const savedRankings = new RecordList(data.savedRankings, (record) => record.id);
  const favourites = new RecordList(data.favourites, (record) => record.foodId);
  const recentViews = new RecordList(data.recentViews, (record) => record.foodId);
  const settings = new RecordList(data.settings, (record) => record.key);

  for (const change of changes) {
    if (change.type === 'putFormula') formulas.put(change.formula);
    else if (change.type === 'deleteFormula') formulas.delete(change.id);
    else if (change.type === 'putSavedRanking') savedRankings.put(change.savedRanking);
    else if (change.type === 'deleteSavedRanking') savedRankings.delete(change.id);
    else if (change.type === 'putFavourite') favourites.put(change.favourite);
    else if (change.type === 'deleteFavourite') favourites.delete(change.foodId);
    else if (change.type === 'putRecentView') recentViews.put(change.recentView);
    else settings.put(change.setting);
  }

  return {
    formulas: formulas.toArray(SORTERS.formulas),
    savedRankings: savedRankings.toArray(SORTERS.savedRankings),
    favourites: favourites.toArray(SORTERS.favourites),
    recentViews: recentViews.toArray((records) =>
      SORTERS.recentViews(records).slice(0, MAX_RECENT_VIEW_COUNT)
    ),
    settings: settings.toArray(SORTERS.settings),
  };
}
