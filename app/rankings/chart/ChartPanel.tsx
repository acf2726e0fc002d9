import { useState, type ComponentProps, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import type { ScatterPlotState } from '@/hooks/useScatterPlot';
import { BasisTabs } from '@/lib/components/rankings/BasisTabs';
import { describeAxisUnit } from '@/lib/components/scatter/describePlot';
import { PlotLegend } from '@/lib/components/scatter/PlotLegend';
import { ScatterChart } from '@/lib/components/scatter/ScatterChart';
import { SecondAxisControls } from '@/lib/components/scatter/SecondAxisControls';
import { Panel } from '@/lib/components/ui/Panel';
import { PendingContent } from '@/lib/components/ui/PendingContent';
import { StatusMessage } from '@/lib/components/ui/StatusMessage';
import { uncapitalizeName } from '@/lib/nutrition/nutrientNames';
import type { RankingQuery } from '@/lib/nutrition/ranking/rankingQuery';
import { getTargetKey } from '@/lib/nutrition/ranking/rankingTarget';
import type { SortOrder } from '@/lib/nutrition/ranking/rankingView';
import type { ViewUpdate } from '@/lib/nutrition/ranking/viewChanges';
import { resolveSecondAxis } from '@/lib/nutrition/scatter/secondAxis';
import { useTheme } from '@/lib/theme/themeContext';
import { DENSE_PADDING } from '@/lib/theme/tokens';

import { UnplottedNote } from './UnplottedNote';
import { NutrientPicker } from '../../sheets/NutrientPicker';

interface Props extends Omit<ComponentProps<typeof ScatterChart>, 'plot' | 'markers'> {
  query: RankingQuery;
  plotState: ScatterPlotState;
  /** True once a pending plot is slow. The controls then name the query, not the dimmed plot. */
  isStale: boolean;
  onChange: (update: ViewUpdate) => void;
}

/** The chart with the controls of its second axis, and its legend. */
export function ChartPanel({
  query,
  plotState,
  isStale,
  onChange,
  ...chartProps
}: Props): ReactNode {
  const theme = useTheme();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { plot, markers, favourites, isPending } = plotState;
  const secondAxis = resolveSecondAxis(query);
  const openPicker = (): void => setIsPickerOpen(true);

  function changeSecondAxis(againstId: string, againstOrder: SortOrder | null): void {
    onChange(({ skipLeadingTie }) => ({ againstId, againstOrder, skipLeadingTie }));
  }

  if (!plot) {
    return (
      isStale && (
        <ActivityIndicator
          aria-label="Loading the chart"
          color={theme.text.accent}
          style={styles.spinner}
        />
      )
    );
  }
  const isEmpty = plot.foodIndexes.length === 0;
  return (
    <>
      <Panel isFlush>
        <PendingContent isPending={isPending}>
          {isEmpty ? (
            <StatusMessage
              icon="analytics-outline"
              title="Nothing to plot"
              message={`None of these foods has a value for ${uncapitalizeName(plot.x.subject.name)}.`}
              actions={[{ label: 'Choose another nutrient', onPress: openPicker }]}
            />
          ) : (
            <ScatterChart plot={plot} markers={markers} {...chartProps} />
          )}
        </PendingContent>
        <SecondAxisControls
          axis={isStale ? secondAxis : plot.x}
          unitText={isStale ? 'Loading…' : describeAxisUnit(plot.x)}
          onOpenPicker={openPicker}
          onChangeOrder={(order) => changeSecondAxis(secondAxis.nutrient.id, order)}
        />
        {query.subject.basis === null && (
          <View style={styles.bases}>
            <BasisTabs
              subject={secondAxis.subject}
              energyUnit={query.context.energyUnit}
              onChange={(basis) => onChange({ basis })}
            />
          </View>
        )}
      </Panel>
      <PendingContent isPending={isPending}>
        <UnplottedNote plot={plot} person={query.context.person} />
        {!isEmpty && <PlotLegend plot={plot} hasFavourites={favourites.length > 0} />}
      </PendingContent>
      {isPickerOpen && (
        <NutrientPicker
          selectedId={secondAxis.nutrient.id}
          disabledIds={[getTargetKey(query.view.target)]}
          onSelect={({ id }) =>
            changeSecondAxis(id, id === secondAxis.nutrient.id ? secondAxis.order : null)
          }
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  spinner: { height: 240 },
  bases: { paddingHorizontal: DENSE_PADDING },
});
