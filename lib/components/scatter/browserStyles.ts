import type { ViewStyle } from 'react-native';

/** A phone needs neither style. */
export const browserStyles: { composited?: ViewStyle; scrollLock?: ViewStyle } = {};
