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
 */
export function useCatalogQuery<T>(query: () => Promise<T>): QueryState<T> {
  const [outcome, setOutcome] = useState<Outcome<T>>();

  useEffect(() => {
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
  }, [query]);

  if (outcome && 'error' in outcome) throw outcome.error;
  return { data: outcome?.data, isPending: outcome?.query !== query };
}
