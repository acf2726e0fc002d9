import { DRY, type KindTable } from './kindTable';

export const FRUIT_KINDS: KindTable = {
  defaultKind: 'fruit',
  rules: [
    { kind: 'lemonJuice', starts: 'lemon juice, lime juice' },
    { kind: 'garnish', starts: 'lemon peel, orange peel, maraschino' },
    { kind: 'juiceConcentrate', has: 'undiluted' },
    { kind: 'juice', has: 'juice, nectar, smoothie', lacks: 'juice pack' },
    { kind: 'friedPotato', has: 'fried' },
    { kind: 'olive', starts: 'olive' },
    { kind: 'fruitRelish', has: 'cranberry sauce, relish' },
    { kind: 'candy', has: 'candied' },
    { kind: 'driedFruit', below: { water: 40 } },
    { kind: 'ingredientFruit', starts: 'avocado, cranberries, lemon, lime' },
    { kind: 'watermelon', starts: 'watermelon' },
  ],
};

export const VEGETABLE_KINDS: KindTable = {
  defaultKind: 'vegetable',
  rules: [
    { kind: 'juice', has: 'juice, smoothie, v8', lacks: 'packed in' },
    { kind: 'majorCondiment', has: 'catsup' },
    { kind: 'minorCondiment', has: 'wasabi, yeast extract' },
    { kind: 'relish', has: 'relish' },
    { kind: 'pickle', has: 'pickle, pickled, sauerkraut, kimchi, grape leaves, mustard salted' },
    { kind: 'spice', has: 'freeze dried' },
    { kind: 'flour', has: 'flour' },
    { kind: 'dryPotatoMix', starts: 'potatoes', ...DRY },
    { kind: 'driedVegetable', has: 'dried, dehydrated', below: { water: 60 } },
    { kind: 'driedVegetable', ...DRY },
    {
      kind: 'garnish',
      starts: 'parsley, chives, coriander, garlic, ginger, pimento, lemon grass, epazote',
    },
    { kind: 'sprouts', starts: 'alfalfa, radish seeds' },
    { kind: 'rawSeaweed', starts: 'seaweed' },
    {
      kind: 'chiliOrScallion',
      has: `hot chili, hot chile, peppers chili, jalapeno, serrano, scallion, onions spring,
        young green, welsh, shallot`,
    },
    { kind: 'tomatoPaste', starts: 'tomato', has: 'paste' },
    { kind: 'tomatoPuree', starts: 'tomato', has: 'puree, sauce' },
    {
      kind: 'friedPotato',
      has: 'french fried, hash brown, puffs, pancakes, wedges, onion rings',
    },
    { kind: 'friedPotato', starts: 'potatoes', has: 'skin', lacks: 'flesh' },
    {
      kind: 'mashedPotato',
      has: 'mashed, candied, au gratin, scalloped, potato salad',
      lacks: 'squash',
    },
    { kind: 'pieFilling', has: 'pie mix' },
    { kind: 'cannedVegetable', has: 'canned, stewed', lacks: 'drained' },
    { kind: 'potato', has: 'potato, potatoes, yam', lacks: 'leaves' },
    { kind: 'eggDish', has: 'souffle, pudding' },
  ],
};

export const LEGUME_KINDS: KindTable = {
  // The remaining foods are meat substitutes, which take the amount of the food they replace.
  defaultKind: 'cookedMeat',
  rules: [
    { kind: 'majorCondiment', starts: 'soy sauce' },
    { kind: 'seasoningPaste', has: 'miso, fuyu' },
    { kind: 'cream', has: 'creamer' },
    { kind: 'yogurt', has: 'yogurt' },
    { kind: 'eggnog', has: 'nog' },
    { kind: 'milk', has: 'soymilk, silk' },
    { kind: 'nutButter', has: 'peanut butter, peanut spread' },
    { kind: 'cocoaPowder', starts: 'carob flour' },
    { kind: 'nutFlour', starts: 'peanut flour' },
    { kind: 'flour', has: 'flour, soy meal, meat extender' },
    { kind: 'proteinPowder', starts: 'soy protein' },
    { kind: 'nuts', starts: 'peanuts' },
    { kind: 'nuts', has: 'roasted', ...DRY },
    { kind: 'dip', has: 'hummus, sandwich spread' },
    { kind: 'saladTopping', has: 'bacon bits' },
    { kind: 'sandwichOrPizza', has: 'biscuit, pizza', lacks: 'burger' },
    { kind: 'cookedBacon', has: 'bacon, stripples', lacks: 'beans' },
    { kind: 'candy', starts: 'yokan' },
    { kind: 'plainCracker', starts: 'papad' },
    { kind: 'dryPasta', starts: 'noodles, vermicelli' },
    { kind: 'driedTofu', has: 'koyadofu' },
    { kind: 'dryBeans', ...DRY },
    { kind: 'tofu', has: 'tofu, tempeh, natto' },
    { kind: 'mixedDish', has: 'chili, lasagna, entree' },
    { kind: 'luncheonMeat', has: 'sausage, link, frank, frankfurter, veggie dog, luncheon, roll' },
    { kind: 'cannedBeans', has: 'beans baked, baked beans, refried, pork and beans' },
    { kind: 'cannedBeans', has: 'canned', lacks: 'drained, worthington, loma linda' },
    { kind: 'cookedBeans', has: 'beans, mature seeds', lacks: 'burger' },
  ],
};

export const NUT_KINDS: KindTable = {
  defaultKind: 'nuts',
  rules: [
    { kind: 'juice', has: 'coconut water' },
    { kind: 'coconutMilk', has: 'coconut milk' },
    { kind: 'nutButter', has: 'butter, paste, cream' },
    { kind: 'nutFlour', has: 'flour, meal, desiccated' },
  ],
};

export const SPICE_KINDS: KindTable = {
  defaultKind: 'spice',
  rules: [
    { kind: 'salt', starts: 'salt' },
    { kind: 'majorCondiment', starts: 'vinegar' },
    { kind: 'relish', starts: 'capers' },
    { kind: 'minorCondiment', has: 'prepared, extract' },
    { kind: 'seasoningMix', has: 'mix', below: { sodium: 10000 } },
    { kind: 'salt', has: 'mix' },
    { kind: 'garnish', has: 'fresh' },
  ],
};
