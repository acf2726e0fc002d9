import type { OwnFoodContent } from './ownFood';
import { INGREDIENTS, type Ingredient } from '../foodLabels';
import { joinNames } from '../nutrientNames';
import { INGREDIENT_NAMES } from '../person/diets';

type StatedContents = Pick<OwnFoodContent, 'contains' | 'freeOf'>;

/** Lists what the food may contain. */
export function listUnstatedIngredients({
  contains,
  freeOf,
}: StatedContents): readonly Ingredient[] {
  if (!contains?.length && !freeOf?.length) return INGREDIENTS;
  return INGREDIENTS.filter((item) => !contains?.includes(item) && !freeOf?.includes(item));
}

function describeIngredients(prefix: string, ingredients: readonly Ingredient[] = []): string {
  const names = ingredients.map((ingredient) => INGREDIENT_NAMES[ingredient]);
  return names.length === 0 ? '' : `${prefix} ${joinNames(names, 'and')}. `;
}

export function describeStatedContents(contents: StatedContents): string {
  const containsText = describeIngredients('Contains', contents.contains);
  if (!contents.freeOf?.length) {
    return containsText
      ? `${containsText}May contain anything else.`
      : 'Not stated, so any allergy or diet leaves it out.';
  }
  const text = containsText + describeIngredients('May contain', listUnstatedIngredients(contents));
  return text ? `${text}Free of the others.` : 'Free of all that an allergy or diet can exclude.';
}
