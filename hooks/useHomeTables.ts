import { useLocales } from 'expo-localization';
import { useMemo } from 'react';

import { resolveHomeTables, type HomeTables } from '@/lib/nutrition/homeTables';

import { useCatalog } from './useCatalog';
import { useSetting } from './useSetting';

export function useHomeTables(): HomeTables {
  const { tables } = useCatalog();
  const chosenCountry = useSetting('homeCountry');
  const [{ regionCode }] = useLocales();
  return useMemo(
    () => resolveHomeTables(tables, chosenCountry, regionCode),
    [tables, chosenCountry, regionCode]
  );
}
