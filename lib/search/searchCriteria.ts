import { FOOD_GROUPS, type FoodGroup } from '@/lib/nutrition/food';
import { omitEmptyParams, parseOptionList, type LinkParams } from '@/lib/nutrition/linkParams';
import type { TableDetails } from '@/lib/nutrition/table';

/** An empty list does not filter. */
export interface SearchCriteria {
  query: string;
  groups: readonly FoodGroup[];
  tableIds: readonly string[];
}

export const EMPTY_CRITERIA: SearchCriteria = { query: '', groups: [], tableIds: [] };

export function formatSearchParams({ query, groups, tableIds }: SearchCriteria): LinkParams {
  return omitEmptyParams({ q: query, groups: groups.join(','), tables: tableIds.join(',') });
}

export function parseSearchParams(
  params: LinkParams,
  tables: readonly TableDetails[]
): SearchCriteria {
  return {
    query: params.q ?? '',
    groups: parseOptionList(params.groups, FOOD_GROUPS),
    tableIds: parseOptionList(
      params.tables,
      tables.map((table) => table.id)
    ),
  };
}
