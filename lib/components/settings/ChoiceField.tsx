import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { DENSE_PADDING, spacing } from '@/lib/theme/tokens';

import { AppText } from '../ui/AppText';
import { Caption } from '../ui/Caption';
import { SegmentedControl, type Segment } from '../ui/SegmentedControl';

interface Props<T> {
  label: string;
  hint?: string;
  segments: readonly Segment<T>[];
  value: T;
  onChange: (value: T) => void;
}

export function ChoiceField<T extends string>({ hint, ...controlProps }: Props<T>): ReactNode {
  return (
    <View style={styles.field}>
      <View>
        <AppText variant="name" tone="strong">
          {controlProps.label}
        </AppText>
        <Caption>{hint}</Caption>
      </View>
      <SegmentedControl {...controlProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm, paddingHorizontal: spacing.md, paddingVertical: DENSE_PADDING },
});
