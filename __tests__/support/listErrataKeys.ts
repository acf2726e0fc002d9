import { readErrata } from '@/scripts/catalog/taxonomy/withholdErrata';

/** Returns "<food id> <nutrient id>" for each erratum of the table. */
export function listErrataKeys(tableId: string): string[] {
  return [...readErrata().values()]
    .flat()
    .filter(({ food }) => food.startsWith(`${tableId}-`))
    .map(({ food, nutrient }) => `${food} ${nutrient}`);
}
