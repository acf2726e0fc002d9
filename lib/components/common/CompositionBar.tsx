import type { ReactNode } from 'react';
import { View } from 'react-native';

import { COMPONENT_LABELS, type CompositionPart } from '@/lib/nutrition/detail/composition';
import { formatNumber } from '@/lib/nutrition/numbers';
import { MISSING_VALUE_TEXT } from '@/lib/nutrition/quantity';
import { createThemedStyles } from '@/lib/theme/themeContext';
import { compositionColors } from '@/lib/theme/themes';
import { BAR_HEIGHT, DENSE_PADDING, radius, spacing } from '@/lib/theme/tokens';

import { Caption } from '../ui/Caption';

function describePart({ id, grams }: CompositionPart): string {
  const amount = grams === null ? MISSING_VALUE_TEXT : `${formatNumber(grams)} g`;
  return `${COMPONENT_LABELS[id]} ${amount}`;
}

interface Props {
  parts: readonly CompositionPart[];
  /** The grams that fill the track. */
  totalGrams: number;
  height?: number;
}

/** A stacked bar and its legend. */
export function CompositionBar({ parts, totalGrams, height = BAR_HEIGHT }: Props): ReactNode {
  const styles = useStyles();

  function renderSegment({ id, grams }: CompositionPart): ReactNode {
    if (!grams) return null;
    const width = `${(grams / totalGrams) * 100}%` as const;
    return (
      <View key={id} style={{ flexShrink: 1, width, backgroundColor: compositionColors[id] }} />
    );
  }

  return (
    <>
      <View aria-hidden style={[styles.track, { height }]}>
        {parts.map(renderSegment)}
      </View>
      <View style={styles.legend}>
        {parts.map((part) => (
          <View key={part.id} style={styles.legendItem}>
            <View style={[styles.dot, { backgroundColor: compositionColors[part.id] }]} />
            <Caption>{describePart(part)}</Caption>
          </View>
        ))}
      </View>
    </>
  );
}

const useStyles = createThemedStyles((theme) => ({
  track: {
    flexDirection: 'row',
    gap: 2,
    overflow: 'hidden',
    borderRadius: radius.pill,
    backgroundColor: theme.raised,
  },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: DENSE_PADDING, rowGap: 2 },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  dot: { width: 8, height: 8, borderRadius: radius.pill },
}));
