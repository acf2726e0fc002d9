import { createPairCache } from '../createPairCache';
import { UNMAPPED_FAMILY } from '../families';
import type { Food } from '../food';
import { selectByFields, type FieldTests, type FoodList } from '../foodList';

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

/** In each list, the forms in the same state as the food come first, and then the more typical. */
interface ComparableForms {
  ownIndexes: readonly number[];
  otherIndexes: readonly number[];
}

function createComparableTests({ family, formTags, moistureG }: Food): FieldTests {
  const unsuitableTags = UNSUITABLE_TAGS.filter((tag) => !formTags.includes(tag));
  return {
    family: (otherFamily) => otherFamily === family && family !== UNMAPPED_FAMILY,
    formTags: (otherTags) =>
      otherTags.includes('unprepared') === formTags.includes('unprepared') &&
      !unsuitableTags.some((tag) => otherTags.includes(tag)),
    moistureG:
      moistureG !== null &&
      ((otherG) => otherG === null || Math.abs(moistureG - otherG) <= MAX_MOISTURE_GAP_G),
  };
}

function listComparableForms(foods: FoodList, food: Food): ComparableForms {
  const readFormOrder = foods.getField('formOrder').readValue;
  const readFormTags = foods.getField('formTags').readValue;
  const hasSameState = (formTags: Food['formTags']): boolean =>
    formTags.includes('raw') === food.formTags.includes('raw');
  const comparableIndexes = selectByFields(foods, createComparableTests(food));

  function listSortedIndexes(tests: FieldTests): number[] {
    return Array.from(selectByFields(foods, tests, comparableIndexes), (index) => ({
      index,
      stateOrder: hasSameState(readFormTags(index)) ? 0 : 1,
      formOrder: readFormOrder(index),
    }))
      .sort((a, b) => a.stateOrder - b.stateOrder || a.formOrder - b.formOrder)
      .map(({ index }) => index);
  }

  return {
    ownIndexes: listSortedIndexes({
      variantGroup: (group) => group === food.variantGroup,
      // Another table's entry for the same form differs only by its samples.
      tableId: (tableId) => tableId === food.tableId,
      formTags: hasSameState,
      id: (id) => id !== food.id,
    }),
    otherIndexes: listSortedIndexes({
      commonness: (commonness) => commonness !== 'rare',
      variantGroup: (group) => group !== food.variantGroup,
      formTags: (formTags) => !formTags.includes('unusual'),
    }),
  };
}

const getComparableForms = createPairCache<ComparableForms>();

/** Returns the foods that can take the place of `food`: raw for raw, dry for dry. */
export function findSimilarFoods(
  foods: FoodList,
  food: Food,
  canOffer: (other: Food) => boolean
): SimilarFoods {
  const forms = getComparableForms(foods, food, () => listComparableForms(foods, food));
  const readVariantGroup = foods.getField('variantGroup').readValue;
  const firstForms = new Map<number, Food>();
  for (const index of forms.otherIndexes) {
    if (firstForms.has(readVariantGroup(index))) continue;
    const form = foods.get(index);
    if (form.id !== food.id && canOffer(form)) firstForms.set(form.variantGroup, form);
  }
  return {
    ownForms: forms.ownIndexes.map(foods.get).filter(canOffer),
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
