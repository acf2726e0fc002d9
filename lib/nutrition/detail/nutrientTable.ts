import { isBasisAllowed } from '../basis';
import { getDailyValuePercent } from '../dailyValues';
import type { FoodProfile } from '../food';
import { isAtLeast } from '../numbers';
import type { Nutrient } from '../nutrient';
import { getFoodQuantity, scaleQuantity, type Quantity } from '../quantity';
import type { EnergyUnit } from '../units';

export const OVER_100_PERCENT_NOTE =
  'The source measures and rounds water and each nutrient separately, so a dry-matter value can ' +
  'pass 100%. Pith shows the calculation as it is.';

export interface NutrientTableRow {
  nutrient: Nutrient;
  /** Null if the nutrient is not measured. */
  per100g: Quantity | null;
  dryMatter: Quantity | null;
  portion: Quantity | null;
  /** The portion's percentage of the Daily Value, if the nutrient has one. */
  dailyValuePercent: number | null;
}

export function createNutrientTableRow(
  food: FoodProfile,
  nutrient: Nutrient,
  portionGrams: number,
  energyUnit: EnergyUnit
): NutrientTableRow {
  const per100g = getFoodQuantity(food, nutrient, 'eaten', energyUnit);
  const portion = per100g && scaleQuantity(per100g, portionGrams);
  return {
    nutrient,
    per100g,
    dryMatter: isBasisAllowed(nutrient.id, 'dry')
      ? getFoodQuantity(food, nutrient, 'dry', energyUnit)
      : null,
    portion,
    dailyValuePercent: portion && getDailyValuePercent(nutrient.id, portion.value),
  };
}

export function exceedsDryMatter({ dryMatter }: NutrientTableRow): boolean {
  return dryMatter?.unit === '%' && !isAtLeast(100, dryMatter.value);
}
