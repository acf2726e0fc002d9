import type { Food } from '../food';

/** Keeps dry foods from being offered for wet ones, which are not eaten in the same amounts. */
const MAX_MOISTURE_GAP_G = 25;
/** Forms that a shopper cannot simply buy in place of another food. */
const UNSUITABLE_TAGS = ['branded', 'restaurant', 'vague'] as const;
/** A noun that more titles than this end in, such as "soup", marks no close match. */
const MAX_CLOSE_MATCH_COUNT = 3;

export interface SimilarFoods {
  /** The food's other forms in its own table, most typical first. */
  ownForms: Food[];
  /** One form of each other food in the family. */
  otherFoods: Food[];
}

function isComparable(food: Food, other: Food): boolean {
  if (other.id === food.id) return false;
  const isUncommon = other.commonness === 'rare' || other.formTags.includes('unusual');
  if (isUncommon && other.variantGroup !== food.variantGroup) return false;
  if (UNSUITABLE_TAGS.some((tag) => other.formTags.includes(tag) && !food.formTags.includes(tag))) {
    return false;
  }
  if (other.formTags.includes('unprepared') !== food.formTags.includes('unprepared')) return false;
  if (food.moistureG === null || other.moistureG === null) return true;
  return Math.abs(food.moistureG - other.moistureG) <= MAX_MOISTURE_GAP_G;
}

/** Returns the foods that can take the place of `food`: raw for raw, dry for dry. */
export function findSimilarFoods(food: Food, familyFoods: readonly Food[]): SimilarFoods {
  const isRaw = food.formTags.includes('raw');
  const hasSameState = (other: Food): boolean => other.formTags.includes('raw') === isRaw;
  const forms = familyFoods
    .filter((other) => isComparable(food, other))
    .sort(
      (first, second) =>
        Number(hasSameState(second)) - Number(hasSameState(first)) ||
        first.formOrder - second.formOrder
    );

  const firstForms = new Map<number, Food>();
  for (const form of forms) {
    if (!firstForms.has(form.variantGroup)) firstForms.set(form.variantGroup, form);
  }
  firstForms.delete(food.variantGroup);
  return {
    // Another table's entry for the same form differs only by its samples.
    ownForms: forms.filter(
      (form) =>
        form.variantGroup === food.variantGroup &&
        form.tableId === food.tableId &&
        hasSameState(form)
    ),
    otherFoods: [...firstForms.values()],
  };
}

function getHeadNoun({ title }: Food): string {
  return title.slice(title.lastIndexOf(' ') + 1).toLowerCase();
}

/** Returns the few, most common `otherFoods` of the same kind as `food`: brown rice for white rice. */
export function findCloseMatches(food: Food, otherFoods: readonly Food[]): Food[] {
  const sameKindFoods = otherFoods.filter((other) => getHeadNoun(other) === getHeadNoun(food));
  const ownName = food.name.toLowerCase();
  const candidateLists = [
    sameKindFoods.filter((other) => other.commonness === 'staple'),
    sameKindFoods,
    // "Wheat flour, whole-grain" for "Wheat flour, white", among many flours.
    sameKindFoods.filter(({ name }) => ownName.startsWith(name.split(',')[0].toLowerCase())),
  ];
  return candidateLists.find(({ length }) => length > 0 && length <= MAX_CLOSE_MATCH_COUNT) ?? [];
}
