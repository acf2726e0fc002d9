import type { ReactNode } from 'react';
import Svg, { G, Line, Path } from 'react-native-svg';

import type { ComparedFood } from '@/lib/nutrition/compare/comparedFood';
import { isPair, type Comparison } from '@/lib/nutrition/compare/comparison';
import {
  createGridPath,
  createSeriesPaths,
  getAxisPoint,
  hasRoundMarker,
} from '@/lib/nutrition/compare/radarGeometry';
import { useTheme } from '@/lib/theme/themeContext';

import { getSlotColor } from '../slotColors';

/** Room around the outer edge for the arrows of capped values. */
const MARGIN = 18;
const BACKGROUND_OPACITY = 0.25;

interface Props {
  comparison: Comparison;
  radius: number;
  axisIndex: number;
  /** Drawn last and filled, with the others faded. */
  focusedFood: ComparedFood | undefined;
}

export function RadarChart({ comparison, radius, axisIndex, focusedFood }: Props): ReactNode {
  const theme = useTheme();
  const { radarAxes: axes, foods } = comparison;
  const size = (radius + MARGIN) * 2;
  const axisEnd = getAxisPoint(axisIndex, axes.length, radius);

  function renderSeries(food: ComparedFood): ReactNode {
    const paths = createSeriesPaths(axes, foods.indexOf(food), food.slot, radius);
    const color = getSlotColor(food.slot, theme);
    const isFocused = food === focusedFood;
    return (
      <G
        key={food.slot}
        testID={`radar-series-${food.slot}`}
        fill={color}
        opacity={focusedFood && !isFocused ? BACKGROUND_OPACITY : 1}
      >
        <Path d={paths.area} fillOpacity={isFocused || isPair(comparison) ? 0.22 : 0.05} />
        <Path
          d={paths.outline}
          stroke={color}
          strokeWidth={isFocused ? 3 : 2}
          strokeDasharray={hasRoundMarker(food.slot) ? undefined : '5 3'}
        />
        <Path d={paths.markers + paths.capMarkers} />
      </G>
    );
  }

  const otherFoods = foods.filter((food) => food !== focusedFood);
  return (
    <Svg width={size} height={size} viewBox={`${-size / 2} ${-size / 2} ${size} ${size}`}>
      <Path d={createGridPath(axes, radius)} fill="none" stroke={theme.outline} />
      <Line x1={0} y1={0} x2={axisEnd.x} y2={axisEnd.y} stroke={theme.text.muted} />
      {otherFoods.concat(focusedFood ?? []).map(renderSeries)}
    </Svg>
  );
}
