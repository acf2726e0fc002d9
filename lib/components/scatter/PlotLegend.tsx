import { memo, type ComponentProps, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { FOOD_GROUP_LABELS } from '@/lib/nutrition/food';
import { listPlottedGroups, type ScatterPlot } from '@/lib/nutrition/scatter/scatterPlot';
import { useTheme } from '@/lib/theme/themeContext';
import { DENSE_PADDING, spacing } from '@/lib/theme/tokens';

import { GROUP_SHAPES, STAR_SHAPE } from './geometry/symbolPaths';
import { PARTIAL_OPACITY } from './PointTiles';
import { SymbolIcon } from './SymbolIcon';
import { useGroupColor } from './useGroupColor';
import { Caption } from '../ui/Caption';

const LegendEntry = memo(function LegendEntry({
  text,
  ...iconProps
}: ComponentProps<typeof SymbolIcon> & { text: string }): ReactNode {
  return (
    <View style={styles.entry}>
      <SymbolIcon {...iconProps} />
      <Caption>{text}</Caption>
    </View>
  );
});

interface Props {
  plot: ScatterPlot;
  hasFavourites: boolean;
}

/** Explains the symbols that the plot has. */
export const PlotLegend = memo(function PlotLegend({ plot, hasFavourites }: Props): ReactNode {
  const { strong } = useTheme().text;
  const getGroupColor = useGroupColor();
  const { foodIndexes } = plot;
  const { partialFlags } = plot.y.metric;
  const groups = listPlottedGroups(plot);
  return (
    <View aria-hidden style={styles.legend}>
      {groups.map((group) => (
        <LegendEntry
          key={group}
          text={FOOD_GROUP_LABELS[group]}
          shape={GROUP_SHAPES[group]}
          fill={getGroupColor(group)}
        />
      ))}
      <LegendEntry text="Best on both" shape="circle" radius={5} stroke={strong} />
      {hasFavourites && <LegendEntry text="Favourite" shape={STAR_SHAPE} stroke={strong} />}
      {partialFlags && foodIndexes.some((index) => partialFlags[index] === 1) && (
        <LegendEntry
          text="Faint: partial data"
          shape="circle"
          fill={strong}
          fillOpacity={PARTIAL_OPACITY}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: DENSE_PADDING,
    rowGap: 2,
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.xs,
  },
  entry: { flexDirection: 'row', alignItems: 'center', gap: 3 },
});
