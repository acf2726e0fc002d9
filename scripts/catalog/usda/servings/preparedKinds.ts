import { DRY, type KindTable } from './kindTable';

export const SOUP_AND_SAUCE_KINDS: KindTable = {
  defaultKind: 'soup',
  rules: [
    { kind: 'bouillon', has: 'bouillon, broth', ...DRY },
    { kind: 'drySauceMix', has: 'gravy, sauce', ...DRY },
    { kind: 'instantNoodles', has: 'ramen', ...DRY },
    { kind: 'drySauceMix', above: { sodium: 6000 }, ...DRY },
    { kind: 'drySoupMix', ...DRY },
    { kind: 'condensedSoup', has: 'condensed', lacks: 'prepared' },
    { kind: 'soup', has: 'soup' },
    {
      kind: 'minorCondiment',
      has: 'worcestershire, tabasco, pepper or hot, sriracha, horseradish, wasabi, peppers hot',
    },
    { kind: 'majorCondiment', starts: 'sauce', has: 'teriyaki, fish, oyster, steak, sofrito' },
    { kind: 'gravy', has: 'gravy, pizza, pesto, alfredo, cocktail, enchilada' },
    { kind: 'pastaSauce', has: 'pasta, spaghetti', alsoHas: 'sauce' },
    { kind: 'gravy', starts: 'sauce', has: 'cheese, white' },
    { kind: 'dip', has: 'sauce, salsa, dip, pace' },
  ],
};

/** Fast foods, restaurant foods and packaged meals. */
export const MEAL_KINDS: KindTable = {
  defaultKind: 'mixedDish',
  rules: [
    { kind: 'dryDishMix', has: 'mix', lacks: 'prepared', below: { water: 45 } },
    { kind: 'dryDishMix', has: 'unprepared', ...DRY },
    { kind: 'dryDishMix', has: 'meal kits, fresh refrigerated' },
    { kind: 'saladTopping', has: 'for sundaes' },
    { kind: 'sundae', has: 'sundae, mcflurry, parfait' },
    { kind: 'iceCream', has: 'cone, ice cream' },
    { kind: 'milk', has: 'shake, frosty' },
    {
      kind: 'appetizer',
      has: 'egg roll, pizza roll, potsticker, dumpling, taquito, mozzarella',
      lacks: 'pocket, chicken and dumplings',
    },
    {
      kind: 'sandwichOrPizza',
      has: `sandwich, sub, pizza, hamburger, cheeseburger, burger, whopper, big mac, pounder,
        filet o fish, mcchicken, mcmuffin, mcgriddles, croissan'wich, burrito, taco, quesadilla,
        wrap, pocket, turnover, corn dog, tamale, pupusas, empanada, arepa, nachos, stack,
        hotdog, in tortilla, classic double, hot 'n juicy`,
      lacks: 'taco salad',
    },
    {
      kind: 'sandwichOrPizza',
      has: 'biscuit, croissant, muffin, bagel',
      alsoHas: 'egg, sausage, ham, chicken',
    },
    { kind: 'soup', has: 'soup' },
    { kind: 'eggDish', has: 'egg scrambled' },
    { kind: 'mashedPotato', has: 'mashed, potato salad' },
    { kind: 'mixedDish', has: 'salad', alsoHas: 'with grilled chicken, with crispy chicken, taco' },
    { kind: 'salad', has: 'salad, coleslaw, apple dippers' },
    { kind: 'friedPotato', has: 'fries, french fried, hash brown, onion rings, wedges, plantain' },
    { kind: 'pancake', has: 'hotcake, pancake, french toast' },
    { kind: 'biscuitOrTortilla', has: 'biscuit, breadstick, hush puppies, english muffin' },
    { kind: 'pastry', has: 'cinnamon roll, bunuelos' },
    { kind: 'cookie', has: 'cookie' },
    { kind: 'pie', has: 'apple pie' },
    { kind: 'pudding', has: 'pudding' },
    { kind: 'cannedBeans', has: 'refried' },
    { kind: 'cookedGrain', has: 'spanish rice, mexican rice' },
    { kind: 'fatOrOil', has: 'skin and breading', lacks: 'meat' },
    { kind: 'dip', starts: "mcdonald's", has: 'sauce, dressing, vinaigrette' },
    {
      kind: 'meatWithSauce',
      has: `pulled pork, salisbury, general tso's, lemon chicken, orange chicken, sesame chicken,
        sweet and sour, chicken parmesan, chicken parmigiana`,
      lacks: 'entree',
    },
    {
      kind: 'cookedMeat',
      has: `fried chicken, popcorn chicken, nugget, mcnuggets, tenders, strip, fingers, breaded,
        battered, steak, fish fillet, catfish, shrimp, tenderloin, sausage patty`,
      lacks: 'vegetables',
    },
  ],
};

export const BABY_FOOD_KINDS: KindTable = {
  defaultKind: 'babyFood',
  rules: [
    { kind: 'infantFormulaPowder', has: 'formula', ...DRY },
    {
      kind: 'infantFormulaConcentrate',
      has: 'formula',
      alsoHas: 'concentrate',
      below: { water: 80 },
    },
    { kind: 'infantFormula', has: 'formula' },
    { kind: 'babyBar', has: 'bar' },
    { kind: 'dryBabyCereal', has: 'cereal', lacks: 'snack', ...DRY },
    { kind: 'babySnack', ...DRY },
    { kind: 'babyJuice', has: 'juice, water, fluid replacement, beverage' },
    { kind: 'babyMeat', starts: 'babyfood meat' },
  ],
};

/** American Indian and Alaska Native foods, a group that holds every kind of food. */
export const INDIGENOUS_FOOD_KINDS: KindTable = {
  defaultKind: 'cookedMeat',
  rules: [
    { kind: 'iceCream', has: 'agutuk' },
    { kind: 'nuts', has: 'pinon, hazelnuts' },
    { kind: 'fatOrOil', above: { fat: 60 } },
    { kind: 'beverage', has: 'tea, beverage' },
    { kind: 'soup', has: 'soup, stew' },
    { kind: 'cookedHotCereal', has: 'mush' },
    { kind: 'sandwichOrPizza', has: 'tamales, in tortilla' },
    { kind: 'bread', has: 'bread, frybread, tortilla' },
    { kind: 'flour', has: 'cornmeal' },
    { kind: 'dryGrain', starts: 'corn, wocas', ...DRY },
    { kind: 'driedFruit', starts: 'agave', has: 'dried' },
    { kind: 'anchovyOrCaviar', starts: 'fish', has: 'eggs', lacks: 'kelp' },
    { kind: 'driedMeat', has: 'dried, dry' },
    { kind: 'smokedSeafood', has: 'smoked, kippered' },
    { kind: 'ingredientFruit', starts: 'cranberry, cranberries, rose hips, chokecherries' },
    {
      kind: 'fruit',
      starts: `blackberries, blueberries, cloudberries, huckleberries, salmonberries, raspberries,
        melon, plums, prickly pears`,
    },
    {
      kind: 'vegetable',
      has: 'leaves, roots, corn, squash, agave, cattail, lambsquarters, turnips, nettles, tuber',
    },
    { kind: 'rawMeat', has: 'raw' },
  ],
};
