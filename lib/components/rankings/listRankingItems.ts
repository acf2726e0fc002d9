import type { Ranking } from '@/lib/nutrition/ranking/ranking';

/** A row is only its position in the ranking, so that a long list allocates no objects. */
export type RankingItem = number | 'partial-heading';

export function listRankingItems({
  rowCount,
  firstPosition,
  partialPosition,
}: Ranking): RankingItem[] {
  const items: RankingItem[] = [];
  for (let position = firstPosition; position < rowCount; position++) {
    if (position === partialPosition) items.push('partial-heading');
    items.push(position);
  }
  return items;
}
