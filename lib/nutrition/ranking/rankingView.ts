import { getAllowedBasis, type Basis } from '../basis';
import type { FoodGroup } from '../food';
import { isSameCondition, meetsLimit, type Limit } from './limit';
import { findPreset, type Preset } from '../scores/presets';

export type SortOrder = 'desc' | 'asc';

/** What is ranked. A preset is a formula with a fixed id. */
export interface RankingTarget {
  kind: 'nutrient' | 'score' | 'formula';
  id: string;
}

/** An empty list or string does not filter. */
export interface RankingFilters {
  groups: readonly FoodGroup[];
  everydayOnly: boolean;
  groupVariants: boolean;
  plantOnly: boolean;
  hideFortified: boolean;
  favouritesOnly: boolean;
  tableIds: readonly string[];
  categories: readonly string[];
  requiredWords: string;
  excludedWords: string;
  limits: readonly Limit[];
}

/** Every control of the Rankings screen. */
export interface RankingView extends RankingFilters {
  target: RankingTarget;
  basis: Basis;
  order: SortOrder;
  /** Sorts a formula's partial-data foods in with the complete ones. */
  mergePartial: boolean;
  /** Hides the foods that share the first rank. */
  skipLeadingTie: boolean;
}

export const NO_FILTERS: RankingFilters = {
  groups: [],
  everydayOnly: false,
  groupVariants: false,
  plantOnly: false,
  hideFortified: false,
  favouritesOnly: false,
  tableIds: [],
  categories: [],
  requiredWords: '',
  excludedWords: '',
  limits: [],
};

export const DEFAULT_VIEW: RankingView = {
  ...NO_FILTERS,
  target: { kind: 'nutrient', id: 'protein' },
  basis: 'eaten',
  order: 'desc',
  mergePartial: false,
  skipLeadingTie: false,
};

/** A preset's "Best picks" limits leave with it. If another preset follows, its own replace them. */
function getLimitsForTarget(view: RankingView, target: RankingTarget): readonly Limit[] {
  const preset = findPreset(view.target.id);
  if (!preset || target.id === preset.id || !hasBestPicks(view, preset)) return view.limits;
  const ownLimits = removeBestPickLimits(view.limits, preset);
  const nextPreset = findPreset(target.id);
  return nextPreset ? addBestPickLimits(ownLimits, nextPreset) : ownLimits;
}

/** Applies `changes`, keeps the basis valid, and stops skipping a tie that belonged to the old list. */
export function changeView(view: RankingView, changes: Partial<RankingView>): RankingView {
  const limits = getLimitsForTarget(view, changes.target ?? view.target);
  const next = { ...view, limits, skipLeadingTie: false, ...changes };
  if (next.target.kind !== 'nutrient') return next;
  return { ...next, basis: getAllowedBasis(next.target.id, next.basis) };
}

function includesLimit(limits: readonly Limit[], limit: Limit): boolean {
  return limits.some((other) => isSameCondition(other, limit) && other.amount === limit.amount);
}

/** Tests whether `limits` has `limit` or a stricter form of it. */
function impliesLimit(limits: readonly Limit[], limit: Limit): boolean {
  return limits.some((other) => isSameCondition(other, limit) && meetsLimit(other.amount, limit));
}

function addBestPickLimits(limits: readonly Limit[], preset: Preset): readonly Limit[] {
  return [...limits, ...preset.limits.filter((limit) => !impliesLimit(limits, limit))];
}

function removeBestPickLimits(limits: readonly Limit[], preset: Preset): readonly Limit[] {
  return limits.filter((limit) => !includesLimit(preset.limits, limit));
}

export function hasBestPicks(filters: RankingFilters, preset: Preset): boolean {
  return (
    filters.everydayOnly &&
    filters.groupVariants &&
    preset.limits.every((limit) => impliesLimit(filters.limits, limit))
  );
}

/** Returns the changes that turn the preset's "Best picks" filters on or off. */
export function getBestPickChanges(
  filters: RankingFilters,
  preset: Preset,
  isEnabled: boolean
): Partial<RankingFilters> {
  const limits = isEnabled
    ? addBestPickLimits(filters.limits, preset)
    : removeBestPickLimits(filters.limits, preset);
  return { everydayOnly: isEnabled, groupVariants: isEnabled, limits };
}
