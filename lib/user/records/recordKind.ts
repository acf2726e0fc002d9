import type { z } from 'zod';

import type { LinkParams } from '@/lib/nutrition/linkParams';

import type { MergeRule } from '../merge/mergeRule';

/** Turns the ids in a record into the words that users see. */
export interface Describer {
  getFoodName(foodId: string): string;
  /** Returns undefined for a nutrient that the catalog lacks. */
  findNutrientName(nutrientId: string): string | undefined;
  describeRanking(params: LinkParams): string;
}

/** All that storage, backup and restore know about one kind of user record. */
export interface RecordKind<T> {
  /** A large one is lazy, so that a launch without such records does not build it. */
  schema: z.ZodType<T>;
  /**
   * For a kind with thousands of records: a quick check of a stored record, which may throw.
   * Validation by `schema` is then deferred until after launch.
   */
  isUsableAtLaunch?(uncheckedRecord: T): boolean;
  getKey(record: T): string;
  /** A list is in descending order of this, and then of the key. */
  getSortKey(record: T): string;
  mergeRecords: MergeRule<T>;
  /** Enforces a rule that spans records, on a sorted list from a database or a file. */
  repairRecords?(records: readonly T[]): T[];
  /** Backups of this version and later must hold the list. */
  firstBackupVersion: number;

  /** What users call one record. */
  noun: string;
  getLabel(record: T, describer: Describer): string;
  /** The values that are compared to show how two versions differ, by their labels. */
  describeFields?(record: T, describer: Describer): Map<string, string>;
  /** The stored values, compared if two versions differ in something that `describeFields` omits. */
  listRawFields?(record: T): Map<string, string>;
  /** What the user should know before the record is imported. */
  describeWarning?(record: T, describer: Describer): string | null;
}
