import { parsePortionGrams } from '@/lib/nutrition/detail/portion';
import { parseAmount } from '@/lib/nutrition/parseAmount';
import { formatLimitAmount, parseLimitAmount } from '@/lib/nutrition/ranking/limit';

test.each([
  ['1.5', 1.5],
  ['1,5', 1.5],
  [',5', 0.5],
  ['0', 0],
  ['0,125', 0.125],
  [' 140 MG ', 140],
  ['1,234.5', 1234.5],
  ['1.234,5', 1234.5],
  ['1 500', 1500],
  ['１２', 12],
])('"%s" is read as %d', (text, value) => {
  expect(parseAmount(text, 'mg')).toEqual({ value });
});

test.each(['', '.', 'abc', '-1', '1e3', '0x10', 'Infinity', '1.2.3', '1/2', '1 5', '5 g'])(
  '"%s" is not an amount in mg',
  (text) => {
    expect(parseAmount(text, 'mg')).toEqual({ error: expect.any(String) });
  }
);

test.each(['1,500', '1.500'])('"%s" is refused with both of its readings', (text) => {
  expect(parseAmount(text, 'mg').error).toContain('1500 or 1.5');
});

test.each(['0', '10001', '5 mg', '5 kg'])('"%s" is not a portion', (text) => {
  expect(parsePortionGrams(text)).toEqual({ error: expect.any(String) });
});

test('a limit that overflows a double is refused', () => {
  expect(parseLimitAmount('9'.repeat(400), 'mg')).toEqual({ error: expect.any(String) });
});

test('a limit typed in kJ is stored in kcal and displayed as typed', () => {
  const { value } = parseLimitAmount('500', 'kJ');
  expect(value).toBeCloseTo(500 / 4.184, 9);
  expect(formatLimitAmount(value!, 'kJ')).toBe('500');
});
