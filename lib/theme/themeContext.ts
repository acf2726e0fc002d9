import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';

import { DARK_THEME, LIGHT_THEME, type Theme } from './themes';

export const ThemeContext = createContext<Theme>(DARK_THEME);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Builds one style sheet for each theme, and returns a hook that gives the current one. */
export function createThemedStyles<T extends StyleSheet.NamedStyles<T>>(
  createStyles: (theme: Theme) => T
): () => T {
  const darkStyles = StyleSheet.create(createStyles(DARK_THEME));
  const lightStyles = StyleSheet.create(createStyles(LIGHT_THEME));
  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
