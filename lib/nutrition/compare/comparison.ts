import { isBasisAllowed } from '../basis';
import type { ColumnSource } from '../column';
import { getShortName, joinNames } from '../nutrientNames';
import type { EnergyUnit } from '../units';
import { describeCompareBasis, getConversionBasis, type CompareBasis } from './compareBasis';
import { listComparedFoods, type ComparedFood, type FilledSlot } from './comparedFood';
import { MIN_SLOT_COUNT } from './compareView';
import { createComparisonRow, type ComparisonRow } from './comparisonRow';
import { loadRadarAxes, type RadarAxis } from './radar';
import { summarizeDifferences, type DifferenceStatement } from './summarizeDifferences';

export interface Comparison {
  /** Two to six foods, in slot order. */
  foods: readonly ComparedFood[];
  basis: CompareBasis;
  /** Such as "per 100 g". */
  basisText: string;
  /** The core nutrients, and every other one that any of the foods has. */
  rows: readonly ComparisonRow[];
  radarAxes: readonly RadarAxis[];
  /** What each food leads in, the most important statement first. */
  summary: readonly DifferenceStatement[];
}

export function isPair({ foods }: Pick<Comparison, 'foods'>): boolean {
  return foods.length === MIN_SLOT_COUNT;
}

/** Returns a caveat if a food that lacks a value could have more than the summary's leader. */
export function getSummaryCaveat({ foods, summary, rows }: Comparison): string | null {
  const summarizedIds = summary.flatMap((statement) => statement.nutrientIds);
  const names = rows
    .filter((row) => summarizedIds.includes(row.nutrient.id))
    .filter((row) => foods.some((food, index) => food.grams !== null && !row.cells[index].quantity))
    .map((row) => getShortName(row.nutrient));
  return names.length === 0 ? null : `Not every food has a value for ${joinNames(names, 'or')}.`;
}

export async function loadComparison(
  source: ColumnSource,
  slots: readonly FilledSlot[],
  basis: CompareBasis,
  energyUnit: EnergyUnit
): Promise<Comparison> {
  const foods = listComparedFoods(slots, basis);
  const rows = source
    .nutrients()
    .filter(({ id }) => isBasisAllowed(id, getConversionBasis(basis)))
    .filter(
      ({ id, isCompareCore }) => isCompareCore || foods.some((food) => food.profile.values.has(id))
    )
    .map((nutrient) => createComparisonRow(foods, nutrient, basis, energyUnit));
  return {
    foods,
    basis,
    basisText: describeCompareBasis(basis, energyUnit),
    rows,
    radarAxes: await loadRadarAxes(source, rows, basis),
    summary: summarizeDifferences(foods, rows),
  };
}
