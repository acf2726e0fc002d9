import { INGREDIENT_NAMES } from './diets';
import { HAZARD_ADVICE } from './hazardAdvice';
import type { Person } from './person';
import { createPairCache } from '../createPairCache';
import type { Food } from '../food';
import { setFlags } from '../foodIndexes';
import { createAbsenceTest, type Ingredient } from '../foodLabels';
import { passesFieldTests, selectByFields, type FieldTests, type FoodList } from '../foodList';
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

function createSuggestionTests({
  excludedIngredients,
  avoidedHazards,
  hiddenGenericIds,
}: Person): FieldTests {
  return {
    contains: createAbsenceTest(excludedIngredients),
    mayContain: createAbsenceTest(excludedIngredients),
    hazards: createAbsenceTest(avoidedHazards),
    genericId: hiddenGenericIds.size > 0 && ((genericId) => !hiddenGenericIds.has(genericId)),
  };
}

/** Tests whether rankings, swaps and other suggestions may offer `food` to `person`. */
export function canSuggestFood(food: Food, person: Person): boolean {
  return passesFieldTests(food, createSuggestionTests(person));
}

export function hasRestrictions({
  excludedIngredients,
  avoidedHazards,
  hiddenGenericIds,
}: Person): boolean {
  return excludedIngredients.length + avoidedHazards.length + hiddenGenericIds.size > 0;
}

function createRestrictedFlags(foods: FoodList, person: Person): Uint8Array {
  const allowedIndexes = selectByFields(foods, createSuggestionTests(person));
  const flags = new Uint8Array(foods.length).fill(1);
  setFlags(flags, allowedIndexes, 0);
  return flags;
}

const getCachedFlags = createPairCache<Uint8Array>();

/** Has 1 for each of `foods` that may not be suggested. Undefined if `person` has no restriction. */
export function getRestrictedFlags(foods: FoodList, person: Person): Uint8Array | undefined {
  if (!hasRestrictions(person)) return undefined;
  return getCachedFlags(foods, person, () => createRestrictedFlags(foods, person));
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
