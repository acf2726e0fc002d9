import { normalizeText, splitList } from '../../usda/wordList';

/** Titles by the variant key that USDA's table uses for the same food. Model-labelled. */
const TITLES_BY_KEY: Readonly<Record<string, string>> = {
  // Grains and baked goods
  'amaranth grain': 'amaranth',
  'corn grain': 'corn',
  millet: 'proso millet',
  'rye grain': 'rye',
  'sorghum grain': 'sorghum',
  'wheat berries': 'wheat',
  'rice flour': 'white rice flour, glutinous rice flour',
  cake: 'chocolate cake, pound cake, sponge cake, angel food cake',
  cookies: 'butter cookies, chocolate chip cookies, peanut butter cookies, sweet biscuits',
  pie: 'pecan pie',
  rolls: 'dinner rolls, hard rolls',
  tortillas: 'flour tortillas',
  'white bread': 'milk bread, loaf bread',

  // Vegetables and fruits
  'bell peppers': `green bell peppers, orange bell peppers, red bell peppers, yellow bell peppers,
    mini sweet peppers, red sweet peppers`,
  'daikon radish': 'daikon',
  'ginger root': 'ginger',
  laver: 'dried laver',
  lettuce: 'iceberg lettuce, leaf lettuce, romaine lettuce',
  mushrooms: 'brown mushrooms, portabella mushrooms, white mushrooms',
  scallions: 'spring onions',
  soymilk: 'soy milk',
  'sweet potato': 'sweet potatoes',
  waxgourd: 'wax gourd',
  apricots: 'dried apricots',
  cantaloupe: 'muskmelon',
  cranberries: 'dried cranberries',
  figs: 'dried figs',
  mangos: 'mangoes',
  marmalade: 'orange marmalade',
  jam: `apple jam, apricot jam, blueberry jam, grape jam, peach jam, persimmon jam, strawberry jam,
    tangerine jam`,

  // Meat, fish and dairy
  beef: `beef bottom round, beef brisket, beef chuck roll, beef clod, beef loin, beef shank,
    beef strip loin, beef tenderloin, beef top round`,
  pork: `pork leg, pork loin, pork picnic shoulder, pork shank, pork shoulder butt,
    pork tenderloin`,
  'pork ribs': 'pork shoulder ribs',
  lamb: 'lamb leg, lamb rib, lamb shoulder',
  veal: 'veal loin, veal rib, veal shoulder',
  chicken: 'chicken drumstick, chicken leg, chicken thigh, chicken wing',
  sausage: 'italian sausage, vienna sausage',
  bass: 'sea bass',
  'flounder or sole': 'flounder, olive flounder',
  mackerel: 'spanish mackerel',
  surimi: 'imitation crab',
  cream: 'heavy cream, whipping cream',
  creamer: 'coffee creamer',

  // Drinks and seasonings
  coffee: 'espresso, instant coffee',
  soda: 'cola, ginger ale, lemon lime soda, soft drink',
  'herbal tea': 'chamomile tea',
  wine: 'red wine, white wine',
  'granulated sugar': 'sugar',
  'table salt': 'salt',
};

const KEY_BY_TITLE = new Map(
  Object.entries(TITLES_BY_KEY).flatMap(([key, titles]) =>
    splitList(titles).map((title) => [title, key] as const)
  )
);

export function getVariantKey(title: string): string {
  const normalizedTitle = normalizeText(title);
  return KEY_BY_TITLE.get(normalizedTitle) ?? normalizedTitle;
}
