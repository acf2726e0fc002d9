import { isPair, type Comparison } from '@/lib/nutrition/compare/comparison';
import { formatRow } from '@/lib/nutrition/compare/formatRow';
import { sumValues } from '@/lib/nutrition/numbers';
import { DENSE_PADDING, spacing } from '@/lib/theme/tokens';

/** The least space between two figures. Each cell has half of it on either side. */
export const CELL_GAP = spacing.sm;

/** The space on either side of a row's columns. */
export const ROW_PADDING = DENSE_PADDING - CELL_GAP / 2;

const NAME_WIDTH = 116;
const WIDE_NAME_WIDTH = 168;
const DIFFERENCE_WIDTH = 56;
const MIN_INLINE_CELL_WIDTH = 76;
const NARROW_CELL_WIDTH = 56;

/** Advance widths in the `cellStrong` text style, rounded up. */
const DIGIT_WIDTH = 8.1;
const NARROW_CHARACTER_WIDTH = 3.4;
const WIDE_CHARACTER_WIDTH = 12;
/** The mean advance width of a name's letters in the `small` text style, rounded up. */
const LETTER_WIDTH = 7.2;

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

function getCharacterWidth(character: string): number {
  if (/[., l]/.test(character)) return NARROW_CHARACTER_WIDTH;
  return /[m%—]/.test(character) ? WIDE_CHARACTER_WIDTH : DIGIT_WIDTH;
}

/** Returns the width of the widest of `figures`, before font scaling. */
export function estimateFigureWidth(figures: readonly string[]): number {
  const maxLength = Math.max(...figures.map((figure) => figure.length));
  const candidates = figures.filter((figure) => figure.length >= maxLength - 1);
  return Math.max(...candidates.map((figure) => sumValues(Array.from(figure, getCharacterWidth))));
}

/** Returns the width of the longest word of `name`, before font scaling. */
export function estimateWordWidth(name: string): number {
  return Math.max(...name.split(/[ -]/).map((word) => word.length)) * LETTER_WIDTH;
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

  const amounts = hasUnitsInCells ? comparison.rows.flatMap((row) => formatRow(row).amounts) : [];
  const minCellWidth = Math.max(MIN_INLINE_CELL_WIDTH, estimateFigureWidth(amounts) + CELL_GAP);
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
