import type { ReactNode } from 'react';

import { useCatalog } from '@/hooks/useCatalog';
import { ActionButton } from '@/lib/components/ui/ActionButton';
import { ButtonRow } from '@/lib/components/ui/ButtonRow';
import {
  listFoodIds,
  SLOTS,
  type CompareView,
  type Slot,
} from '@/lib/nutrition/compare/compareView';

import { useAppNavigation } from '../navigation/useAppNavigation';
import { FoodPicker } from '../search/FoodPicker';

interface Props {
  slot: Slot;
  view: CompareView;
  onSelect: (foodId: string) => void;
  onRemove: () => void;
  onClose: () => void;
}

/** Fills or replaces a slot. A filled one can also be opened or emptied. */
export function SlotPicker({ slot, view, onRemove, ...pickerProps }: Props): ReactNode {
  const { findFood } = useCatalog();
  const { openFood } = useAppNavigation();
  const entry = view.entries[SLOTS.indexOf(slot)];
  const food = entry ? findFood(entry.foodId) : undefined;
  const footer = entry && (
    <ButtonRow>
      {food && (
        <ActionButton emphasis="outlined" label="View details" onPress={() => openFood(food.id)} />
      )}
      <ActionButton emphasis="danger" label="Remove" onPress={onRemove} />
    </ButtonRow>
  );
  return (
    <FoodPicker
      title={food ? `Food ${slot}: ${food.title}` : `Food ${slot}`}
      disabledFoodIds={listFoodIds(view).filter((id) => id !== entry?.foodId)}
      footer={footer}
      {...pickerProps}
    />
  );
}
