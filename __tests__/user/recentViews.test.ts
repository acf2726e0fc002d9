import { prependRecentView, type RecentView } from '@/lib/user/records/recentViewKind';
import { sortRecords } from '@/lib/user/userData';

import { createTimestamp } from './userRecords';

/** Views each food at its minute, and returns the food codes in their stored order. */
function listAfterViews(entries: [foodCode: number, minute: number][]): number[] {
  let views: RecentView[] = [];
  for (const [foodCode, minute] of entries) {
    const view = { foodId: `usda-${foodCode}`, viewedAt: createTimestamp(minute) };
    views = sortRecords('recentViews', prependRecentView(views, view));
  }
  return views.map(({ foodId }) => Number(foodId.replace('usda-', '')));
}

const TWENTY_FIVE_VIEWS = Array.from({ length: 25 }, (_, index): [number, number] => [
  index,
  index,
]);

test('the last 20 views are kept, newest first', () => {
  const expectedCodes = Array.from({ length: 20 }, (_, index) => 24 - index);
  expect(listAfterViews(TWENTY_FIVE_VIEWS)).toEqual(expectedCodes);
});

test('a food that is viewed again moves to the front', () => {
  expect(
    listAfterViews([
      [1, 1],
      [2, 2],
      [1, 3],
    ])
  ).toEqual([1, 2]);
});

test('views after the clock goes back lead a full list', () => {
  const codes = listAfterViews([...TWENTY_FIVE_VIEWS, [100, -60], [101, -59]]);
  expect(codes.slice(0, 4)).toEqual([101, 100, 24, 23]);
});
