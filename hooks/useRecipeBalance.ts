import { useCallback } from 'react';

import { loadRecipeBalance, type RecipeBalance } from '@/lib/nutrition/recipes/recipeBalance';
import type { ResolvedRecipe } from '@/lib/nutrition/recipes/resolveRecipe';

import { useCatalog } from './useCatalog';
import { useCatalogQuery, type QueryState } from './useCatalogQuery';
import { useHomeTables } from './useHomeTables';
import { usePerson } from './usePerson';

/** `resolved` must be memoised. */
export function useRecipeBalance(resolved: ResolvedRecipe): QueryState<RecipeBalance> {
  const { repository } = useCatalog();
  const person = usePerson();
  const { tableIds } = useHomeTables();
  return useCatalogQuery(
    useCallback(
      () => loadRecipeBalance(repository, resolved, person, tableIds),
      [repository, resolved, person, tableIds]
    )
  );
}
