/** A press event with the position and time that Testing Library's own events lack. */
export function createTapEvent(pageY = 200) {
  return { nativeEvent: { pageX: 100, pageY, timestamp: Date.now() } };
}
