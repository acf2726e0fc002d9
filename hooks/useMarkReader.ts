import { useCallback } from 'react';

import { loadMarkReader, type MarkReader } from '@/lib/nutrition/person/foodMarks';
import { listRestrictionMarks } from '@/lib/nutrition/person/restrictions';

import { useCatalog } from './useCatalog';
import { useCatalogQuery } from './useCatalogQuery';
import { usePerson } from './usePerson';

/** Gives the active person's marks. Restrictions need no columns, so they never wait for them. */
export function useMarkReader(): MarkReader {
  const { repository } = useCatalog();
  const person = usePerson();
  const { data: readMarks, isPending } = useCatalogQuery(
    useCallback(() => loadMarkReader(repository, person), [repository, person])
  );
  const readRestrictions = useCallback(
    (foodIndex: number) => listRestrictionMarks(repository.foods.get(foodIndex), person),
    [repository, person]
  );
  return readMarks && !isPending && person.maximums.length > 0 ? readMarks : readRestrictions;
}
