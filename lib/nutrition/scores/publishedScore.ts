/** Returns one food's amount per 100 g, or NaN if it is not measured. */
export type AmountReader = (nutrientId: string) => number;

export interface PublishedTerm {
  label: string;
  unit: string;
  /** The term's amount is the sum of these nutrients. */
  nutrientIds: readonly string[];
  /** Both arguments are per 100 g. `baseAmount` is that of the score's `baseNutrientId`. */
  computePoints(amount: number, baseAmount: number): number;
}

export interface PublishedScore {
  id: string;
  name: string;
  synonyms: readonly string[];
  /** What it measures, in two or three plain words. */
  measure: string;
  summary: string;
  explanation: string;
  citation: string;
  /** The score's fixed basis: per 100 kcal or per gram of protein. */
  baseNutrientId: 'energy' | 'protein';
  terms: readonly PublishedTerm[];
  aggregation: 'sum' | 'minimum';
  maxScore: number;
  penalisedNutrientIds: readonly string[];
  /** Nutrients that `isInScope` reads besides the terms' and the base. */
  scopeNutrientIds: readonly string[];
  /** Tells users which foods `isInScope` accepts. */
  scopeNote: string;
  isInScope(readAmount: AmountReader, isProduce: boolean): boolean;
}

export interface TermResult {
  term: PublishedTerm;
  amount: number;
  points: number;
}

function readTermAmount({ nutrientIds }: PublishedTerm, readAmount: AmountReader): number {
  let amount = 0;
  for (let index = 0; index < nutrientIds.length; index++) amount += readAmount(nutrientIds[index]);
  return amount;
}

export function listScoreInputs(score: PublishedScore): string[] {
  const termIds = score.terms.flatMap((term) => term.nutrientIds);
  return [...new Set([score.baseNutrientId, ...termIds, ...score.scopeNutrientIds])];
}

/** Returns NaN if an input is not measured. The caller checks `isInScope`. */
export function computePublishedScore(score: PublishedScore, readAmount: AmountReader): number {
  const baseAmount = readAmount(score.baseNutrientId);
  const { terms, aggregation } = score;
  let total = aggregation === 'sum' ? 0 : Infinity;
  for (let termIndex = 0; termIndex < terms.length; termIndex++) {
    const term = terms[termIndex];
    const amount = readTermAmount(term, readAmount);
    const isMeasured = amount >= 0;
    if (!isMeasured) return NaN;
    const points = term.computePoints(amount, baseAmount);
    total = aggregation === 'sum' ? total + points : Math.min(total, points);
  }
  return Math.min(total, score.maxScore);
}

export function computeTermResults(score: PublishedScore, readAmount: AmountReader): TermResult[] {
  return score.terms.map((term) => {
    const amount = readTermAmount(term, readAmount);
    return { term, amount, points: term.computePoints(amount, readAmount(score.baseNutrientId)) };
  });
}
