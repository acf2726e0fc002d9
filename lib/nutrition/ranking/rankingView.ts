import type { Basis } from '../basis';
import type { FoodGroup } from '../food';
import type { Limit } from './limit';
import type { DietaryChoices } from '../person/diets';

export type SortOrder = 'desc' | 'asc';

/** What is ranked. A preset is a formula with a fixed id. */
export type RankingTarget =
  | { kind: 'nutrient' | 'score' | 'formula'; id: string }
  | { kind: 'ratio'; id: string; perId: string }
  | { kind: 'personal'; id: string; nutrientIds: readonly string[] };

/** Stands in `tableIds` for the user's home tables, so that a view follows that setting. */
export const HOME_TABLES_ID = 'home';
/** Stands in `againstId` for a nutrient that suits the target, so that a chart follows that. */
export const SUGGESTED_AXIS_ID = 'auto';
export const MAX_WORDS_LENGTH = 100;

/** Each is a comma-separated list of words and phrases. */
export interface WordFilters {
  requiredWords: string;
  excludedWords: string;
}

/** An empty list or string does not filter. */
export interface RankingFilters extends WordFilters, DietaryChoices {
  groups: readonly FoodGroup[];
  everydayOnly: boolean;
  /** Leaves out the Other group: dishes, snacks, sweets and drinks. */
  basicOnly: boolean;
  plantOnly: boolean;
  hideFortified: boolean;
  favouritesOnly: boolean;
  tableIds: readonly string[];
  categories: readonly string[];
  limits: readonly Limit[];
}

/** The controls that a target can set for as long as it is selected. */
export const OVERRIDABLE_FIELDS = [
  'basis',
  'order',
  'everydayOnly',
  'groupVariants',
  'tableIds',
  'basicOnly',
  'hideFortified',
] as const;

/** Every control of the Rankings screen except the target. */
export interface RankingControls extends RankingFilters {
  basis: Basis;
  order: SortOrder;
  /** Lists each food once, in its typical form. */
  groupVariants: boolean;
  /** Sorts a formula's partial-data foods in with the complete ones. */
  mergePartial: boolean;
  /** Hides the foods that share the first rank. */
  skipLeadingTie: boolean;
  /** Applies the selected preset's own limits besides `limits`. */
  usesPresetLimits: boolean;
  /** The presets whose limits the user has switched off. */
  unlimitedPresetIds: readonly string[];
  /** The chart's second nutrient. Empty if the view has no chart. */
  againstId: string;
  /** "desc" if more of the second nutrient is better. Null takes its usual direction. */
  againstOrder: SortOrder | null;
  /** Shows the list although `againstId` is set. */
  hidesChart: boolean;
  /** A US life stage whose targets replace the active person's. Only a link sets it. */
  stageId: string | null;
}

export interface RankingView extends RankingControls {
  target: RankingTarget;
  /** The user's values of the controls that the target overrides. The next target restores them. */
  ownChoices: Partial<Pick<RankingControls, (typeof OVERRIDABLE_FIELDS)[number]>>;
}

export const NO_FILTERS: RankingFilters = {
  groups: [],
  everydayOnly: false,
  basicOnly: false,
  plantOnly: false,
  hideFortified: false,
  favouritesOnly: false,
  tableIds: [],
  categories: [],
  requiredWords: '',
  excludedWords: '',
  limits: [],
  diet: 'any',
  excludedIngredients: [],
};

/** Supplies whatever a link leaves out. */
export const DEFAULT_VIEW: RankingView = {
  ...NO_FILTERS,
  target: { kind: 'nutrient', id: 'protein' },
  basis: 'eaten',
  order: 'desc',
  groupVariants: false,
  mergePartial: false,
  skipLeadingTie: false,
  usesPresetLimits: false,
  unlimitedPresetIds: [],
  againstId: '',
  againstOrder: null,
  hidesChart: false,
  stageId: null,
  ownChoices: {},
};

/** The view of a fresh install. */
export const INITIAL_VIEW: RankingView = {
  ...DEFAULT_VIEW,
  everydayOnly: true,
  groupVariants: true,
  tableIds: [HOME_TABLES_ID],
};
