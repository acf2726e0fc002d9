import type { MassUnit } from './nutrient';

export const GRAMS_PER_UNIT: Record<MassUnit, number> = { g: 1, mg: 0.001, mcg: 0.000001 };

export const ENERGY_UNITS = ['kcal', 'kJ'] as const;
export type EnergyUnit = (typeof ENERGY_UNITS)[number];

const KILOJOULES_PER_KCAL = 4.184;

export function convertEnergy(energyKcal: number, unit: EnergyUnit): number {
  return unit === 'kJ' ? energyKcal * KILOJOULES_PER_KCAL : energyKcal;
}

/** General Atwater factors. */
export const KCAL_PER_GRAM = { protein: 4, carbohydrate: 4, fat: 9 } as const;
