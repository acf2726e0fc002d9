import { COMPARE_BASES } from '@/lib/nutrition/compare/compareBasis';
import type { ComparisonTable } from '@/lib/nutrition/compare/comparisonTable';

import { listFoodNameParts } from '../comparisonFileName';
import type { DataRequest } from './dataRequest';
import { listCautionColumns } from './listCautionColumns';

export function createComparisonDataRequest({
  comparison,
  columns,
  rows,
}: ComparisonTable): DataRequest {
  const { foods, basis, person, marks } = comparison;
  return {
    nameParts: listFoodNameParts(foods),
    rowCount: foods.length,
    listRows: () =>
      columns.map(({ food, rank }) => ({ food: { ...food.profile, serving: food.portion }, rank })),
    bases: COMPARE_BASES,
    basis,
    viewColumns: rows.map(({ nutrient }) => ({ nutrientId: nutrient.id, basis })),
    extraColumns: listCautionColumns(
      person,
      ({ id }) => marks[foods.findIndex((food) => food.profile.id === id)]
    ),
  };
}
