import { memo, type ReactNode } from 'react';

import { formatInteger } from '@/lib/nutrition/numbers';
import type { RankedRow } from '@/lib/nutrition/ranking/rankedRow';
import { useValueAfterPaint } from '@/lib/scheduling/useValueAfterPaint';
import { createThemedStyles } from '@/lib/theme/themeContext';
import { medalColors } from '@/lib/theme/themes';
import { radius, spacing } from '@/lib/theme/tokens';
import { useLayout } from '@/lib/theme/useLayout';

import { AnimatedView } from '../ui/AnimatedView';
import { AppText } from '../ui/AppText';
import { useTransitionMs } from '../ui/useTransitionMs';

const MEDAL_SIZE = 24;
/** Starts at the size of the plain badge that it replaces. */
const ZOOM_IN = {
  from: { transform: [{ scale: 0.8 }] },
  '60%': { transform: [{ scale: 1.15 }] },
  to: { transform: [{ scale: 1 }] },
};

/** Sits on the corner of a row's icon or, with large text, above its title. */
export const RankBadge = memo(function RankBadge({
  rank,
  medal,
}: Pick<RankedRow, 'rank' | 'medal'>): ReactNode {
  const styles = useStyles();
  const animationDuration = useTransitionMs();
  const { isSingleColumn, fontScale } = useLayout();
  const medalSize = MEDAL_SIZE * Math.max(1, fontScale * 0.8);
  const style = [styles.badge, isSingleColumn ? styles.inFlow : styles.onCorner];
  // A medal's animation starts once its row is painted.
  const hasMedal = medal !== null;
  const isAnimationReady = useValueAfterPaint(hasMedal, false) || animationDuration === 0;
  if (!hasMedal || !isAnimationReady) {
    return (
      <AppText variant="captionStrong" style={[style, styles.number]}>
        {formatInteger(rank)}
      </AppText>
    );
  }
  return (
    <AnimatedView
      testID={`medal-${medal}`}
      style={[
        style,
        styles.medal,
        { minWidth: medalSize, minHeight: medalSize },
        { backgroundColor: medalColors[medal], animationName: ZOOM_IN, animationDuration },
      ]}
    >
      <AppText variant="captionStrong" style={styles.medalText}>
        {rank}
      </AppText>
    </AnimatedView>
  );
});

const useStyles = createThemedStyles((theme) => ({
  badge: {
    minWidth: 20,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderWidth: 1,
    borderColor: theme.outline,
    borderRadius: radius.pill,
    backgroundColor: theme.card,
  },
  number: { textAlign: 'center' },
  medal: { borderWidth: 2, borderColor: theme.card },
  onCorner: { position: 'absolute', top: 3, left: spacing.xs, zIndex: 1 },
  inFlow: { alignSelf: 'flex-start' },
  medalText: { color: medalColors.text },
}));
