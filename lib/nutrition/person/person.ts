import type { DailyTargets } from '../dailyShare';
import { DAILY_VALUE_TARGETS } from '../dailyValues';
import type { Hazard, Ingredient } from '../foodLabels';

/** A daily amount that one portion is marked for passing. */
export interface DailyMaximum {
  nutrientId: string;
  /** In the nutrient's unit. */
  amount: number;
  kind: 'upper-level' | 'ceiling';
}

/** Whom the app answers for. Without a profile it is `DEFAULT_PERSON`. */
export interface Person {
  /** It never enters a link, and enters a file only at the user's request. */
  name: string;
  /** Where the targets come from: a stored profile, a link's life stage, or the Daily Values. */
  origin: 'profile' | 'stage' | 'default';
  /** The US life stage that a link asked for, which links from this view pass on. */
  stageId: string | null;
  /** Goals and ceilings. */
  targets: DailyTargets;
  /** The upper levels and the person's own ceilings: for each nutrient, the lower of the two. */
  maximums: readonly DailyMaximum[];
  /** From allergies, diet, age and pregnancy together. */
  excludedIngredients: readonly Ingredient[];
  avoidedHazards: readonly Hazard[];
  /** The `Food.genericId` of each hidden food, so that all its forms are hidden. */
  hiddenGenericIds: ReadonlySet<string>;
  /** The person's serving ÷ the catalog's. */
  servingScale: number;
}

export const DEFAULT_PERSON: Person = {
  name: 'Anyone',
  origin: 'default',
  stageId: null,
  targets: DAILY_VALUE_TARGETS,
  maximums: [],
  excludedIngredients: [],
  avoidedHazards: [],
  hiddenGenericIds: new Set(),
  servingScale: 1,
};

/** Returns the link parameters that show another screen for the same person. */
export function formatPersonParams({ stageId }: Person): Record<string, string> {
  return stageId === null ? {} : { stage: stageId };
}
