import type { ComparedFood } from '@/lib/nutrition/compare/comparedFood';
import type { Comparison } from '@/lib/nutrition/compare/comparison';

import { countBytes, createSlug, MAX_PART_BYTES } from './createBaseName';

/** With six weights, the basis and the date, the name then stays under file systems' 255 bytes. */
const MAX_TOTAL_LABEL_BYTES = 132;
const MIN_WHOLE_GRAMS = 10;

/** Shortens the title first, since the qualifier is what tells two foods apart. */
function createLabelSlug(title: string, qualifier: string, maxBytes: number): string {
  const minTitleBytes = countBytes(createSlug(title, Math.floor(maxBytes / 3)));
  const qualifierSlug = createSlug(qualifier, maxBytes - minTitleBytes - 1);
  if (qualifierSlug === '') return createSlug(title, maxBytes);
  return `${createSlug(title, maxBytes - countBytes(qualifierSlug) - 1)}-${qualifierSlug}`;
}

/** A food whose shortened label is empty or equals another's is named by its id. */
function listLabelSlugs(foods: readonly ComparedFood[]): string[] {
  const maxBytes = Math.min(MAX_PART_BYTES, Math.floor(MAX_TOTAL_LABEL_BYTES / foods.length));
  const slugs = foods.map((food) => createLabelSlug(food.profile.title, food.qualifier, maxBytes));
  return slugs.map((slug, index) => {
    const { title, id } = foods[index].profile;
    const isDistinct = slug !== '' && slugs.indexOf(slug) === slugs.lastIndexOf(slug);
    return isDistinct ? slug : createLabelSlug(title, id, maxBytes);
  });
}

/** A name has no decimal point, so a small fractional weight is in milligrams. */
function formatWeight(grams: number | null): string {
  if (grams === null) return '';
  const isWhole = grams >= MIN_WHOLE_GRAMS || Number.isInteger(grams);
  return isWhole ? `${Math.round(grams)}g` : `${Math.round(grams * 1000)}mg`;
}

export function listFoodNameParts(foods: readonly ComparedFood[], hasWeights = false): string[] {
  return listLabelSlugs(foods).flatMap((slug, index) => [
    index > 0 ? 'vs' : '',
    slug,
    hasWeights ? formatWeight(foods[index].grams) : '',
  ]);
}

/** Returns the parts for `createBaseName`: each food, its weight if that varies, and the basis. */
export function listComparisonNameParts({ foods, basis, basisText }: Comparison): string[] {
  return [...listFoodNameParts(foods, basis !== 'eaten' && basis !== 'dry'), basisText];
}
