import type { GetDeviceKey, MergeRule } from './mergeRule';

/**
 * The rule for records that cannot be edited: those that the device lacks are added.
 * `mapReferences` points a record at the device's ids for the records that it refers to.
 */
export function createUnionMerge<T>(
  getKey: (record: T) => string,
  mapReferences: (record: T, getDeviceKey: GetDeviceKey) => T
): MergeRule<T> {
  return (currentRecords, incomingRecords, { getDeviceKey }) => {
    const currentKeys = new Set(currentRecords.map(getKey));
    return incomingRecords
      .map((incoming) => ({ incoming, stored: mapReferences(incoming, getDeviceKey) }))
      .filter(({ stored }) => !currentKeys.has(getKey(stored)));
  };
}
