import { getTargetDefaults } from './rankingTarget';
import {
  HOME_TABLES_ID,
  NO_FILTERS,
  OVERRIDABLE_FIELDS,
  type RankingControls,
  type RankingTarget,
  type RankingView,
} from './rankingView';
import { findPreset } from '../scores/presets';

/** The fields to change, or a function that computes them from the current view. */
export type ViewUpdate = Partial<RankingView> | ((view: RankingView) => Partial<RankingView>);

/** Returns the changes for "Everyday" or "All foods". Tables that the user selected stay. */
export function getScopeChanges(
  { tableIds }: RankingView,
  isEveryday: boolean
): Pick<RankingControls, 'everydayOnly' | 'groupVariants' | 'tableIds'> {
  const selectedIds = tableIds.filter((id) => id !== HOME_TABLES_ID);
  return {
    everydayOnly: isEveryday,
    groupVariants: isEveryday,
    tableIds: isEveryday && selectedIds.length === 0 ? [HOME_TABLES_ID] : selectedIds,
  };
}

/** Returns the changes that switch a preset's own limits on or off, by default the selected one's. */
export function getPresetLimitChanges(
  { target, unlimitedPresetIds }: RankingView,
  isEnabled: boolean,
  presetId = target.id
): Partial<RankingControls> {
  const otherIds = unlimitedPresetIds.filter((id) => id !== presetId);
  return {
    ...(presetId === target.id && { usesPresetLimits: isEnabled }),
    unlimitedPresetIds: isEnabled ? otherIds : [...otherIds, presetId],
  };
}

/** Returns the changes that remove every filter except the choice of "Everyday". */
export function getClearingChanges(view: RankingView): Partial<RankingControls> {
  const { everydayOnly, tableIds, ...clearedFilters } = NO_FILTERS;
  const hasSelectedTables = view.tableIds.some((id) => id !== HOME_TABLES_ID);
  return {
    ...clearedFilters,
    ...(hasSelectedTables && { tableIds: view.everydayOnly ? [HOME_TABLES_ID] : tableIds }),
    ...(view.usesPresetLimits && getPresetLimitChanges(view, false)),
  };
}

/** Returns the changes that give `view` the filters that were cleared from `previousView`. */
export function getRestoringChanges(
  view: RankingView,
  previousView: RankingView
): Partial<RankingControls> {
  const { usesPresetLimits, target } = previousView;
  const clearedFilters = getClearingChanges({ ...previousView, usesPresetLimits: false });
  const filterEntries = Object.entries(previousView).filter(([field]) => field in clearedFilters);
  return {
    ...Object.fromEntries(filterEntries),
    ...(usesPresetLimits && getPresetLimitChanges(view, true, target.id)),
  };
}

/**
 * Returns the view that selecting `target` opens. The previous target's overrides end, and the
 * user's values of the controls that `defaults` overrides are kept in `ownChoices`.
 */
export function selectTarget(
  view: RankingView,
  target: RankingTarget,
  defaults = getTargetDefaults(target)
): RankingView {
  const ownView = { ...view, ...view.ownChoices };
  const { isEveryday, ...overrides } = defaults;
  const nextView = { ...ownView, ...overrides, ...(isEveryday && getScopeChanges(ownView, true)) };
  const overriddenFields = OVERRIDABLE_FIELDS.filter(
    (field) => String(nextView[field]) !== String(ownView[field])
  );
  const isPreset = findPreset(target.id) !== undefined;
  return {
    ...nextView,
    target,
    skipLeadingTie: false,
    usesPresetLimits: isPreset && !view.unlimitedPresetIds.includes(target.id),
    ownChoices: Object.fromEntries(overriddenFields.map((field) => [field, ownView[field]])),
  };
}

/** Applies the user's `update`. A changed control outlasts the target, and a tie is shown again. */
export function changeView(view: RankingView, update: ViewUpdate): RankingView {
  const changes = typeof update === 'function' ? update(view) : update;
  const baseView = changes.target ? selectTarget(view, changes.target) : view;
  const keptChoices = Object.entries(baseView.ownChoices).filter(([field]) => !(field in changes));
  return {
    ...baseView,
    skipLeadingTie: false,
    ownChoices: Object.fromEntries(keptChoices),
    ...changes,
  };
}
