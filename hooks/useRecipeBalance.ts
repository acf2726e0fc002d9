import { useCallback, useEffect } from 'react';

import { preloadGapCandidates } from '@/lib/nutrition/recipes/fillGaps';
import { loadRecipeBalance, type RecipeBalance } from '@/lib/nutrition/recipes/recipeBalance';
import type { ResolvedRecipe } from '@/lib/nutrition/recipes/resolveRecipe';
import { verifyCatalog } from '@/lib/state/startupStore';

import { useCatalog } from './useCatalog';
import { useCatalogQuery, type QueryState } from './useCatalogQuery';
import { useHomeTables } from './useHomeTables';
import { usePerson } from './usePerson';

/** Long enough for a screen's transition and its own queries to finish. */
const PRELOAD_DELAY_MS = 600;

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

/** Loads in the background what `useRecipeBalance` reads, for a screen that can open it. */
export function useBalancePreload(): void {
  const { repository } = useCatalog();
  const person = usePerson();
  useEffect(() => {
    const timeout = setTimeout(() => {
      preloadGapCandidates(repository, person).catch(verifyCatalog);
    }, PRELOAD_DELAY_MS);
    return () => clearTimeout(timeout);
  }, [repository, person]);
}
