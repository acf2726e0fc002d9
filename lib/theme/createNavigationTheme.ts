import { DefaultTheme, type Theme as NavigationTheme } from '@react-navigation/native';

import type { Theme } from './themes';

export function createNavigationTheme(theme: Theme): NavigationTheme {
  return {
    dark: theme.isDark,
    fonts: DefaultTheme.fonts,
    colors: {
      primary: theme.text.accent,
      background: theme.screen,
      card: theme.field,
      text: theme.text.strong,
      border: theme.hairline,
      notification: theme.accentFill,
    },
  };
}
