import type { Preparation } from './preparation';
import type { FoodTraits } from './rule';
import type { FoodKind } from '../../referenceAmounts';

/** Adjusts a food for the part, product or preparation that its name states. */
export interface FormRule {
  /** Applies to a food whose kind, after the preceding rules, is one of these. */
  kinds: readonly FoodKind[];
  /** Applies if the name has one of these segments, or one of `preparations` as its last step. */
  terms?: readonly string[];
  preparations?: readonly Preparation[];
  /** Makes the form a separate food, with this title. `*` stands for the plain food's title. */
  title?: string;
  traits?: Partial<FoodTraits>;
}

const VEGETABLES: readonly FoodKind[] = [
  'vegetable',
  'potato',
  'chiliOrScallion',
  'garnish',
  'sprouts',
];
const FRUITS: readonly FoodKind[] = ['fruit', 'ingredientFruit'];
const SEAFOOD: readonly FoodKind[] = ['rawSeafood'];

/** Every matching rule applies, in order. Model-labelled. */
export const FORM_RULES: readonly FormRule[] = [
  {
    kinds: VEGETABLES,
    terms: ['잎', '어린잎'],
    title: '* leaves',
    traits: { family: 'Leafy greens' },
  },
  { kinds: VEGETABLES, terms: ['줄기', '대'], title: '* stems' },
  { kinds: VEGETABLES, terms: ['순'], title: '* shoots', traits: { family: 'Other vegetables' } },
  {
    kinds: VEGETABLES,
    terms: ['싹'],
    title: '* sprouts',
    traits: { family: 'Sprouts', kind: 'sprouts' },
  },
  { kinds: VEGETABLES, terms: ['뿌리'], traits: { family: 'Root vegetables' } },
  {
    kinds: VEGETABLES,
    preparations: ['dried'],
    title: 'Dried *',
    traits: { kind: 'driedVegetable' },
  },
  {
    kinds: VEGETABLES,
    preparations: ['powder'],
    title: '* powder',
    traits: { kind: 'driedVegetable' },
  },
  {
    kinds: VEGETABLES,
    preparations: ['salted'],
    title: 'Salted *',
    traits: { family: 'Pickles and olives', kind: 'pickle' },
  },
  {
    kinds: VEGETABLES,
    preparations: ['extract'],
    title: '* tea',
    traits: { family: 'Coffee and tea', kind: 'beverage' },
  },
  { kinds: ['vegetable'], preparations: ['canned'], traits: { kind: 'cannedVegetable' } },

  {
    kinds: FRUITS,
    terms: ['잼'],
    title: '* jam',
    traits: { group: 'other', family: 'Jams and sweet spreads', kind: 'honeyOrJam' },
  },
  { kinds: FRUITS, terms: ['넥타'], title: '* nectar', traits: { family: 'Juice', kind: 'juice' } },
  {
    kinds: FRUITS,
    terms: ['액즙'],
    title: '* syrup',
    traits: { family: 'Sugars and syrups', kind: 'syrup' },
  },
  { kinds: FRUITS, terms: ['껍질'], title: '* peel', traits: { kind: 'garnish' } },
  {
    kinds: FRUITS,
    preparations: ['dried'],
    title: 'Dried *',
    traits: { family: 'Dried fruit', kind: 'driedFruit', addedSugarsRule: 'unknown' },
  },

  { kinds: ['dryGrain'], preparations: ['cooked'], traits: { kind: 'cookedGrain' } },
  { kinds: ['dryGrain'], terms: ['미음'], title: '* gruel', traits: { kind: 'cookedHotCereal' } },
  {
    kinds: ['dryGrain'],
    preparations: ['porridge'],
    title: '* porridge',
    traits: { kind: 'cookedHotCereal' },
  },
  {
    kinds: ['dryGrain'],
    preparations: ['powder'],
    title: '* flour',
    traits: { family: 'Flour and bran', kind: 'flour' },
  },
  { kinds: ['dryPasta'], preparations: ['cooked'], traits: { kind: 'cookedPasta' } },
  { kinds: ['dryBeans'], terms: ['볶은것'], traits: { kind: 'nuts' } }, // Roasted
  { kinds: ['dryBeans'], preparations: ['raw', 'cooked'], traits: { kind: 'cookedBeans' } },
  {
    kinds: ['nuts'],
    preparations: ['powder'],
    title: '* flour',
    traits: { family: 'Flour and bran', kind: 'nutFlour' },
  },

  {
    kinds: ['rawMeat'],
    terms: ['육수'],
    title: '* broth',
    traits: { group: 'other', family: 'Soups', kind: 'soup' },
  },
  {
    kinds: ['rawMeat'],
    preparations: ['cooked', 'fried', 'canned'],
    traits: { kind: 'cookedMeat' },
  },
  { kinds: ['rawMeat'], preparations: ['smoked'], traits: { kind: 'luncheonMeat' } },
  { kinds: ['rawBacon'], preparations: ['cooked'], traits: { kind: 'cookedBacon' } },
  { kinds: ['egg'], terms: ['난백'], title: '* white', traits: { kind: 'eggWhite' } },
  { kinds: ['egg'], terms: ['난황', '난황액'], title: '* yolk', traits: { kind: 'eggYolk' } },
  {
    kinds: ['egg', 'eggWhite', 'eggYolk'],
    preparations: ['powder'],
    title: 'Dried *',
    traits: { kind: 'driedEgg' },
  },

  {
    kinds: SEAFOOD,
    terms: ['액젓'],
    title: '* fish sauce',
    traits: { group: 'other', family: 'Soy and fish sauces', kind: 'majorCondiment' },
  },
  { kinds: SEAFOOD, terms: ['알'], title: '* roe', traits: { kind: 'anchovyOrCaviar' } },
  { kinds: SEAFOOD, terms: ['간'], title: '* liver' },
  { kinds: SEAFOOD, terms: ['내장'], title: '* viscera' },
  { kinds: ['rawSeafood', 'rawMeat'], terms: ['껍질'], title: '* skin' },
  { kinds: SEAFOOD, terms: ['뼈'], title: '* bones', traits: { kind: 'driedMeat' } },
  {
    kinds: SEAFOOD,
    preparations: ['fermented'],
    title: 'Fermented *',
    traits: { kind: 'anchovyOrCaviar' },
  },
  {
    kinds: SEAFOOD,
    terms: ['포'],
    preparations: ['dried'],
    title: 'Dried *',
    traits: { kind: 'driedMeat' },
  },
  {
    kinds: SEAFOOD,
    terms: ['반건조', '조미반건조', '소금에 절여 반건조'], // Semi-dried
    preparations: ['smoked', 'salted'],
    traits: { kind: 'smokedSeafood' },
  },
  {
    kinds: SEAFOOD,
    preparations: ['cooked', 'fried', 'canned'],
    traits: { kind: 'cookedSeafood' },
  },

  {
    kinds: ['beverage'],
    preparations: ['dried', 'powder'],
    title: 'Dry *',
    traits: { kind: 'instantCoffeeOrTea' },
  },
  {
    kinds: ['instantCoffeeOrTea', 'drinkPowder'],
    preparations: ['cooked'],
    traits: { kind: 'beverage' },
  },
  { kinds: ['soup'], preparations: ['powder'], title: '* mix', traits: { kind: 'drySoupMix' } },
  {
    kinds: ['pastaSauce'],
    preparations: ['powder'],
    title: '* mix',
    traits: { kind: 'drySauceMix' },
  },
  {
    kinds: ['pudding'],
    preparations: ['powder'],
    title: '* mix',
    traits: { kind: 'dryDessertMix' },
  },
];
