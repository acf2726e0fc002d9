import { compileWords, normalizeText, splitList } from '../../wordList';

/** Segments that tell a shopper nothing. One returns if two foods would otherwise look the same. */
const NOISE_SEGMENTS = new Set(
  splitList(`all grades, all varieties, all commercial varieties, all types, all areas, mixed species,
    mature seeds, fluid, year round average, salad or cooking, commercial, common, unspecified,
    industrial and retail, all purpose salad or cooking, regular pack, sulfured, total edible,
    regular and quick, regular and quick and instant, composite of cuts, includes from concentrate,
    chopped or leaf, nfs, dry heat, moist heat, pasteurized process, single brand, all styles,
    ready to serve, separable fat, (globe or french), not specified`)
);

/** Rewrites of one segment, applied in order. */
const SEGMENT_REWRITES: readonly (readonly [RegExp, string])[] = [
  [/^\((.*)\)$/, '$1'],
  [/^(separable )?lean only$/i, 'lean'],
  [/separable lean (only)?/i, 'lean '],
  [/trimmed to (\S+?) ?"? ?fat/i, '$1" trim'],
  [/^composite of trimmed retail cuts.*/i, 'mixed cuts'],
  [/^composite of trimmed /i, ''],
  [/(\d+%) lean( meat)? ?\/ ?\d+% fat/i, '$1 lean'],
  [/^(with salt added|with added salt|salt added|with salt)$/i, 'salted'],
  [
    /^(without salt added|without added salt|no salt added|without salt|no salt)$/i,
    'no added salt',
  ],
  [/drained solids/i, 'drained'],
  [/solids (and|&) liquids?|total can contents/i, 'with liquid'],
  [/^(with added |without added |with )vitamin A and vitamin D/i, '$1vitamins A and D'],
  [/^without added/i, 'no added'],
  [/ascorbic acid/i, 'vitamin C'],
  [/\bvit\.? /i, 'vitamin '],
  [/commercially[- ]prepared/i, 'store-bought'],
  [/(home[- ])?prepared[- ]from[- ]recipe|home[- ]prepared|home recipe/i, 'homemade'],
  [/^((?:extra )?(?:light |heavy )?syrup|water|juice) pack$/i, 'in $1'],
  [/exposed to ultraviolet light/i, 'UV-exposed'],
  [/^meat and skin$|^flesh and skin$/i, 'with skin'],
  [/^flesh$/i, 'without skin'],
  [/^immature seeds$/i, 'young'],
  [/ \((decorticated|desiccated|glandless|fat-free (or|and) skim)\)/i, ''],
  [/^includes skin$/i, 'with skin'],
  [/^with added solution$/i, 'brined'],
  [/milkfat/i, 'fat'],
  [/^or /i, ''],
];

const COOKING_METHODS = `baked, boiled, braised, broiled, fried, grilled, microwaved, poached, roasted,
  rotisserie, sauteed, scrambled, simmered, steamed, stewed, toasted, browned`;
const COOKING_METHOD_PATTERN = compileWords(COOKING_METHODS);

/** Details that match an earlier list come earlier in the subtitle. */
const LEADING_DETAILS = [
  compileWords(`${COOKING_METHODS}, raw, cooked, uncooked, unprepared, dried, dry, dehydrated, canned,
    frozen, smoked, pickled, powder, condensed, heated, unheated, brewed, concentrate`),
  compileWords(`low sodium, reduced sodium, lower sodium, less sodium, low salt, no added salt, salted,
    unsalted, low fat, reduced fat, nonfat, fat free, low calorie, reduced calorie, sugar free,
    sweetened, unsweetened, imitation, uv exposed, lean, decaffeinated, brined, prepared with`),
];

/** These only look like states, or matter least, so they come last. */
const TRAILING_DETAILS =
  compileWords(`made from, made with, principal use, principal uses, includes,
  vitamin, choice, select, prime, australian, new zealand, ready to eat, calcium sulfate, nigari`);

/** The later segments of a list such as "vitamins A, B12, D2". */
const VITAMIN_SYMBOL_PATTERN = /^[a-ek]\d*$/;

const LAST_RANK = LEADING_DETAILS.length + 1;
const INGREDIENT_LIST_PATTERN = /^made (with|from) .*(flour|starch|coconut|peanut butter)$/;

function getDetailRank(detail: string): number {
  const text = normalizeText(detail);
  if (TRAILING_DETAILS.test(text) || VITAMIN_SYMBOL_PATTERN.test(text)) return LAST_RANK;
  const index = LEADING_DETAILS.findIndex((pattern) => pattern.test(text));
  return index < 0 ? LEADING_DETAILS.length : index;
}

function rewriteSegment(segment: string): string {
  return SEGMENT_REWRITES.reduce(
    (text, [pattern, replacement]) => text.replace(pattern, replacement),
    segment
  ).trim();
}

function isImplied(detail: string, details: readonly string[]): boolean {
  if (detail === 'cooked' || detail === 'heated') {
    // In "roasted, cooked" groats the method came before the cooking, so both words stay.
    return details
      .slice(details.indexOf(detail))
      .some((other) => COOKING_METHOD_PATTERN.test(other));
  }
  if (detail === 'drained') return details.includes('boiled');
  if (/^\d+% fat$/.test(detail)) return details.some((other) => other.endsWith('% lean'));
  return detail === 'fresh' && details.some((other) => /^(raw|cooked)/.test(other));
}

/** Shortens the segments that a title leaves, drops noise and puts the most telling first. */
export function formatDetails(segments: readonly string[]): string[] {
  const details = segments
    .filter((segment) => !NOISE_SEGMENTS.has(segment.toLowerCase()))
    .map(rewriteSegment);
  const keptDetails = [...new Set(details)].filter(
    (detail) => detail !== '' && !isImplied(detail, details)
  );

  // An ingredient list ("made with rice flour, corn starch") stays whole, in its own order.
  const listIndex = keptDetails.findIndex((detail) => INGREDIENT_LIST_PATTERN.test(detail));
  return keptDetails
    .map((detail, index) => ({
      detail,
      rank: listIndex >= 0 && index >= listIndex ? LAST_RANK : getDetailRank(detail),
    }))
    .sort((first, second) => first.rank - second.rank)
    .map(({ detail }) => detail);
}
