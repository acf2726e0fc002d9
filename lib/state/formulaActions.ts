import { randomUUID } from 'expo-crypto';

import { DEFAULT_VIEW } from '@/lib/nutrition/ranking/rankingView';
import { createCopyName, listOtherNames } from '@/lib/nutrition/recordName';
import { areTermsEqual, type FormulaDraft } from '@/lib/nutrition/scores/formula';
import { PRESETS } from '@/lib/nutrition/scores/presets';
import type { UserFormula } from '@/lib/user/records/formulaKind';
import { describeDependentRankings } from '@/lib/user/records/savedRankingKind';

import { deleteNamedRecord } from './deleteNamedRecord';
import { selectRankingTarget, useRankingStore } from './rankingStore';
import { showToast } from './toastStore';
import { commitChanges, createTimestamp, useUserDataStore } from './userDataStore';

/** Lists the names that the formula `id` may not take. */
export function listOtherFormulaNames(id: string): string[] {
  const formulas = [...PRESETS, ...useUserDataStore.getState().formulas];
  return listOtherNames(formulas, id);
}

/** Creates or replaces the formula `id`, so that a repeated call makes no second formula. */
export async function saveFormula(id: string, { name, terms }: FormulaDraft): Promise<void> {
  const { formulas, savedRankings } = useUserDataStore.getState();
  const existing = formulas.find((formula) => formula.id === id);
  const updatedAt = createTimestamp();
  const record = { id, name, terms, createdAt: existing?.createdAt ?? updatedAt, updatedAt };
  await commitChanges([{ type: 'put', kind: 'formulas', record }]);

  const dependents = describeDependentRankings(savedRankings, id);
  if (dependents && !areTermsEqual(terms, existing?.terms ?? [])) {
    showToast(`Saved. This also changed ${dependents}.`);
  }
}

/** Resolves to the id of the copy. */
export async function duplicateFormula({ name, terms }: FormulaDraft): Promise<string> {
  const id = randomUUID();
  await saveFormula(id, { name: createCopyName(name, listOtherFormulaNames(id)), terms });
  return id;
}

export async function deleteFormula(formula: UserFormula): Promise<void> {
  await deleteNamedRecord('formulas', formula);
  if (useRankingStore.getState().view.target.id === formula.id) {
    selectRankingTarget(DEFAULT_VIEW.target);
  }
}
