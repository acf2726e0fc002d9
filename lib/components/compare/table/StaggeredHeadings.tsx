import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { FoodColumn } from '@/lib/nutrition/compare/sortFoods';
import { useTheme } from '@/lib/theme/themeContext';

import { AppText } from '../../ui/AppText';
import { SlotBadge } from '../SlotBadge';
import { getSlotColor } from '../slotColors';

export const MAX_LINE_COUNT = 3;
/** How far the first and last labels extend past their columns' outer edges. */
const EDGE_OVERHANG = 14;
const STEM_HEIGHT = 5;

interface Props {
  columns: readonly FoodColumn[];
  cellWidth: number;
}

/** A row of the labels at every second position, each as wide as two columns. */
function StaggeredLabels({ columns, cellWidth, parity }: Props & { parity: 0 | 1 }): ReactNode {
  const labels = columns.map(({ food }, position) => {
    if (position % 2 !== parity) return null;
    const leftReach = position === 0 ? EDGE_OVERHANG : cellWidth / 2;
    const rightReach = position === columns.length - 1 ? EDGE_OVERHANG : cellWidth / 2;
    const extent = {
      width: leftReach + cellWidth + rightReach,
      marginLeft: position === parity ? parity * cellWidth - leftReach : 0,
    };
    // The spacers centre a short label on its column, and give way to a long one.
    return (
      <View key={food.slot} style={[styles.staggeredLabel, extent]}>
        <View style={[styles.spacer, { width: Math.max(0, leftReach - rightReach) }]} />
        <AppText
          variant="tiny"
          tone="strong"
          numberOfLines={MAX_LINE_COUNT}
          style={styles.staggeredText}
        >
          {food.label}
        </AppText>
        <View style={[styles.spacer, { width: Math.max(0, rightReach - leftReach) }]} />
      </View>
    );
  });
  return <View style={[styles.line, parity === 0 && styles.upperLine]}>{labels}</View>;
}

/** Labels alternate above and below the letters, where a column is narrower than a word. */
export function StaggeredHeadings({ columns, cellWidth }: Props): ReactNode {
  const theme = useTheme();
  return (
    <View style={styles.staggeredHeadings}>
      <StaggeredLabels columns={columns} cellWidth={cellWidth} parity={0} />
      <View style={styles.line}>
        {columns.map(({ food }, position) => (
          <View key={food.slot} style={styles.badgeCell}>
            <View
              style={[
                styles.stem,
                position % 2 === 0 ? styles.upperStem : styles.lowerStem,
                { backgroundColor: getSlotColor(food.slot, theme) },
              ]}
            />
            <SlotBadge slot={food.slot} />
          </View>
        ))}
      </View>
      <StaggeredLabels columns={columns} cellWidth={cellWidth} parity={1} />
    </View>
  );
}

const styles = StyleSheet.create({
  staggeredHeadings: { flex: 1 },
  line: { flexDirection: 'row', alignItems: 'flex-start' },
  upperLine: { alignItems: 'flex-end' },
  staggeredLabel: { flexDirection: 'row', justifyContent: 'center', paddingHorizontal: 2 },
  staggeredText: { maxWidth: '100%', flexShrink: 0, textAlign: 'center' },
  spacer: { flexShrink: 1 },
  badgeCell: { flex: 1, alignItems: 'center', paddingVertical: STEM_HEIGHT + 1 },
  stem: {
    position: 'absolute',
    left: '50%',
    marginLeft: -1,
    width: 2,
    height: STEM_HEIGHT,
    borderRadius: 1,
  },
  upperStem: { top: 1 },
  lowerStem: { bottom: 1 },
});
