import { useId } from 'react';
import type { GestureResponderEvent, NativeTouchEvent } from 'react-native';

/** Between two releases: Android's 300 ms between the taps, plus the second tap's own duration. */
const DOUBLE_TAP_TIMEOUT_MS = 400;
const TOUCH_SLOP = 24;
const MOUSE_SLOP = 3;

/** A browser passes its click event, which has these fields in place of `timestamp`. */
type TapEvent = Partial<
  NativeTouchEvent & Pick<PointerEvent, 'timeStamp' | 'pointerType' | 'detail'>
>;

interface Tap {
  controlId: string;
  x: number;
  y: number;
  /** The event's own time, which a busy JavaScript thread does not delay. */
  timeMs: number;
}

let lastTap: Tap | null = null;

function isDoubleTap(first: Tap, second: Tap, event: TapEvent): boolean {
  const slop = event.pointerType === 'mouse' ? MOUSE_SLOP : TOUCH_SLOP;
  const isNear = Math.hypot(second.x - first.x, second.y - first.y) <= slop;
  const isQuick = second.timeMs - first.timeMs < DOUBLE_TAP_TIMEOUT_MS || event.detail === 2;
  return isNear && isQuick;
}

function acceptTap(controlId: string, event: TapEvent = {}): boolean {
  // A browser's touch event has its position only in `touches`.
  const { pageX: x, pageY: y } = event.touches?.[0] ?? event;
  // A press by keyboard or screen reader has no position.
  if (!x || !y) return true;

  const tap = { controlId, x, y, timeMs: event.timestamp ?? event.timeStamp ?? 0 };
  if (lastTap && lastTap.controlId !== controlId && isDoubleTap(lastTap, tap, event)) return false;
  lastTap = tap;
  return true;
}

/**
 * Returns the test that a control applies to each tap. It rejects the second tap of a double tap
 * whose first went to another control, since this one has only just moved under the finger.
 */
export function useTapFilter(): (event?: GestureResponderEvent) => boolean {
  const controlId = useId();
  return (event) => acceptTap(controlId, event?.nativeEvent);
}
