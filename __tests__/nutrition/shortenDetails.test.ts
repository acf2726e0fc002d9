import { shortenDetails } from '@/lib/components/common/shortenDetails';

test.each([
  [50, '1 cup · Boiled (hot, wet), unsalted · Vegetables'],
  [40, '1 cup · Boiled (hot, wet) · Vegetables'],
  [30, '1 cup · Boiled (hot, wet)'],
  [10, '1 cup · Boiled (hot, wet)'],
])('details within %d characters read "%s"', (maxLength, expectedText) => {
  const food = { subtitle: 'Boiled (hot, wet), unsalted', group: 'vegetable' } as const;
  expect(shortenDetails(food, '1 cup', maxLength)).toBe(expectedText);
});
