import { useMemo } from 'react';

import { createStagePerson } from '@/lib/nutrition/person/createPerson';
import type { Person } from '@/lib/nutrition/person/person';
import { selectActivePerson } from '@/lib/state/activePerson';
import { useUserDataStore } from '@/lib/state/userDataStore';

import { useCatalog } from './useCatalog';

/** Returns whom a screen answers for: the active person, or the life stage that its link names. */
export function usePerson(stageId: string | null = null): Person {
  const catalog = useCatalog();
  const activePerson = useUserDataStore((data) => selectActivePerson(data, catalog));
  return useMemo(
    () => (stageId === null ? activePerson : createStagePerson(stageId, activePerson)),
    [stageId, activePerson]
  );
}
