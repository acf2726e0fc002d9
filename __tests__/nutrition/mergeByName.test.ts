import fc from 'fast-check';

import { compareFoodNames } from '@/lib/nutrition/assembleFood';
import type { Food } from '@/lib/nutrition/food';
import { createFoodList } from '@/lib/nutrition/foodList';
import { mergeByName } from '@/lib/nutrition/mergeByName';

const nameLists = fc.array(fc.string({ unit: fc.constantFrom(...'aAbİΣ김'), maxLength: 3 }), {
  maxLength: 40,
});

function sortIndexesByName(foods: Food[]) {
  return Int32Array.from([...foods].sort(compareFoodNames), ({ index }) => index);
}

it('gives the order of sorting both lists together', () => {
  const property = fc.property(nameLists, nameLists, (baseNames, addedNames) => {
    const foods = [...baseNames, ...addedNames].map(
      (name, index) => ({ index, id: `food-${index}`, name }) as Food
    );
    const baseIndexes = sortIndexesByName(foods.slice(0, baseNames.length));
    const addedIndexes = Int32Array.from(foods.slice(baseNames.length), ({ index }) => index);

    const mergedIndexes = mergeByName(createFoodList(foods), baseIndexes, addedIndexes);

    expect(mergedIndexes).toEqual(sortIndexesByName(foods));
  });
  fc.assert(property, { seed: 1 });
});
