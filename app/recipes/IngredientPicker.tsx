import { useState, type ReactNode } from 'react';

import { useCatalog } from '@/hooks/useCatalog';
import { useNumberLocale } from '@/hooks/useNumberLocale';
import { BottomSheet } from '@/lib/components/ui/BottomSheet';
import { ErrorText } from '@/lib/components/ui/ErrorText';
import type { Serving } from '@/lib/nutrition/food';
import { createIngredient, type RecipeIngredient } from '@/lib/nutrition/recipes/recipe';
import type { QueryAmount } from '@/lib/search/extractAmount';
import { weighLine, type LineMatch } from '@/lib/search/ingredients/matchIngredientList';
import { resolveAmount } from '@/lib/search/resolveAmount';
import { EMPTY_CRITERIA } from '@/lib/search/searchCriteria';
import type { FoodItem } from '@/lib/search/searchListItems';
import { verifyCatalog } from '@/lib/state/startupStore';

import { FoodFinder } from '../search/FoodFinder';

export interface IngredientPickerProps {
  /** The ingredient to replace, if any. */
  ingredient: RecipeIngredient | undefined;
  /** The pasted line that the ingredient is for. */
  line?: LineMatch;
  circularFoodIds: readonly string[];
  onChange: (ingredient: RecipeIngredient) => void;
  onClose: () => void;
}

export function IngredientPicker({
  ingredient,
  line,
  circularFoodIds,
  onChange,
  onClose,
}: IngredientPickerProps): ReactNode {
  const { repository } = useCatalog();
  const locale = useNumberLocale();
  const [criteria, setCriteria] = useState({
    ...EMPTY_CRITERIA,
    query: line?.query ?? ingredient?.name ?? '',
  });
  const [error, setError] = useState<string | null>(null);

  /** Takes an amount in the query, else the pasted line's, else the weight of the replaced food. */
  async function findPortion(
    { food, match }: FoodItem,
    queryAmount: QueryAmount | null
  ): Promise<Serving | null> {
    const forms = match?.listForms() ?? [];
    if (queryAmount) return resolveAmount(repository, { food, forms }, queryAmount, locale);
    if (line) return (await weighLine(repository, line.amount, food, forms)).portion;
    return ingredient ? { label: null, grams: ingredient.grams } : null;
  }

  async function selectItem(item: FoodItem, queryAmount: QueryAmount | null): Promise<void> {
    const { food } = item;
    if (circularFoodIds.includes(food.id)) {
      setError(`“${food.title}” cannot be added, because this recipe would then contain itself.`);
      return;
    }
    onChange(createIngredient(food, (await findPortion(item, queryAmount)) ?? food.serving));
  }

  return (
    <BottomSheet
      title={ingredient ? 'Change the food' : 'Add a food'}
      hasOwnList
      footer={error !== null && <ErrorText message={error} />}
      onClose={onClose}
    >
      <FoodFinder
        autoFocus
        criteria={criteria}
        onChange={setCriteria}
        onSelect={(item, amount) => selectItem(item, amount).catch(verifyCatalog)}
      />
    </BottomSheet>
  );
}
