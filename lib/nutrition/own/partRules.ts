import { CHILD_IDS } from '../detail/nutrientParents';

/** What a food's weight consists of. */
export const WEIGHT_PART_IDS = ['water', 'protein', 'fat', 'carbohydrate', 'alcohol', 'ash'];

/** Nutrients with parts that do not overlap. A whole's rule precedes the rules of its parts. */
export const PART_RULES: readonly (readonly [wholeId: string, partIds: readonly string[]])[] = [
  ['carbohydrate', ['sugars', 'fiber', 'starch']],
  ['carbohydrate', ['net-carbs', 'fiber']],
  ['carbohydrate', ['added-sugars']],
  ['net-carbs', ['sugars', 'starch']],
  ['sugars', ['added-sugars']],
  ['sugars', CHILD_IDS.sugars],
  ['fiber', CHILD_IDS.fiber],
  ['fat', ['saturated-fat', 'monounsaturated-fat', 'polyunsaturated-fat']],
  ['fat', ['saturated-fat', 'trans-fat']],
  ['fat', ['omega-3', 'omega-6']],
  ['fat', ['epa', 'dha']],
];
