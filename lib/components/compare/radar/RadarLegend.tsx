import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ComparedFood } from '@/lib/nutrition/compare/comparedFood';
import type { Comparison } from '@/lib/nutrition/compare/comparison';
import type { RadarAxis } from '@/lib/nutrition/compare/radar';
import { layoutStyles } from '@/lib/theme/layoutStyles';
import { createThemedStyles, useTheme } from '@/lib/theme/themeContext';
import { radius, spacing } from '@/lib/theme/tokens';
import { useLayout } from '@/lib/theme/useLayout';

import { describeRadarValues } from './describeRadarValues';
import { AppText } from '../../ui/AppText';
import { Caption } from '../../ui/Caption';
import { Touchable } from '../../ui/Touchable';
import { SlotBadge } from '../SlotBadge';
import { getSlotColor } from '../slotColors';

interface Props {
  comparison: Comparison;
  axis: RadarAxis;
  focusedFood: ComparedFood | undefined;
  onPressFood: (food: ComparedFood) => void;
}

/** Each food's raw value on one axis. */
export function RadarLegend({ comparison, axis, focusedFood, onPressFood }: Props): ReactNode {
  const styles = useStyles();
  const theme = useTheme();
  const { isSingleColumn } = useLayout();
  const valueTexts = describeRadarValues(comparison, axis);

  function renderFood(food: ComparedFood, index: number): ReactNode {
    const valueText = valueTexts[index];
    const isFocused = food === focusedFood;
    return (
      <View key={food.slot} style={[styles.cell, isSingleColumn && styles.fullCell]}>
        <Touchable
          role="checkbox"
          aria-checked={isFocused}
          label={`${food.label}, ${valueText}. Bring forward`}
          onPress={() => onPressFood(food)}
          style={[styles.button, isFocused && { borderColor: getSlotColor(food.slot, theme) }]}
        >
          <SlotBadge slot={food.slot} />
          <View style={styles.texts}>
            <Caption numberOfLines={2}>{food.label}</Caption>
            <AppText variant="cellStrong" tone={axis.values[index] ? 'strong' : 'muted'}>
              {valueText}
            </AppText>
          </View>
        </Touchable>
      </View>
    );
  }

  return (
    <View testID="radar-values" style={styles.legend}>
      <AppText variant="bodyStrong" tone="strong">
        {axis.row.nutrient.name}, {comparison.basisText}
      </AppText>
      <View style={styles.grid}>{comparison.foods.map(renderFood)}</View>
    </View>
  );
}

const CELL_PADDING = 3;

const useStyles = createThemedStyles((theme) => ({
  legend: { gap: spacing.sm },
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -CELL_PADDING },
  cell: { width: '50%', padding: CELL_PADDING },
  texts: { ...layoutStyles.fill, alignSelf: 'stretch', justifyContent: 'flex-end' },
  fullCell: { width: '100%' },
  button: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    padding: 6,
    borderWidth: 1.5,
    borderColor: 'transparent',
    borderRadius: radius.control,
    backgroundColor: theme.isDark ? theme.raised : theme.screen,
  },
}));
