import fc from 'fast-check';

import { createIndexRange } from '@/lib/nutrition/foodIndexes';
import {
  createSortedList,
  TOP_ROW_COUNT,
  type SortedList,
} from '@/lib/nutrition/ranking/sortedList';

import { roundToTieDigits, valueArbitrary } from './valueArbitrary';

const valuesArbitrary = fc.array(valueArbitrary, { maxLength: 4 * TOP_ROW_COUNT, size: 'max' });

describe.each(['asc', 'desc'] as const)('in %s order', (order) => {
  function assertForLists(check: (list: SortedList, values: number[]) => void) {
    const property = fc.property(valuesArbitrary, (values) =>
      check(
        createSortedList(createIndexRange(values.length), Float64Array.from(values), order),
        values
      )
    );
    fc.assert(property, { seed: 1, numRuns: 300 });
  }

  test('each position has the food that the full sort puts there', () => {
    assertForLists(({ getFoodIndex, listFoodIndexes }, values) => {
      expect(values.map((_, position) => getFoodIndex(position))).toEqual(listFoodIndexes());
    });
  });

  test('each rank is that of the first row with the same nine digits', () => {
    assertForLists(({ getRank, listFoodIndexes }, values) => {
      const sortedValues = listFoodIndexes().map((index) => roundToTieDigits(values[index]));
      const expectedRanks = sortedValues.map((value) => sortedValues.indexOf(value) + 1);
      expect(values.map((_, position) => getRank(position))).toEqual(expectedRanks);
    });
  });

  test('the value range spans all rows', () => {
    assertForLists(({ valueRange: { minimum, maximum } }, values) => {
      expect(minimum === Math.min(...values) && maximum === Math.max(...values)).toBe(true);
    });
  });

  test('a leading tie can be longer than the top rows', () => {
    const tieCount = 3 * TOP_ROW_COUNT;
    const values = new Float64Array(tieCount + 1).fill(order === 'asc' ? -1 : 1, 1);
    const list = createSortedList(createIndexRange(values.length), values, order);
    expect(list.leadingTieCount).toBe(tieCount);
  });
});
