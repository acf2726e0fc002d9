import { getParenthetical, removeParenthetical, splitSegments } from '../segments';
import { correctSpelling, toSentenceCase } from '../spelling';

const GENERIC_SUFFIX_PATTERN = / (meat|edible offal|product)$/;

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
    .sort((first, second) => Number(isMinorDetail(first)) - Number(isMinorDetail(second)));
  return toSentenceCase(newDetails.join(', '));
}

function isMinorDetail(detail: string): boolean {
  return MINOR_DETAIL_PREFIXES.some((prefix) => detail.startsWith(prefix));
}

/** Returns the words of `text` in lower case, without plural endings. */
function listWords(text: string): string[] {
  return text
    .toLowerCase()
    .replace('leaves', 'leaf')
    .split(' ')
    .map((word) => word.replace(/(es|e|s)$/, ''));
}
