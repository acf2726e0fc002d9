import { describeServing, isBasisAllowed } from '../basis';
import { explainDailyShares } from '../dailyShare';
import type { Nutrient } from '../nutrient';
import { getShortName, joinNames } from '../nutrientNames';
import { listPortionMarks } from '../person/foodMarks';
import { DEFAULT_PERSON, type Person } from '../person/person';
import type { FoodMark } from '../person/restrictions';
import type { EnergyUnit } from '../units';
import { describeCompareBasis, getConversionBasis, type CompareBasis } from './compareBasis';
import { listComparedFoods, type ComparedFood, type FilledSlot } from './comparedFood';
import { MIN_SLOT_COUNT } from './compareView';
import { createComparisonRow, type ComparisonRow } from './comparisonRow';
import { createRadarAxis, type RadarAxis } from './radar';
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
  /**
   * Lists the rows of the core nutrients and of every other one that a food has, if they pass
   * `isIncluded`. Each row is computed on first use.
   */
  listRows: (isIncluded?: (nutrient: Nutrient) => boolean) => ComparisonRow[];
  radarAxes: readonly RadarAxis[];
  /** What each food leads in, the most important statement first. */
  summary: readonly DifferenceStatement[];
}

export function isPair({ foods }: Pick<Comparison, 'foods'>): boolean {
  return foods.length === MIN_SLOT_COUNT;
}

/** Returns a caveat if a food that lacks a value could have more than the summary's leader. */
export function getSummaryCaveat({ foods, summary, listRows }: Comparison): string | null {
  const summarizedIds = summary.flatMap((statement) => statement.nutrientIds);
  const names = listRows(({ id }) => summarizedIds.includes(id))
    .filter((row) => foods.some((food, index) => food.grams !== null && !row.cells[index].quantity))
    .map((row) => getShortName(row.nutrient));
  return names.length === 0 ? null : `Not every food has a value for ${joinNames(names, 'or')}.`;
}

/** Returns the footnote on the cells' shares of the day, which is empty if none has one. */
export function explainCellShares({ person, listRows }: Comparison): string {
  const text = explainDailyShares(
    person.targets,
    listRows().flatMap((row) => row.cells.map((cell) => cell.dailyShare))
  );
  return text && `Under a value is its share of your day, or of your daily limit. ${text}`;
}

/** Marks the larger of the food's portion and the weight that its values describe. */
function listFoodMarks(
  { profile, portion, grams }: ComparedFood,
  basis: CompareBasis,
  person: Person,
  nutrients: readonly Nutrient[]
): FoodMark[] {
  const markedGrams = Math.max(portion.grams, basis === 'dry' ? 0 : (grams ?? 0));
  const portionName = describeServing({ label: null, grams: markedGrams });
  return listPortionMarks(profile, markedGrams, person, nutrients, portionName);
}

export function createComparison(
  nutrients: readonly Nutrient[],
  slots: readonly FilledSlot[],
  basis: CompareBasis,
  energyUnit: EnergyUnit,
  person = DEFAULT_PERSON
): Comparison {
  const foods = listComparedFoods(slots, basis);
  const conversionBasis = getConversionBasis(basis);
  const listedNutrients = nutrients.filter(
    ({ id, isCompareCore }) =>
      isBasisAllowed(id, conversionBasis) &&
      (isCompareCore || foods.some((food) => food.profile.values.has(id)))
  );
  const rowsById = new Map<string, ComparisonRow>();

  function getRow(nutrient: Nutrient): ComparisonRow {
    const row =
      rowsById.get(nutrient.id) ?? createComparisonRow(foods, nutrient, basis, energyUnit, person);
    rowsById.set(nutrient.id, row);
    return row;
  }

  const listRows: Comparison['listRows'] = (isIncluded = () => true) =>
    listedNutrients.filter(isIncluded).map(getRow);
  const radarRows = listRows((nutrient) => nutrient.isRadarAxis);
  return {
    foods,
    person,
    marks: foods.map((food) => listFoodMarks(food, basis, person, nutrients)),
    basis,
    basisText: describeCompareBasis(basis, energyUnit),
    listRows,
    radarAxes: radarRows.map((row) => createRadarAxis(row, basis)),
    summary: summarizeDifferences(foods, listedNutrients, getRow),
  };
}
