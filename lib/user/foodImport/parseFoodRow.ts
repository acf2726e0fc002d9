import { FOOD_GROUP_LABELS, FOOD_GROUPS, type FoodGroup, type Serving } from '@/lib/nutrition/food';
import { parseServingSize } from '@/lib/nutrition/own/label/parseServingSize';
import {
  foodNameSchema,
  type EnteredAmount,
  type EnteredAmounts,
} from '@/lib/nutrition/own/ownFood';
import { parseEnteredAmount } from '@/lib/nutrition/own/parseEnteredAmount';
import { formatEditableNumber, parseNumber, type NumberLocale } from '@/lib/nutrition/parseNumber';

import type { AmountColumn, Header } from './parseHeader';
import type { CsvRow } from './readCsvTable';

export interface FoodRow {
  line: number;
  name: string;
  /** The food's id, in a file that Pith exported. */
  foodId?: string;
  group?: FoodGroup;
  serving?: Serving;
  /** Per 100 g. */
  amounts: EnteredAmounts;
}

/** A fault of one row. `reason` is a sentence for the user. */
export class InvalidRowError extends Error {
  constructor(readonly reason: string) {
    super(`Invalid food row: ${reason}`);
  }
}

const MISSING_PATTERN = /^([-–—?]*|#?n\/?a|n\.a\.|null|nan)$/i;
/** Spreadsheets write small numbers as "1.2E-05". */
const EXPONENT_PATTERN = /^\d+([.,]\d+)?e[+-]?\d{1,2}$/i;
/** One less than an exported number has, since a conversion divides two rounded numbers. */
const CONVERTED_DIGITS = 5;
/** How far a label's kJ and kcal can differ. */
const REPEAT_TOLERANCE = 0.05;

/** Removes the apostrophe that keeps a spreadsheet from evaluating text. */
export function readField({ cells }: CsvRow, header: Header, fieldName: string): string {
  const cell = cells[header.fieldIndexes.get(fieldName) ?? -1] ?? '';
  return cell
    .replace(/^'(?=[=+\-@])/, '')
    .replace(/\s+/g, ' ')
    .normalize('NFC');
}

function expandExponent(cell: string, locale: NumberLocale): string {
  return EXPONENT_PATTERN.test(cell)
    ? formatEditableNumber(Number(cell.replace(',', '.')), locale)
    : cell;
}

function readAmount(
  row: CsvRow,
  column: AmountColumn,
  header: Header,
  locale: NumberLocale
): EnteredAmount | null {
  const cell = row.cells[column.index] ?? '';
  if (MISSING_PATTERN.test(cell)) return null;
  const { value, error } = parseEnteredAmount(expandExponent(cell, locale), column, locale);
  if (error !== undefined) throw new InvalidRowError(`${column.title}: ${error}`);
  if (value === 'trace' || !column.weightColumnName) return value;

  const grams = parseNumber(readField(row, header, column.weightColumnName), locale).value;
  if (!grams)
    throw new InvalidRowError(`${column.title} needs a weight in “${column.weightColumnName}”.`);
  return Number(((value * 100) / grams).toPrecision(CONVERTED_DIGITS));
}

function readAmounts(row: CsvRow, header: Header, locale: NumberLocale): EnteredAmounts {
  const amounts: EnteredAmounts = {};
  // An exported estimate would otherwise pass for a value from a label.
  const estimatedIds = readField(row, header, 'estimated').split(' ').filter(Boolean);
  for (const column of header.amountColumns) {
    const amount = readAmount(row, column, header, locale);
    if (amount === null || estimatedIds.includes(column.nutrient.id)) continue;
    const { id, name, unit } = column.nutrient;
    const firstAmount = (amounts[id] ??= amount);
    if (amount === 'trace' || firstAmount === 'trace') continue;
    if (
      Math.abs(amount - firstAmount) >
      firstAmount * REPEAT_TOLERANCE + (unit === 'kcal' ? 1 : 0)
    ) {
      throw new InvalidRowError(`${name} is in two columns, which disagree.`);
    }
  }
  if (Object.keys(amounts).length === 0) {
    throw new InvalidRowError(
      estimatedIds.length > 0
        ? 'It has only estimates, which are not imported.'
        : 'It has no amounts.'
    );
  }
  return amounts;
}

function readServing(row: CsvRow, header: Header, locale: NumberLocale): Serving | undefined {
  const text = expandExponent(readField(row, header, 'serving_g'), locale);
  if (MISSING_PATTERN.test(text)) return undefined;
  const { size } = parseServingSize(text, locale);
  if (!size?.grams) {
    const reason =
      parseNumber(text, locale).error ?? `“${text}” is not a serving’s weight in grams.`;
    throw new InvalidRowError(`serving_g: ${reason}`);
  }
  return { label: readField(row, header, 'serving') || size.label, grams: size.grams };
}

/** Throws `InvalidRowError` for a row that cannot be read. */
export function parseFoodRow(row: CsvRow, header: Header, locale: NumberLocale): FoodRow {
  if (row.hasQuoteError) {
    throw new InvalidRowError(
      'A quotation mark is not closed, so the lines after it may be unread too.'
    );
  }
  if (row.cells.slice(header.columnCount).some(Boolean)) {
    throw new InvalidRowError(
      'It has more cells than the header. Put quotes around a cell with a comma.'
    );
  }
  const name = foodNameSchema.safeParse(readField(row, header, 'name'));
  if (!name.success) throw new InvalidRowError(`name: ${name.error.issues[0].message}`);

  const [id, table, groupText] = ['id', 'table', 'group'].map((field) =>
    readField(row, header, field).toLowerCase()
  );
  return {
    line: row.line,
    name: name.data,
    foodId: table !== '' && id.startsWith(`${table}-`) ? id : undefined,
    group: FOOD_GROUPS.find((group) =>
      [group, FOOD_GROUP_LABELS[group].toLowerCase()].includes(groupText)
    ),
    serving: readServing(row, header, locale),
    amounts: readAmounts(row, header, locale),
  };
}
