import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Nutrient } from '@/lib/nutrition/nutrient';
import { getNutrientName } from '@/lib/nutrition/nutrientNames';
import { formatWeight, type FormulaTerm } from '@/lib/nutrition/scores/formula';
import { layoutStyles } from '@/lib/theme/layoutStyles';
import { spacing } from '@/lib/theme/tokens';

import { getWeightTone, WeightBar } from './WeightBar';
import { AppText } from '../ui/AppText';
import { Panel } from '../ui/Panel';

interface Props {
  terms: readonly FormulaTerm[];
  nutrients: readonly Nutrient[];
}

/** A formula's weights, read-only. */
export function TermList({ terms, nutrients }: Props): ReactNode {
  return (
    <Panel>
      {terms.map(({ nutrientId, weight }) => (
        <View key={nutrientId} accessible style={styles.term}>
          <View style={layoutStyles.spread}>
            <AppText variant="name" tone="strong" style={layoutStyles.shrink}>
              {getNutrientName(nutrients, nutrientId)}
            </AppText>
            <AppText variant="value" tone={getWeightTone(weight)}>
              {formatWeight(weight)}
            </AppText>
          </View>
          <WeightBar weight={weight} />
        </View>
      ))}
    </Panel>
  );
}

const styles = StyleSheet.create({ term: { gap: spacing.sm } });
