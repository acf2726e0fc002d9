import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import type { PastedList } from '@/hooks/usePastedList';
import type { RecipeForm } from '@/hooks/useRecipeForm';
import { Notice } from '@/lib/components/common/Notice';
import { IngredientRow } from '@/lib/components/recipes/IngredientRow';
import { ActionButton } from '@/lib/components/ui/ActionButton';
import { ButtonRow } from '@/lib/components/ui/ButtonRow';
import { ErrorText } from '@/lib/components/ui/ErrorText';
import { RowGroup } from '@/lib/components/ui/RowGroup';
import { Section } from '@/lib/components/ui/Section';
import { TextButton } from '@/lib/components/ui/TextButton';
import { formatNameList } from '@/lib/nutrition/formatNameList';
import { getIngredientPortion, type RecipeIngredient } from '@/lib/nutrition/recipes/recipe';
import { splitIngredientList } from '@/lib/search/ingredients/matchIngredientList';
import { layoutStyles } from '@/lib/theme/layoutStyles';
import { spacing } from '@/lib/theme/tokens';

import { IngredientSheet } from './IngredientSheet';
import { PasteSheet } from './PasteSheet';

const MAX_NAMED_LINE_COUNT = 3;

interface Props {
  form: RecipeForm;
  pastedList: PastedList;
  circularFoodIds: readonly string[];
}

export function IngredientsField({ form, pastedList, circularFoodIds }: Props): ReactNode {
  const { field, fieldState } = useController({ control: form.control, name: 'ingredients' });
  const { value: ingredients, onChange: setIngredients } = field;
  const { recipe, foods } = form.resolved;
  const [isPasting, setIsPasting] = useState(false);
  /** The index after the last ingredient adds one. */
  const [editedIndex, setEditedIndex] = useState<number | null>(null);
  const pendingLines = splitIngredientList(pastedList.text);

  function setIngredient(index: number, ingredient: RecipeIngredient): void {
    setIngredients([...ingredients.slice(0, index), ingredient, ...ingredients.slice(index + 1)]);
  }

  function removeIngredient(index: number): void {
    setEditedIndex(null);
    form.removeIngredient(index);
  }

  function addPastedIngredients(): void {
    setIsPasting(false);
    setIngredients([...ingredients, ...pastedList.takeConfirmedIngredients()]);
  }

  return (
    <Section title="Ingredients">
      {foods.length > 0 && (
        <RowGroup>
          {foods.map((food, index) => (
            <IngredientRow
              key={`${index} ${food.id}`}
              food={food}
              portion={getIngredientPortion(recipe.ingredients[index])}
              onPress={() => setEditedIndex(index)}
            />
          ))}
        </RowGroup>
      )}
      {pendingLines.length > 0 && !isPasting && (
        <Notice
          tone="caution"
          text={`Pasted but not added: ${formatNameList(pendingLines, MAX_NAMED_LINE_COUNT)}.`}
        >
          <View style={[layoutStyles.wrap, styles.noticeActions]}>
            <TextButton text="Review" onPress={() => setIsPasting(true)} />
            <TextButton text="Leave out" onPress={() => pastedList.setText('')} />
          </View>
        </Notice>
      )}
      <ButtonRow>
        <ActionButton
          emphasis="outlined"
          icon="add"
          label="Add a food"
          onPress={() => setEditedIndex(ingredients.length)}
        />
        <ActionButton
          emphasis="outlined"
          icon="clipboard-outline"
          label="Paste a list"
          onPress={() => setIsPasting(true)}
        />
      </ButtonRow>
      <ErrorText message={fieldState.error?.message ?? null} />
      {editedIndex !== null && (
        <IngredientSheet
          ingredient={ingredients.at(editedIndex)}
          circularFoodIds={circularFoodIds}
          onChange={(ingredient) => setIngredient(editedIndex, ingredient)}
          onRemove={() => removeIngredient(editedIndex)}
          onClose={() => setEditedIndex(null)}
        />
      )}
      {isPasting && (
        <PasteSheet
          list={pastedList}
          circularFoodIds={circularFoodIds}
          onAdd={addPastedIngredients}
          onClose={() => setIsPasting(false)}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({ noticeActions: { columnGap: spacing.lg } });
