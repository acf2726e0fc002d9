import { memo, useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { clamp, useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import type { AxisScale } from '@/lib/nutrition/scatter/axisScale';
import { listTicks } from '@/lib/nutrition/scatter/listTicks';
import { createThemedStyles } from '@/lib/theme/themeContext';
import { spacing } from '@/lib/theme/tokens';

import { browserStyles } from './browserStyles';
import { estimateTextWidth } from './geometry/estimateTextWidth';
import { OVERSCAN } from './geometry/tiles';
import type { Size, Viewport } from './geometry/viewport';
import { AppText } from '../ui/AppText';

/** The height of the row of values under the plot. */
export const X_GUTTER = 22;
const Y_TICK_HEIGHT = 16;
const X_TICK_WIDTH = 96;
const MIN_TICK_GAP = 30;

interface TickProps {
  axis: 'x' | 'y';
  text: string;
  /** The distance from the plot's left or top edge at zoom 1. */
  offset: number;
  liveViewport: SharedValue<Viewport>;
  size: Size;
}

const TickLine = memo(function TickLine({
  axis,
  text,
  offset,
  liveViewport,
  size,
}: TickProps): ReactNode {
  const styles = useStyles();
  const isHorizontal = axis === 'x';
  const length = isHorizontal ? size.width : size.height;
  const liveStyle = useAnimatedStyle(() => {
    const live = liveViewport.get();
    const unclampedPosition = offset * live.zoom - live[axis];
    const position = clamp(unclampedPosition, 0, length);
    return {
      opacity: position === unclampedPosition ? 1 : 0,
      transform: [isHorizontal ? { translateX: position } : { translateY: position }],
    };
  });
  const lineSize = { ...size, [isHorizontal ? 'width' : 'height']: StyleSheet.hairlineWidth };
  return (
    <Animated.View style={[styles.tick, styles[axis], browserStyles.composited, liveStyle]}>
      <View style={[styles.line, lineSize]} />
      <AppText variant="tiny" tone="muted" numberOfLines={1}>
        {text}
      </AppText>
    </Animated.View>
  );
});

interface Props extends Omit<TickProps, 'text' | 'offset'> {
  scale: AxisScale;
  viewport: Viewport;
  fontSize: number;
}

/** One axis's values and grid lines, which follow a gesture without being scaled. */
export const AxisTicks = memo(function AxisTicks({
  scale,
  viewport,
  fontSize,
  ...tickProps
}: Props): ReactNode {
  const { axis, size } = tickProps;
  const { zoom } = viewport;
  const length = axis === 'x' ? size.width : size.height;
  const ticks = useMemo(() => {
    const zoomedLength = length * zoom;
    const getTextLength = (text: string): number =>
      axis === 'x' ? (estimateTextWidth(text, fontSize) + spacing.sm) / zoomedLength : 0;
    return listTicks(scale, MIN_TICK_GAP / zoomedLength, getTextLength);
  }, [axis, scale, fontSize, length, zoom]);

  return ticks.map(({ text, fraction }) => {
    const offset = (axis === 'x' ? fraction : 1 - fraction) * length;
    const position = offset * zoom - viewport[axis];
    if (position < -OVERSCAN || position > length + OVERSCAN) return null;
    return <TickLine key={text} text={text} offset={offset} {...tickProps} />;
  });
});

const useStyles = createThemedStyles((theme) => ({
  tick: { position: 'absolute', alignItems: 'center', gap: spacing.xs, pointerEvents: 'none' },
  x: { top: 0, left: -X_TICK_WIDTH / 2, width: X_TICK_WIDTH },
  y: { top: -Y_TICK_HEIGHT / 2, right: 0, height: Y_TICK_HEIGHT, flexDirection: 'row-reverse' },
  line: { backgroundColor: `${theme.outline}99` },
}));
