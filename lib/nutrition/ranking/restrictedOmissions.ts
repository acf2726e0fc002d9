import type { Omission } from './omissions';
import type { Food } from '../food';
import type { Person } from '../person/person';
import { joinMarks, listRestrictionMarks } from '../person/restrictions';

/** Returns one omission for the `foods` that may not be suggested to `person`, if there are any. */
export function listRestrictedOmissions(foods: readonly Food[], person: Person): Omission[] {
  if (foods.length === 0) return [];
  const describeFood = (food: Food): string => joinMarks(listRestrictionMarks(food, person));
  const texts = foods.every((food) => person.hiddenGenericIds.has(food.genericId))
    ? { summary: 'hidden by you', explanation: 'Open one to show it again.' }
    : {
        summary: 'hidden for this person',
        explanation:
          'The profile’s exclusions, or health advice for its age or pregnancy, rule these out. No filter brings them back.',
      };
  return [{ ...texts, foods, describeFood }];
}
