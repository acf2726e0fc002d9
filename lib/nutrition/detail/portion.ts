import type { FoodProfile, Serving } from '../food';
import { formatInteger } from '../numbers';
import { parseAmount, type ParsedAmount } from '../parseAmount';

const MAX_PORTION_G = 10_000;

export function parsePortionGrams(text: string): ParsedAmount {
  const parsed = parseAmount(text, 'g');
  if (parsed.error !== undefined || (parsed.value > 0 && parsed.value <= MAX_PORTION_G)) {
    return parsed;
  }
  return { error: `A portion is more than 0 g and at most ${formatInteger(MAX_PORTION_G)} g.` };
}

/** Returns the food's serving, then its other household measures. */
export function listPortions({ serving, measures }: FoodProfile): Serving[] {
  const otherMeasures = measures.filter(
    ({ grams }) => grams !== serving.grams && grams <= MAX_PORTION_G
  );
  return [serving, ...otherMeasures];
}

/** Resolves a link's `grams` and `measure` parameters. Invalid grams give the food's serving. */
export function resolvePortion(food: FoodProfile, gramsText = '', measureLabel = ''): Serving {
  const grams = parsePortionGrams(gramsText).value;
  if (grams === undefined) return food.serving;
  const measure = listPortions(food).find(
    (portion) => portion.grams === grams && portion.label === measureLabel
  );
  return measure ?? { label: null, grams };
}
