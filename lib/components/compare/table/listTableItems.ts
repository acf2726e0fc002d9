import type { ComparisonRow } from '@/lib/nutrition/compare/comparisonRow';
import {
  listShownRows,
  type ComparisonTable,
  type TableCategory,
} from '@/lib/nutrition/compare/comparisonTable';

export type TableItem = { key: string } & (
  | { kind: 'headings' }
  | { kind: 'category'; category: TableCategory }
  | { kind: 'nutrient'; row: ComparisonRow; isLast: boolean }
  | { kind: 'fold'; category: TableCategory }
);

function listCategoryItems(category: TableCategory): TableItem[] {
  const hasFold = category.foldedRows.length > 0;
  const rowItems = listShownRows(category).map((row, index, rows): TableItem => ({
    key: row.nutrient.id,
    kind: 'nutrient',
    row,
    isLast: !hasFold && index === rows.length - 1,
  }));
  const foldItems: TableItem[] = hasFold
    ? [{ key: `${category.title} fold`, kind: 'fold', category }]
    : [];
  return [{ key: category.title, kind: 'category', category }, ...rowItems, ...foldItems];
}

/** Flattens `table` for a virtual list. The food headings are its first item. */
export function listTableItems({ categories }: ComparisonTable): TableItem[] {
  if (categories.length === 0) return [];
  return [{ key: 'headings', kind: 'headings' }, ...categories.flatMap(listCategoryItems)];
}
