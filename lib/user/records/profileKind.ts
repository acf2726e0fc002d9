import { z } from 'zod';

import { formatNumber, SOURCE_DIGITS } from '@/lib/nutrition/numbers';
import { describeProfile, profileDraftSchema } from '@/lib/nutrition/person/profile';
import { INTAKE_STANDARDS } from '@/lib/nutrition/person/standards/intakeStandards';

import { timestampSchema } from './fieldSchemas';
import type { RecordKind } from './recordKind';
import { repairNames } from './repairNames';
import { createVersionMerge } from '../merge/createVersionMerge';

const schema = z.lazy(() =>
  z.object({ id: z.guid(), ...profileDraftSchema.shape, createdAt: timestampSchema })
);

export type UserProfile = z.infer<typeof schema>;

function formatOptionalAmount(amount: number | null, unit: string): string {
  return amount === null ? 'Not set' : `${formatNumber(amount, SOURCE_DIGITS)} ${unit}`;
}

export const profileKind: RecordKind<UserProfile> = {
  schema,
  getKey: (profile) => profile.id,
  getSortKey: (profile) => profile.createdAt,
  mergeRecords: createVersionMerge({
    listContent: ({ id, name, createdAt, ...content }) =>
      Object.entries({
        ...content,
        excludedIngredients: [...content.excludedIngredients].sort(),
        customTargets: content.customTargets
          .map(({ nutrientId, amount, isCeiling }) => [nutrientId, amount, isCeiling])
          .sort(),
      }),
  }),
  repairRecords: (profiles) => repairNames(profiles, 'Unnamed profile'),
  firstBackupVersion: 2,

  noun: 'profile',
  getLabel: (profile) => profile.name,
  describeFields: (profile, { findNutrientName }) =>
    new Map([
      ['Name', profile.name],
      ['Person', describeProfile(profile)],
      ['Weight', formatOptionalAmount(profile.weightKg, 'kg')],
      ['Energy need', formatOptionalAmount(profile.energyKcal, 'kcal')],
      ['Standard', INTAKE_STANDARDS[profile.standardId].name],
      ...profile.customTargets.map(
        ({ nutrientId, amount, isCeiling }) =>
          [
            findNutrientName(nutrientId) ?? nutrientId,
            `${isCeiling ? 'At most' : 'At least'} ${formatNumber(amount, SOURCE_DIGITS)}`,
          ] as const
      ),
    ]),
};
