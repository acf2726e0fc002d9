import { FOOD_GROUP_LABELS, type Food } from '@/lib/nutrition/food';
import { joinDetails } from '@/lib/nutrition/joinDetails';

import { measureLength } from './captionLength';

/** A comma inside parentheses does not end a clause. */
const CLAUSE_SEPARATOR = /, (?![^(]*\))/;

/**
 * Joins `note`, the food's subtitle and its group within `maxLength` characters if it can. It drops
 * the subtitle's later clauses first, and then the group, which the icon's colour also shows.
 */
export function shortenDetails(
  { subtitle, group }: Pick<Food, 'subtitle' | 'group'>,
  note: string,
  maxLength: number
): string {
  const clauses = subtitle.split(CLAUSE_SEPARATOR);
  for (let count = clauses.length; count > 0; count--) {
    const text = joinDetails([note, clauses.slice(0, count).join(', '), FOOD_GROUP_LABELS[group]]);
    if (measureLength(text) <= maxLength) return text;
  }
  return joinDetails([note, clauses[0]]);
}
