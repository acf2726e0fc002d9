import { FOOD_GROUP_LABELS } from '../food';
import type { Nutrient } from '../nutrient';
import type { TableDetails } from '../table';
import type { EnergyUnit } from '../units';
import { describeLimit } from './limit';
import { NO_FILTERS, type RankingFilters } from './rankingView';

export interface ActiveFilter {
  field: keyof RankingFilters;
  label: string;
  /** The change that turns this filter off. */
  removal: Partial<RankingFilters>;
}

export interface FilterLabelContext {
  nutrients: readonly Nutrient[];
  tables: readonly TableDetails[];
  energyUnit: EnergyUnit;
}

export function listActiveFilters(
  filters: RankingFilters,
  { nutrients, tables, energyUnit }: FilterLabelContext
): ActiveFilter[] {
  const requiredWords = filters.requiredWords.trim();
  const excludedWords = filters.excludedWords.trim();
  const selectedTables = tables.filter((table) => filters.tableIds.includes(table.id));
  const labels: [field: keyof RankingFilters, label: string | false][] = [
    ['everydayOnly', filters.everydayOnly && 'Everyday foods'],
    ['groupVariants', filters.groupVariants && 'Variants grouped'],
    ['plantOnly', filters.plantOnly && 'Plant foods'],
    ['hideFortified', filters.hideFortified && 'Not fortified'],
    ['favouritesOnly', filters.favouritesOnly && 'Favourites'],
    ['groups', filters.groups.map((group) => FOOD_GROUP_LABELS[group]).join(', ')],
    ['tableIds', selectedTables.map((table) => table.shortName).join(', ')],
    ['categories', filters.categories.join('; ')],
    ['requiredWords', requiredWords && `With “${requiredWords}”`],
    ['excludedWords', excludedWords && `Without “${excludedWords}”`],
  ];

  const limitFilters = filters.limits.map((limit): ActiveFilter => ({
    field: 'limits',
    label: describeLimit(limit, nutrients, energyUnit),
    removal: { limits: filters.limits.filter((other) => other !== limit) },
  }));
  const otherFilters = labels.flatMap(([field, label]) =>
    label ? [{ field, label, removal: { [field]: NO_FILTERS[field] } }] : []
  );
  return [...limitFilters, ...otherFilters];
}
