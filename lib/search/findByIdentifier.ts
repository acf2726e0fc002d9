import type { Food } from '@/lib/nutrition/food';
import { filterFoods, type FoodList } from '@/lib/nutrition/foodList';

/** A source code with an optional table id, such as "1123" or "usda-01123". */
const FOOD_NUMBER = /^([a-z]*)[ -]?(\d+)$/;

/** Finds foods by id, by source code with or without its leading zeros, or by full source name. */
export function findByIdentifier(foods: FoodList, query: string): Food[] {
  const text = query.toLowerCase();
  // Without punctuation, a source name such as "Milk" means the generic food.
  if (/[,(]/.test(text)) {
    const isName = (name: string): boolean =>
      name.length === text.length && name.toLowerCase() === text;
    const namedFoods = new Set([
      ...filterFoods(foods, { name: isName }),
      ...filterFoods(foods, { localName: (localName) => localName === query }),
    ]);
    return [...namedFoods].sort((first, second) => first.index - second.index);
  }
  const match = FOOD_NUMBER.exec(text);
  if (match === null) return [];
  const [, tableId, digits] = match;
  const numberedFoods = filterFoods(foods, {
    sourceCode: (code) => code === digits.padStart(code.length, '0'),
  });
  return numberedFoods.filter((food) => tableId === '' || food.tableId === tableId);
}
