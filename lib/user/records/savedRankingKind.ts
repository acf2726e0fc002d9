import { z } from 'zod';

import { formatNameList } from '@/lib/nutrition/formatNameList';
import { storedNameSchema } from '@/lib/nutrition/recordName';

import { linkParamsSchema, timestampSchema } from './fieldSchemas';
import type { RecordKind } from './recordKind';
import { repairNames } from './repairNames';
import { createVersionMerge } from '../merge/createVersionMerge';

const schema = z.object({
  id: z.guid(),
  name: storedNameSchema,
  params: linkParamsSchema,
  createdAt: timestampSchema,
});

export type SavedRanking = z.infer<typeof schema>;

export const savedRankingKind: RecordKind<SavedRanking> = {
  schema,
  getKey: (ranking) => ranking.id,
  getSortKey: (ranking) => ranking.createdAt,
  mergeRecords: createVersionMerge({
    listContent: ({ params }) => Object.entries(params),
    mapReferences(ranking, getDeviceKey) {
      const { params } = ranking;
      if (params.formula === undefined) return ranking;
      return {
        ...ranking,
        params: { ...params, formula: getDeviceKey('formulas', params.formula) },
      };
    },
  }),
  repairRecords: (rankings) => repairNames(rankings, 'Untitled ranking'),
  firstBackupVersion: 1,

  noun: 'saved ranking',
  getLabel: (ranking) => ranking.name,
  describeFields: ({ name, params }, { describeRanking }) =>
    new Map([
      ['Name', name],
      ['Shows', describeRanking(params)],
    ]),
  listRawFields: ({ params }) => new Map(Object.entries(params)),
};

/** Returns a text such as "the saved ranking “Lunch”", or null if none ranks by `formulaId`. */
export function describeDependentRankings(
  rankings: readonly SavedRanking[],
  formulaId: string
): string | null {
  const names = rankings
    .filter(({ params }) => params.formula === formulaId)
    .map(({ name }) => name);
  if (names.length === 0) return null;
  return `the saved ${names.length === 1 ? 'ranking' : 'rankings'} ${formatNameList(names)}`;
}
