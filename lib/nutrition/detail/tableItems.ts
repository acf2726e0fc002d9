import { getParentId } from './nutrientParents';
import { isMainRow, isUnmeasured, type NutrientTableRow } from './nutrientTable';
import { groupByCategory } from '../groupByCategory';

/** A group of minor nutrients that the user can expand. */
export interface Fold {
  id: string;
  rowCount: number;
  isExpanded: boolean;
}

export type TableItem = { key: string } & (
  | { kind: 'nutrient'; row: NutrientTableRow; isMinor: boolean; fold: Fold | null }
  /** The fold of the minor nutrients whose parent has no row. */
  | { kind: 'orphans'; fold: Fold }
  | { kind: 'unmeasured'; names: string[] }
);

export interface TableItemSection {
  title: string;
  data: TableItem[];
}

type IsExpanded = (foldId: string) => boolean;

function createRowItem(
  row: NutrientTableRow,
  isMinor = false,
  fold: Fold | null = null
): TableItem {
  return { key: row.nutrient.id, kind: 'nutrient', row, isMinor, fold };
}

function listUnmeasuredItems(rows: readonly NutrientTableRow[]): TableItem[] {
  const names = [...rows.filter(isMainRow), ...rows.filter((row) => !isMainRow(row))]
    .filter(isUnmeasured)
    .map((row) => row.nutrient.name);
  return names.length === 0 ? [] : [{ key: 'unmeasured', kind: 'unmeasured', names }];
}

function listFoldedItems(
  rows: readonly NutrientTableRow[],
  orphanFoldId: string,
  isExpanded: IsExpanded
): TableItem[] {
  const mainRows = rows.filter(isMainRow);
  const childRowsByParentId = new Map<string, NutrientTableRow[]>(
    mainRows.map((row) => [row.nutrient.id, []])
  );
  const orphanRows: NutrientTableRow[] = [];
  for (const row of rows) {
    const parentId = getParentId(row.nutrient.id);
    if (parentId !== undefined) (childRowsByParentId.get(parentId) ?? orphanRows).push(row);
  }

  function createFold(id: string): { fold: Fold | null; childItems: TableItem[] } {
    const childRows = childRowsByParentId.get(id) ?? orphanRows;
    if (childRows.length === 0) return { fold: null, childItems: [] };
    return {
      fold: { id, rowCount: childRows.length, isExpanded: isExpanded(id) },
      childItems: isExpanded(id) ? childRows.map((row) => createRowItem(row, true)) : [],
    };
  }

  const items = mainRows.flatMap((row) => {
    const { fold, childItems } = createFold(row.nutrient.id);
    return [createRowItem(row, false, fold), ...childItems];
  });
  const { fold, childItems } = createFold(orphanFoldId);
  return fold ? [...items, { key: 'orphans', kind: 'orphans', fold }, ...childItems] : items;
}

/** Lists each category's main nutrients, the minor ones of its expanded folds, and what it lacks. */
export function listFoldedSections(
  rows: readonly NutrientTableRow[],
  isExpanded: IsExpanded
): TableItemSection[] {
  return groupByCategory(rows, (row) => row.nutrient).map(({ title, items }) => {
    const listedRows = items.filter((row) => !isUnmeasured(row));
    return {
      title,
      data: [...listFoldedItems(listedRows, title, isExpanded), ...listUnmeasuredItems(items)],
    };
  });
}

/** Lists every row without folds, as the matches of a filter are shown. */
export function listFlatSections(rows: readonly NutrientTableRow[]): TableItemSection[] {
  return groupByCategory(rows, (row) => row.nutrient).map(({ title, items }) => {
    const rowItems = items.filter((row) => !isUnmeasured(row)).map((row) => createRowItem(row));
    return { title, data: [...rowItems, ...listUnmeasuredItems(items)] };
  });
}
