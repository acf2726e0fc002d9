import type { ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';

import { browserStyles } from './browserStyles';
import { panViewport, zoomViewport, type Point, type Size } from './geometry/viewport';
import type { ViewportState } from './useViewport';

const IS_ANDROID = Platform.OS === 'android';
/** Less than a scroll view's threshold (8 on Android, 10 on iOS), so that the pan activates first. */
const MIN_PAN_DISTANCE = 6;
const MAX_TAP_MOVEMENT = 10;
const MAX_DOUBLE_TAP_MOVEMENT = 24;
const MAX_DOUBLE_TAP_DELAY_MS = 250;

interface Props {
  viewportState: ViewportState;
  size: Size;
  onTap: (point: Point, windowY: number) => void;
  onDoubleTap: (point: Point) => void;
  children: ReactNode;
}

/** Pans and pinches on the UI thread. Until the plot is zoomed, one finger scrolls the screen. */
export function PlotGestures({
  viewportState,
  size,
  onTap,
  onDoubleTap,
  children,
}: Props): ReactNode {
  const { liveViewport, settledViewport, settleViewport } = viewportState;
  const isZoomed = settledViewport.zoom > 1;

  const pan = Gesture.Pan()
    .withTestId('plot-pan')
    .minPointers(isZoomed ? 1 : 2)
    .minDistance(MIN_PAN_DISTANCE)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      liveViewport.set(panViewport(liveViewport.get(), { x: changeX, y: changeY }, size));
    })
    .onEnd(() => scheduleOnRN(settleViewport, liveViewport.get()));
  const pinch = Gesture.Pinch()
    .withTestId('plot-pinch')
    .onTouchesDown(({ numberOfTouches }, stateManager) => {
      // Android's scroll view takes the touches after 8 dp, and a pinch activates only after 24.
      if (IS_ANDROID && numberOfTouches === 2) stateManager.activate();
    })
    .onChange(({ scaleChange, focalX, focalY }) => {
      liveViewport.set(
        zoomViewport(liveViewport.get(), scaleChange, { x: focalX, y: focalY }, size)
      );
    })
    .onEnd(() => scheduleOnRN(settleViewport, liveViewport.get()));
  const tap = Gesture.Tap()
    .withTestId('plot-tap')
    .maxDistance(MAX_TAP_MOVEMENT)
    .runOnJS(true)
    .onStart(({ x, y, absoluteY }) => onTap({ x, y }, absoluteY));
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDelay(MAX_DOUBLE_TAP_DELAY_MS)
    .maxDistance(MAX_DOUBLE_TAP_MOVEMENT)
    .runOnJS(true)
    .onStart(({ x, y }) => onDoubleTap({ x, y }));

  // A tap does not wait for a possible second one, so that a card opens without delay.
  const gesture = Gesture.Race(
    Gesture.Simultaneous(pan, pinch),
    Gesture.Simultaneous(tap, doubleTap)
  );
  return (
    <View style={isZoomed && browserStyles.scrollLock}>
      <GestureDetector gesture={gesture} touchAction="pan-y">
        {children}
      </GestureDetector>
    </View>
  );
}
