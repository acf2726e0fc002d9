import type { ReactNode } from 'react';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import type { FoodGroup } from '@/lib/nutrition/food';
import { createThemedStyles, useTheme } from '@/lib/theme/themeContext';
import { radius } from '@/lib/theme/tokens';

import { GROUP_SHAPES } from './geometry/symbolPaths';
import type { Point, Viewport } from './geometry/viewport';
import { SymbolIcon } from './SymbolIcon';
import { useGroupColor } from './useGroupColor';

const SIZE = 22;

interface Props {
  group: FoodGroup;
  /** At zoom 1. */
  position: Point;
  liveViewport: SharedValue<Viewport>;
}

export function SelectionMarker({ group, position, liveViewport }: Props): ReactNode {
  const styles = useStyles();
  const color = useGroupColor()(group);
  const liveStyle = useAnimatedStyle(() => {
    const { zoom, x, y } = liveViewport.get();
    return {
      transform: [{ translateX: position.x * zoom - x }, { translateY: position.y * zoom - y }],
    };
  });
  const colorStyle = { backgroundColor: color, boxShadow: `0 0 0 4px ${color}66` };
  return (
    <Animated.View testID="plot-selection" style={[styles.marker, colorStyle, liveStyle]}>
      <SymbolIcon shape={GROUP_SHAPES[group]} fill={useTheme().card} />
    </Animated.View>
  );
}

const useStyles = createThemedStyles((theme) => ({
  marker: {
    position: 'absolute',
    top: -SIZE / 2,
    left: -SIZE / 2,
    width: SIZE,
    height: SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: theme.card,
    borderRadius: radius.pill,
    pointerEvents: 'none',
  },
}));
