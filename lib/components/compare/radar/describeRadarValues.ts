import { describeWeight } from '@/lib/nutrition/compare/comparedFood';
import type { Comparison } from '@/lib/nutrition/compare/comparison';
import { formatRow } from '@/lib/nutrition/compare/formatRow';
import type { RadarAxis } from '@/lib/nutrition/compare/radar';

/** Returns each food's raw value, or why it has none, in slot order. */
export function describeRadarValues({ foods, basis }: Comparison, axis: RadarAxis): string[] {
  const { amounts } = formatRow(axis.row);
  return foods.map((food, index) => {
    if (axis.values[index]) return amounts[index];
    if (food.grams === null) return describeWeight(food, basis);
    return food.profile.withheldValues.has(axis.row.nutrient.id) ? 'Withheld' : 'Not measured';
  });
}
