import { getStem, splitWords } from '@/lib/search/words';

import { DEFAULT_VARIETIES } from './defaultVarieties';
import { addName, sumGains, type FoodDocument } from './foodDocument';
import type { NameSegment, NameWord } from './parseName';

const DEFAULT_VARIETY_GAIN = 26;
/** The least by which a default variety's gain exceeds the cost of the words that name it. */
const MIN_NET_GAIN = 12;
const MODIFIER_ROLES: readonly NameWord['role'][] = ['qualifier', 'processing', 'derivative'];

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
    if (!document.gainsByStem.has(stem)) continue;
    const matchedStems = varietyStems.find((stems) => isVariety(nameWords, stems));
    if (matchedStems === undefined) continue;
    const assumedStems = matchedStems.filter((matchedStem) => matchedStem !== stem);
    const modifierCost = sumGains(document, listModifiers(nameWords, assumedStems));
    const addedGain = Math.max(DEFAULT_VARIETY_GAIN, modifierCost + MIN_NET_GAIN);
    const stemGain = sumGains(document, [word]);
    // A class heading such as "Fish" has a higher gain as a term than it passes on to aliases.
    const termGain = Math.max(stemGain, document.gainsByTerm.get(word) ?? 0);
    addName(document, [word], termGain + addedGain);
    document.gainsByStem.set(stem, stemGain + DEFAULT_VARIETY_GAIN);
  }
}

/** Returns the words among `stems` that modify the subject. A query need not repeat them. */
function listModifiers(nameWords: readonly NameWord[], stems: readonly string[]): string[] {
  return nameWords
    .filter(({ word, role }) => MODIFIER_ROLES.includes(role) && stems.includes(getStem(word)))
    .map(({ word }) => word);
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
