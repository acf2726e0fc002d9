import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { layoutStyles } from '@/lib/theme/layoutStyles';
import { DENSE_PADDING, spacing } from '@/lib/theme/tokens';
import { useLayout } from '@/lib/theme/useLayout';

import { AppText } from '../ui/AppText';
import { Caption } from '../ui/Caption';
import { Icon, type IconName } from '../ui/Icon';
import { SegmentedControl, type Segment } from '../ui/SegmentedControl';

/** In unscaled text. */
const INLINE_SEGMENT_WIDTH = 66;

interface Props<T> {
  icon: IconName;
  setting: { name: string; options: readonly Segment<T>[] };
  hint?: string;
  /** Puts options of one short word beside the label, where they fit. */
  isInline?: boolean;
  value: T;
  onChange: (value: T) => void;
}

export function ChoiceField<T extends string>({
  icon,
  setting: { name, options },
  hint,
  isInline,
  ...controlProps
}: Props<T>): ReactNode {
  const { fontScale, isSingleColumn } = useLayout();
  const inlineWidth = options.length * INLINE_SEGMENT_WIDTH * fontScale;
  return (
    <View style={styles.field}>
      <View style={styles.label}>
        {!isSingleColumn && <Icon name={icon} tone="accent" />}
        <View style={layoutStyles.shrink}>
          <AppText variant="name" tone="strong">
            {name}
          </AppText>
          <Caption>{hint}</Caption>
        </View>
      </View>
      <View style={[styles.control, { width: isInline ? inlineWidth : '100%' }]}>
        <SegmentedControl label={name} segments={options} {...controlProps} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    ...layoutStyles.wrap,
    rowGap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: DENSE_PADDING,
  },
  // On one line the label takes the spare width. On a line of its own, the control does.
  label: { ...layoutStyles.row, flexGrow: 1000, maxWidth: '100%', gap: DENSE_PADDING },
  control: { flexGrow: 1, maxWidth: '100%' },
});
