import { FOOD_GROUP_LABELS } from '../food';
import { OWN_TABLE } from '../own/ownTable';
import type { TableDetails } from '../table';
import { describeLimit, restoreLimit } from './limit';
import type { RankingSubject, SubjectContext } from './rankingSubject';
import { HOME_TABLES_ID, NO_FILTERS, type RankingFilters, type RankingView } from './rankingView';
import { getPresetLimitChanges, getScopeChanges, type ViewUpdate } from './viewChanges';
import { describeExclusions, DIET_NAMES } from '../person/diets';

export interface ActiveFilter {
  /** The control that shows the filter: the Everyday switch, the group chips or the Filters sheet. */
  control: 'scope' | 'groups' | 'sheet';
  label: string;
  /** This filter alone. */
  condition: Partial<RankingFilters>;
  removal: ViewUpdate;
  /** Undoes `removal`. */
  restoration: ViewUpdate;
}

export interface FilterLabelContext extends Pick<SubjectContext, 'nutrients' | 'energyUnit'> {
  tables: readonly TableDetails[];
}

function listScopeFilters(view: RankingView): ActiveFilter[] {
  const { everydayOnly, groupVariants, tableIds } = view;
  if (!everydayOnly) return [];
  return [
    {
      control: 'scope',
      label: 'Everyday foods',
      condition: isHomeScope(view) ? { everydayOnly, tableIds } : { everydayOnly },
      removal: (current) => getScopeChanges(current, false),
      restoration: { everydayOnly, groupVariants, tableIds },
    },
  ];
}

function isHomeScope({ everydayOnly, tableIds }: RankingView): boolean {
  return everydayOnly && tableIds.length === 1 && tableIds[0] === HOME_TABLES_ID;
}

/** Lists a preset's own limits, which are one filter. */
export function listPresetFilters(
  presetId: string,
  { limits }: RankingSubject,
  { nutrients, energyUnit }: FilterLabelContext
): ActiveFilter[] {
  if (!limits) return [];
  const limitTexts = limits.map((limit) => describeLimit(limit, nutrients, energyUnit));
  return [
    {
      control: 'sheet',
      label: `Preset: ${limitTexts.join(', ')}`,
      condition: { limits },
      removal: (view) => getPresetLimitChanges(view, false, presetId),
      restoration: (view) => getPresetLimitChanges(view, true, presetId),
    },
  ];
}

export function listLimitFilters(
  { limits }: RankingView,
  context: FilterLabelContext
): ActiveFilter[] {
  return limits.map((limit, index) => ({
    control: 'sheet',
    label: describeLimit(limit, context.nutrients, context.energyUnit),
    condition: { limits: [limit] },
    removal: (view) => ({ limits: view.limits.filter((other) => other !== limit) }),
    restoration: (view) => ({ limits: restoreLimit(view.limits, limit, index) }),
  }));
}

function describeTables(view: RankingView, tables: readonly TableDetails[]): string {
  const isWholeCatalog = tables.length === 1 && view.tableIds.includes(HOME_TABLES_ID);
  if (isWholeCatalog || isHomeScope(view)) return '';
  return view.tableIds
    .map(
      (id) => [...tables, OWN_TABLE].find((table) => table.id === id)?.shortName ?? 'Home tables'
    )
    .join(', ');
}

function listFieldFilters(view: RankingView, { tables }: FilterLabelContext): ActiveFilter[] {
  const requiredWords = view.requiredWords.trim();
  const excludedWords = view.excludedWords.trim();
  const labels: [field: keyof RankingFilters, label: string | false][] = [
    ['groups', view.groups.map((group) => FOOD_GROUP_LABELS[group]).join(', ')],
    ['diet', view.diet !== 'any' && DIET_NAMES[view.diet]],
    ['excludedIngredients', describeExclusions(view.excludedIngredients)],
    ['basicOnly', view.basicOnly && 'No dishes or snacks'],
    ['plantOnly', view.plantOnly && 'Plant foods'],
    ['hideFortified', view.hideFortified && 'Not fortified'],
    ['favouritesOnly', view.favouritesOnly && 'Favourites'],
    ['tableIds', describeTables(view, tables)],
    ['categories', view.categories.join('; ')],
    ['requiredWords', requiredWords && `With “${requiredWords}”`],
    ['excludedWords', excludedWords && `Without “${excludedWords}”`],
  ];
  return labels.flatMap(([field, label]): ActiveFilter[] => {
    if (!label) return [];
    const control = field === 'groups' ? 'groups' : 'sheet';
    const condition = { [field]: view[field] };
    const removal = { [field]: NO_FILTERS[field] };
    return [{ control, label, condition, removal, restoration: condition }];
  });
}

/** Lists the user's filters, each of which can be removed by itself. */
export function listActiveFilters(view: RankingView, context: FilterLabelContext): ActiveFilter[] {
  return [
    ...listScopeFilters(view),
    ...listLimitFilters(view, context),
    ...listFieldFilters(view, context),
  ];
}
