import type { ReactNode } from 'react';

import { IngredientChips } from '@/lib/components/ownFoods/IngredientChips';
import { ActionButton } from '@/lib/components/ui/ActionButton';
import { BottomSheet } from '@/lib/components/ui/BottomSheet';
import { RowGroup } from '@/lib/components/ui/RowGroup';
import { SwitchRow } from '@/lib/components/ui/SwitchRow';
import { INGREDIENTS, type Ingredient } from '@/lib/nutrition/foodLabels';
import type { LabelForm } from '@/lib/nutrition/own/label/labelForm';
import { toggleItem } from '@/lib/nutrition/toggleItem';

type Contents = Pick<LabelForm, 'contains' | 'freeOf'>;

interface Props {
  contents: Contents;
  onChange: (changes: Partial<Contents>) => void;
  onClose: () => void;
}

export function ContentsSheet({
  contents: { contains, freeOf },
  onChange,
  onClose,
}: Props): ReactNode {
  const otherIngredients = INGREDIENTS.filter((ingredient) => !contains.includes(ingredient));
  const isComplete = freeOf.length > 0;

  function toggleContained(ingredient: Ingredient): void {
    const othersFreeOf = freeOf.filter((other) => other !== ingredient);
    const becomesAbsent = isComplete && contains.includes(ingredient);
    onChange({
      contains: toggleItem(contains, ingredient),
      freeOf: becomesAbsent ? [...othersFreeOf, ingredient] : othersFreeOf,
    });
  }

  return (
    <BottomSheet
      title="What it contains"
      footer={<ActionButton label="Done" onPress={onClose} />}
      onClose={onClose}
    >
      <IngredientChips
        title="Contains"
        ingredients={INGREDIENTS}
        isSelected={(ingredient) => contains.includes(ingredient)}
        onToggle={toggleContained}
      />
      <RowGroup>
        <SwitchRow
          label="Free of the others"
          detail="Read the ingredients first. Until this is on, it counts as “may contain” for all of them."
          value={isComplete}
          onChange={(isOn) => onChange({ freeOf: isOn ? otherIngredients : [] })}
        />
      </RowGroup>
      {isComplete && (
        <IngredientChips
          title="May contain"
          ingredients={otherIngredients}
          isSelected={(ingredient) => !freeOf.includes(ingredient)}
          onToggle={(ingredient) => onChange({ freeOf: toggleItem(freeOf, ingredient) })}
        />
      )}
    </BottomSheet>
  );
}
