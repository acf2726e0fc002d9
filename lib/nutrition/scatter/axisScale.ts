import { scaleLinear, scaleSymlog, type ScaleContinuousNumeric } from 'd3-scale';

import { computeQuantile } from '../computeQuantile';

/** The margins keep the extreme points and their markers inside the plot. */
const RANGE = [0.06, 0.94];
const UPPER_QUARTILE = 0.75;
/** An axis is linear unless its largest magnitude exceeds this multiple of the upper quartile. */
const MAX_LINEAR_RATIO = 4;
const MAX_SAMPLE_SIZE = 1000;

export interface AxisScale {
  /** Maps a value to a fraction of the axis's length. */
  getFraction: ScaleContinuousNumeric<number, number>;
  /** The magnitude below which a logarithmic axis is about linear. Null for a linear axis. */
  logConstant: number | null;
}

function estimateUpperQuartile(magnitudes: readonly number[]): number {
  const stride = Math.max(1, Math.ceil(magnitudes.length / MAX_SAMPLE_SIZE));
  const length = Math.ceil(magnitudes.length / stride);
  const sample = new Float64Array(length).map((_, index) => magnitudes[index * stride]);
  return computeQuantile(sample, UPPER_QUARTILE);
}

/**
 * Spans all of `values`. Where outliers would compress the rest, the scale is symmetric-logarithmic,
 * which unlike a plain logarithm is defined for zero and negative values.
 */
export function createAxisScale(values: Float64Array): AxisScale {
  let [minimum, maximum] = [Infinity, -Infinity];
  const nonZeroMagnitudes: number[] = [];
  for (let index = 0; index < values.length; index++) {
    const value = values[index];
    if (value < minimum) minimum = value;
    if (value > maximum) maximum = value;
    if (value !== 0) nonZeroMagnitudes.push(Math.abs(value));
  }

  const domain = [minimum, maximum];
  const maxMagnitude = Math.max(-minimum, maximum);
  const quartile = estimateUpperQuartile(nonZeroMagnitudes);
  if (maxMagnitude > MAX_LINEAR_RATIO * quartile) {
    // This constant puts the quartile halfway between zero and the largest magnitude.
    const logConstant = quartile ** 2 / (maxMagnitude - 2 * quartile);
    return { getFraction: scaleSymlog(domain, RANGE).constant(logConstant), logConstant };
  }
  return { getFraction: scaleLinear(domain, RANGE), logConstant: null };
}
