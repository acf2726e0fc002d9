import type { ReactNode } from 'react';

import { useFormAction } from '@/hooks/useAsyncAction';
import { ActionButton } from '@/lib/components/ui/ActionButton';
import { AppText } from '@/lib/components/ui/AppText';
import { BottomSheet } from '@/lib/components/ui/BottomSheet';
import { ErrorText } from '@/lib/components/ui/ErrorText';
import { ListRow } from '@/lib/components/ui/ListRow';
import { RowGroup } from '@/lib/components/ui/RowGroup';
import { VirtualList } from '@/lib/components/ui/VirtualList';
import { describePortion } from '@/lib/nutrition/basis';
import type { Food, Serving } from '@/lib/nutrition/food';
import { formatCount } from '@/lib/nutrition/numbers';
import { createIngredient, findRecipe } from '@/lib/nutrition/recipes/recipe';
import { sortByDependency } from '@/lib/nutrition/recipes/recipeGraph';
import { addToRecipe } from '@/lib/state/recipeActions';
import { useUserDataStore } from '@/lib/state/userDataStore';
import { describeWriteFailure } from '@/lib/user/describeWriteFailure';
import type { UserRecipe } from '@/lib/user/records/recipeKind';

import { NEW_RECIPE_ID } from '../navigation/routes';
import { useAppNavigation } from '../navigation/useAppNavigation';

/** A longer list is virtualised, in a sheet of full height. */
const MAX_STATIC_ROW_COUNT = 8;

interface Props {
  food: Food;
  portion: Serving;
  onClose: () => void;
}

export function AddToRecipeSheet({ food, portion, onClose }: Props): ReactNode {
  const { openRecipe } = useAppNavigation();
  const { runAction, error } = useFormAction(describeWriteFailure);
  const recipes = useUserDataStore((data) => data.recipes);
  const addedRecipe = findRecipe(recipes, food);
  const nestedRecipes = sortByDependency(recipes, addedRecipe ? [addedRecipe] : []);
  const otherRecipes = recipes.filter((recipe) => recipe !== addedRecipe);
  const isLongList = otherRecipes.length > MAX_STATIC_ROW_COUNT;

  async function addPortion(recipe: UserRecipe): Promise<void> {
    await addToRecipe(recipe, createIngredient(food, portion));
    onClose();
  }

  function startRecipe(): void {
    onClose();
    openRecipe(NEW_RECIPE_ID, { items: `${food.id}:${portion.grams}` });
  }

  function renderRecipe(recipe: UserRecipe): ReactNode {
    const isCircular = nestedRecipes.includes(recipe);
    return (
      <ListRow
        key={recipe.id}
        title={recipe.name}
        detail={
          isCircular
            ? `Cannot hold “${food.title}”, which contains it`
            : formatCount(recipe.ingredients.length, 'ingredient')
        }
        endIcon={isCircular ? undefined : 'add'}
        onPress={isCircular ? undefined : () => runAction(() => addPortion(recipe))}
      />
    );
  }

  const header = <AppText tone="muted">{`${food.title}, ${describePortion(portion)}`}</AppText>;
  return (
    <BottomSheet
      title="Add to a recipe"
      hasOwnList={isLongList}
      onClose={onClose}
      footer={
        <>
          <ErrorText message={error} />
          <ActionButton icon="add" label="New recipe" onPress={startRecipe} />
        </>
      }
    >
      {isLongList ? (
        <VirtualList header={header} items={otherRecipes} renderItem={renderRecipe} />
      ) : (
        <>
          {header}
          {otherRecipes.length > 0 && <RowGroup>{otherRecipes.map(renderRecipe)}</RowGroup>}
        </>
      )}
    </BottomSheet>
  );
}
