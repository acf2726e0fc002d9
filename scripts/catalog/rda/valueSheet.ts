import type { Sheet } from 'read-excel-file/node';

import type { NutrientValue } from '@/lib/nutrition/nutrient';

import { CATEGORIES, type Category } from './categories';
import { createCellError, getCell, listDataRowIndexes, readFoodIndex, readText } from './cell';
import { type ColumnLayout, HEADER_ROW_COUNT } from './header';
import { parseValueCell } from './valueCell';

export interface FoodRow {
  /** RDA's food index. */
  sourceCode: string;
  category: Category;
  koreanName: string;
  values: ReadonlyMap<string, NutrientValue>;
}

export function parseFoodRows(sheet: Sheet, layout: ColumnLayout): FoodRow[] {
  const sourceCodes = new Set<string>();

  return listDataRowIndexes(sheet, HEADER_ROW_COUNT).map((rowIndex) => {
    const indexCell = getCell(sheet, rowIndex, layout.foodIndexColumn);
    const sourceCode = readFoodIndex(indexCell);
    if (sourceCodes.has(sourceCode))
      throw createCellError(indexCell, 'expected a unique food index');
    sourceCodes.add(sourceCode);

    const categoryCell = getCell(sheet, rowIndex, layout.categoryColumn);
    const category = CATEGORIES.get(readText(categoryCell));
    if (!category) throw createCellError(categoryCell, 'expected a known food group');

    const values = new Map<string, NutrientValue>();
    for (const { columnIndex, nutrientId, unitFactor } of layout.nutrientColumns) {
      const value = parseValueCell(getCell(sheet, rowIndex, columnIndex), unitFactor);
      if (value) values.set(nutrientId, value);
    }

    const koreanName = readText(getCell(sheet, rowIndex, layout.nameColumn));
    return { sourceCode, category, koreanName, values };
  });
}
