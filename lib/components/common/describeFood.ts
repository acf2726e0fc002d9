import type { Food } from '@/lib/nutrition/food';
import { joinDetails } from '@/lib/nutrition/joinDetails';

/** Returns the muted line under a food's title. */
export function describeFood({ subtitle, localName }: Food, showsLocalName = false): string {
  return joinDetails([showsLocalName && localName, subtitle]);
}
