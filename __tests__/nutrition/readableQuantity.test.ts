import { getReadableQuantity } from '@/lib/nutrition/getReadableQuantity';
import { formatQuantity } from '@/lib/nutrition/quantity';

test.each([
  [0.0208, 'g', '21 mg'],
  [0.1, 'g', '0.1 g'],
  [0.045, 'mg', '45 mcg'],
  [0.00002, 'g', '20 mcg'],
  [0.02, 'mcg', '0.02 mcg'],
  [0, 'g', '0 g'],
  [0.05, '%', '0.05%'],
])('%d %s is displayed as %s', (value, unit, expected) => {
  const quantity = { value, unit, significantDigits: 3, isTrace: false };
  expect(formatQuantity(getReadableQuantity(quantity))).toBe(expected);
});
