import { BUTCHER_GROUPS, GROUP } from './groupCodes';
import type { FamilyTable } from './rule';

export const WHOLE_FOOD_FAMILY_TABLES: readonly FamilyTable[] = [
  {
    groups: [GROUP.dairy],
    rules: [
      {
        family: 'Frozen desserts',
        title: 'ice cream, frozen yogurt, dessert bar, milkshake',
        except: 'mix',
      },
      { family: 'Nutrition drinks and powders', title: 'supplement, breakfast powder, mix, whey' },
      { family: 'Sauces and gravies', title: 'sauce' },
      { family: 'Cheese', name: 'cheese' },
      { family: 'Yogurt', name: 'yogurt, kefir' },
      { family: 'Eggs', title: 'egg, omelet' },
      { family: 'Butter and spreads', title: 'butter' },
      { family: 'Jams and sweet spreads', title: 'dulce de leche' },
      { family: 'Cream and creamers', name: 'cream, topping, sour dressing' },
      { family: 'Milk and milk alternatives' },
    ],
  },
  {
    groups: [GROUP.spices],
    rules: [
      { family: 'Fresh herbs', name: 'fresh' },
      { family: 'Pickles and olives', title: 'caper' },
      { family: 'Condiments and dips', name: 'prepared, vinegar' },
      { family: 'Spices and seasonings' },
    ],
  },
  {
    groups: BUTCHER_GROUPS,
    rules: [
      { family: 'Oils and cooking fats', title: 'fat, backfat, suet' },
      {
        family: 'Organ meats',
        title: `brain, chitterlings, ears, feet, giblets, gizzard, heart, kidney, liver, lungs,
        pancreas, spleen, stomach, sweetbread, tail, testes, thymus, tongue, tripe, pate`,
      },
      { family: 'Sausages and bacon', title: 'bacon, breakfast strip, salt pork' },
      {
        family: 'Ham and deli meats',
        title: 'ham, cured, corned beef, pastrami, dried beef, luncheon meat',
      },
      { family: 'Poultry', groups: [GROUP.poultry] },
      { family: 'Red meat' },
    ],
  },
  {
    groups: [GROUP.sausages],
    rules: [
      { family: 'Organ meats', title: 'pate, liver, liverwurst, braunschweiger' },
      {
        family: 'Sausages and bacon',
        title: `sausage, bacon, frankfurter, frank, wiener, link, smokies, bratwurst, bockwurst,
        brotwurst, knackwurst, swisswurst, cheesefurter, chorizo, kielbasa, scrapple, meatball`,
      },
      { family: 'Ham and deli meats' },
    ],
  },
  {
    groups: [GROUP.fruit],
    rules: [
      { family: 'Condiments and dips', title: 'lemon juice, lime juice, cranberry sauce, relish' },
      { family: 'Juice', title: 'juice, nectar, smoothie' },
      { family: 'Pickles and olives', title: 'olive' },
      { family: 'Baking ingredients', title: 'peel, candied, maraschino, puree' },
      { family: 'Dried fruit', name: 'dried, dehydrated, raisin, date' },
      { family: 'Potatoes and starchy vegetables', title: 'plantain, breadfruit' },
      { family: 'Fruit' },
    ],
  },
  {
    groups: [GROUP.vegetables],
    rules: [
      { family: 'Juice', title: 'juice, smoothie, v8' },
      { family: 'Condiments and dips', title: 'ketchup, relish, yeast extract, wasabi' },
      { family: 'Sauces and gravies', title: 'tomato sauce, tomato paste, tomato puree' },
      {
        family: 'Pickles and olives',
        name: 'pickle, pickled, kimchi, sauerkraut, mustard salted, nacho',
      },
      { family: 'Flour and bran', title: 'flour' },
      { family: 'Baking ingredients', title: 'pie mix' },
      { family: 'Prepared dishes', title: 'souffle, pudding' },
      { family: 'Seaweed', name: 'seaweed' },
      { family: 'Mushrooms', title: 'mushroom' },
      { family: 'Sprouts', name: 'sprouted' },
      {
        family: 'Spices and seasonings',
        name: 'freeze dried, powder, celery flakes, onions dehydrated, ginger root',
      },
      { family: 'Fresh herbs', title: 'parsley, cilantro, chives, epazote, lemon grass' },
      {
        family: 'Leafy greens',
        title: `leaves, greens, spinach, vinespinach, lettuce, kale, chard, collards, arugula,
        cress, watercress, endive, escarole, radicchio, purslane, dock, borage, lambsquarters,
        celtuce, fireweed, bok choy`,
      },
      {
        family: 'Broccoli and cabbages',
        title: 'broccoli, cabbage, cauliflower, brussels sprout, kohlrabi',
      },
      {
        family: 'Potatoes and starchy vegetables',
        title: `potato, fries, hash brown, yam, taro, cassava, poi, yautia, arrowhead, arrowroot,
        tuber`,
      },
      {
        family: 'Fresh beans, peas and corn',
        title: 'bean, pea, corn, soybean, edamame, succotash, cowpea, pigeonpea',
      },
      {
        family: 'Root vegetables',
        title: `carrot, beet, turnip, parsnip, radish, rutabaga, celeriac, root, salsify, jicama,
        jerusalem artichoke`,
      },
      {
        family: 'Squash',
        title: 'squash, zucchini, pumpkin, gourd, waxgourd, chayote, bitter melon',
        except: 'flower',
      },
      { family: 'Onions and garlic', title: 'onion, scallion, garlic, leek, shallot' },
      { family: 'Tomatoes and peppers', title: 'tomato, tomatillo, pepper, pimento' },
      { family: 'Other vegetables' },
    ],
  },
  {
    groups: [GROUP.nuts],
    rules: [
      { family: 'Flour and bran', title: 'flour, meal' },
      { family: 'Juice', title: 'coconut water' },
      { family: 'Cream and creamers', title: 'coconut milk, coconut cream' },
      { family: 'Nut and seed butters', title: 'butter, tahini, paste' },
      { family: 'Nuts and seeds' },
    ],
  },
  {
    groups: [GROUP.seafood],
    rules: [
      { family: 'Shellfish', name: 'crustaceans, mollusks, jellyfish, surimi, frog, turtle' },
      { family: 'Fish' },
    ],
  },
  {
    groups: [GROUP.legumes],
    rules: [
      { family: 'Soy and fish sauces', title: 'soy sauce, miso' },
      { family: 'Nutrition drinks and powders', title: 'soy protein' },
      { family: 'Flour and bran', title: 'flour, meal' },
      { family: 'Nut and seed butters', title: 'peanut butter, peanut spread' },
      { family: 'Nuts and seeds', title: 'peanut' },
      { family: 'Yogurt', name: 'yogurt' },
      { family: 'Cream and creamers', name: 'creamer' },
      { family: 'Milk and milk alternatives', name: 'soymilk' },
      { family: 'Pasta and noodles', title: 'noodle, vermicelli' },
      { family: 'Candy and chocolate', title: 'yokan' },
      { family: 'Crackers', title: 'papad' },
      { family: 'Prepared dishes', title: 'chili, lasagna', except: 'beans chili' },
      {
        family: 'Tofu and meat alternatives',
        name: `tofu, tempeh, natto, okara, meatless, meat extender, curd, veggie,
        vegetarian fillet, vegetarian meatloaf, morningstar, worthington, loma linda,
        gardenburger, vitasoy`,
      },
      { family: 'Beans and lentils' },
    ],
  },
  {
    groups: [GROUP.grains],
    rules: [
      { family: 'Pasta and noodles', title: 'pasta, noodle, macaroni, spaghetti' },
      {
        family: 'Flour and bran',
        title: 'flour, bran, germ, cornmeal, cornstarch, semolina, gluten, tapioca',
      },
      { family: 'Rice and grains' },
    ],
  },
  {
    groups: [GROUP.indigenous],
    rules: [
      { family: 'Soups', title: 'stew, soup' },
      { family: 'Prepared dishes', title: 'agutuk, tamales, corned beef, chilchen' },
      { family: 'Oils and cooking fats', title: 'oil' },
      { family: 'Coffee and tea', title: 'tea' },
      { family: 'Bread', title: 'bread, frybread, tortilla' },
      { family: 'Organ meats', name: 'liver, kidney, heart, tongue, eye, marrow' },
      { family: 'Shellfish', name: 'ascidians, chiton, cockle, octopus, oopah, sea cucumber' },
      { family: 'Fish', name: 'fish, salmon, smelt, trout' },
      { family: 'Leafy greens', name: 'leaves, lambsquarters, nettle' },
      { family: 'Root vegetables', name: 'root, turnip, tuber' },
      { family: 'Rice and grains', title: 'corn, cornmeal, mush, wocas' },
      { family: 'Other vegetables', title: 'agave, cattail, mouse nut' },
      { family: 'Squash', title: 'squash' },
      { family: 'Nuts and seeds', title: 'nut, hazelnut' },
      {
        family: 'Fruit',
        title: `blackberries, blueberries, chokecherries, cloudberries, cranberries, cranberry,
        huckleberries, raspberries, salmonberries, melon, plum, pear, rose hip`,
      },
      { family: 'Poultry', title: 'duck, owl' },
      { family: 'Red meat' },
    ],
  },
];
