import { computeBalance, type BalanceRow } from './balance';
import { fillGaps, type GapSuggestion } from './fillGaps';
import type { ResolvedRecipe } from './resolveRecipe';
import type { ColumnSource } from '../column';
import type { Person } from '../person/person';

/** A recipe measured for one person. The bars, the suggestions and the handout all read one of these. */
export interface RecipeBalance extends ResolvedRecipe {
  person: Person;
  rows: readonly BalanceRow[];
  suggestions: readonly GapSuggestion[];
}

export async function loadRecipeBalance(
  source: ColumnSource,
  resolved: ResolvedRecipe,
  person: Person,
  homeTableIds: readonly string[]
): Promise<RecipeBalance> {
  return {
    ...resolved,
    person,
    rows: computeBalance(resolved.profile, resolved.recipe.scope, person, source.nutrients()),
    suggestions: await fillGaps(source, resolved, person, homeTableIds),
  };
}
