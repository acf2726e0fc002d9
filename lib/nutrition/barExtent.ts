export interface BarExtent {
  startPercent: number;
  widthPercent: number;
}

/**
 * Positions a bar in its track. A negative bar runs leftwards: from the centre if it diverges, and
 * otherwise from the right end.
 */
export function getBarExtent(fraction: number, isDiverging = false): BarExtent {
  const maxWidthPercent = isDiverging ? 50 : 100;
  const widthPercent = Math.abs(fraction) * maxWidthPercent;
  const startPercent = fraction < 0 ? maxWidthPercent - widthPercent : 100 - maxWidthPercent;
  return { startPercent, widthPercent };
}
