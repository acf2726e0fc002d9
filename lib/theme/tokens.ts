import { Platform } from 'react-native';

export const spacing = { xs: 4, sm: 8, md: 16, lg: 24, xl: 32 } as const;
/** The padding of list rows, chips and fields, between `sm` and `md`. */
export const DENSE_PADDING = 12;
export const radius = { badge: 8, control: 12, card: 16, sheet: 24, pill: 999 } as const;

export const TOUCH_TARGET = Platform.OS === 'android' ? 48 : 44;
export const BAR_HEIGHT = 6;
export const CONTENT_WIDTH = 600;
export const TRANSITION_MS = 220;
