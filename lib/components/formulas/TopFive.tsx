import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { joinDetails } from '@/lib/nutrition/joinDetails';
import { getMarkedSubtitle } from '@/lib/nutrition/own/ownTable';
import { formatQuantity } from '@/lib/nutrition/quantity';
import type { RankedRow } from '@/lib/nutrition/ranking/rankedRow';
import { layoutStyles } from '@/lib/theme/layoutStyles';
import { DENSE_PADDING, spacing } from '@/lib/theme/tokens';
import { useLayout } from '@/lib/theme/useLayout';

import { FoodIcon } from '../common/FoodIcon';
import { AppText } from '../ui/AppText';
import { Caption } from '../ui/Caption';
import { Panel } from '../ui/Panel';
import { PendingContent } from '../ui/PendingContent';

interface Props {
  rows: readonly RankedRow[];
  /** The basis and filters in effect, or why there are no rows. */
  caption: string;
  cautions?: readonly string[];
  isPending: boolean;
  /** Leaves more room for a form above it. */
  isDense?: boolean;
}

export function TopFive({ rows, caption, cautions, isPending, isDense }: Props): ReactNode {
  const { isSingleColumn } = useLayout();
  return (
    <Panel testID="top-five" style={isDense && styles.denseCard}>
      <View style={layoutStyles.spread}>
        <AppText variant="label" tone="accent" headingLevel={2}>
          Top five
        </AppText>
        <Caption style={layoutStyles.shrink}>{caption}</Caption>
      </View>
      {rows.length > 0 && (
        <PendingContent
          isPending={isPending}
          style={isDense ? styles.denseRows : layoutStyles.tightStack}
        >
          {rows.map(({ rank, food, quantity, isPartial }) => (
            <View key={food.id} accessible style={layoutStyles.row}>
              <AppText variant="cellStrong" tone="muted">
                {rank}
              </AppText>
              {!isSingleColumn && <FoodIcon food={food} size={isDense ? 20 : 30} />}
              <AppText
                variant="bodyStrong"
                tone="strong"
                numberOfLines={isSingleColumn ? undefined : 1}
                style={layoutStyles.fill}
              >
                {food.title}{' '}
                <Caption>
                  {joinDetails([isPartial && 'Partial data', getMarkedSubtitle(food)])}
                </Caption>
              </AppText>
              <AppText variant="cellStrong" tone="strong">
                {formatQuantity(quantity)}
              </AppText>
            </View>
          ))}
        </PendingContent>
      )}
      <Caption tone="caution">{cautions?.join(' ')}</Caption>
    </Panel>
  );
}

const styles = StyleSheet.create({
  denseCard: { gap: spacing.sm, padding: DENSE_PADDING },
  denseRows: { gap: spacing.xs },
});
