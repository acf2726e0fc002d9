import { describePortion, hasBasis } from '@/lib/nutrition/basis';
import { describeDailyShare } from '@/lib/nutrition/dailyShare';
import {
  describeColumns,
  describeWithheldValue,
  formatRowShare,
} from '@/lib/nutrition/detail/describeTable';
import { listHighLimitedRows, listRichestRows } from '@/lib/nutrition/detail/highlights';
import { getParentId } from '@/lib/nutrition/detail/nutrientParents';
import {
  exceedsDryMatter,
  isMainRow,
  isUnmeasured,
  OVER_100_PERCENT_NOTE,
  type NutrientTable,
  type NutrientTableRow,
} from '@/lib/nutrition/detail/nutrientTable';
import { formatPortionWeight } from '@/lib/nutrition/detail/portion';
import { groupByCategory, type CategorySection } from '@/lib/nutrition/groupByCategory';
import { joinDetails } from '@/lib/nutrition/joinDetails';
import { isOwnFood, OWN_TABLE } from '@/lib/nutrition/own/ownTable';
import { formatQuantity } from '@/lib/nutrition/quantity';

import type { HandoutContent, IsRowIncluded } from './handout';
import { html, type Markup } from './markup';
import { renderBar } from './renderBar';
import { renderMarks } from './renderMarks';
import { renderNotes } from './renderNotes';

const TILE_NUTRIENT_IDS = ['energy', 'protein', 'carbohydrate', 'fat', 'fiber'];
const MAX_RICHEST_COUNT = 5;

function renderTile({ nutrient, portion }: NutrientTableRow): Markup {
  return html`<div class="tile">
    <div class="muted small">${nutrient.name}</div>
    <div class="figure">${formatQuantity(portion)}</div>
  </div>`;
}

function renderHighlight({ nutrient, portion, dailyShare }: NutrientTableRow): Markup {
  const bar = dailyShare && renderBar(Math.min(1, dailyShare.percent / 100), dailyShare.isCeiling);
  return html`<div class="highlight">
      <span>${nutrient.name}</span>
      <span class="number"
        ><span class="muted">${formatQuantity(portion)}</span>
        <span class="strong">${dailyShare && `· ${describeDailyShare(dailyShare)}`}</span></span
      >
    </div>
    ${bar}`;
}

function renderHighlights(title: string, rows: readonly NutrientTableRow[]): Markup | false {
  return (
    rows.length > 0 &&
    html`<section>
      <h2>${title}</h2>
      ${rows.map(renderHighlight)}
    </section>`
  );
}

function renderRow(row: NutrientTableRow): Markup {
  const { nutrient, per100g, dryMatter, portion } = row;
  const cells = row.withheld
    ? html`<td class="number strong">Withheld</td>
        <td class="muted small" colspan="3">${describeWithheldValue(row)}</td>`
    : html`<td class="number strong">${formatQuantity(portion)}</td>
        <td class="number">${formatRowShare(row)}</td>
        <td class="number muted">${formatQuantity(per100g)}</td>
        <td class="number muted">${formatQuantity(dryMatter)}</td>`;
  return html`<tr>
    <td>
      ${nutrient.name}${row.lowerBoundNote && html`<div class="muted small">${row.lowerBoundNote}</div>`}
    </td>
    ${cells}
  </tr>`;
}

function renderSection(
  { title, items }: CategorySection<NutrientTableRow>,
  portionWeight: string
): Markup {
  const headings = [`In ${portionWeight}`, 'Of your day', 'Per 100 g', 'Dry matter'];
  return html`<table class="category-table">
    <thead>
      <tr>
        <th class="category">${title}</th>
        ${headings.map((heading) => html`<th class="value-column">${heading}</th>`)}
      </tr>
    </thead>
    <tbody>
      ${items.map(renderRow)}
    </tbody>
  </table>`;
}

function listNotes(
  table: NutrientTable,
  includedRows: readonly NutrientTableRow[]
): (string | false)[] {
  const unmeasuredNames = table.rows
    .filter((row) => isMainRow(row) && isUnmeasured(row))
    .map((row) => row.nutrient.name);
  return [
    unmeasuredNames.length > 0 && `Not measured: ${unmeasuredNames.join('; ')}.`,
    describeColumns(table),
    !hasBasis(table.food, 'dry') && 'DMB unavailable: this food has no dry matter basis.',
    includedRows.some(exceedsDryMatter) && OVER_100_PERCENT_NOTE,
  ];
}

/** Leaves out single sugars, amino acids, fatty acids and rare vitamin forms. */
function listHandoutRows({ rows }: NutrientTable): NutrientTableRow[] {
  return rows.filter((row) => isMainRow(row) && !isUnmeasured(row));
}

function renderBody(table: NutrientTable, isIncluded: IsRowIncluded): Markup {
  const { food, portion } = table;
  const isRowIncluded = ({ nutrient: { id } }: NutrientTableRow): boolean =>
    isIncluded(getParentId(id) ?? id);
  const rows = listHandoutRows(table).filter(isRowIncluded);
  const tileRows = rows.filter((row) => row.portion && TILE_NUTRIENT_IDS.includes(row.nutrient.id));
  const sections = groupByCategory(rows, (row) => row.nutrient);
  return html`
    <p>${joinDetails([isOwnFood(food) && OWN_TABLE.shortName, food.name, food.localName])}</p>
    ${renderMarks(table.marks)}
    <div class="columns">${tileRows.map(renderTile)}</div>
    <div class="columns wide-gap">
      ${renderHighlights('Richest in', listRichestRows(table.rows.filter(isRowIncluded), MAX_RICHEST_COUNT))}
      ${renderHighlights('High in', listHighLimitedRows(table).filter(isRowIncluded))}
    </div>
    ${sections.map((section) => renderSection(section, formatPortionWeight(portion)))}
    ${renderNotes(listNotes(table, rows))}
  `;
}

export function createFoodHandoutContent(table: NutrientTable): HandoutContent {
  return {
    defaultTitle: table.food.title,
    basisText: `per ${describePortion(table.portion)}`,
    foods: [table.food],
    person: table.person,
    rows: listHandoutRows(table).map(({ nutrient, portion }) => ({
      id: nutrient.id,
      title: nutrient.name,
      value: portion ? formatQuantity(portion) : 'Withheld',
    })),
    renderBody: (isIncluded) => renderBody(table, isIncluded),
  };
}
