import type { Ingredient } from '../foodLabels';
import { resolveHomeTables, type HomeTables } from '../homeTables';
import type { Nutrient } from '../nutrient';
import { listExcludedIngredients } from '../person/diets';
import { DEFAULT_PERSON } from '../person/person';
import type { TableDetails } from '../table';
import {
  listActiveFilters,
  listPresetFilters,
  type ActiveFilter,
  type FilterLabelContext,
} from './activeFilters';
import type { RankingSubject, SubjectContext } from './rankingSubject';
import { resolveTarget } from './rankingTarget';
import { DEFAULT_VIEW, type RankingFilters, type RankingView } from './rankingView';
import { selectTarget } from './viewChanges';

/** The catalog details and user data that a ranking depends on. */
export interface RankingContext extends SubjectContext, FilterLabelContext {
  homeTables: HomeTables;
  favouriteIds: ReadonlySet<string>;
  /** A food that represents its variant group in place of the typical form. */
  focusedFoodIndex?: number;
}

/** A view, resolved into all that is needed to compute and describe its ranking. */
export interface RankingQuery {
  view: RankingView;
  context: RankingContext;
  subject: RankingSubject;
  /** The view's filters, with a preset's own limits after the user's. */
  filters: RankingFilters;
  /** The same filters, one by one. */
  activeFilters: readonly ActiveFilter[];
  /** What the filters or the person exclude. */
  excludedIngredients: readonly Ingredient[];
}

/** Returns the context of a user who has no data and has changed no setting. */
export function createDefaultContext(
  nutrients: readonly Nutrient[],
  tables: readonly TableDetails[]
): RankingContext {
  return {
    nutrients,
    tables,
    formulas: [],
    energyUnit: 'kcal',
    person: DEFAULT_PERSON,
    homeTables: resolveHomeTables(tables, null, null),
    favouriteIds: new Set(),
  };
}

/** An absent target, such as a deleted formula, gives the default nutrient. */
export function createRankingQuery(view: RankingView, context: RankingContext): RankingQuery {
  const subject = resolveTarget(view.target, view.basis, context);
  if (!subject) {
    if (view.target === DEFAULT_VIEW.target) {
      throw new Error(`The default nutrient "${view.target.id}" is not in the catalog`);
    }
    return createRankingQuery(selectTarget(view, DEFAULT_VIEW.target), context);
  }
  const presetFilters = view.usesPresetLimits
    ? listPresetFilters(view.target.id, subject, context)
    : [];
  const presetLimits = presetFilters.flatMap((filter) => filter.condition.limits ?? []);
  return {
    view,
    context,
    subject,
    filters: { ...view, limits: [...view.limits, ...presetLimits] },
    activeFilters: [...listActiveFilters(view, context), ...presetFilters],
    excludedIngredients: [
      ...new Set([...context.person.excludedIngredients, ...listExcludedIngredients(view)]),
    ],
  };
}
