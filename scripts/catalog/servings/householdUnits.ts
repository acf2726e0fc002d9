const splitWords = (text: string): Set<string> => new Set(text.trim().split(/\s+/));

export const GRAMS_PER_OUNCE = 28.35;

export const TEASPOONS_PER_VOLUME_UNIT: ReadonlyMap<string, number> = new Map([
  ['cup', 48],
  ['fl oz', 6],
  ['tbsp', 3],
  ['tsp', 1],
]);

/** The quantities in which each standard unit may appear in a label. */
export const QUANTITIES_BY_UNIT: ReadonlyMap<string, readonly string[]> = new Map([
  ['cup', ['1/4', '1/3', '1/2', '2/3', '3/4', '1', '1 1/4', '1 1/2', '2', '3', '4']],
  ['fl oz', ['1', '1.5', '2', '2.5', '3.5', '4', '5', '8', '12']],
  ['tbsp', ['1', '2', '3']],
  ['tsp', ['1/8', '1/4', '1/2', '1', '2']],
  ['oz', ['1/2', '1', '1.5', '2', '3', '4', '5', '6', '8']],
]);

/** Dishes that are sold to one person, whatever they weigh. */
export const MEAL_NOUNS = splitWords(
  'sandwich burger cheeseburger hamburger burrito sub item entree meal'
);

/** Units that are usually eaten whole. */
export const SINGLE_SERVING_NOUNS = splitWords(`
  bagel bar biscuit brownie bun chimichanga cone container corndog croissant cupcake donut doughnut
  eclair empanada enchilada envelope frank frankfurter fritter jar muffin packet pastry pita pop
  pouch quesadilla roll samosa sundae taco tamale tortilla turnover
`);

/** Other units that can be counted. */
export const PIECE_NOUNS = splitWords(`
  anchovy apricot artichoke bag beet block bottle bowl breadstick breast cake can carrot cherry chip
  chop clove cookie cracker crepe crispbread cube cutlet date drummette drumstick ear egg fig fillet
  fruit leaf leek leg link matzo meatball mushroom nugget olive package pakora pancake patty pepper
  pie piece potato prune pretzel rusk sardine sausage scoop serving sheet shell slice spear spray
  sprig square stalk steak stick strip thigh toast tomato wafer waffle wedge white wing wrap wrapper
`);

/** Units whose name says little about their size. */
export const VAGUE_NOUNS = splitWords('serving package bag can bottle');

/** Units of which a serving is never more than one. */
export const PACKAGE_NOUNS = splitWords('bowl container envelope jar packet pouch');

export const SIZE_WORDS = splitWords('mini small medium regular large jumbo thin thick');

/** Sizes that people mean by the bare noun. */
export const USUAL_SIZE_WORDS = splitWords('medium regular');

/** Sizes that nobody means by the bare noun. */
export const EXTREME_SIZE_WORDS = splitWords('mini jumbo');

/** Words that change the weight of a volume, and so stay in its label. */
export const PREPARATION_WORDS = splitWords(`
  chopped sliced slices diced cubes cubed shredded grated crumbled mashed halves ground sections
  pureed
`);

const IRREGULAR_PLURALS: ReadonlyMap<string, string> = new Map([
  ['anchovy', 'anchovies'],
  ['cherry', 'cherries'],
  ['leaf', 'leaves'],
  ['pastry', 'pastries'],
  ['patty', 'patties'],
  ['potato', 'potatoes'],
  ['pouch', 'pouches'],
  ['sandwich', 'sandwiches'],
  ['tomato', 'tomatoes'],
]);

export function pluralizeNoun(noun: string): string {
  return IRREGULAR_PLURALS.get(noun) ?? `${noun}s`;
}
