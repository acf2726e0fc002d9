import { randomUUID } from 'node:crypto';

import type { FoodRepository } from '@/lib/catalog/foodRepository';
import { createCatalog } from '@/lib/state/createCatalog';
import { parseFoodCsv } from '@/lib/user/foodImport/parseFoodCsv';
import { planImport } from '@/lib/user/foodImport/planImport';
import { ownFoodKind, type UserFood } from '@/lib/user/records/ownFoodKind';

/** Resolves to `foods` after the import of `text`, which must have no fault. */
export async function importCsv(repository: FoodRepository, text: string, foods: UserFood[] = []) {
  const { rows, ...faults } = await parseFoodCsv(new Blob([text]), repository);
  expect(faults).toEqual({ errors: [], ignoredColumns: [] });
  const { nutrients, findFood } = createCatalog(repository);
  const context = {
    nutrients,
    findFood,
    createId: randomUUID,
    timestamp: new Date().toISOString(),
  };
  const records = planImport(rows, foods, context).flatMap(({ record }) =>
    record ? ownFoodKind.schema.parse(record) : []
  );
  return [...new Map([...foods, ...records].map((food) => [food.id, food])).values()];
}
