import { randomUUID } from 'expo-crypto';
import { useState, type ReactNode } from 'react';

import { useScreenAction } from '@/hooks/useAsyncAction';
import { ActionButton } from '@/lib/components/ui/ActionButton';
import { ButtonRow } from '@/lib/components/ui/ButtonRow';
import { ConfirmDialog } from '@/lib/components/ui/ConfirmDialog';
import { formatOwnFoodId } from '@/lib/nutrition/own/ownTable';
import { createCopyName } from '@/lib/nutrition/recordName';
import { deleteFoodRecord } from '@/lib/state/deleteFoodRecord';
import { listOtherRecipeNames, saveRecipe } from '@/lib/state/recipeActions';
import { useUserDataStore } from '@/lib/state/userDataStore';
import { describeWriteFailure } from '@/lib/user/describeWriteFailure';
import { describeDependentRecipes } from '@/lib/user/recipeDependencies';
import type { UserRecipe } from '@/lib/user/records/recipeKind';

import { useAppNavigation } from '../navigation/useAppNavigation';

interface Props {
  recipe: UserRecipe;
  hasUnsavedChanges: boolean;
}

export function SavedRecipeActions({ recipe, hasUnsavedChanges }: Props): ReactNode {
  const { openRecipe } = useAppNavigation();
  const runAction = useScreenAction(describeWriteFailure);
  const recipes = useUserDataStore((data) => data.recipes);
  const [isConfirming, setIsConfirming] = useState(false);

  async function duplicateRecipe(): Promise<void> {
    const id = randomUUID();
    await saveRecipe(id, {
      ...recipe,
      name: createCopyName(recipe.name, listOtherRecipeNames(id)),
    });
    openRecipe(id);
  }

  function confirmDeletion(): void {
    setIsConfirming(false);
    runAction(() => deleteFoodRecord('recipes', recipe));
  }

  return (
    <>
      <ButtonRow>
        <ActionButton
          emphasis="outlined"
          label="Duplicate"
          disabled={hasUnsavedChanges}
          onPress={() => runAction(duplicateRecipe)}
        />
        <ActionButton emphasis="danger" label="Delete" onPress={() => setIsConfirming(true)} />
      </ButtonRow>
      {isConfirming && (
        <ConfirmDialog
          title={`Delete “${recipe.name}”?`}
          message={describeDependentRecipes(recipes, formatOwnFoodId(recipe.id))}
          confirmLabel="Delete"
          onConfirm={confirmDeletion}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
