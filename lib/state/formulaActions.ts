import { randomUUID } from 'expo-crypto';

import { DEFAULT_VIEW } from '@/lib/nutrition/ranking/rankingView';
import { createCopyName, type FormulaDraft } from '@/lib/nutrition/scores/formula';

import { updateRankingView, useRankingStore } from './rankingStore';
import { commitChanges, createTimestamp, useUserDataStore } from './userDataStore';

/** Returns a time after `previous` even if the clock is behind, so that a merge keeps this edit. */
function createLaterTimestamp(previous: string): string {
  return new Date(Math.max(Date.now(), Date.parse(previous) + 1)).toISOString();
}

/** Creates or replaces the formula `id`, so that a repeated call makes no second formula. */
export function saveFormula(id: string, { name, terms }: FormulaDraft): Promise<void> {
  const existing = useUserDataStore.getState().formulas.find((formula) => formula.id === id);
  const updatedAt = existing ? createLaterTimestamp(existing.updatedAt) : createTimestamp();
  const formula = { id, name, terms, createdAt: existing?.createdAt ?? updatedAt, updatedAt };
  return commitChanges([{ type: 'putFormula', formula }]);
}

/** Resolves to the id of the copy. */
export async function duplicateFormula({ name, terms }: FormulaDraft): Promise<string> {
  const existingNames = useUserDataStore.getState().formulas.map((formula) => formula.name);
  const id = randomUUID();
  await saveFormula(id, { name: createCopyName(name, existingNames), terms });
  return id;
}

export async function deleteFormula(id: string): Promise<void> {
  await commitChanges([{ type: 'deleteFormula', id }]);
  if (useRankingStore.getState().view.target.id === id) {
    updateRankingView({ target: DEFAULT_VIEW.target });
  }
}
