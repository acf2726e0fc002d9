import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { BalanceRow } from '@/lib/nutrition/recipes/balance';
import { groupBalanceRows, summarizeBalance } from '@/lib/nutrition/recipes/describeBalance';
import type { EnergyUnit } from '@/lib/nutrition/units';
import { layoutStyles } from '@/lib/theme/layoutStyles';
import { spacing } from '@/lib/theme/tokens';
import { useLayout } from '@/lib/theme/useLayout';

import { BalanceBar } from './BalanceBar';
import { AppText } from '../ui/AppText';
import { Caption } from '../ui/Caption';
import { Panel } from '../ui/Panel';
import { TextButton } from '../ui/TextButton';
import { useAnnouncement } from '../ui/useAnnouncement';

const COLLAPSED_GAP_COUNT = 4;

interface Props {
  rows: readonly BalanceRow[];
  energyUnit: EnergyUnit;
}

/** The largest gaps and the limits, with every other target a tap away. */
export function BalancePanel({ rows, energyUnit }: Props): ReactNode {
  const { isSingleColumn } = useLayout();
  const [isExpanded, setIsExpanded] = useState(false);
  const [summary, unknownText] = summarizeBalance(rows);
  useAnnouncement(summary);

  const allSections = groupBalanceRows(rows);
  const { gaps, limits } = allSections;
  const largestGaps = { title: 'Most lacking', rows: gaps.rows.slice(0, COLLAPSED_GAP_COUNT) };
  const sections = isExpanded ? Object.values(allSections) : [largestGaps, limits];
  const cellStyle = isSingleColumn ? styles.fullCell : styles.halfCell;
  return (
    <Panel style={styles.panel}>
      <View style={layoutStyles.spread}>
        <View style={layoutStyles.spreadText}>
          <AppText variant="name" tone="strong">
            {summary}
          </AppText>
          <Caption>{unknownText}</Caption>
        </View>
        <TextButton
          text={isExpanded ? 'Show less' : 'Show all'}
          label={isExpanded ? 'Show less' : 'Show all targets'}
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      </View>
      {sections
        .filter((section) => section.rows.length > 0)
        .map((section) => (
          <View key={section.title} style={layoutStyles.tightStack}>
            <AppText variant="label" tone="muted" headingLevel={2}>
              {section.title}
            </AppText>
            <View style={styles.grid}>
              {section.rows.map((row) => (
                <View key={`${row.kind} ${row.nutrient.id}`} style={cellStyle}>
                  <BalanceBar row={row} energyUnit={energyUnit} />
                </View>
              ))}
            </View>
          </View>
        ))}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { paddingTop: spacing.sm },
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: spacing.sm,
  },
  halfCell: { width: '47%' },
  fullCell: { width: '100%' },
});
