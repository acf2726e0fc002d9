import type { Nutrient } from '@/lib/nutrition/nutrient';

import { splitQuery } from './matching/compileQuery';
import { createNameSearch } from './nameSearch';
import type { FoodSearchResult } from './searchFoods';
import { splitWords } from './words';

/** A query that asks for a ranking, such as "iron" or "foods low in sodium". */
export interface NutrientRequest {
  nutrient: Nutrient;
  isLowestFirst: boolean;
}

const LOW_WORDS = splitWords('low lower lowest least less fewest without no 적은 낮은 없는');
const QUESTION_WORDS = splitWords(`
  food foods high higher highest rich richest most more best good great top source sources lots lot
  in of with for the what which that is are has have contain contains containing to eat get list diet
  많은 높은 풍부한 함유 음식 식품`);
/** A Korean subject particle, as in "칼슘이 많은 음식", or the prefix for high or low in "고단백". */
const KOREAN_AFFIX = /[이가]$|^[고저]/;

/** Returns a function that reads a query, whose foods are `foodResult`, as a request for a ranking. */
export function createNutrientSearch(
  nutrients: readonly Nutrient[]
): (query: string, foodResult: FoodSearchResult) => NutrientRequest | null {
  const searchNames = createNameSearch(nutrients);

  return (query, foodResult) => {
    const hasFoodMatch = foodResult.matches.length > 0 && foodResult.correctedQuery === null;
    const words = splitQuery(query);
    const name = words
      .filter((word) => !QUESTION_WORDS.includes(word) && !LOW_WORDS.includes(word))
      .join(' ')
      .normalize('NFC')
      .replace(/^vit |^(?=[bdk] ?\d+$)/, 'vitamin ');
    // "Vitamin" alone would equal "Vitamin A", whose letter is a stop word.
    if (name === '' || /^(vitamins?|[a-z]{1,2})$/.test(name)) return null;
    const result = [...new Set([name, name.replace(KOREAN_AFFIX, '')])]
      .map(searchNames)
      .find(({ isExact, isCorrected }) => isExact && !(isCorrected && hasFoodMatch));
    if (!result) return null;
    const isLowestFirst = name.startsWith('저') || words.some((word) => LOW_WORDS.includes(word));
    return { nutrient: result.items[0], isLowestFirst };
  };
}
