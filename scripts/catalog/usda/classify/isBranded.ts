import type { UsdaFood } from '../usdaFood';
import { GROUP } from './groupCodes';
import { compileWords, normalizeText } from '../wordList';

/** USDA writes brands in capitals. These words in capitals are not brands. */
export const ACRONYMS = 'USDA, BBQ, DHA, ARA, NFS, NFSMI, VPP, NLEA, RTD, RTF, RTE, BLT';

const ACRONYM_PATTERN = compileWords(ACRONYMS, 'g');

/** A generic entry may name brands as examples: "(includes SPAM Lite)". */
const EXAMPLES_PATTERN = /\(includes? [^)]*\)|assorted brands including [^,]*/gi;

const MIXED_CASE_BRANDS = compileWords(`campbell's, vitasoy, reddi wip, muscle milk, creamsicle,
  lean pockets, propel, powerade, natreon, clif, m&m's, nasoya, popsicle, fudgesicle, cornnuts`);

const VENUES = compileWords('fast food, restaurant, school lunch, pizza chain');

/** USDA's only espresso is "restaurant-prepared", although it is no restaurant's own recipe. */
const GENERIC_VENUE_FOODS = compileWords('brewed espresso');

/** Tests for a brand's product, or a dish from a fast-food outlet, restaurant or canteen. */
export function isBranded({ name, manufacturer, groupCode }: UsdaFood): boolean {
  if (manufacturer || groupCode === GROUP.restaurant) return true;
  const isGenericFrozenPizza = name.startsWith('Pizza,') && name.includes('frozen');
  if (groupCode === GROUP.fastFood && !isGenericFrozenPizza) return true;

  const ownName = name.replace(EXAMPLES_PATTERN, '').replace(ACRONYM_PATTERN, '');
  const text = normalizeText(ownName);
  const isVenueDish = VENUES.test(text) && !GENERIC_VENUE_FOODS.test(text);
  return /[A-Z]{3,}/.test(ownName) || MIXED_CASE_BRANDS.test(text) || isVenueDish;
}
