import { loadIntakeTable, readStageAmounts } from './intakeTable';
import { findStageIndex } from './lifeStages';
import { RELATIVE_TARGET_RULES } from './relativeTargets';
import { DERIVED_DIGITS } from '../../numbers';
import type { ProfileDraft } from '../profile';

/** NHS, Foods to avoid in pregnancy. */
const PREGNANCY_CAFFEINE_LIMIT_MG = 200;

/** Users expect these targets at every life stage, so the absence of one is explained. */
const EXPECTED_NUTRIENT_IDS = ['protein', 'sodium', 'vitamin-a'];
const NO_VALUE_NOTE = 'Pith has no value from this standard for this stage of life';

/** What a profile's standard advises, before the user's edits. The maps are by nutrient id. */
export interface Recommendations {
  /** Null if the standard has no values for the profile. */
  stageId: string | null;
  amounts: ReadonlyMap<string, number>;
  upperLevels: ReadonlyMap<string, number>;
  /** How an amount was derived, or why there is none. */
  notes: ReadonlyMap<string, string>;
}

export function getRecommendations(profile: ProfileDraft): Recommendations {
  const table = loadIntakeTable(profile.standardId);
  const stageIndex = findStageIndex(table.lifeStages, profile);
  const stageId = table.lifeStages[stageIndex] ?? null;
  const amounts = readStageAmounts(table.targets, stageIndex);
  const upperLevels = readStageAmounts(table.upperLevels, stageIndex);
  const notes = new Map([['niacin', 'Counted as niacin equivalents']]);

  const listRelativeTargets = RELATIVE_TARGET_RULES[profile.standardId];
  for (const { nutrientId, amount, note } of stageId ? listRelativeTargets(profile, amounts) : []) {
    if (amount !== null) amounts.set(nutrientId, Number(amount.toPrecision(DERIVED_DIGITS)));
    notes.set(nutrientId, note);
  }
  for (const nutrientId of EXPECTED_NUTRIENT_IDS) {
    if (!amounts.has(nutrientId) && !notes.has(nutrientId)) notes.set(nutrientId, NO_VALUE_NOTE);
  }
  if (profile.energyKcal !== null) amounts.set('energy', profile.energyKcal);
  if (profile.maternalStatus === 'pregnancy') {
    upperLevels.set('caffeine', PREGNANCY_CAFFEINE_LIMIT_MG);
    notes.set('caffeine', 'NHS advice for pregnancy');
  }
  return { stageId, amounts, upperLevels, notes };
}
