import type { Food } from '@/lib/nutrition/food';
import { normalizeText } from '@/lib/search/normalizeText';

/** Returns the rows of the search_index table. */
export function buildSearchIndex(
  foods: readonly (Food & {
    aliasList: readonly string[];
    isBranded: boolean;
    isSurveyFood: boolean;
  })[]
): Map<string, string> {
  const texts = foods.map((food) =>
    normalizeText([food.name, food.title, food.localName ?? '', ...food.aliasList].join(' '))
  );
  return new Map([['texts', texts.join('\n')]]);
}
