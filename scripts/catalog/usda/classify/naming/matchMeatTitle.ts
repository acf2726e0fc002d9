import { removeParentheses, type TitleMatch } from './splitName';
import { compileWords, normalizeText, splitList } from '../../wordList';

const ANIMAL_PATTERN =
  /^(?:ground )?(beef|pork|lamb|veal|chicken|turkey|duck|goose|bison|deer|elk|emu|ostrich)(?: loin| composite| breast| thigh)?$/i;

/** Matched against whole segments, so "meat and skin" and "lean and fat" stay cuts of meat. */
const TRIMMING_RULES: readonly (readonly [RegExp, string])[] = [
  [
    /^(composite of )?(separable|external|seam|subcutaneous|intermuscular|leaf) fat( only)?$/i,
    '$ fat',
  ],
  [/^skin( only| from whole)?$/i, '$ skin'],
];

/** Parts whose title is the animal and the part itself. */
const PART_PATTERN = compileWords(`brain, chitterlings, ears, feet, giblets, gizzard, heart, jowl,
  kidney, liver, lungs, pancreas, spleen, stomach, suet, sweetbread, tail, testes, thymus, tongue,
  tripe, backfat, belly`);

/** Maps words in a name to a title, in which "$" is the animal. The first match applies. */
const POULTRY_CUTS: Record<string, string> = {
  'cornish game hen': 'Cornish hen',
  capon: 'Capon',
  ground: 'Ground $',
  breast: '$ breast',
  drumstick: '$ drumstick',
  thigh: '$ thigh',
  wing: '$ wing',
  leg: '$ leg',
  back: '$ back',
  neck: '$ neck',
  'light meat': '$ light meat',
  'light and dark meat, light or dark meat': '$',
  'dark meat': '$ dark meat',
};

const BEEF_CUTS: Record<string, string> = {
  'composite, carcass': '$',
  ground: 'Ground $',
  patties: '$ patties',
  'sandwich steak': '$ sandwich steak',
  brisket: '$ brisket',
  'short rib, shortrib': '$ short ribs',
  'back rib': '$ back ribs',
  'country style rib': '$ country-style ribs',
  porterhouse: 'Porterhouse steak',
  't bone': 'T-bone steak',
  flank: 'Flank steak',
  skirt: 'Skirt steak',
  'denver cut': 'Denver steak',
  'rib eye, ribeye, cube roll': '$ ribeye',
  tenderloin: '$ tenderloin',
  'tri tip': '$ tri-tip',
  'top sirloin': '$ top sirloin',
  'top loin, striploin, strip steak': '$ strip loin',
  'eye of round, eye round': '$ eye of round',
  'top round': '$ top round',
  'bottom round': '$ bottom round',
  'tip round, knuckle': '$ round tip',
  round: '$ round',
  'top blade': '$ top blade',
  'chuck eye': '$ chuck eye',
  'pot roast': '$ pot roast',
  'for stew': 'Stewing $',
  chuck: '$ chuck',
  shoulder: '$ shoulder',
  'shank, shin': '$ shank',
  rib: '$ rib',
};

const PORK_CUTS: Record<string, string> = {
  'composite, carcass': '$',
  'rendered fat': 'Bacon fat',
  bacon: 'Bacon',
  'breakfast strip': '$ breakfast strips',
  'salt pork': 'Salt $',
  hock: '$ hocks',
  'cured ham': 'Ham',
  'cured shoulder': 'Cured $ shoulder',
  ground: 'Ground $',
  sparerib: '$ spareribs',
  backrib: '$ back ribs',
  'country style rib': '$ country-style ribs',
  tenderloin: '$ tenderloin',
  shoulder: '$ shoulder',
  leg: '$ leg',
  'chops or roasts': '$ loin',
  chop: '$ chop',
  loin: '$ loin',
};

const OTHER_CUTS: Record<string, string> = {
  composite: '$',
  ground: 'Ground $',
  'for stew': 'Stewing $',
  'shank and sirloin': '$ leg',
  'shank, foreshank': '$ shank',
  tenderloin: '$ tenderloin',
  sirloin: '$ sirloin',
  leg: '$ leg',
  shoulder: '$ shoulder',
  rack: 'Rack of $',
  ribeye: '$ ribeye',
  rib: '$ rib',
  'loin chop': '$ loin chop',
  loin: '$ loin',
  breast: '$ breast',
  neck: '$ neck',
  round: '$ round',
};

function compileCuts(cuts: Record<string, string>): (readonly [RegExp, string])[] {
  return Object.entries(cuts).map(([words, template]) => [compileWords(words), template]);
}

const POULTRY_RULES = compileCuts(POULTRY_CUTS);
const OTHER_RULES = compileCuts(OTHER_CUTS);
const RULES_BY_ANIMAL = new Map([
  ['beef', compileCuts(BEEF_CUTS)],
  ['pork', compileCuts(PORK_CUTS)],
  ['chicken', POULTRY_RULES],
  ['turkey', POULTRY_RULES],
  ['duck', POULTRY_RULES],
  ['goose', POULTRY_RULES],
]);

/** Segments that add nothing once the title names the cut. */
const IMPLIED_SEGMENTS = new Set(
  splitList(`fresh, cured, domestic, domesticated, retail parts, from retail parts, retail cuts, loin,
    short loin, round, rib, chuck, plate, eye, rib eye, shortribs, backribs, tip round, top loin,
    striploin, plate steak, cornish game hens, denver cut, america's beef roast`)
);

function findTemplate(animal: string, segments: readonly string[]): string {
  const bareSegments = segments.map(removeParentheses);
  const trimming = TRIMMING_RULES.find(([pattern]) =>
    bareSegments.some((segment) => pattern.test(segment))
  );
  if (trimming) return trimming[1];

  const text = normalizeText(segments.join(' '));
  if (text.includes('giblets and neck')) return '$';
  const part = PART_PATTERN.exec(text);
  if (part) return `$ ${part[1]}`;
  const rules = RULES_BY_ANIMAL.get(animal) ?? OTHER_RULES;
  return rules.find(([pattern]) => pattern.test(text))?.[1] ?? '$';
}

/** Removes the cut's name from either end of `segment`: "top round steak" becomes "steak". */
function removeCutName(segment: string, cutName: string): string {
  const text = segment
    .replace(/ \((ribs [^)]*|ham)\)/, '')
    .replace(/[()]/g, '')
    .toLowerCase();
  if (IMPLIED_SEGMENTS.has(text) || cutName.split(' ').includes(text)) return '';
  if (text.endsWith(' half')) return text;
  const remainder = text.replace(/^(rib eye|top loin) (?=steak|roast|filet|petite)/, '');
  return cutName
    ? remainder.replace(new RegExp(`^${cutName}s?( |$)| ${cutName}s?$`), '')
    : remainder;
}

/** Builds an "animal and cut" title, or returns null if `segments` name no butchered animal. */
export function matchMeatTitle(nameSegments: readonly string[]): TitleMatch | null {
  const segments = nameSegments.filter((segment) => segment !== 'Game meat');
  const species = ANIMAL_PATTERN.exec(segments[0])?.[1].toLowerCase();
  if (!species || (species === 'beef' && segments[1] === 'cured')) return null;

  const template = findTemplate(species, segments);
  const cutName = template.replace('$', '').trim().toLowerCase();
  return {
    title: template.replace('$', species === 'deer' ? 'venison' : species),
    details: segments
      .slice(1)
      .map((segment) => removeCutName(segment, cutName))
      .filter(Boolean),
  };
}
