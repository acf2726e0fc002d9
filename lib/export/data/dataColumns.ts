import { convertToBasis, scaleToPortion } from '@/lib/nutrition/basis';
import {
  describeUnitOnBasis,
  getConversionBasis,
  getEqualProteinGrams,
  WEIGHT_COLUMN_NAMES,
  type CompareBasis,
} from '@/lib/nutrition/compare/compareBasis';
import { FOOD_GROUP_LABELS, type Food } from '@/lib/nutrition/food';
import { formatPlainNumber, SOURCE_DIGITS } from '@/lib/nutrition/numbers';
import type { Nutrient, NutrientUnit } from '@/lib/nutrition/nutrient';
import { isOwnFood } from '@/lib/nutrition/own/ownTable';
import { getDisplayUnit } from '@/lib/nutrition/quantity';
import { convertEnergy, type EnergyUnit } from '@/lib/nutrition/units';

import type { DataColumn, DataRow } from './dataRequest';
import type { AmountReader, LoadedAmounts } from './loadAmounts';

export const FOOD_COLUMNS: readonly DataColumn[] = [
  { name: 'id', getCell: ({ food }) => food.id },
  { name: 'table', getCell: ({ food }) => food.tableId },
  { name: 'name', getCell: ({ food }) => food.name },
  { name: 'title', getCell: ({ food }) => food.title },
  { name: 'group', getCell: ({ food }) => FOOD_GROUP_LABELS[food.group] },
  { name: 'serving', getCell: ({ food }) => food.serving.label },
  { name: 'serving_g', getCell: ({ food }) => food.serving.grams },
  { name: 'rank', getCell: ({ rank }) => rank },
];

function convertAmount(
  amountPer100g: number,
  unit: NutrientUnit,
  food: Food,
  basis: CompareBasis,
  readAmount: AmountReader
): number | null {
  const value =
    basis === 'protein'
      ? scaleToPortion(amountPer100g, getEqualProteinGrams(readAmount(food, 'protein')))
      : convertToBasis(amountPer100g, unit, food, basis);
  return Number.isNaN(value) ? null : value;
}

/** The column is named "<nutrient id> (<unit> <basis>)", such as "vitamin-c (mg per 100 g)". */
export function createNutrientColumn(
  { id, unit }: Nutrient,
  basis: CompareBasis,
  energyUnit: EnergyUnit,
  readAmount: AmountReader
): DataColumn {
  const displayUnit = getDisplayUnit(unit, getConversionBasis(basis), energyUnit);
  return {
    name: `${id} (${describeUnitOnBasis(displayUnit, basis)})`,
    getCell({ food }) {
      const amount = readAmount(food, id);
      const value = amount === null ? null : convertAmount(amount, unit, food, basis, readAmount);
      return value !== null && unit === 'kcal' ? convertEnergy(value, energyUnit) : value;
    },
  };
}

/**
 * For each of `bases` whose weight no other column gives, returns a column of the grams of food
 * that its values describe. With it, any value converts back to an amount per 100 g.
 */
export function listWeightColumns(
  bases: readonly CompareBasis[],
  readAmount: AmountReader
): DataColumn[] {
  return [...new Set(bases)].flatMap((basis): DataColumn[] => {
    const name = WEIGHT_COLUMN_NAMES[basis];
    if (name === undefined) return [];
    return [{ name, getCell: ({ food }) => convertAmount(100, 'g', food, basis, readAmount) }];
  });
}

/**
 * A lower bound's own cell is empty, so that no program reads it as exact. If any of `rows` has one,
 * this returns a column that lists them as "<column name>=<value>".
 */
export function listLowerBoundColumns(
  rows: readonly DataRow[],
  { lowerBounds, readAmount }: LoadedAmounts,
  listNutrientColumns: (readAmount: AmountReader) => DataColumn[]
): DataColumn[] {
  const exactColumns = listNutrientColumns(readAmount);
  const minimumColumns = listNutrientColumns(
    (food, nutrientId) => lowerBounds.get(food.id)?.get(nutrientId) ?? readAmount(food, nutrientId)
  );

  function getCell(row: DataRow): string | null {
    if (!lowerBounds.has(row.food.id)) return null;
    const entries = minimumColumns.flatMap((column, index) => {
      const value = exactColumns[index].getCell(row) === null ? column.getCell(row) : null;
      return typeof value === 'number'
        ? `${column.name}=${formatPlainNumber(value, SOURCE_DIGITS)}`
        : [];
    });
    return entries.join('; ') || null;
  }

  return rows.some(getCell) ? [{ name: 'at_least', getCell }] : [];
}

/** If any of `rows` has an estimate among `nutrientIds`, returns a column that lists their ids. */
export function listEstimateColumns(
  rows: readonly DataRow[],
  { isEstimated }: LoadedAmounts,
  nutrientIds: readonly string[]
): DataColumn[] {
  function getCell({ food }: DataRow): string | null {
    if (!isOwnFood(food)) return null;
    return nutrientIds.filter((id) => isEstimated(food, id)).join(' ') || null;
  }

  return rows.some(getCell) ? [{ name: 'estimated', getCell }] : [];
}
