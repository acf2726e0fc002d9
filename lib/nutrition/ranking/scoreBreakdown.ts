import { countDecimals, roundToTotal, sumValues } from '../numbers';
import { createScoreQuantity, formatQuantity, type Quantity } from '../quantity';
import type { ScorePart } from './metric';
import type { RankingResult } from './rankingResult';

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
}

function listMinimumLines(parts: readonly ScorePart[], score: Quantity): BreakdownLine[] {
  return parts.map((part) => ({
    ...part,
    pointsText: formatQuantity(createScoreQuantity(part.points)),
    isLimiting: part.points === score.value,
  }));
}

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

export function getScoreBreakdown(
  { ranking, subject }: Pick<RankingResult, 'ranking' | 'subject'>,
  foodIndex: number
): ScoreBreakdown {
  const score = ranking.metric.getQuantity(foodIndex);
  const parts = ranking.metric.getScoreParts(foodIndex);
  if (subject.kind === 'score' && subject.aggregation === 'minimum') {
    return { score, lines: listMinimumLines(parts, score), uncappedScore: null };
  }
  const pointTotal = sumValues(parts.map((part) => part.points));
  const isCapped = subject.kind === 'score' && pointTotal > subject.maxScore;
  const uncappedScore = isCapped ? createScoreQuantity(pointTotal) : null;
  return { score, lines: listSummedLines(parts, uncappedScore ?? score), uncappedScore };
}
