import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  getTargetFraction,
  type BalanceRow,
  type BalanceStatus,
} from '@/lib/nutrition/recipes/balance';
import {
  describeRowAmount,
  formatRowPercent,
  getRowName,
} from '@/lib/nutrition/recipes/describeBalance';
import type { EnergyUnit } from '@/lib/nutrition/units';
import { layoutStyles } from '@/lib/theme/layoutStyles';
import { gradients, type Gradient, type Tone } from '@/lib/theme/themes';
import { spacing } from '@/lib/theme/tokens';
import { useLayout } from '@/lib/theme/useLayout';

import { AppText } from '../ui/AppText';
import { Caption } from '../ui/Caption';
import { ValueBar } from '../ui/ValueBar';

const PERCENT_TONES: Record<BalanceStatus, Tone> = {
  lacking: 'strong',
  met: 'good',
  within: 'strong',
  over: 'caution',
  unknown: 'muted',
};

function getGradient({ kind, status }: BalanceRow): Gradient {
  if (status === 'over') return gradients.negative;
  return kind === 'ceiling' ? gradients.secondary : gradients.primary;
}

interface Props {
  row: BalanceRow;
  energyUnit: EnergyUnit;
}

/** A bar whose track is the row's target. */
export function BalanceBar({ row, energyUnit }: Props): ReactNode {
  const { isCompact } = useLayout();
  const name = getRowName(row);
  const percentText = formatRowPercent(row);
  const amountText = describeRowAmount(row, energyUnit);
  const note = row.isLowerBound ? row.note : null;
  const label = [name, amountText, row.amount !== null && percentText, note]
    .filter(Boolean)
    .join(', ');
  return (
    <View accessible role="group" aria-label={label} style={styles.bar}>
      <View style={[layoutStyles.spread, styles.heading]}>
        <AppText
          variant={isCompact ? 'captionStrong' : 'bodyStrong'}
          tone="strong"
          style={layoutStyles.shrink}
        >
          {name}
        </AppText>
        <AppText
          variant="cellStrong"
          tone={row.kind === 'reference' ? 'strong' : PERCENT_TONES[row.status]}
        >
          {percentText}
        </AppText>
      </View>
      <ValueBar fraction={Math.min(1, getTargetFraction(row))} gradient={getGradient(row)} />
      <Caption>{note ? `${amountText}. ${note}` : amountText}</Caption>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { gap: spacing.xs },
  heading: { alignItems: 'baseline', columnGap: spacing.xs },
});
