import type { Food } from '../food';
import type { Nutrient } from '../nutrient';
import { getNutrientName, uncapitalizeName } from '../nutrientNames';
import { createWordMatchers } from './nameFilter';
import type { Ranking } from './ranking';
import type { RankingResult } from './rankingResult';

/** Lists the foods left out as not measured whose names have all of `words`, in name order. */
export function listUnmeasuredFoods({ foods, unmeasuredIndexes }: Ranking, words: string): Food[] {
  const indexes = new Set(unmeasuredIndexes);
  const matchers = createWordMatchers(words);
  return foods.filter(
    (food) => indexes.has(food.index) && matchers.every((hasWord) => hasWord(food))
  );
}

/** Returns text such as "leucine or sodium". */
export function describeMissingInputs(
  { subject, view }: RankingResult,
  nutrients: readonly Nutrient[]
): string {
  const limitIds = view.limits.map((limit) => limit.nutrientId);
  const ids = new Set(subject.kind === 'nutrient' ? [subject.id, ...limitIds] : limitIds);
  const names = [...ids].map((id) => uncapitalizeName(getNutrientName(nutrients, id)));
  if (subject.kind === 'score') names.push('a nutrient that the score needs');
  return names.join(' or ');
}
