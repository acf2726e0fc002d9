import { z } from 'zod';

import { FOOD_GROUP_LABELS } from '@/lib/nutrition/food';
import { formatNumber, SOURCE_DIGITS } from '@/lib/nutrition/numbers';
import { ownFoodContentSchema } from '@/lib/nutrition/own/ownFood';
import { MAX_FOOD_NAME_LENGTH } from '@/lib/nutrition/recordName';

import { timestampSchema } from './fieldSchemas';
import type { Describer, RecordKind } from './recordKind';
import { createVersionMerge } from '../merge/createVersionMerge';

const schema = z.lazy(() =>
  z.object({
    id: z.guid(),
    ...ownFoodContentSchema.shape,
    createdAt: timestampSchema,
    updatedAt: timestampSchema,
  })
);

export type UserFood = z.infer<typeof schema>;

function isObject(value: unknown): boolean {
  return typeof value === 'object' && value !== null;
}

function hasListedFields(food: UserFood): boolean {
  const { serving, contains = [], freeOf = [], similarFood } = food;
  return (
    typeof food.name === 'string' &&
    food.group in FOOD_GROUP_LABELS &&
    isObject(food.amounts) &&
    (serving === undefined || serving.grams > 0) &&
    Array.isArray(contains) &&
    Array.isArray(freeOf) &&
    (!similarFood || (isObject(similarFood.estimates) && Array.isArray(similarFood.hazards)))
  );
}

function listContent(food: UserFood): [string, unknown][] {
  const { id, name, createdAt, updatedAt, importedRow, amounts, ...fields } = food;
  const entries = [...Object.entries(amounts), ...Object.entries(fields)];
  return entries.filter(([, value]) => value !== undefined);
}

function describeFields(food: UserFood, { findNutrientName }: Describer): Map<string, string> {
  const { serving } = food;
  const fields = [
    ['Name', food.name],
    ['Group', FOOD_GROUP_LABELS[food.group]],
    ['Serving', serving && `${formatNumber(serving.grams, SOURCE_DIGITS)} g`],
    ['Serving name', serving?.label],
    ...Object.entries(food.amounts).map(([id, amount]) => [
      `${findNutrientName(id) ?? id} per 100 g`,
      amount === 'trace' ? 'Trace' : formatNumber(amount, SOURCE_DIGITS),
    ]),
    ['Contains', food.contains?.join(', ')],
    ['Free of', food.freeOf?.join(', ')],
    ['Water', food.isWaterEstimated && 'Estimated'],
    ['Gaps filled from', food.similarFood?.name],
  ];
  return new Map(fields.filter((field): field is [string, string] => Boolean(field[1])));
}

export const ownFoodKind: RecordKind<UserFood> = {
  schema,
  isUsableAtLaunch: hasListedFields,
  getKey: (food) => food.id,
  getSortKey: (food) => food.createdAt,
  mergeRecords: createVersionMerge({ listContent, maxNameLength: MAX_FOOD_NAME_LENGTH }),
  firstBackupVersion: 2,

  noun: 'own food',
  getLabel: (food) => food.name,
  describeFields,
  listRawFields: (food) =>
    new Map(listContent(food).map(([key, value]) => [key, JSON.stringify(value)])),
};
