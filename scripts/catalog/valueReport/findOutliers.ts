import type { FormTag } from '@/lib/nutrition/foodLabels';

import type { CheckedFood, SuspectValue } from './suspectValue';
import { groupByKey } from '../groupByKey';
import type { NutrientDefinition } from '../source';

const OUTLIER_RATIO = 5;
/** Below this, as in drinks, the rounding of water would decide the density. */
const MIN_DRY_MATTER_G = 5;

const SALT_TAGS: readonly FormTag[] = ['salted', 'canned', 'pickled', 'smoked', 'light'];
const FAT_TAGS: readonly FormTag[] = ['fried', 'light'];

/** The tags that explain a difference between forms, by nutrient id or else by category. */
const EXPLANATORY_TAGS: Readonly<Record<string, readonly FormTag[] | undefined>> = {
  sodium: SALT_TAGS,
  ash: SALT_TAGS,
  'fatty-acid': FAT_TAGS,
  macro: ['sweetened', ...FAT_TAGS],
  vitamin: ['fortified'],
  mineral: ['fortified'],
};

interface Sample {
  food: CheckedFood;
  /** The amount per gram of dry matter. */
  density: number;
}

function getDryMatter(food: CheckedFood): number {
  return Math.max(100 - (food.values.get('water')?.amount ?? 0), MIN_DRY_MATTER_G);
}

/** Returns the densities of each nutrient by food index, with NaN for not measured. */
function createDensityColumns(foods: readonly CheckedFood[]): Map<string, Float64Array> {
  const columns = new Map<string, Float64Array>();
  foods.forEach((food, foodIndex) => {
    const dryMatterG = getDryMatter(food);
    food.values.forEach(({ amount }, nutrientId) => {
      const column = columns.get(nutrientId) ?? new Float64Array(foods.length).fill(NaN);
      column[foodIndex] = amount / dryMatterG;
      columns.set(nutrientId, column);
    });
  });
  return columns;
}

function compareWithMedian(
  samples: Sample[],
  nutrientId: string,
  isFarAbove: (density: number, otherDensity: number) => boolean
): SuspectValue[] {
  samples.sort((a, b) => a.density - b.density);
  // Of two forms that disagree, both are reported.
  const lowerMedian = samples[Math.floor((samples.length - 1) / 2)].density;
  const upperMedian = samples[Math.floor(samples.length / 2)].density;
  return samples
    .filter(({ density }) => isFarAbove(density, lowerMedian) || isFarAbove(upperMedian, density))
    .map(({ food, density }) => {
      const isHigh = density > lowerMedian;
      const expectedAmount = (isHigh ? lowerMedian : upperMedian) * getDryMatter(food);
      return { food, nutrientId, check: isHigh ? 'high outlier' : 'low outlier', expectedAmount };
    });
}

/** Finds the values that are far from the median of their generic food's forms with equal tags. */
export function findOutliers(
  foods: readonly CheckedFood[],
  nutrients: readonly NutrientDefinition[]
): SuspectValue[] {
  const columns = createDensityColumns(foods);
  const indexGroups = [...groupByKey([...foods.keys()], (i) => foods[i].genericId).values()];

  return nutrients.flatMap(({ id, category }) => {
    const column = columns.get(id);
    if (!column || id === 'water') return [];
    const tags = EXPLANATORY_TAGS[id] ?? EXPLANATORY_TAGS[category] ?? [];
    const getTagKey = ({ food }: Sample): string =>
      tags.filter((tag) => food.formTags.includes(tag)).join();
    // A ratio of two traces means little, so the difference must exceed the mean of all foods too.
    const positiveDensities = column.filter((density) => density > 0);
    const mean = positiveDensities.reduce((a, b) => a + b, 0) / positiveDensities.length;
    const isFarAbove = (density: number, otherDensity: number): boolean =>
      density > otherDensity * OUTLIER_RATIO && density - otherDensity > mean;

    return indexGroups
      .filter((indexes) => indexes.length > 1 && indexes.some((index) => column[index] > mean))
      .flatMap((indexes) => {
        const samples = indexes
          .filter((index) => !Number.isNaN(column[index]))
          .map((index) => ({ food: foods[index], density: column[index] }));
        return [...groupByKey(samples, getTagKey).values()];
      })
      .flatMap((samples) => compareWithMedian(samples, id, isFarAbove));
  });
}
