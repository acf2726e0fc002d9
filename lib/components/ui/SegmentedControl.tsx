import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@/lib/theme/themeContext';
import { getTint } from '@/lib/theme/themes';
import { radius, spacing } from '@/lib/theme/tokens';
import { useLayout } from '@/lib/theme/useLayout';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

const MAX_REGULAR_SEGMENT_COUNT = 4;

export interface Segment<T> {
  value: T;
  text: string;
  disabled?: boolean;
  testID?: string;
}

interface Props<T> {
  label: string;
  segments: readonly Segment<T>[];
  value: T;
  onChange: (value: T) => void;
}

/** On one line, "100 kcal (418 kJ)" narrows the other segments until their words break. */
function wrapParenthetical(text: string): string {
  return text.replace(' (', '\n(');
}

export function SegmentedControl<T extends string>({
  label,
  segments,
  value,
  onChange,
}: Props<T>): ReactNode {
  const styles = useStyles();
  const { isCompact, isSingleColumn } = useLayout();
  const isDense = segments.length > MAX_REGULAR_SEGMENT_COUNT;
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, isSingleColumn && styles.wrapped]}
    >
      {segments.map((segment) => (
        <Touchable
          key={segment.value}
          role="radio"
          label={segment.text}
          aria-checked={segment.value === value}
          disabled={segment.disabled}
          testID={segment.testID}
          onPress={() => onChange(segment.value)}
          style={[
            styles.segment,
            isDense && !isSingleColumn && styles.denseSegment,
            segment.value === value && styles.selected,
          ]}
        >
          <AppText
            variant={isCompact || isDense ? 'captionStrong' : 'bodyStrong'}
            tone={segment.value === value ? 'strong' : 'muted'}
            style={styles.text}
          >
            {wrapParenthetical(segment.text)}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((theme) => ({
  track: {
    flexDirection: 'row',
    borderRadius: radius.control,
    backgroundColor: theme.isDark ? theme.field : theme.raised,
  },
  wrapped: { flexWrap: 'wrap' },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: 56,
    paddingHorizontal: spacing.xs,
    borderWidth: 1.5,
    borderColor: 'transparent',
    borderRadius: radius.control,
  },
  denseSegment: { flexBasis: 0, paddingHorizontal: 1 },
  selected: {
    borderColor: theme.accentFill,
    backgroundColor: theme.isDark ? getTint(theme.accentFill) : theme.card,
  },
  text: { textAlign: 'center' },
}));
