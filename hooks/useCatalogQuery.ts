import { useEffect, useState } from 'react';

import { verifyCatalog } from '@/lib/state/startupStore';

/**
 * Runs the memoised `runQuery` whenever it changes, and returns the latest result. The previous
 * result stays until the next arrives, and a slow result never replaces a newer one. A failure
 * leads to the catalog's error screen if the catalog is corrupt, else to the error boundary.
 */
export function useCatalogQuery<T>(runQuery: () => Promise<T>): T | undefined {
  const [state, setState] = useState<{ result?: T; error?: unknown }>({});

  useEffect(() => {
    let isCurrent = true;
    runQuery().then(
      (result) => {
        if (isCurrent) setState({ result });
      },
      async (error: unknown) => {
        const isCatalogIntact = await verifyCatalog();
        if (isCurrent && isCatalogIntact) setState({ error });
      }
    );
    return () => {
      isCurrent = false;
    };
  }, [runQuery]);

  if ('error' in state) throw state.error;
  return state.result;
}
