import {
  createQuantity,
  formatQuantity,
  formatQuantityRange,
  type Quantity,
} from '@/lib/nutrition/quantity';
import { shortenQuantity } from '@/lib/nutrition/shortenQuantity';

function createAmount(value: number, unit: string): Quantity {
  return { value, unit, significantDigits: 3, isTrace: false };
}

test.each([
  [0.021, 'g', '21 mg'],
  [0.0208, 'g', '20.8 mg'],
  [0.00004, 'g', '40 mcg'],
  [0.078, 'mg', '0.078 mg'],
  [0.01, 'mg', '0.01 mg'],
  [0.009, 'mg', '9 mcg'],
  [0.02, 'mcg', '0.02 mcg'],
  [0.1, 'g', '0.1 g'],
  [0, 'g', '0 g'],
  [0.05, '%', '0.05%'],
])('%d %s is displayed as %s', (value, unit, expected) => {
  expect(formatQuantity(createAmount(value, unit))).toBe(expected);
});

test.each([
  [2.24, 30.6, '2.24–30.6 g'],
  [0.02, 0.05, '20–50 mg'],
  [0.02, 20, '20 mg–20 g'],
  [5, 5, '5 g'],
])('the range from %d g to %d g is displayed as %s', (minimum, maximum, expected) => {
  expect(formatQuantityRange(createAmount(minimum, 'g'), createAmount(maximum, 'g'))).toBe(
    expected
  );
});

test.each([
  [33.92, 'g', '33.9 g'],
  [19.903, 'mg', '19.9 mg'],
  [7744, 'mcg', '7,744 mcg'],
  [0.0208, 'g', '21 mg'],
  [0.00124, 'g', '1.2 mg'],
  [0.00000373, '%', '0.00000373%'],
  [2.43, 'score', '2.43'],
])('a list displays %d %s as %s', (value, unit, expected) => {
  const quantity = { ...createAmount(value, unit), significantDigits: 6 };
  expect(formatQuantity(shortenQuantity(quantity))).toBe(expected);
});

test.each([
  [0.177, 'dha', '177 mg'],
  [0.0005, 'dha', '0.5 mg'],
  [1.24, 'dha', '1.24 g'],
  [0.177, 'fiber', '0.177 g'],
])('%d g of %s is displayed as %s', (value, id, expected) => {
  const quantity = createQuantity(value, { id, unit: 'g', derivation: null }, 'serving', 'kcal');
  expect(formatQuantity(quantity)).toBe(expected);
});
