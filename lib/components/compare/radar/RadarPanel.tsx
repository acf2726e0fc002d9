import { memo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Comparison } from '@/lib/nutrition/compare/comparison';
import { RADAR_SCALE_NOTE } from '@/lib/nutrition/compare/radar';
import { DENSE_PADDING, spacing } from '@/lib/theme/tokens';
import { useLayout } from '@/lib/theme/useLayout';

import { RadarAxisButton } from './RadarAxisButton';
import { RadarChart } from './RadarChart';
import { RadarLegend } from './RadarLegend';
import { Caption } from '../../ui/Caption';
import { Panel } from '../../ui/Panel';

export const RadarPanel = memo(function RadarPanel({
  comparison,
}: {
  comparison: Comparison;
}): ReactNode {
  const [axisIndex, setAxisIndex] = useState(0);
  const [focusedId, setFocusedId] = useState<string | null>(null);
  const focusedFood = comparison.foods.find((food) => food.profile.id === focusedId);
  const chartRadius = useLayout().isCompact ? 74 : 96;

  return (
    <Panel testID="radar" style={styles.panel}>
      <View>
        <View aria-hidden style={styles.chart}>
          <RadarChart
            comparison={comparison}
            radius={chartRadius}
            axisIndex={axisIndex}
            focusedFood={focusedFood}
          />
        </View>
        {comparison.radarAxes.map(({ row }, index) => (
          <RadarAxisButton
            key={row.nutrient.id}
            comparison={comparison}
            axisIndex={index}
            chartRadius={chartRadius}
            isSelected={index === axisIndex}
            onPress={() => setAxisIndex(index)}
          />
        ))}
      </View>
      <RadarLegend
        comparison={comparison}
        axis={comparison.radarAxes[axisIndex]}
        focusedFood={focusedFood}
        onPressFood={(food) => setFocusedId(food === focusedFood ? null : food.profile.id)}
      />
      <Caption>
        Tap a nutrient for its values, or a food to bring it forward. {RADAR_SCALE_NOTE}
      </Caption>
    </Panel>
  );
});

const styles = StyleSheet.create({
  panel: { padding: DENSE_PADDING },
  // Not the parent's padding, which Yoga leaves out of the labels' percentage positions.
  chart: { alignSelf: 'center', marginVertical: spacing.xl },
});
