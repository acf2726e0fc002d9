import { BASIS_EXPLANATIONS } from '@/lib/nutrition/compare/compareBasis';
import {
  describeAmount,
  explainExclusion,
  type ComparedFood,
} from '@/lib/nutrition/compare/comparedFood';
import { MIN_SLOT_COUNT } from '@/lib/nutrition/compare/compareView';
import { getSummaryCaveat, isPair, type Comparison } from '@/lib/nutrition/compare/comparison';
import type { ComparisonCell, ComparisonRow } from '@/lib/nutrition/compare/comparisonRow';
import {
  listShownRows,
  explainTable,
  type ComparisonTable,
} from '@/lib/nutrition/compare/comparisonTable';
import { formatDifference } from '@/lib/nutrition/compare/difference';
import { formatRow } from '@/lib/nutrition/compare/formatRow';
import { RADAR_SCALE_NOTE } from '@/lib/nutrition/compare/radar';
import { hasRoundMarker } from '@/lib/nutrition/compare/radarGeometry';
import type { FoodColumn } from '@/lib/nutrition/compare/sortFoods';
import { describeDailyShare, formatDailyShare } from '@/lib/nutrition/dailyShare';
import { joinDetails } from '@/lib/nutrition/joinDetails';
import { getMarkedSubtitle } from '@/lib/nutrition/own/ownTable';

import type { HandoutContent, IsRowIncluded } from './handout';
import { html, type Markup } from './markup';
import { renderMarks } from './renderMarks';
import { renderRadar } from './renderRadar';
import { listComparisonNameParts } from '../comparisonFileName';

const STYLES = html`<style>
  .slot-A {
    color: #a21caf;
  }
  .slot-B {
    color: #0369a1;
  }
  .slot-C {
    color: #946a00;
  }
  .slot-D {
    color: #15803d;
  }
  .slot-E {
    color: #c2330c;
  }
  .slot-F {
    color: #475569;
  }
  .comparison {
    overflow-wrap: normal;
  }
  .comparison thead th {
    vertical-align: bottom;
  }
  .comparison .food-heading {
    width: 11%;
    text-align: right;
  }
  .comparison .category-row {
    break-after: avoid;
  }
  .comparison .category-row th {
    padding-top: 8pt;
    color: #0f1419;
  }
</style>`;

function renderLegend({ basis }: Comparison, food: ComparedFood): Markup {
  const { slot, profile } = food;
  const amountText = basis !== 'eaten' && food.grams !== null && describeAmount(food, basis);
  return html`<p>
    <span class="slot-${slot} strong">${hasRoundMarker(slot) ? '●' : '■'} ${slot}</span>
    <span class="strong">${profile.title}</span>
    <span class="muted">${joinDetails([getMarkedSubtitle(profile), amountText])}</span>
  </p>`;
}

function renderOverview(comparison: Comparison): Markup {
  const { foods, basis, summary, marks } = comparison;
  const notes = [
    BASIS_EXPLANATIONS[basis],
    ...foods.map((food) => explainExclusion(food, basis)),
    RADAR_SCALE_NOTE,
  ];
  return html`<div class="summary">
      ${renderRadar(comparison)}
      <div>
        ${foods.map((food, index) => html`${renderLegend(comparison, food)} ${renderMarks(marks[index])}`)}
        <p class="muted small">${notes.filter(Boolean).join(' ')}</p>
      </div>
    </div>
    ${summary.length > 0 && html`<h2>Biggest differences</h2>`}
    ${summary.map(({ food, text }) => html`<p>${food.label}: ${text}.</p>`)}
    <p class="muted small">${getSummaryCaveat(comparison)}</p>`;
}

function renderShare({ dailyShare }: ComparisonCell, hasRoom: boolean): Markup | null {
  if (!dailyShare) return null;
  return hasRoom
    ? html` <span class="muted small">&middot; ${describeDailyShare(dailyShare)}</span>`
    : html`<div class="muted small">${formatDailyShare(dailyShare)}</div>`;
}

function renderRow(row: ComparisonRow, columns: readonly FoodColumn[]): Markup {
  const { amounts, numbers, unit } = formatRow(row);
  const hasUnitsInCells = columns.length === MIN_SLOT_COUNT;
  const texts = hasUnitsInCells ? amounts : numbers;
  const cells = columns.map(
    ({ food, index }) =>
      html`<td class="number ${row.cells[index].isHighest && `strong slot-${food.slot}`}">
        ${texts[index]}${renderShare(row.cells[index], hasUnitsInCells)}
      </td>`
  );
  return html`<tr>
    <td>${row.nutrient.name} ${!hasUnitsInCells && html`<span class="muted">${unit}</span>`}</td>
    ${cells}
    <td class="number">${formatDifference(row.differencePercent)}</td>
  </tr>`;
}

function renderTable(
  { comparison, columns, categories, options }: ComparisonTable,
  isIncluded: IsRowIncluded
): Markup {
  const headings = columns.map(
    ({ food }) =>
      html`<th class="food-heading slot-${food.slot}">${food.slot}<br />${food.label}</th>`
  );
  const sections = categories.map((category) => {
    const rows = listShownRows(category).filter((row) => isIncluded(row.nutrient.id));
    return (
      rows.length > 0 &&
      html`<tr class="category-row">
          <th colspan="${columns.length + 2}">${category.title}</th>
        </tr>
        ${rows.map((row) => renderRow(row, columns))}`
    );
  });
  return html`<table class="comparison">
      <thead>
        <tr>
          <th>Nutrient${options.significantOnly && ' (only differences of 10% or more)'}</th>
          ${headings}
          <th class="number">Difference</th>
        </tr>
      </thead>
      <tbody>
        ${sections}
      </tbody>
    </table>
    <p class="muted small">${explainTable(comparison)}</p>`;
}

/** The handout has the rows that are open on screen, with the foods in the table's order. */
export function createComparisonHandoutContent(table: ComparisonTable): HandoutContent {
  const { comparison, categories } = table;
  const { foods, basisText } = comparison;
  return {
    defaultTitle: isPair(comparison)
      ? foods.map((food) => food.label).join(' vs ')
      : `${foods.length} foods compared`,
    fileNameParts: listComparisonNameParts(comparison),
    basisText,
    foods: foods.map((food) => food.profile),
    person: comparison.person,
    rows: categories
      .flatMap(listShownRows)
      .map(({ nutrient }) => ({ id: nutrient.id, title: nutrient.name })),
    renderBody: (isIncluded) =>
      html`${STYLES} ${renderOverview(comparison)} ${renderTable(table, isIncluded)}`,
  };
}
