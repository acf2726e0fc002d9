import { useEffect, useState, type RefObject } from 'react';
import type { View } from 'react-native';

export function useOverlayFocus(
  layerRef: RefObject<View | null>,
  isActive: boolean,
  isClosing: boolean
): void {
  const [opener] = useState(() => document.activeElement);
  useEffect(() => {
    if (isClosing || !(opener instanceof HTMLElement)) return;
    // A dialog that closes with its sheet keeps the opener inert for one more commit.
    return () => queueMicrotask(() => opener.focus({ preventScroll: true }));
  }, [opener, isClosing]);

  useEffect(() => {
    const layer: unknown = layerRef.current;
    if (!isActive || !(layer instanceof HTMLElement)) return;
    layer.tabIndex = -1;
    if (!layer.contains(document.activeElement)) layer.focus({ preventScroll: true });
  }, [layerRef, isActive]);
}
