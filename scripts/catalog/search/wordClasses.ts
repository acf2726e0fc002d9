// Model-labelled classes of the words in food names.

import { getStem, splitWords } from '@/lib/search/words';

const createStemSet = (words: string): ReadonlySet<string> =>
  new Set(splitWords(words).map(getStem));

/** A first segment that only classifies the food, which the next segment names: "Fish, cod". */
export const CLASS_HEADING =
  /^(fish|nuts|seeds|spices|mollusks|crustaceans|game meat|leavening agents|melons|(alcoholic |carbonated )?beverages?|snacks?|candies|desserts|cereals( ready to eat)?|fast foods?|restaurant|side dishes|fungi)$/;

/** A first segment that people omit when they name a variety: "Cheese, brie". */
export const VARIETY_HEADING =
  /^(cheese|squash|beans|lettuce|mushrooms?|peppers?|seaweed|cabbage|noodles)$/;

export const STOP_WORDS = createStemSet('a and or of the to s as by for on includes include type');

/** Words that start a clause about something other than the food: "canned in oil". */
export const CLAUSE_WORDS = createStemSet('with without in from no not than contains');
export const NEGATION_WORDS = createStemSet('without no not');

/** Words that describe the food as people assume it to be. */
export const NEUTRAL_WORDS = createStemSet(`
  raw fresh plain regular whole all common commercial commercially varieties variety types classes
  fluid mature ripe generic original standard traditional domestic domesticated unprepared uncooked
  enriched unsweetened drained solids prepared brewed table products average boneless skinless
  unfortified cultured tap species natural
`);

/** Wording that is neutral as a whole, although some of its words are not. */
export const NEUTRAL_PHRASES = new RegExp(
  `\\b(${[
    'broilers? or fryers',
    'meat (only|and skin)',
    'flesh and skin',
    '(with|includes) (skin|peel)',
    '(im)?mature seeds',
    'separable lean (only|and fat)',
    'trimmed to [0-9 ]+ fat',
    'composite of trimmed( retail)? cuts',
    'variety meats and by products',
    'lean meat \\d+ fat',
    'all (grades|areas|purpose)',
    'mixed species',
    'year round',
    '(dry|moist) heat',
    'salad or cooking',
    'ready to (serve|eat|bake or fry)',
    'with(out)? added vitamin [ad]( and vitamin d)?',
    '\\d+ grams protein per 8 ounce',
    '[0-9][0-9 ]* milkfat',
    'prepared with (tap )?water',
    'with calcium (sulfate|propionate)',
    'solids and liquids?',
    'regular pack',
    'regular and quick',
    'canned or bottled',
    'bone in',
    'industrial and retail',
    'original and vanilla',
    'not specified',
  ].join('|')})\\b`,
  'g'
);

/** Words in a food's own name that people often omit: "Cashew nuts", "Ginger root". */
export const IMPLIED_WORDS = createStemSet('nuts kernels grain root meat weed spears');

export const COOKING_WORDS = createStemSet(`
  cooked boiled baked roasted broiled grilled braised stewed simmered steamed heated microwaved
`);

export const PROCESSING_WORDS = createStemSet(`
  canned frozen dried dry dehydrated freeze powder powdered concentrate condensed evaporated instant
  fried breaded batter smoked cured pickled salted fermented kippered sprouted candied glazed coated
  sweetened flavor flavored seasoned seasoning syrup fortified reduced low lowfat nonfat free diet
  dietetic lite decaffeinated toasted whipped mashed creamed stuffed filled frosted refrigerated
  solution chocolate hydrogenated defatted blanched imported mechanically
`);

/** Words that make the entry a different food from the one that its name starts with. */
export const DERIVATIVE_WORDS = createStemSet(`
  juice nectar oil flour meal bran butter paste puree sauce soup salad sandwich spread dressing
  mix dough drink beverage bar sticks nuggets patty loaf roll cake pie
  imitation substitute meatless industrial leaves leafy tips flowers shoots stalks peel skin bone
  liver heart kidney brain tongue lungs spleen pancreas thymus tripe giblets gizzard feet ears tail
  neck back stomach chitterlings jowl suet testes sweetbread backfat yolk human
`);

/** Source categories whose foods are usually sold dried, so that drying is not processing. */
export const DRIED_FOOD_CATEGORY = /\b(nuts?|spices)\b/i;
export const DRIED_FOOD_WORDS = createStemSet('dried ground seeds');
