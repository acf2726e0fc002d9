import { formatOwnFoodId } from '@/lib/nutrition/own/ownTable';

import type { MergeOutcome, Resolution } from './mergeRule';
import { formatRecordPath, type RestorePlan } from './planRestore';
import { FOOD_KINDS } from '../records/mapFoodId';
import type { Describer, RecordKind } from '../records/recordKind';
import { KIND_NAMES, RECORD_KINDS, type KindName, type UserRecord } from '../userData';

/** The records of one kind that the device lacks. */
export interface Addition {
  noun: string;
  labels: string[];
}

/** A field whose two versions differ. A version that lacks the field has undefined. */
export interface FieldDifference {
  label: string;
  current: string | undefined;
  incoming: string | undefined;
}

export interface Conflict {
  /** Identifies the conflict in `Resolutions`. */
  path: string;
  kind: KindName;
  currentKey: string;
  currentLabel: string;
  /** The label that the incoming version is stored under, or null if it is skipped. */
  storedLabel: string | null;
  differences: FieldDifference[];
  resolution: Resolution;
}

export interface RestoreSummary {
  additions: Addition[];
  conflicts: Conflict[];
  warnings: string[];
}

function listDifferences(
  current: ReadonlyMap<string, string> = new Map(),
  incoming: ReadonlyMap<string, string> = new Map()
): FieldDifference[] {
  return [...new Set([...current.keys(), ...incoming.keys()])]
    .map((label) => ({ label, current: current.get(label), incoming: incoming.get(label) }))
    .filter((field) => field.current !== field.incoming);
}

function describeDifferences<T>(
  { describeFields, listRawFields }: RecordKind<T>,
  current: T,
  incoming: T,
  describer: Describer
): FieldDifference[] {
  const differences = listDifferences(
    describeFields?.(current, describer),
    describeFields?.(incoming, describer)
  );
  if (differences.length > 0) return differences;
  return listDifferences(listRawFields?.(current), listRawFields?.(incoming));
}

function summarizeKind<Name extends KindName>(
  kind: Name,
  outcomes: readonly MergeOutcome<UserRecord<Name>>[],
  describer: Describer
): RestoreSummary {
  const { noun, getKey, getLabel, describeWarning } = RECORD_KINDS[kind];
  const labels: string[] = [];
  const conflicts: Conflict[] = [];
  const warnings: string[] = [];

  for (const { incoming, stored, conflict, isUnlisted } of outcomes) {
    const warning = stored && describeWarning?.(stored, describer);
    if (warning) warnings.push(warning);
    if (conflict) {
      conflicts.push({
        path: formatRecordPath(kind, getKey(incoming)),
        kind,
        currentKey: getKey(conflict.current),
        currentLabel: getLabel(conflict.current, describer),
        storedLabel: stored ? getLabel(stored, describer) : null,
        differences: describeDifferences(RECORD_KINDS[kind], conflict.current, incoming, describer),
        resolution: conflict.resolution,
      });
    } else if (stored && !isUnlisted) {
      labels.push(getLabel(stored, describer));
    }
  }
  return { additions: labels.length > 0 ? [{ noun, labels }] : [], conflicts, warnings };
}

/** Returns a describer that also names the foods that `plan` adds. */
function addPlannedFoodNames(plan: RestorePlan, describer: Describer): Describer {
  const namesByFoodId = new Map<string, string>();
  for (const kind of FOOD_KINDS) {
    for (const { stored } of plan[kind]) {
      if (stored) namesByFoodId.set(formatOwnFoodId(stored.id), stored.name);
    }
  }
  return {
    ...describer,
    getFoodName: (foodId) => namesByFoodId.get(foodId) ?? describer.getFoodName(foodId),
  };
}

/** Describes `plan` in the words that users see. */
export function summarizeRestore(plan: RestorePlan, deviceDescriber: Describer): RestoreSummary {
  const describer = addPlannedFoodNames(plan, deviceDescriber);
  const summaries = KIND_NAMES.map((kind) => summarizeKind(kind, plan[kind], describer));
  return {
    additions: summaries.flatMap((summary) => summary.additions),
    conflicts: summaries.flatMap((summary) => summary.conflicts),
    warnings: summaries.flatMap((summary) => summary.warnings),
  };
}
