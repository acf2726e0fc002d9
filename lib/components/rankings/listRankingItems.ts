import type { Ranking } from '@/lib/nutrition/ranking/ranking';

/** A row is only its position in the ranking, so that a long list allocates no objects. */
export type RankingItem = number | 'partial-heading';

export function listRankingItems(
  { rowCount, firstPosition, partialPosition }: Ranking,
  maxCount: number
): RankingItem[] {
  const items: RankingItem[] = [];
  const endPosition = Math.min(rowCount, firstPosition + maxCount);
  for (let position = firstPosition; position < endPosition; position++) {
    if (position === partialPosition) items.push('partial-heading');
    items.push(position);
  }
  return items.length > maxCount ? items.slice(0, maxCount) : items;
}
