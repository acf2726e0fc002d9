import { capitalizeFirst } from '@/lib/nutrition/capitalizeFirst';

import { groupByKey } from '../groupByKey';
import type { SourceFood } from '../source';

type ListDetails = (food: SourceFood, duplicates: readonly SourceFood[]) => string[];

function getDisplayKey({ title, subtitle }: SourceFood): string {
  return `${title}|${subtitle}`.toLowerCase();
}

/** Lists the phrases of the name that are not displayed and that some duplicate's name lacks. */
const listDroppedPhrases: ListDetails = (food, duplicates) =>
  food.name
    .toLowerCase()
    .split(/\s*[,()]\s*/)
    .filter(
      (phrase) =>
        /[a-z]/.test(phrase) &&
        !getDisplayKey(food).includes(phrase) &&
        duplicates.some((other) => !other.name.toLowerCase().includes(phrase))
    );

function extendDuplicates(foods: readonly SourceFood[], listDetails: ListDetails): SourceFood[] {
  const foodsByKey = groupByKey(foods, getDisplayKey);
  return foods.map((food) => {
    const duplicates = foodsByKey.get(getDisplayKey(food)) ?? [];
    if (duplicates.length < 2) return food;
    const details = [food.subtitle, ...listDetails(food, duplicates)].filter(Boolean);
    return { ...food, subtitle: capitalizeFirst(details.join(', ')) };
  });
}

/** Makes each pair of title and subtitle unique, by dropped words or else by the source's code. */
export function resolveDuplicateSubtitles(foods: readonly SourceFood[]): SourceFood[] {
  const extendedFoods = extendDuplicates(foods, listDroppedPhrases);
  return extendDuplicates(extendedFoods, (food) => [`no. ${food.sourceCode}`]);
}
