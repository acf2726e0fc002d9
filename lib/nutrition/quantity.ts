import { convertToBasis, scaleToPortion, type Basis } from './basis';
import type { FoodProfile } from './food';
import { DERIVED_DIGITS, formatNumber, SOURCE_DIGITS } from './numbers';
import type { Nutrient, NutrientUnit } from './nutrient';
import { convertEnergy, type EnergyUnit } from './units';

export const MISSING_VALUE_TEXT = '—';
export const SCORE_UNIT = 'score';

/** A value in the unit in which it is displayed and exported. */
export interface Quantity {
  value: number;
  unit: string;
  significantDigits: number;
  isTrace: boolean;
}

export function getDisplayUnit(unit: NutrientUnit, basis: Basis, energyUnit: EnergyUnit): string {
  if (unit === 'kcal') return energyUnit;
  return basis === 'dry' ? '%' : unit;
}

/** `value` is already on `basis`. */
export function createQuantity(
  value: number,
  nutrient: Pick<Nutrient, 'unit' | 'derivation'>,
  basis: Basis,
  energyUnit: EnergyUnit,
  isTrace = false
): Quantity {
  const unit = getDisplayUnit(nutrient.unit, basis, energyUnit);
  const isSourceValue = basis === 'eaten' && unit === nutrient.unit && nutrient.derivation === null;
  return {
    value: nutrient.unit === 'kcal' ? convertEnergy(value, energyUnit) : value,
    unit,
    significantDigits: isSourceValue ? SOURCE_DIGITS : DERIVED_DIGITS,
    isTrace,
  };
}

export function createEnergyQuantity(energyKcal: number, energyUnit: EnergyUnit): Quantity {
  return createQuantity(energyKcal, { unit: 'kcal', derivation: null }, 'eaten', energyUnit);
}

/** A score keeps all its integer digits, so that the points in its breakdown can sum to it. */
export function createScoreQuantity(value: number): Quantity {
  const significantDigits = Math.max(DERIVED_DIGITS, Math.abs(value).toFixed(0).length);
  return { value, unit: SCORE_UNIT, significantDigits, isTrace: false };
}

/** Returns null if the nutrient is not measured or `basis` excludes the food. */
export function getFoodQuantity(
  food: FoodProfile,
  nutrient: Nutrient,
  basis: Basis,
  energyUnit: EnergyUnit
): Quantity | null {
  const stored = food.values.get(nutrient.id);
  if (!stored) return null;
  const value = convertToBasis(stored.amount, nutrient.unit, food, basis);
  if (Number.isNaN(value)) return null;
  return createQuantity(value, nutrient, basis, energyUnit, stored.origin === 'trace');
}

export function scaleQuantity(per100g: Quantity, grams: number): Quantity {
  const value = scaleToPortion(per100g.value, grams);
  return { ...per100g, value, significantDigits: DERIVED_DIGITS };
}

export function formatQuantityValue({ value, significantDigits, isTrace }: Quantity): string {
  return isTrace ? 'Trace' : formatNumber(value, significantDigits).replace('-', '−');
}

/** Returns the text that follows the number, including any space. */
export function formatQuantityUnit({ unit, isTrace }: Quantity): string {
  if (isTrace || unit === SCORE_UNIT) return '';
  return unit === '%' ? unit : ` ${unit}`;
}

export function formatQuantity(quantity: Quantity | null): string {
  if (quantity === null) return MISSING_VALUE_TEXT;
  return formatQuantityValue(quantity) + formatQuantityUnit(quantity);
}

export function formatQuantityRange(minimum: Quantity, maximum: Quantity): string {
  const minimumText = formatQuantityValue(minimum);
  if (minimumText === formatQuantityValue(maximum)) return formatQuantity(maximum);
  return minimumText + (minimum.value < 0 ? ' to ' : '–') + formatQuantity(maximum);
}
