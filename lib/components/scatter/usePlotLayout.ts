import { useMemo } from 'react';

import type { AxisScale } from '@/lib/nutrition/scatter/axisScale';
import { listTicks } from '@/lib/nutrition/scatter/listTicks';
import type { ScatterPlot } from '@/lib/nutrition/scatter/scatterPlot';
import { CONTENT_WIDTH, DENSE_PADDING, spacing } from '@/lib/theme/tokens';
import { getCappedTextSize } from '@/lib/theme/typography';
import { useLayout } from '@/lib/theme/useLayout';

import { estimateTextWidth } from './geometry/estimateTextWidth';
import type { Size } from './geometry/viewport';

/** The screen's header, the axis titles, a food's card and the tab bar. */
const RESERVED_HEIGHT = 522;
const MIN_HEIGHT = 230;
const MAX_HEIGHT = 520;

export interface PlotLayout {
  /** The area that holds the points. */
  size: Size;
  /** The width of the column of values left of it. */
  yGutter: number;
  fontSize: number;
}

/** Returns the width that an axis's values need, with room for the digit that zooming adds. */
function estimateTickWidth(scale: AxisScale, fontSize: number): number {
  const texts = ['00', ...listTicks(scale, 0.1).map((tick) => tick.text)];
  return Math.max(...texts.map((text) => estimateTextWidth(`${text}.0`, fontSize))) + spacing.sm;
}

/** Derives the layout from the window, so that the first render can draw without measuring. */
export function usePlotLayout(plot: ScatterPlot): PlotLayout {
  const { width, height, fontScale } = useLayout();
  return useMemo(() => {
    const fontSize = Number(getCappedTextSize('tiny', fontScale).fontSize);
    const yGutter = estimateTickWidth(plot.y.scale, fontSize);
    const size = {
      width: Math.min(width, CONTENT_WIDTH) - 2 * spacing.md - yGutter - DENSE_PADDING,
      height: Math.min(Math.max(height - RESERVED_HEIGHT, MIN_HEIGHT), MAX_HEIGHT),
    };
    return { size, yGutter, fontSize };
  }, [plot, width, height, fontScale]);
}
