import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { listBiggestDifferences } from '@/lib/nutrition/compare/biggestDifferences';
import type { Comparison } from '@/lib/nutrition/compare/comparison';
import { layoutStyles } from '@/lib/theme/layoutStyles';
import { DENSE_PADDING } from '@/lib/theme/tokens';

import { SlotBadge } from './SlotBadge';
import { AppText } from '../ui/AppText';
import { Panel } from '../ui/Panel';
import { Section } from '../ui/Section';

export function DifferenceSummary({ comparison }: { comparison: Comparison }): ReactNode {
  const statements = listBiggestDifferences(comparison);
  const isComparable = comparison.rows.some((row) => row.differencePercent !== null);
  return (
    <Section title="Biggest differences">
      <Panel>
        {statements.map(({ slot, text }) => (
          <View key={slot} style={styles.statement}>
            <SlotBadge slot={slot} />
            <AppText style={layoutStyles.fill}>{text}</AppText>
          </View>
        ))}
        {statements.length === 0 && (
          <AppText>
            {isComparable
              ? 'These two foods are much alike in what was measured.'
              : 'These foods cannot be compared on this basis. Try 100 g.'}
          </AppText>
        )}
      </Panel>
    </Section>
  );
}

const styles = StyleSheet.create({ statement: { flexDirection: 'row', gap: DENSE_PADDING } });
