import type { UsdaFood } from './usdaFood';

/** USDA's common-name field also holds meat-trade and commodity codes. */
const CODE_PATTERN = /URMIS|commodity|^[A-Z]?\d+$/i;

/** Returns the food's distinct common and scientific names. */
export function listAliases(food: Pick<UsdaFood, 'commonNames' | 'scientificName'>): string[] {
  const names = [...food.commonNames.split(/[,;]/), food.scientificName]
    .map((name) => name.trim())
    .filter((name) => name !== '' && !CODE_PATTERN.test(name));
  return [...new Set(names)];
}
