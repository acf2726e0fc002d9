import type { Serving } from '@/lib/nutrition/food';

import { REFERENCE_AMOUNTS } from '../../referenceAmounts';
import type { UsdaFood } from '../usdaFood';
import { fitServing } from './fitServing';
import { getFoodKind } from './getFoodKind';
import { PREFERRED_MEASURES } from './preferredMeasures';

/** Returns the household measure that fits the food's reference amount, else that amount. */
export function chooseServing(food: UsdaFood): Serving {
  const kind = getFoodKind(food);
  return fitServing(food.measures, REFERENCE_AMOUNTS[kind], PREFERRED_MEASURES[kind]);
}
