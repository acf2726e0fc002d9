import { capitalizeFirst } from '@/lib/nutrition/capitalizeFirst';

import { DETAIL_RANKS, NAME_REWRITES, NOISE_SEGMENT, SHELF_HEADING } from './subtitleWording';
import { splitSegments } from '../splitSegments';

/** Removes a plural ending too, so that "Berries" and "berry" are equal. */
function listWordStems(text: string): string[] {
  const words =
    text
      .toLowerCase()
      .replace(/'/g, '')
      .match(/[\p{L}\d%]+/gu) ?? [];
  return words.map((word) => word.replace(/(ies|es|s|ie|y|e)$/, ''));
}

function getDetailRank(detail: string): number {
  return DETAIL_RANKS.find(([pattern]) => pattern.test(detail))?.[1] ?? 0;
}

/** Returns the parts of a source's `name` that `title` does not say, the most telling first. */
export function createSubtitle(name: string, title: string): string {
  const titleStems = listWordStems(title);
  const isInTitle = (segment: string): boolean =>
    listWordStems(segment.replace(/ \(.*\)/, '')).every((stem) => titleStems.includes(stem));
  const shortName = NAME_REWRITES.reduce(
    (text, [pattern, replacement]) => text.replace(pattern, replacement),
    name.replace(SHELF_HEADING, '')
  );
  // The first segment names the food, so it stays first.
  const [subject, ...details] = splitSegments(shortName);
  const segments = [subject, ...details.sort((a, b) => getDetailRank(a) - getDetailRank(b))].filter(
    (segment) => !isInTitle(segment) && !NOISE_SEGMENT.test(segment)
  );
  const subtitle = [...new Set(segments)].join(', ');
  return capitalizeFirst(
    subtitle.replace(/[A-Z][A-Z']{3,}/g, (word) => capitalizeFirst(word.toLowerCase()))
  );
}
