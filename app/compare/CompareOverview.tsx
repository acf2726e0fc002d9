import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useSetting } from '@/hooks/useSetting';
import { BasisNotes } from '@/lib/components/compare/BasisNotes';
import { CompareBasisToggle } from '@/lib/components/compare/CompareBasisToggle';
import { ComparisonMarks } from '@/lib/components/compare/ComparisonMarks';
import { DifferenceSummary } from '@/lib/components/compare/DifferenceSummary';
import { RadarPanel } from '@/lib/components/compare/radar/RadarPanel';
import { PendingContent } from '@/lib/components/ui/PendingContent';
import type { CompareBasis } from '@/lib/nutrition/compare/compareBasis';
import { isPair, type Comparison } from '@/lib/nutrition/compare/comparison';
import { layoutStyles } from '@/lib/theme/layoutStyles';
import { DENSE_PADDING } from '@/lib/theme/tokens';

interface Props {
  basis: CompareBasis;
  comparison: Comparison | null;
  isPending: boolean;
  hasTwoColumns: boolean;
  slots: ReactNode;
  onChangeBasis: (basis: CompareBasis) => void;
}

/** What precedes the table: the foods, the basis, the summary and the radar. */
export function CompareOverview({
  basis,
  comparison,
  isPending,
  hasTwoColumns,
  slots,
  onChangeBasis,
}: Props): ReactNode {
  const energyUnit = useSetting('energyUnit');
  const columnStyle = [styles.stack, hasTwoColumns && layoutStyles.fill];
  const summary = comparison && (
    <PendingContent isPending={isPending}>
      <DifferenceSummary comparison={comparison} />
    </PendingContent>
  );
  // A summary of up to six statements would push the radar off the first screen.
  const isSummaryFirst = comparison !== null && isPair(comparison);
  return (
    <>
      <View style={[styles.stack, hasTwoColumns && styles.columns]}>
        <View style={columnStyle}>
          {slots}
          <View style={layoutStyles.tightStack}>
            <CompareBasisToggle value={basis} energyUnit={energyUnit} onChange={onChangeBasis} />
            {comparison && <BasisNotes comparison={comparison} />}
            {comparison && <ComparisonMarks comparison={comparison} />}
          </View>
          {isSummaryFirst && summary}
        </View>
        <PendingContent isPending={isPending} style={columnStyle}>
          {comparison && <RadarPanel comparison={comparison} />}
        </PendingContent>
      </View>
      {!isSummaryFirst && summary}
    </>
  );
}

const styles = StyleSheet.create({
  stack: { gap: DENSE_PADDING },
  columns: { flexDirection: 'row' },
});
