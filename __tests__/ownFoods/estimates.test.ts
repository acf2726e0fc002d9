import type { FoodRepository } from '@/lib/catalog/foodRepository';
import { getAmount, type FoodProfile } from '@/lib/nutrition/food';
import { borrowEstimates, reconstructSimilarFood } from '@/lib/nutrition/own/borrowEstimates';
import type { EnteredAmounts } from '@/lib/nutrition/own/ownFood';
import { readOwnValue } from '@/lib/nutrition/own/readOwnValue';

import { createOwnFood } from './createOwnFood';
import { openBuiltCatalog } from '../support/builtCatalog';

let catalog: FoodRepository;
let similarFood: FoodProfile;

beforeAll(async () => {
  catalog = await openBuiltCatalog();
  similarFood = (await catalog.get('usda-01088'))!;
});

function fillGaps(amounts: EnteredAmounts) {
  const food = createOwnFood('Skyr', amounts);
  return { ...food, similarFood: borrowEstimates(food, similarFood, catalog.nutrients()) };
}

function readFilledAmount(amounts: EnteredAmounts, nutrientId: string) {
  return readOwnValue(fillGaps(amounts), nutrientId)?.amount;
}

test('a borrowed value is an estimate that names its origin', () => {
  expect(readOwnValue(fillGaps({ protein: 11 }), 'calcium')).toMatchObject({
    amount: getAmount(similarFood, 'calcium'),
    origin: 'estimated',
    note: expect.stringContaining(similarFood.name),
  });
});

test('amino acids are scaled to the protein', () => {
  const expected = (getAmount(similarFood, 'leucine')! * 11) / getAmount(similarFood, 'protein')!;
  expect(readFilledAmount({ protein: 11 }, 'leucine')).toBeCloseTo(expected, 3);
});

test('a fat-free food borrows no fatty acids', () => {
  expect(readFilledAmount({ fat: 0 }, 'saturated-fat')).toBe(0);
});

test('an entered 0 is not a gap', () => {
  expect(readFilledAmount({ calcium: 0 }, 'calcium')).toBe(0);
});

test('sodium that the salt gives is not a gap', () => {
  expect(readFilledAmount({ salt: 1 }, 'sodium')).toBe(400);
});

test('borrowed sugars never exceed the carbohydrate', () => {
  expect(readFilledAmount({ carbohydrate: 1 }, 'sugars')).toBe(1);
});

test('borrowed water never exceeds what the solids leave', () => {
  expect(readFilledAmount({ protein: 80, fat: 5, carbohydrate: 8 }, 'water')).toBeLessThanOrEqual(
    7
  );
});

test('a sum of estimates is an estimate', () => {
  expect(readOwnValue(fillGaps({ protein: 11 }), 'bcaas')?.origin).toBe('estimated');
});

test('estimates are rescaled after the similar food is gone', () => {
  const food = fillGaps({ protein: 10 });
  const standIn = reconstructSimilarFood(food, catalog.nutrients())!;
  const { estimates } = borrowEstimates(
    { ...food, amounts: { protein: 5 } },
    standIn,
    catalog.nutrients()
  );
  expect(estimates.leucine).toBeCloseTo(food.similarFood.estimates.leucine / 2, 3);
});
