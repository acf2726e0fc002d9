import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { describeServing } from '@/lib/nutrition/basis';
import { joinDetails } from '@/lib/nutrition/joinDetails';
import { describeAdditions, describeClosedShare } from '@/lib/nutrition/recipes/describeBalance';
import type { GapSuggestion } from '@/lib/nutrition/recipes/fillGaps';
import type { EnergyUnit } from '@/lib/nutrition/units';
import { layoutStyles } from '@/lib/theme/layoutStyles';
import { DENSE_PADDING } from '@/lib/theme/tokens';
import { useLayout } from '@/lib/theme/useLayout';

import { FoodCard } from '../common/FoodCard';
import { FoodIcon } from '../common/FoodIcon';
import { AppText } from '../ui/AppText';
import { Caption } from '../ui/Caption';
import { Icon } from '../ui/Icon';

interface Props {
  suggestion: GapSuggestion;
  energyUnit: EnergyUnit;
  onAdd: () => void;
}

export function SuggestionCard({ suggestion, energyUnit, onAdd }: Props): ReactNode {
  const { isSingleColumn } = useLayout();
  const { food } = suggestion;
  const servingText = describeServing(food.serving);
  const additionsText = describeAdditions(suggestion, energyUnit);
  const closedShareText = describeClosedShare(suggestion, energyUnit);
  return (
    <FoodCard
      label={`Add ${food.name}, ${servingText}. ${additionsText}. ${closedShareText}`}
      testID={`gap-row-${food.id}`}
      onPress={onAdd}
    >
      <View style={styles.heading}>
        {!isSingleColumn && <FoodIcon food={food} />}
        <View style={layoutStyles.fill}>
          <AppText variant="name" tone="strong">
            {food.title}
          </AppText>
          <Caption>{joinDetails([servingText, food.subtitle])}</Caption>
        </View>
        <Icon name="add-circle" tone="accent" size={30} />
      </View>
      <View>
        <AppText variant="small">{additionsText}</AppText>
        <AppText variant="captionStrong" tone="accent">
          {closedShareText}
        </AppText>
      </View>
    </FoodCard>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: DENSE_PADDING },
});
