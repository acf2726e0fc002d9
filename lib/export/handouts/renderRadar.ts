import type { ComparedFood } from '@/lib/nutrition/compare/comparedFood';
import { isPair, type Comparison } from '@/lib/nutrition/compare/comparison';
import type { RadarAxis } from '@/lib/nutrition/compare/radar';
import {
  createGridPath,
  createSeriesPaths,
  getAxisPoint,
  hasRoundMarker,
} from '@/lib/nutrition/compare/radarGeometry';

import { html, type Markup } from './markup';

const RADIUS = 80;

/** Each series takes its colour from the class `slot-<letter>`. */
export function renderRadar(comparison: Comparison): Markup {
  const { radarAxes: axes, foods } = comparison;

  function renderSeries({ slot }: ComparedFood, foodIndex: number): Markup {
    const { area, outline, markers, capMarkers } = createSeriesPaths(axes, foodIndex, slot, RADIUS);
    return html`<g class="slot-${slot}" fill="currentColor">
      <path d="${area}" fill-opacity="${isPair(comparison) ? 0.15 : 0.04}" />
      <path
        d="${outline}"
        stroke="currentColor"
        stroke-width="2"
        stroke-dasharray="${hasRoundMarker(slot) ? 'none' : '5 3'}"
      />
      <path d="${markers + capMarkers}" />
    </g>`;
  }

  function renderAxisLabel({ row, values }: RadarAxis, axisIndex: number): Markup {
    const { x, y } = getAxisPoint(axisIndex, axes.length, RADIUS + 28);
    const missingSlots = foods.filter((_, index) => !values[index]).map((food) => food.slot);
    return html`<g
      transform="translate(${(x * 1.25).toFixed(1)} ${y.toFixed(1)})"
      text-anchor="middle"
    >
      <text>${row.nutrient.name}</text>
      ${missingSlots.length > 0 && html`<text y="11" font-size="9">${missingSlots.join(', ')}: no data</text>`}
    </g>`;
  }

  return html`<svg viewBox="-155 -122 310 246" role="img" aria-label="Radar chart">
    <path d="${createGridPath(axes, RADIUS)}" fill="none" stroke="#cbd0da" />
    ${foods.map(renderSeries)} ${axes.map(renderAxisLabel)}
  </svg>`;
}
