import type { Nutrient } from '../nutrient';
import { getNutrientName, uncapitalizeName } from '../nutrientNames';
import type { RankingResult } from './rankingResult';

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
