import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';

import { DARK_THEME, type Theme } from './themes';

export const ThemeContext = createContext<Theme>(DARK_THEME);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Returns a hook that gives the current theme's style sheet, which is built on first use. */
export function createThemedStyles<T extends StyleSheet.NamedStyles<T>>(
  createStyles: (theme: Theme) => T
): () => T {
  const stylesByTheme = new Map<Theme, T>();

  function getStyles(theme: Theme): T {
    const cachedStyles = stylesByTheme.get(theme);
    if (cachedStyles) return cachedStyles;
    const styles = StyleSheet.create(createStyles(theme));
    stylesByTheme.set(theme, styles);
    return styles;
  }

  return function useStyles() {
    return getStyles(useTheme());
  };
}
