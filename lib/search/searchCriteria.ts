import { FOOD_GROUPS, type FoodGroup } from '@/lib/nutrition/food';
import { omitEmptyParams, type LinkParams } from '@/lib/nutrition/linkParams';
import { OWN_TABLE } from '@/lib/nutrition/own/ownTable';
import { readLink } from '@/lib/nutrition/readLink';
import type { TableDetails } from '@/lib/nutrition/table';

/** An empty list does not filter. */
export interface SearchCriteria {
  query: string;
  groups: readonly FoodGroup[];
  tableIds: readonly string[];
  isFavouritesOnly: boolean;
}

export const EMPTY_CRITERIA: SearchCriteria = {
  query: '',
  groups: [],
  tableIds: [],
  isFavouritesOnly: false,
};

export function isMyFoods({ tableIds }: Pick<SearchCriteria, 'tableIds'>): boolean {
  return tableIds.length === 1 && tableIds[0] === OWN_TABLE.id;
}

export function formatSearchParams({
  query,
  groups,
  tableIds,
  isFavouritesOnly,
}: SearchCriteria): LinkParams {
  return omitEmptyParams({
    q: query,
    groups: groups.join(','),
    tables: tableIds.join(','),
    favourites: isFavouritesOnly ? '1' : '',
  });
}

export function parseSearchParams(
  params: LinkParams,
  tables: readonly TableDetails[]
): { view: SearchCriteria; ignoredParams: string[] } {
  const tableIds = [...tables, OWN_TABLE].map((table) => table.id);
  return readLink(params, (link) => ({
    query: link.readValue('q', String) ?? '',
    groups: link.readOptionList('groups', FOOD_GROUPS),
    tableIds: link.readOptionList('tables', tableIds),
    isFavouritesOnly: link.readFlag('favourites'),
  }));
}
