import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ActionButton } from '@/lib/components/ui/ActionButton';
import { AppText } from '@/lib/components/ui/AppText';
import { BottomSheet } from '@/lib/components/ui/BottomSheet';
import { Caption } from '@/lib/components/ui/Caption';
import { ListRow } from '@/lib/components/ui/ListRow';
import { Panel } from '@/lib/components/ui/Panel';
import { QuantityText } from '@/lib/components/ui/QuantityText';
import {
  exceedsDryMatter,
  OVER_100_PERCENT_NOTE,
  type NutrientTableRow,
} from '@/lib/nutrition/detail/nutrientTable';
import { describeOrigin } from '@/lib/nutrition/detail/valueOrigin';
import type { FoodProfile } from '@/lib/nutrition/food';

import { useAppNavigation } from '../navigation/useAppNavigation';

const NIACIN_NOTE =
  'The Daily Value also counts niacin that the body makes from protein, so the true share is higher.';

interface Props {
  food: FoodProfile;
  row: NutrientTableRow;
  onClose: () => void;
}

/** Says where one value comes from. */
export function ValueSheet({ food, row, onClose }: Props): ReactNode {
  const { openRanking } = useAppNavigation();
  const { nutrient, per100g } = row;
  const origin = describeOrigin(food.values.get(nutrient.id));

  function rankByNutrient(): void {
    onClose();
    openRanking({ target: { kind: 'nutrient', id: nutrient.id } });
  }

  return (
    <BottomSheet
      title={nutrient.name}
      onClose={onClose}
      footer={
        <ActionButton
          label="Rank by this nutrient"
          icon="podium-outline"
          onPress={rankByNutrient}
        />
      }
    >
      {per100g && (
        <View accessible>
          <QuantityText quantity={per100g} variant="largeValue" />
          <Caption>per 100 g</Caption>
        </View>
      )}
      <Panel isFlush>
        <ListRow icon="flask-outline" title={origin.title} detail={origin.text} />
      </Panel>
      {nutrient.derivation !== null && <AppText>{nutrient.derivation}</AppText>}
      {per100g && nutrient.id === 'niacin' && <AppText>{NIACIN_NOTE}</AppText>}
      {exceedsDryMatter(row) && <AppText tone="caution">{OVER_100_PERCENT_NOTE}</AppText>}
    </BottomSheet>
  );
}
