import { hasShareOfEquivalents, type NutrientTable, type NutrientTableRow } from './nutrientTable';
import { describeDailyShare, explainDailyShares, formatDailyShare } from '../dailyShare';
import { formatQuantity } from '../quantity';

export const DRY_MATTER_NOTE =
  'Dry matter is the food without its water, so wet and dry foods compare fairly.';

const EQUIVALENTS_NOTE =
  '*This counts niacin equivalents, which include what the body makes from protein.';

/** Returns the source's figure and the reason, or null if the value is not withheld. */
export function describeWithheldValue({ withheld }: NutrientTableRow): string | null {
  if (!withheld) return null;
  return `The source gives ${formatQuantity(withheld.sourcePer100g)} per 100 g. ${withheld.reason}`;
}

export function formatRowShare(row: NutrientTableRow): string | null {
  if (!row.dailyShare) return null;
  return formatDailyShare(row.dailyShare) + (hasShareOfEquivalents(row) ? '*' : '');
}

/** Returns the row as a screen reader speaks it. */
export function describeTableRow(row: NutrientTableRow): string {
  const { nutrient, per100g, dryMatter, portion, dailyShare } = row;
  if (row.withheld) return `${nutrient.name}: withheld. ${describeWithheldValue(row)}`;
  const values = [
    `${formatQuantity(per100g)} per 100 g`,
    dryMatter && `${formatQuantity(dryMatter)} on dry matter`,
    `${formatQuantity(portion)} in the portion`,
    dailyShare && describeDailyShare(dailyShare),
  ];
  return `${nutrient.name}: ${values.filter(Boolean).join(', ')}`;
}

export function describeColumns({ person, rows }: NutrientTable): string {
  const shares = rows.map((row) => row.dailyShare);
  const notes = [
    DRY_MATTER_NOTE,
    explainDailyShares(person.targets, shares),
    rows.some(hasShareOfEquivalents) && EQUIVALENTS_NOTE,
  ];
  return notes.filter(Boolean).join(' ');
}
