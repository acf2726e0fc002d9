import type { ReactNode } from 'react';

import { useRecipeBalance } from '@/hooks/useRecipeBalance';
import { useSetting } from '@/hooks/useSetting';
import { createRecipeHandoutContent } from '@/lib/export/handouts/recipeHandout';
import type { ResolvedRecipe } from '@/lib/nutrition/recipes/resolveRecipe';

import { HandoutSheet } from '../sheets/HandoutSheet';

interface Props {
  name: string;
  resolved: ResolvedRecipe;
  onClose: () => void;
}

export function RecipeHandoutSheet({ name, resolved, onClose }: Props): ReactNode {
  const { data: balance } = useRecipeBalance(resolved);
  const energyUnit = useSetting('energyUnit');
  if (!balance) return null;
  return (
    <HandoutSheet
      content={createRecipeHandoutContent(name, balance, energyUnit)}
      onClose={onClose}
    />
  );
}
