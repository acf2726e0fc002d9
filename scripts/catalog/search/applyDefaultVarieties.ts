import { getStem, splitWords } from '@/lib/search/words';

import { DEFAULT_VARIETIES } from './defaultVarieties';
import { addName, sumGains, type FoodDocument } from './foodDocument';
import type { NameSegment, NameWord } from './parseName';

const DEFAULT_VARIETY_GAIN = 26;

const VARIETY_RULES = Object.entries(DEFAULT_VARIETIES).map(([word, varieties]) => ({
  word,
  stem: getStem(word),
  varietyStems: varieties.map((variety) => splitWords(`${word} ${variety}`).map(getStem)),
}));

/** Raises the gain of each general word for which `document` is a default variety. */
export function applyDefaultVarieties(
  document: FoodDocument,
  segments: readonly NameSegment[]
): void {
  const nameWords = segments.flatMap((segment) => segment.words);
  for (const { word, stem, varietyStems } of VARIETY_RULES) {
    if (
      document.gainsByStem.has(stem) &&
      varietyStems.some((stems) => isVariety(nameWords, stems))
    ) {
      const gain = sumGains(document, [word]) + DEFAULT_VARIETY_GAIN;
      addName(document, [word], gain);
      document.gainsByStem.set(stem, gain);
    }
  }
}

/** A further subject or ingredient makes a different food: "Oil, corn and canola". */
function isVariety(nameWords: readonly NameWord[], varietyStems: readonly string[]): boolean {
  const nameStems = nameWords.map(({ word }) => getStem(word));
  const foodWords = nameWords.filter(({ role }) => role === 'subject' || role === 'ingredient');
  return (
    varietyStems.every((stem) => nameStems.includes(stem)) &&
    foodWords.every(({ word }) => varietyStems.includes(getStem(word)))
  );
}
