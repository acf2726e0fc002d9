import { COSTS } from './costs';
import type { SearchIndex } from '../indexing/searchIndex';
import { getStem, hasHangul, isLatinWord, listInflections } from '../words';

export const NAME_FIELDS = ['title', 'otherName'] as const;
export const FIELDS = [...NAME_FIELDS, 'detail'] as const;

export type Field = (typeof FIELDS)[number];

export interface TermMatches {
  termIds: number[];
  cost: number;
  fields?: readonly Field[];
}

export const MIN_SUBSTRING_LENGTH = 3;
/** A shorter word ends many unrelated ones, as "rice" ends "licorice". */
export const MIN_DISTINCTIVE_LENGTH = 5;

/** Returns whether `word` alone is the name of some document. */
export function isName(index: SearchIndex, word: string): boolean {
  return index.vocabulary.findWord(word).some((termId) => index.getPosting(termId)[0] === 1);
}

/** Finds "blueberries" for "berry" and "peanut" for "nut", but not "goat" for "oat". */
function findCompounds({ vocabulary }: SearchIndex, word: string): number[] {
  const stem = getStem(word);
  const inflections = listInflections(word);
  const isModifier = (text: string): boolean =>
    text.length >= MIN_SUBSTRING_LENGTH &&
    (stem.length >= MIN_DISTINCTIVE_LENGTH || vocabulary.findWord(text).length > 0);
  return vocabulary.findBySubstring(stem.replace(/[yf]$/, '')).filter((termId) => {
    const term = vocabulary.terms[termId];
    return inflections.some(
      (suffix) => term.endsWith(suffix) && isModifier(term.slice(0, -suffix.length))
    );
  });
}

/** Lists the terms that `word` is a part of. `isLast` means that the user may still be typing it. */
export function findPartialTerms(index: SearchIndex, word: string, isLast: boolean): TermMatches[] {
  const { vocabulary } = index;
  const matches: TermMatches[] = [];
  const isTerm = vocabulary.findWord(word).length > 0;
  if (!isName(index, word)) {
    const fields =
      isTerm && !isLast && isLatinWord(word) && !/\d/.test(word) ? NAME_FIELDS : FIELDS;
    matches.push({ termIds: vocabulary.findByPrefix(word), cost: COSTS.prefix, fields });
  } else if (isLast) {
    matches.push({ termIds: vocabulary.findByPrefix(word), cost: COSTS.prefixOfLongerName });
  }
  const isAlphabetic = isLatinWord(word) || hasHangul(word);
  if (isAlphabetic && word.length < MIN_SUBSTRING_LENGTH) return matches;

  if (isLatinWord(word) && isTerm) {
    matches.push({ termIds: findCompounds(index, word), cost: COSTS.compoundSuffix });
  } else {
    // A short substring occurs by chance in names that a row does not show: "ube", "aubergine".
    const fields =
      isLatinWord(word) && word.length < MIN_DISTINCTIVE_LENGTH ? (['title'] as const) : FIELDS;
    matches.push({ termIds: vocabulary.findBySubstring(word), cost: COSTS.substring, fields });
  }
  return matches;
}
