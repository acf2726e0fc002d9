import type { ReactNode } from 'react';
import { View } from 'react-native';

import { layoutStyles } from '@/lib/theme/layoutStyles';

import { Caption } from '../ui/Caption';
import { ValueBar } from '../ui/ValueBar';

interface Props {
  label: string;
  /** From 0 to 1. */
  fraction: number;
}

export function ProgressLine({ label, fraction }: Props): ReactNode {
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={layoutStyles.tightStack}
    >
      <Caption>{`${label}… ${percent}%`}</Caption>
      <ValueBar fraction={fraction} />
    </View>
  );
}
