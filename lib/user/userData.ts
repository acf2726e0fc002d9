import { favouriteKind } from './records/favouriteKind';
import { formulaKind } from './records/formulaKind';
import { hiddenFoodKind } from './records/hiddenFoodKind';
import { ownFoodKind } from './records/ownFoodKind';
import { profileKind } from './records/profileKind';
import { recentViewKind } from './records/recentViewKind';
import { recipeKind } from './records/recipeKind';
import type { RecordKind } from './records/recordKind';
import { savedRankingKind } from './records/savedRankingKind';
import { settingKind } from './records/settingKind';
import { SETTINGS, type SettingKey, type SettingValues } from './settings';

/**
 * Storage, backup and restore follow from this table. A name is stored, so it never changes, and a
 * kind comes after the kinds that it refers to.
 */
const KINDS = {
  formulas: formulaKind,
  savedRankings: savedRankingKind,
  ownFoods: ownFoodKind,
  recipes: recipeKind,
  favourites: favouriteKind,
  recentViews: recentViewKind,
  profiles: profileKind,
  hiddenFoods: hiddenFoodKind,
  settings: settingKind,
};

export type KindName = keyof typeof KINDS;

type RecordTypes = {
  [Name in KindName]: (typeof KINDS)[Name] extends RecordKind<infer T> ? T : never;
};

export type UserRecord<Name extends KindName> = RecordTypes[Name];

/** The whole content of the user database. */
export type UserData = { [Name in KindName]: UserRecord<Name>[] };

export const RECORD_KINDS: { [Name in KindName]: RecordKind<UserRecord<Name>> } = KINDS;

export const KIND_NAMES = Object.keys(KINDS) as KindName[];

export function buildUserData(
  listRecords: <Name extends KindName>(kind: Name) => UserRecord<Name>[]
): UserData {
  return Object.fromEntries(KIND_NAMES.map((kind) => [kind, listRecords(kind)])) as UserData;
}

export const EMPTY_USER_DATA = buildUserData(() => []);

/** Returns `records` in their kind's order. */
export function sortRecords<Name extends KindName>(
  kind: Name,
  records: Iterable<UserRecord<Name>>
): UserRecord<Name>[] {
  const { getKey, getSortKey } = RECORD_KINDS[kind];
  return Array.from(records, (record) => ({ record, order: getSortKey(record) + getKey(record) }))
    .sort((first, second) => (first.order < second.order ? 1 : -1))
    .map(({ record }) => record);
}

/** Applies each kind's `repairRecords`. */
export function repairUserData(data: UserData): UserData {
  return buildUserData((kind) => RECORD_KINDS[kind].repairRecords?.(data[kind]) ?? data[kind]);
}

export function getSetting<Key extends SettingKey>(data: UserData, key: Key): SettingValues[Key] {
  const stored = data.settings.find((setting) => setting.key === key);
  return (stored ? stored.value : SETTINGS[key].defaultValue) as SettingValues[Key];
}
