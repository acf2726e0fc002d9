import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ComparisonRow } from '@/lib/nutrition/compare/comparisonRow';
import type { FoodColumn } from '@/lib/nutrition/compare/sortFoods';
import { formatDailyShare } from '@/lib/nutrition/dailyShare';
import { spacing } from '@/lib/theme/tokens';

import { CELL_GAP, type TableLayout } from './tableLayout';
import { estimateMaxWidth } from './textWidths';
import { ValueCell } from './ValueCell';
import { SlotBadge } from '../SlotBadge';

/** From this font scale, a labelled value takes a whole line. */
const FULL_LINE_FONT_SCALE = 1.4;

interface Props {
  row: ComparisonRow;
  /** The text of each cell, in slot order. */
  texts: readonly string[];
  columns: readonly FoodColumn[];
  layout: TableLayout;
}

/** Returns each cell's share of the day, in the longest wording that fits `maxWidth`. */
function listShareTexts({ cells }: ComparisonRow, maxWidth: number): string[] {
  const noun = cells.some((cell) => cell.dailyShare?.isCeiling) ? 'limit' : 'day';
  const candidates = [` of your ${noun}`, ` of ${noun}`, ''].map((suffix) =>
    cells.map(({ dailyShare }) => (dailyShare ? formatDailyShare(dailyShare) + suffix : ''))
  );
  return (
    candidates.find((texts) => estimateMaxWidth(texts, 'tiny') <= maxWidth) ??
    candidates[candidates.length - 1]
  );
}

/** A row's values under the food headings or, if they do not fit there, each beside its letter. */
export function ValueCells({ row, texts, columns, layout }: Props): ReactNode {
  const figureWidth = estimateMaxWidth(texts, 'cell') * layout.fontScale;
  const maxFigureWidth = layout.cellWidth - CELL_GAP;
  const canShrink = layout.fontScale <= 1 && estimateMaxWidth(texts, 'tiny') <= maxFigureWidth;
  const isSmall = figureWidth > maxFigureWidth && canShrink;
  const fitsColumns = figureWidth <= maxFigureWidth || isSmall;
  const shareTexts = listShareTexts(row, maxFigureWidth);

  const renderCell = ({ food, index }: FoodColumn): ReactNode => (
    <ValueCell
      key={food.slot}
      slot={food.slot}
      cell={row.cells[index]}
      text={texts[index]}
      shareText={shareTexts[index]}
      isSmall={isSmall}
      isAmongMany={!layout.hasUnitsInCells}
    />
  );
  if (fitsColumns) return columns.map(renderCell);

  const takesFullLines = layout.fontScale >= FULL_LINE_FONT_SCALE || layout.hasUnitsInCells;
  return (
    <View style={styles.grid}>
      {columns.map((column) => (
        <View key={column.food.slot} style={[styles.gridCell, takesFullLines && styles.fullLine]}>
          <SlotBadge slot={column.food.slot} />
          {renderCell(column)}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flex: 1, flexDirection: 'row', flexWrap: 'wrap' },
  gridCell: {
    width: '50%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingLeft: spacing.xs,
  },
  fullLine: { width: '100%' },
});
