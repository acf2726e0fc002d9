import type { TextStyle } from 'react-native';
import { configureFonts, DefaultTheme, type MD3Theme } from 'react-native-paper';

import { DARK_THEME, LIGHT_THEME, type Theme } from './themes';
import { fontFamilies } from './typography';

/** A chip deep-copies the whole theme twice, so it has only the fonts of Chip and Snackbar. */
interface PaperTheme extends Omit<MD3Theme, 'fonts'> {
  fonts: Record<'labelLarge' | 'bodyMedium', TextStyle>;
}

/** Importing Paper's dark theme would bundle the whole library, so both themes extend its default. */
export function createPaperTheme(theme: Theme, isMotionReduced: boolean): PaperTheme {
  const inverse = theme.isDark ? LIGHT_THEME : DARK_THEME;
  const { labelLarge, bodyMedium } = configureFonts({
    config: { fontFamily: fontFamilies.semibold, fontWeight: 'normal' },
  });
  return {
    ...DefaultTheme,
    dark: theme.isDark,
    animation: { scale: isMotionReduced ? 0 : 1 },
    fonts: { labelLarge, bodyMedium },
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
