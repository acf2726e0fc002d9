import type { ServingKind } from './referenceAmounts';

export interface PreferredMeasure {
  unitName: string;
  /** Present where the reference amount is this quantity of the unit, whatever it weighs. */
  quantityText?: string;
  /** Bounds on a serving's weight divided by the reference amount, for every measure. */
  minRatio?: number;
  maxRatio?: number;
}

/** Cuts are so alike that a piece's weight alone would decide a per-serving ranking. */
const COOKED_CUT_MEASURE: PreferredMeasure = { unitName: 'oz', minRatio: 0.8, maxRatio: 1.25 };

const ONE_PIECE: PreferredMeasure = { unitName: 'piece', quantityText: '1', maxRatio: 1.5 };

/** The unit in which people usually state a serving of each kind of food. */
export const PREFERRED_MEASURES: Readonly<Partial<Record<ServingKind, PreferredMeasure>>> = {
  bread: { unitName: 'slice' },
  cake: ONE_PIECE,
  heavyCake: ONE_PIECE,
  lightCake: ONE_PIECE,
  pie: ONE_PIECE,
  sandwichOrPizza: { unitName: 'regular', quantityText: '1' },
  cookie: { unitName: 'cookie' },
  egg: { unitName: 'large' },
  fruit: { unitName: 'medium' },
  vegetable: { unitName: 'cup' },
  milk: { unitName: 'cup' },
  cheese: { unitName: 'oz' },
  nuts: { unitName: 'oz' },
  tofu: { unitName: 'oz' },
  cookedMeat: COOKED_CUT_MEASURE,
  rawMeat: { unitName: 'oz' },
  cookedSeafood: COOKED_CUT_MEASURE,
  rawSeafood: { unitName: 'oz' },

  beverage: { unitName: 'fl oz', quantityText: '12' },
  spirits: { unitName: 'fl oz', quantityText: '1.5' },
  mixedDish: { unitName: 'cup', quantityText: '1' },
  soup: { unitName: 'cup', quantityText: '1' },
  iceCream: { unitName: 'cup', quantityText: '2/3' },
  pudding: { unitName: 'cup', quantityText: '1/2', maxRatio: 1.25 },
  syrup: { unitName: 'tbsp', quantityText: '2' },
  fatOrOil: { unitName: 'tbsp', quantityText: '1' },
  cream: { unitName: 'tbsp', quantityText: '1' },
  mayonnaise: { unitName: 'tbsp', quantityText: '1' },
  majorCondiment: { unitName: 'tbsp', quantityText: '1' },
  honeyOrJam: { unitName: 'tbsp', quantityText: '1' },
  spice: { unitName: 'tsp', quantityText: '1/4' },
};

/** Kinds that nobody serves by the cup or spoon, although the survey gives most foods a cup. */
export const SOLID_KINDS: ReadonlySet<ServingKind> = new Set<ServingKind>([
  'bagelOrMuffin',
  'biscuitOrTortilla',
  'bread',
  'brownie',
  'cake',
  'heavyCake',
  'lightCake',
  'pastry',
  'pancake',
  'waffle',
  'pie',
  'sandwichOrPizza',
  'cookedMeat',
  'cookedSeafood',
  'luncheonMeat',
  'smokedSeafood',
]);
