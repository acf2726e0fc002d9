import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { FoodColumn } from '@/lib/nutrition/compare/sortFoods';
import { createThemedStyles } from '@/lib/theme/themeContext';
import { spacing } from '@/lib/theme/tokens';

import { CELL_GAP, ROW_PADDING, type TableLayout } from './tableLayout';
import { estimateMaxWidth, splitAtBreaks } from './textWidths';
import { AppText } from '../../ui/AppText';
import { SlotBadge } from '../SlotBadge';
import { MAX_LINE_COUNT, StaggeredHeadings } from './StaggeredHeadings';

interface Props {
  columns: readonly FoodColumn[];
  layout: TableLayout;
}

/** Hidden from screen readers, since every row's label names the foods. */
export function FoodHeadings({ columns, layout }: Props): ReactNode {
  const styles = useStyles();
  const { nameWidth, differenceWidth, cellWidth, hasUnitsInCells } = layout;
  const words = columns.flatMap(({ food }) => splitAtBreaks(food.label));
  const isStaggered = estimateMaxWidth(words, 'tiny') > cellWidth - CELL_GAP / 2;

  const renderHeading = ({ food }: FoodColumn): ReactNode => (
    <View
      key={food.slot}
      style={[styles.heading, hasUnitsInCells ? styles.pairHeading : styles.centeredHeading]}
    >
      <SlotBadge slot={food.slot} />
      <AppText
        variant="tiny"
        tone="strong"
        numberOfLines={MAX_LINE_COUNT}
        style={!hasUnitsInCells && styles.centeredText}
      >
        {food.label}
      </AppText>
    </View>
  );

  return (
    <View aria-hidden testID="food-headings" style={styles.bar}>
      {nameWidth !== null && (
        <AppText variant="tiny" tone="muted" style={[styles.cornerText, { width: nameWidth }]}>
          Nutrient
        </AppText>
      )}
      {isStaggered ? (
        <StaggeredHeadings columns={columns} cellWidth={cellWidth} />
      ) : (
        columns.map(renderHeading)
      )}
      {differenceWidth !== null && (
        <AppText
          variant="tiny"
          tone="muted"
          style={[styles.cornerText, styles.rightText, { width: differenceWidth }]}
        >
          Diff.
        </AppText>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((theme) => ({
  bar: {
    flexDirection: 'row',
    paddingHorizontal: ROW_PADDING,
    paddingVertical: spacing.sm,
    borderBottomWidth: 1,
    borderBottomColor: theme.outline,
  },
  heading: { flex: 1, gap: 3 },
  pairHeading: { paddingLeft: CELL_GAP / 2 },
  centeredHeading: { alignItems: 'center', paddingHorizontal: 2 },
  centeredText: { textAlign: 'center' },
  cornerText: { paddingHorizontal: CELL_GAP / 2, paddingTop: 23 },
  rightText: { textAlign: 'right' },
}));
