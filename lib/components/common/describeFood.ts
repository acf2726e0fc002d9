import type { Food } from '@/lib/nutrition/food';

export function joinDetails(details: readonly (string | null | false)[]): string {
  return details.filter(Boolean).join(' · ');
}

/** Returns the muted line under a food's title. */
export function describeFood({ subtitle, localName }: Food): string {
  return joinDetails([subtitle, localName]);
}
