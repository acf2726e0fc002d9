import type { Food, Serving } from './food';
import { DERIVED_DIGITS, formatNumber, SOURCE_DIGITS } from './numbers';
import type { NutrientUnit } from './nutrient';
import { convertEnergy, GRAMS_PER_UNIT, type EnergyUnit } from './units';

export const BASES = ['eaten', 'dry', 'kcal', 'serving'] as const;
export type Basis = (typeof BASES)[number];

/** Below this, rounding in the source dominates any dry-matter value. */
const MIN_DRY_MATTER_G = 0.5;

/** Returns the grams of dry matter in 100 g, or NaN if the food has no dry-matter basis. */
export function getDryMatter(moistureG: number | null): number {
  return moistureG === null || 100 - moistureG < MIN_DRY_MATTER_G ? NaN : 100 - moistureG;
}

export function scaleToPortion(amountPer100g: number, grams: number): number {
  return (amountPer100g * grams) / 100;
}

export function scaleTo100Kcal(amountPer100g: number, energyKcal: number | null): number {
  return energyKcal ? (amountPer100g / energyKcal) * 100 : NaN;
}

/** Returns the factor that converts a mass in `unit` to grams, and leaves energy as it is. */
export function getDryMatterFactor(unit: NutrientUnit): number {
  return unit === 'kcal' ? 1 : GRAMS_PER_UNIT[unit];
}

function scaleToDryMatter(
  amountPer100g: number,
  unit: NutrientUnit,
  moistureG: number | null
): number {
  return ((amountPer100g * getDryMatterFactor(unit)) / getDryMatter(moistureG)) * 100;
}

/**
 * Converts an amount per 100 g to `basis`. Returns NaN if the basis excludes the food. On the dry
 * basis a mass becomes a percentage, and energy becomes kcal per 100 g of dry matter.
 */
export function convertToBasis(
  amountPer100g: number,
  unit: NutrientUnit,
  food: Food,
  basis: Basis
): number {
  switch (basis) {
    case 'eaten':
      return amountPer100g;
    case 'dry':
      return scaleToDryMatter(amountPer100g, unit, food.moistureG);
    case 'kcal':
      return scaleTo100Kcal(amountPer100g, food.energyKcal);
    case 'serving':
      return scaleToPortion(amountPer100g, food.serving.grams);
  }
}

export function hasBasis(food: Food, basis: Basis): boolean {
  return !Number.isNaN(convertToBasis(1, 'g', food, basis));
}

/** Water has no dry-matter basis, and energy per 100 kcal is constant. */
export function isBasisAllowed(nutrientId: string, basis: Basis): boolean {
  if (nutrientId === 'water') return basis !== 'dry';
  if (nutrientId === 'energy') return basis !== 'kcal';
  return true;
}

export function listAllowedBases(nutrientId: string): Basis[] {
  return BASES.filter((basis) => isBasisAllowed(nutrientId, basis));
}

export function getAllowedBasis(nutrientId: string, basis: Basis): Basis {
  return isBasisAllowed(nutrientId, basis) ? basis : 'eaten';
}

function describe100Kcal(energyUnit: EnergyUnit): string {
  return energyUnit === 'kJ'
    ? `100 kcal (${formatNumber(convertEnergy(100, 'kJ'))} kJ)`
    : '100 kcal';
}

/** Returns the short text for a toggle. */
export function getBasisLabel(basis: Basis, energyUnit: EnergyUnit): string {
  const kcal = describe100Kcal(energyUnit);
  return { eaten: '100 g', dry: 'Dry matter', kcal, serving: 'Serving' }[basis];
}

export function describeBasis(basis: Basis, energyUnit: EnergyUnit): string {
  const kcal = `per ${describe100Kcal(energyUnit)}`;
  return { eaten: 'per 100 g', dry: 'dry matter', kcal, serving: 'per serving' }[basis];
}

/** Returns the basis as it follows a value or a nutrient's name in a sentence. */
export function describeBasisOfUnit(basis: Basis, unit: string, energyUnit: EnergyUnit): string {
  if (basis !== 'dry') return describeBasis(basis, energyUnit);
  return unit === '%' ? 'of dry matter' : 'per 100 g of dry matter';
}

export function describeServing(
  { label, grams }: Serving,
  significantDigits = DERIVED_DIGITS
): string {
  const weight = `${formatNumber(grams, significantDigits)} g`;
  return label === null ? weight : `${label} (${weight})`;
}

/** Describes a portion that the user chose, with its weight unrounded. */
export function describePortion(portion: Serving): string {
  return describeServing(portion, SOURCE_DIGITS);
}
