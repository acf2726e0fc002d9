import { describePortion, hasBasis } from '@/lib/nutrition/basis';
import { formatDailyValuePercent } from '@/lib/nutrition/dailyValues';
import {
  exceedsDryMatter,
  OVER_100_PERCENT_NOTE,
  type NutrientTableRow,
} from '@/lib/nutrition/detail/nutrientTable';
import { FOOD_GROUP_LABELS, type Food, type Serving } from '@/lib/nutrition/food';
import { groupByCategory, type CategorySection } from '@/lib/nutrition/groupByCategory';
import { formatQuantity } from '@/lib/nutrition/quantity';

import type { HandoutContent } from './handout';
import { html, type Markup } from './markup';

function renderRow(row: NutrientTableRow): Markup {
  const { nutrient, per100g, dryMatter, portion, dailyValuePercent } = row;
  return html`<tr>
    <td>${nutrient.name}</td>
    <td class="number">${formatQuantity(per100g)}</td>
    <td class="number">${formatQuantity(dryMatter)}</td>
    <td class="number strong">${formatQuantity(portion)}</td>
    <td class="number">
      ${dailyValuePercent !== null && formatDailyValuePercent(dailyValuePercent)}
    </td>
  </tr>`;
}

function renderSection({ title, items }: CategorySection<NutrientTableRow>): Markup {
  const measuredRows = items.filter((row) => row.per100g !== null);
  const unmeasuredNames = items.filter((row) => !row.per100g).map((row) => row.nutrient.name);
  const headings = ['Per 100 g', 'Dry matter', 'Portion', '%DV in portion'];
  return html`<table>
      <thead>
        <tr>
          <th>${title}</th>
          ${headings.map((heading) => html`<th class="value-column">${heading}</th>`)}
        </tr>
      </thead>
      <tbody>
        ${measuredRows.map(renderRow)}
      </tbody>
    </table>
    ${
      unmeasuredNames.length > 0 &&
      html`<p class="muted small">Not measured: ${unmeasuredNames.join('; ')}.</p>`
    }`;
}

/** Leaves out single sugars, amino acids, fatty acids and rare vitamin forms. */
function isMainNutrient({ nutrient, dailyValuePercent }: NutrientTableRow): boolean {
  const { id, isCompareCore, derivation } = nutrient;
  return isCompareCore || derivation !== null || dailyValuePercent !== null || id === 'water';
}

export function createFoodHandoutContent(
  food: Food,
  portion: Serving,
  rows: readonly NutrientTableRow[]
): HandoutContent {
  const facts = [
    food.localName,
    FOOD_GROUP_LABELS[food.group],
    `Portion: ${describePortion(portion)}`,
    'Main nutrients',
    !hasBasis(food, 'dry') && 'DMB unavailable',
  ].filter(Boolean);
  const body = html`
    <p class="strong">${facts.join(' · ')}</p>
    ${rows.some(exceedsDryMatter) && html`<p class="muted small">${OVER_100_PERCENT_NOTE}</p>`}
    ${groupByCategory(rows.filter(isMainNutrient), (row) => row.nutrient).map(renderSection)}
  `;
  return {
    defaultTitle: food.name,
    basisText: 'per 100 g, dry matter and portion',
    foods: [food],
    body,
  };
}
