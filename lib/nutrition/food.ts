import type { Family } from './families';
import type { Commonness, FoodContents, FormTag, Hazard } from './foodLabels';
import { getExactAmount, type NutrientValue, type WithheldValue } from './nutrient';

export const FOOD_GROUPS = [
  'vegetable',
  'fruit',
  'meat',
  'seafood',
  'dairy',
  'nut',
  'grain',
  'other',
] as const;

export type FoodGroup = (typeof FOOD_GROUPS)[number];

export const FOOD_GROUP_LABELS: Record<FoodGroup, string> = {
  vegetable: 'Vegetables',
  fruit: 'Fruits',
  meat: 'Meats',
  seafood: 'Seafood',
  dairy: 'Dairy & eggs',
  nut: 'Nuts & seeds',
  grain: 'Grains',
  other: 'Other',
};

/** A household measure, such as `{ label: '1 cup, chopped', grams: 91 }`. */
export interface Measure {
  label: string;
  grams: number;
}

export interface Serving {
  /** The household measure's label, or null where the serving is a plain weight. */
  label: string | null;
  grams: number;
}

/** One entry of a source's table, which is one form of a generic food. */
export interface Food extends FoodContents {
  /** `<tableId>-<sourceCode>`. User data refers to it, so it never changes. */
  id: string;
  /** The offset in the repository's food list and columns. For name order, see `compareFoodNames`. */
  index: number;
  tableId: string;
  sourceCode: string;
  /** The source's full name. */
  name: string;
  /** The id of the generic food, such as "beef-liver". */
  genericId: string;
  /** The generic food's name, such as "Beef liver". */
  title: string;
  /** The generic food's everyday Korean name. */
  localTitle: string | null;
  /** The words that distinguish foods with the same title, such as "Pan-fried". May be empty. */
  subtitle: string;
  /** The name in the source's language, where that differs from `name`. */
  localName: string | null;
  group: FoodGroup;
  /** The source's own category name. */
  category: string;
  /** Foods of one family, such as "Cheese" or "Leafy greens", can replace each other in a meal. */
  family: Family;
  /** How common the generic food is in the country of this food's table. */
  commonness: Commonness;
  /** `genericId` as a number that is less than the repository's food count. */
  variantGroup: number;
  /** Lower is more typical among the forms of the generic food, in all tables. */
  formOrder: number;
  formTags: readonly FormTag[];
  hazards: readonly Hazard[];
  moistureG: number | null;
  energyKcal: number | null;
  serving: Serving;
  isEveryday: boolean;
  isPlant: boolean;
  isFortified: boolean;
  /** In the source's fruit or vegetable category, which is the scope of the powerhouse score. */
  isProduce: boolean;
}

/** A food with all that the catalog records about it. */
export interface FoodProfile extends Food {
  aliasList: readonly string[];
  measures: readonly Measure[];
  /** Values per 100 g by nutrient id. An absent key means not measured. */
  values: ReadonlyMap<string, NutrientValue>;
  /** Suspected errors by nutrient id. `values` lacks them. */
  withheldValues: ReadonlyMap<string, WithheldValue>;
}

/** Returns the amount per 100 g, or null if it is not measured or is only a lower bound. */
export function getAmount(food: FoodProfile, nutrientId: string): number | null {
  return getExactAmount(food.values.get(nutrientId));
}

/** Returns the amount per 100 g or its lower bound, or null if it is not measured. */
export function getMinimumAmount(food: FoodProfile, nutrientId: string): number | null {
  return food.values.get(nutrientId)?.amount ?? null;
}

export function isEstimated(food: FoodProfile, nutrientId: string): boolean {
  return food.values.get(nutrientId)?.origin === 'estimated';
}
