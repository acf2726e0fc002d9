import type { NutrientTable, NutrientTableRow } from './nutrientTable';
import { describeDailyShare, describeTargets } from '../dailyShare';
import { formatQuantity } from '../quantity';

export const DRY_MATTER_NOTE =
  'Dry matter is the food without its water, so wet and dry foods compare fairly.';

/** Returns the source's figure and the reason, or null if the value is not withheld. */
export function describeWithheldValue({ withheld }: NutrientTableRow): string | null {
  if (!withheld) return null;
  return `The source gives ${formatQuantity(withheld.sourcePer100g)} per 100 g. ${withheld.reason}`;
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

export function describeColumns({ targets }: NutrientTable): string {
  return `${DRY_MATTER_NOTE} ${describeTargets(targets)}`;
}
