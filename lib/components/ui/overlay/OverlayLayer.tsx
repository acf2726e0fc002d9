import { useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getCoveredProps } from './getCoveredProps';
import { IsClosingContext, type OverlayContent } from './overlayContext';
import { useBackKey } from './useBackKey';
import { useOverlayFocus } from './useOverlayFocus';

interface Props extends OverlayContent {
  /** True for the top overlay of the screen in view. */
  isActive: boolean;
  isClosing: boolean;
}

export function OverlayLayer({
  label,
  onRequestClose,
  isActive,
  isClosing,
  children,
}: Props): ReactNode {
  const layerRef = useRef<View>(null);
  useBackKey(isActive, onRequestClose);
  useOverlayFocus(layerRef, isActive, isClosing);
  return (
    <View
      ref={layerRef}
      role="dialog"
      aria-label={label}
      aria-modal={isActive}
      aria-hidden={isClosing}
      collapsable={false}
      onAccessibilityEscape={onRequestClose}
      pointerEvents="box-none"
      style={StyleSheet.absoluteFill}
      {...getCoveredProps(!isActive && !isClosing)}
    >
      <IsClosingContext value={isClosing}>{children}</IsClosingContext>
    </View>
  );
}
