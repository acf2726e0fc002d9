import { FOOD_GROUP_LABELS, type FoodGroup } from '@/lib/nutrition/food';

import type { UsdaFood } from '../usdaFood';
import { getFoodGroup } from './getFoodGroup';

export interface FoodClassification {
  title: string;
  subtitle: string;
  group: FoodGroup;
  family: string;
  variantKey: string;
  isEveryday: boolean;
  isPlant: boolean;
  isFortified: boolean;
  isProduce: boolean;
  isBranded: boolean;
}

function classifyFood(food: UsdaFood): FoodClassification {
  const [title, ...details] = food.name.split(', ');
  const group = getFoodGroup(food.groupCode, food.name);
  const isBranded = Boolean(food.manufacturer) || /\b(?!USDA)[A-Z]{3,}/.test(food.name);
  return {
    title,
    subtitle: details.join(', '),
    group,
    family: FOOD_GROUP_LABELS[group],
    variantKey: title.toLowerCase(),
    isEveryday: food.isSurveyFood && !isBranded,
    isPlant: ['vegetable', 'fruit', 'nut'].includes(group),
    isFortified: /\b(fortified|enriched)/i.test(food.name),
    isProduce: ['0900', '1100'].includes(food.groupCode),
    isBranded,
  };
}

/** Classifies every food. The result is keyed by food number. */
export function classifyFoods(foods: readonly UsdaFood[]): Map<string, FoodClassification> {
  return new Map(foods.map((food) => [food.foodNumber, classifyFood(food)]));
}
