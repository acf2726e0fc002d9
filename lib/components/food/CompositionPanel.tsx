import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { hasBasis } from '@/lib/nutrition/basis';
import { getComposition } from '@/lib/nutrition/detail/composition';
import type { FoodProfile } from '@/lib/nutrition/food';
import { SOURCE_DIGITS } from '@/lib/nutrition/numbers';
import { createEnergyQuantity, type Quantity } from '@/lib/nutrition/quantity';
import type { EnergyUnit } from '@/lib/nutrition/units';
import { spacing } from '@/lib/theme/tokens';

import { CompositionBar } from '../common/CompositionBar';
import { AppText } from '../ui/AppText';
import { Caption } from '../ui/Caption';
import { Panel } from '../ui/Panel';
import { QuantityText } from '../ui/QuantityText';

function Statistic({ label, quantity }: { label: string; quantity: Quantity | null }): ReactNode {
  return (
    <View accessible style={styles.statistic}>
      <Caption>{label}</Caption>
      {quantity ? (
        <QuantityText quantity={quantity} variant="largeValue" />
      ) : (
        <AppText variant="name">Not measured</AppText>
      )}
    </View>
  );
}

interface Props {
  food: FoodProfile;
  energyUnit: EnergyUnit;
}

export function CompositionPanel({ food, energyUnit }: Props): ReactNode {
  const { energyKcal, moistureG } = food;
  const energy = energyKcal === null ? null : createEnergyQuantity(energyKcal, energyUnit);
  const moisture =
    moistureG === null
      ? null
      : { value: moistureG, unit: '%', significantDigits: SOURCE_DIGITS, isTrace: false };
  return (
    <Panel>
      <View style={styles.statistics}>
        <Statistic label="Energy per 100 g" quantity={energy} />
        <Statistic label="Moisture" quantity={moisture} />
      </View>
      <CompositionBar parts={getComposition(food)} totalGrams={100} height={12} />
      {!hasBasis(food, 'dry') && (
        <View>
          <AppText variant="bodyStrong" tone="caution">
            DMB unavailable
          </AppText>
          <Caption>
            {moistureG === null
              ? 'Without a moisture value, there is no dry matter basis.'
              : 'This is almost pure water, so dry-matter values would mislead.'}
          </Caption>
        </View>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  statistics: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  statistic: { flexGrow: 1, maxWidth: '100%' },
});
