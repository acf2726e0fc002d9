import { z } from 'zod';

import { BASES } from '@/lib/nutrition/basis';
import { formulaDraftSchema, nameSchema } from '@/lib/nutrition/scores/formula';
import { COUNTRIES } from '@/lib/nutrition/table';
import { ENERGY_UNITS } from '@/lib/nutrition/units';

export const MAX_RECENT_VIEW_COUNT = 20;

/** Normalised to UTC with milliseconds, so that timestamps compare correctly as strings. */
const timestampSchema = z.iso
  .datetime({ offset: true })
  .transform((text) => new Date(text).toISOString())
  // An offset can move the year outside 0000 to 9999.
  .pipe(z.iso.datetime());

const foodIdSchema = z.string().regex(/^[a-z0-9]+-[\w-]+$/, 'Not a food id.');
const linkParamsSchema = z.record(z.string(), z.string());

const userFormulaSchema = formulaDraftSchema.extend({
  id: z.guid(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});

const savedRankingSchema = z.object({
  id: z.guid(),
  name: nameSchema,
  params: linkParamsSchema,
  createdAt: timestampSchema,
});

const favouriteSchema = z.object({ foodId: foodIdSchema, addedAt: timestampSchema });
const recentViewSchema = z.object({ foodId: foodIdSchema, viewedAt: timestampSchema });

const timestampedSchema = z.object({ updatedAt: timestampSchema });
const settingSchema = z.discriminatedUnion('key', [
  timestampedSchema.extend({ key: z.literal('defaultBasis'), value: z.enum(BASES) }),
  timestampedSchema.extend({ key: z.literal('energyUnit'), value: z.enum(ENERGY_UNITS) }),
  timestampedSchema.extend({ key: z.literal('csvFormat'), value: z.enum(['comma', 'semicolon']) }),
  timestampedSchema.extend({ key: z.literal('homeCountry'), value: z.enum(COUNTRIES).nullable() }),
  timestampedSchema.extend({ key: z.literal('rankingView'), value: linkParamsSchema }),
  timestampedSchema.extend({ key: z.literal('compareView'), value: linkParamsSchema }),
]);

export const userDataSchema = z.object({
  formulas: z.array(userFormulaSchema),
  savedRankings: z.array(savedRankingSchema),
  favourites: z.array(favouriteSchema),
  recentViews: z.array(recentViewSchema),
  /** Only the settings that the user has changed. */
  settings: z.array(settingSchema),
});

/** The whole content of the user database. */
export type UserData = z.infer<typeof userDataSchema>;
export type UserFormula = z.infer<typeof userFormulaSchema>;
export type SavedRanking = z.infer<typeof savedRankingSchema>;
export type Favourite = z.infer<typeof favouriteSchema>;
export type RecentView = z.infer<typeof recentViewSchema>;
export type Setting = z.infer<typeof settingSchema>;
export type SettingValues = { [Entry in Setting as Entry['key']]: Entry['value'] };

export const EMPTY_USER_DATA: UserData = {
  formulas: [],
  savedRankings: [],
  favourites: [],
  recentViews: [],
  settings: [],
};

const DEFAULT_SETTINGS: SettingValues = {
  defaultBasis: 'eaten',
  energyUnit: 'kcal',
  csvFormat: 'comma',
  homeCountry: null,
  rankingView: {},
  compareView: {},
};

export function getSetting<Key extends Setting['key']>(
  data: UserData,
  key: Key
): SettingValues[Key] {
  const stored = data.settings.find((setting) => setting.key === key);
  return stored ? (stored.value as SettingValues[Key]) : DEFAULT_SETTINGS[key];
}
