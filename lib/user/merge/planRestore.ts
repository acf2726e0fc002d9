import type { MergeOutcome, Resolution } from './mergeRule';
import { diffRecords } from '../diffRecords';
import {
  KIND_NAMES,
  RECORD_KINDS,
  type KindName,
  type UserData,
  type UserRecord,
} from '../userData';
import type { UserChange } from '../userStore';

export type RestorePlan = { [Name in KindName]: MergeOutcome<UserRecord<Name>>[] };

/** The user's choices, by `formatRecordPath` of the incoming record. */
export type Resolutions = ReadonlyMap<string, Resolution>;

export function formatRecordPath(kind: string, key: string): string {
  return `${kind}/${key}`;
}

/** Plans the merge of `incoming` into `current`, by each kind's rule. */
export function planRestore(
  current: UserData,
  incoming: UserData,
  createId: () => string,
  resolutions: Resolutions = new Map()
): RestorePlan {
  const deviceKeysByPath = new Map<string, string>();

  function mergeKind<Name extends KindName>(kind: Name): MergeOutcome<UserRecord<Name>>[] {
    const { mergeRecords, getKey } = RECORD_KINDS[kind];
    const outcomes = mergeRecords(current[kind], incoming[kind], {
      getResolution: (key) => resolutions.get(formatRecordPath(kind, key)),
      getDeviceKey: (otherKind, key) =>
        deviceKeysByPath.get(formatRecordPath(otherKind, key)) ?? key,
      createId,
    });
    for (const { incoming: record, deviceKey } of outcomes) {
      if (deviceKey) deviceKeysByPath.set(formatRecordPath(kind, getKey(record)), deviceKey);
    }
    return outcomes;
  }

  return Object.fromEntries(KIND_NAMES.map((kind) => [kind, mergeKind(kind)])) as RestorePlan;
}

function listKindChanges<Name extends KindName>(plan: RestorePlan, kind: Name): UserChange[] {
  const outcomes: MergeOutcome<UserRecord<Name>>[] = plan[kind];
  const records = outcomes.flatMap(({ stored }) => (stored ? [stored] : []));
  return diffRecords(kind, [], records);
}

export function listPlannedChanges(plan: RestorePlan): UserChange[] {
  return KIND_NAMES.flatMap((kind) => listKindChanges(plan, kind));
}
