import { randomUUID } from 'expo-crypto';
import type { ReactNode } from 'react';

import { useScreenAction } from '@/hooks/useAsyncAction';
import { ActionButton } from '@/lib/components/ui/ActionButton';
import { ButtonRow } from '@/lib/components/ui/ButtonRow';
import { createCopyName } from '@/lib/nutrition/recordName';
import { listOtherRecipeNames, saveRecipe } from '@/lib/state/recipeActions';
import { describeWriteFailure } from '@/lib/user/describeWriteFailure';
import type { UserRecipe } from '@/lib/user/records/recipeKind';

import { useAppNavigation } from '../navigation/useAppNavigation';
import { DeleteFoodButton } from '../ownFoods/DeleteFoodButton';

interface Props {
  recipe: UserRecipe;
  hasUnsavedChanges: boolean;
}

export function SavedRecipeActions({ recipe, hasUnsavedChanges }: Props): ReactNode {
  const { openRecipe } = useAppNavigation();
  const runAction = useScreenAction(describeWriteFailure);

  async function duplicateRecipe(): Promise<void> {
    const id = randomUUID();
    await saveRecipe(id, {
      ...recipe,
      name: createCopyName(recipe.name, listOtherRecipeNames(id)),
    });
    openRecipe(id);
  }

  return (
    <ButtonRow>
      <ActionButton
        emphasis="outlined"
        label="Duplicate"
        disabled={hasUnsavedChanges}
        onPress={() => runAction(duplicateRecipe)}
      />
      <DeleteFoodButton kind="recipes" id={recipe.id} />
    </ButtonRow>
  );
}
