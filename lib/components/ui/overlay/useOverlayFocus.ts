import { useEffect, useState, type RefObject } from 'react';
import { Keyboard, type View } from 'react-native';

import { focusForScreenReader } from './focusForScreenReader';
import { getLastPressedControl } from '../lastPressedControl';

/** Takes the focus from the screen while an overlay is open, and returns it to the opening control. */
export function useOverlayFocus(
  _layerRef: RefObject<View | null>,
  _isActive: boolean,
  isClosing: boolean
): void {
  const [opener] = useState(getLastPressedControl);
  useEffect(() => {
    if (isClosing) return;
    Keyboard.dismiss();
    return () => {
      Keyboard.dismiss();
      focusForScreenReader(opener);
    };
  }, [opener, isClosing]);
}
