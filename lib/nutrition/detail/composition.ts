import { getAmount, getMinimumAmount, type FoodProfile } from '../food';
import { sumValues } from '../numbers';

export const MACRO_IDS = ['protein', 'carbohydrate', 'fat'] as const;

export type ComponentId = (typeof MACRO_IDS)[number] | 'water' | 'other';

export const COMPONENT_LABELS: Record<ComponentId, string> = {
  water: 'Water',
  protein: 'Protein',
  carbohydrate: 'Carbs',
  fat: 'Fat',
  other: 'Other',
};

/** A remainder below this is the source's rounding. */
const MIN_REMAINDER_G = 0.05;

export interface CompositionPart {
  id: ComponentId;
  /** Null is not measured. */
  grams: number | null;
}

/** Splits 100 g into water, macros and, if all of those are measured, the remainder. */
export function getComposition(food: FoodProfile): CompositionPart[] {
  const parts = (['water', ...MACRO_IDS] as const).map((id) => ({
    id,
    grams: getMinimumAmount(food, id),
  }));
  const measuredGrams = parts.map((part) => part.grams).filter((grams) => grams !== null);
  const remainder = 100 - sumValues(measuredGrams);
  const isComplete = parts.every(({ id }) => getAmount(food, id) !== null);
  const hasRemainder = isComplete && remainder >= MIN_REMAINDER_G;
  return hasRemainder ? [...parts, { id: 'other', grams: remainder }] : parts;
}
