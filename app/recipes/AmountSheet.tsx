import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { useNumberLocale } from '@/hooks/useNumberLocale';
import { usePortionField } from '@/hooks/usePortionField';
import { PortionPicker } from '@/lib/components/food/PortionPicker';
import { ActionButton } from '@/lib/components/ui/ActionButton';
import { AppText } from '@/lib/components/ui/AppText';
import { BottomSheet } from '@/lib/components/ui/BottomSheet';
import { ButtonRow } from '@/lib/components/ui/ButtonRow';
import { Caption } from '@/lib/components/ui/Caption';
import { TextButton } from '@/lib/components/ui/TextButton';
import { describePortion } from '@/lib/nutrition/basis';
import { parsePortion } from '@/lib/nutrition/detail/parsePortion';
import { isSamePortion } from '@/lib/nutrition/detail/portion';
import type { FoodProfile } from '@/lib/nutrition/food';
import { getIngredientPortion, type RecipeIngredient } from '@/lib/nutrition/recipes/recipe';
import { layoutStyles } from '@/lib/theme/layoutStyles';

interface Props {
  food: FoodProfile;
  ingredient: RecipeIngredient;
  pastedText?: string;
  onChange: (ingredient: RecipeIngredient) => void;
  onChangeFood: () => void;
  onRemove?: () => void;
  onClose: () => void;
}

/** A valid amount is kept however the sheet closes. */
export function AmountSheet({
  food,
  ingredient,
  pastedText,
  onChange,
  onChangeFood,
  onRemove,
  onClose,
}: Props): ReactNode {
  const locale = useNumberLocale();
  const initialPortion = getIngredientPortion(ingredient);
  const [committedPortion, setCommittedPortion] = useState(initialPortion);
  const field = usePortionField(food, committedPortion, setCommittedPortion);
  const { portion } = field;
  const editedIngredient = { ...ingredient, grams: portion.grams, measure: portion.label };

  function leaveSheet(onLeave: () => void): void {
    if (!isSamePortion(portion, initialPortion)) onChange(editedIngredient);
    onLeave();
  }

  function confirmAmount(): void {
    onChange(editedIngredient);
    onClose();
  }

  return (
    <BottomSheet
      title={food.title}
      onClose={() => leaveSheet(onClose)}
      footer={
        <ButtonRow>
          {onRemove && <ActionButton emphasis="danger" label="Remove" onPress={onRemove} />}
          <ActionButton
            label="Done"
            disabled={!parsePortion(food, field.text, locale).portion}
            onPress={confirmAmount}
          />
        </ButtonRow>
      }
    >
      <View style={layoutStyles.spread}>
        <View style={layoutStyles.spreadText}>
          <AppText>{food.subtitle || food.name}</AppText>
          <Caption>{pastedText && `For “${pastedText}”`}</Caption>
        </View>
        <TextButton text="Change food" onPress={() => leaveSheet(onChangeFood)} />
      </View>
      <PortionPicker food={food} {...field} />
      <Caption>{`${describePortion(portion)} in the whole recipe. Type grams, ounces or a measure, such as 1/2 cup.`}</Caption>
    </BottomSheet>
  );
}
