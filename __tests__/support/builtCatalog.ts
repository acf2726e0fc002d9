import { readFileSync } from 'node:fs';

import manifest from '@/assets/catalog/manifest.json';
import type { FoodRepository } from '@/lib/catalog/foodRepository';
import { createSqliteFoodRepository } from '@/lib/catalog/sqliteFoodRepository';

import { openSqlJsDatabase } from './sqlJsDatabase';

export function openBuiltDatabase() {
  return openSqlJsDatabase(readFileSync('assets/catalog/catalog.db'));
}

/** Opens the catalog that `npm test` built, through the app's own repository. */
export async function openBuiltCatalog(): Promise<FoodRepository> {
  return createSqliteFoodRepository(await openBuiltDatabase());
}

function createConditionalDescribe(isAvailable: boolean, requirement: string) {
  return (name: string, defineTests: () => void) => {
    if (isAvailable) return describe(name, defineTests);
    process.stderr.write(`Skipped "${name}": it needs ${requirement}.\n`);
    return describe.skip(name, defineTests);
  };
}

export const describeFullEdition = createConditionalDescribe(
  manifest.tables.some((table) => table.id === 'usda' && table.isFullEdition),
  'the full USDA table'
);

export const describeKoreanTable = createConditionalDescribe(
  manifest.tables.some((table) => table.id === 'rda'),
  "Korea's table"
);

export const describeSurveyTable = createConditionalDescribe(
  manifest.tables.some((table) => table.id === 'fndds'),
  "USDA's survey table"
);

export const describeIodineValues = createConditionalDescribe(
  manifest.tables.some((table) => table.credit.includes('Iodine')),
  "USDA's iodine values"
);
