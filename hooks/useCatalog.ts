import { selectCatalog, useServicesStore, type Catalog } from '@/lib/state/services';

export function useCatalog(): Catalog {
  return useServicesStore(selectCatalog);
}
