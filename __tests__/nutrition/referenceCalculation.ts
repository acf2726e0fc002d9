/** Plain calculations on the catalog's SQL rows. This file imports nothing from lib/nutrition. */
import { queryCatalog } from '../support/queryCatalog';

export const ALL_BASES = ['eaten', 'dry', 'kcal', 'serving'] as const;

const UNIT_FACTORS: Record<string, number> = { g: 1, mg: 0.001, mcg: 0.000001, kcal: 1 };

export interface FoodRow {
  id: string;
  moisture_g: number | null;
  energy_kcal: number | null;
  serving_g: number;
}

export function readFoodRows(): Promise<FoodRow[]> {
  return queryCatalog(
    'SELECT id, moisture_g, energy_kcal, serving_g FROM food ORDER BY lower(name), id'
  );
}

/** Returns the amounts per 100 g by food id. */
export async function readAmounts(nutrientId: string): Promise<Map<string, number>> {
  const [{ entries }] = await queryCatalog<{ entries: string }>(
    `SELECT json_group_array(json_array(food_id, amount_per_100g)) AS entries
     FROM food_nutrient WHERE nutrient_id = ?`,
    [nutrientId]
  );
  return new Map(JSON.parse(entries));
}

export function isIncluded(food: FoodRow, basis: string): boolean {
  if (basis === 'dry') return food.moisture_g !== null && 100 - food.moisture_g >= 0.5;
  if (basis === 'kcal') return food.energy_kcal !== null && food.energy_kcal > 0;
  return true;
}

export function computeValue(amount: number, unit: string, food: FoodRow, basis: string): number {
  if (basis === 'dry') return ((amount * UNIT_FACTORS[unit]) / (100 - food.moisture_g!)) * 100;
  if (basis === 'kcal') return (amount / food.energy_kcal!) * 100;
  if (basis === 'serving') return (amount * food.serving_g) / 100;
  return amount;
}
