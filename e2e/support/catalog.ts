import manifest from '@/assets/catalog/manifest.json';

import { test } from './fixtures';

export const CATALOG_VERSION = manifest.version;
export const CATALOG_TABLES = manifest.tables;

export const CHEDDAR = { id: 'usda-01009', name: 'Cheese, cheddar' };
export const EGG = { id: 'usda-01123', name: 'Egg, whole, raw, fresh' };
export const KALE = { id: 'usda-11233', name: 'Kale, raw' };
export const SPINACH = { id: 'usda-11457', name: 'Spinach, raw' };

function skipUnlessAvailable(isAvailable: boolean, requirement: string): void {
  if (!isAvailable) console.warn(`Skipped "${test.info().title}": it needs ${requirement}.`);
  test.skip(!isAvailable, `Needs ${requirement}`);
}

export function requireFullEdition(): void {
  const isFullEdition = CATALOG_TABLES.some((table) => table.id === 'usda' && table.isFullEdition);
  skipUnlessAvailable(isFullEdition, 'the full USDA table');
}

export function requireKoreanTable(): void {
  const hasKoreanTable = CATALOG_TABLES.some((table) => table.id === 'rda');
  skipUnlessAvailable(hasKoreanTable, "Korea's table");
}
