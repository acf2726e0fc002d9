import type { TextStyle } from 'react-native';

import { createThemedStyles } from './themeContext';

/** Returns a text colour style for each `Tone`. */
export const useToneStyles = createThemedStyles((theme): Record<string, TextStyle> =>
  Object.fromEntries(Object.entries(theme.text).map(([tone, color]) => [tone, { color }]))
);
