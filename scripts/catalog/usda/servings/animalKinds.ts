import { DRY, type KindTable } from './kindTable';

const UNCOOKED = 'raw, unprepared, uncooked';

export const DAIRY_KINDS: KindTable = {
  defaultKind: 'milk',
  rules: [
    { kind: 'iceCream', has: 'ice cream, dessert bar, yogurt frozen' },
    { kind: 'yogurt', starts: 'yogurt' },
    { kind: 'eggnog', has: 'eggnog' },
    { kind: 'driedEgg', has: 'egg', ...DRY },
    { kind: 'eggDish', has: 'omelet, scrambled' },
    { kind: 'eggWhite', starts: 'egg white' },
    { kind: 'eggYolk', starts: 'egg yolk' },
    { kind: 'egg', has: 'egg' },
    { kind: 'fatOrOil', starts: 'butter' },
    { kind: 'gravy', starts: 'cheese sauce' },
    { kind: 'ricotta', has: 'ricotta, uncreamed' },
    { kind: 'cottageCheese', has: 'cottage' },
    { kind: 'gratedCheese', has: 'parmesan', alsoHas: 'grated, shredded, topping, low sodium' },
    { kind: 'cheese', has: 'cheese' },
    { kind: 'sourCream', has: 'sour cream, cream sour, sour dressing' },
    { kind: 'creamerPowder', has: 'cream substitute, topping', ...DRY },
    { kind: 'whippedTopping', has: 'topping, whipped' },
    { kind: 'halfAndHalf', has: 'half and half' },
    { kind: 'cream', starts: 'cream' },
    { kind: 'condensedMilk', has: 'condensed, evaporated, dulce de leche' },
    { kind: 'proteinPowder', has: 'supplement', ...DRY },
    { kind: 'milkPowder', ...DRY },
  ],
};

export const MEAT_KINDS: KindTable = {
  defaultKind: 'cookedMeat',
  rules: [
    { kind: 'luncheonMeat', has: 'canadian' },
    { kind: 'luncheonMeat', has: 'cured ham', alsoHas: 'country style' },
    { kind: 'fatOrOil', has: 'rendered fat' },
    { kind: 'rawBacon', has: 'bacon, breakfast strips, salt pork, jowl', alsoHas: UNCOOKED },
    { kind: 'cookedBacon', has: 'bacon, breakfast strips' },
    {
      kind: 'fatOrOil',
      has: `separable fat, external fat, seam fat, subcutaneous fat, intermuscular fat, backfat,
        leaf fat, suet, skin only, chicken skin, turkey skin, bbq skin`,
    },
    { kind: 'driedMeat', has: 'dried, dehydrated, jerky' },
    { kind: 'luncheonMeat', has: 'pate, pastrami, luncheon, sausage, bologna, thin sliced, deli' },
    { kind: 'meatWithSauce', has: 'gravy' },
    { kind: 'rawMeat', has: `${UNCOOKED}, always tender` },
  ],
};

export const SAUSAGE_KINDS: KindTable = {
  defaultKind: 'luncheonMeat',
  rules: [
    { kind: 'driedMeat', has: 'pepperoni, dry, dried, hard, stick', lacks: 'dry milk' },
    { kind: 'rawBacon', has: 'bacon', alsoHas: UNCOOKED },
    { kind: 'cookedBacon', has: 'bacon', lacks: 'canadian, sausage' },
    { kind: 'rawSausage', has: UNCOOKED, lacks: 'fully cooked' },
  ],
};

export const SEAFOOD_KINDS: KindTable = {
  defaultKind: 'cookedSeafood',
  rules: [
    { kind: 'anchovyOrCaviar', has: 'caviar, roe' },
    { kind: 'anchovyOrCaviar', has: 'anchovy', alsoHas: 'canned' },
    { kind: 'driedMeat', has: 'dried, salted' },
    { kind: 'smokedSeafood', has: 'smoked, pickled, kippered, gefiltefish' },
    { kind: 'rawSeafood', has: 'raw' },
  ],
};

export const FAT_KINDS: KindTable = {
  defaultKind: 'fatOrOil',
  rules: [
    { kind: 'cookingSpray', has: 'cooking spray' },
    { kind: 'minorCondiment', has: 'spray style' },
    { kind: 'fishOil', starts: 'fish oil' },
    { kind: 'creamerPowder', starts: 'butter replacement' },
    { kind: 'mayonnaise', has: 'mayonnaise, mayo, miracle whip, sandwich spread' },
    { kind: 'saladDressing', has: 'dressing', lacks: 'industrial' },
  ],
};
