import { convertTypedUnit } from '@/lib/nutrition/typedUnits';

/** Words for how an ingredient is cut, packed or served, which do not change what it is. */
const IGNORED_WORDS = new RegExp(
  String.raw`\b(${[
    'to (taste|serve|garnish)',
    'as needed',
    'for (the )?[a-z]+ing',
    'for garnish',
    '(at )?room temperature',
    '(cut|torn|broken) into .*',
    '(fine|rough|coarse|thin|thick|fresh|light|firm|loose)ly',
    'minced(?! (lean )?(beef|pork|lamb|veal|chicken|turkey|meat))',
    'chopped|diced|sliced|grated|shredded|crushed|cubed|halved|quartered|crumbled|sifted',
    'peeled|deveined|deseeded|pitted|trimmed|rinsed|drained|beaten|melted|softened|packed|divided',
    'boneless|ripe|organic|warm|cold|optional|about|plus|leaves only',
    '(cans?|tins?|jars?|bottles?|cartons?|bags?|pack(et|age)?s?|blocks?)( of)?',
  ].join('|')})\b`,
  'gi'
);
const PARENTHESES = /\([^)]*\)+/g;
/** Two choices with one noun, as in "chicken or vegetable broth". */
const SHARED_NOUN = /^(\w+) or (\w+) (broth|stock|flour|vinegar|wine)\b/i;
const CAN_WORD = /\b(cans?|tins?|canned|tinned)\b/i;
const STATE_WORD =
  /\b(cooked|boiled|steamed|roast(ed)?|grilled|baked|fried|smoked|frozen|dried|dry|raw|uncooked)\b/i;

export interface IngredientQuery {
  /** The food's name alone. */
  name: string;
  /** The state that the line asks for, such as "canned" or "cooked". */
  state: string | null;
  /** True if the line offers other foods, as in "butter or oil". */
  hasAlternative: boolean;
}

/** Reduces the `description` in `line`, such as "onion, finely chopped", to what is searched for. */
export function createIngredientQuery(description: string, line: string): IngredientQuery {
  const clauses = description
    .replace(PARENTHESES, ' ')
    .replace(/^zest (?:of|from) ([^,]+)/i, '$1 zest')
    .replace(SHARED_NOUN, '$1 $3 or $2')
    .replace(IGNORED_WORDS, ' ')
    .split(/[,;:]| [-–—] /)
    .map((clause) =>
      clause
        .replace(/\s+/g, ' ')
        .trim()
        .replace(/^(of|and|or)\b ?| (and|or)$/gi, '')
    );
  const [name, alternative] = (clauses.find(Boolean) ?? '').split(/ or /i);
  return {
    // The parser leaves the unit as the description of a line that has only an amount.
    name: convertTypedUnit(1, name, 'g') === null ? name : '',
    state: CAN_WORD.test(line) ? 'canned' : (STATE_WORD.exec(line)?.[0].toLowerCase() ?? null),
    hasAlternative: alternative !== undefined,
  };
}
