import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { useCatalog } from '@/hooks/useCatalog';
import { useUnmeasuredFoods } from '@/hooks/useUnmeasuredFoods';
import { describeFood, joinDetails } from '@/lib/components/common/describeFood';
import { PickerRow } from '@/lib/components/common/PickerRow';
import { AppText } from '@/lib/components/ui/AppText';
import { BottomSheet } from '@/lib/components/ui/BottomSheet';
import { SearchField } from '@/lib/components/ui/SearchField';
import { Section } from '@/lib/components/ui/Section';
import { VirtualList } from '@/lib/components/ui/VirtualList';
import type { Food } from '@/lib/nutrition/food';
import { formatCount } from '@/lib/nutrition/numbers';
import { describeMissingInputs } from '@/lib/nutrition/ranking/describeMissingInputs';
import type { RankingResult } from '@/lib/nutrition/ranking/rankingResult';
import { layoutStyles } from '@/lib/theme/layoutStyles';

import { useAppNavigation } from '../navigation/useAppNavigation';

interface Props {
  result: RankingResult;
  onClose: () => void;
}

export function UnmeasuredSheet({ result, onClose }: Props): ReactNode {
  const { nutrients, getSourceLabel } = useCatalog();
  const { openFood } = useAppNavigation();
  const [query, setQuery] = useState('');
  const foods = useUnmeasuredFoods(result.ranking, query) ?? [];

  const renderFood = (food: Food): ReactNode => (
    <PickerRow
      title={food.title}
      detail={joinDetails([describeFood(food), getSourceLabel(food)])}
      endIcon="chevron-forward"
      onPress={() => {
        onClose();
        openFood(food.id);
      }}
    />
  );

  const header = (
    <View style={layoutStyles.tightStack}>
      <AppText tone="muted">
        These foods are left out because they have no value for{' '}
        {describeMissingInputs(result, nutrients)}. That does not mean they have none.
      </AppText>
      <SearchField
        label="Find a food in this list"
        placeholder="Find a food"
        value={query}
        onChangeText={setQuery}
      />
      <Section title={formatCount(foods.length, 'food')} />
    </View>
  );

  return (
    <BottomSheet title="Not measured" hasOwnList onClose={onClose}>
      <VirtualList items={foods} renderItem={renderFood} header={header} />
    </BottomSheet>
  );
}
