import { useCallback, useState, type ReactNode } from 'react';

import { BottomSheet } from '@/lib/components/ui/BottomSheet';
import { EMPTY_CRITERIA } from '@/lib/search/searchCriteria';
import type { FoodItem } from '@/lib/search/searchListItems';

import { FoodFinder } from './FoodFinder';

interface Props {
  title: string;
  /** The foods that are already in the comparison. */
  disabledFoodIds?: readonly string[];
  footer?: ReactNode;
  /** The picker stays open, so that Back can return to it from a screen that this pushes. */
  onSelect: (foodId: string) => void;
  onClose: () => void;
}

export function FoodPicker({
  title,
  disabledFoodIds,
  footer,
  onSelect,
  onClose,
}: Props): ReactNode {
  const [criteria, setCriteria] = useState(EMPTY_CRITERIA);
  const selectItem = useCallback(({ food }: FoodItem) => onSelect(food.id), [onSelect]);
  return (
    <BottomSheet title={title} hasOwnList footer={footer} onClose={onClose}>
      <FoodFinder
        autoFocus
        criteria={criteria}
        disabledFoodIds={disabledFoodIds}
        onChange={setCriteria}
        onSelect={selectItem}
      />
    </BottomSheet>
  );
}
