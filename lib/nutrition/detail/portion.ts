import type { FoodProfile, Serving } from '../food';
import { formatNumber, SOURCE_DIGITS } from '../numbers';

export const MAX_PORTION_G = 10_000;

const REFERENCE_PORTION: Serving = { label: null, grams: 100 };

export function isSamePortion(first: Serving, second: Serving): boolean {
  return first.grams === second.grams && first.label === second.label;
}

/** Returns the food's serving, then 100 g, then its other household measures. */
export function listPortions({ serving, measures }: FoodProfile): Serving[] {
  const otherPortions = [REFERENCE_PORTION, ...measures].filter(
    ({ grams }) => grams !== serving.grams && grams <= MAX_PORTION_G
  );
  return [serving, ...otherPortions];
}

export function formatPortionWeight({ grams }: Serving): string {
  return `${formatNumber(grams, SOURCE_DIGITS)} g`;
}
