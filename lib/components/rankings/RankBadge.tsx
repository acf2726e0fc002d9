import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { formatInteger } from '@/lib/nutrition/numbers';
import type { RankedRow } from '@/lib/nutrition/ranking/rankedRow';
import { medalColors } from '@/lib/theme/themes';
import { radius } from '@/lib/theme/tokens';
import { useLayout } from '@/lib/theme/useLayout';

import { AppText } from '../ui/AppText';
import { useTransitionMs } from '../ui/useTransitionMs';

const MEDAL_SIZE = 30;
const ZOOM_IN = { from: { transform: [{ scale: 0.4 }] }, to: { transform: [{ scale: 1 }] } };

export function RankBadge({ rank, medal }: Pick<RankedRow, 'rank' | 'medal'>): ReactNode {
  const animationDuration = useTransitionMs();
  const minWidth = MEDAL_SIZE * Math.max(1, useLayout().fontScale * 0.7);
  if (rank === null) return null;
  if (medal === null) {
    return (
      <View style={styles.badge}>
        <AppText variant="cellStrong" tone="muted">
          {formatInteger(rank)}
        </AppText>
      </View>
    );
  }
  return (
    <Animated.View
      testID={`medal-${medal}`}
      style={[
        styles.badge,
        styles.medal,
        {
          minWidth,
          backgroundColor: medalColors[medal],
          animationName: ZOOM_IN,
          animationDuration,
        },
      ]}
    >
      <AppText variant="cellStrong" style={styles.medalText}>
        {rank}
      </AppText>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: MEDAL_SIZE,
    minHeight: MEDAL_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  medal: { borderWidth: 3, borderColor: medalColors.rim, borderRadius: radius.pill },
  medalText: { color: medalColors.text },
});
