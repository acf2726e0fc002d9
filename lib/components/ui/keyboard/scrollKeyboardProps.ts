import { Keyboard, type ScrollViewProps } from 'react-native';

/** A tap on a control works with the keyboard open, and a scroll dismisses the keyboard. */
export const SCROLL_KEYBOARD_PROPS = {
  keyboardShouldPersistTaps: 'handled',
  // `keyboardDismissMode` would also react to a programmatic scroll in a browser.
  onScrollBeginDrag: () => Keyboard.dismiss(),
} as const satisfies ScrollViewProps;
