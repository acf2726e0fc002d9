import type { FoodRepository } from '@/lib/catalog/foodRepository';
import { DAILY_VALUE_TARGETS } from '@/lib/nutrition/dailyValues';
import { createNutrientTable } from '@/lib/nutrition/detail/nutrientTable';

/** The portion is the food's serving unless `grams` is given. */
export async function loadNutrientTable(catalog: FoodRepository, foodId: string, grams?: number) {
  const food = (await catalog.get(foodId))!;
  return createNutrientTable(food, grams === undefined ? food.serving : { label: null, grams }, {
    nutrients: catalog.nutrients(),
    targets: DAILY_VALUE_TARGETS,
    energyUnit: 'kcal',
  });
}
