import { getTargetFraction, isMaximum, listGaps, type BalanceRow } from './balance';
import type { GapSuggestion } from './fillGaps';
import type { RecipeScope } from './recipe';
import type { RecipeBalance } from './recipeBalance';
import { formatDailyShare, type DailyShare } from '../dailyShare';
import { formatCount } from '../numbers';
import type { Nutrient } from '../nutrient';
import { joinNames, uncapitalizeName } from '../nutrientNames';
import { getMaximumName } from '../person/excesses';
import type { Person } from '../person/person';
import {
  createEnergyQuantity,
  createQuantity,
  formatQuantity,
  formatQuantityPair,
  MISSING_VALUE_TEXT,
} from '../quantity';
import type { EnergyUnit } from '../units';

const NO_BREAK_SPACE = '\u00A0';

export const SCOPE_LABELS: Record<RecipeScope, string> = { meal: 'A meal', day: 'A whole day' };

export interface BalanceSection {
  title: string;
  rows: readonly BalanceRow[];
}

/** Groups `rows` by outcome. An upper level appears only if it is passed. */
export function groupBalanceRows(
  rows: readonly BalanceRow[]
): Record<'gaps' | 'limits' | 'met' | 'unknown' | 'references', BalanceSection> {
  const createSection = (
    title: string,
    isIncluded: (row: BalanceRow) => boolean
  ): BalanceSection => ({
    title,
    rows: rows.filter(isIncluded),
  });
  return {
    gaps: { title: 'Lacking', rows: listGaps(rows) },
    limits: createSection('Limits', ({ kind, status }) => kind === 'ceiling' || status === 'over'),
    met: createSection('Met', ({ kind, status }) => kind === 'goal' && status === 'met'),
    unknown: createSection(
      'Not known',
      ({ kind, status }) => kind === 'goal' && status === 'unknown'
    ),
    references: createSection('For reference', ({ kind }) => kind === 'reference'),
  };
}

/** Returns texts such as "Meets 12 of 25 targets" and, if any is unknown, "3 more not known". */
export function summarizeBalance(rows: readonly BalanceRow[]): string[] {
  const { gaps, met, unknown } = groupBalanceRows(rows);
  const knownCount = met.rows.length + gaps.rows.length;
  if (knownCount === 0) return ['No target can be checked'];
  const summary = `Meets ${met.rows.length} of ${formatCount(knownCount, 'target')}`;
  return unknown.rows.length > 0 ? [summary, `${unknown.rows.length} more not known`] : [summary];
}

export function describeScope(scope: RecipeScope, { targets }: Person): string {
  const day = `A day is measured by ${targets.description}`;
  return scope === 'meal' ? `${day}, and a meal is a third of it.` : `${day}.`;
}

/** Drops any qualifier, which would make a sentence or a narrow column hard to read. */
function getPlainName({ name }: Nutrient): string {
  return name.replace(/ \(.*\)$/, '');
}

export function getRowName({ nutrient, kind }: BalanceRow): string {
  return kind === 'upper-level'
    ? `${getMaximumName(nutrient)}, upper level`
    : getPlainName(nutrient);
}

function getRowShare(row: BalanceRow): DailyShare {
  const percent = 100 * getTargetFraction(row);
  return {
    // A missed target must not be rounded up to 100%.
    percent: row.status === 'lacking' ? Math.min(99, percent) : percent,
    isCeiling: isMaximum(row),
    isLowerBound: row.isLowerBound,
  };
}

export function formatRowPercent(row: BalanceRow): string {
  return row.amount === null ? MISSING_VALUE_TEXT : formatDailyShare(getRowShare(row));
}

/** Returns text such as "1.2 of 6 mg" or "at least 1.2 of 6 mg". */
export function describeRowAmount(row: BalanceRow, energyUnit: EnergyUnit): string {
  const { nutrient, amount, isLowerBound, isEstimated } = row;
  if (amount === null) return 'Not measured';
  return formatQuantityPair(
    { ...createQuantity(amount, nutrient, 'serving', energyUnit), isLowerBound, isEstimated },
    createQuantity(row.targetAmount, nutrient, 'serving', energyUnit),
    ' of '
  );
}

/** Returns text such as "Adds 245 mg calcium, 6.4 mg iron and 4.3 g fiber". */
export function describeAdditions({ additions }: GapSuggestion, energyUnit: EnergyUnit): string {
  const texts = additions.map(({ nutrient, amount }) => {
    const quantity = createQuantity(amount, nutrient, 'serving', energyUnit);
    const amountText = formatQuantity({ ...quantity, significantDigits: 2 }).replace(
      ' ',
      NO_BREAK_SPACE
    );
    return `${amountText} ${uncapitalizeName(getPlainName(nutrient))}`;
  });
  return `Adds ${joinNames(texts, 'and')}`;
}

/** Names the limits that suggestions add little to, in a sentence for each reason. */
function describeExhaustedLimits(rows: readonly BalanceRow[]): string[] {
  const joinRowNames = (isIncluded: (row: BalanceRow) => boolean): string =>
    joinNames([...new Set(rows.filter(isIncluded).map((row) => getPlainName(row.nutrient)))], 'or');
  const passedNames = joinRowNames(({ status }) => status === 'over');
  const unknownNames = joinRowNames(
    ({ kind, status }) => kind === 'ceiling' && status === 'unknown'
  );
  return [
    passedNames && `They add little ${passedNames}, as there is too much already.`,
    unknownNames && `They are low in ${unknownNames}, as the total is not known.`,
  ];
}

/** Returns text such as "Closes 23% of what is lacking for 41 kcal". */
export function describeClosedShare(
  { closedFraction, servingKcal }: GapSuggestion,
  energyUnit: EnergyUnit
): string {
  const percentText = formatDailyShare({
    percent: 100 * closedFraction,
    isCeiling: false,
    isLowerBound: false,
  });
  const energyText = formatQuantity(createEnergyQuantity(Math.round(servingKcal), energyUnit));
  return `Closes ${percentText} of what is lacking for ${energyText}`;
}

/** Says how the suggestions were chosen, or why there are none. */
export function describeSuggestions({ recipe, rows, suggestions }: RecipeBalance): string {
  if (listGaps(rows).length === 0) return 'Nothing that is measured is lacking.';
  if (suggestions.length === 0) {
    return 'No everyday food adds what is lacking and is known to stay within the limits.';
  }
  const sentences = [
    'Everyday foods that add the most of what is lacking for their energy.',
    recipe.servingCount !== 1 && `Amounts are for each of the ${recipe.servingCount} servings.`,
    ...describeExhaustedLimits(rows),
  ];
  return sentences.filter(Boolean).join(' ');
}
