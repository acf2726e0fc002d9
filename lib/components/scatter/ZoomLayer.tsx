import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { browserStyles } from './browserStyles';
import type { Viewport } from './geometry/viewport';

interface Props {
  liveViewport: SharedValue<Viewport>;
  /** The zoom at which `children` are laid out, from the plot's top left corner. */
  zoom: number;
  children: ReactNode;
}

/**
 * Moves its children with a gesture. react-native-svg rasterises a whole `Svg` on the main thread
 * after any change inside it, a transform included, so the transform is on a view around it. The
 * inner scale is a plain style, so it changes in the same commit as the children.
 */
export function ZoomLayer({ liveViewport, zoom, children }: Props): ReactNode {
  const liveStyle = useAnimatedStyle(() => {
    const live = liveViewport.get();
    return { transform: [{ translateX: -live.x }, { translateY: -live.y }, { scale: live.zoom }] };
  });
  return (
    <Animated.View style={[styles.layer, liveStyle]}>
      <View style={[styles.layer, browserStyles.composited, { transform: [{ scale: 1 / zoom }] }]}>
        {children}
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, transformOrigin: 'left top', pointerEvents: 'none' },
});
