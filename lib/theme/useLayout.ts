import { createContext, useContext, useMemo } from 'react';
import { Dimensions, useWindowDimensions, type ScaledSize } from 'react-native';

import { MANUAL_FONT_SCALE } from './platformText';
import { CONTENT_WIDTH } from './tokens';

const REGULAR_PHONE_MIN_WIDTH = 388;
const WIDE_MIN_WIDTH = 700;
/** Below this width, measured in unscaled text, a name and a value do not fit side by side. */
const SIDE_BY_SIDE_MIN_WIDTH = 280;

export interface Layout {
  width: number;
  height: number;
  fontScale: number;
  /** A small phone, or a regular one with enlarged text. */
  isCompact: boolean;
  /** Text is so large for the window that rows lay their parts out vertically. */
  isSingleColumn: boolean;
  /** A tablet or desktop. */
  isWide: boolean;
}

function createLayout({ width, height, fontScale: systemFontScale }: ScaledSize): Layout {
  const fontScale = systemFontScale * MANUAL_FONT_SCALE;
  const textWidth = Math.min(width, CONTENT_WIDTH) / fontScale;
  return {
    width,
    height,
    fontScale,
    isCompact: textWidth < REGULAR_PHONE_MIN_WIDTH,
    isSingleColumn: textWidth < SIDE_BY_SIDE_MIN_WIDTH,
    isWide: width >= WIDE_MIN_WIDTH,
  };
}

export const LayoutContext = createContext(createLayout(Dimensions.get('window')));

/** For the provider. Hundreds of rows read the layout, and they share this one subscription. */
export function useWindowLayout(): Layout {
  const dimensions = useWindowDimensions();
  return useMemo(() => createLayout(dimensions), [dimensions]);
}

export function useLayout(): Layout {
  return useContext(LayoutContext);
}
