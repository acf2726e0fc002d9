import { z } from 'zod';

import { ADDED_SUGARS_RULES } from '@/lib/nutrition/derivedNutrients';
import { FAMILIES } from '@/lib/nutrition/families';
import { FOOD_GROUPS } from '@/lib/nutrition/food';
import { COMMONNESS_LEVELS, FORM_TAGS, HAZARDS, INGREDIENTS } from '@/lib/nutrition/foodLabels';

import { SERVING_KINDS } from '../servings/referenceAmounts';

function splitList(text: string, separator: string): string[] {
  return text
    .split(separator)
    .map((item) => item.trim())
    .filter(Boolean);
}

export function createLabelListSchema<Label extends string>(
  labels: readonly Label[]
): z.ZodType<Label[]> {
  return z
    .string()
    .transform((text): unknown => splitList(text, ' '))
    .pipe(z.array(z.literal(labels)));
}

function createOptionalLabelSchema<Label extends string>(
  labels: readonly Label[]
): z.ZodType<Label | null> {
  return z.preprocess((text) => (text === '' ? null : text), z.literal(labels).nullable());
}

export const nameListSchema = z.string().transform((text) => splitList(text, ';'));
const ingredientListSchema = createLabelListSchema(INGREDIENTS);
const hazardListSchema = createLabelListSchema(HAZARDS);

export const genericFoodSchema = z.strictObject({
  id: z.string().regex(/^[a-z0-9]+(-[a-z0-9]+)*$/),
  title: z.string().min(1),
  group: z.enum(FOOD_GROUPS),
  family: z.enum(FAMILIES),
  servingKind: z.enum(SERVING_KINDS),
  US: z.enum(COMMONNESS_LEVELS),
  KR: z.enum(COMMONNESS_LEVELS),
  addedSugars: z.enum(ADDED_SUGARS_RULES),
  contains: ingredientListSchema,
  mayContain: ingredientListSchema,
  hazards: hazardListSchema,
  otherNames: nameListSchema,
  koreanNames: nameListSchema,
});

export type GenericFood = z.infer<typeof genericFoodSchema>;

/** The columns after `form` hold only what differs from the generic food. */
export const mappingRowSchema = z.strictObject({
  code: z.string().min(1),
  food: z.string().min(1),
  /** 1 is the most typical form of `food`. The order runs across all tables. */
  order: z.coerce.number().positive(),
  form: createLabelListSchema(FORM_TAGS),
  servingKind: createOptionalLabelSchema(SERVING_KINDS),
  addedSugars: createOptionalLabelSchema(ADDED_SUGARS_RULES),
  contains: ingredientListSchema,
  mayContain: ingredientListSchema,
  hazards: hazardListSchema,
  freeOf: createLabelListSchema([...INGREDIENTS, ...HAZARDS]),
  /** Replaces the source's name in the subtitle, where it has no correct English one. */
  description: z.string(),
});

export type MappingRow = z.infer<typeof mappingRowSchema>;
