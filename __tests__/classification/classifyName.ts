import {
  classifyFoods,
  type FoodClassification,
} from '@/scripts/catalog/usda/classify/classifyFood';

import { createUsdaFood } from '../servings/createUsdaFood';

/** Classifies one food, given amounts per 100 g by nutrient id. */
export function classifyName(
  groupCode: string,
  name: string,
  amounts: Record<string, number> = {}
): FoodClassification {
  const [classification] = classifyFoods([createUsdaFood(groupCode, name, amounts)]).values();
  return classification;
}
