import type { ViewStyle } from 'react-native';

/** Gives a view its own compositor layer, which a browser moves without repainting it. */
export const COMPOSITED_STYLE = { willChange: 'transform' } as ViewStyle;
