import { memo, useCallback, useState, type ReactNode } from 'react';

import { useScreenAction } from '@/hooks/useAsyncAction';
import { useBackup } from '@/hooks/useBackup';
import { useCatalog } from '@/hooks/useCatalog';
import { useCatalogQuery } from '@/hooks/useCatalogQuery';
import { usePerson } from '@/hooks/usePerson';
import { useSetting } from '@/hooks/useSetting';
import { IngredientRow } from '@/lib/components/recipes/IngredientRow';
import { ActionButton } from '@/lib/components/ui/ActionButton';
import { ButtonRow } from '@/lib/components/ui/ButtonRow';
import { ListRow } from '@/lib/components/ui/ListRow';
import { RowGroup } from '@/lib/components/ui/RowGroup';
import { Section } from '@/lib/components/ui/Section';
import { joinDetails } from '@/lib/nutrition/joinDetails';
import { computeBalance } from '@/lib/nutrition/recipes/balance';
import { SCOPE_LABELS, summarizeBalance } from '@/lib/nutrition/recipes/describeBalance';
import { describeYield } from '@/lib/nutrition/recipes/describeYield';
import { getIngredientPortion } from '@/lib/nutrition/recipes/recipe';
import { COOKING_LOSS_NOTE } from '@/lib/nutrition/recipes/recipeFood';
import { resolveRecipe } from '@/lib/nutrition/recipes/resolveRecipe';
import { addToRecipe, saveRecipe } from '@/lib/state/recipeActions';
import { describeWriteFailure } from '@/lib/user/describeWriteFailure';
import type { UserRecipe } from '@/lib/user/records/recipeKind';

import { GapsSheet } from './GapsSheet';
import { RecipeHandoutSheet } from './RecipeHandoutSheet';
import { useAppNavigation } from '../navigation/useAppNavigation';

/** What a food's screen shows of a recipe: what it lacks, what it is made of, and how to share it. */
export const RecipeOverview = memo(function RecipeOverview({
  recipe,
}: {
  recipe: UserRecipe;
}): ReactNode {
  const { repository, nutrients, findFood } = useCatalog();
  const { openFood } = useAppNavigation();
  const { shareRecipe } = useBackup();
  const person = usePerson();
  const energyUnit = useSetting('energyUnit');
  const runAction = useScreenAction(describeWriteFailure);
  const [sheet, setSheet] = useState<'gaps' | 'handout' | null>(null);
  const { data: resolved } = useCatalogQuery(
    useCallback(() => resolveRecipe(repository, recipe), [repository, recipe])
  );
  if (!resolved) return null;

  const rows = computeBalance(resolved.profile, recipe.scope, person, nutrients);
  const sheetProps = { name: recipe.name, resolved, onClose: () => setSheet(null) };
  return (
    <>
      <RowGroup>
        <ListRow
          icon="extension-puzzle-outline"
          testID="fill-gaps"
          title="Fill the gaps"
          detail={joinDetails([SCOPE_LABELS[recipe.scope], ...summarizeBalance(rows)])}
          endIcon="chevron-forward"
          onPress={() => setSheet('gaps')}
        />
      </RowGroup>
      <Section
        title="Ingredients"
        footnote={`${describeYield(resolved, energyUnit)} ${COOKING_LOSS_NOTE}`}
      >
        <RowGroup>
          {resolved.foods.map((food, index) => {
            const portion = getIngredientPortion(resolved.recipe.ingredients[index]);
            const openIngredient = (): void => openFood(food.id, { grams: String(portion.grams) });
            return (
              <IngredientRow
                key={`${index} ${food.id}`}
                food={food}
                portion={portion}
                onPress={findFood(food.id) && openIngredient}
              />
            );
          })}
        </RowGroup>
      </Section>
      <ButtonRow>
        <ActionButton emphasis="outlined" label="Handout" onPress={() => setSheet('handout')} />
        <ActionButton
          emphasis="outlined"
          label="Share as a file"
          onPress={() => shareRecipe(recipe)}
        />
      </ButtonRow>
      {sheet === 'handout' && <RecipeHandoutSheet {...sheetProps} />}
      {sheet === 'gaps' && (
        <GapsSheet
          {...sheetProps}
          onChangeScope={(scope) => runAction(() => saveRecipe(recipe.id, { ...recipe, scope }))}
          onAdd={(ingredient) => runAction(() => addToRecipe(recipe, ingredient))}
        />
      )}
    </>
  );
});
