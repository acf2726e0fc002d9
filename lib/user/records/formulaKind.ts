import { z } from 'zod';

import { formatWeight, formulaDraftSchema } from '@/lib/nutrition/scores/formula';
import { PRESETS } from '@/lib/nutrition/scores/presets';

import { timestampSchema } from './fieldSchemas';
import type { RecordKind } from './recordKind';
import { repairNames } from './repairNames';
import { createVersionMerge } from '../merge/createVersionMerge';

const PRESET_NAMES = PRESETS.map((preset) => preset.name);

const schema = z.lazy(() =>
  z.object({
    id: z.guid(),
    ...formulaDraftSchema.shape,
    createdAt: timestampSchema,
    updatedAt: timestampSchema,
  })
);

export type UserFormula = z.infer<typeof schema>;

export const formulaKind: RecordKind<UserFormula> = {
  schema,
  getKey: (formula) => formula.id,
  getSortKey: (formula) => formula.createdAt,
  mergeRecords: createVersionMerge({
    listContent: ({ terms }) => terms.map(({ nutrientId, weight }) => [nutrientId, weight]),
    reservedNames: PRESET_NAMES,
  }),
  repairRecords: (formulas) => repairNames(formulas, 'Untitled formula', PRESET_NAMES),
  firstBackupVersion: 1,

  noun: 'formula',
  getLabel: (formula) => formula.name,
  describeFields: ({ name, terms }, { findNutrientName }) =>
    new Map([
      ['Name', name],
      ...terms.map(
        ({ nutrientId, weight }) =>
          [findNutrientName(nutrientId) ?? nutrientId, formatWeight(weight)] as const
      ),
    ]),
  describeWarning({ name, terms }, { findNutrientName }) {
    const unknownTerms = terms.filter(({ nutrientId }) => !findNutrientName(nutrientId));
    if (unknownTerms.length === 0) return null;
    const ids = unknownTerms.map(({ nutrientId }) => `“${nutrientId}”`).join(', ');
    return `“${name}” uses ${ids}, unknown to this food data. It is kept and marked as unavailable.`;
  },
};
