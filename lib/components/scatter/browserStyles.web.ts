import type { ViewStyle } from 'react-native';

export const browserStyles = {
  /** Gives a view its own compositor layer, which moves without a repaint. */
  composited: { willChange: 'transform' } as ViewStyle,
  /** Keeps a drag from scrolling the screen. `GestureDetector` ignores a changed `touchAction`. */
  scrollLock: { touchAction: 'none' } as ViewStyle,
};
