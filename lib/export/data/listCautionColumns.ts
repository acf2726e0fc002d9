import type { Food } from '@/lib/nutrition/food';
import type { Person } from '@/lib/nutrition/person/person';
import { joinMarks, type FoodMark } from '@/lib/nutrition/person/restrictions';

import type { DataColumn } from './dataRequest';

/** Returns the column of each food's marks, which a file for the default person does not have. */
export function listCautionColumns(
  person: Person,
  listMarks: (food: Food) => readonly FoodMark[]
): DataColumn[] {
  if (person.origin === 'default') return [];
  return [{ name: 'cautions', getCell: ({ food }) => joinMarks(listMarks(food)) }];
}
