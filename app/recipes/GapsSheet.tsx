import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { useRecipeBalance } from '@/hooks/useRecipeBalance';
import { useSetting } from '@/hooks/useSetting';
import { BalancePanel } from '@/lib/components/recipes/BalancePanel';
import { SuggestionCard } from '@/lib/components/recipes/SuggestionCard';
import { ActionButton } from '@/lib/components/ui/ActionButton';
import { AppText } from '@/lib/components/ui/AppText';
import { BottomSheet } from '@/lib/components/ui/BottomSheet';
import { Caption } from '@/lib/components/ui/Caption';
import { PendingContent } from '@/lib/components/ui/PendingContent';
import { SegmentedControl } from '@/lib/components/ui/SegmentedControl';
import { StatusMessage } from '@/lib/components/ui/StatusMessage';
import { getCheckLabelNote } from '@/lib/nutrition/person/restrictions';
import {
  describeScope,
  describeSuggestions,
  SCOPE_LABELS,
} from '@/lib/nutrition/recipes/describeBalance';
import { createGapIngredient } from '@/lib/nutrition/recipes/fillGaps';
import {
  RECIPE_SCOPES,
  type RecipeIngredient,
  type RecipeScope,
} from '@/lib/nutrition/recipes/recipe';
import type { RecipeBalance } from '@/lib/nutrition/recipes/recipeBalance';
import type { ResolvedRecipe } from '@/lib/nutrition/recipes/resolveRecipe';
import { layoutStyles } from '@/lib/theme/layoutStyles';

import { RecipeHandoutSheet } from './RecipeHandoutSheet';

const SCOPE_SEGMENTS = RECIPE_SCOPES.map((value) => ({ value, text: SCOPE_LABELS[value] }));

interface Props {
  name: string;
  resolved: ResolvedRecipe;
  onChangeScope: (scope: RecipeScope) => void;
  onAdd: (ingredient: RecipeIngredient) => void;
  onClose: () => void;
}

function BalanceContent({
  balance,
  onAdd,
}: Pick<Props, 'onAdd'> & { balance: RecipeBalance }): ReactNode {
  const energyUnit = useSetting('energyUnit');
  const { recipe, person, rows, suggestions } = balance;
  return (
    <>
      <BalancePanel rows={rows} energyUnit={energyUnit} />
      <View>
        <AppText variant="heading" tone="strong" headingLevel={2}>
          Fill the gaps
        </AppText>
        <Caption>{describeSuggestions(balance)}</Caption>
        <Caption tone="caution">{getCheckLabelNote(person)}</Caption>
      </View>
      <View>
        {suggestions.map((suggestion) => (
          <SuggestionCard
            key={suggestion.food.id}
            suggestion={suggestion}
            energyUnit={energyUnit}
            onAdd={() => onAdd(createGapIngredient(suggestion.food, recipe))}
          />
        ))}
        <Caption>{describeScope(recipe.scope, person)}</Caption>
      </View>
    </>
  );
}

/** One serving of a recipe against the person's targets, and the foods that would complete it. */
export function GapsSheet({ name, resolved, onChangeScope, onAdd, onClose }: Props): ReactNode {
  const { data: balance, isPending } = useRecipeBalance(resolved);
  const [isHandoutOpen, setIsHandoutOpen] = useState(false);
  const personText = balance?.person.origin === 'profile' ? ` for ${balance.person.name}` : '';
  return (
    <>
      <BottomSheet title={`What is missing${personText}`} onClose={onClose}>
        <SegmentedControl
          label="Take one serving as"
          segments={SCOPE_SEGMENTS}
          value={resolved.recipe.scope}
          onChange={onChangeScope}
        />
        {balance ? (
          <PendingContent isPending={isPending} style={layoutStyles.stack}>
            <BalanceContent balance={balance} onAdd={onAdd} />
            <ActionButton
              emphasis="outlined"
              icon="document-text-outline"
              label="Share as PDF"
              onPress={() => setIsHandoutOpen(true)}
            />
          </PendingContent>
        ) : (
          <StatusMessage
            icon="hourglass-outline"
            title="Checking the targets…"
            message="This takes a moment the first time."
          />
        )}
      </BottomSheet>
      {isHandoutOpen && (
        <RecipeHandoutSheet
          name={name}
          resolved={resolved}
          onClose={() => setIsHandoutOpen(false)}
        />
      )}
    </>
  );
}
