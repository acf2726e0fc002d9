import { GROUP } from './groupCodes';
import type { FamilyTable } from './rule';

export const PANTRY_FAMILY_TABLES: readonly FamilyTable[] = [
  {
    groups: [GROUP.baby],
    rules: [{ family: 'Infant formula', name: 'formula' }, { family: 'Baby food' }],
  },
  { groups: [GROUP.cereals], rules: [{ family: 'Breakfast cereals' }] },
  {
    groups: [GROUP.fats],
    rules: [
      { family: 'Dressings and mayonnaise', name: 'dressing, mayonnaise, sandwich spread' },
      { family: 'Oils and cooking fats', title: 'oil, shortening', except: 'spread' },
      { family: 'Butter and spreads', name: 'margarine, spread, butter light, butter replacement' },
      { family: 'Oils and cooking fats' },
    ],
  },
  {
    groups: [GROUP.soups],
    rules: [
      {
        family: 'Soy and fish sauces',
        title: 'fish sauce, oyster sauce, teriyaki, hoisin, worcestershire',
      },
      { family: 'Soups', name: 'soup, broth, chowder, bisque' },
      {
        family: 'Condiments and dips',
        name: `dip, salsa, picante, barbecue, sriracha, tabasco, pepper or hot, chili, tartar,
        cocktail, horseradish, wasabi, sauce steak, sauce plum, sauce duck`,
        except: "campbell's",
      },
      { family: 'Sauces and gravies', name: 'sauce, gravy, prego' },
      { family: 'Soups' },
    ],
  },
  {
    groups: [GROUP.beverages],
    rules: [
      {
        family: 'Alcoholic drinks',
        name: 'alcoholic, malt liquor, whiskey sour',
        except: 'non alcoholic',
      },
      {
        family: 'Nutrition drinks and powders',
        name: `protein, nutritional, supplement, meal replacement, muscle milk, ensure,
        slimfast`,
      },
      { family: 'Coffee and tea', name: 'coffee, tea' },
      {
        family: 'Milk and milk alternatives',
        name: `milk, cocoa, chocolate, malted, ovaltine, shake, horchata, carob, eggnog,
        strawberry flavor beverage`,
        except: 'soda',
      },
      { family: 'Juice', name: 'juice, coconut water, smoothie, ocean spray, v8' },
      { family: 'Water and soft drinks' },
    ],
  },
  {
    groups: [GROUP.baked],
    rules: [
      {
        family: 'Baking ingredients',
        name: `leavening, pie crust, phyllo, puff pastry, wrapper, bread crumbs, cracker meal,
        crumbs, flour mix, coating for, ice cream cone, ready crust`,
      },
      { family: 'Prepared dishes', name: 'stuffing, hush puppies' },
      {
        family: 'Cakes, pies and pastries',
        name: 'toaster pastries, pop tarts, sweet roll, cinnamon roll, pan dulce, pound cake',
      },
      { family: 'Cookies', name: 'cookie, graham, brownie' },
      { family: 'Crackers', name: 'cracker, crouton' },
      { family: 'Pancakes and waffles', name: 'pancake, waffle, french toast, eggo' },
      {
        family: 'Bread',
        name: `bread, bagel, english muffin, roll, tortilla, biscuit, focaccia, taco shell,
        tostada, hamburger bun, hot dog bun`,
        except: 'cake',
      },
      { family: 'Cookies', name: 'wafer, keebler, murray' },
      { family: 'Cakes, pies and pastries' },
    ],
  },
  {
    groups: [GROUP.sweets],
    rules: [
      { family: 'Snack bars', name: "fruit leather, tiger's milk" },
      { family: 'Candy and chocolate', name: 'candies, chewing gum, chocolate dark' },
      { family: 'Frozen desserts', name: 'ice cream, frozen, sherbet' },
      {
        family: 'Baking ingredients',
        name: 'baking chocolate, cocoa, frosting, gelatins, gums, pectin, pie filling, tablet',
      },
      { family: 'Puddings and desserts', name: 'pudding, dessert, custard, flan, rennin' },
      { family: 'Jams and sweet spreads', name: 'jam, jellies, marmalade, fruit butter, spread' },
      { family: 'Sugars and syrups', name: 'sugar, syrup, sweetener, honey, molasses, topping' },
      { family: 'Candy and chocolate' },
    ],
  },
  {
    groups: [GROUP.snacks],
    rules: [
      { family: 'Snack bars', name: 'bar, granola, fruit leather' },
      { family: 'Candy and chocolate', name: 'candy, fruit snack, fruit roll' },
      { family: 'Ham and deli meats', name: 'jerky, beef stick' },
      { family: 'Crackers', name: 'cracker, rice cake, corn cake, popcorn cake' },
      { family: 'Bread', name: 'pretzels soft' },
      { family: 'Nuts and seeds', name: 'trail mix' },
      { family: 'Savory snacks' },
    ],
  },
  {
    groups: [GROUP.fastFood, GROUP.meals, GROUP.restaurant],
    rules: [
      { family: 'Pizza', title: 'pizza' },
      { family: 'Frozen desserts', title: 'shake, milkshake, sundae, ice cream, mcflurry, frosty' },
      { family: 'Dressings and mayonnaise', title: 'dressing, vinaigrette' },
      {
        family: 'Sandwiches and burgers',
        name: `sandwich, hamburger, cheeseburger, burger, whopper, big mac, quarter pounder,
        sub, hotdog, corn dog, burrito, taco, quesadilla, wrap, mcmuffin, mcgriddles, mcchicken,
        filet o fish, croissan'wich, pockets, biscuit with, croissant with, muffin with,
        bagel with, in tortilla, cheese biscuit, sausage biscuit,
          breakfast biscuit, taquito`,
        except: 'pasta mix, salad',
      },
      { family: 'Potatoes and starchy vegetables', title: 'fries, potato, hash brown, tots' },
      { family: 'Pancakes and waffles', title: 'hotcake, french toast' },
      { family: 'Bread', title: 'biscuit, breadstick, english muffin', except: 'sausage' },
      { family: 'Yogurt', title: 'parfait' },
      { family: 'Juice', title: 'smoothie' },
      { family: 'Soups', title: 'soup' },
      { family: 'Cakes, pies and pastries', title: 'apple pie, cinnamon roll' },
      { family: 'Cookies', title: 'cookie' },
      {
        family: 'Poultry',
        title: `fried chicken, nugget, mcnugget, tender, strip, finger, chicken patty,
        chicken thigh, popcorn chicken`,
      },
      { family: 'Red meat', title: 'sirloin steak, pulled pork' },
      { family: 'Fish', title: 'fish, catfish' },
      { family: 'Shellfish', title: 'shrimp' },
    ],
  },
];
