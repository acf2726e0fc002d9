import { z } from 'zod';

import { BASES, getBasisLabel } from '@/lib/nutrition/basis';
import { ENERGY_UNITS } from '@/lib/nutrition/units';

import { linkParamsSchema } from './records/fieldSchemas';

interface SettingOption<Value> {
  value: Value;
  text: string;
}

export interface SettingDefinition<Value> {
  name: string;
  schema: z.ZodType<Value>;
  defaultValue: Value;
  /** Empty for a setting that only remembers a view. */
  options: readonly SettingOption<NonNullable<Value>>[];
}

function defineChoice<const Value extends string, const Default extends Value | null>(
  name: string,
  defaultValue: Default,
  options: readonly SettingOption<Value>[]
): SettingDefinition<Value | Default> {
  return { name, schema: z.literal(options.map(({ value }) => value)), defaultValue, options };
}

function defineView(name: string): SettingDefinition<Record<string, string>> {
  return { name, schema: linkParamsSchema, defaultValue: {}, options: [] };
}

/** An id that no profile has, such as the empty default, selects the Daily Values. */
const ACTIVE_PROFILE_SETTING: SettingDefinition<string> = {
  name: 'Active profile',
  schema: z.string(),
  defaultValue: '',
  options: [],
};

export const SETTINGS = {
  /** AsyncStorage holds this one. It is a record only in a backup. */
  theme: defineChoice('Theme', 'system', [
    { value: 'system', text: 'System' },
    { value: 'dark', text: 'Dark' },
    { value: 'light', text: 'Light' },
  ]),
  defaultBasis: defineChoice(
    'Default basis',
    'eaten',
    BASES.map((value) => ({ value, text: getBasisLabel(value, 'kcal') }))
  ),
  energyUnit: defineChoice(
    'Energy unit',
    'kcal',
    ENERGY_UNITS.map((value) => ({ value, text: value }))
  ),
  /** Null follows the device's region. */
  homeCountry: defineChoice('Home tables', null, [
    { value: 'US', text: 'United States' },
    { value: 'KR', text: 'Korea' },
  ]),
  csvFormat: defineChoice('CSV format', 'comma', [
    { value: 'comma', text: 'Commas, 9.1' },
    { value: 'semicolon', text: 'Semicolons, 9,1' },
  ]),
  activeProfileId: ACTIVE_PROFILE_SETTING,
  rankingView: defineView('Last ranking'),
  compareView: defineView('Last comparison'),
};

export type SettingKey = keyof typeof SETTINGS;
export type SettingValues = { [Key in SettingKey]: (typeof SETTINGS)[Key]['defaultValue'] };

export const SETTING_KEYS = Object.keys(SETTINGS) as SettingKey[];
