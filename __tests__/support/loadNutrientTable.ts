import type { FoodRepository } from '@/lib/catalog/foodRepository';
import { createNutrientTable } from '@/lib/nutrition/detail/nutrientTable';
import { DEFAULT_PERSON } from '@/lib/nutrition/person/person';

/** The portion is the food's serving unless `grams` is given. */
export async function loadNutrientTable(
  catalog: FoodRepository,
  foodId: string,
  grams?: number,
  person = DEFAULT_PERSON
) {
  const food = (await catalog.get(foodId))!;
  return createNutrientTable(food, grams === undefined ? food.serving : { label: null, grams }, {
    nutrients: catalog.nutrients(),
    person,
    energyUnit: 'kcal',
  });
}
