import { formatCount } from '@/lib/nutrition/numbers';

import { KIND_NAMES, RECORD_KINDS } from './userData';
import type { RecordAddress } from './userStore';

/** Returns a text such as "1 favourite could not be read", or null if `records` is empty. */
export function describeInvalidRecords(records: readonly RecordAddress[]): string | null {
  if (records.length === 0) return null;
  const counts = KIND_NAMES.flatMap((kind) => {
    const count = records.filter((record) => record.kind === kind).length;
    return count > 0 ? formatCount(count, RECORD_KINDS[kind].noun) : [];
  });
  return `${counts.join(' and ')} could not be read`;
}
