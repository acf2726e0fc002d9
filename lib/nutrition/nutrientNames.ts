import { capitalizeFirst } from './capitalizeFirst';
import type { Nutrient } from './nutrient';

export function findNutrient(nutrients: readonly Nutrient[], id: string): Nutrient | undefined {
  return nutrients.find((nutrient) => nutrient.id === id);
}

export function getNutrient(nutrients: readonly Nutrient[], id: string): Nutrient {
  const nutrient = findNutrient(nutrients, id);
  if (!nutrient) throw new Error(`Nutrient id "${id}" is not in the catalog`);
  return nutrient;
}

/** Falls back to the words of `id` for a nutrient that this catalog lacks. */
export function getNutrientName(nutrients: readonly Nutrient[], id: string): string {
  return findNutrient(nutrients, id)?.name ?? capitalizeFirst(id.replace(/-/g, ' '));
}

/** Returns a nutrient's name for use inside a sentence: "vitamin C", but "DHA (omega-3)". */
export function uncapitalizeName(name: string): string {
  return /^[A-Z][a-z]/.test(name) ? name.charAt(0).toLowerCase() + name.slice(1) : name;
}
