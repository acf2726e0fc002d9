import type { ReactNode } from 'react';

import { useCatalog } from '@/hooks/useCatalog';
import { useHomeTables } from '@/hooks/useHomeTables';
import type { SlotContent, SlotProps } from '@/lib/components/compare/slots/slotContent';
import { SlotList } from '@/lib/components/compare/slots/SlotList';
import { SlotPair } from '@/lib/components/compare/slots/SlotPair';
import {
  MIN_SLOT_COUNT,
  SLOTS,
  type CompareView,
  type Slot,
} from '@/lib/nutrition/compare/compareView';
import type { Comparison } from '@/lib/nutrition/compare/comparison';
import { getDistinctSubtitle } from '@/lib/nutrition/compare/foodQualifier';
import { joinDetails } from '@/lib/nutrition/joinDetails';

interface Props extends Omit<SlotProps, 'basis'> {
  view: CompareView;
  comparison: Comparison | null;
  onSwap: () => void;
  onRemove: (slot: Slot) => void;
}

export function CompareSlots({
  view,
  comparison,
  onSwap,
  onRemove,
  ...slotProps
}: Props): ReactNode {
  const { findFood, getSourceLabel, hasMixedCountries } = useCatalog();
  const showsLocalNames = useHomeTables().country === 'KR';
  const foods = view.entries.map((entry) => (entry ? findFood(entry.foodId) : undefined));
  const availableFoods = foods.filter((food) => food !== undefined);
  const showsSources = hasMixedCountries(availableFoods);

  const slots = foods.map((food, index): SlotContent => {
    const compared = comparison?.foods.find(({ profile }) => profile.id === food?.id);
    const content = { slot: SLOTS[index], food, compared };
    if (food) {
      const details = [
        getSourceLabel(food, showsSources),
        getDistinctSubtitle(food, availableFoods),
        showsLocalNames && food.localName,
      ];
      return { ...content, title: food.title, detail: joinDetails(details) };
    }
    const entry = view.entries[index];
    return entry
      ? { ...content, title: 'Food unavailable', detail: `${entry.foodId} is not installed` }
      : { ...content, title: 'Choose a food', detail: '' };
  });

  const { basis } = comparison ?? view;
  return slots.length === MIN_SLOT_COUNT ? (
    <SlotPair slots={slots} basis={basis} onSwap={onSwap} {...slotProps} />
  ) : (
    <SlotList slots={slots} basis={basis} onRemove={onRemove} {...slotProps} />
  );
}
