/** What a food can contain that an allergy or a diet excludes. `meat` includes `pork`. */
export const INGREDIENTS = [
  'milk',
  'egg',
  'fish',
  'crustacean',
  'mollusc',
  'tree-nut',
  'peanut',
  'gluten',
  'soy',
  'sesame',
  'meat',
  'pork',
  'honey',
  'alcohol',
] as const;

export type Ingredient = (typeof INGREDIENTS)[number];

export const ANIMAL_INGREDIENTS: readonly Ingredient[] = [
  'milk',
  'egg',
  'fish',
  'crustacean',
  'mollusc',
  'meat',
  'pork',
  'honey',
];

/**
 * How one form of a food differs from the others. `light` has less fat, sugar or sodium,
 * `unprepared` is not eaten in that state, `unusual` is rarely sold, and `vague` is a survey's
 * average over unspecified forms.
 */
export const FORM_TAGS = [
  'raw',
  'cooked',
  'fried',
  'canned',
  'frozen',
  'dried',
  'smoked',
  'pickled',
  'salted',
  'sweetened',
  'light',
  'fortified',
  'branded',
  'restaurant',
  'unprepared',
  'unusual',
  'vague',
] as const;

export type FormTag = (typeof FORM_TAGS)[number];

/** Why health agencies tell pregnant women or young children to avoid a food, besides alcohol. */
export const HAZARDS = [
  'high-mercury',
  'liver',
  'raw-meat',
  'raw-seafood',
  'raw-egg',
  'raw-sprouts',
  'soft-cheese',
  'unpasteurised',
  'deli-meat',
  'pate',
  'game',
  'whole-nuts',
  'rice-drink',
  'caffeinated-drink',
  'energy-drink',
] as const;

export type Hazard = (typeof HAZARDS)[number];

/** An `ingredient` is commonly bought, but not eaten as it is. */
export const COMMONNESS_LEVELS = ['staple', 'familiar', 'ingredient', 'rare'] as const;

export type Commonness = (typeof COMMONNESS_LEVELS)[number];

/** An ingredient in neither list is labelled as absent. */
export interface FoodContents {
  contains: readonly Ingredient[];
  mayContain: readonly Ingredient[];
}

function includesAny<Label>(excludedLabels: readonly Label[], labels: readonly Label[]): boolean {
  return labels.some((label) => excludedLabels.includes(label));
}

/** Returns a test that a list has none of `excludedLabels`, or false if nothing is excluded. */
export function createAbsenceTest<Label>(
  excludedLabels: readonly Label[]
): ((labels: readonly Label[]) => boolean) | false {
  return excludedLabels.length > 0 && ((labels) => !includesAny(excludedLabels, labels));
}

export function isFreeOf(food: FoodContents, ingredients: readonly Ingredient[]): boolean {
  return !includesAny(ingredients, food.contains) && !includesAny(ingredients, food.mayContain);
}
