import type { Food } from '@/lib/nutrition/food';

import type { FoodMatch } from '../matching/matchFoods';
import { splitWords } from '../words';

/** Names a dish that is cooked from a canned food, often with fat. */
const DISH_FROM_CAN = /\bfrom canned\b/i;

function isUncooked({ formTags }: Food): boolean {
  if (formTags.includes('cooked')) return false;
  return formTags.includes('raw') || formTags.includes('unprepared');
}

/** Counts the words that only one of the two foods' subtitles has. */
function countDifferentWords(first: Food, second: Food): number {
  const firstWords = new Set(splitWords(first.subtitle));
  const secondWords = new Set(splitWords(second.subtitle));
  const sharedCount = [...firstWords].filter((word) => secondWords.has(word)).length;
  return firstWords.size + secondWords.size - 2 * sharedCount;
}

/**
 * Recipes give weights before cooking, whereas Search prefers a food as it is eaten. For a cooked
 * match, this finds the uncooked form that is most like it.
 */
export function findUncookedForm({ food, listForms }: FoodMatch): Food | undefined {
  if (!food.formTags.includes('cooked')) return undefined;
  const getOddity = ({ formTags, tableId }: Food): number =>
    2 * Number(formTags.includes('unusual')) + Number(tableId !== food.tableId);
  return listForms()
    .filter(isUncooked)
    .sort(
      (a, b) =>
        getOddity(a) - getOddity(b) || countDifferentWords(a, food) - countDifferentWords(b, food)
    )
    .at(0);
}

/** Finds the form that leaves the can. */
export function findCannedForm({ food, listForms }: FoodMatch): Food | undefined {
  return [food, ...listForms()].find(
    ({ formTags, name }) => formTags.includes('canned') && !DISH_FROM_CAN.test(name)
  );
}
