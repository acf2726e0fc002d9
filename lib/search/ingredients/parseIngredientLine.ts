import { convertUnit, parseIngredient, unitsOfMeasure, type Ingredient } from 'parse-ingredient';

import { formatPlainNumber, SOURCE_DIGITS } from '@/lib/nutrition/numbers';
import { parseNumber, type NumberLocale } from '@/lib/nutrition/parseNumber';
import { convertTypedUnit } from '@/lib/nutrition/typedUnits';

import { extractAmount, type QueryAmount } from '../extractAmount';

/** Bullets, check boxes and the numbers of a numbered list. */
const LIST_MARKER = /^(?:[\s\-–—*+•·◦▪●○‣▢□☐✓✔\u200B\uFEFF]|\[[ x]?\]|\d+[.)](?=\s))+/;
const HEADING =
  /^#|^(ingredients?|재료)$|^(serves|makes|servings?|yields?)\b|^\d+ servings?$|^(\d+x ?)+$/i;
/** "2 x 400 g" */
const MULTIPACK = /^(\d+) ?[x×] ?([\d.]+) ?([a-z]+)/i;
/** The second of two equivalent amounts, as in "200g/7oz". */
const ALTERNATIVE_AMOUNT = /([a-z]) ?\/ ?([\d¼-¾][\d¼-¾./ ]*(?:fl ?oz|[a-z]+)(?: \d+ ?oz)?)/i;
const SPOON_QUALIFIER = /\b(heaped|heaping|rounded|scant|generous) /i;
/** What precedes the second part of an amount, as in "1 lb 4 oz" or "1 cup plus 2 tbsp". */
const AMOUNT_JOINER = /^(plus |and |\+ ?)?$/i;
const PACKAGE_NAME =
  /\b(cans?|tins?|jars?|bottles?|cartons?|bags?|box(es)?|pack(et|age)?s?|blocks?)\b/i;
/** "Juice of 1 lemon" or "1 lemon, juiced" */
const JUICED_FRUIT = /^(?:the )?juice (?:of|from) ([^,(]*[^,( ])|^([^,]+), juiced\b/i;
/** A stick of celery is a stalk in a recipe, but a 4 g strip in the sources. */
const CELERY_STALK = /\b(?:rib|stick)(s?) (?:of )?celery\b|\bcelery (?:rib|stick)(s?)\b/i;
/** A unit that follows its food, as in "garlic cloves, crushed". */
const TRAILING_UNIT = /^[^,(]+ ((?:clove|stalk|stick|rasher|slice|spear)s?) ?(?:[,(]|$)/i;
const SIZE_UNIT_IDS = ['small', 'medium', 'large'];

const TEASPOONS_BY_UNIT_ID = new Map([
  ['pinch', 1 / 16],
  ['dash', 1 / 8],
]);

export interface IngredientLine {
  /** Its `numberText` has a decimal point. Null if the line has no amount. */
  amount: QueryAmount | null;
  /** The rest of the line. */
  description: string;
  /** Sentences for the user on each reading that the line left open. */
  assumptions: string[];
}

export function removeListMarker(line: string): string {
  return line.replace(LIST_MARKER, '').replace(/\*+/g, '').replace(/\s+/g, ' ').trim();
}

function createAmount(count: number, unitId: string | null, unitText = unitId): QueryAmount {
  const formatCount = (value: number): string => formatPlainNumber(value, SOURCE_DIGITS);
  if (unitId === null || unitText === null) return { numberText: formatCount(count), unit: '' };
  if (unitId === 'dozen') return { numberText: formatCount(12 * count), unit: '' };

  const teaspoons = TEASPOONS_BY_UNIT_ID.get(unitId);
  if (teaspoons) return { numberText: formatCount(count * teaspoons), unit: 'tsp' };
  const millilitres = convertUnit(count, unitId, 'milliliter');
  if (millilitres !== null && convertTypedUnit(1, unitId, 'ml') === null) {
    return { numberText: formatCount(Math.round(millilitres)), unit: 'ml' };
  }
  // The line's own word is kept if the portion parser knows it. It does not know "T" or "lg".
  const unit = convertTypedUnit(1, unitText, unitId) === 1 ? unitText : unitId;
  return { numberText: formatCount(count), unit: unit.toLowerCase() };
}

/** Combines the leading amount, which is `count` of its unit, with any in the description. */
function readAmount(count: number, parsed: Ingredient, text: string): IngredientLine {
  const { unitOfMeasureID: unitId, unitOfMeasure, descriptionMeasurements = [] } = parsed;
  const unitType = unitId === null ? undefined : unitsOfMeasure[unitId].type;
  const size = descriptionMeasurements.find(
    (measurement) => measurement.unitType === 'mass' || measurement.unitType === 'volume'
  );
  const description = parsed.description.replace(size?.text ?? '', '');
  const line = { amount: createAmount(count, unitId, unitOfMeasure), description, assumptions: [] };
  if (!size?.unitOfMeasureID || size.quantity === null) {
    const trailingUnit = TRAILING_UNIT.exec(description)?.[1].toLowerCase();
    if (trailingUnit && (unitId === null || SIZE_UNIT_IDS.includes(unitId))) {
      const assumptions = unitId === null ? [] : ['Read as the usual size.'];
      return { amount: { ...line.amount, unit: trailingUnit }, description, assumptions };
    }
    // Search knows more units of single foods, such as a slice or a stalk.
    const item = unitId === null ? extractAmount(`${line.amount.numberText} ${description}`) : null;
    return item ? { ...line, amount: item.amount, description: item.foodText } : line;
  }

  const isJoined = AMOUNT_JOINER.test(parsed.description.slice(0, size.startIndex));
  if (unitId !== null && size.unitType === unitType && isJoined) {
    const total = count + (convertUnit(size.quantity, size.unitOfMeasureID, unitId) ?? 0);
    return { ...line, amount: createAmount(total, unitId, unitOfMeasure) };
  }
  if (unitType === 'mass' || size.unitType === unitType) return line;

  const isSizeOfEach =
    unitType !== 'volume' &&
    !/\btotal\b/i.test(text) &&
    (/\beach\b/i.test(text) ||
      PACKAGE_NAME.test(text) ||
      (unitId === null && size.startIndex <= 1));
  const isAmbiguous = count !== 1 && unitType !== 'volume' && !/\b(each|total)\b/i.test(text);
  return {
    amount: createAmount(
      size.quantity * (isSizeOfEach ? count : 1),
      size.unitOfMeasureID,
      size.unitOfMeasure
    ),
    description,
    assumptions: isAmbiguous ? [`Read as ${size.text} ${isSizeOfEach ? 'each' : 'in all'}.`] : [],
  };
}

/** Parses one line, which has no list marker. Returns null for a heading. */
export function parseIngredientLine(line: string, locale: NumberLocale): IngredientLine | null {
  const text = line
    .replace(/\d+([.,]\d+)+/g, (number) => String(parseNumber(number, locale).value ?? number))
    .replace(JUICED_FRUIT, '$1$2 juice')
    .replace(CELERY_STALK, 'celery stalk$1$2')
    .replace(MULTIPACK, '$1 ($2 $3 each)')
    .replace(ALTERNATIVE_AMOUNT, '$1 ($2)')
    .replace(/(\d)(g|kg|ml|oz|lb)\b/gi, '$1 $2')
    .replace(SPOON_QUALIFIER, '')
    .replace(/\blevel /i, '')
    .replace(/^(an? )?(?=pinch|dash\b)/i, '1 ');
  const [parsed] = parseIngredient(text, { descriptionMeasurements: true });
  if (!parsed || parsed.isGroupHeader || HEADING.test(text)) return null;

  const { quantity, quantity2, unitOfMeasureID } = parsed;
  // Search reads amounts in words ("half an onion") and Korean counters, and "2% milk" as a name.
  if (quantity === null || /^\d+ ?%|\d ?[가-힣]/.test(text)) {
    const { amount = null, foodText = text } = extractAmount(text) ?? {};
    return { amount, description: foodText, assumptions: [] };
  }

  const result = readAmount((quantity + (quantity2 ?? quantity)) / 2, parsed, text);
  const teaspoons = TEASPOONS_BY_UNIT_ID.get(unitOfMeasureID ?? '');
  const assumptions = [
    quantity2 !== null && `Read as the middle of ${quantity}–${quantity2}.`,
    teaspoons !== undefined && `A ${unitOfMeasureID} is read as 1/${1 / teaspoons} tsp.`,
    SPOON_QUALIFIER.test(line) && 'Read as a level measure.',
    PACKAGE_NAME.test(text) &&
      /\bdrained\b/i.test(text) &&
      'Check that this is the drained weight.',
    ...result.assumptions,
  ];
  return { ...result, assumptions: assumptions.filter((sentence) => sentence !== false) };
}
