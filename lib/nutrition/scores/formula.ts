import { z } from 'zod';

const MAX_NAME_LENGTH = 40;
export const WEIGHT_STEP = 0.1;

/** The name of a formula or a saved ranking. Its length is counted in code points. */
export const nameSchema = z
  .string()
  .trim()
  .min(1, 'Give it a name.')
  .refine(
    (name) => [...name].length <= MAX_NAME_LENGTH,
    `Use ${MAX_NAME_LENGTH} characters or fewer.`
  )
  .refine(
    (name) => !/[\0\uD800-\uDFFF]/u.test(name),
    'Remove the invisible character from the name.'
  );

const termSchema = z.object({
  nutrientId: z.string().min(1),
  weight: z
    .number()
    .min(-1)
    .max(1)
    .refine((weight) => weight === roundWeight(weight), 'A weight moves in steps of 0.1.')
    .refine((weight) => weight !== 0, 'A weight cannot be 0.'),
});

export const formulaDraftSchema = z.object({
  name: nameSchema,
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

export function truncateName(name: string, maxLength = MAX_NAME_LENGTH): string {
  return [...name].slice(0, maxLength).join('').trimEnd();
}

/** Returns "<name> copy" or "<name> copy <n>": unused, and within the length limit. */
export function createCopyName(name: string, existingNames: readonly string[]): string {
  const baseName = name.replace(/ copy( \d+)?$/, '');
  for (let copyNumber = 1; ; copyNumber++) {
    const suffix = copyNumber === 1 ? ' copy' : ` copy ${copyNumber}`;
    const copyName = truncateName(baseName, MAX_NAME_LENGTH - suffix.length) + suffix;
    if (!existingNames.includes(copyName)) return copyName;
  }
}
