import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { useCatalog } from '@/hooks/useCatalog';
import { useSetting } from '@/hooks/useSetting';
import { useSwaps } from '@/hooks/useSwaps';
import { SwapCard } from '@/lib/components/food/SwapCard';
import { SwapShortcuts } from '@/lib/components/food/SwapShortcuts';
import { AppText } from '@/lib/components/ui/AppText';
import { BottomSheet } from '@/lib/components/ui/BottomSheet';
import { Section } from '@/lib/components/ui/Section';
import { SegmentedControl } from '@/lib/components/ui/SegmentedControl';
import { StatusMessage } from '@/lib/components/ui/StatusMessage';
import { VirtualList } from '@/lib/components/ui/VirtualList';
import type { Swap, SwapGoal } from '@/lib/nutrition/detail/swaps';
import type { FoodProfile } from '@/lib/nutrition/food';
import { getNutrient } from '@/lib/nutrition/nutrientNames';
import { formatQuantity, getFoodQuantity } from '@/lib/nutrition/quantity';
import { createCompareView } from '@/lib/state/compareStore';
import { layoutStyles } from '@/lib/theme/layoutStyles';

import { useAppNavigation } from '../navigation/useAppNavigation';
import { NutrientSelect } from '../sheets/NutrientSelect';

const DIRECTION_SEGMENTS = [
  { value: 'less', text: 'Less' },
  { value: 'more', text: 'More' },
] as const;

const LIST_NOTE =
  'Each shows its largest rise in sodium, potassium, phosphorus, saturated fat or sugars. Tap one to compare.';

interface Props {
  food: FoodProfile;
  onClose: () => void;
}

export function SwapsSheet({ food, onClose }: Props): ReactNode {
  const { nutrients, getSourceLabel } = useCatalog();
  const { pushComparison } = useAppNavigation();
  const energyUnit = useSetting('energyUnit');
  const [goal, setGoal] = useState<SwapGoal>({ nutrientId: 'sodium', direction: 'less' });
  const swaps = useSwaps(food, goal);
  const nutrient = getNutrient(nutrients, goal.nutrientId);
  const quantity = getFoodQuantity(food, nutrient, 'eaten', energyUnit);

  const renderSwap = (swap: Swap): ReactNode => (
    <SwapCard
      swap={swap}
      nutrient={nutrient}
      sourceLabel={getSourceLabel(swap.food)}
      energyUnit={energyUnit}
      onPress={() => pushComparison(createCompareView(food.id, swap.food.id))}
    />
  );

  const header = (
    <View style={layoutStyles.tightStack}>
      <SwapShortcuts goal={goal} onSelect={setGoal} />
      <SegmentedControl
        label="Direction"
        segments={DIRECTION_SEGMENTS}
        value={goal.direction}
        onChange={(direction) => setGoal({ ...goal, direction })}
      />
      <NutrientSelect
        nutrient={nutrient}
        onChange={(nutrientId) => setGoal({ ...goal, nutrientId })}
      />
      {quantity && <AppText>{`${food.title} has ${formatQuantity(quantity)} per 100 g.`}</AppText>}
      {swaps?.length === 0 ? (
        <StatusMessage
          icon="swap-horizontal-outline"
          title={quantity ? 'No better swap' : 'Not measured'}
          message={
            quantity
              ? 'No similar everyday food does at least 10% better. Try another nutrient.'
              : 'This food has no value to compare with. Try another nutrient.'
          }
        />
      ) : (
        <Section title={food.family} footnote={LIST_NOTE} />
      )}
    </View>
  );

  return (
    <BottomSheet title="Better swaps" hasOwnList onClose={onClose}>
      <VirtualList items={swaps ?? []} renderItem={renderSwap} header={header} />
    </BottomSheet>
  );
}
