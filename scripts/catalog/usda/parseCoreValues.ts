import { formatMeasureLabel } from './formatMeasureLabel';
import { NUTRIENT_IDS } from './nutrientIds';
import { parseRows } from './parseRows';
import type { UsdaFood } from './usdaFood';

/** The nutrient numbers of ABBREV.txt's value columns, in column order. */
const NUTRIENT_NUMBERS = [
  255, 208, 203, 204, 207, 205, 291, 269, 301, 303, 304, 305, 306, 307, 309, 312, 315, 317, 401,
  404, 405, 406, 410, 415, 417, 431, 432, 435, 421, 418, 318, 320, 319, 322, 321, 334, 337, 338,
  323, 328, 324, 430, 606, 645, 646, 601,
];

type AbbreviatedRow = Pick<UsdaFood, 'values' | 'measures'>;

/** Parses ABBREV.txt into values and measures by food number. */
export function parseCoreValues(bytes: Uint8Array): Map<string, AbbreviatedRow> {
  const rows = new Map<string, AbbreviatedRow>();
  parseRows(bytes, ([foodNumber, , ...fields]) => {
    const [firstGrams, firstText, secondGrams, secondText] = fields.slice(NUTRIENT_NUMBERS.length);
    rows.set(foodNumber, {
      values: parseValues(fields),
      measures: [...parseMeasure(firstText, firstGrams), ...parseMeasure(secondText, secondGrams)],
    });
  });
  return rows;
}

function parseValues(fields: readonly string[]): UsdaFood['values'] {
  const values: UsdaFood['values'] = new Map();
  NUTRIENT_NUMBERS.forEach((nutrientNumber, index) => {
    if (fields[index] === '') return;
    values.set(NUTRIENT_IDS[nutrientNumber], {
      amount: Number(fields[index]),
      origin: 'unrecorded',
      sampleCount: null,
    });
  });
  return values;
}

/** `text` is a quantity and a description, such as ".5 cup", or empty if there is no measure. */
function parseMeasure(text: string, grams: string): UsdaFood['measures'] {
  if (text === '') return [];
  const [quantity, ...words] = text.split(' ');
  return [{ label: formatMeasureLabel(Number(quantity), words.join(' ')), grams: Number(grams) }];
}
