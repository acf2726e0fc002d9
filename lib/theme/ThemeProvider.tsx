import { NavigationBar } from 'expo-navigation-bar';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, useMemo, type ReactNode } from 'react';
import { ThemeProvider as PaperThemeProvider } from 'react-native-paper';

import { createPaperTheme } from './createPaperTheme';
import { ThemeContext } from './themeContext';
import { DARK_THEME, LIGHT_THEME } from './themes';
import { IsMotionReducedContext, useSystemMotionSetting } from './useIsMotionReduced';
import { LayoutContext, useWindowLayout } from './useLayout';

interface Props {
  isDark: boolean;
  children: ReactNode;
}

export function ThemeProvider({ isDark, children }: Props): ReactNode {
  const theme = isDark ? DARK_THEME : LIGHT_THEME;
  const layout = useWindowLayout();
  const isMotionReduced = useSystemMotionSetting();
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
        <IsMotionReducedContext value={isMotionReduced}>
          <LayoutContext value={layout}>{children}</LayoutContext>
        </IsMotionReducedContext>
      </PaperThemeProvider>
    </ThemeContext>
  );
}
