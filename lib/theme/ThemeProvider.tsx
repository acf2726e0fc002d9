import { NavigationBar } from 'expo-navigation-bar';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, useMemo, type ReactNode } from 'react';
import {
  configureFonts,
  DefaultTheme,
  ThemeProvider as PaperThemeProvider,
  type MD3Theme,
} from 'react-native-paper';
import { useReducedMotion } from 'react-native-reanimated';

import { ThemeContext } from './themeContext';
import { DARK_THEME, LIGHT_THEME, type Theme } from './themes';
import { fontFamilies } from './typography';
import { LayoutContext, useWindowLayout } from './useLayout';

/** Importing Paper's dark theme would bundle the whole library, so both themes extend its default. */
function createPaperTheme(theme: Theme, isMotionReduced: boolean): MD3Theme {
  const inverse = theme.isDark ? LIGHT_THEME : DARK_THEME;
  return {
    ...DefaultTheme,
    dark: theme.isDark,
    animation: { scale: isMotionReduced ? 0 : 1 },
    fonts: configureFonts({ config: { fontFamily: fontFamilies.semibold, fontWeight: 'normal' } }),
    colors: {
      ...DefaultTheme.colors,
      elevation: { ...DefaultTheme.colors.elevation, level3: theme.card },
      primary: theme.accentFill,
      background: theme.screen,
      surface: theme.card,
      onSurface: theme.text.strong,
      onSurfaceVariant: theme.text.body,
      outline: theme.outline,
      backdrop: theme.backdrop,
      inverseSurface: inverse.raised,
      inverseOnSurface: inverse.text.strong,
      inversePrimary: inverse.text.accent,
    },
  };
}

interface Props {
  isDark: boolean;
  children: ReactNode;
}

export function ThemeProvider({ isDark, children }: Props): ReactNode {
  const theme = isDark ? DARK_THEME : LIGHT_THEME;
  const layout = useWindowLayout();
  const isMotionReduced = useReducedMotion();
  const paperTheme = useMemo(
    () => createPaperTheme(theme, isMotionReduced),
    [theme, isMotionReduced]
  );

  useEffect(() => {
    void setBackgroundColorAsync(theme.screen);
  }, [theme]);

  return (
    <ThemeContext value={theme}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      {/* React Native styles Android's bar only once, when the activity is created. */}
      <NavigationBar style={isDark ? 'light' : 'dark'} />
      <PaperThemeProvider theme={paperTheme}>
        <LayoutContext value={layout}>{children}</LayoutContext>
      </PaperThemeProvider>
    </ThemeContext>
  );
}
