import { useState, type ReactNode } from 'react';

import { useScreenAction } from '@/hooks/useAsyncAction';
import { ActionButton } from '@/lib/components/ui/ActionButton';
import { ConfirmDialog } from '@/lib/components/ui/ConfirmDialog';
import { formatOwnFoodId } from '@/lib/nutrition/own/ownTable';
import { deleteFoodRecord } from '@/lib/state/deleteFoodRecord';
import { useUserDataStore } from '@/lib/state/userDataStore';
import { describeWriteFailure } from '@/lib/user/describeWriteFailure';
import { describeDependentRecipes } from '@/lib/user/recipeDependencies';
import type { FOOD_KINDS } from '@/lib/user/records/mapFoodId';

interface Props {
  kind: (typeof FOOD_KINDS)[number];
  id: string;
}

/** Deletes an own food or a recipe, after naming the recipes that use it. */
export function DeleteFoodButton({ kind, id }: Props): ReactNode {
  const runAction = useScreenAction(describeWriteFailure);
  const recipes = useUserDataStore((data) => data.recipes);
  const record = useUserDataStore((data) => data[kind].find((other) => other.id === id));
  const [isConfirming, setIsConfirming] = useState(false);
  if (!record) return null;
  return (
    <>
      <ActionButton emphasis="danger" label="Delete" onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <ConfirmDialog
          title={`Delete “${record.name}”?`}
          message={describeDependentRecipes(recipes, formatOwnFoodId(id))}
          confirmLabel="Delete"
          onConfirm={() => {
            setIsConfirming(false);
            runAction(() => deleteFoodRecord(kind, record));
          }}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
