import type { FoodIndexes } from '../foodIndexes';
import type { FoodList } from '../foodList';
import { createOmission, type Omission } from './omissions';
import type { Food } from '../food';
import type { MarkReader } from '../person/foodMarks';
import type { Person } from '../person/person';
import { joinMarks, listRestrictionMarks } from '../person/restrictions';

/** Returns one omission for the foods that may not be suggested to `person`, if there are any. */
export function listRestrictedOmissions(
  foods: FoodList,
  restrictedIndexes: FoodIndexes,
  person: Person
): Omission[] {
  if (restrictedIndexes.length === 0) return [];
  const describeFood = (food: Food): string => joinMarks(listRestrictionMarks(food, person));
  const texts = restrictedIndexes.every((index) =>
    person.hiddenGenericIds.has(foods.getField('genericId').readValue(index))
  )
    ? { summary: 'hidden by you', explanation: 'Open one to show it again.' }
    : {
        summary: 'hidden for this person',
        shortSummary: 'hidden',
        explanation:
          'The profile’s exclusions, or health advice for its age or pregnancy, rule these out. No filter brings them back.',
      };
  return [createOmission(foods, restrictedIndexes, { ...texts, describeFood })];
}

/** Returns one omission for the foods whose serving passes a daily maximum, if there are any. */
export function listExcessOmissions(
  foods: FoodList,
  excessIndexes: FoodIndexes,
  readMarks: MarkReader
): Omission[] {
  if (excessIndexes.length === 0) return [];
  return [
    createOmission(foods, excessIndexes, {
      summary: 'over a daily limit',
      shortSummary: 'over a limit',
      explanation:
        'One serving of these passes an upper level or a limit, so they are not for every day. “All foods” ranks them.',
      describeFood: (food) => joinMarks(readMarks(food.index)),
    }),
  ];
}
