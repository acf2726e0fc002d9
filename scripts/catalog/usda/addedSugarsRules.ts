import type { AddedSugarsRule } from '../source';
import { findRule, type FoodCondition } from './foodCondition';
import type { UsdaFood } from './usdaFood';

interface SugarsRule extends FoodCondition {
  result: AddedSugarsRule;
}

const SWEETENED = `sweetened, presweetened, sugared, with sugar, added sugar, brown sugar, syrup,
  honey, molasses, maple, candied, glazed, chocolate, vanilla, flavor, flavored`;
const COMPOSITE = `sauce, gravy, seasoned, seasoning, marinated, added solution, enhanced, basted,
  breaded, breading, batter, battered, cured, smoked, pickled, kippered, barbecue, bbq, rotisserie,
  teriyaki, imitation, substitute, spread, salad, mix, recipe`;
const NOT_PLAIN = `${SWEETENED}, ${COMPOSITE}`;
const MILK_OR_FRUIT = `milk, cream, creamy, creamer, whitener, fudge, caramel, mocha, fruit, juice`;
const SUGAR_FREE = 'sugar free, sugarless, no sugar, dietetic, unsweetened';

const MEAT_RULES: readonly SugarsRule[] = [
  {
    result: 'none',
    lacks: `${NOT_PLAIN}, bacon, sausage, bologna, pate, pastrami, jerky, corned, hormel, stick,
      cake, surimi, gefiltefish, chicken patty, nugget, turkey roast`,
  },
];

/** Rules by USDA food group code. The first match applies. */
const RULES_BY_GROUP: Readonly<Record<string, readonly SugarsRule[] | undefined>> = {
  // Dairy and eggs
  '0100': [
    { result: 'none', starts: 'yogurt, kefir', has: 'plain' },
    {
      result: 'none',
      starts: 'milk, butter, cheese, cream, sour cream, whey, egg',
      lacks: `${NOT_PLAIN}, fruit, shake, dessert, topping, process, processed, product, omelet,
        mixture, half and half fat free, cheese cream fat free`,
    },
  ],
  // Spices and herbs
  '0200': [{ result: 'none', lacks: 'mix, prepared, extract, pace' }],
  // Fats and oils
  '0400': [{ result: 'none', starts: 'oil, fish oil, fat, animal fat, lard, shortening' }],
  // Poultry
  '0500': MEAT_RULES,
  // Breakfast cereals
  '0800': [
    {
      result: 'none',
      has: 'oats, oat bran, grits, farina, puffed, shredded wheat, wheatena, whole wheat hot',
      lacks: NOT_PLAIN,
      below: { sugars: 2 },
    },
    { result: 'none', has: 'wheat germ', alsoHas: 'plain' },
  ],
  // Fruits
  '0900': [
    { result: 'none', lacks: `${NOT_PLAIN}, nectar, relish, maraschino, smoothie` },
    { result: 'none', has: 'juice pack, water pack, without added sugar' },
  ],
  // Pork
  '1000': MEAT_RULES,
  // Vegetables. Canners often add sugar to some kinds without a change of name.
  '1100': [
    { result: 'unknown', has: 'canned', alsoHas: 'corn, peas, beets, succotash, sweet potato' },
    { result: 'unknown', starts: 'potatoes mashed' },
    {
      result: 'none',
      lacks: `${NOT_PLAIN}, catsup, pickle, relish, kimchi, harvard, pudding, souffle, pancake,
        puff, rings, french fried, hash brown, wedges, o'brien, au gratin, scalloped,
        stewed, cocktail, smoothie, vegetable juice, campbell's, pace`,
    },
  ],
  // Nuts and seeds
  '1200': [
    { result: 'none', lacks: `${NOT_PLAIN}, almond paste, formulated, sunflower seed butter` },
  ],
  // Beef
  '1300': MEAT_RULES,
  // Beverages
  '1400': [
    { result: 'none', has: 'brewed, tap, distilled, unsweetened, wine table', lacks: SWEETENED },
    { result: 'none', has: 'coffee instant regular, coffee instant decaffeinated, beer regular' },
    { result: 'none', has: 'water bottled, spring water, mineral water', lacks: SWEETENED },
    {
      result: 'all',
      has: 'carbonated, soft drink, energy drink, gatorade, powerade, flavor drink',
      lacks: `milk, juice, ${SUGAR_FREE}`,
    },
    {
      result: 'all',
      has: 'tea',
      alsoHas: 'sweetened, ready to drink',
      lacks: `${MILK_OR_FRUIT}, diet, saccharin`,
    },
  ],
  // Fish and shellfish
  '1500': MEAT_RULES,
  // Legumes
  '1600': [
    { result: 'unknown', has: 'canned', alsoHas: 'kidney, lima' },
    {
      result: 'none',
      has: `mature seeds, raw, boiled, pinto, peanuts, flour, tofu, tempeh, natto, okara,
        soy protein, unsweetened`,
      lacks: `${NOT_PLAIN}, pork, yogurt, fermented, baked`,
    },
  ],
  // Lamb, veal and game
  '1700': MEAT_RULES,
  // Sweets
  '1900': [
    { result: 'none', starts: 'cocoa, baking chocolate, gelatins', has: 'unsweetened, plain' },
    { result: 'unknown', has: `${MILK_OR_FRUIT}, ${SUGAR_FREE}` },
    { result: 'all', starts: 'sugar, syrup, honey, molasses, chewing gum, gelatin dessert' },
    { result: 'all', starts: 'sweetener', has: 'agave, fructose, contains sugar' },
    {
      result: 'all',
      starts: 'candies',
      has: 'hard, gumdrop, jellybean, marshmallow, fondant, divinity, twizzlers, skittles',
      lacks: 'chocolate',
    },
    { result: 'all', has: 'ice type pop' },
  ],
  // Grains and pasta
  '2000': [{ result: 'none', lacks: `${NOT_PLAIN}, chow mein, crunchy` }],
  // Snacks
  '2500': [{ result: 'none', has: 'popcorn air popped' }],
  // American Indian and Alaska Native foods
  '3500': [
    {
      result: 'none',
      lacks: `${NOT_PLAIN}, agutuk, stew, soup, beverage, bread, frybread, tortilla, tamale`,
    },
  ],
};

/**
 * Returns how much of a food's total sugars is added, after Louie et al., Eur J Clin Nutr
 * 2015;69:154. The caller applies that method's first step: 0 where total sugars are 0.
 * The rules are model-labelled.
 */
export function getAddedSugarsRule(food: UsdaFood): AddedSugarsRule {
  return findRule(food, RULES_BY_GROUP[food.groupCode] ?? [])?.result ?? 'unknown';
}
