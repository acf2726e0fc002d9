export const NUTRIENT_CATEGORIES = [
  'macro',
  'vitamin',
  'mineral',
  'amino-acid',
  'fatty-acid',
  'other',
] as const;

export type NutrientCategory = (typeof NUTRIENT_CATEGORIES)[number];

export const NUTRIENT_CATEGORY_LABELS: Record<NutrientCategory, string> = {
  macro: 'Macros',
  vitamin: 'Vitamins',
  mineral: 'Minerals',
  'amino-acid': 'Amino acids',
  'fatty-acid': 'Fatty acids',
  other: 'Other compounds',
};

export type MassUnit = 'g' | 'mg' | 'mcg';
export type NutrientUnit = MassUnit | 'kcal';

export interface Nutrient {
  /** User data refers to it, so it never changes. */
  id: string;
  name: string;
  category: NutrientCategory;
  unit: NutrientUnit;
  synonyms: readonly string[];
  isRadarAxis: boolean;
  /** For a radar axis, the value at its outer edge on each comparison basis. */
  radarScales?: Record<string, number>;
  isCompareCore: boolean;
  /** For a derived nutrient, one sentence for users on how it is calculated. */
  derivation: string | null;
  /** The number of foods that have a value. */
  foodCount: number;
}

export const VALUE_ORIGINS = [
  'unrecorded',
  'analysed',
  'calculated',
  'manufacturer',
  'assumed-zero',
  'aggregated',
  'trace',
  'derived',
  'energy-factors',
  'by-difference',
  'from-nutrients',
  'survey',
  'entered',
  'estimated',
  'recipe',
] as const;

export type ValueOrigin = (typeof VALUE_ORIGINS)[number];

export interface NutrientValue {
  /** Per 100 g, in the nutrient's unit. A trace is 0. */
  amount: number;
  origin: ValueOrigin;
  sampleCount: number | null;
  /** The true amount is at least `amount`. */
  isLowerBound?: boolean;
  /** One sentence for users on this particular value, such as where an estimate comes from. */
  note?: string;
}

/** The part of a value that a calculation reads. */
export type BoundedAmount = Pick<NutrientValue, 'amount' | 'isLowerBound'> & {
  origin?: ValueOrigin;
};

/** Returns null if `value` is not measured, or is only a lower bound. */
export function getExactAmount(value: BoundedAmount | undefined): number | null {
  return !value || value.isLowerBound ? null : value.amount;
}

/** A source's value that is a suspected error. */
export interface WithheldValue {
  /** Per 100 g, in the nutrient's unit. */
  amount: number;
  /** One sentence for users. */
  reason: string;
}
