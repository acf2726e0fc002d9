import { describeBasis, describeServing, hasBasis, isBasisAllowed } from '../basis';
import type { ColumnSource } from '../column';
import type { Food, FoodProfile } from '../food';
import { isTie } from '../numbers';
import type { Nutrient } from '../nutrient';
import { getDisplayUnit, getFoodQuantity, type Quantity } from '../quantity';
import type { EnergyUnit } from '../units';
import type { CompareBasis, Slot } from './compareView';
import { computeDifferencePercent, isSignificant } from './difference';
import { loadRadarAxes, type RadarAxis } from './radar';

export interface ComparisonRow {
  nutrient: Nutrient;
  unit: string;
  quantities: Record<Slot, Quantity | null>;
  /** Null if either value is missing. */
  differencePercent: number | null;
  /** Null if the values are equal or either is missing. */
  largerSlot: Slot | null;
}

export interface Comparison {
  foods: Record<Slot, FoodProfile>;
  /** The shortest names that tell the two foods apart. */
  labels: Record<Slot, string>;
  basis: CompareBasis;
  /** Such as "per 100 g". */
  basisText: string;
  rows: ComparisonRow[];
  radarAxes: RadarAxis[];
}

function compareNutrient(
  foods: Comparison['foods'],
  nutrient: Nutrient,
  basis: CompareBasis,
  energyUnit: EnergyUnit
): ComparisonRow {
  const quantityA = getFoodQuantity(foods.A, nutrient, basis, energyUnit);
  const quantityB = getFoodQuantity(foods.B, nutrient, basis, energyUnit);
  const row = {
    nutrient,
    unit: getDisplayUnit(nutrient.unit, basis, energyUnit),
    quantities: { A: quantityA, B: quantityB },
  };
  if (!quantityA || !quantityB) return { ...row, differencePercent: null, largerSlot: null };
  if (isTie(quantityA.value, quantityB.value)) {
    return { ...row, differencePercent: 0, largerSlot: null };
  }
  return {
    ...row,
    differencePercent: computeDifferencePercent(quantityA.value, quantityB.value),
    largerSlot: quantityA.value > quantityB.value ? 'A' : 'B',
  };
}

function getDistinctLabel(food: FoodProfile, other: FoodProfile, slot: Slot): string {
  if (food.title !== other.title) return food.title;
  const hasDistinctSubtitle = food.subtitle !== '' && food.subtitle !== other.subtitle;
  return `${food.title} (${hasDistinctSubtitle ? food.subtitle : slot})`;
}

export async function loadComparison(
  source: ColumnSource,
  foods: Comparison['foods'],
  basis: CompareBasis,
  energyUnit: EnergyUnit
): Promise<Comparison> {
  const rows = source
    .nutrients()
    .filter((nutrient) => nutrient.isCompareCore && isBasisAllowed(nutrient.id, basis))
    .map((nutrient) => compareNutrient(foods, nutrient, basis, energyUnit));
  return {
    foods,
    labels: {
      A: getDistinctLabel(foods.A, foods.B, 'A'),
      B: getDistinctLabel(foods.B, foods.A, 'B'),
    },
    basis,
    basisText: describeBasis(basis, energyUnit),
    rows,
    radarAxes: await loadRadarAxes(source, foods, basis, energyUnit),
  };
}

export function listVisibleRows({ rows }: Comparison, significantOnly: boolean): ComparisonRow[] {
  return significantOnly ? rows.filter((row) => isSignificant(row.differencePercent)) : rows;
}

/** Returns what a reader must know about one food's values on `basis`, if anything. */
export function getBasisNote(food: Food, basis: CompareBasis): string | null {
  if (basis === 'serving') return describeServing(food.serving);
  return hasBasis(food, basis) ? null : 'DMB unavailable';
}
