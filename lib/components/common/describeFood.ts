import type { Food } from '@/lib/nutrition/food';

export function joinDetails(details: readonly (string | null | undefined | false)[]): string {
  return details.filter(Boolean).join(' · ');
}

/** Returns the muted line under a food's title. */
export function describeFood({ subtitle, localName }: Food, showsLocalName = false): string {
  return joinDetails([showsLocalName && localName, subtitle]);
}
