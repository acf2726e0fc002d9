import { useDeferredValue, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Comparison } from '@/lib/nutrition/compare/comparison';
import { layoutStyles } from '@/lib/theme/layoutStyles';
import { spacing } from '@/lib/theme/tokens';

import { ComparisonTable } from './ComparisonTable';
import { DifferenceSummary } from './DifferenceSummary';
import { RadarPanel } from './RadarPanel';
import { Panel } from '../ui/Panel';
import { SwitchRow } from '../ui/SwitchRow';

interface Props {
  comparison: Comparison;
  significantOnly: boolean;
  isSideBySide: boolean;
  onChangeSignificantOnly: (significantOnly: boolean) => void;
}

export function ComparisonBody({
  comparison,
  significantOnly,
  isSideBySide,
  onChangeSignificantOnly,
}: Props): ReactNode {
  // The long table renders after the radar has been painted.
  const tableComparison = useDeferredValue<Comparison | null>(comparison, null);
  return (
    <View style={isSideBySide ? styles.columns : layoutStyles.stack}>
      <View style={[layoutStyles.stack, isSideBySide && styles.summaryColumn]}>
        <RadarPanel comparison={comparison} />
        <DifferenceSummary comparison={comparison} />
      </View>
      <View style={[layoutStyles.stack, isSideBySide && layoutStyles.fill]}>
        <Panel isFlush>
          <SwitchRow
            label="Only differences ≥10%"
            value={significantOnly}
            onChange={onChangeSignificantOnly}
          />
        </Panel>
        {tableComparison && (
          <ComparisonTable comparison={tableComparison} significantOnly={significantOnly} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', gap: spacing.lg },
  summaryColumn: { width: 380 },
});
