import { scaleLinear } from 'd3-scale';

import { formatNumber, SOURCE_DIGITS } from '../numbers';
import type { AxisScale } from './axisScale';

/** The significands of a logarithmic axis's ticks. The less round they are, the more room they need. */
const SIGNIFICAND_TIERS = [
  { significands: [1, 5, 2], gapFactor: 1 },
  { significands: [3, 7, 1.5, 4, 6, 8, 9], gapFactor: 1.25 },
  {
    significands: [18, 90].flatMap((count) => scaleLinear([1, 10], []).ticks(count)),
    gapFactor: 2,
  },
];

const TICK_RANGE = [0.02, 0.98];

export interface Tick {
  text: string;
  textLength: number;
  /** A fraction of the axis's length, from its low end. */
  fraction: number;
}

interface Candidate {
  value: number;
  gapFactor: number;
}

type TextMeasurer = (text: string) => number;

function formatTick(value: number): string {
  if (Math.abs(value) >= 10_000) return `${formatTick(value / 1000)}k`;
  return formatNumber(value, SOURCE_DIGITS).replace('-', '−');
}

/** Includes most of the margins around the values, but no negative value unless there is one. */
function getTickDomain({ getFraction }: AxisScale): number[] {
  const [start, end] = TICK_RANGE.map((fraction) => getFraction.invert(fraction));
  return [getFraction.domain()[0] < 0 ? start : Math.max(start, 0), end];
}

/** d3 spaces a symmetric-logarithmic scale's ticks linearly, which leaves its low end without any. */
function listLogCandidates([minimum, maximum]: number[], logConstant: number): Candidate[] {
  const maxExponent = Math.floor(Math.log10(Math.max(-minimum, maximum)));
  const minExponent = Math.floor(Math.log10(logConstant)) - 1;
  const powers = Array.from(
    { length: maxExponent - minExponent + 1 },
    (_, index) => 10 ** (maxExponent - index)
  );
  const signedPowers = minimum < 0 ? powers.flatMap((power) => [power, -power]) : powers;
  const candidates = SIGNIFICAND_TIERS.flatMap(({ significands, gapFactor }) =>
    significands.flatMap((significand) =>
      signedPowers.map((power) => ({ value: significand * power, gapFactor }))
    )
  );
  return [{ value: 0, gapFactor: 1 }, ...candidates].filter(
    ({ value }) => value >= minimum && value <= maximum
  );
}

function listLinearCandidates(
  domain: number[],
  minGap: number,
  getTextLength: TextMeasurer
): Candidate[] {
  // d3 rounds its step down by a factor of up to 1.6.
  const listValues = (gap: number): number[] =>
    scaleLinear(domain, []).ticks(Math.max(2, 0.55 / gap));
  const textLengths = listValues(minGap).map((value) => getTextLength(formatTick(value)));
  return listValues(Math.max(minGap, ...textLengths)).map((value) => ({ value, gapFactor: 1 }));
}

/**
 * Lists round values in ascending order, at least `minGap` apart and with texts that do not overlap.
 * Gaps and lengths are fractions of the axis's length.
 */
export function listTicks(
  scale: AxisScale,
  minGap: number,
  getTextLength: TextMeasurer = () => 0
): Tick[] {
  const { getFraction, logConstant } = scale;
  const candidates =
    logConstant === null
      ? listLinearCandidates(getTickDomain(scale), minGap, getTextLength)
      : listLogCandidates(getTickDomain(scale), logConstant);
  const ticks: Tick[] = [];
  for (const { value, gapFactor } of candidates) {
    const fraction = getFraction(value);
    if (ticks.some((tick) => Math.abs(tick.fraction - fraction) < gapFactor * minGap)) continue;
    const text = formatTick(value);
    const textLength = getTextLength(text);
    const hasOverlap = ticks.some(
      (tick) => Math.abs(tick.fraction - fraction) < (tick.textLength + textLength) / 2
    );
    if (!hasOverlap) ticks.push({ text, textLength, fraction });
  }
  return ticks.sort((first, second) => first.fraction - second.fraction);
}
