import { z } from 'zod';

import { timestampSchema } from './fieldSchemas';
import type { RecordKind } from './recordKind';
import type { MergeContext, MergeOutcome } from '../merge/mergeRule';
import { SETTING_KEYS, SETTINGS, type SettingDefinition } from '../settings';

const schema = z
  .object({ key: z.enum(SETTING_KEYS), value: z.unknown(), updatedAt: timestampSchema.optional() })
  .refine(({ key, value }) => SETTINGS[key].schema.safeParse(value).success, { path: ['value'] });

export type Setting = z.infer<typeof schema>;

/** By default, a setting that the user has chosen on this device stays. */
function mergeSetting(
  stored: Setting | undefined,
  incoming: Setting,
  { getResolution }: MergeContext
): MergeOutcome<Setting> {
  const { defaultValue, options }: SettingDefinition<unknown> = SETTINGS[incoming.key];
  const current = stored ?? { key: incoming.key, value: defaultValue };
  if (options.length === 0 || current.value === incoming.value) {
    return stored ? { incoming } : { incoming, stored: incoming, isUnlisted: true };
  }
  const resolution = getResolution(incoming.key) ?? (stored ? 'skip' : 'replace');
  const conflict = { current, resolution };
  return resolution === 'skip' ? { incoming, conflict } : { incoming, conflict, stored: incoming };
}

/** Only the settings that the user has changed have a record. */
export const settingKind: RecordKind<Setting> = {
  schema,
  getKey: (setting) => setting.key,
  getSortKey: () => '',
  mergeRecords: (currentSettings, incomingSettings, context) =>
    incomingSettings.map((incoming) => {
      const stored = currentSettings.find((setting) => setting.key === incoming.key);
      return mergeSetting(stored, incoming, context);
    }),
  firstBackupVersion: 1,

  noun: 'setting',
  getLabel: ({ key }) => SETTINGS[key].name,
  describeFields({ key, value }) {
    const { name, options }: SettingDefinition<unknown> = SETTINGS[key];
    return new Map([[name, options.find((option) => option.value === value)?.text ?? 'Automatic']]);
  },
};
