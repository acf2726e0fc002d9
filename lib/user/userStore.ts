import type {
  Favourite,
  RecentView,
  SavedRanking,
  Setting,
  UserData,
  UserFormula,
} from './userData';

/** Each `put` inserts a record, or replaces the one with the same key. */
export type UserChange =
  | { type: 'putFormula'; formula: UserFormula }
  | { type: 'deleteFormula'; id: string }
  | { type: 'putSavedRanking'; savedRanking: SavedRanking }
  | { type: 'deleteSavedRanking'; id: string }
  | { type: 'putFavourite'; favourite: Favourite }
  | { type: 'deleteFavourite'; foodId: string }
  | { type: 'putRecentView'; recentView: RecentView }
  | { type: 'putSetting'; setting: Setting };

export interface UserStore {
  load(): Promise<UserData>;
  /** Stores all of `changes` or, if it rejects, none. Calls take effect in call order. */
  apply(changes: readonly UserChange[]): Promise<void>;
}

export interface OpenedUserStore {
  store: UserStore;
  /** The store's content when it was opened. */
  initialData: UserData;
  /** True if the user's database cannot be opened and `store` is a separate one. */
  isFallback: boolean;
}

export class NewerDatabaseError extends Error {}

export type OpenUserStore = (canCreateFallback: boolean) => Promise<OpenedUserStore>;
