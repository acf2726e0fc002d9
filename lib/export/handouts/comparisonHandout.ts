import { listBiggestDifferences } from '@/lib/nutrition/compare/biggestDifferences';
import { SLOTS, type Slot } from '@/lib/nutrition/compare/compareView';
import {
  getBasisNote,
  listVisibleRows,
  type Comparison,
  type ComparisonRow,
} from '@/lib/nutrition/compare/comparison';
import { formatDifference } from '@/lib/nutrition/compare/difference';
import { RADAR_SCALE_NOTE, type RadarAxis } from '@/lib/nutrition/compare/radar';
import {
  createGridPath,
  createSeriesPaths,
  getAxisPoint,
} from '@/lib/nutrition/compare/radarGeometry';
import { formatQuantity } from '@/lib/nutrition/quantity';

import type { HandoutContent } from './handout';
import { html, type Markup } from './markup';

const RADAR_RADIUS = 80;
const SLOT_MARKERS: Record<Slot, string> = { A: '●', B: '■' };

function renderSeries(axes: readonly RadarAxis[], slot: Slot): Markup {
  const { area, outline, markers, capMarkers } = createSeriesPaths(axes, slot, RADAR_RADIUS);
  return html`<g class="slot-${slot}" fill="currentColor">
    <path d="${area}" fill-opacity="0.15" />
    <path
      d="${outline}"
      stroke="currentColor"
      stroke-width="2"
      stroke-dasharray="${slot === 'B' ? '5 3' : 'none'}"
    />
    <path d="${markers + capMarkers}" />
  </g>`;
}

function renderAxisLabel(axis: RadarAxis, index: number, axes: readonly RadarAxis[]): Markup {
  const { x, y } = getAxisPoint(index, axes.length, RADAR_RADIUS + 28);
  const missingSlots = SLOTS.filter((slot) => axis.values[slot] === null);
  return html`<g
    transform="translate(${(x * 1.25).toFixed(1)} ${y.toFixed(1)})"
    text-anchor="middle"
  >
    <text>${axis.nutrient.name}</text>
    ${
      missingSlots.length > 0 &&
      html`<text y="11" font-size="9">${missingSlots.join(', ')}: no data</text>`
    }
  </g>`;
}

function renderLegend({ foods, basis }: Comparison, slot: Slot): Markup {
  return html`<p>
    <span class="slot-${slot} strong">${SLOT_MARKERS[slot]} ${slot}</span> ${foods[slot].name}
    <span class="muted">${getBasisNote(foods[slot], basis)}</span>
  </p>`;
}

function renderRow(row: ComparisonRow): Markup {
  const cells = SLOTS.map(
    (slot) =>
      html`<td class="number ${row.largerSlot === slot && `strong slot-${slot}`}">
        ${formatQuantity(row.quantities[slot])}
      </td>`
  );
  return html`<tr>
    <td>${row.nutrient.name}</td>
    ${cells}
    <td class="number">${formatDifference(row.differencePercent)}</td>
  </tr>`;
}

export function createComparisonHandoutContent(
  comparison: Comparison,
  significantOnly: boolean
): HandoutContent {
  const { foods, labels, radarAxes, basisText } = comparison;
  const differences = listBiggestDifferences(comparison).map(({ text }) => html`<p>${text}</p>`);
  const body = html`
    <div class="summary">
      <svg viewBox="-155 -122 310 246" role="img" aria-label="Radar chart">
        <path d="${createGridPath(radarAxes, RADAR_RADIUS)}" fill="none" stroke="#cbd0da" />
        ${SLOTS.map((slot) => renderSeries(radarAxes, slot))} ${radarAxes.map(renderAxisLabel)}
      </svg>
      <div>
        ${SLOTS.map((slot) => renderLegend(comparison, slot))}
        ${differences.length > 0 && html`<h2>Biggest differences</h2>`} ${differences}
        <p class="muted small">${RADAR_SCALE_NOTE}</p>
      </div>
    </div>
    <table>
      <thead>
        <tr>
          <th>Nutrient${significantOnly && ' (only differences of 10% or more)'}</th>
          ${SLOTS.map((slot) => html`<th class="value-column">${slot}: ${labels[slot]}</th>`)}
          <th class="value-column">Difference</th>
        </tr>
      </thead>
      <tbody>
        ${listVisibleRows(comparison, significantOnly).map(renderRow)}
      </tbody>
    </table>
    <p class="muted small">
      The larger value is bold, and the difference is a share of it. A dash means no data, not zero.
    </p>
  `;
  return { defaultTitle: `${labels.A} vs ${labels.B}`, basisText, foods: [foods.A, foods.B], body };
}
