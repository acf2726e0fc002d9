import { useState, type ReactNode } from 'react';

import { BottomSheet } from '@/lib/components/ui/BottomSheet';
import { EMPTY_CRITERIA } from '@/lib/search/searchCriteria';

import { FoodFinder } from './FoodFinder';

interface Props {
  title: string;
  /** The food on the other side of the comparison. */
  disabledFoodId: string | null;
  /** The picker stays open, so that Back can return to it from a screen that this pushes. */
  onSelect: (foodId: string) => void;
  onClose: () => void;
}

export function FoodPicker({ title, disabledFoodId, onSelect, onClose }: Props): ReactNode {
  const [criteria, setCriteria] = useState(EMPTY_CRITERIA);
  return (
    <BottomSheet title={title} hasOwnList onClose={onClose}>
      <FoodFinder
        autoFocus
        criteria={criteria}
        disabledFoodId={disabledFoodId}
        onChange={setCriteria}
        onSelect={onSelect}
      />
    </BottomSheet>
  );
}
