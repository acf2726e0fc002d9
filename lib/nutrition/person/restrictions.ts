import type { FoodList } from '../foodList';
import { createFoodListCache } from './createFoodListCache';
import { INGREDIENT_NAMES } from './diets';
import { HAZARD_ADVICE } from './hazardAdvice';
import type { Person } from './person';
import type { Food } from '../food';
import { isFreeOf, type Ingredient } from '../foodLabels';
import { joinNames } from '../nutrientNames';

const CHECK_LABEL_NOTE = 'Products vary, so always check the label.';

export const EXCLUSION_NOTE =
  'A food that only may contain one is left out too. Pith knows kinds of food, not products, so always check the label.';

/** A warning on a food. */
export interface FoodMark {
  /** A few words, such as "May contain milk". */
  text: string;
  /** Full sentences, for a screen that has room. */
  detail: string;
}

export function joinMarks(marks: readonly FoodMark[]): string {
  return marks.map((mark) => mark.text).join(' · ');
}

/** Tests whether rankings, swaps and other suggestions may offer `food` to `person`. */
export function canSuggestFood(
  food: Pick<Food, 'contains' | 'mayContain' | 'hazards' | 'genericId'>,
  person: Person
): boolean {
  return (
    isFreeOf(food, person.excludedIngredients) &&
    !food.hazards.some((hazard) => person.avoidedHazards.includes(hazard)) &&
    !person.hiddenGenericIds.has(food.genericId)
  );
}

export function hasRestrictions({
  excludedIngredients,
  avoidedHazards,
  hiddenGenericIds,
}: Person): boolean {
  return excludedIngredients.length + avoidedHazards.length + hiddenGenericIds.size > 0;
}

export type RestrictionTest = (foodIndex: number) => boolean;

/** Evaluates each food on first use, because a first ranking selects few of them. */
function createRestrictionTest(foods: FoodList, person: Person): RestrictionTest {
  if (!hasRestrictions(person)) return () => false;
  const results = new Array<boolean | null>(foods.length).fill(null);
  return (index) =>
    (results[index] ??= !canSuggestFood(
      {
        genericId: foods.readField('genericId', index),
        contains: foods.readField('contains', index),
        mayContain: foods.readField('mayContain', index),
        hazards: foods.readField('hazards', index),
      },
      person
    ));
}

const getCachedTest = createFoodListCache<RestrictionTest>();

/** Returns a test of whether the food at an index of `foods` may not be suggested to `person`. */
export function getRestrictionTest(foods: FoodList, person: Person): RestrictionTest {
  return getCachedTest(foods, person, () => createRestrictionTest(foods, person));
}

function listIngredientMarks(
  prefix: string,
  ingredients: readonly Ingredient[],
  person: Person
): FoodMark[] {
  const names = ingredients
    .filter((ingredient) => person.excludedIngredients.includes(ingredient))
    .map((ingredient) => INGREDIENT_NAMES[ingredient]);
  return names.length === 0 ? [] : [{ text: `${prefix} ${joinNames(names, 'and')}`, detail: '' }];
}

/** Lists the reasons for which `canSuggestFood` is false. */
export function listRestrictionMarks(food: Food, person: Person): FoodMark[] {
  const hazardMarks = food.hazards
    .filter((hazard) => person.avoidedHazards.includes(hazard))
    .map((hazard) => HAZARD_ADVICE[hazard])
    .map(({ name, reason }) => ({ text: `Avoid: ${name}`, detail: reason }));
  return [
    ...listIngredientMarks('Contains', food.contains, person),
    ...listIngredientMarks('May contain', food.mayContain, person),
    ...hazardMarks,
    ...(person.hiddenGenericIds.has(food.genericId)
      ? [{ text: 'Hidden by you', detail: 'Rankings and swaps leave it out, in every form.' }]
      : []),
  ];
}

/** Returns the reminder that accompanies any exclusion, or null if there is none. */
export function getCheckLabelNote({
  excludedIngredients,
}: Pick<Person, 'excludedIngredients'>): string | null {
  return excludedIngredients.length > 0 ? CHECK_LABEL_NOTE : null;
}
