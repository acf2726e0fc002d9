import { hasVisibleCharacter } from '@/lib/nutrition/recordName';

import { NameAllocator } from './NameAllocator';

/**
 * Gives each record a visible, unique name. `records` is newest first, and the oldest record with a
 * name keeps it. A record that needs no change keeps its identity.
 */
export function repairNames<T extends { name: string }>(
  records: readonly T[],
  defaultName: string,
  reservedNames: readonly string[] = []
): T[] {
  const names = new NameAllocator(reservedNames);
  const oldestFirst = [...records].reverse();
  const validRecords = new Set<T>();
  for (const record of oldestFirst) {
    if (hasVisibleCharacter(record.name) && names.reserveName(record.name))
      validRecords.add(record);
  }

  return oldestFirst
    .map((record) => {
      if (validRecords.has(record)) return record;
      const name = hasVisibleCharacter(record.name) ? record.name : defaultName;
      return { ...record, name: names.allocateName(name) };
    })
    .reverse();
}
