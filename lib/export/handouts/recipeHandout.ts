import { describePortion, describeServing } from '@/lib/nutrition/basis';
import { formatPortionWeight } from '@/lib/nutrition/detail/portion';
import { listRestrictionMarks } from '@/lib/nutrition/person/restrictions';
import { getTargetFraction, type BalanceRow } from '@/lib/nutrition/recipes/balance';
import {
  describeAdditions,
  describeClosedShare,
  describeRowAmount,
  describeScope,
  describeSuggestions,
  formatRowPercent,
  getRowName,
  groupBalanceRows,
  SCOPE_LABELS,
  summarizeBalance,
  type BalanceSection,
} from '@/lib/nutrition/recipes/describeBalance';
import { describeYield } from '@/lib/nutrition/recipes/describeYield';
import type { GapSuggestion } from '@/lib/nutrition/recipes/fillGaps';
import { getIngredientPortion } from '@/lib/nutrition/recipes/recipe';
import type { RecipeBalance } from '@/lib/nutrition/recipes/recipeBalance';
import { COOKING_LOSS_NOTE } from '@/lib/nutrition/recipes/recipeFood';
import type { EnergyUnit } from '@/lib/nutrition/units';

import type { HandoutContent, IsRowIncluded } from './handout';
import { html, type Markup } from './markup';
import { renderBar } from './renderBar';
import { renderMarks } from './renderMarks';
import { renderNotes } from './renderNotes';

function renderIngredients({ recipe, foods }: RecipeBalance): Markup {
  const rows = foods.map(
    ({ title, subtitle }, index) =>
      html`<tr>
        <td><span class="strong">${title}</span> <span class="muted">${subtitle}</span></td>
        <td class="number">${describePortion(getIngredientPortion(recipe.ingredients[index]))}</td>
      </tr>`
  );
  return html`<h2>Ingredients</h2>
    <table>
      ${rows}
    </table>`;
}

function renderBalanceRow(row: BalanceRow, energyUnit: EnergyUnit): Markup {
  return html`<div>
    <div class="highlight">
      <span>${getRowName(row)}</span><span class="number strong">${formatRowPercent(row)}</span>
    </div>
    ${renderBar(Math.min(1, getTargetFraction(row)), row.status === 'over')}
    <div class="muted small">
      ${describeRowAmount(row, energyUnit)}${row.note && `. ${row.note}`}
    </div>
  </div>`;
}

function renderSection({ title, rows }: BalanceSection, energyUnit: EnergyUnit): Markup | false {
  return (
    rows.length > 0 &&
    html`<section>
      <h2>${title}</h2>
      <div class="bar-grid">${rows.map((row) => renderBalanceRow(row, energyUnit))}</div>
    </section>`
  );
}

function renderSuggestion(suggestion: GapSuggestion, energyUnit: EnergyUnit): Markup {
  const { title, subtitle, serving } = suggestion.food;
  return html`<tr>
    <td>
      <span class="strong">${title}</span>, ${describeServing(serving)}
      <div class="muted small">${subtitle}</div>
    </td>
    <td>
      ${describeAdditions(suggestion, energyUnit)}
      <div class="muted small">${describeClosedShare(suggestion, energyUnit)}</div>
    </td>
  </tr>`;
}

function renderBody(
  balance: RecipeBalance,
  energyUnit: EnergyUnit,
  isIncluded: IsRowIncluded
): Markup {
  const { recipe, profile, person, rows } = balance;
  const suggestions = balance.suggestions.filter(({ food }) => isIncluded(food.id));
  return html`
    <p>
      ${describeYield(balance, energyUnit)}
      <span class="strong">${summarizeBalance(rows).join(', with ')}.</span>
    </p>
    ${renderMarks(listRestrictionMarks(profile, person))} ${renderIngredients(balance)}
    ${Object.values(groupBalanceRows(rows)).map((section) => renderSection(section, energyUnit))}
    ${
      suggestions.length > 0 &&
      html`<section>
        <h2>Fill the gaps</h2>
        <p class="muted">${describeSuggestions(balance)}</p>
        <table>
          ${suggestions.map((suggestion) => renderSuggestion(suggestion, energyUnit))}
        </table>
      </section>`
    }
    ${renderNotes([describeScope(recipe.scope, person), COOKING_LOSS_NOTE])}
  `;
}

/** The rows that the user can leave out are the suggestions. */
export function createRecipeHandoutContent(
  name: string,
  balance: RecipeBalance,
  energyUnit: EnergyUnit
): HandoutContent {
  const { recipe, profile, foods, person, suggestions } = balance;
  const scopeText = SCOPE_LABELS[recipe.scope].toLowerCase();
  return {
    defaultTitle: name,
    basisText: `one serving (${formatPortionWeight(profile.serving)}) as ${scopeText}`,
    fileNameParts: ['recipe', name],
    foods: [...foods, ...suggestions.map(({ food }) => food)],
    person,
    rows: suggestions.map((suggestion) => ({
      id: suggestion.food.id,
      title: suggestion.food.title,
      detail: describeAdditions(suggestion, energyUnit),
    })),
    renderBody: (isIncluded) => renderBody(balance, energyUnit, isIncluded),
  };
}
