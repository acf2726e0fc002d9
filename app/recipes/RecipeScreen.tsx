import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { randomUUID } from 'expo-crypto';
import { useEffect, useState, type ReactNode } from 'react';

import { useCatalog } from '@/hooks/useCatalog';
import { useLinkParams } from '@/hooks/useLinkParams';
import { parseRecipeLink } from '@/lib/nutrition/recipes/recipeLink';
import { showLinkNotice } from '@/lib/state/showLinkNotice';
import { useUserDataStore } from '@/lib/state/userDataStore';

import { RecipeEditor } from './RecipeEditor';
import { NotFoundScreen } from '../navigation/NotFoundScreen';
import { NEW_RECIPE_ID, type StackParamList } from '../navigation/routes';
import { useAppNavigation } from '../navigation/useAppNavigation';

function NewRecipeEditor(): ReactNode {
  const { findFood } = useCatalog();
  const params = useLinkParams();
  const [id] = useState(() => randomUUID());
  const [link] = useState(() => parseRecipeLink({ ...params, recipeId: undefined }, findFood));
  useEffect(() => showLinkNotice(link.ignoredParams), [link]);
  return <RecipeEditor id={id} initialRecipe={link.view} />;
}

function SavedRecipeEditor({ id }: { id: string }): ReactNode {
  const { openTab } = useAppNavigation();
  const saved = useUserDataStore((data) => data.recipes.find((recipe) => recipe.id === id));
  const [wasFound] = useState(saved !== undefined);
  const isDeleted = wasFound && !saved;
  useEffect(() => {
    if (isDeleted) openTab('Search');
  }, [isDeleted, openTab]);

  if (saved) return <RecipeEditor id={id} initialRecipe={saved} saved={saved} />;
  if (isDeleted) return null;
  return (
    <NotFoundScreen
      title="Recipe not found"
      message="This recipe is not on this device."
      tab="Search"
    />
  );
}

export function RecipeScreen({
  route,
}: NativeStackScreenProps<StackParamList, 'Recipe'>): ReactNode {
  const { recipeId } = route.params;
  return recipeId === NEW_RECIPE_ID ? (
    <NewRecipeEditor />
  ) : (
    <SavedRecipeEditor key={recipeId} id={recipeId} />
  );
}
