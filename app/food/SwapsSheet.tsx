import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { useCatalog } from '@/hooks/useCatalog';
import { useSetting } from '@/hooks/useSetting';
import { useSwaps } from '@/hooks/useSwaps';
import { SwapCard } from '@/lib/components/food/SwapCard';
import { AppText } from '@/lib/components/ui/AppText';
import { BottomSheet } from '@/lib/components/ui/BottomSheet';
import { Caption } from '@/lib/components/ui/Caption';
import { Section } from '@/lib/components/ui/Section';
import { StatusMessage } from '@/lib/components/ui/StatusMessage';
import { VirtualList } from '@/lib/components/ui/VirtualList';
import { findTableRow, type NutrientTable } from '@/lib/nutrition/detail/nutrientTable';
import type { PersonalSwap } from '@/lib/nutrition/detail/personalSwaps';
import { suggestSwapGoal } from '@/lib/nutrition/detail/swapGoals';
import { UNMAPPED_FAMILY } from '@/lib/nutrition/families';
import { formatCount } from '@/lib/nutrition/numbers';
import { getNutrient, uncapitalizeName } from '@/lib/nutrition/nutrientNames';
import { isOwnFood } from '@/lib/nutrition/own/ownTable';
import { getCheckLabelNote } from '@/lib/nutrition/person/restrictions';
import { formatQuantity } from '@/lib/nutrition/quantity';
import { shortenQuantity } from '@/lib/nutrition/shortenQuantity';
import { createCompareView } from '@/lib/state/compareStore';
import { layoutStyles } from '@/lib/theme/layoutStyles';

import { SwapGoalPicker } from './SwapGoalPicker';
import { useAppNavigation } from '../navigation/useAppNavigation';

const LIST_NOTE =
  'Each shows its largest rise in sodium, potassium, phosphorus, saturated fat or sugars. Tap one to compare.';

type SwapItem = PersonalSwap | { heading: string };

function listSwapItems(swaps: readonly PersonalSwap[], family: string): SwapItem[] {
  const sections = [
    { heading: 'Closest matches', items: swaps.filter((swap) => swap.isClose) },
    { heading: family, items: swaps.filter((swap) => !swap.isClose) },
  ];
  return sections.flatMap(({ heading, items }) =>
    items.length > 0 ? [{ heading }, ...items] : []
  );
}

interface Props {
  table: NutrientTable;
  onClose: () => void;
}

export function SwapsSheet({ table, onClose }: Props): ReactNode {
  const { food, person } = table;
  const { nutrients, getSourceLabel, hasMixedCountries } = useCatalog();
  const { pushComparison } = useAppNavigation();
  const energyUnit = useSetting('energyUnit');
  const [goal, setGoal] = useState(() => suggestSwapGoal(table));
  const { swaps, hiddenCount } = useSwaps(food, goal, person) ?? {};
  const notes = [
    hiddenCount && `${formatCount(hiddenCount, 'swap')} hidden.`,
    getCheckLabelNote(person),
  ];
  const nutrient = getNutrient(nutrients, goal.nutrientId);
  const ownQuantity = findTableRow(table, nutrient.id)?.per100g;
  const showsSources = hasMixedCountries([food, ...(swaps ?? []).map((swap) => swap.food)]);

  function renderItem(item: SwapItem): ReactNode {
    if ('heading' in item) return <Section title={item.heading} />;
    return (
      <SwapCard
        swap={item}
        nutrient={nutrient}
        sourceLabel={getSourceLabel(item.food, showsSources)}
        energyUnit={energyUnit}
        onPress={() =>
          pushComparison({ ...createCompareView(food.id, item.food.id), basis: 'eaten' })
        }
      />
    );
  }

  const header = (
    <View style={layoutStyles.tightStack}>
      <SwapGoalPicker goal={goal} onChange={setGoal} />
      {ownQuantity && (
        <AppText>{`${food.title}: ${formatQuantity(shortenQuantity(ownQuantity))} of ${uncapitalizeName(nutrient.name)} per 100 g`}</AppText>
      )}
      <Caption>{notes.filter(Boolean).join(' ')}</Caption>
      {swaps?.length === 0 && (
        <StatusMessage
          icon="swap-horizontal-outline"
          title={ownQuantity ? 'No better swap' : 'Not measured'}
          message={
            isOwnFood(food) && food.family === UNMAPPED_FAMILY
              ? 'Edit this food and fill its gaps from a similar one, so that Pith knows what can replace it.'
              : ownQuantity
                ? 'No similar food does clearly better. Try another nutrient.'
                : 'This food has no value to compare with. Try another nutrient.'
          }
        />
      )}
    </View>
  );

  const items = listSwapItems(swaps ?? [], food.family);
  return (
    <BottomSheet title="Better swaps" hasOwnList onClose={onClose}>
      <VirtualList
        items={items}
        renderItem={renderItem}
        getItemType={(item) => ('heading' in item ? 'heading' : 'swap')}
        header={header}
        footer={items.length > 0 && <Caption>{LIST_NOTE}</Caption>}
      />
    </BottomSheet>
  );
}
