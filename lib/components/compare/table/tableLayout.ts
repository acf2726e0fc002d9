import { isPair, type Comparison } from '@/lib/nutrition/compare/comparison';
import { formatRow } from '@/lib/nutrition/compare/formatRow';
import { DENSE_PADDING, spacing } from '@/lib/theme/tokens';

import { estimateMaxWidth } from './textWidths';

/** The least space between two figures. Each cell has half of it on either side. */
export const CELL_GAP = spacing.sm;

/** The space on either side of a row's columns. */
export const ROW_PADDING = DENSE_PADDING - CELL_GAP / 2;

const NAME_WIDTH = 116;
const WIDE_NAME_WIDTH = 168;
const DIFFERENCE_WIDTH = 56;
const MIN_INLINE_CELL_WIDTH = 76;
const NARROW_CELL_WIDTH = 56;

export interface TableLayout {
  /** How far a crowded table extends into the screen's margin on either side. */
  overhang: number;
  /** Null if each name takes a line above its values. */
  nameWidth: number | null;
  /** Null if each difference is at the end of its name's line. */
  differenceWidth: number | null;
  cellWidth: number;
  /** False if the unit follows the name. */
  hasUnitsInCells: boolean;
  fontScale: number;
}

/** Fits every food into `tableWidth`, so that the table never scrolls sideways. */
export function computeTableLayout(
  comparison: Comparison,
  tableWidth: number,
  fontScale: number
): TableLayout {
  const foodCount = comparison.foods.length;
  const hasUnitsInCells = isPair(comparison);
  const isNarrow = tableWidth / foodCount < NARROW_CELL_WIDTH;
  const overhang = isNarrow ? spacing.sm : 0;
  const width = tableWidth + 2 * (overhang - ROW_PADDING);

  const amounts = hasUnitsInCells
    ? comparison.listRows().flatMap((row) => formatRow(row).amounts)
    : [];
  const minCellWidth = Math.max(
    MIN_INLINE_CELL_WIDTH,
    estimateMaxWidth(amounts, 'cell') + CELL_GAP
  );
  const spareWidth = width / fontScale - DIFFERENCE_WIDTH - foodCount * minCellWidth;
  const nameWidth = [WIDE_NAME_WIDTH, NAME_WIDTH].find((candidate) => candidate <= spareWidth) ?? 0;
  const differenceWidth =
    nameWidth > 0 || (hasUnitsInCells && spareWidth >= 0) ? DIFFERENCE_WIDTH : 0;
  return {
    overhang,
    nameWidth: nameWidth * fontScale || null,
    differenceWidth: differenceWidth * fontScale || null,
    cellWidth: (width - (nameWidth + differenceWidth) * fontScale) / foodCount,
    hasUnitsInCells,
    fontScale,
  };
}
