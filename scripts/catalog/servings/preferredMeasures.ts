import type { ServingKind } from './referenceAmounts';

export interface PreferredMeasure {
  unitName: string;
  /** Present where the reference amount is defined as this volume, not as a weight. */
  quantityText?: string;
  /** Upper bound on a serving's weight divided by the reference amount, for every measure. */
  maxRatio?: number;
}

/** Cuts are so alike that a larger piece would lead a per-serving ranking by its weight alone. */
const COOKED_CUT_MEASURE: PreferredMeasure = { unitName: 'oz', maxRatio: 1.25 };

/** The unit in which people usually state a serving of each kind of food. */
export const PREFERRED_MEASURES: Readonly<Partial<Record<ServingKind, PreferredMeasure>>> = {
  bread: { unitName: 'slice' },
  cake: { unitName: 'piece' },
  heavyCake: { unitName: 'piece' },
  lightCake: { unitName: 'piece' },
  pie: { unitName: 'piece' },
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
  pudding: { unitName: 'cup', quantityText: '1/2' },
  syrup: { unitName: 'tbsp', quantityText: '2' },
  fatOrOil: { unitName: 'tbsp', quantityText: '1' },
  cream: { unitName: 'tbsp', quantityText: '1' },
  mayonnaise: { unitName: 'tbsp', quantityText: '1' },
  majorCondiment: { unitName: 'tbsp', quantityText: '1' },
  honeyOrJam: { unitName: 'tbsp', quantityText: '1' },
  spice: { unitName: 'tsp', quantityText: '1/4' },
};
