import type { ViewStyle } from 'react-native';

/** A phone moves any view without repainting it. */
export const COMPOSITED_STYLE: ViewStyle = {};
