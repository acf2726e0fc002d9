import type { MergeRule } from './mergeRule';

/** The rule for records that cannot be edited: those that the device lacks are added. */
export function createUnionMerge<T>(getKey: (record: T) => string): MergeRule<T> {
  return (currentRecords, incomingRecords) => {
    const currentKeys = new Set(currentRecords.map(getKey));
    return incomingRecords
      .filter((record) => !currentKeys.has(getKey(record)))
      .map((record) => ({ incoming: record, stored: record }));
  };
}
