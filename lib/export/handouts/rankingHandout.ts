import { getBarExtent } from '@/lib/nutrition/barExtent';
import { describeServing } from '@/lib/nutrition/basis';
import { formatCount } from '@/lib/nutrition/numbers';
import { formatQuantity } from '@/lib/nutrition/quantity';
import { listTopRows, type RankedRow } from '@/lib/nutrition/ranking/rankedRow';
import type { RankingResult } from '@/lib/nutrition/ranking/rankingResult';

import type { HandoutContent } from './handout';
import { html, type Markup } from './markup';

const MAX_ROW_COUNT = 25;

function renderBar(fraction: number): Markup {
  const { startPercent, widthPercent } = getBarExtent(fraction);
  const style = `margin-left: ${startPercent.toFixed(1)}%; width: ${widthPercent.toFixed(1)}%`;
  return html`<div class="track">
    <div class="bar ${fraction < 0 && 'negative'}" style="${style}"></div>
  </div>`;
}

function renderRow(row: RankedRow, { subject }: RankingResult): Markup {
  const notes = [
    row.food.localName,
    subject.basis === 'serving' && describeServing(row.food.serving),
    row.isPartial && 'Partial data',
  ].filter(Boolean);
  return html`<tr>
    <td class="number">${row.rank}</td>
    <td>
      ${row.food.name} <span class="muted small">${notes.join(' · ')}</span>
      <span class="warning small">${row.warnings.join(' · ')}</span>
    </td>
    <td class="number strong">${formatQuantity(row.quantity)}</td>
    <td>${renderBar(row.barFraction)}</td>
  </tr>`;
}

/** `result` has at least one row. */
export function createRankingHandoutContent(result: RankingResult): HandoutContent {
  const { ranking, subject, view, activeFilters } = result;
  const filterLabels = activeFilters.map((filter) => filter.label);
  const rows = listTopRows(ranking, MAX_ROW_COUNT);
  const body = html`
    <p>
      <span class="strong">Filters:</span> ${filterLabels.join(' · ') || 'none'}.
      ${`Showing ${rows.length} of ${formatCount(ranking.foodIndexes.length, 'food')}.`}
    </p>
    <p class="muted small">${subject.method.join(' ')}</p>
    <table>
      <thead>
        <tr>
          <th class="number">Rank</th>
          <th>Food</th>
          <th class="number">${subject.valueName}</th>
          <th class="bar-column"></th>
        </tr>
      </thead>
      <tbody>
        ${rows.map((row) => renderRow(row, result))}
      </tbody>
    </table>
  `;
  return {
    defaultTitle: `${subject.name}, ${view.order === 'desc' ? 'highest' : 'lowest'} first`,
    basisText: subject.basisText,
    foods: rows.map((row) => row.food),
    body,
  };
}
