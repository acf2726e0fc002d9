/** Interpolates linearly between the nearest ranks, ignoring NaN. */
export function computeQuantile(values: Float64Array, quantile: number): number {
  const sorted = values.filter((value) => !Number.isNaN(value)).sort();
  const position = (sorted.length - 1) * quantile;
  const lower = sorted[Math.floor(position)];
  return lower + (sorted[Math.ceil(position)] - lower) * (position % 1);
}
