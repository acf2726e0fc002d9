import { OWN_TABLE_ID } from './own/ownTable';
import type { Country, TableDetails } from './table';

/** The tables whose everyday foods the user can shop for, which include the user's own. */
export interface HomeTables {
  country: Country;
  tableIds: readonly string[];
}

/**
 * Takes `chosenCountry`, or without one the device's `regionCode`. A country that has no table in
 * `tables` resolves to the US.
 */
export function resolveHomeTables(
  tables: readonly Pick<TableDetails, 'id' | 'country'>[],
  chosenCountry: Country | null,
  regionCode: string | null
): HomeTables {
  const preferredCode = chosenCountry ?? regionCode;
  const country = tables.find((table) => table.country === preferredCode)?.country ?? 'US';
  const tableIds = tables.filter((table) => table.country === country).map((table) => table.id);
  return { country, tableIds: [...tableIds, OWN_TABLE_ID] };
}
