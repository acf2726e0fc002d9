import { useEffect } from 'react';

import { verifyCatalog } from '@/lib/state/startupStore';

import { useCatalog } from './useCatalog';

/** Loads the column of a nutrient that the user is likely to select. */
export function useColumnPreload(nutrientId: string | undefined): void {
  const { repository } = useCatalog();
  useEffect(() => {
    if (nutrientId !== undefined) repository.loadColumn(nutrientId).catch(verifyCatalog);
  }, [repository, nutrientId]);
}
