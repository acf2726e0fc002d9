/** Joins comma-separated phrases into the alternatives of a pattern. */
const listAlternatives = (phrases: string): string => phrases.split(/,\s*/).join('|');

const COOKING_METHODS = listAlternatives(`baked, boiled, braised, broiled, fried, grilled,
  microwaved, poached, roasted, rotisserie, sauteed, scrambled, simmered, steamed, stewed, toasted`);

const SHELF_HEADINGS = listAlternatives(`alcoholic beverages?, beef, beverages?, bread,
  breakfast cereal, cake, candies, candy, carbonated beverage, cereals?, cereals ready-to-eat, cheese,
  cookies?, crackers?, crustaceans, desserts, fish, frozen novelties, fruit butters, game meat,
  leavening agents, margarine-like, melons?, mollusks, nuts, peppers, pork, salad dressing, sauce,
  seaweed, seeds, side dishes, snacks?, soft drink, soup, spices, squash, tomato products, toppings,
  (beef|chicken|duck|lamb|pork) meat, [a-z ]+ edible offal`);

const NOISE_SEGMENTS = listAlternatives(`all (grades|varieties|commercial varieties|types|areas),
  all classes, broilers? or fryers?, broiler, chopped and formed, commercial, common,
  composite( of cuts)?, domesticated, extruded, pasteurized process, ready.to.bake or .fry,
  (dry|moist) heat, fluid, imported, includes .*, industrial and retail, lip.o(n|ff),
  mature seeds, mixed species, ready.to.(heat|serve), regular pack, (all purpose )?salad or cooking,
  single brand, sulfured, total edible, USDA commodity, variety meats and by-products,
  with ca(lcium)? prop(ionate)?, year round average`);

const PROPER_ADJECTIVES = `Alaska, American, Asian, Atlantic, Boston, Chinese, Cornish, English,
  European, French, Italian, Japanese, Korean, Mexican, New England, Pacific, Spanish, Swiss`.split(
  /,\s*/
);

/** A first segment that only says where a source files the food. */
export const SHELF_HEADING = new RegExp(`^(${SHELF_HEADINGS}),( (fresh|cured),)?`, 'i');

/** A segment that tells a shopper nothing. */
export const NOISE_SEGMENT = new RegExp(`^(${NOISE_SEGMENTS})$`, 'i');

/** A last noun that adds nothing to a title, as in "Pistachio nuts" and "Tzatziki dip". */
export const REDUNDANT_NOUN = / (dip|groats|kernels|meat|nuts?|root|sandwich( or sub)?|sauce)$/i;

/** Replacements of the sources' jargon, applied in order. */
export const NAME_REWRITES: readonly (readonly [RegExp, string])[] = [
  [/ ?\((includes?|may |formerly|approx|[^)]{26})[^)]*\)/gi, ''],
  [/, \(([^)]*)\)/g, ', $1'],
  [/, (and\/or|or) /g, ' or '],
  [/\bNS as to ([^,]*)/g, '$1 not specified'],
  [/\bNFS\b/g, 'any kind'],
  [new RegExp(`cooked, (?=(pan-|hard-|stir-)?(${COOKING_METHODS}))`, 'i'), ''],
  [/boiled[,.] drained/i, 'boiled'],
  [/mature boiled/i, 'boiled'],
  [/dried, boiled$/i, 'boiled, from dried'],
  [/baked in skin, flesh/i, 'baked, peeled'],
  [/prepared with equal volume (of )?/i, 'prepared with '],
  [/(separable )?lean only/i, 'lean'],
  [/separable /gi, ''],
  [/trimmed to (\S+?) ?"? ?fat/i, '$1" trim'],
  [/composite of trimmed retail cuts( \(.*?\))?/i, 'mixed cuts'],
  [/(\d+%) lean( meat)? ?[/,] ?\d+% fat/i, '$1 lean'],
  [/without (added salt|salt added|salt)|no salt added/i, 'unsalted'],
  [/(?<=, )(with (added salt|salt added|salt)|salt added)(?=,|$)/i, 'salted'],
  [/solids (and|&) liquids?|total can contents/i, 'with liquid'],
  [/drained solids,?|(?<=canned, )solid$/i, 'drained,'],
  [/on the growing medium/i, 'cultivated'],
  [/retort pouched/i, 'in a pouch'],
  [/\((\d\+*) grade\)/, 'grade $1'],
  [/yoghurt/gi, 'yogurt'],
  [/´/g, "'"],
  [/vitamin A and vitamin D/i, 'vitamins A and D'],
  [/without added/gi, 'no added'],
  [/ascorbic acid/i, 'vitamin C'],
  [/commercially[- ]prepared/i, 'store-bought'],
  [/(home[- ])?prepared[- ]from[- ]recipe|home[- ]prepared|home recipe/i, 'homemade'],
  [/(?<=, )((extra )?(light |heavy )?syrup|water|juice) pack/i, 'in $1'],
  [/exposed to ultraviolet light/i, 'UV-exposed'],
  [/(meat|flesh) and skin|includes skin/i, 'with skin'],
  [/meat only/i, 'skinless'],
  [/immature seeds/i, 'young'],
  [/with added solution/i, 'brined'],
  [/milkfat/i, 'fat'],
  ...PROPER_ADJECTIVES.map((word) => [new RegExp(`\\b${word}\\b`, 'gi'), word] as const),
];

/** The rank of a name's first segment: after the preparation, and before the other details. */
export const SUBJECT_RANK = -2;

/** A detail takes the rank of the first pattern that matches it, else 0. Lower ranks come first. */
export const DETAIL_RANKS: readonly (readonly [RegExp, number])[] = [
  [/^(choice|select|prime|australian|new zealand|prepared with calcium|.*" trim$)/i, 1],
  [
    new RegExp(
      `^([a-z]+-)?(${COOKING_METHODS}|blanched|raw|cooked|dried|dry|canned|frozen|smoked)( or (${COOKING_METHODS}))?$`,
      'i'
    ),
    -3,
  ],
  [/^((un)?(salted|sweetened)|(low|reduced) (sodium|fat)|lowfat|nonfat|fat.free|lean)$/i, -1],
];
