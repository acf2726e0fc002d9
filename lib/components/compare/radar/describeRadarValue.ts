import { describeWeight } from '@/lib/nutrition/compare/comparedFood';
import type { Comparison } from '@/lib/nutrition/compare/comparison';
import { formatRow } from '@/lib/nutrition/compare/formatRow';
import type { RadarAxis } from '@/lib/nutrition/compare/radar';

/** Returns the raw value of the food at `foodIndex`, or why it has none. */
export function describeRadarValue(
  { foods, basis }: Comparison,
  axis: RadarAxis,
  foodIndex: number
): string {
  if (axis.values[foodIndex]) return formatRow(axis.row).amounts[foodIndex];
  const food = foods[foodIndex];
  if (food.grams === null) return describeWeight(food, basis);
  return food.profile.withheldValues.has(axis.row.nutrient.id) ? 'Withheld' : 'Not measured';
}
