import { getParentId } from './nutrientParents';
import { isBasisAllowed, scaleToPortion } from '../basis';
import { getDailyShare, listDailyShareInputs, type DailyShare } from '../dailyShare';
import { getMinimumAmount, type FoodProfile, type Serving } from '../food';
import { isAtLeast } from '../numbers';
import type { Nutrient } from '../nutrient';
import { listPortionMarks } from '../person/foodMarks';
import type { Person } from '../person/person';
import type { FoodMark } from '../person/restrictions';
import {
  alignUnit,
  createQuantity,
  getFoodQuantity,
  scaleQuantity,
  type Quantity,
} from '../quantity';
import type { EnergyUnit } from '../units';

export const OVER_100_PERCENT_NOTE =
  'The source measures and rounds water and each nutrient separately, so a dry-matter value can ' +
  'pass 100%. Pith shows the calculation as it is.';

export interface NutrientTableRow {
  nutrient: Nutrient;
  /** Null if the nutrient is not measured or its value is withheld. */
  per100g: Quantity | null;
  dryMatter: Quantity | null;
  portion: Quantity | null;
  /** In the nutrient's own unit, where `per100g` and `portion` can share a smaller one. */
  portionAmount: number | null;
  /** The portion's share of the day, if the nutrient has a target. */
  dailyShare: DailyShare | null;
  /** Says why the value is only a lower bound, if it is one. */
  lowerBoundNote: string | null;
  withheld: { sourcePer100g: Quantity; reason: string } | null;
}

/** One food's values with the portion and the person that they were computed for. */
export interface NutrientTable {
  food: FoodProfile;
  portion: Serving;
  person: Person;
  marks: readonly FoodMark[];
  rows: readonly NutrientTableRow[];
}

interface TableOptions {
  nutrients: readonly Nutrient[];
  person: Person;
  energyUnit: EnergyUnit;
}

export function createNutrientTable(
  food: FoodProfile,
  portion: Serving,
  { nutrients, person, energyUnit }: TableOptions
): NutrientTable {
  function readPortionAmount(nutrientId: string): number | null {
    const amount = getMinimumAmount(food, nutrientId);
    return amount === null ? null : scaleToPortion(amount, portion.grams);
  }

  function createRow(nutrient: Nutrient): NutrientTableRow {
    const per100g = getFoodQuantity(food, nutrient, 'eaten', energyUnit);
    const inPortion = per100g && scaleQuantity(per100g, portion.grams);
    const value = food.values.get(nutrient.id);
    const withheld = food.withheldValues.get(nutrient.id) ?? null;
    return {
      nutrient,
      per100g: inPortion && alignUnit(per100g, inPortion),
      dryMatter: isBasisAllowed(nutrient.id, 'dry')
        ? getFoodQuantity(food, nutrient, 'dry', energyUnit)
        : null,
      portion: inPortion && alignUnit(inPortion, per100g),
      portionAmount: readPortionAmount(nutrient.id),
      dailyShare:
        per100g &&
        getDailyShare(person.targets, nutrient.id, portion.grams, (id) => food.values.get(id)),
      lowerBoundNote: (value?.isLowerBound && value.note) || null,
      withheld: withheld && {
        sourcePer100g: createQuantity(withheld.amount, nutrient, 'eaten', energyUnit),
        reason: withheld.reason,
      },
    };
  }

  const marks = listPortionMarks(food, portion.grams, person, nutrients);
  return { food, portion, person, marks, rows: nutrients.map(createRow) };
}

export function findTableRow(
  { rows }: NutrientTable,
  nutrientId: string | null
): NutrientTableRow | undefined {
  return rows.find((row) => row.nutrient.id === nutrientId);
}

export function isMainRow(row: NutrientTableRow): boolean {
  return getParentId(row.nutrient.id) === undefined;
}

export function isUnmeasured(row: NutrientTableRow): boolean {
  return row.per100g === null && row.withheld === null;
}

/** Tests whether the row's share counts equivalents, and so more than the row's own amount. */
export function hasShareOfEquivalents({ nutrient, dailyShare }: NutrientTableRow): boolean {
  return dailyShare?.isLowerBound === false && listDailyShareInputs(nutrient.id).length > 1;
}

export function exceedsDryMatter({ dryMatter }: NutrientTableRow): boolean {
  return dryMatter?.unit === '%' && !isAtLeast(100, dryMatter.value);
}
