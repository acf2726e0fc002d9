import { z } from 'zod';

import { FAMILIES, UNMAPPED_FAMILY } from '../families';
import { FOOD_GROUPS } from '../food';
import { HAZARDS, INGREDIENTS } from '../foodLabels';
import { createStoredNameSchema, hasVisibleCharacter, MAX_FOOD_NAME_LENGTH } from '../recordName';

export const LABEL_FORMAT_IDS = ['us', 'eu', 'au', 'kr'] as const;
const LABEL_BASES = ['serving', '100g', '100ml'] as const;

export type LabelFormatId = (typeof LABEL_FORMAT_IDS)[number];
export type LabelBasis = (typeof LABEL_BASES)[number];

export const foodNameSchema = createStoredNameSchema(MAX_FOOD_NAME_LENGTH).refine(
  hasVisibleCharacter,
  'Give it a name that can be seen.'
);

/** The texts of the label form, exactly as typed. */
export const typedLabelSchema = z.object({
  format: z.enum(LABEL_FORMAT_IDS),
  basis: z.enum(LABEL_BASES),
  servingSize: z.string(),
  density: z.string(),
  /** By nutrient id. */
  lines: z.record(z.string(), z.string()),
});

export type TypedLabel = z.infer<typeof typedLabelSchema>;

const amountSchema = z.number().nonnegative();
const enteredAmountSchema = z.union([amountSchema, z.literal('trace')]);

export type EnteredAmount = z.infer<typeof enteredAmountSchema>;

/** By nutrient id, in the nutrient's unit. An absent key means not measured. */
export type EnteredAmounts = Record<string, EnteredAmount>;

export const ownFoodContentSchema = z.object({
  name: foodNameSchema,
  group: z.enum(FOOD_GROUPS),
  /** Per 100 g. A food has salt or sodium, and net or total carbohydrate, as its label does. */
  amounts: z.record(z.string(), enteredAmountSchema),
  serving: z.object({ label: z.string().nullable(), grams: z.number().positive() }).optional(),
  gramsPerMl: z.number().positive().optional(),
  /** The food may contain any ingredient that is in neither list. */
  contains: z.array(z.enum(INGREDIENTS)).optional(),
  freeOf: z.array(z.enum(INGREDIENTS)).optional(),
  isWaterEstimated: z.boolean().optional(),
  /** The food that fills the gaps. `estimates` are its amounts per 100 g, fitted to this food. */
  similarFood: z
    .object({
      id: z.string(),
      name: z.string(),
      family: z.enum([...FAMILIES, UNMAPPED_FAMILY]).catch(UNMAPPED_FAMILY),
      hazards: z.array(z.enum(HAZARDS)),
      isFortified: z.boolean(),
      estimates: z.record(z.string(), amountSchema),
    })
    .optional(),
  /** Absent for an imported food. */
  label: typedLabelSchema.optional(),
  /** The row that the food was last imported from. */
  importedRow: z.object({ key: z.string(), servingG: z.number().nullable() }).optional(),
});

export type OwnFoodContent = z.infer<typeof ownFoodContentSchema>;

export interface OwnFood extends OwnFoodContent {
  id: string;
}
