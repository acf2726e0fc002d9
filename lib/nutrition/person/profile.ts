import { z } from 'zod';

import { describeExclusions, DIET_NAMES, DIETS } from './diets';
import { INGREDIENTS } from '../foodLabels';
import { joinDetails } from '../joinDetails';
import { storedNameSchema } from '../recordName';
import { STANDARD_IDS } from './standards/intakeStandards';

export const SEXES = ['female', 'male'] as const;
export const MATERNAL_STATUSES = ['none', 'pregnancy', 'lactation'] as const;

export const SEX_NAMES = { female: 'Female', male: 'Male' };
export const MATERNAL_STATUS_NAMES = {
  none: 'Neither',
  pregnancy: 'Pregnant',
  lactation: 'Breastfeeding',
};

const MIN_MATERNAL_AGE = 12;

export const targetAmountSchema = z
  .number()
  .min(0.001, 'Type an amount of 0.001 or more.')
  .max(100_000, 'That is more than anyone eats in a day. Check the unit.');

const customTargetSchema = z.object({
  nutrientId: z.string().regex(/^[a-z0-9-]+$/),
  /** In the nutrient's unit. */
  amount: targetAmountSchema,
  isCeiling: z.boolean(),
});

export const profileDraftSchema = z.object({
  name: storedNameSchema,
  /** In completed years. */
  age: z.int().min(1, 'Pith has targets from age 1.').max(120, 'Type an age of 120 or less.'),
  sex: z.enum(SEXES, 'Choose one, since targets differ by sex.'),
  maternalStatus: z.enum(MATERNAL_STATUSES),
  weightKg: z
    .number()
    .min(5, 'Type a weight of 5 kg or more.')
    .max(400, 'Type a weight of 400 kg or less.')
    .nullable(),
  energyKcal: z
    .number()
    .min(400, 'Type a whole day’s energy, from 400 kcal (1,680 kJ).')
    .max(10_000, 'Type 10,000 kcal (41,800 kJ) or less.')
    .nullable(),
  diet: z.enum(DIETS),
  excludedIngredients: z.array(z.enum(INGREDIENTS)).readonly(),
  standardId: z.enum(STANDARD_IDS),
  /** The user's own targets, which replace the standard's. */
  customTargets: z.array(customTargetSchema).readonly(),
});

export type ProfileDraft = z.infer<typeof profileDraftSchema>;
export type CustomTarget = z.infer<typeof customTargetSchema>;

export function canBePregnant(sex: string, age: number): boolean {
  return sex === 'female' && age >= MIN_MATERNAL_AGE;
}

/** Tests whether a target for `nutrientId` is a ceiling whatever the user chooses. */
export function isAlwaysCeiling(nutrientId: string): boolean {
  return nutrientId === 'sodium' || nutrientId === 'salt';
}

/** Returns text such as "Pregnant, 29 · Vegan · No peanuts". */
export function describeProfile(profile: ProfileDraft): string {
  const { age, sex, maternalStatus, diet, excludedIngredients } = profile;
  const group = maternalStatus === 'none' ? SEX_NAMES[sex] : MATERNAL_STATUS_NAMES[maternalStatus];
  const parts = [
    `${group}, ${age}`,
    diet !== 'any' && DIET_NAMES[diet],
    describeExclusions(excludedIngredients),
  ];
  return joinDetails(parts);
}
