import type { Food } from '@/lib/nutrition/food';

/** A source code with an optional table id, such as "1123" or "usda-01123". */
const FOOD_NUMBER = /^([a-z]*)[ -]?(\d+)$/;

/** Finds foods by id, by source code with or without its leading zeros, or by full source name. */
export function findByIdentifier(foods: readonly Food[], query: string): Food[] {
  const text = query.toLowerCase();
  // Without punctuation, a source name such as "Milk" means the generic food.
  if (/[,(]/.test(text)) {
    return foods.filter(
      ({ name, localName }) =>
        localName === query || (name.length === text.length && name.toLowerCase() === text)
    );
  }
  const match = FOOD_NUMBER.exec(text);
  if (match === null) return [];
  const [, tableId, digits] = match;
  return foods.filter(
    (food) =>
      (tableId === '' || food.tableId === tableId) &&
      food.sourceCode === digits.padStart(food.sourceCode.length, '0')
  );
}
