import { useCallback, useLayoutEffect, useRef, useState } from 'react';
import {
  useAnimatedReaction,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { TRANSITION_MS } from '@/lib/theme/tokens';

import { OVERSCAN } from './geometry/tiles';
import { FULL_VIEWPORT, type Viewport } from './geometry/viewport';

/** During a gesture, tiles are redrawn once they are scaled by more than this factor. */
const MAX_TILE_SCALE = 1.6;

export interface ViewportState {
  /** Changes on the UI thread in each frame of a gesture. */
  liveViewport: SharedValue<Viewport>;
  /** Follows `liveViewport` in coarse steps. It selects the tiles and ticks. */
  drawnViewport: Viewport;
  /** Where the last gesture ended. Labels are placed for it. */
  settledViewport: Viewport;
  settleViewport: (viewport: Viewport) => void;
  animateViewport: (viewport: Viewport) => void;
}

function needsRedraw(live: Viewport, drawn: Viewport): boolean {
  'worklet';
  const scale = live.zoom / drawn.zoom;
  const distance = Math.max(Math.abs(live.x / scale - drawn.x), Math.abs(live.y / scale - drawn.y));
  return distance > OVERSCAN / 2 || Math.max(scale, 1 / scale) > MAX_TILE_SCALE;
}

/** The viewport returns to the whole plot whenever `resetKey` changes. */
export function useViewport(resetKey: unknown): ViewportState {
  const liveViewport = useSharedValue(FULL_VIEWPORT);
  const requestedViewport = useSharedValue(FULL_VIEWPORT);
  const [drawnViewport, setDrawnViewport] = useState(FULL_VIEWPORT);
  const [settledViewport, setSettledViewport] = useState(FULL_VIEWPORT);

  const [previousKey, setPreviousKey] = useState(resetKey);
  if (resetKey !== previousKey) {
    setPreviousKey(resetKey);
    setDrawnViewport(FULL_VIEWPORT);
    setSettledViewport(FULL_VIEWPORT);
  }
  // An effect also runs when a hidden screen is shown again, which must not reset the viewport.
  const appliedKey = useRef(resetKey);
  useLayoutEffect(() => {
    if (appliedKey.current !== resetKey) liveViewport.set(FULL_VIEWPORT);
    appliedKey.current = resetKey;
  }, [liveViewport, resetKey]);

  useAnimatedReaction(
    () => liveViewport.get(),
    (viewport) => {
      if (!needsRedraw(viewport, requestedViewport.get())) return;
      requestedViewport.set(viewport);
      scheduleOnRN(setDrawnViewport, viewport);
    }
  );

  const settleViewport = useCallback(
    (viewport: Viewport) => {
      requestedViewport.set(viewport);
      setDrawnViewport(viewport);
      setSettledViewport(viewport);
    },
    [requestedViewport]
  );

  const animateViewport = useCallback(
    (viewport: Viewport) =>
      liveViewport.set(
        withTiming({ ...viewport }, { duration: TRANSITION_MS }, (isFinished) => {
          if (isFinished) scheduleOnRN(settleViewport, viewport);
        })
      ),
    [liveViewport, settleViewport]
  );

  return { liveViewport, drawnViewport, settledViewport, settleViewport, animateViewport };
}
