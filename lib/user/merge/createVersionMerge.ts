import { getNameKey } from '@/lib/nutrition/recordName';

import type { GetDeviceKey, MergeOutcome, MergeRule } from './mergeRule';
import { getNameStem, isNumberedName, NameAllocator } from '../records/NameAllocator';

export interface NamedRecord {
  id: string;
  name: string;
}

interface Options<T> {
  /** Lists what the user can edit apart from the name, as entries in any order. */
  listContent(record: T): [key: string, value: unknown][];
  /** Points the record at the device's ids for the records that it refers to. */
  mapReferences?(record: T, getDeviceKey: GetDeviceKey): T;
  /** The kind's own name, if a record can refer to one that precedes it in the incoming list. */
  selfReferenceKind?: string;
  reservedNames?: readonly string[];
  maxNameLength?: number;
}

/**
 * The rule for named records that users edit. An incoming record is matched by id, else by name.
 * If its match differs, the user chooses what happens, and by default both versions are kept.
 */
export function createVersionMerge<T extends NamedRecord>({
  listContent,
  mapReferences = (record) => record,
  selfReferenceKind,
  reservedNames = [],
  maxNameLength,
}: Options<T>): MergeRule<T> {
  const serializeContent = (record: T): string => JSON.stringify(listContent(record).sort());
  const getCopyKey = (record: T): string => getNameStem(record.name) + serializeContent(record);

  /** Tests whether `record` equals `incoming`, or is the numbered copy that a merge made of it. */
  function isSameVersion(record: T, incoming: T): boolean {
    const isNameCompatible = record.name === incoming.name || isNumberedName(record.name);
    return isNameCompatible && getCopyKey(record) === getCopyKey(incoming);
  }

  return (currentRecords, incomingRecords, { getResolution, getDeviceKey, createId }) => {
    const incomingIds = new Set(incomingRecords.map(({ id }) => id));
    const unmatchedRecords = currentRecords.filter(({ id }) => !incomingIds.has(id));
    const copies = unmatchedRecords.filter(({ name }) => isNumberedName(name));
    const recordsById = new Map(currentRecords.map((record) => [record.id, record]));
    const recordsByName = new Map(
      unmatchedRecords.map((record) => [getNameKey(record.name), record])
    );
    const copiesByKey = new Map(copies.map((record) => [getCopyKey(record), record]));
    const usedNames = [...reservedNames, ...currentRecords.map(({ name }) => name)];
    const names = new NameAllocator(usedNames, maxNameLength);

    const outcomesById = new Map<string, MergeOutcome<T>>();
    const getReferenceKey: GetDeviceKey = (kind, key) =>
      kind === selfReferenceKind
        ? (outcomesById.get(key)?.deviceKey ?? key)
        : getDeviceKey(kind, key);

    function mergeRecord(incoming: T): MergeOutcome<T> {
      const mapped = mapReferences(incoming, getReferenceKey);
      const storeUnderId = (id: string): MergeOutcome<T> => {
        const stored = { ...mapped, id, name: names.allocateName(mapped.name) };
        return { incoming, stored, deviceKey: id };
      };

      const namesake = recordsByName.get(getNameKey(incoming.name));
      const current = recordsById.get(incoming.id) ?? namesake;
      if (!current) return storeUnderId(incoming.id);
      const sameVersion = [current, namesake, copiesByKey.get(getCopyKey(mapped))].find(
        (record) => record && (isSameVersion(record, incoming) || isSameVersion(record, mapped))
      );
      if (sameVersion) return { incoming, deviceKey: sameVersion.id };

      const conflict = { current, resolution: getResolution(incoming.id) ?? 'keep-both' };
      switch (conflict.resolution) {
        case 'keep-both':
          return {
            ...storeUnderId(current.id === incoming.id ? createId() : incoming.id),
            conflict,
          };
        case 'replace':
          names.releaseName(current.name);
          return { ...storeUnderId(current.id), conflict };
        case 'skip':
          return { incoming, deviceKey: current.id, conflict };
      }
    }

    for (const incoming of incomingRecords) outcomesById.set(incoming.id, mergeRecord(incoming));
    return [...outcomesById.values()];
  };
}
