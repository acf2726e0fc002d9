import { useState, type ReactNode } from 'react';

import { useNumberLocale } from '@/hooks/useNumberLocale';
import { usePortionField } from '@/hooks/usePortionField';
import { PortionPicker } from '@/lib/components/food/PortionPicker';
import { ActionButton } from '@/lib/components/ui/ActionButton';
import { BottomSheet } from '@/lib/components/ui/BottomSheet';
import { Caption } from '@/lib/components/ui/Caption';
import type { ComparedFood } from '@/lib/nutrition/compare/comparedFood';
import { parsePortion } from '@/lib/nutrition/detail/parsePortion';
import type { Serving } from '@/lib/nutrition/food';

interface Props {
  food: ComparedFood;
  /** Receives the last valid portion. */
  onClose: (portion: Serving) => void;
}

export function PortionSheet({ food, onClose }: Props): ReactNode {
  const locale = useNumberLocale();
  const [portion, setPortion] = useState(food.portion);
  const field = usePortionField(food.profile, portion, setPortion);
  const isInvalid =
    field.text.trim() !== '' && parsePortion(food.profile, field.text, locale).error !== undefined;
  const closeSheet = (): void => onClose(field.portion);
  return (
    <BottomSheet
      title={food.label}
      onClose={closeSheet}
      footer={<ActionButton label="Done" disabled={isInvalid} onPress={closeSheet} />}
    >
      <PortionPicker food={food.profile} {...field} />
      <Caption>Type grams, or an amount such as 4 oz or 1/2 cup.</Caption>
    </BottomSheet>
  );
}
