import { capitalizeFirst } from '@/lib/nutrition/capitalizeFirst';

import { BUTCHER_GROUPS, GROUP } from '../groupCodes';
import { extractBrand } from './extractBrand';
import { formatDetails } from './formatDetails';
import { formatBrandedText, formatGenericText } from './letterCase';
import { matchMeatTitle } from './matchMeatTitle';
import { matchTitle } from './matchTitle';
import { splitName, type TitleMatch } from './splitName';

export interface DisplayName {
  title: string;
  subtitle: string;
}

/** About this many characters fit on a list row's first line. */
const TITLE_LENGTH_TARGET = 24;

const CLAUSE_PATTERN =
  /^(.+?) ((?:made with|made from|prepared|commercially|containing|with|without|for|in|on) .+?)((?: (?:soup|cookies|cake|crackers|liqueur|oil))?)$/i;

/** Moves a long title's closing clause to the details: "Taco with beef" becomes "Taco". */
function shortenTitle({ title, details }: TitleMatch): TitleMatch {
  const match = title.length > TITLE_LENGTH_TARGET ? CLAUSE_PATTERN.exec(title) : null;
  if (!match) return { title, details };
  const [, head, clause, noun] = match;
  return { title: head + noun, details: [clause, ...details] };
}

/** Shelves whose products are named by flavor alone, and the noun that completes such a title. */
const CATEGORY_NOUNS: readonly { shelf: RegExp; noun: string; completeTitle: RegExp }[] = [
  {
    shelf: /^Cereals\b/,
    noun: 'cereal',
    completeTitle: /cereal|farina|germ|granola|grits|oat bran|oatmeal|oats$|puffed/i,
  },
  { shelf: /^GARDENBURGER/, noun: 'Burger', completeTitle: /burger/i },
  { shelf: /^ARCHWAY/, noun: 'Cookies', completeTitle: /cookie|macaroon|snaps/i },
];

function appendCategoryNoun(title: string, name: string): string {
  const rule = CATEGORY_NOUNS.find(
    ({ shelf, completeTitle }) => shelf.test(name) && !completeTitle.test(title)
  );
  return rule && title.length + rule.noun.length < TITLE_LENGTH_TARGET
    ? `${title} ${rule.noun}`
    : title;
}

/** Names of indigenous foods end with their people in parentheses, which is kept as a segment. */
function separateOrigin(name: string): string {
  return name.replace(/,? \(([^)]*)\)$/, ', $1');
}

/** Builds a food's title and subtitle from its USDA name alone. */
export function buildDisplayName(name: string, groupCode: string, isBranded: boolean): DisplayName {
  const nameSegments = splitName(groupCode === GROUP.indigenous ? separateOrigin(name) : name);
  const { brands, segments } = isBranded
    ? extractBrand(nameSegments)
    : { brands: [], segments: nameSegments };
  const meatMatch = BUTCHER_GROUPS.includes(groupCode) ? matchMeatTitle(segments) : null;
  const { title, details } = shortenTitle(meatMatch ?? matchTitle(segments, isBranded));
  const programs = /(^|, )USDA Commodity/.test(name) ? ['USDA commodity'] : [];

  const formatText = isBranded ? formatBrandedText : formatGenericText;
  return {
    title: capitalizeFirst(formatText(appendCategoryNoun(title, name))),
    subtitle: capitalizeFirst(
      [...brands, ...formatDetails(details), ...programs].map(formatText).join(', ')
    ),
  };
}
