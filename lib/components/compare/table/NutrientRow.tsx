import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { FoodSort } from '@/lib/nutrition/compare/compareView';
import type { ComparisonRow } from '@/lib/nutrition/compare/comparisonRow';
import { formatDifference, isSignificant } from '@/lib/nutrition/compare/difference';
import { formatRow, type RowTexts } from '@/lib/nutrition/compare/formatRow';
import type { FoodColumn } from '@/lib/nutrition/compare/sortFoods';
import { describeDailyShare } from '@/lib/nutrition/dailyShare';
import { layoutStyles } from '@/lib/theme/layoutStyles';
import { TOUCH_TARGET } from '@/lib/theme/tokens';

import { CELL_GAP, ROW_PADDING, type TableLayout } from './tableLayout';
import { estimateMaxWidth, splitAtBreaks } from './textWidths';
import { ValueCells } from './ValueCells';
import { AppText } from '../../ui/AppText';
import { Touchable } from '../../ui/Touchable';

const SORT_TEXTS = { desc: 'highest first', asc: 'lowest first' };

interface Props {
  row: ComparisonRow;
  columns: readonly FoodColumn[];
  layout: TableLayout;
  /** Set if the foods are sorted by this row. */
  sortOrder: FoodSort['order'] | null;
  /** Null if the foods cannot be sorted. */
  onSort: ((nutrientId: string) => void) | null;
}

function describeRow({ row, columns, sortOrder }: Props, { amounts }: RowTexts): string {
  const parts = columns.map(({ food, index }) => {
    const { quantity, isHighest, dailyShare } = row.cells[index];
    const shareText = dailyShare ? `, ${describeDailyShare(dailyShare)}` : '';
    return `${food.label} ${quantity ? amounts[index] : 'no value'}${shareText}${isHighest ? ', highest' : ''}`;
  });
  if (row.differencePercent !== null) {
    parts.push(`difference ${formatDifference(row.differencePercent)}`);
  }
  if (sortOrder) parts.push(`sorted ${SORT_TEXTS[sortOrder]}`);
  return `${row.nutrient.name}: ${parts.join('; ')}`;
}

export const NutrientRow = memo(function NutrientRow(props: Props): ReactNode {
  const { row, columns, layout, sortOrder, onSort } = props;
  const { nameWidth, differenceWidth, hasUnitsInCells } = layout;
  const { id, name } = row.nutrient;
  const texts = formatRow(row);
  const isNameInline =
    nameWidth !== null &&
    estimateMaxWidth(splitAtBreaks(name), 'small') * layout.fontScale <= nameWidth - CELL_GAP;

  const nameText = (
    <AppText
      variant="small"
      tone="strong"
      style={[styles.text, isNameInline ? { width: nameWidth } : styles.nameAbove]}
    >
      {name}
      {!hasUnitsInCells && <AppText variant="small" tone="muted">{` ${texts.unit}`}</AppText>}
      {sortOrder && (
        <AppText variant="small" tone="accent">{` · ${SORT_TEXTS[sortOrder]}`}</AppText>
      )}
    </AppText>
  );
  const differenceText = (
    <AppText
      variant="cell"
      tone={isSignificant(row.differencePercent) && differenceWidth !== null ? 'strong' : 'muted'}
      style={
        differenceWidth === null ? styles.text : [styles.difference, { width: differenceWidth }]
      }
    >
      {`${differenceWidth === null ? 'Diff. ' : ''}${formatDifference(row.differencePercent)}`}
    </AppText>
  );
  const content = (
    <>
      {!isNameInline && (
        <View style={layoutStyles.spread}>
          {nameText}
          {differenceWidth === null && differenceText}
        </View>
      )}
      <View style={styles.valueLine}>
        {isNameInline ? nameText : nameWidth !== null && <View style={{ width: nameWidth }} />}
        <ValueCells
          row={row}
          texts={hasUnitsInCells ? texts.amounts : texts.numbers}
          columns={columns}
          layout={layout}
        />
        {differenceWidth !== null && differenceText}
      </View>
    </>
  );

  const label = describeRow(props, texts);
  const rowProps = { testID: `nutrient-row-${id}`, style: styles.row };
  return onSort ? (
    <Touchable
      label={label}
      accessibilityHint="Sorts the foods"
      onPress={() => onSort(id)}
      {...rowProps}
    >
      {content}
    </Touchable>
  ) : (
    <View accessible role="group" aria-label={label} {...rowProps}>
      {content}
    </View>
  );
});

const styles = StyleSheet.create({
  row: {
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: ROW_PADDING,
    paddingVertical: 6,
  },
  valueLine: { flexDirection: 'row' },
  text: { alignSelf: 'center', paddingHorizontal: CELL_GAP / 2 },
  nameAbove: { flexGrow: 1, flexBasis: '60%' },
  difference: { alignSelf: 'center', paddingRight: CELL_GAP / 2, textAlign: 'right' },
});
