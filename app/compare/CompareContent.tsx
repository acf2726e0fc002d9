import { useState, type ReactNode } from 'react';

import { useCatalog } from '@/hooks/useCatalog';
import { useComparison } from '@/hooks/useComparison';
import { useSetting } from '@/hooks/useSetting';
import { BasisToggle } from '@/lib/components/common/BasisToggle';
import { ComparisonBody } from '@/lib/components/compare/ComparisonBody';
import type { SlotContent } from '@/lib/components/compare/SlotCard';
import { SlotPair } from '@/lib/components/compare/SlotPair';
import { PendingContent } from '@/lib/components/ui/PendingContent';
import { ScrollColumn } from '@/lib/components/ui/ScrollColumn';
import { StatusMessage } from '@/lib/components/ui/StatusMessage';
import {
  COMPARE_BASES,
  getOtherSlot,
  SLOTS,
  type CompareView,
  type Slot,
} from '@/lib/nutrition/compare/compareView';
import { useLayout } from '@/lib/theme/useLayout';

import { ComparisonExports } from './ComparisonExports';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { FoodPicker } from '../search/FoodPicker';

const SIDE_BY_SIDE_WIDTH = 1000;

export const COMPARE_SUBTITLE = 'Two foods, nutrient by nutrient';

interface Props {
  view: CompareView;
  onChange: (changes: Partial<CompareView>) => void;
  renderHeader: (exportButtons: ReactNode) => ReactNode;
}

export function CompareContent({ view, onChange, renderHeader }: Props): ReactNode {
  const { findFood, getSourceLabel } = useCatalog();
  const { openFood } = useAppNavigation();
  const { data: comparison = null, isPending } = useComparison(view);
  const energyUnit = useSetting('energyUnit');
  const { width, fontScale } = useLayout();
  const [pickedSlot, setPickedSlot] = useState<Slot | null>(null);
  const isSideBySide = comparison !== null && width / fontScale >= SIDE_BY_SIDE_WIDTH;

  function getSlotContent(foodId: string | null): SlotContent {
    const food = foodId === null ? undefined : findFood(foodId);
    return {
      food,
      sourceLabel: food ? getSourceLabel(food) : null,
      isUnavailable: foodId !== null && !food,
    };
  }

  const slots = { A: getSlotContent(view.foodIds.A), B: getSlotContent(view.foodIds.B) };
  const emptySlots = SLOTS.filter((slot) => !slots[slot].food);
  return (
    <>
      <ScrollColumn maxWidth={isSideBySide ? SIDE_BY_SIDE_WIDTH : undefined}>
        {renderHeader(
          <ComparisonExports
            comparison={comparison}
            significantOnly={view.significantOnly}
            isPending={isPending}
          />
        )}
        <SlotPair
          slots={slots}
          basis={view.basis}
          onPick={setPickedSlot}
          onSwap={() => onChange({ foodIds: { A: view.foodIds.B, B: view.foodIds.A } })}
        />
        {emptySlots.length > 0 ? (
          <StatusMessage
            icon="git-compare-outline"
            title={emptySlots.length === 1 ? 'Pick a second food' : 'Pick two foods'}
            message="Search for one here, or press and hold any row in Rankings."
            actions={[
              {
                label: `Choose food ${emptySlots[0]}`,
                onPress: () => setPickedSlot(emptySlots[0]),
              },
            ]}
          />
        ) : (
          <BasisToggle
            bases={COMPARE_BASES}
            value={view.basis}
            energyUnit={energyUnit}
            onChange={(basis) => onChange({ basis })}
          />
        )}
        {comparison && (
          <PendingContent isPending={isPending}>
            <ComparisonBody
              comparison={comparison}
              significantOnly={view.significantOnly}
              isSideBySide={isSideBySide}
              onOpenFood={openFood}
              onChangeSignificantOnly={(significantOnly) => onChange({ significantOnly })}
            />
          </PendingContent>
        )}
      </ScrollColumn>
      {pickedSlot && (
        <FoodPicker
          title={`Food ${pickedSlot}`}
          disabledFoodId={view.foodIds[getOtherSlot(pickedSlot)]}
          onSelect={(foodId) => {
            setPickedSlot(null);
            onChange({ foodIds: { ...view.foodIds, [pickedSlot]: foodId } });
          }}
          onClose={() => setPickedSlot(null)}
        />
      )}
    </>
  );
}
