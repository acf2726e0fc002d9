import { convertToBasis, scaleToPortion, type Basis } from './basis';
import { isEstimated, type FoodProfile } from './food';
import { DERIVED_DIGITS, formatNumber, SOURCE_DIGITS } from './numbers';
import type { Nutrient, NutrientUnit, NutrientValue } from './nutrient';
import { convertEnergy, type EnergyUnit } from './units';

export const MISSING_VALUE_TEXT = '—';
export const SCORE_UNIT = 'score';
/** The unit of a ratio of two nutrients that share their own. */
export const RATIO_UNIT = 'ratio';

/** Stands for "at least" where there is room only for a number. */
export const LOWER_BOUND_SIGN = '≥';
export const ESTIMATE_SIGN = '≈';

const MIN_READABLE_VALUE = 0.1;
/** A nutrient that labels give in milligrams stays in them down to this amount. */
export const MIN_READABLE_MG = 0.01;
/** Nutrients that the sources give in grams, and that labels and advice give in milligrams. */
const MILLIGRAM_NUTRIENT_IDS = ['dha', 'dpa', 'epa', 'epa-dha'];
/** An entered amount with more digits was converted from a serving or from another unit. */
const MAX_LABEL_DIGITS = 4;
/** Maps a unit to the one that is a thousandth of it. */
const SMALLER_UNITS = new Map([
  ['g', 'mg'],
  ['mg', 'mcg'],
]);

/** A value in the unit in which it is exported. */
export interface Quantity {
  value: number;
  unit: string;
  significantDigits: number;
  isTrace: boolean;
  /** The true value is at least `value`. */
  isLowerBound?: boolean;
  isEstimated?: boolean;
  /** A value under this is displayed in the next smaller unit. The default depends on `unit`. */
  minReadableValue?: number;
  /** Displays a small value in `unit` too, in place of a smaller unit. */
  hasFixedUnit?: boolean;
}

export function getDisplayUnit(unit: NutrientUnit, basis: Basis, energyUnit: EnergyUnit): string {
  if (unit === 'kcal') return energyUnit;
  return basis === 'dry' ? '%' : unit;
}

function exceedsDigits(value: number, significantDigits: number): boolean {
  return Number(value.toPrecision(significantDigits)) !== value;
}

/** For a calculated amount per 100 g. Energy keeps one decimal, as in 130.4 kcal. */
function countCalculatedDigits(value: number, unit: string): number {
  return unit === 'kcal' && value >= 100 ? DERIVED_DIGITS + 1 : DERIVED_DIGITS;
}

/** An amount per 100 g with more digits than any source gives is calculated. */
function countStoredDigits(value: number, unit: string): number {
  return exceedsDigits(value, SOURCE_DIGITS) ? countCalculatedDigits(value, unit) : SOURCE_DIGITS;
}

function isCalculatedValue({ amount, origin }: NutrientValue): boolean {
  if (origin === 'entered') return exceedsDigits(amount, MAX_LABEL_DIGITS);
  return origin === 'recipe' || origin === 'estimated';
}

function limitToCalculatedDigits(quantity: Quantity): Quantity {
  const maxDigits = countCalculatedDigits(quantity.value, quantity.unit);
  return { ...quantity, significantDigits: Math.min(quantity.significantDigits, maxDigits) };
}

/** `value` is already on `basis`. */
export function createQuantity(
  value: number,
  nutrient: Pick<Nutrient, 'id' | 'unit' | 'derivation'>,
  basis: Basis,
  energyUnit: EnergyUnit,
  isTrace = false
): Quantity {
  const unit = getDisplayUnit(nutrient.unit, basis, energyUnit);
  const isSourceValue = basis === 'eaten' && unit === nutrient.unit && nutrient.derivation === null;
  return {
    value: nutrient.unit === 'kcal' ? convertEnergy(value, energyUnit) : value,
    unit,
    significantDigits: isSourceValue ? countStoredDigits(value, unit) : DERIVED_DIGITS,
    isTrace,
    minReadableValue: MILLIGRAM_NUTRIENT_IDS.includes(nutrient.id) ? 1 : undefined,
  };
}

export function createEnergyQuantity(energyKcal: number, energyUnit: EnergyUnit): Quantity {
  const energy = { id: 'energy', unit: 'kcal', derivation: null } as const;
  return limitToCalculatedDigits(createQuantity(energyKcal, energy, 'eaten', energyUnit));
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
  const quantity = createQuantity(value, nutrient, basis, energyUnit, stored.origin === 'trace');
  return {
    ...(isCalculatedValue(stored) ? limitToCalculatedDigits(quantity) : quantity),
    isLowerBound: stored.isLowerBound,
    isEstimated: isEstimated(food, nutrient.id) || (basis === 'dry' && isEstimated(food, 'water')),
  };
}

export function scaleQuantity(per100g: Quantity, grams: number): Quantity {
  const value = scaleToPortion(per100g.value, grams);
  return { ...per100g, value, significantDigits: DERIVED_DIGITS };
}

/** Converts a small mass to a smaller unit: 0.0208 g becomes 20.8 mg. */
function convertToReadableUnit(quantity: Quantity): Quantity {
  const { value, unit, hasFixedUnit } = quantity;
  const minReadableValue =
    quantity.minReadableValue ?? (unit === 'mg' ? MIN_READABLE_MG : MIN_READABLE_VALUE);
  const smallerUnit = hasFixedUnit ? undefined : SMALLER_UNITS.get(unit);
  if (!smallerUnit || value === 0 || Math.abs(value) >= minReadableValue) return quantity;
  return convertToReadableUnit({
    ...quantity,
    value: value * 1000,
    unit: smallerUnit,
    minReadableValue: MIN_READABLE_VALUE,
  });
}

/** Converts `quantity` to the smaller unit that `other` needs, unless it is 1 or more in its own. */
export function alignUnit(quantity: Quantity, other: Quantity): Quantity {
  const smallerUnit = SMALLER_UNITS.get(quantity.unit);
  if (quantity.value >= 1 || convertToReadableUnit(other).unit !== smallerUnit) return quantity;
  return { ...quantity, value: quantity.value * 1000, unit: smallerUnit };
}

/** Returns the number in the unit that `formatQuantityUnit` names, which may not be `unit`. */
export function formatQuantityValue(quantity: Quantity): string {
  const { value, significantDigits, isTrace } = convertToReadableUnit(quantity);
  return isTrace ? 'Trace' : formatNumber(value, significantDigits).replace('-', '−');
}

/** Returns the text that precedes the number, including any space. */
export function formatQuantityPrefix(quantity: Quantity): string {
  if (quantity.isLowerBound) return 'at least ';
  return quantity.isEstimated && !quantity.isTrace ? ESTIMATE_SIGN : '';
}

/** Returns the text that follows the number, including any space. */
export function formatQuantityUnit(quantity: Quantity): string {
  const { unit, isTrace } = convertToReadableUnit(quantity);
  if (isTrace || unit === SCORE_UNIT || unit === RATIO_UNIT) return '';
  return unit === '%' ? unit : ` ${unit}`;
}

/** Formats for people, in a readable unit. Data files write `value` and `unit` as they are. */
export function formatQuantity(quantity: Quantity | null): string {
  if (quantity === null || Number.isNaN(quantity.value)) return MISSING_VALUE_TEXT;
  return (
    formatQuantityPrefix(quantity) + formatQuantityValue(quantity) + formatQuantityUnit(quantity)
  );
}

/** Joins two quantities with `separator`, naming a shared unit once. */
export function formatQuantityPair(first: Quantity, second: Quantity, separator: string): string {
  const isSameUnit = formatQuantityUnit(first) === formatQuantityUnit(second);
  const firstText = isSameUnit
    ? formatQuantityPrefix(first) + formatQuantityValue(first)
    : formatQuantity(first);
  return firstText + separator + formatQuantity(second);
}

export function formatQuantityRange(minimum: Quantity, maximum: Quantity): string {
  if (formatQuantity(minimum) === formatQuantity(maximum)) return formatQuantity(maximum);
  return formatQuantityPair(minimum, maximum, minimum.value < 0 ? ' to ' : '–');
}
