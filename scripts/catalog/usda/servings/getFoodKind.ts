import type { FoodKind } from '../../referenceAmounts';
import { findRule } from '../foodCondition';
import type { UsdaFood } from '../usdaFood';
import { DAIRY_KINDS, FAT_KINDS, MEAT_KINDS, SAUSAGE_KINDS, SEAFOOD_KINDS } from './animalKinds';
import { BAKERY_KINDS, CEREAL_KINDS, GRAIN_KINDS, SNACK_KINDS } from './grainKinds';
import type { KindTable } from './kindTable';
import { parseMeasure } from './parseMeasure';
import { FRUIT_KINDS, LEGUME_KINDS, NUT_KINDS, SPICE_KINDS, VEGETABLE_KINDS } from './plantKinds';
import {
  BABY_FOOD_KINDS,
  INDIGENOUS_FOOD_KINDS,
  MEAL_KINDS,
  SOUP_AND_SAUCE_KINDS,
} from './preparedKinds';
import { BEVERAGE_KINDS, SWEET_KINDS } from './sweetAndDrinkKinds';

const TABLES_BY_GROUP: Readonly<Record<string, KindTable | undefined>> = {
  '0100': DAIRY_KINDS,
  '0200': SPICE_KINDS,
  '0300': BABY_FOOD_KINDS,
  '0400': FAT_KINDS,
  '0500': MEAT_KINDS,
  '0600': SOUP_AND_SAUCE_KINDS,
  '0700': SAUSAGE_KINDS,
  '0800': CEREAL_KINDS,
  '0900': FRUIT_KINDS,
  '1000': MEAT_KINDS,
  '1100': VEGETABLE_KINDS,
  '1200': NUT_KINDS,
  '1300': MEAT_KINDS,
  '1400': BEVERAGE_KINDS,
  '1500': SEAFOOD_KINDS,
  '1600': LEGUME_KINDS,
  '1700': MEAT_KINDS,
  '1800': BAKERY_KINDS,
  '1900': SWEET_KINDS,
  '2000': GRAIN_KINDS,
  '2100': MEAL_KINDS,
  '2200': MEAL_KINDS,
  '2500': SNACK_KINDS,
  '3500': INDIGENOUS_FOOD_KINDS,
  '3600': MEAL_KINDS,
};

const PUFFED_CEREAL_MAX_CUP_GRAMS = 20;
const DENSE_CEREAL_MIN_CUP_GRAMS = 43;
const HIGH_FIBER_CEREAL_MIN_FIBER_GRAMS = 28;

/** FDA classifies ready-to-eat cereals by fiber content and by the weight of a cup. */
function getCerealKind(food: UsdaFood): FoodKind {
  const fiber = food.values.get('fiber');
  if (fiber && fiber.amount >= HIGH_FIBER_CEREAL_MIN_FIBER_GRAMS) return 'breakfastCereal';

  const cup = food.measures.map(parseMeasure).find((unit) => unit?.name === 'cup');
  if (!cup) return 'breakfastCereal';
  if (cup.grams < PUFFED_CEREAL_MAX_CUP_GRAMS) return 'puffedCereal';
  return cup.grams < DENSE_CEREAL_MIN_CUP_GRAMS ? 'breakfastCereal' : 'denseCereal';
}

/** Returns the key of the reference amount that applies to `food`. */
export function getFoodKind(food: UsdaFood): FoodKind {
  const table = TABLES_BY_GROUP[food.groupCode];
  if (!table) {
    throw new Error(`Food ${food.foodNumber} has unknown groupCode "${food.groupCode}"`);
  }
  const kind = findRule(food, table.rules)?.kind ?? table.defaultKind;
  return kind === 'breakfastCereal' ? getCerealKind(food) : kind;
}
