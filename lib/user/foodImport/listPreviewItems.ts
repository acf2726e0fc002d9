import { describeServing } from '@/lib/nutrition/basis';
import { formatCount, formatInteger } from '@/lib/nutrition/numbers';
import type { Nutrient } from '@/lib/nutrition/nutrient';
import { getShortName } from '@/lib/nutrition/nutrientNames';
import { describeEnergyMismatch } from '@/lib/nutrition/own/describeEnergyMismatch';
import { createQuantity, formatQuantity } from '@/lib/nutrition/quantity';
import type { EnergyUnit } from '@/lib/nutrition/units';

import type { FoodFile } from './parseFoodCsv';
import type { PlannedRow } from './planImport';

export type PreviewItem =
  | { type: 'heading'; title: string }
  | {
      type: 'row';
      line: number;
      name: string;
      detail?: string;
      error?: string;
      warning?: string | null;
    };

const MAX_LISTED_AMOUNTS = 4;

const STATUS_TITLES: [PlannedRow['status'], (count: number) => string][] = [
  ['updated', (count) => `${formatCount(count, 'food')} to update`],
  ['new', (count) => formatCount(count, 'new food')],
  ['unchanged', (count) => `${formatInteger(count)} already in My foods`],
];

function describeRow(
  { row, record }: PlannedRow,
  nutrients: readonly Nutrient[],
  energyUnit: EnergyUnit
): string {
  const givenNutrients = nutrients.filter(({ id }) => id in row.amounts);
  const texts = givenNutrients.slice(0, MAX_LISTED_AMOUNTS).map((nutrient) => {
    const amount = row.amounts[nutrient.id];
    const quantity = createQuantity(
      amount === 'trace' ? 0 : amount,
      nutrient,
      'eaten',
      energyUnit,
      amount === 'trace'
    );
    return `${getShortName(nutrient)} ${formatQuantity(quantity)}`;
  });
  if (givenNutrients.length > texts.length)
    texts.push(`${givenNutrients.length - texts.length} more`);
  if (record?.serving) texts.push(`Serving ${describeServing(record.serving)}`);
  return texts.join(' · ');
}

function addHeading(title: string, items: PreviewItem[]): PreviewItem[] {
  return items.length === 0 ? [] : [{ type: 'heading', title }, ...items];
}

/** Lists the rows with errors, then the others by what importing does with them. */
export function listPreviewItems(
  { errors }: FoodFile,
  plan: readonly PlannedRow[],
  nutrients: readonly Nutrient[],
  energyUnit: EnergyUnit
): PreviewItem[] {
  const errorItems = errors.map(({ line, name, message }): PreviewItem => ({
    type: 'row',
    line,
    name,
    error: message,
  }));
  const plannedItems = STATUS_TITLES.flatMap(([status, formatTitle]) => {
    const items = plan
      .filter((planned) => planned.status === status)
      .map((planned): PreviewItem => ({
        type: 'row',
        line: planned.row.line,
        name: (planned.record ?? planned.row).name,
        detail: describeRow(planned, nutrients, energyUnit),
        warning: planned.row.foodId
          ? null
          : describeEnergyMismatch(planned.row.amounts, energyUnit),
      }));
    return addHeading(formatTitle(items.length), items);
  });
  return [
    ...addHeading(`${formatCount(errors.length, 'row')} left out`, errorItems),
    ...plannedItems,
  ];
}
