import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useLayout } from '@/lib/theme/useLayout';

import { PillSwitch } from '../ui/PillSwitch';

const OPTIONS = [
  { value: false, text: 'List', testID: 'show-list' },
  { value: true, text: 'Chart', testID: 'show-chart' },
];
const TEXT_WIDTH = 56;
const TOTAL_PADDING = 44;

export function useChartSwitchWidth(): number {
  return TEXT_WIDTH * Math.max(1, useLayout().fontScale) + TOTAL_PADDING;
}

interface Props {
  isChart: boolean;
  onChange: (isChart: boolean) => void;
}

/** Sits in its parent's top right corner, where the count line leaves room for it. */
export function ChartSwitch({ isChart, onChange }: Props): ReactNode {
  const width = useChartSwitchWidth();
  return (
    <PillSwitch
      label="Show as"
      emphasis="secondary"
      options={OPTIONS}
      value={isChart}
      onChange={onChange}
      style={[styles.corner, { width }]}
    />
  );
}

const styles = StyleSheet.create({
  corner: { position: 'absolute', top: -8, right: 0 },
});
