import { normalizeText, splitList } from '@/scripts/catalog/usda/wordList';

import { queryCatalog } from '../support/queryCatalog';

/** Model-labelled. Each entry is a title, then optionally ":" and a part of the subtitle. */
const STAPLES = splitList(`oats, oats:cooked, granola, brown rice:cooked, white rice:cooked,
  wild rice:cooked, pasta:cooked, whole wheat pasta:cooked, egg noodles:cooked, quinoa:cooked,
  couscous:cooked, barley:cooked, bulgur:cooked, white bread, whole wheat bread, rye bread,
  pita bread, garlic bread, bagels, english muffins, tortillas, saltines, popcorn, rice cakes,
  lentils:boiled, chickpeas:canned, black beans:boiled, kidney beans:canned, pinto beans:boiled,
  split peas:boiled, baked beans, refried beans, hummus, edamame, tofu:firm, tempeh, miso,
  veggie burgers, soymilk, almond milk, rice milk, coconut milk, soy sauce, peanut butter, peanuts,
  almonds, walnuts, cashews, pecans, pistachios, brazil nuts, chia seeds, flaxseed, hemp seeds,
  pumpkin seeds, sunflower seeds, tahini, apples:raw, bananas:raw, oranges:raw, grapes:raw,
  strawberries:raw, blueberries:raw, raspberries:raw, pears:raw, peaches:raw, plums:raw,
  cherries:raw, kiwifruit:raw, mangos:raw, pineapple:raw, watermelon:raw, cantaloupe:raw,
  grapefruit:raw, lemons:raw, avocados:raw, raisins, prunes, dates, apricots:dried, figs:dried,
  olives, applesauce, orange juice, apple juice, lemonade, potatoes:baked, potatoes:boiled,
  sweet potato:baked, french fries, carrots:raw, broccoli:raw, broccoli:boiled, spinach:raw,
  kale:raw, romaine lettuce, cabbage:raw, cauliflower:raw, brussels sprouts:boiled, tomatoes:raw,
  tomatoes:canned, cucumber:raw, celery:raw, onions:raw, garlic:raw, red bell peppers:raw,
  zucchini:raw, eggplant:boiled, asparagus:boiled, green beans:boiled, green peas:frozen,
  sweet corn:canned, beets:boiled, butternut squash:baked, white mushrooms:raw,
  shiitake mushrooms:cooked, oyster mushrooms, sauerkraut, whole milk, skim milk, yogurt:plain,
  greek yogurt:plain, butter:salted, margarine, cheddar cheese, mozzarella cheese, feta cheese,
  parmesan cheese, swiss cheese, cottage cheese, cream cheese, sour cream, vanilla ice cream,
  egg:raw, egg:hard boiled, egg white, chicken breast:roasted, chicken thigh:roasted,
  turkey breast:roasted, ground turkey, ground beef, beef ribeye, beef liver, pork chop,
  pork tenderloin, bacon, ham, pork sausage, frankfurter, lamb leg, salmon:cooked, salmon:canned,
  salmon:smoked, tuna:canned in water, sardines:canned, mackerel:cooked, cod:cooked,
  tilapia:cooked, trout:cooked, shrimp:cooked, mussels:cooked, olive oil, canola oil, mayonnaise,
  ketchup, mustard, salsa, pasta sauce, chicken broth, tomato soup, cheese pizza, honey, jam,
  maple syrup, dark chocolate, coffee:brewed, espresso, black tea:brewed, green tea:brewed, cola,
  beer, red wine`);

let everydayFoods: { title: string; subtitle: string }[];

beforeAll(async () => {
  everydayFoods = await queryCatalog(
    `SELECT title, subtitle FROM food WHERE table_id = 'usda' AND is_everyday`
  );
});

function hasEverydayEntry(staple: string): boolean {
  const [title, form = ''] = staple.split(':');
  return everydayFoods.some(
    (food) => normalizeText(food.title) === title && normalizeText(food.subtitle).includes(form)
  );
}

test('every staple has an everyday entry in its usual form', () => {
  expect(STAPLES.filter((staple) => !hasEverydayEntry(staple))).toEqual([]);
});
