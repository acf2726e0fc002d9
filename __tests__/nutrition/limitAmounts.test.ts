import { UNKNOWN_LOCALE } from '@/lib/nutrition/parseNumber';
import { formatLimitAmount, parseLimitAmount } from '@/lib/nutrition/ranking/limit';

test('a limit typed in kJ is stored in kcal and displayed as typed', () => {
  const { value } = parseLimitAmount('500', 'kJ', UNKNOWN_LOCALE);
  expect(value).toBeCloseTo(500 / 4.184, 9);
  expect(formatLimitAmount(value!, 'kJ', UNKNOWN_LOCALE)).toBe('500');
});

test('an amount of 1.125 reads back unchanged where the point groups thousands', () => {
  const locale = { decimalSeparator: ',', digitGroupingSeparator: '.' };
  expect(parseLimitAmount(formatLimitAmount(1.125, 'mg', locale), 'mg', locale)).toEqual({
    value: 1.125,
  });
});

test('an amount above the maximum is refused', () => {
  expect(parseLimitAmount('2 kg', 'mg', UNKNOWN_LOCALE).error).toBe(
    'An amount is at most 1,000,000.'
  );
});
