import type { Ranking } from '@/lib/nutrition/ranking/ranking';

/** A row is only its position in the ranking, so that a long list allocates no objects. */
export type RankingItem = number | { formIndex: number } | 'partial-heading';

/** Lists the displayed rows, with the further forms of the variant groups in `expandedGroups`. */
export function listRankingItems(
  ranking: Ranking,
  expandedGroups: readonly number[]
): RankingItem[] {
  const { foods, foodIndexes, formsByGroup, firstPosition, partialPosition } = ranking;
  const items: RankingItem[] = [];
  for (let position = firstPosition; position < foodIndexes.length; position++) {
    if (position === partialPosition) items.push('partial-heading');
    items.push(position);
    if (expandedGroups.length === 0) continue;

    const { variantGroup } = foods[foodIndexes[position]];
    const forms = expandedGroups.includes(variantGroup)
      ? formsByGroup.get(variantGroup)
      : undefined;
    forms?.slice(1).forEach((formIndex) => items.push({ formIndex }));
  }
  return items;
}
