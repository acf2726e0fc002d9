import { buildAlternation } from '../../wordList';

/** Makers and venues that open a segment, or that precede the product's own name in capitals. */
const MAKERS = `ABBOTT NUTRITION, ABBOTT, ARCHWAY Home Style Cookies, ARIZONA, BARBARA'S, BEAR NAKED,
  BURGER KING, CAMPBELL'S Red and White, CAMPBELL'S CHUNKY, CAMPBELL'S Homestyle,
  CAMPBELL'S Soup on the Go, CAMPBELL'S GO Soup, CAMPBELL'S, CAMPBELL Soup Company, CASCADIAN FARM,
  CYTOSPORT, DIGIORNO, DOMINO'S, FARLEY CANDY, FRITOLAY, GARDENBURGER, GENERAL MILLS,
  HAIN CELESTIAL GROUP, HEALTH VALLEY, HEALTHY CHOICE, HEALTHY REQUEST, HEINZ, HERSHEY'S, HERSHEYS,
  HERSHEY, HORMEL ALWAYS TENDER, HORMEL, HOUSE FOODS, KASHI, KEEBLER, KELLOGG'S, KELLOGG,
  KRAFT FOODS, KRAFT, LIPTON BRISK, LITTLE CAESARS, LOMA LINDA, MALT-O-MEAL,
  MARS, McDONALD'S, MINUTE MAID, MOM'S BEST, MORNINGSTAR FARMS, MOTTS, NABISCO,
  NATURE'S PATH, NESTLE, OCEAN SPRAY, OLD EL PASO, PAPA JOHN'S, PEPSICO QUAKER, PILLSBURY,
  PIZZA HUT, POST, PREGO Pasta, PROGRESSO, QUAKER OATS, QUAKER, RALSTON, SILK, SNAPPLE,
  SUN COUNTRY, SWANSON BROTH, SWANSON, COCA-COLA, UNILEVER, Vitasoy USA,
  Organic Nasoya, Nasoya, Azumaya, SMART SOUP, ICELANDIC, AMBER,
  WENDY'S, WORTHINGTON, FRANCO-AMERICAN, TOSTITOS, FRITO'S, Microwavable Bowls, Microwaveable Bowls,
  Fast foods, Fast food, Pizza Chain, Restaurant, family style, School Lunch`;

const MAKER_PATTERN = new RegExp(`^(${buildAlternation(MAKERS)})(?: |$)`, 'i');

/** Cuisines and dietary ranges, which precede the product's own name. */
const RANGE_PATTERN = /^(Chinese|Italian|Latino|Mexican|(sugar|gluten)[- ]free( bakery)?)$/i;

export interface BrandMatch {
  brands: string[];
  segments: string[];
}

/** Tests whether the first segment is a brand, product line or cuisine before the product. */
function startsWithLabel(segments: readonly string[], hasBrand: boolean): boolean {
  if (segments.length < 2) return false;
  const [first, second] = segments;
  if (RANGE_PATTERN.test(first)) return true;
  return !/[a-z]{2}/.test(first) && (!hasBrand || /^[A-Z0-9]/.test(second));
}

/** Separates the maker and product line from the segments that describe the food. */
export function extractBrand(nameSegments: readonly string[]): BrandMatch {
  const brands: string[] = [];
  const segments: string[] = [];
  for (const segment of nameSegments) {
    let remainder = segment;
    for (let match = MAKER_PATTERN.exec(remainder); match; match = MAKER_PATTERN.exec(remainder)) {
      brands.push(match[1].replace(/^Fast foods?$/i, 'Fast food'));
      remainder = remainder.slice(match[0].length);
    }
    if (remainder) segments.push(remainder);
  }
  while (startsWithLabel(segments, brands.length > 0)) brands.push(...segments.splice(0, 1));

  // "KELLOGG, KELLOGG'S" names one maker twice.
  const distinctBrands = brands.filter(
    (brand, index) => !brands[index + 1]?.toLowerCase().startsWith(brand.toLowerCase())
  );
  return { brands: distinctBrands, segments };
}
