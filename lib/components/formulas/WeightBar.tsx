import type { ReactNode } from 'react';
import { View } from 'react-native';

import { getBarExtent } from '@/lib/nutrition/barExtent';
import { createThemedStyles, useTheme } from '@/lib/theme/themeContext';
import { BAR_HEIGHT, radius } from '@/lib/theme/tokens';

export function getWeightTone(weight: number): 'good' | 'bad' {
  return weight > 0 ? 'good' : 'bad';
}

/** Grows from the centre: green to the right for a reward, and red to the left for a penalty. */
export function WeightBar({ weight }: { weight: number }): ReactNode {
  const styles = useStyles();
  const backgroundColor = useTheme().text[getWeightTone(weight)];
  const { startPercent, widthPercent } = getBarExtent(weight, true);
  return (
    <View aria-hidden style={styles.track}>
      <View
        style={[
          styles.fill,
          { left: `${startPercent}%`, width: `${widthPercent}%`, backgroundColor },
        ]}
      />
      <View style={styles.zeroMark} />
    </View>
  );
}

const useStyles = createThemedStyles((theme) => ({
  track: {
    height: BAR_HEIGHT,
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: theme.isDark ? theme.outline : theme.raised,
  },
  fill: { position: 'absolute', height: BAR_HEIGHT, borderRadius: radius.pill },
  zeroMark: {
    width: 2,
    height: 14,
    alignSelf: 'center',
    borderRadius: 1,
    backgroundColor: theme.text.muted,
  },
}));
