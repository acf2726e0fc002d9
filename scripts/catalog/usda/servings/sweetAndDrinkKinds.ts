import { DRY, type KindTable } from './kindTable';

const LOW_CALORIE = 'low calorie, reduced calorie, diet, aspartame, saccharin, sugar free';

export const SWEET_KINDS: KindTable = {
  defaultKind: 'candy',
  rules: [
    { kind: 'chewingGum', starts: 'chewing gum' },
    { kind: 'bakingChocolate', has: "baking chocolate, confectioner's coating" },
    { kind: 'hardCandy', starts: 'candies hard, candies butterscotch' },
    { kind: 'candy', starts: 'candies' },
    { kind: 'cocoaPowder', starts: 'cocoa' },
    { kind: 'leavening', has: 'pectin, seed gums, rennin tablets' },
    { kind: 'yeastOrGelatin', starts: 'gelatins dry powder' },
    { kind: 'iceCream', has: 'ice cream, frozen, sherbet' },
    { kind: 'dessertTopping', starts: 'frosting, topping' },
    { kind: 'nutButter', has: 'hazelnut spread' },
    { kind: 'pieFilling', starts: 'pie filling' },
    { kind: 'honeyOrJam', has: 'honey, jam, jellies, marmalade, molasses, fruit butter, agave' },
    { kind: 'syrup', has: 'syrup' },
    { kind: 'sugar', starts: 'sugar, sweeteners for baking, sweeteners tabletop fructose' },
    { kind: 'sugarSubstitute', starts: 'sweetener' },
    { kind: 'sugarFreeDessertMix', has: 'dry mix', alsoHas: LOW_CALORIE, ...DRY },
    { kind: 'dryDessertMix', has: 'dry mix', ...DRY },
    { kind: 'pudding', has: 'pudding, dessert, custard, rennin' },
  ],
};

export const BEVERAGE_KINDS: KindTable = {
  defaultKind: 'beverage',
  rules: [
    { kind: 'proteinPowder', has: 'protein, shake mix', ...DRY },
    {
      kind: 'lightDrinkPowder',
      has: 'cocoa, whitener',
      alsoHas: `${LOW_CALORIE}, no sugar`,
      ...DRY,
    },
    { kind: 'sugarFreeDrinkPowder', has: LOW_CALORIE, lacks: 'dairy', ...DRY },
    { kind: 'instantCoffeeOrTea', has: 'coffee, tea', lacks: 'sweetened, cafe, ascorbic', ...DRY },
    { kind: 'drinkPowder', ...DRY },
    { kind: 'juiceConcentrate', has: 'concentrate, concentrated', lacks: 'prepared' },
    { kind: 'syrup', has: 'chocolate syrup', lacks: 'prepared' },
    { kind: 'cookingWine', has: 'wine cooking' },
    { kind: 'cocktail', has: 'daiquiri, pina colada, tequila sunrise, whiskey sour' },
    { kind: 'spirits', has: 'proof' },
    { kind: 'dessertWine', has: 'wine dessert, late harvest' },
    { kind: 'wine', has: 'wine, sake' },
    { kind: 'beer', has: 'beer, hard cider, malt liquor', lacks: 'root beer' },
    { kind: 'espresso', has: 'espresso' },
    { kind: 'milk', has: 'prepared with whole milk' },
    { kind: 'beverage', has: 'coffee, tea, carbonated, energy drink, vitamin water' },
    { kind: 'milk', has: 'milk, shake, cocoa, dairy, meal, ensure, boost, horchata' },
    {
      kind: 'juice',
      has: `juice, punch, lemonade, limeade, smoothie, drink, coconut water, v8, ocean spray`,
      lacks: 'soft drink, gatorade, powerade',
    },
  ],
};
