/**
 * Grams customarily eaten on one occasion, by kind of food, after FDA's reference amounts
 * (21 CFR 101.12). Where FDA gives a volume, the value is a typical weight of that volume.
 * docs/servings.md gives the source of each value.
 */
export const REFERENCE_AMOUNTS = {
  // Bakery products
  bagelOrMuffin: 110,
  biscuitOrTortilla: 55,
  bread: 50,
  brownie: 40,
  heavyCake: 125,
  cake: 80,
  lightCake: 55,
  pastry: 55,
  cookie: 30,
  plainCracker: 15,
  saladTopping: 7,
  wrapper: 20,
  pancake: 110,
  waffle: 85,
  grainBar: 40,
  pie: 125,
  bakingMix: 40,

  // Beverages
  beverage: 360,
  juice: 240,

  // Cereals and grains
  cookedHotCereal: 240,
  dryHotCereal: 40,
  puffedCereal: 15,
  breakfastCereal: 40,
  denseCereal: 60,
  branOrGerm: 15,
  flour: 30,
  starch: 10,
  cookedGrain: 140,
  dryGrain: 45,
  cookedPasta: 140,
  dryPasta: 55,
  stuffing: 100,

  // Dairy and eggs
  cheese: 30,
  cottageCheese: 110,
  ricotta: 55,
  gratedCheese: 5,
  cream: 15,
  creamerPowder: 2,
  halfAndHalf: 30,
  sourCream: 30,
  condensedMilk: 35,
  eggnog: 125,
  milk: 245,
  yogurt: 170,
  egg: 50,
  eggDish: 110,

  // Desserts and sweets
  iceCream: 90,
  sundae: 180,
  pudding: 130,
  dessertTopping: 35,
  whippedTopping: 8,
  pieFilling: 85,
  candy: 30,
  hardCandy: 15,
  bakingChocolate: 15,
  chewingGum: 3,
  cocoaPowder: 5,
  honeyOrJam: 20,
  sugar: 8,
  syrup: 40,

  // Fats and oils
  fatOrOil: 14,
  cookingSpray: 0.25,
  saladDressing: 30,
  mayonnaise: 15,

  // Meat, poultry and seafood
  cookedMeat: 85,
  rawMeat: 110,
  cookedSeafood: 85,
  rawSeafood: 110,
  meatWithSauce: 140,
  luncheonMeat: 55,
  cookedBacon: 15,
  driedMeat: 30,
  smokedSeafood: 55,
  anchovyOrCaviar: 15,

  // Fruits
  fruit: 140,
  driedFruit: 40,
  ingredientFruit: 50,
  watermelon: 280,
  fruitRelish: 70,
  lemonJuice: 5,
  olive: 15,

  // Legumes, nuts and seeds
  cookedBeans: 90,
  cannedBeans: 130,
  dryBeans: 35,
  tofu: 85,
  nuts: 30,
  nutButter: 32,
  nutFlour: 15,

  // Vegetables
  vegetable: 85,
  cannedVegetable: 130,
  driedVegetable: 5,
  chiliOrScallion: 30,
  garnish: 4,
  potato: 110,
  friedPotato: 70,
  mashedPotato: 140,

  // Mixed dishes
  appetizer: 85,
  mixedDish: 240,
  sandwichOrPizza: 140,
  salad: 100,
  soup: 245,

  // Sauces and seasonings
  pastaSauce: 125,
  gravy: 60,
  dip: 30,
  majorCondiment: 15,
  minorCondiment: 5,
  seasoningPaste: 5,
  spice: 0.5,
  salt: 1.5,
  leavening: 0.6,

  // Regulatory values that were not checked against a copy of the regulation
  pickle: 30,
  relish: 15,
  sprouts: 10,
  tomatoPaste: 30,
  tomatoPuree: 60,
  rawBacon: 30,
  rawSausage: 75,
  babyFood: 110,
  babyJuice: 120,
  dryBabyCereal: 15,
  babySnack: 7,

  // US standard drinks
  beer: 355,
  wine: 148,
  dessertWine: 103,
  spirits: 42,

  // Estimates for foods without a reference weight, most as the amount that makes one serving
  cocktail: 140,
  condensedSoup: 125,
  drySoupMix: 18,
  bouillon: 4,
  drySauceMix: 7,
  seasoningMix: 5,
  dryDessertMix: 24,
  sugarFreeDessertMix: 8,
  dryDishMix: 70,
  dryPotatoMix: 25,
  milkPowder: 25,
  proteinPowder: 30,
  drinkPowder: 22,
  instantCoffeeOrTea: 2,
  sugarFreeDrinkPowder: 2,
  juiceConcentrate: 70,
  eggWhite: 33,
  eggYolk: 17,
  driedEgg: 10,
  pieCrust: 25,
  sugarSubstitute: 1,
  yeastOrGelatin: 2,
  fishOil: 4.5,
  coconutMilk: 60,
  infantFormula: 152,
  infantFormulaConcentrate: 78,
  infantFormulaPowder: 20,
} as const satisfies Record<string, number>;

export type FoodKind = keyof typeof REFERENCE_AMOUNTS;
