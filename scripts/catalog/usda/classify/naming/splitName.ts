/** Rewrites of a whole name, applied in order. They drop notes and unify USDA's spellings. */
const NAME_REWRITES: readonly (readonly [RegExp, string])[] = [
  [/\s+/g, ' '],
  [/ ?\((includes?|may |formerly)[^)]*\)/gi, ''],
  [/assorted brands including [^,]*,/i, ''],
  [/USDA Commodity( Food)?,?( Bakery,)?/, ''],
  [/variety meats and by-products,?/, ''],
  [/\b(broilers? or fryers|broiler|all classes|imported),/gi, ''],
  [/,? from whole( bird)?(?=,)/i, ''],
  [/^Cabbage, chinese \((.*?)\)/, 'Cabbage, $1'],
  [/, all \(gin, rum, vodka, whiskey\)/, ', all,'],
  [/\bWEND'YS/, "WENDY'S"],
  [/\bP REGO/, 'PREGO'],
  [/MARS SNACKFOOD US|M&M MARS/, 'MARS'],
  [/THE COCA-COLA company/i, 'COCA-COLA'],
  [/Flavored with Meat/, 'Meat-Flavored'],
  [/boiled\. drained/, 'boiled, drained'],
  [/boiled, drained, or baked/, 'boiled or baked'],
  [/ham -- water added/, 'ham, water added'],
  [/pan-broil$/, 'pan-broiled'],
  [/^(Fruit cocktail|Fruit salad|Carambola),? \([^)]*\)/, '$1'],
  [/^Side dishes,|^Vegetable products,/, ''],
  [/\blow-?fat\b/gi, 'low fat'],
  [/\bnon-fat\b/gi, 'nonfat'],
  [/\b(low|reduced)-(sodium|calorie|fat)\b/gi, '$1 $2'],
  [/(?<!-)\b(fat|sugar) free\b/gi, '$1-free'],
  [/\b(dry|oil) roasted\b/gi, '$1-roasted'],
  [/\bready ?[- ]to ?[- ](serve|drink|eat|heat|feed)\b/gi, 'ready to $1'],
];

/** Matches a comma or semicolon that is outside parentheses. */
const SEPARATOR_PATTERN = /[,;](?![^(]*\))/;

/** Splits `text` into its comma-separated segments, keeping parentheses whole. */
export function splitSegments(text: string): string[] {
  return text
    .split(SEPARATOR_PATTERN)
    .map((segment) => segment.trim())
    .filter(Boolean);
}

/** Cleans a USDA name and splits it into segments. */
export function splitName(name: string): string[] {
  return splitSegments(
    NAME_REWRITES.reduce((text, [pattern, replacement]) => text.replace(pattern, replacement), name)
  );
}

export function removeParentheses(text: string): string {
  return text.replace(/ ?\([^)]*\)/g, '').trim();
}

/** A title, and the segments of the name that it does not cover. */
export interface TitleMatch {
  title: string;
  details: string[];
}
