import { capitalizeFirst } from '@/lib/nutrition/capitalizeFirst';

import { buildAlternation, splitList } from '../../wordList';
import { ACRONYMS } from '../isBranded';

const PROPER_NOUNS = `${ACRONYMS}, Alaska, Alaska Native, American, Anjou, Apache, Asian, Atlantic,
  Australian, Bartlett, Bosc, Boston, Brazil, Brussels, Caesar, California, Canada, Canadian,
  Chinese, Danish, Denver, Dungeness, Dutch, English, European, Florida, French, Fuji, Gala,
  Golden Delicious, Granny Smith, Great Northern, Greek, Greenland, Hawaii, Hawaiian, Hopi,
  Hungarian, Indian, Irish, Italian, Japanese, Jerusalem, Latino, Lebanon, Manhattan, Mexican,
  Monterey Jack, Navajo, New England, New Zealand, Northern Plains Indians, Pacific, Pekin, Polish,
  Red Delicious, Russian, Salvadoran, Shoshone Bannock, Spanish, Swiss, Tahitian, Thompson,
  Thousand Island, Valencia, Vienna, Virginia, Wagyu, Worcestershire, KFC, USA, UV,
  T-bone, Arizona, West Indian, TLC, O'Brien`;

const PROPER_NOUN_PATTERN = new RegExp(`\\b(${buildAlternation(PROPER_NOUNS)})\\b`, 'gi');
const SPELLING_BY_LOWER_CASE = new Map(
  splitList(PROPER_NOUNS).map((noun) => [noun.toLowerCase(), noun])
);
const VITAMIN_LIST_PATTERN = /(?<=\bvitamins? )[a-ek]\d*\b(?:(?:,| and| &) [a-ek]\d*\b)*/g;

function restoreProperNouns(text: string): string {
  return text.replace(
    PROPER_NOUN_PATTERN,
    (noun) => SPELLING_BY_LOWER_CASE.get(noun.toLowerCase()) ?? noun
  );
}

/** Lowers the case of everything but proper nouns and vitamin letters. */
export function formatGenericText(text: string): string {
  if (/^[A-EK]\d*( and [A-EK]\d*)?$/.test(text)) return text;
  return restoreProperNouns(text.toLowerCase()).replace(VITAMIN_LIST_PATTERN, (letters) =>
    letters.toUpperCase().replace(/ AND /g, ' and ')
  );
}

/** Turns words in capitals into capitalized words: "McDONALD'S" becomes "McDonald's". */
export function formatBrandedText(text: string): string {
  return restoreProperNouns(
    text.replace(/[A-Z][A-Z'!]+(?![a-z])/g, (word) => capitalizeFirst(word.toLowerCase()))
  );
}
