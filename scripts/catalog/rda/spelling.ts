import { capitalizeFirst } from '@/lib/nutrition/capitalizeFirst';

const PROPER_NAMES = [
  'Alaska',
  'Antarctic',
  'Belgian',
  'Brassica',
  'Brazil',
  'Brussels',
  'Ceylon',
  'China',
  'Chinese',
  'Danish',
  'East Asian',
  'Asian',
  'English',
  'France',
  'French',
  'Hanwoo',
  'Italian',
  'Japanese',
  'Jerusalem',
  "Job's",
  'Korea',
  'Korean',
  'Mediterranean',
  'Pacific',
  'Spanish',
  'USA',
  'Valencia',
  'Vienna',
  'vitamin C',
];
const PROPER_NAME_PATTERN = new RegExp(`\\b(${PROPER_NAMES.join('|')})\\b`, 'gi');
const PROPER_NAME_BY_LOWER_CASE = new Map(PROPER_NAMES.map((name) => [name.toLowerCase(), name]));

/** Misspelt words in RDA's English names, with their corrections. */
const CORRECTIONS = new Map(
  Object.entries({
    backcurrant: 'blackcurrant',
    brwon: 'brown',
    bule: 'blue',
    claml: 'clam',
    coloful: 'colorful',
    cotten: 'cotton',
    crap: 'carp',
    fiine: 'fine',
    formular: 'formula',
    frankfrut: 'frankfurter',
    japnaese: 'japanese',
    koeran: 'korean',
    lemone: 'lemon',
    peanu: 'peanut',
    safforn: 'saffron',
    salmom: 'salmon',
    sanck: 'snack',
    shreded: 'shredded',
    silced: 'sliced',
    somked: 'smoked',
    staghom: 'staghorn',
    unland: 'upland',
    uplnad: 'upland',
  })
);

/** Lower-cases `text`, except for its first letter and proper names. */
export function toSentenceCase(text: string): string {
  const recased = text
    .toLowerCase()
    .replace(PROPER_NAME_PATTERN, (name) => PROPER_NAME_BY_LOWER_CASE.get(name) ?? name);
  return capitalizeFirst(recased);
}

/** Corrected words are returned in lower case. */
export function correctSpelling(text: string): string {
  return text.replace(/\w+/g, (word) => CORRECTIONS.get(word.toLowerCase()) ?? word);
}
