import { getBarExtent } from '@/lib/nutrition/barExtent';
import { describeServing } from '@/lib/nutrition/basis';
import { formatCount } from '@/lib/nutrition/numbers';
import { formatQuantity } from '@/lib/nutrition/quantity';
import { listTopRows, type RankedRow } from '@/lib/nutrition/ranking/rankedRow';
import type { RankingResult } from '@/lib/nutrition/ranking/rankingResult';
import { canBeNegative } from '@/lib/nutrition/ranking/rankingSubject';
import { formatWeight } from '@/lib/nutrition/scores/formula';

import type { HandoutContent } from './handout';
import { html, type Markup } from './markup';

const MAX_ROW_COUNT = 25;

function renderBar(fraction: number, isDiverging: boolean): Markup {
  const { startPercent, widthPercent } = getBarExtent(fraction, isDiverging);
  const style = `margin-left: ${startPercent.toFixed(1)}%; width: ${widthPercent.toFixed(1)}%`;
  return html`<div class="track">
    <div class="bar ${fraction < 0 && 'negative'}" style="${style}"></div>
  </div>`;
}

function renderRow(row: RankedRow, { isPerServing, subject }: RankingResult): Markup {
  const notes = [
    row.food.localName,
    isPerServing && describeServing(row.food.serving),
    row.isPartial && 'Partial data',
  ].filter(Boolean);
  return html`<tr>
    <td class="number">${row.rank}</td>
    <td>
      ${row.food.name} <span class="muted small">${notes.join(' · ')}</span>
      <span class="warning small">${row.warnings.join(' · ')}</span>
    </td>
    <td class="number strong">${formatQuantity(row.quantity)}</td>
    <td>${renderBar(row.barFraction, canBeNegative(subject))}</td>
  </tr>`;
}

function describeSubject({ subject, ranking }: RankingResult): string | null {
  if (subject.kind === 'nutrient') return subject.derivation;
  if (subject.kind === 'score') return `${subject.explanation} ${subject.citation}.`;
  const weights = ranking.metric
    .getScoreParts(ranking.foodIndexes[0])
    .map(({ label }, index) => `${label} ${formatWeight(subject.terms[index].weight)}`);
  return `Weights: ${weights.join(', ')}. Scores run from −100 to 100, relative to the foods ranked.`;
}

/** `result` has at least one row. */
export function createRankingHandoutContent(
  result: RankingResult,
  filterLabels: readonly string[]
): HandoutContent {
  const { ranking, subject, view, basisText } = result;
  const rows = listTopRows(ranking, MAX_ROW_COUNT);
  const body = html`
    <p>
      <span class="strong">Filters:</span> ${filterLabels.join(' · ') || 'none'}.
      ${`Showing ${rows.length} of ${formatCount(ranking.foodIndexes.length, 'food')}.`}
    </p>
    <p class="muted small">${describeSubject(result)}</p>
    <table>
      <thead>
        <tr>
          <th class="number">Rank</th>
          <th>Food</th>
          <th class="number">${subject.kind === 'nutrient' ? 'Amount' : 'Score'}</th>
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
    basisText,
    foods: rows.map((row) => row.food),
    body,
  };
}
