import { NUTRIENT_CATEGORIES, NUTRIENT_CATEGORY_LABELS, type Nutrient } from './nutrient';

export interface CategorySection<T> {
  title: string;
  items: T[];
}

/** Splits `items` into one section for each nutrient category that has any. */
export function groupByCategory<T>(
  items: readonly T[],
  getNutrient: (item: T) => Nutrient
): CategorySection<T>[] {
  return NUTRIENT_CATEGORIES.map((category) => ({
    title: NUTRIENT_CATEGORY_LABELS[category],
    items: items.filter((item) => getNutrient(item).category === category),
  })).filter((section) => section.items.length > 0);
}
