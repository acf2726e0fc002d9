import { LABEL_FORMATS, listLineBlocks } from './labelFormats';
import type { Nutrient } from '../../nutrient';
import type { OwnFoodContent, TypedLabel } from '../ownFood';

/**
 * Returns the label of `food` without the texts that `updatedFood` contradicts, or undefined if
 * the label's format or basis cannot express the update.
 */
export function omitStaleLines(
  food: OwnFoodContent,
  updatedFood: Pick<OwnFoodContent, 'amounts' | 'serving'>,
  nutrients: readonly Nutrient[]
): TypedLabel | undefined {
  const { label } = food;
  if (!label) return undefined;
  const { amounts, serving } = updatedFood;
  const isServingChanged = serving?.grams !== food.serving?.grams;
  if (isServingChanged && label.basis !== '100g') return undefined;
  const { carbohydrateIncludesFiber } = LABEL_FORMATS[label.format];
  if ('carbohydrate' in amounts && !carbohydrateIncludesFiber) return undefined;

  const lines = { ...label.lines };
  const labelLines = listLineBlocks(label.format, Object.keys(lines), nutrients).flat();
  for (const { key, nutrient } of labelLines) {
    if (amounts[nutrient.id] !== food.amounts[nutrient.id]) delete lines[key];
  }
  return { ...label, lines, servingSize: isServingChanged ? '' : label.servingSize };
}
