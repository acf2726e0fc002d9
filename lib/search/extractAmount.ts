/** An amount as typed in a query. */
export interface QueryAmount {
  /** A decimal or a fraction, such as "1 1/2". */
  numberText: string;
  /** Empty for a count of the food itself, as in "2 eggs". */
  unit: string;
}

const NUMBERS_BY_WORD = new Map(
  Object.entries({
    a: '1',
    an: '1',
    one: '1',
    two: '2',
    three: '3',
    four: '4',
    five: '5',
    six: '6',
    seven: '7',
    eight: '8',
    nine: '9',
    ten: '10',
    twelve: '12',
    dozen: '12',
    half: '1/2',
    quarter: '1/4',
    한: '1',
    두: '2',
    세: '3',
    반: '1/2',
  })
);
const UNITS_BY_KOREAN_COUNTER = new Map(
  Object.entries({
    개: '',
    알: '',
    마리: '',
    컵: 'cup',
    잔: 'cup',
    공기: 'bowl',
    그릇: 'bowl',
    조각: 'slice',
    장: 'slice',
    큰술: 'tbsp',
    작은술: 'tsp',
    인분: 'serving',
    그램: 'g',
  })
);
const ENGLISH_UNITS =
  `g gm gr gram gramme kg kilo kilogram oz ounce lb pound ml milliliter millilitre
  l liter litre tsp teaspoon tbsp tbs tablespoon cup pint glass mug bowl plate can tin bottle shot scoop
  slice piece serving portion handful clove stalk stick strip rasher fillet spear ear head link bar
  square container packet pat wedge small medium large jumbo`.split(/\s+/);

const NUMERAL = String.raw`(?:\d+ )?\d[/\u2044]\d(?!\d)|(?:\d+ ?)?[\u00bc-\u00be\u2150-\u215e]|\d*[.,]?\d+`;
const NUMBER = `${NUMERAL}|(?:${[...NUMBERS_BY_WORD.keys()].join('|')})(?![a-z])`;
const UNIT = String.raw`(?:fl\.? ?oz|fluid ounce|extra large|${[...ENGLISH_UNITS, ...UNITS_BY_KOREAN_COUNTER.keys()].join('|')})(?:e?s)?`;
const ARTICLE = '(?:an? )?';

const LEADING_AMOUNT = new RegExp(
  String.raw`^${ARTICLE}(${NUMBER})(?: ?x)?(?:[ -]?(?:of )?${ARTICLE}(${UNIT})\.?)? (?:of )?${ARTICLE}(?!%|per ?cent)(.+)$`
);
const LEADING_UNIT = new RegExp(`^(${UNIT}) of (.+)$`);
const LEADING_SPOON = /^(tbsp|tsp|tablespoon|teaspoon) (.+)$/;
const TRAILING_AMOUNT = new RegExp(
  String.raw`^(.+?)[ ,(]+(?:per |x ?)?(${NUMBER}) ?(${UNIT})\.?\)?$`
);
const INNER_AMOUNT = new RegExp(String.raw`^(\D+?)[ ,(]*(${NUMERAL}) ?(${UNIT})\.?\)?([ ,].+)?$`);
const TRAILING_COUNT = /^(.+) x ?(\d+)$/;

function createAmount(number: string, unit = ''): QueryAmount {
  return {
    numberText: NUMBERS_BY_WORD.get(number) ?? number,
    unit: UNITS_BY_KOREAN_COUNTER.get(unit) ?? unit.replace(/^fl\.? ?oz/, 'fl oz'),
  };
}

/** Splits "1 cup milk", "half an avocado" or "cola 12 oz". Returns null if `query` has no amount. */
export function extractAmount(query: string): { amount: QueryAmount; foodText: string } | null {
  const text = query.toLowerCase().replace(/\s+/g, ' ');
  let match = TRAILING_AMOUNT.exec(text) ?? TRAILING_COUNT.exec(text);
  if (match) return { amount: createAmount(match[2], match[3]), foodText: match[1] };
  match = LEADING_AMOUNT.exec(text);
  if (match) return { amount: createAmount(match[1], match[2]), foodText: match[3] };
  match = INNER_AMOUNT.exec(text);
  if (match)
    return { amount: createAmount(match[2], match[3]), foodText: match[1] + (match[4] ?? '') };
  match = LEADING_UNIT.exec(text) ?? LEADING_SPOON.exec(text);
  return match && { amount: createAmount('1', match[1]), foodText: match[2] };
}

export function formatAmount({ numberText, unit }: QueryAmount): string {
  const isPlural = /^(1\d|[2-9])(?![/⁄])/.test(numberText);
  return `${numberText} ${unit || (isPlural ? 'pieces' : 'piece')}`;
}
