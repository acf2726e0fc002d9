import { FAMILIES, UNMAPPED_FAMILY } from '@/lib/nutrition/families';

import { formatFamily } from './formatFamily';
import { mergeFoods } from '../database/mergeFoods';
import { DATA_DIRECTORY } from '../dataDirectory';
import { readTables } from '../readTables';
import { SOURCES } from '../sources';

/** Prints the labels of a family beside the sources' names, for review. */
async function printFamily(familyName: string): Promise<void> {
  const familyNames = [...FAMILIES, UNMAPPED_FAMILY];
  const family = familyNames.find((name) => name.toLowerCase() === familyName.toLowerCase());
  if (!family) {
    throw new Error(`Unknown family "${familyName}". Expected one of:\n${familyNames.join('\n')}`);
  }
  const foods = mergeFoods(await readTables(SOURCES, DATA_DIRECTORY));
  console.log(formatFamily(foods.filter((food) => food.family === family)));
}

printFamily(process.argv.slice(2).join(' ')).catch((error: unknown) => {
  console.error(String(error));
  process.exitCode = 1;
});
