import { applyChanges } from './applyChanges';
import type { UserData } from './userData';
import type { UserChange } from './userStore';

/** Returns the newest `incoming` record for each key that `current` lacks or holds older. */
function selectNewerRecords<T>(
  current: readonly T[],
  incoming: readonly T[],
  getKey: (record: T) => string,
  getTimestamp: (record: T) => string
): T[] {
  const newestByKey = new Map(current.map((record) => [getKey(record), record]));
  for (const record of incoming) {
    const newest = newestByKey.get(getKey(record));
    if (!newest || getTimestamp(record) > getTimestamp(newest)) {
      newestByKey.set(getKey(record), record);
    }
  }
  const currentRecords = new Set(current);
  return [...newestByKey.values()].filter((record) => !currentRecords.has(record));
}

function selectMissingRecords<T>(
  current: readonly T[],
  incoming: readonly T[],
  getKey: (record: T) => string
): T[] {
  return selectNewerRecords(current, incoming, getKey, () => '');
}

/** Omits views that are too old to stay in the list, so that a second restore plans nothing. */
function planRecentViews(current: UserData, incoming: UserData): UserChange[] {
  const changes = selectNewerRecords(
    current.recentViews,
    incoming.recentViews,
    (view) => view.foodId,
    (view) => view.viewedAt
  ).map((recentView) => ({ type: 'putRecentView' as const, recentView }));
  const { recentViews } = applyChanges(current, changes);
  return changes.filter((change) => recentViews.includes(change.recentView));
}

/** Returns the changes that merge `incoming` into `current`. None deletes or replaces newer data. */
export function planRestore(current: UserData, incoming: UserData): UserChange[] {
  const formulas = selectNewerRecords(
    current.formulas,
    incoming.formulas,
    (formula) => formula.id,
    (formula) => formula.updatedAt
  );
  const settings = selectNewerRecords(
    current.settings,
    incoming.settings,
    (setting) => setting.key,
    (setting) => setting.updatedAt
  );
  const savedRankings = selectMissingRecords(
    current.savedRankings,
    incoming.savedRankings,
    ({ id }) => id
  );
  const favourites = selectMissingRecords(
    current.favourites,
    incoming.favourites,
    ({ foodId }) => foodId
  );
  return [
    ...formulas.map((formula) => ({ type: 'putFormula' as const, formula })),
    ...savedRankings.map((savedRanking) => ({ type: 'putSavedRanking' as const, savedRanking })),
    ...favourites.map((favourite) => ({ type: 'putFavourite' as const, favourite })),
    ...planRecentViews(current, incoming),
    ...settings.map((setting) => ({ type: 'putSetting' as const, setting })),
  ];
}
