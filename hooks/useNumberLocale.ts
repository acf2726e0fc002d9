import { useLocales } from 'expo-localization';

import type { NumberLocale } from '@/lib/nutrition/parseNumber';

export function useNumberLocale(): NumberLocale {
  return useLocales()[0];
}
