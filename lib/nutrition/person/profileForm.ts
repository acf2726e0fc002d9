import { z } from 'zod';

import { canBePregnant, profileDraftSchema, type ProfileDraft } from './profile';
import type { StandardId } from './standards/intakeStandards';
import { describeCoverage } from './targetRows';
import { createTextSchema } from '../createTextSchema';
import { parseAmount, splitAmount } from '../parseAmount';
import {
  formatEditableNumber,
  parseNumber,
  type NumberLocale,
  type ParsedNumber,
} from '../parseNumber';
import { createNameSchema } from '../recordName';
import { convertEnergy, type EnergyUnit } from '../units';

const YEAR_UNIT = /^(y|yo|yrs?|years?( old)?)?$/i;
const MONTH_UNIT = /^(m|mos?|months?( old)?)$/i;

/** What the editor changes. Targets are edited one at a time. */
export type ProfileDetails = Omit<ProfileDraft, 'customTargets'>;

type TypedField = 'age' | 'sex' | 'weightKg' | 'energyKcal';

/** The editor's fields. A number is the text that was typed, and `sex` starts empty. */
export type ProfileFormValues = Omit<ProfileDetails, TypedField> & Record<TypedField, string>;

export interface ProfileFormContext {
  locale: NumberLocale;
  energyUnit: EnergyUnit;
}

/** Parses "30", "2.5" or "18 months" into completed years. */
function parseAge(text: string, locale: NumberLocale): ParsedNumber {
  const { numberText, unitText } = splitAmount(text);
  const { value } = parseNumber(numberText, locale);
  if (value !== undefined && YEAR_UNIT.test(unitText)) return { value: Math.floor(value) };
  if (value !== undefined && MONTH_UNIT.test(unitText)) return { value: Math.floor(value / 12) };
  return { error: 'Type the age in years, such as 30.' };
}

export function createProfileFormSchema(
  usedNames: readonly string[],
  { locale, energyUnit }: ProfileFormContext
): z.ZodType<ProfileDetails, ProfileFormValues> {
  const { shape } = profileDraftSchema;
  const createAmountSchema = (unit: string): z.ZodType<number | null, string> =>
    createTextSchema<number | null>((text) =>
      text === '' ? { value: null } : parseAmount(text, unit, locale)
    );
  return profileDraftSchema
    .omit({ customTargets: true })
    .extend({
      name: createNameSchema(usedNames, 'profile'),
      age: createTextSchema((text) => parseAge(text, locale)).pipe(shape.age),
      sex: z.string().pipe(shape.sex),
      weightKg: createAmountSchema('kg').pipe(shape.weightKg),
      energyKcal: createAmountSchema(energyUnit)
        .transform((amount) => amount && amount / convertEnergy(1, energyUnit))
        .pipe(shape.energyKcal),
    })
    .transform((details) => ({
      ...details,
      maternalStatus: canBePregnant(details.sex, details.age) ? details.maternalStatus : 'none',
    }));
}

/** Tests whether the editor asks about pregnancy. It does until an age rules that out. */
export function asksMaternalStatus(sex: string, ageText: string, locale: NumberLocale): boolean {
  return canBePregnant(sex, parseAge(ageText, locale).value ?? Infinity);
}

/** Returns a warning if the selected standard has no values for the life stage entered so far. */
export function getCoverageWarning(
  values: Pick<ProfileFormValues, 'age' | 'sex' | 'maternalStatus' | 'standardId'>,
  locale: NumberLocale
): string | null {
  const { maternalStatus, standardId } = values;
  const age = parseAge(values.age, locale).value;
  // Only pregnancy and lactation have gaps.
  if (age === undefined || maternalStatus === 'none' || !canBePregnant(values.sex, age))
    return null;
  const { text, isCovered } = describeCoverage({ age, sex: 'female', maternalStatus, standardId });
  return isCovered ? null : text;
}

export function createEmptyFormValues(standardId: StandardId): ProfileFormValues {
  return {
    name: '',
    age: '',
    sex: '',
    maternalStatus: 'none',
    weightKg: '',
    energyKcal: '',
    diet: 'any',
    excludedIngredients: [],
    standardId,
  };
}

export function createFormValues(
  profile: ProfileDetails,
  { locale, energyUnit }: ProfileFormContext
): ProfileFormValues {
  const { age, weightKg, energyKcal } = profile;
  const formatAmount = (amount: number | null): string =>
    amount === null ? '' : formatEditableNumber(amount, locale);
  return {
    ...profile,
    age: String(age),
    weightKg: formatAmount(weightKg),
    energyKcal: formatAmount(energyKcal && convertEnergy(energyKcal, energyUnit)),
  };
}
