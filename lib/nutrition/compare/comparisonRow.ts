import { getDailyShare, type DailyShare } from '../dailyShare';
import { isTie } from '../numbers';
import type { Nutrient } from '../nutrient';
import type { Person } from '../person/person';
import { getDisplayUnit, getFoodQuantity, type Quantity } from '../quantity';
import type { EnergyUnit } from '../units';
import { getConversionBasis, type CompareBasis } from './compareBasis';
import type { ComparedFood } from './comparedFood';
import { computeDifferencePercent } from './difference';

export interface ComparisonCell {
  /** Null if the nutrient is not measured or the basis excludes the food. */
  quantity: Quantity | null;
  /** The value ÷ the row's highest, or null without a value. */
  fraction: number | null;
  /** True if no value in the row can be higher, and at least one is lower. */
  isHighest: boolean;
  /** Set if the value is an amount eaten, and the person has a target of their own for it. */
  dailyShare: DailyShare | null;
}

export interface ComparisonRow {
  nutrient: Nutrient;
  /** The unit in which the values are exported. */
  unit: string;
  /** One for each food, in slot order. */
  cells: ComparisonCell[];
  /** (max − min) ÷ max over the foods that have an exact value. Null if fewer than two have. */
  differencePercent: number | null;
}

function computeSpreadPercent(values: readonly number[]): number | null {
  if (values.length < 2) return null;
  const [min, max] = [Math.min(...values), Math.max(...values)];
  return isTie(min, max) ? 0 : computeDifferencePercent(min, max);
}

function getCellShare(
  { profile, grams }: ComparedFood,
  nutrientId: string,
  basis: CompareBasis,
  person: Person
): DailyShare | null {
  if (grams === null || basis === 'dry' || person.origin === 'default') return null;
  return getDailyShare(person.targets, nutrientId, grams, (id) => profile.values.get(id));
}

export function createComparisonRow(
  foods: readonly ComparedFood[],
  nutrient: Nutrient,
  basis: CompareBasis,
  energyUnit: EnergyUnit,
  person: Person
): ComparisonRow {
  const conversionBasis = getConversionBasis(basis);
  const quantities = foods.map((food) =>
    getFoodQuantity(food.portionedProfile, nutrient, conversionBasis, energyUnit)
  );
  const values = quantities.flatMap((quantity) => quantity?.value ?? []);
  const maxValue = Math.max(...values);
  const lowerBounds = quantities.filter((quantity) => quantity?.isLowerBound);
  const spreadPercent = computeSpreadPercent(values);
  const differencePercent = computeSpreadPercent(
    quantities.flatMap((quantity) => (quantity && !quantity.isLowerBound ? quantity.value : []))
  );
  const cells = quantities.map((quantity, index) => ({
    quantity,
    dailyShare: quantity && getCellShare(foods[index], nutrient.id, basis, person),
    fraction: quantity && (maxValue === 0 ? 0 : quantity.value / maxValue),
    isHighest:
      Boolean(quantity && spreadPercent && isTie(quantity.value, maxValue)) &&
      lowerBounds.every((other) => other === quantity),
  }));
  const unit = getDisplayUnit(nutrient.unit, conversionBasis, energyUnit);
  return { nutrient, unit, cells, differencePercent };
}
