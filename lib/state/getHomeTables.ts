import { getLocales } from 'expo-localization';

import { resolveHomeTables, type HomeTables } from '@/lib/nutrition/homeTables';
import { getSetting } from '@/lib/user/userData';

import { selectCatalog, useServicesStore } from './services';
import { useUserDataStore } from './userDataStore';

export function getHomeTables(): HomeTables {
  const { tables } = selectCatalog(useServicesStore.getState());
  const chosenCountry = getSetting(useUserDataStore.getState(), 'homeCountry');
  return resolveHomeTables(tables, chosenCountry, getLocales()[0].regionCode);
}
