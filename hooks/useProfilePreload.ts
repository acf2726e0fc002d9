import { useEffect } from 'react';

import { preloadProfiles } from '@/lib/catalog/preloadProfiles';
import { runAfterPaint } from '@/lib/scheduling/runAfterPaint';

import { useCatalog } from './useCatalog';

/** About one screen of rows. */
const PRELOAD_COUNT = 8;

/**
 * Loads the profiles of a list's first foods `delayMs` after its paint, so that a screen opened
 * from one of them is complete in its first render. A new `listFoodIds` restarts the delay.
 */
export function useProfilePreload(
  listFoodIds: (maxCount: number) => readonly string[],
  delayMs = 0
): void {
  const { repository } = useCatalog();
  useEffect(
    () => runAfterPaint(() => preloadProfiles(repository, listFoodIds(PRELOAD_COUNT)), delayMs),
    [repository, listFoodIds, delayMs]
  );
}
