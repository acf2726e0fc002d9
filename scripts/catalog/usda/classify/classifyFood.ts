import type { FoodGroup } from '@/lib/nutrition/food';

import type { UsdaFood } from '../usdaFood';
import type { Family } from './families';
import { getFamily } from './getFamily';
import { getFoodGroup } from './getFoodGroup';
import { getVariantKey } from './getVariantKey';
import { PRODUCE_GROUPS } from './groupCodes';
import { isBranded } from './isBranded';
import { isEveryday } from './isEveryday';
import { isFortified } from './isFortified';
import { isPlant } from './isPlant';
import { normalizeText } from '../wordList';
import { buildDisplayName, type DisplayName } from './naming/buildDisplayName';
import { disambiguateNames } from './naming/disambiguateNames';

export interface FoodClassification {
  title: string;
  subtitle: string;
  group: FoodGroup;
  family: Family;
  variantKey: string;
  isEveryday: boolean;
  isPlant: boolean;
  isFortified: boolean;
  isProduce: boolean;
  isBranded: boolean;
}

type NamedUsdaFood = UsdaFood & DisplayName & { hasBrand: boolean };

function nameFood(food: UsdaFood): NamedUsdaFood {
  const hasBrand = isBranded(food);
  return { ...food, ...buildDisplayName(food.name, food.groupCode, hasBrand), hasBrand };
}

function classifyFood(food: NamedUsdaFood): FoodClassification {
  const { groupCode, name, title, subtitle, values, hasBrand } = food;
  const text = { groupCode, name: normalizeText(name), title: normalizeText(title) };
  const subject = { ...text, family: getFamily(text) };
  return {
    title,
    subtitle,
    group: getFoodGroup(groupCode, name),
    family: subject.family,
    variantKey: getVariantKey(subject),
    isEveryday: isEveryday(subject, hasBrand),
    isPlant: isPlant(subject, values),
    isFortified: isFortified(subject, values),
    isProduce: PRODUCE_GROUPS.includes(groupCode),
    isBranded: hasBrand,
  };
}

/** Classifies every food. The result is keyed by food number. */
export function classifyFoods(foods: readonly UsdaFood[]): Map<string, FoodClassification> {
  const namedFoods = disambiguateNames(foods.map(nameFood));
  return new Map(namedFoods.map((food) => [food.foodNumber, classifyFood(food)]));
}
