import { useDeferredValue, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SLOTS } from '@/lib/nutrition/compare/compareView';
import type { Comparison } from '@/lib/nutrition/compare/comparison';
import { layoutStyles } from '@/lib/theme/layoutStyles';
import { spacing } from '@/lib/theme/tokens';

import { ComparisonTable } from './ComparisonTable';
import { DifferenceSummary } from './DifferenceSummary';
import { RadarPanel } from './RadarPanel';
import { ListRow } from '../ui/ListRow';
import { Panel } from '../ui/Panel';
import { PendingContent } from '../ui/PendingContent';
import { RowGroup } from '../ui/RowGroup';
import { SwitchRow } from '../ui/SwitchRow';

interface Props {
  comparison: Comparison;
  significantOnly: boolean;
  isSideBySide: boolean;
  onOpenFood: (foodId: string) => void;
  onChangeSignificantOnly: (significantOnly: boolean) => void;
}

export function ComparisonBody({
  comparison,
  significantOnly,
  isSideBySide,
  onOpenFood,
  onChangeSignificantOnly,
}: Props): ReactNode {
  // The long table renders after the radar has been painted.
  const tableComparison = useDeferredValue<Comparison | null>(comparison, null);
  return (
    <View style={isSideBySide ? styles.columns : layoutStyles.stack}>
      <View style={[layoutStyles.stack, isSideBySide && styles.summaryColumn]}>
        <RadarPanel comparison={comparison} />
        <DifferenceSummary comparison={comparison} />
        <RowGroup>
          {SLOTS.map((slot) => (
            <ListRow
              key={slot}
              title={comparison.labels[slot]}
              value="Detail"
              endIcon="chevron-forward"
              onPress={() => onOpenFood(comparison.foods[slot].id)}
            />
          ))}
        </RowGroup>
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
          <PendingContent isPending={tableComparison !== comparison} style={layoutStyles.stack}>
            <ComparisonTable comparison={tableComparison} significantOnly={significantOnly} />
          </PendingContent>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', gap: spacing.lg },
  summaryColumn: { width: 380 },
});
