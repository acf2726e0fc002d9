import { zodResolver } from '@hookform/resolvers/zod';
import { useMemo } from 'react';
import { useController, useForm, useFormState, type Control, type Resolver } from 'react-hook-form';

import {
  appendIngredient,
  type RecipeDraft,
  type RecipeIngredient,
  type RecipeScope,
} from '@/lib/nutrition/recipes/recipe';
import { createRecipeProfile } from '@/lib/nutrition/recipes/recipeFood';
import {
  createRecipeFormSchema,
  formatFormValues,
  type RecipeFormValues,
} from '@/lib/nutrition/recipes/recipeForm';
import { listCircularFoodIds } from '@/lib/nutrition/recipes/recipeGraph';
import {
  getMinimumCookedGrams,
  parseCookedWeight,
  parseServingCount,
} from '@/lib/nutrition/recipes/recipeYield';
import { loadIngredientFoods, type ResolvedRecipe } from '@/lib/nutrition/recipes/resolveRecipe';
import { listOtherRecipeNames, saveRecipe } from '@/lib/state/recipeActions';
import { useUserDataStore } from '@/lib/state/userDataStore';
import { describeWriteFailure } from '@/lib/user/describeWriteFailure';

import { useFormAction } from './useAsyncAction';
import { useCatalog } from './useCatalog';
import { useIngredientFoods } from './useIngredientFoods';
import { useNumberLocale } from './useNumberLocale';
import { useUndoToast } from './useUndoToast';

export interface RecipeForm {
  control: Control<RecipeFormValues, unknown, RecipeDraft>;
  /** The recipe as typed so far, without its name, and with a default for each invalid number. */
  resolved: ResolvedRecipe;
  servingsError: string | undefined;
  cookedWeightError: string | undefined;
  isDirty: boolean;
  /** True once the recipe is stored. */
  isSaved: boolean;
  saveError: string | null;
  getName: () => string;
  setScope: (scope: RecipeScope) => void;
  /** These two offer Undo for as long as the form is open. */
  addToFinishedDish: (ingredient: RecipeIngredient) => void;
  removeIngredient: (index: number) => void;
  submitForm: () => void;
}

/** The editor's form for the recipe `id`. */
export function useRecipeForm(id: string, initialRecipe: RecipeDraft): RecipeForm {
  const { repository } = useCatalog();
  const locale = useNumberLocale();
  const { runAction, error: saveError } = useFormAction(describeWriteFailure);

  const resolver: Resolver<RecipeFormValues, unknown, RecipeDraft> = async (values, ...options) => {
    const ingredientFoods = await loadIngredientFoods(repository, values.ingredients);
    const schema = createRecipeFormSchema({
      usedNames: listOtherRecipeNames(id),
      circularFoodIds: listCircularFoodIds(useUserDataStore.getState().recipes, id),
      minimumCookedGrams: getMinimumCookedGrams(values.ingredients, ingredientFoods),
      locale,
    });
    return zodResolver(schema)(values, ...options);
  };
  const { control, getValues, handleSubmit } = useForm({
    resolver,
    defaultValues: formatFormValues(initialRecipe, locale),
  });
  const { isDirty, isSubmitSuccessful } = useFormState({ control });
  const ingredientsField = useController({ control, name: 'ingredients' }).field;
  const servingsField = useController({ control, name: 'servingCount' }).field;
  const cookedField = useController({ control, name: 'cookedGrams' }).field;
  const { value: scope, onChange: setScope } = useController({ control, name: 'scope' }).field;

  const { ingredients, foods } = useIngredientFoods(ingredientsField.value);
  const servings = parseServingCount(servingsField.value, locale);
  const cooked = parseCookedWeight(
    cookedField.value,
    getMinimumCookedGrams(ingredients, foods),
    locale
  );
  const servingCount = servings.value ?? 1;
  const cookedGrams = cooked.value ?? null;
  const resolved = useMemo(() => {
    const recipe = { id, name: '', ingredients, servingCount, cookedGrams, scope };
    return { recipe, foods, profile: createRecipeProfile(recipe, foods) };
  }, [id, ingredients, foods, servingCount, cookedGrams, scope]);

  const showUndoToast = useUndoToast();

  function addToFinishedDish(ingredient: RecipeIngredient): void {
    const [previousIngredients, previousCookedText] = getValues(['ingredients', 'cookedGrams']);
    // A double tap on a suggestion arrives before the list is recomputed.
    if (previousIngredients.some(({ foodId }) => foodId === ingredient.foodId)) return;
    const recipe = appendIngredient(
      { ...resolved.recipe, ingredients: previousIngredients },
      ingredient
    );
    ingredientsField.onChange(recipe.ingredients);
    if (cookedGrams !== null) cookedField.onChange(formatFormValues(recipe, locale).cookedGrams);
    showUndoToast(`Added ${ingredient.name}.`, () => {
      ingredientsField.onChange(
        getValues('ingredients').filter(({ foodId }) => foodId !== ingredient.foodId)
      );
      if (cookedGrams !== null) cookedField.onChange(previousCookedText);
    });
  }

  function removeIngredient(index: number): void {
    const remainingIngredients = [...getValues('ingredients')];
    const [removed] = remainingIngredients.splice(index, 1);
    if (!removed) return;
    ingredientsField.onChange(remainingIngredients);
    showUndoToast(`Removed ${removed.name}.`, () => {
      const restoredIngredients = [...getValues('ingredients')];
      restoredIngredients.splice(index, 0, removed);
      ingredientsField.onChange(restoredIngredients);
    });
  }

  return {
    control,
    resolved,
    servingsError: servings.error,
    cookedWeightError: cooked.error,
    isDirty,
    isSaved: isSubmitSuccessful,
    saveError,
    getName: () => getValues('name').trim(),
    setScope,
    addToFinishedDish,
    removeIngredient,
    submitForm: () => runAction(handleSubmit((draft) => saveRecipe(id, draft))),
  };
}
