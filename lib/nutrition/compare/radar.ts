import { loadBasisColumn } from '../basisColumn';
import type { ColumnSource } from '../column';
import { computeQuantile } from '../computeQuantile';
import type { FoodProfile } from '../food';
import type { Nutrient } from '../nutrient';
import { getFoodQuantity, type Quantity } from '../quantity';
import type { EnergyUnit } from '../units';
import type { CompareBasis, Slot } from './compareView';

const SCALE_QUANTILE = 0.95;

export const RADAR_SCALE_NOTE =
  'The rim is the 95th percentile of all foods. An arrow marks a value beyond it.';

export interface RadarValue {
  quantity: Quantity;
  /** The value ÷ the axis's 95th percentile, capped at 1. */
  fraction: number;
  isCapped: boolean;
}

export interface RadarAxis {
  nutrient: Nutrient;
  /** Null where the food has no value on this basis. */
  values: Record<Slot, RadarValue | null>;
}

export function loadRadarAxes(
  source: ColumnSource,
  foods: Record<Slot, FoodProfile>,
  basis: CompareBasis,
  energyUnit: EnergyUnit
): Promise<RadarAxis[]> {
  async function loadAxis(nutrient: Nutrient): Promise<RadarAxis> {
    const { values } = await loadBasisColumn(source, nutrient.id, basis);
    const scale = computeQuantile(values, SCALE_QUANTILE);

    function getRadarValue(food: FoodProfile): RadarValue | null {
      const quantity = getFoodQuantity(food, nutrient, basis, energyUnit);
      if (!quantity) return null;
      const value = values[food.index];
      const fraction = value === 0 ? 0 : Math.min(1, value / scale);
      return { quantity, fraction, isCapped: value > scale };
    }

    return { nutrient, values: { A: getRadarValue(foods.A), B: getRadarValue(foods.B) } };
  }

  const axisNutrients = source.nutrients().filter((nutrient) => nutrient.isRadarAxis);
  return Promise.all(axisNutrients.map(loadAxis));
}
