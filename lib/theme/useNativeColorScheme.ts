import { useEffect } from 'react';
import { Appearance, Platform } from 'react-native';

/** Applies the chosen theme to what the system draws: share sheets, pickers and scroll bars. */
export function useNativeColorScheme(choice: 'system' | 'dark' | 'light'): void {
  useEffect(() => {
    if (Platform.OS === 'web') return;
    Appearance.setColorScheme(choice === 'system' ? 'unspecified' : choice);
  }, [choice]);
}
