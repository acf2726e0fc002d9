import type { Catalog } from '@/lib/state/createCatalog';
import { selectCatalog, useServicesStore } from '@/lib/state/services';

export function useCatalog(): Catalog {
  return useServicesStore(selectCatalog);
}
