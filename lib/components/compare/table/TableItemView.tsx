import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { isPair, type Comparison } from '@/lib/nutrition/compare/comparison';
import type { ComparisonTable, TableCategory } from '@/lib/nutrition/compare/comparisonTable';
import { joinDetails } from '@/lib/nutrition/joinDetails';
import { formatCount } from '@/lib/nutrition/numbers';
import { layoutStyles } from '@/lib/theme/layoutStyles';
import { DENSE_PADDING, spacing } from '@/lib/theme/tokens';

import { FoodHeadings } from './FoodHeadings';
import type { TableItem } from './listTableItems';
import { NutrientRow } from './NutrientRow';
import type { TableLayout } from './tableLayout';
import { useCardStyles } from './useCardStyles';
import { AppText } from '../../ui/AppText';
import { Caption } from '../../ui/Caption';
import { TextButton } from '../../ui/TextButton';

function hasDailyShares({ listRows }: Comparison): boolean {
  return listRows().some((row) => row.cells.some((cell) => cell.dailyShare !== null));
}

interface Props {
  item: TableItem;
  table: ComparisonTable;
  layout: TableLayout;
  onSort: (nutrientId: string) => void;
  onToggleCategory: (title: string) => void;
}

function getFoldText({ openRows, foldedRows, isExpanded }: TableCategory): string {
  if (isExpanded) return 'Show fewer';
  return openRows.length === 0
    ? `Show ${formatCount(foldedRows.length, 'nutrient')}`
    : `Show ${foldedRows.length} more`;
}

export function TableItemView({ item, table, layout, onSort, onToggleCategory }: Props): ReactNode {
  const cardStyles = useCardStyles();
  const { comparison, columns, options } = table;
  switch (item.kind) {
    case 'headings':
      return <FoodHeadings columns={columns} layout={layout} />;
    case 'category':
      return (
        <View style={[cardStyles.top, layoutStyles.spread, styles.category]}>
          <AppText variant="label" tone="muted" headingLevel={2}>
            {item.category.title}
          </AppText>
          <Caption>
            {joinDetails([comparison.basisText, hasDailyShares(comparison) && '% of your day'])}
          </Caption>
        </View>
      );
    case 'nutrient':
      return (
        <View style={[cardStyles.middle, item.isLast && cardStyles.bottom]}>
          <NutrientRow
            row={item.row}
            columns={columns}
            layout={layout}
            sortOrder={options.sort?.nutrientId === item.key ? options.sort.order : null}
            onSort={isPair(comparison) ? null : onSort}
          />
        </View>
      );
    case 'fold': {
      const { title, isExpanded } = item.category;
      return (
        <View style={[cardStyles.middle, cardStyles.bottom, styles.fold]}>
          <TextButton
            text={getFoldText(item.category)}
            label={`${title}: ${getFoldText(item.category)}`}
            icon={isExpanded ? 'chevron-up' : 'chevron-down'}
            aria-expanded={isExpanded}
            onPress={() => onToggleCategory(title)}
          />
        </View>
      );
    }
  }
}

const styles = StyleSheet.create({
  category: { padding: DENSE_PADDING, paddingBottom: spacing.sm },
  fold: { paddingHorizontal: DENSE_PADDING },
});
