import { MAX_PORTION_G } from '../../detail/portion';
import type { Serving } from '../../food';
import { formatInteger, SOURCE_DIGITS } from '../../numbers';
import { formatEditableNumber, parseNumber, type NumberLocale } from '../../parseNumber';
import { convertTypedUnit } from '../../typedUnits';

/** At least one of `grams` and `millilitres` is set. */
export interface ServingSize {
  label: string | null;
  grams?: number;
  millilitres?: number;
}

type ParsedServingSize = { size: ServingSize; error?: never } | { size?: never; error: string };

const NUMBER = String.raw`(?:\d+ )?\d+/\d+|(?:\d+ ?)?[\u00bc-\u00be\u2150-\u215e]|-?[.,]?\d[\d.,]*`;

function createAmountPatterns(...unitPatterns: string[]): RegExp[] {
  return unitPatterns.map((units) => new RegExp(`(${NUMBER}) ?(${units})\\b`, 'gi'));
}

// A label's metric figure is more exact than its household one, so it is tried first.
const WEIGHT_PATTERNS = createAmountPatterns('[km]?g|grams?', 'oz|ounces?|lbs?');
const VOLUME_PATTERNS = createAmountPatterns('m?l|litres?|liters?', 'fl oz|cups?|tbsp|tsp');

function findAmount(text: string, patterns: readonly RegExp[]): RegExpMatchArray | undefined {
  return patterns.map((pattern) => [...text.matchAll(pattern)].pop()).find(Boolean);
}

/** Returns `text` without the weight and the punctuation around it. */
function extractLabel(text: string, { 0: weightText, index = 0 }: RegExpMatchArray): string | null {
  const remainder = text.slice(0, index) + text.slice(index + weightText.length);
  return (
    remainder
      .replace(/\(\s*\)|\/\s*(?=\))/g, '')
      .replace(/^[\s,=/]+|[\s,=/]+$/g, '')
      .replace(/^\((.*)\)$/, '$1') || null
  );
}

/** Parses a serving as labels print it: "30", "1 oz", "240 ml" or "2/3 cup (55 g)". */
export function parseServingSize(input: string, locale: NumberLocale): ParsedServingSize {
  const typedText = input.replace(/[！-～㎀-㏟]/g, (match) => match.normalize('NFKC')).trim();
  const bareGrams = parseNumber(typedText, locale).value;
  const text = bareGrams === undefined ? typedText : `${formatEditableNumber(bareGrams, locale)} g`;
  const weight = findAmount(text, WEIGHT_PATTERNS);
  const volume = findAmount(text, VOLUME_PATTERNS);
  if (!weight && !volume) return { error: 'Give its weight too, such as 1 bar (60 g).' };

  const size: ServingSize = { label: weight ? extractLabel(text, weight) : text };
  const amounts = [
    ['grams', 'g', weight],
    ['millilitres', 'ml', volume],
  ] as const;
  for (const [field, unit, match] of amounts) {
    if (!match) continue;
    const { value: count, error } = parseNumber(match[1], locale);
    if (error !== undefined) return { error };
    const amount = convertTypedUnit(count, match[2], unit);
    if (!amount || amount > MAX_PORTION_G) {
      return {
        error: `A serving is more than 0 and at most ${formatInteger(MAX_PORTION_G)} ${unit}.`,
      };
    }
    size[field] = Number(amount.toPrecision(SOURCE_DIGITS));
  }
  return { size };
}

/** Returns text that `parseServingSize` reads back as `serving`. */
export function formatServingSize({ label, grams }: Serving, locale: NumberLocale): string {
  const weightText = `${formatEditableNumber(grams, locale)} g`;
  return label === null ? weightText : `${label} (${weightText})`;
}
