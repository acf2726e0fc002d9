export interface BarExtent {
  startPercent: number;
  widthPercent: number;
}

/** Positions a bar in its track. A diverging bar starts at the centre, and goes left if negative. */
export function getBarExtent(fraction: number, isDiverging: boolean): BarExtent {
  if (!isDiverging) return { startPercent: 0, widthPercent: fraction * 100 };
  const widthPercent = Math.abs(fraction) * 50;
  return { startPercent: fraction < 0 ? 50 - widthPercent : 50, widthPercent };
}
