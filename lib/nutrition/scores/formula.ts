import { z } from 'zod';

import { storedNameSchema } from '../recordName';

export const WEIGHT_STEP = 0.1;

const termSchema = z.object({
  nutrientId: z.string().min(1),
  weight: z
    .number()
    .min(-1, 'A weight is at least −1.')
    .max(1, 'A weight is at most +1.')
    .refine((weight) => weight === roundWeight(weight), 'A weight moves in steps of 0.1.')
    .refine((weight) => weight !== 0, 'A weight cannot be 0.'),
});

export const formulaDraftSchema = z.object({
  name: storedNameSchema,
  terms: z
    .array(termSchema)
    .min(1, 'Add at least one nutrient.')
    .refine(
      (terms) => new Set(terms.map((term) => term.nutrientId)).size === terms.length,
      'A nutrient cannot appear twice.'
    ),
});

export type FormulaTerm = z.infer<typeof termSchema>;
export type FormulaDraft = z.infer<typeof formulaDraftSchema>;

export interface Formula extends FormulaDraft {
  id: string;
}

export function areTermsEqual(
  first: readonly FormulaTerm[],
  second: readonly FormulaTerm[]
): boolean {
  return JSON.stringify(first) === JSON.stringify(second);
}

function roundWeight(weight: number): number {
  return Math.round(weight * 10) / 10;
}

/** Returns the valid weight nearest to `value`. Zero is not one, so it keeps `current`'s sign. */
export function snapWeight(value: number, current: number): number {
  return roundWeight(Math.max(-1, Math.min(1, value))) || Math.sign(current) * WEIGHT_STEP;
}

/** Moves `weight` one step in `direction`, skipping zero. */
export function stepWeight(weight: number, direction: 1 | -1): number {
  return snapWeight(weight + direction * WEIGHT_STEP, direction);
}

export function formatWeight(weight: number): string {
  return (weight < 0 ? '−' : '+') + Math.abs(weight).toFixed(1);
}
