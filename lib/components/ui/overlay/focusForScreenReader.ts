import { AccessibilityInfo, Platform } from 'react-native';

type NativeView = Parameters<typeof AccessibilityInfo.sendAccessibilityEvent>[0];

/** Moves VoiceOver or TalkBack to `view`. A browser's screen reader follows the keyboard focus. */
export function focusForScreenReader(view: NativeView | null): void {
  if (view && Platform.OS !== 'web') AccessibilityInfo.sendAccessibilityEvent(view, 'focus');
}
