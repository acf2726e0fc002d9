import {
  COMPARE_BASES,
  describeUnitOnBasis,
  WEIGHT_COLUMN_NAMES,
} from '@/lib/nutrition/compare/compareBasis';
import type { Nutrient } from '@/lib/nutrition/nutrient';
import { parseUnitSize } from '@/lib/nutrition/own/parseEnteredAmount';

import { InvalidImportError } from './importFormat';

export interface AmountColumn {
  index: number;
  title: string;
  nutrient: Nutrient;
  unit: string;
  /** The column with the grams of food that the amounts are for. Without one, they are per 100 g. */
  weightColumnName?: string;
}

export interface Header {
  columnCount: number;
  amountColumns: AmountColumn[];
  /** The indexes of the columns that are not nutrients, by their names in `FIELD_NAMES`. */
  fieldIndexes: Map<string, number>;
  ignoredTitles: string[];
}

const WEIGHT_COLUMNS = { ...WEIGHT_COLUMN_NAMES, serving: 'serving_g' };
/** The template's columns, and the others that the full-data export writes. */
// prettier-ignore
const FIELD_NAMES = [
  'name', 'serving', 'group', 'id', 'table', 'title', 'rank', 'score', 'ratio', 'partial_data',
  'at_least', 'estimated', 'cautions', ...Object.values(WEIGHT_COLUMNS),
];
/** A name and a unit, as in "Iron (mg)", "iron [mg]" or "iron_mg". */
const UNIT_PATTERNS = [/^(.+)[([]([^()[\]]*)[)\]]$/, /^(.+)[ _]([mµμu]?g|mcg|kcal|kj|iu)$/i];
const PER_100_G_PATTERN = /\s*(\/|per)\s*100\s*g$/i;

/** Ignores case, punctuation and a plural. */
function getTitleKey(title: string): string {
  return title
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, '')
    .replace(/s$/, '');
}

/** An id or name outranks a name without its brackets, and that a synonym. The first nutrient wins. */
function indexNutrients(nutrients: readonly Nutrient[]): Map<string, Nutrient> {
  const titleReaders: ((nutrient: Nutrient) => readonly string[])[] = [
    ({ id, name }) => [id, name],
    ({ name }) => [name.replace(/\(.*\)/, '')],
    ({ synonyms }) => synonyms,
  ];
  const entries = titleReaders.flatMap((listTitles) =>
    nutrients.flatMap((nutrient) =>
      listTitles(nutrient).map((title) => [getTitleKey(title), nutrient] as const)
    )
  );
  return new Map(entries.reverse());
}

/** Splits text such as "mg per serving" into the unit and the column that gives the weight. */
function parseUnitText(
  text: string,
  nutrient: Nutrient
): Pick<AmountColumn, 'unit' | 'weightColumnName'> {
  const [unit] = text.split(' ');
  const basis = COMPARE_BASES.find(
    (other) => describeUnitOnBasis(unit, other).toLowerCase() === text.toLowerCase()
  );
  if (!basis) return { unit: text.replace(PER_100_G_PATTERN, '') || nutrient.unit };
  return {
    unit: basis === 'dry' && unit === '%' ? 'g' : unit,
    weightColumnName: WEIGHT_COLUMNS[basis],
  };
}

function parseAmountColumn(
  title: string,
  index: number,
  nutrientsByKey: Map<string, Nutrient>
): AmountColumn | null {
  const text = title.normalize('NFKC').replace(/\s+/g, ' ').replace(PER_100_G_PATTERN, '');
  const readings = [
    [text, ''],
    ...UNIT_PATTERNS.map((pattern) => pattern.exec(text)?.slice(1) ?? []),
  ];
  for (const [name = '', unitText] of readings) {
    const nutrient = nutrientsByKey.get(getTitleKey(name));
    if (!nutrient) continue;
    const column = { index, title, nutrient, ...parseUnitText(unitText.trim(), nutrient) };
    const { error } = parseUnitSize(column.unit, column);
    if (error) throw new InvalidImportError(`Column “${title}”: ${error}`);
    return column;
  }
  return null;
}

/** Throws `InvalidImportError` if no column is a nutrient, or one has a wrong unit or is ambiguous. */
export function parseHeader(titles: readonly string[], nutrients: readonly Nutrient[]): Header {
  const nutrientsByKey = indexNutrients(nutrients);
  const header: Header = {
    columnCount: 0,
    amountColumns: [],
    fieldIndexes: new Map(),
    ignoredTitles: [],
  };
  titles.forEach((title, index) => {
    if (title === '') return;
    header.columnCount = index + 1;
    const fieldName = FIELD_NAMES.find((name) => getTitleKey(name) === getTitleKey(title));
    if (fieldName) {
      if (header.fieldIndexes.has(fieldName))
        throw new InvalidImportError(`It has two “${fieldName}” columns.`);
      header.fieldIndexes.set(fieldName, index);
      return;
    }
    const column = parseAmountColumn(title, index, nutrientsByKey);
    if (column) header.amountColumns.push(column);
    else header.ignoredTitles.push(title);
  });
  if (header.amountColumns.length === 0) {
    throw new InvalidImportError(
      'None of its columns is a nutrient, such as “protein” or “Iron (mg)”.'
    );
  }
  // Of two columns for one nutrient, the one that needs no conversion is read first.
  const countConversions = ({ unit, nutrient, weightColumnName }: AmountColumn): number =>
    Number(unit.toLowerCase() !== nutrient.unit) + Number(weightColumnName !== undefined);
  header.amountColumns.sort((first, second) => countConversions(first) - countConversions(second));
  return header;
}
