import type { ReactNode } from 'react';
import Svg, { G, Line, Path } from 'react-native-svg';

import { SLOTS } from '@/lib/nutrition/compare/compareView';
import type { RadarAxis } from '@/lib/nutrition/compare/radar';
import {
  createGridPath,
  createSeriesPaths,
  getAxisPoint,
} from '@/lib/nutrition/compare/radarGeometry';
import { useTheme } from '@/lib/theme/themeContext';

import { SLOT_COLORS } from './slotColors';

/** Room around the rim for the arrows of capped values. */
const MARGIN = 18;

interface Props {
  axes: readonly RadarAxis[];
  radius: number;
  selectedIndex: number;
}

export function RadarChart({ axes, radius, selectedIndex }: Props): ReactNode {
  const theme = useTheme();
  const size = (radius + MARGIN) * 2;
  const selectedEnd = getAxisPoint(selectedIndex, axes.length, radius);
  return (
    <Svg width={size} height={size} viewBox={`${-size / 2} ${-size / 2} ${size} ${size}`}>
      <Path d={createGridPath(axes, radius)} fill="none" stroke={theme.outline} />
      <Line x1={0} y1={0} x2={selectedEnd.x} y2={selectedEnd.y} stroke={theme.text.muted} />
      {SLOTS.map((slot) => {
        const { area, outline, markers, capMarkers } = createSeriesPaths(axes, slot, radius);
        const [, color] = theme.isDark ? SLOT_COLORS[slot].bar : SLOT_COLORS[slot].fill;
        return (
          <G key={slot} fill={color}>
            <Path d={area} fillOpacity={0.18} />
            <Path
              d={outline}
              stroke={color}
              strokeWidth={2}
              strokeDasharray={slot === 'B' ? '5 3' : undefined}
            />
            <Path d={markers + capMarkers} />
          </G>
        );
      })}
    </Svg>
  );
}
