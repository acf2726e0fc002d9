import type { FoodList } from '../foodList';
import { createOmission, type Omission } from './omissions';
import type { Food } from '../food';
import type { Person } from '../person/person';
import { joinMarks, listRestrictionMarks } from '../person/restrictions';

/** Returns one omission for the foods that may not be suggested to `person`, if there are any. */
export function listRestrictedOmissions(
  foods: FoodList,
  restrictedIndexes: readonly number[],
  person: Person
): Omission[] {
  if (restrictedIndexes.length === 0) return [];
  const genericIds = foods.getField('genericId');
  const describeFood = (food: Food): string => joinMarks(listRestrictionMarks(food, person));
  const texts = restrictedIndexes.every((index) => person.hiddenGenericIds.has(genericIds[index]))
    ? { summary: 'hidden by you', explanation: 'Open one to show it again.' }
    : {
        summary: 'hidden for this person',
        explanation:
          'The profile’s exclusions, or health advice for its age or pregnancy, rule these out. No filter brings them back.',
      };
  return [createOmission(foods, restrictedIndexes, { ...texts, describeFood })];
}
