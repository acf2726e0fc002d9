import { capitalizeFirst } from '@/lib/nutrition/capitalizeFirst';

import {
  DETAIL_RANKS,
  NAME_REWRITES,
  NOISE_SEGMENT,
  REDUNDANT_NOUN,
  SHELF_HEADING,
  SUBJECT_RANK,
} from './subtitleWording';
import { correctSpelling } from '../rda/spelling';
import { splitSegments } from '../splitSegments';

/** The food's name in a segment such as "Quiche with meat". */
const NAME_BEFORE_QUALIFIER = /^(.+?) (?=(with|without|on|in|made|from|store-bought)\b)/;
/** Capitals mark a brand in SR28. A short word alone, such as "BBQ", is an abbreviation. */
const BRAND_NAME = /\b([A-Z]{2,3} )*[A-Z][A-Z']{3,}( [A-Z']{2,}\b)*|(?<=Mc)[A-Z']+/g;

/** The first letter of a name, unless it starts a proper name such as "Big Mac". */
const SENTENCE_CAPITAL = /^[A-Z](?=[a-z-]+(,|$| [^A-Z]))/;

/** Removes accents and plural endings, so that "Berries" and "berry" are equal. */
function listWordStems(text: string): string[] {
  const words =
    text
      .toLowerCase()
      .normalize('NFD')
      .replace(/['\p{M}]/gu, '')
      .match(/[\p{L}\d%]+/gu) ?? [];
  return words.map((word) => word.replace(/(ies|es|s|ie|y|e)$/, ''));
}

/** Sources differ in spacing, as in "Brazilnuts" and "Flax seed". */
function isInTitle(segment: string, title: string): boolean {
  const text = segment.replace(/ \(.*\)/, '');
  const titleStems = listWordStems(`${title} ${title.replace(/[ -]/g, '')}`);
  const shortText = text.trim().replace(REDUNDANT_NOUN, '');
  if (listWordStems(shortText).join() === listWordStems(title).join()) return true;
  return [text, text.replace(/[ -]/g, '')].some((spelling) =>
    listWordStems(spelling).every((stem) => titleStems.includes(stem))
  );
}

function toTitleCase(text: string): string {
  return text.toLowerCase().split(' ').map(capitalizeFirst).join(' ');
}

function getSegmentRank(segment: string, index: number): number {
  const rank = DETAIL_RANKS.find(([pattern]) => pattern.test(segment))?.[1] ?? 0;
  return index === 0 ? Math.min(rank, SUBJECT_RANK) : rank;
}

/** Returns the parts of a source's `name` that `title` does not say, the preparation first. */
export function createSubtitle(name: string, title: string): string {
  const shortName = NAME_REWRITES.reduce(
    (text, [pattern, replacement]) => text.replace(pattern, replacement),
    correctSpelling(name)
      .replace(SENTENCE_CAPITAL, (letter) => letter.toLowerCase())
      .replace(SHELF_HEADING, '')
  );
  const segments = splitSegments(shortName)
    .map((segment, index) => ({ segment, rank: getSegmentRank(segment, index) }))
    .sort((a, b) => a.rank - b.rank)
    .map(({ segment }) =>
      segment.replace(NAME_BEFORE_QUALIFIER, (text) => (isInTitle(text, title) ? '' : text))
    )
    .filter((segment) => !isInTitle(segment, title) && !NOISE_SEGMENT.test(segment));
  return capitalizeFirst([...new Set(segments)].join(', ').replace(BRAND_NAME, toTitleCase));
}
