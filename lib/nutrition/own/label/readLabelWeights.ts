import { parseServingSize } from './parseServingSize';
import type { Serving } from '../../food';
import { parseNumber, type NumberLocale, type ParsedNumber } from '../../parseNumber';
import type { TypedLabel } from '../ownFood';
import { roundAmount } from '../readOwnValue';

export interface LabelWeights {
  serving?: Serving;
  gramsPerMl?: number;
  /** The weight of food that the label's amounts are for. */
  basisGrams?: number;
  /** True if the label has a volume whose weight only a density can give. */
  needsDensity: boolean;
  servingError?: string;
  densityError?: string;
}

/** Approximate, in grams per millilitre. */
export const TYPICAL_DENSITIES = [
  ['water', 1],
  ['milk', 1.03],
  ['oil', 0.92],
] as const;

const MIN_GRAMS_PER_ML = 0.1;
const MAX_GRAMS_PER_ML = 2.5;

function parseDensity(text: string, locale: NumberLocale): ParsedNumber {
  if (text.trim() === '') {
    return {
      error: 'Millilitres need a weight. Give a density, or a serving such as 250 ml (258 g).',
    };
  }
  const density = parseNumber(text.replace(/g\s*(\/|per)\s*ml/i, ''), locale);
  if (density.error !== undefined) return density;
  if (density.value >= MIN_GRAMS_PER_ML && density.value <= MAX_GRAMS_PER_ML) return density;
  return {
    error: `A density is ${MIN_GRAMS_PER_ML} to ${MAX_GRAMS_PER_ML} g per ml. Water’s is 1.`,
  };
}

export function readLabelWeights(
  {
    basis,
    servingSize,
    density: densityText,
  }: Pick<TypedLabel, 'basis' | 'servingSize' | 'density'>,
  locale: NumberLocale
): LabelWeights {
  const parsedServing =
    servingSize.trim() === '' ? undefined : parseServingSize(servingSize, locale);
  const { label = null, grams, millilitres } = parsedServing?.size ?? {};
  const impliedDensity = grams && millilitres && roundAmount(grams / millilitres);
  const needsDensity = !impliedDensity && (basis === '100ml' || millilitres !== undefined);
  const density = needsDensity ? parseDensity(densityText, locale) : undefined;
  const gramsPerMl = impliedDensity ?? density?.value;
  const weighVolume = (volume?: number): number | undefined =>
    volume && gramsPerMl && roundAmount(volume * gramsPerMl);

  const servingGrams = grams ?? weighVolume(millilitres);
  const isServingMissing = basis === 'serving' && !parsedServing;
  return {
    serving: servingGrams ? { label, grams: servingGrams } : undefined,
    gramsPerMl: basis === '100ml' ? gramsPerMl : density?.value,
    basisGrams: { serving: servingGrams, '100g': 100, '100ml': weighVolume(100) }[basis],
    needsDensity,
    servingError: isServingMissing
      ? 'Give the serving size that the amounts are for.'
      : parsedServing?.error,
    densityError: density?.error,
  };
}
