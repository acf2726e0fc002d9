import { countDecimals, roundToTotal, sumValues } from '../numbers';
import { createScoreQuantity, formatQuantity, type Quantity } from '../quantity';

/** One term's contribution to a food's score. */
export interface ScorePart {
  label: string;
  /** Null if the nutrient is not measured. */
  amount: Quantity | null;
  /** Null unless the score is a formula. */
  weight: number | null;
  points: number;
  /** Follows the amount, such as its share of the day. */
  note?: string;
}

export interface BreakdownLine extends ScorePart {
  pointsText: string;
  /** True for the lowest term of a score that takes the minimum. */
  isLimiting: boolean;
}

export interface ScoreBreakdown {
  score: Quantity;
  lines: BreakdownLine[];
  /** The sum of the points, where the score is capped below it. */
  uncappedScore: Quantity | null;
  /** States the basis of the amounts. */
  note: string;
}

type BreakdownFigures = Omit<ScoreBreakdown, 'note'>;

/** Rounds the points so that, as displayed, they sum to `total` as displayed. */
function listSummedLines(parts: readonly ScorePart[], total: Quantity): BreakdownLine[] {
  const decimals = countDecimals(total.value, total.significantDigits);
  const roundedTotal = Number(total.value.toPrecision(total.significantDigits));
  const exactPoints = parts.map((part) => part.points);
  return roundToTotal(exactPoints, roundedTotal, decimals).map((points, index) => ({
    ...parts[index],
    pointsText: points === 0 ? '0' : (points < 0 ? '−' : '+') + Math.abs(points).toFixed(decimals),
    isLimiting: false,
  }));
}

export function createSummedBreakdown(
  parts: readonly ScorePart[],
  value: number,
  maxScore = Infinity
): BreakdownFigures {
  const score = createScoreQuantity(value);
  const pointTotal = sumValues(parts.map((part) => part.points));
  const uncappedScore = pointTotal > maxScore ? createScoreQuantity(pointTotal) : null;
  return { score, lines: listSummedLines(parts, uncappedScore ?? score), uncappedScore };
}

export function createMinimumBreakdown(
  parts: readonly ScorePart[],
  value: number
): BreakdownFigures {
  const lines = parts.map((part) => ({
    ...part,
    pointsText: formatQuantity(createScoreQuantity(part.points)),
    isLimiting: part.points === value,
  }));
  return { score: createScoreQuantity(value), lines, uncappedScore: null };
}
