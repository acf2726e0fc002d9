import { describeServing, isBasisAllowed } from '../basis';
import type { ColumnSource } from '../column';
import { explainDailyShares } from '../dailyShare';
import { getShortName, joinNames } from '../nutrientNames';
import { listPortionMarks } from '../person/foodMarks';
import { DEFAULT_PERSON, type Person } from '../person/person';
import type { FoodMark } from '../person/restrictions';
import type { EnergyUnit } from '../units';
import { describeCompareBasis, getConversionBasis, type CompareBasis } from './compareBasis';
import { listComparedFoods, type ComparedFood, type FilledSlot } from './comparedFood';
import { MIN_SLOT_COUNT } from './compareView';
import { createComparisonRow, type ComparisonRow } from './comparisonRow';
import { listRadarAxes, type RadarAxis } from './radar';
import { summarizeDifferences, type DifferenceStatement } from './summarizeDifferences';

export interface Comparison {
  /** Two to six foods, in slot order. */
  foods: readonly ComparedFood[];
  person: Person;
  /** Each food's marks for `person`, in slot order. */
  marks: readonly FoodMark[][];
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

/** Returns the footnote on the cells' shares of the day, which is empty if none has one. */
export function explainCellShares({ person, rows }: Comparison): string {
  const text = explainDailyShares(
    person.targets,
    rows.flatMap((row) => row.cells.map((cell) => cell.dailyShare))
  );
  return text && `Under a value is its share of your day, or of your daily limit. ${text}`;
}

/** Marks the larger of the food's portion and the weight that its values describe. */
function listFoodMarks(
  { profile, portion, grams }: ComparedFood,
  basis: CompareBasis,
  person: Person,
  source: ColumnSource
): FoodMark[] {
  const markedGrams = Math.max(portion.grams, basis === 'dry' ? 0 : (grams ?? 0));
  const portionName = describeServing({ label: null, grams: markedGrams });
  return listPortionMarks(profile, markedGrams, person, source.nutrients(), portionName);
}

export async function loadComparison(
  source: ColumnSource,
  slots: readonly FilledSlot[],
  basis: CompareBasis,
  energyUnit: EnergyUnit,
  person = DEFAULT_PERSON
): Promise<Comparison> {
  const foods = listComparedFoods(slots, basis);
  const rows = source
    .nutrients()
    .filter(({ id }) => isBasisAllowed(id, getConversionBasis(basis)))
    .filter(
      ({ id, isCompareCore }) => isCompareCore || foods.some((food) => food.profile.values.has(id))
    )
    .map((nutrient) => createComparisonRow(foods, nutrient, basis, energyUnit, person));
  return {
    foods,
    person,
    marks: foods.map((food) => listFoodMarks(food, basis, person, source)),
    basis,
    basisText: describeCompareBasis(basis, energyUnit),
    rows,
    radarAxes: listRadarAxes(rows, basis),
    summary: summarizeDifferences(foods, rows),
  };
}
