import { explainDailyShares } from '@/lib/nutrition/dailyShare';
import { DRY_MATTER_NOTE } from '@/lib/nutrition/detail/describeTable';
import { joinDetails } from '@/lib/nutrition/joinDetails';
import { formatCount } from '@/lib/nutrition/numbers';
import { describeExclusions } from '@/lib/nutrition/person/diets';
import { formatQuantity } from '@/lib/nutrition/quantity';
import { describeLeadingTie } from '@/lib/nutrition/ranking/describeLeadingTie';
import { listTopRows, type RankedRow } from '@/lib/nutrition/ranking/rankedRow';
import type { RankingResult } from '@/lib/nutrition/ranking/rankingResult';
import { shortenQuantity } from '@/lib/nutrition/shortenQuantity';

import type { HandoutContent } from './handout';
import { html, type Markup } from './markup';
import { listRankingColumns, type RankingColumn } from './rankingColumns';
import { renderNotes } from './renderNotes';

const MAX_ROW_COUNT = 25;
/** The rank and the food, which every table repeats. */
const KEY_COLUMN_COUNT = 2;
/** Further columns continue in another table. */
const MAX_DATA_COLUMN_COUNT = 6;

function renderTable(columns: readonly RankingColumn[], rows: readonly RankedRow[]): Markup {
  const headings = columns.map(
    ({ title, subtitle = '', className = '' }) =>
      html`<th class="${className}">
        ${title}
        <div class="subheading">${subtitle}</div>
      </th>`
  );
  const renderRow = (row: RankedRow): Markup =>
    html`<tr>
      ${columns.map(({ className = '', renderCell }) => html`<td class="${className}">${renderCell(row)}</td>`)}
    </tr>`;
  return html`<table>
    <thead>
      <tr>
        ${headings}
      </tr>
    </thead>
    <tbody>
      ${rows.map(renderRow)}
    </tbody>
  </table>`;
}

function renderTables(columns: readonly RankingColumn[], rows: readonly RankedRow[]): Markup[] {
  const keyColumns = columns.slice(0, KEY_COLUMN_COUNT);
  const tables: Markup[] = [];
  for (let start = KEY_COLUMN_COUNT; start < columns.length; start += MAX_DATA_COLUMN_COUNT) {
    tables.push(
      renderTable([...keyColumns, ...columns.slice(start, start + MAX_DATA_COLUMN_COUNT)], rows)
    );
  }
  return tables;
}

function describeTie({ ranking }: RankingResult): string | null {
  if (ranking.firstPosition > 0)
    return `${describeLeadingTie(ranking)}. They rank first and are not listed.`;
  if (ranking.leadingTieCount > MAX_ROW_COUNT)
    return `${describeLeadingTie(ranking)}, so those listed are only some of them.`;
  return null;
}

function describeSelection({ ranking }: RankingResult, rowCount: number, topCount: number): string {
  const countText = `Showing ${rowCount} of ${formatCount(ranking.rowCount, 'food')}`;
  return rowCount < topCount
    ? `${countText}, chosen from ${topCount} at the top.`
    : `${countText}.`;
}

function listNotes(
  { subject, ranking, context }: RankingResult,
  rows: readonly RankedRow[]
): (string | false)[] {
  const shares = rows.map((row) => ranking.metric.getServingShare?.(row.food.index) ?? null);
  return [
    explainDailyShares(context.person.targets, shares),
    subject.basis === 'dry' && DRY_MATTER_NOTE,
    rows.some((row) => row.isPartial) &&
      'Partial data: a value that the score needs is not measured.',
    subject.method.join(' '),
  ];
}

function renderBody(result: RankingResult, rows: readonly RankedRow[], topCount: number): Markup {
  const { subject, ranking, activeFilters, context } = result;
  const filterTexts = [
    ...activeFilters.map((filter) => filter.label),
    describeExclusions(context.person.excludedIngredients),
    ranking.restrictedCount > 0 && 'Without the foods hidden for you',
  ];
  const filterText = joinDetails(filterTexts) || 'none';
  const cautions = [describeTie(result), ranking.caution];
  return html`
    <p>${subject.summary}</p>
    <p class="muted small">
      Filters: ${filterText}. ${describeSelection(result, rows.length, topCount)}
    </p>
    ${cautions.map((text) => text && html`<p class="strong">${text}</p>`)}
    ${renderTables(listRankingColumns(result), rows)} ${renderNotes(listNotes(result, rows))}
  `;
}

/** `result` has at least one row. */
export function createRankingHandoutContent(result: RankingResult): HandoutContent {
  const { ranking, subject, view, context, excludedIngredients } = result;
  const topRows = listTopRows(ranking, MAX_ROW_COUNT);
  return {
    defaultTitle: `${subject.name}, ${view.order === 'desc' ? 'highest' : 'lowest'} first`,
    basisText: subject.basisText,
    foods: topRows.map((row) => row.food),
    person: { ...context.person, excludedIngredients },
    rows: topRows.map(({ food, quantity }) => ({
      id: food.id,
      title: food.title,
      detail: food.subtitle,
      value: formatQuantity(shortenQuantity(quantity)),
    })),
    renderBody(isIncluded) {
      const rows = topRows.filter((row) => isIncluded(row.food.id));
      return renderBody(result, rows, topRows.length);
    },
  };
}
