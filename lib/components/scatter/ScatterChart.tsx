import { memo, useImperativeHandle, useMemo, type ReactNode, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Food } from '@/lib/nutrition/food';
import type { Marker } from '@/lib/nutrition/scatter/listMarkers';
import type { ScatterPlot } from '@/lib/nutrition/scatter/scatterPlot';
import { layoutStyles } from '@/lib/theme/layoutStyles';
import { DENSE_PADDING, spacing } from '@/lib/theme/tokens';

import { AxisTicks, X_GUTTER } from './AxisTicks';
import { describeAxisUnit, describePlot } from './describePlot';
import { createFoodFinder } from './geometry/createFoodFinder';
import { findLabelledMarker, layOutMarkers } from './geometry/layOutMarkers';
import {
  containsPoint,
  FULL_VIEWPORT,
  panViewport,
  projectFood,
  zoomViewport,
  type Point,
} from './geometry/viewport';
import { MarkerOverlay } from './MarkerOverlay';
import { PlotGestures } from './PlotGestures';
import { PointTiles } from './PointTiles';
import { SelectionMarker } from './SelectionMarker';
import { usePlotLayout } from './usePlotLayout';
import { useViewport } from './useViewport';
import { ZOOM_STEP, ZoomButtons } from './ZoomButtons';
import { ZoomLayer } from './ZoomLayer';
import { AppText } from '../ui/AppText';
import { Caption } from '../ui/Caption';

const FOOD_ZOOM = 4;

export interface ScatterChartHandle {
  zoomToFood(food: Food): void;
}

interface Props {
  /** Must have at least one food. */
  plot: ScatterPlot;
  markers: readonly Marker[];
  selectedFood: Food | null;
  /** `food` is null for a tap on empty space. `windowY` is the tap's position in the window. */
  onSelect: (food: Food | null, windowY: number) => void;
  ref: Ref<ScatterChartHandle>;
}

export const ScatterChart = memo(function ScatterChart({
  plot,
  markers,
  selectedFood,
  onSelect,
  ref,
}: Props): ReactNode {
  const layout = usePlotLayout(plot);
  const { size, yGutter, fontSize } = layout;
  const viewportState = useViewport(layout);
  const { liveViewport, drawnViewport, settledViewport, animateViewport } = viewportState;
  const findNearestFood = useMemo(
    () => createFoodFinder(plot, markers, size),
    [plot, markers, size]
  );
  const placedMarkers = useMemo(
    () => layOutMarkers(plot, markers, settledViewport, size, fontSize),
    [plot, markers, settledViewport, size, fontSize]
  );
  const center = { x: size.width / 2, y: size.height / 2 };

  useImperativeHandle(ref, () => ({
    zoomToFood(food) {
      const position = projectFood(plot, food.index, { ...FULL_VIEWPORT, zoom: FOOD_ZOOM }, size);
      animateViewport(panViewport({ ...position, zoom: FOOD_ZOOM }, center, size));
    },
  }));

  function selectFoodAt(tap: Point, windowY: number): void {
    const labelledFood = findLabelledMarker(placedMarkers, tap)?.food;
    onSelect(labelledFood ?? findNearestFood(tap, liveViewport.get()), windowY);
  }

  function zoomAtPoint(factor: number, focus: Point): void {
    animateViewport(zoomViewport(liveViewport.get(), factor, focus, size));
  }

  function zoomAtSelection(factor: number): void {
    const point = selectedFood && projectFood(plot, selectedFood.index, liveViewport.get(), size);
    zoomAtPoint(factor, point && containsPoint(size, point) ? point : center);
  }

  const tickProps = { viewport: drawnViewport, liveViewport, size, fontSize };
  return (
    <View testID="scatter-chart">
      <View style={[layoutStyles.spread, styles.heading]}>
        <View style={styles.title}>
          <AppText variant="bodyStrong" tone="strong">
            ↑ {plot.y.subject.name}
          </AppText>
          <Caption>{describeAxisUnit(plot.y)}</Caption>
        </View>
        <ZoomButtons zoom={settledViewport.zoom} onZoom={zoomAtSelection} />
      </View>
      <View accessible role="img" aria-label={describePlot(plot)}>
        <View aria-hidden style={{ width: yGutter + size.width, height: size.height + X_GUTTER }}>
          <AxisTicks axis="y" scale={plot.y.scale} {...tickProps} />
          <View style={{ marginLeft: yGutter }}>
            <AxisTicks axis="x" scale={plot.x.scale} {...tickProps} />
            <PlotGestures
              viewportState={viewportState}
              size={size}
              onTap={selectFoodAt}
              onDoubleTap={(point) => zoomAtPoint(ZOOM_STEP, point)}
            >
              <View testID="plot-area" collapsable={false} style={[size, styles.plotArea]}>
                <ZoomLayer liveViewport={liveViewport} zoom={drawnViewport.zoom}>
                  <PointTiles plot={plot} viewport={drawnViewport} size={size} />
                </ZoomLayer>
                <ZoomLayer liveViewport={liveViewport} zoom={settledViewport.zoom}>
                  <MarkerOverlay
                    plot={plot}
                    markers={placedMarkers}
                    viewport={settledViewport}
                    liveViewport={liveViewport}
                    size={size}
                  />
                </ZoomLayer>
                {selectedFood && (
                  <SelectionMarker
                    group={selectedFood.group}
                    position={projectFood(plot, selectedFood.index, FULL_VIEWPORT, size)}
                    liveViewport={liveViewport}
                  />
                )}
              </View>
            </PlotGestures>
          </View>
        </View>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  heading: { padding: spacing.xs, paddingLeft: DENSE_PADDING, columnGap: 0 },
  title: { ...layoutStyles.spreadText, flexBasis: 120, paddingVertical: spacing.xs },
  plotArea: { overflow: 'hidden' },
});
