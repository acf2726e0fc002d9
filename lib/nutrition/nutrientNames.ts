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

/** Drops a qualifier that does not tell two nutrients apart: "Omega-3 (total)" gives "Omega-3". */
export function getShortName({ name }: Nutrient): string {
  return name.replace(/ \((total|omega-\d|B\d)\)$/, '');
}

/** Joins nutrients' names for use inside a sentence: "iron, zinc and vitamin C". */
export function joinNames(names: readonly string[], conjunction: 'and' | 'or'): string {
  const texts = names.map(uncapitalizeName);
  if (texts.length < 2) return texts.join('');
  return `${texts.slice(0, -1).join(', ')} ${conjunction} ${texts[texts.length - 1]}`;
}
