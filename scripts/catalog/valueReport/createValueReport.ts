import Papa from 'papaparse';

import { findImpossibleValues } from './findImpossibleValues';
import { findOutliers } from './findOutliers';
import { BASE_NUTRIENTS } from '../nutrients/baseNutrients';
import { DERIVED_NUTRIENT_DEFINITIONS } from '../nutrients/derivedNutrientDefinitions';
import type { SourceTable } from '../source';

const COLUMNS = ['food', 'nutrient', 'amount', 'expectedAmount', 'check', 'genericFood', 'name'];
const SIGNIFICANT_DIGITS = 3;

export interface ValueReport {
  impossibleCount: number;
  outlierCount: number;
  csv: string;
}

/** Lists the suspect values of `tables` for review. The first three columns are those of errata. */
export function createValueReport(tables: readonly SourceTable[]): ValueReport {
  const foods = tables.flatMap((table) =>
    table.foods.map((food) => ({ ...food, id: `${table.details.id}-${food.sourceCode}` }))
  );
  const nutrients = new Set([
    ...BASE_NUTRIENTS,
    ...DERIVED_NUTRIENT_DEFINITIONS,
    ...tables.flatMap((table) => table.extraNutrients),
  ]);
  const impossibleValues = foods.flatMap(findImpossibleValues);
  const outliers = findOutliers(foods, [...nutrients]);
  const rows = [...impossibleValues, ...outliers].map(
    ({ food, nutrientId, expectedAmount, check }) => [
      food.id,
      nutrientId,
      food.values.get(nutrientId)?.amount,
      Number(expectedAmount.toPrecision(SIGNIFICANT_DIGITS)),
      check,
      food.genericId,
      food.name,
    ]
  );
  return {
    impossibleCount: impossibleValues.length,
    outlierCount: outliers.length,
    csv: Papa.unparse([COLUMNS, ...rows]),
  };
}
