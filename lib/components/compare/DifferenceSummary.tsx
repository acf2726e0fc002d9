import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getSummaryCaveat, isPair, type Comparison } from '@/lib/nutrition/compare/comparison';
import { layoutStyles } from '@/lib/theme/layoutStyles';
import { DENSE_PADDING } from '@/lib/theme/tokens';

import { SlotBadge } from './SlotBadge';
import { AppText } from '../ui/AppText';
import { Caption } from '../ui/Caption';
import { Panel } from '../ui/Panel';

function describeEmptySummary(comparison: Comparison): string {
  if (comparison.listRows().every((row) => row.differencePercent === null)) {
    return 'These foods cannot be compared on this basis. Try 100 g.';
  }
  return isPair(comparison)
    ? 'These two foods are much alike in what was measured.'
    : 'No one food is clearly ahead in anything that was measured.';
}

export function DifferenceSummary({ comparison }: { comparison: Comparison }): ReactNode {
  return (
    <Panel testID="compare-summary">
      <AppText variant="label" tone="muted" headingLevel={2}>
        Biggest differences
      </AppText>
      {comparison.summary.map(({ food, text }) => (
        <View key={food.slot} style={styles.statement}>
          <SlotBadge slot={food.slot} />
          <AppText style={layoutStyles.fill}>
            <AppText variant="bodyStrong" tone="strong">
              {food.label}:
            </AppText>
            {` ${text}.`}
          </AppText>
        </View>
      ))}
      {comparison.summary.length === 0 && <AppText>{describeEmptySummary(comparison)}</AppText>}
      <Caption>{getSummaryCaveat(comparison)}</Caption>
    </Panel>
  );
}

const styles = StyleSheet.create({ statement: { flexDirection: 'row', gap: DENSE_PADDING } });
