import { randomUUID } from 'expo-crypto';
import { useMemo, useState } from 'react';

import { applyRestorePlan, getBackupData } from '@/lib/state/backupActions';
import { InvalidBackupError } from '@/lib/user/backup/backupFormat';
import { SIZE_LIMIT_TEXT } from '@/lib/user/backup/describeFileFault';
import { describeWriteFailure } from '@/lib/user/describeWriteFailure';
import type { Resolution } from '@/lib/user/merge/mergeRule';
import { planRestore, type Resolutions } from '@/lib/user/merge/planRestore';
import {
  summarizeRestore,
  type Conflict,
  type RestoreSummary,
} from '@/lib/user/merge/summarizeRestore';
import type { Describer } from '@/lib/user/records/recordKind';
import type { UserData } from '@/lib/user/userData';

import { useFormAction } from './useAsyncAction';
import { useCatalog } from './useCatalog';
import { useViewDescriber } from './useViewDescriber';

export interface Restore {
  summary: RestoreSummary;
  resolveConflicts: (conflicts: readonly Conflict[], resolution: Resolution) => void;
  confirmRestore: () => void;
  /** From 0 to 1 while the restore runs, else null. */
  progress: number | null;
  error: string | null;
}

function describeFailure(error: unknown): string {
  return error instanceof InvalidBackupError
    ? `With this file you would have more than the ${SIZE_LIMIT_TEXT} of data that Pith can hold. Nothing has changed.`
    : describeWriteFailure(error);
}

/** Returns one describer for the life of the component, so that a summary can be memoised. */
function useInitialDescriber(): Describer {
  const { nutrients, findFood } = useCatalog();
  const describeParams = useViewDescriber();
  const [describer] = useState((): Describer => {
    const nutrientNames = new Map(nutrients.map(({ id, name }) => [id, name]));
    return {
      getFoodName: (foodId) => findFood(foodId)?.title ?? foodId,
      findNutrientName: (nutrientId) => nutrientNames.get(nutrientId),
      describeRanking(params) {
        const { description, hasTarget } = describeParams(params);
        return hasTarget ? description : `Something that is not on this device. ${description}`;
      },
    };
  });
  return describer;
}

/** Plans the merge of `incoming` under the user's choices. What is shown is what is written. */
export function useRestore(incoming: UserData, onRestored: () => void): Restore {
  const describer = useInitialDescriber();
  const { runAction, isRunning, error } = useFormAction(describeFailure);
  const [resolutions, setResolutions] = useState<Resolutions>(new Map());
  const [progress, setProgress] = useState(0);
  const plan = useMemo(
    () => planRestore(getBackupData(), incoming, randomUUID, resolutions),
    [incoming, resolutions]
  );
  const summary = useMemo(() => summarizeRestore(plan, describer), [plan, describer]);

  function resolveConflicts(conflicts: readonly Conflict[], resolution: Resolution): void {
    const entries = conflicts.map(({ path }) => [path, resolution] as const);
    if (!isRunning) setResolutions(new Map([...resolutions, ...entries]));
  }

  async function applyPlan(): Promise<void> {
    setProgress(0);
    await applyRestorePlan(plan, setProgress);
    onRestored();
  }

  return {
    summary,
    resolveConflicts,
    confirmRestore: () => runAction(applyPlan),
    progress: isRunning ? progress : null,
    error,
  };
}
