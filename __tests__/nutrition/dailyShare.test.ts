import { describeDailyShare, getDailyShare } from '@/lib/nutrition/dailyShare';
import { DAILY_VALUE_TARGETS } from '@/lib/nutrition/dailyValues';

function describeShare(nutrientId: string, amounts: Record<string, number>): string | null {
  const share = getDailyShare(DAILY_VALUE_TARGETS, nutrientId, 100, (id) =>
    id in amounts ? { amount: amounts[id] } : undefined
  );
  return share && describeDailyShare(share);
}

test.each([
  [2.71, '15% of your day'],
  [0.1, '<1% of your day'],
  [0, '0% of your day'],
])('%d mg of iron is %s', (iron, expected) => {
  expect(describeShare('iron', { iron })).toBe(expected);
});

test('sodium is measured against a ceiling', () => {
  expect(describeShare('sodium', { sodium: 1150 })).toBe('50% of your daily limit');
});

test.each(['niacin', 'niacin-equivalents'])('the share of %s counts equivalents', (id) => {
  expect(describeShare(id, { niacin: 4, 'niacin-equivalents': 8 })).toBe('50% of your day');
});

test('niacin without equivalents gives a lower bound', () => {
  expect(describeShare('niacin', { niacin: 4 })).toBe('25%+ of your day');
});

test('an unmeasured nutrient has no share', () => {
  expect(describeShare('iron', {})).toBeNull();
});

test('a nutrient without a target has no share', () => {
  expect(describeShare('leucine', { leucine: 2 })).toBeNull();
});
