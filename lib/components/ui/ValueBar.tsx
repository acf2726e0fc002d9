import type { ReactNode } from 'react';
import { View } from 'react-native';

import { getBarExtent } from '@/lib/nutrition/barExtent';
import { createThemedStyles } from '@/lib/theme/themeContext';
import { gradients, type Gradient } from '@/lib/theme/themes';
import { BAR_HEIGHT } from '@/lib/theme/tokens';

import { AnimatedView } from './AnimatedView';
import { getGradientStyle } from './getGradientStyle';

interface Props {
  /** From −1 to 1. A negative bar starts at the right end. */
  fraction: number;
  /** Draws a reference mark at this fraction of the track. */
  markFraction?: number;
  gradient?: Gradient;
  /** The duration of the move to a new `fraction`. */
  transitionMs?: number;
}

export function ValueBar({
  fraction,
  markFraction,
  gradient = gradients.primary,
  transitionMs = 0,
}: Props): ReactNode {
  const styles = useStyles();
  const { startPercent, widthPercent } = getBarExtent(fraction);
  const extent = { left: `${startPercent}%`, width: `${widthPercent}%` } as const;
  const fillStyles = [
    styles.fill,
    extent,
    getGradientStyle(fraction < 0 ? gradients.negative : gradient),
  ];
  return (
    <View aria-hidden style={styles.track}>
      {transitionMs > 0 ? (
        <AnimatedView
          testID="bar-fill"
          style={[
            ...fillStyles,
            { transitionProperty: ['left', 'width'], transitionDuration: transitionMs },
          ]}
        />
      ) : (
        <View testID="bar-fill" style={fillStyles} />
      )}
      {markFraction !== undefined && (
        <View style={[styles.mark, { left: `${markFraction * 100}%` }]} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((theme) => ({
  track: { height: BAR_HEIGHT, borderRadius: BAR_HEIGHT / 2, backgroundColor: theme.raised },
  fill: {
    position: 'absolute',
    height: BAR_HEIGHT,
    borderRadius: BAR_HEIGHT / 2,
  },
  mark: { position: 'absolute', top: -2, bottom: -2, width: 1, backgroundColor: theme.text.muted },
}));
