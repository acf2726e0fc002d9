import { useEffect, useState } from 'react';

import { verifyCatalog } from '@/lib/state/startupStore';

export interface QueryState<T> {
  /** The latest result, or undefined before the first. It is stale while `isPending` is true. */
  data: T | undefined;
  /** True from the render in which the query changes until its result arrives. */
  isPending: boolean;
}

type Outcome<T> = { query: () => Promise<T> } & ({ data: T } | { error: unknown });

/**
 * Runs the memoised `query` whenever it changes. A slow result never replaces a newer one. A failure
 * leads to the catalog's error screen if the catalog is corrupt, else to the error boundary.
 *
 * If `findCachedData` returns the query's result, the same render has it and `query` does not run.
 */
export function useCatalogQuery<T>(
  query: () => Promise<T>,
  findCachedData?: () => T | undefined
): QueryState<T> {
  function findCachedOutcome(): Outcome<T> | undefined {
    const data = findCachedData?.();
    return data === undefined ? undefined : { query, data };
  }

  const [storedOutcome, setOutcome] = useState(findCachedOutcome);
  const cachedOutcome = storedOutcome?.query === query ? undefined : findCachedOutcome();
  if (cachedOutcome) setOutcome(cachedOutcome);
  const outcome = cachedOutcome ?? storedOutcome;
  const isPending = outcome?.query !== query;

  useEffect(() => {
    if (!isPending) return;
    let isCurrent = true;
    query().then(
      (data) => {
        if (isCurrent) setOutcome({ query, data });
      },
      async (error: unknown) => {
        const isCatalogIntact = await verifyCatalog();
        if (isCurrent && isCatalogIntact) setOutcome({ query, error });
      }
    );
    return () => {
      isCurrent = false;
    };
  }, [query, isPending]);

  if (outcome && 'error' in outcome) throw outcome.error;
  return { data: outcome?.data, isPending };
}
