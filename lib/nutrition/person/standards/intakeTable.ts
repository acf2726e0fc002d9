import { z } from 'zod';

import type { StandardId } from './intakeStandards';

/** By nutrient id, a daily amount in the catalog's unit for each life stage. Null is no value. */
const amountsSchema = z.record(z.string(), z.array(z.number().positive().nullable()));

const tableSchema = z
  .object({
    lifeStages: z.array(z.string().regex(/^(child|male|female|pregnancy|lactation)(-\d+){1,2}$/)),
    /** Sodium's row is its ceiling. */
    targets: amountsSchema,
    upperLevels: amountsSchema,
  })
  .refine(
    ({ lifeStages, targets, upperLevels }) =>
      [...Object.values(targets), ...Object.values(upperLevels)].every(
        (amounts) => amounts.length === lifeStages.length
      ),
    'Every row of targets and upperLevels must have the length of lifeStages'
  );

export type IntakeTable = z.infer<typeof tableSchema>;

/** Metro evaluates a module at its first `require`, so an unused table costs nothing at launch. */
const TABLE_READERS: Record<StandardId, () => unknown> = {
  us: () => require('./us.json'),
  efsa: () => require('./efsa.json'),
  korea: () => require('./korea.json'),
};

const loadedTables: Partial<Record<StandardId, IntakeTable>> = {};

export function loadIntakeTable(standardId: StandardId): IntakeTable {
  loadedTables[standardId] ??= tableSchema.parse(TABLE_READERS[standardId]());
  return loadedTables[standardId];
}

/** Returns one life stage's amounts by nutrient id. A `stageIndex` of −1 gives none. */
export function readStageAmounts(
  rows: IntakeTable['targets'],
  stageIndex: number
): Map<string, number> {
  const amounts = new Map<string, number>();
  for (const [nutrientId, row] of Object.entries(rows)) {
    const amount = row[stageIndex];
    if (amount) amounts.set(nutrientId, amount);
  }
  return amounts;
}
