import { compileWords } from '../../usda/wordList';
import { getParenthetical, removeParenthetical, splitSegments } from '../segments';
import { correctSpelling, toSentenceCase } from '../spelling';

const GENERIC_SUFFIX_PATTERN = / (meat|edible offal|product)$/;

/** Preparation changes the values most, so a subtitle lists it first. */
const PREPARATION_PATTERN = compileWords(`raw, cooked, boiled, blanched, steamed, baked, roasted,
  broiled, fried, smoked, canned, frozen, dried, salted, dry noodle, wet noodle`);

/** Details that start with one of these say little about the food, so a subtitle lists them last. */
const MINOR_DETAIL_PREFIXES = [
  'Hanwoo',
  'imported',
  'polished',
  'cultivated',
  'on the growing',
  'on tree logs',
  'thick fermented',
  'leaf type',
  'loose-head type',
  'head type',
];

/** Word endings with their singular forms. The first match applies. */
const SINGULAR_ENDINGS = [
  ['ss', 'ss'],
  ['us', 'us'],
  ['leaves', 'leaf'],
  ['okies', 'okie'],
  ['ies', 'y'],
  ['oes', 'o'],
  ['ches', 'ch'],
  ['s', ''],
] as const;

/** "* jam" and "Peaches" give "Peach jam"; "Dried *" gives "Dried peaches". */
export function fillTitleTemplate(template: string, title: string): string {
  return toSentenceCase(template.replace('*', template.endsWith('*') ? title : toSingular(title)));
}

/** Returns the title of a food that no rule names. */
export function getDefaultTitle(name: string): string {
  const [firstSegment] = splitSegments(correctSpelling(name));
  return toSentenceCase(removeParenthetical(firstSegment).replace(GENERIC_SUFFIX_PATTERN, ''));
}

/** Returns the details in `englishName` that `title` does not already state. */
export function getSubtitle(englishName: string, title: string, { keepsSpecies = false }): string {
  const details = splitSegments(correctSpelling(englishName)).slice(1);
  if (keepsSpecies) details.unshift(getDefaultTitle(englishName));

  const titleWords = listWords(title);
  const isInTitle = (text: string): boolean =>
    listWords(text).every((word) => titleWords.includes(word));
  const newDetails = details
    // Under "Beef ribs", "ribs (outside skirt)" becomes "outside skirt".
    .map((detail) => (isInTitle(removeParenthetical(detail)) ? getParenthetical(detail) : detail))
    .filter((detail) => detail !== null)
    .sort((first, second) => getDetailOrder(first) - getDetailOrder(second));
  return toSentenceCase(newDetails.join(', '));
}

function getDetailOrder(detail: string): number {
  if (PREPARATION_PATTERN.test(detail)) return 0;
  return MINOR_DETAIL_PREFIXES.some((prefix) => detail.startsWith(prefix)) ? 2 : 1;
}

/** Returns the words of `text` in lower case and singular. */
function listWords(text: string): string[] {
  return text.toLowerCase().split(' ').map(toSingular);
}

function toSingular(noun: string): string {
  const rule = SINGULAR_ENDINGS.find(([pluralEnding]) => noun.endsWith(pluralEnding));
  return rule ? noun.slice(0, -rule[0].length) + rule[1] : noun;
}
