import { formatLimitAmount, parseLimitAmount } from '@/lib/nutrition/ranking/limit';

test('a limit typed in kJ is stored in kcal and displayed as typed', () => {
  const { value } = parseLimitAmount('500', 'kJ');
  expect(value).toBeCloseTo(500 / 4.184, 9);
  expect(formatLimitAmount(value!, 'kJ')).toBe('500');
});
