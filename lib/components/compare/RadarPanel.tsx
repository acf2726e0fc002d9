import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { hasBasis } from '@/lib/nutrition/basis';
import { SLOTS, type Slot } from '@/lib/nutrition/compare/compareView';
import type { Comparison } from '@/lib/nutrition/compare/comparison';
import { RADAR_SCALE_NOTE, type RadarAxis } from '@/lib/nutrition/compare/radar';
import { getAxisPoint } from '@/lib/nutrition/compare/radarGeometry';
import { formatQuantity } from '@/lib/nutrition/quantity';
import { layoutStyles } from '@/lib/theme/layoutStyles';
import { createThemedStyles } from '@/lib/theme/themeContext';
import { DENSE_PADDING, radius, spacing, TOUCH_TARGET } from '@/lib/theme/tokens';
import { useLayout } from '@/lib/theme/useLayout';

import { RadarChart } from './RadarChart';
import { SlotBadge } from './SlotBadge';
import { AppText } from '../ui/AppText';
import { Caption } from '../ui/Caption';
import { Panel } from '../ui/Panel';
import { Touchable } from '../ui/Touchable';

const LABEL_WIDTH = 76;
const LABEL_GAP = 28;
/** Labels are wider than high, so those at the sides move further out. */
const SIDE_LABEL_SHIFT = 22;

function describeValue({ foods, basis }: Comparison, axis: RadarAxis, slot: Slot): string {
  const value = axis.values[slot];
  if (!value) return hasBasis(foods[slot], basis) ? 'Not measured' : 'DMB unavailable';
  return formatQuantity(value.quantity) + (value.isCapped ? ', beyond the rim' : '');
}

export function RadarPanel({ comparison }: { comparison: Comparison }): ReactNode {
  const styles = useStyles();
  const { isCompact, fontScale } = useLayout();
  const [selectedIndex, setSelectedIndex] = useState(0);
  const { radarAxes: axes, labels } = comparison;
  const selectedAxis = axes[selectedIndex];
  const chartRadius = isCompact ? 72 : 96;

  const axisButtons = axes.map((axis, index) => {
    const { x, y } = getAxisPoint(index, axes.length, chartRadius + LABEL_GAP);
    const translateX = x + Math.sign(Math.round(x)) * SIDE_LABEL_SHIFT;
    const position = { transform: [{ translateX }, { translateY: y }] };
    const values = SLOTS.map((slot) => `${labels[slot]} ${describeValue(comparison, axis, slot)}`);
    const missingSlots = SLOTS.filter((slot) => axis.values[slot] === null);
    const isSelected = index === selectedIndex;
    return (
      <View key={axis.nutrient.id} style={[styles.radialLabel, position]}>
        <Touchable
          label={`${axis.nutrient.name} axis: ${values.join('; ')}`}
          onPress={() => setSelectedIndex(index)}
          style={styles.axisButton}
        >
          <AppText
            variant={fontScale > 1 ? 'tiny' : 'captionStrong'}
            tone={isSelected ? 'strong' : 'muted'}
            style={isSelected && styles.selectedLabel}
          >
            {axis.nutrient.name}
          </AppText>
          {missingSlots.length > 0 && (
            <AppText variant="tiny" tone="caution">
              {missingSlots.join(', ')} missing
            </AppText>
          )}
        </Touchable>
      </View>
    );
  });

  return (
    <Panel testID="radar">
      <View style={styles.chart}>
        <View aria-hidden>
          <RadarChart axes={axes} radius={chartRadius} selectedIndex={selectedIndex} />
        </View>
        {axisButtons}
      </View>
      <View testID="radar-values" style={styles.values}>
        <AppText variant="bodyStrong" tone="strong">
          {selectedAxis.nutrient.name}, {comparison.basisText}
        </AppText>
        {SLOTS.map((slot) => (
          <View key={slot} style={layoutStyles.row}>
            <SlotBadge slot={slot} />
            <AppText style={layoutStyles.fill}>
              {describeValue(comparison, selectedAxis, slot)}
            </AppText>
          </View>
        ))}
      </View>
      <Caption>Tap an axis for its values. {RADAR_SCALE_NOTE}</Caption>
    </Panel>
  );
}

const useStyles = createThemedStyles((theme) => ({
  chart: { alignItems: 'center', paddingVertical: 20 },
  radialLabel: {
    position: 'absolute',
    top: '50%',
    left: '50%',
    width: LABEL_WIDTH,
    marginTop: -TOUCH_TARGET / 2,
    marginLeft: -LABEL_WIDTH / 2,
  },
  axisButton: { minWidth: TOUCH_TARGET, alignItems: 'center', borderRadius: radius.badge },
  selectedLabel: { textDecorationLine: 'underline' },
  values: {
    gap: spacing.xs,
    padding: DENSE_PADDING,
    borderRadius: radius.control,
    backgroundColor: theme.isDark ? theme.raised : theme.screen,
  },
}));
