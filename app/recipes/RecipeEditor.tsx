import { useEffect, useMemo, useState, type ReactNode } from 'react';

import { LeaveGuard } from '@/app/navigation/LeaveGuard';
import { usePastedList } from '@/hooks/usePastedList';
import { useRecipeForm } from '@/hooks/useRecipeForm';
import { ActionButton } from '@/lib/components/ui/ActionButton';
import { ButtonRow } from '@/lib/components/ui/ButtonRow';
import { ErrorText } from '@/lib/components/ui/ErrorText';
import { FooterBar } from '@/lib/components/ui/FooterBar';
import { ScreenFrame } from '@/lib/components/ui/ScreenFrame';
import { ScrollColumn } from '@/lib/components/ui/ScrollColumn';
import { TitleBar } from '@/lib/components/ui/TitleBar';
import { formatOwnFoodId } from '@/lib/nutrition/own/ownTable';
import type { RecipeDraft } from '@/lib/nutrition/recipes/recipe';
import { listCircularFoodIds } from '@/lib/nutrition/recipes/recipeGraph';
import { useUserDataStore } from '@/lib/state/userDataStore';
import type { UserRecipe } from '@/lib/user/records/recipeKind';

import { GapsSheet } from './GapsSheet';
import { IngredientsField } from './IngredientsField';
import { RecipeNutrients } from './RecipeNutrients';
import { NameField, YieldFields } from './RecipeTextFields';
import { SavedRecipeActions } from './SavedRecipeActions';
import { useAppNavigation } from '../navigation/useAppNavigation';

interface Props {
  id: string;
  initialRecipe: RecipeDraft;
  saved?: UserRecipe;
}

export function RecipeEditor({ id, initialRecipe, saved }: Props): ReactNode {
  const { goBack, returnToFood } = useAppNavigation();
  const recipes = useUserDataStore((data) => data.recipes);
  const circularFoodIds = useMemo(() => listCircularFoodIds(recipes, id), [recipes, id]);
  const form = useRecipeForm(id, initialRecipe);
  const pastedList = usePastedList(circularFoodIds);
  const [isGapsSheetOpen, setIsGapsSheetOpen] = useState(false);
  const { resolved, isSaved } = form;
  const hasIngredients = resolved.foods.length > 0;
  const hasUnsavedChanges = !isSaved && (form.isDirty || pastedList.text.trim() !== '');

  useEffect(() => {
    if (isSaved) returnToFood(formatOwnFoodId(id));
  }, [isSaved, id, returnToFood]);

  return (
    <ScreenFrame hasBottomInset>
      <TitleBar title={saved ? 'Edit recipe' : 'New recipe'} onBack={goBack} />
      <ScrollColumn>
        <NameField control={form.control} />
        <IngredientsField form={form} pastedList={pastedList} circularFoodIds={circularFoodIds} />
        <YieldFields form={form} />
        {saved && <SavedRecipeActions recipe={saved} hasUnsavedChanges={form.isDirty} />}
        {hasIngredients && <RecipeNutrients resolved={resolved} />}
      </ScrollColumn>
      <FooterBar>
        <ErrorText message={form.saveError} />
        <ButtonRow>
          <ActionButton
            emphasis="outlined"
            label="Fill the gaps"
            testID="fill-gaps"
            disabled={!hasIngredients}
            onPress={() => setIsGapsSheetOpen(true)}
          />
          <ActionButton label="Save" onPress={form.submitForm} />
        </ButtonRow>
      </FooterBar>
      {isGapsSheetOpen && (
        <GapsSheet
          name={form.getName() || 'Recipe'}
          resolved={resolved}
          onChangeScope={form.setScope}
          onAdd={form.addToFinishedDish}
          onClose={() => setIsGapsSheetOpen(false)}
        />
      )}
      <LeaveGuard noun="recipe" hasUnsavedChanges={hasUnsavedChanges} />
    </ScreenFrame>
  );
}
