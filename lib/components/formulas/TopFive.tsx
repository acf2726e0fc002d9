import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { RankedRow } from '@/lib/nutrition/ranking/rankedRow';
import { layoutStyles } from '@/lib/theme/layoutStyles';
import { DENSE_PADDING, spacing } from '@/lib/theme/tokens';

import { TopFiveRow } from './TopFiveRow';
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
          {rows.map((row, position) => (
            <TopFiveRow key={position} row={row} iconSize={isDense ? 20 : 30} />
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
