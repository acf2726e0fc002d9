import { formatInteger } from '@/lib/nutrition/numbers';
import type { Nutrient } from '@/lib/nutrition/nutrient';
import { findNutrient } from '@/lib/nutrition/nutrientNames';

export const MAX_IMPORT_BYTES = 5_000_000;
export const MAX_IMPORT_ROWS = 20_000;
export const IMPORT_LIMIT_TEXT = `${MAX_IMPORT_BYTES / 1_000_000} MB and ${formatInteger(MAX_IMPORT_ROWS)} foods`;

/** A fault of the whole file. `reason` is a sentence for the user. */
export class InvalidImportError extends Error {
  constructor(readonly reason: string) {
    super(`Invalid food import: ${reason}`);
  }
}

export function createSizeError(): InvalidImportError {
  return new InvalidImportError(`It is too large. The limit is ${IMPORT_LIMIT_TEXT}.`);
}

export interface RowMessage {
  /** Counts from 1, as in a text editor. */
  line: number;
  name: string;
  message: string;
}

// prettier-ignore
const TEMPLATE_NUTRIENT_IDS = [
  'energy', 'protein', 'fat', 'saturated-fat', 'carbohydrate', 'sugars', 'fiber', 'water', 'sodium',
  'calcium', 'iron', 'potassium', 'vitamin-d',
];

export function listTemplateColumns(nutrients: readonly Nutrient[]): string[] {
  const listedNutrients = TEMPLATE_NUTRIENT_IDS.flatMap((id) => findNutrient(nutrients, id) ?? []);
  return ['name', 'serving_g', ...listedNutrients.map(({ id, unit }) => `${id} (${unit})`)];
}
