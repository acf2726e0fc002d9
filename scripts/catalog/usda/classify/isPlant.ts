import type { UsdaFood } from '../usdaFood';
import { BUTCHER_GROUPS, GROUP } from './groupCodes';
import { compileRules, type Condition, type RuleSubject } from './rule';
import { compileWords } from '../wordList';

const ANIMAL_GROUPS: readonly string[] = [
  ...BUTCHER_GROUPS,
  GROUP.dairy,
  GROUP.sausages,
  GROUP.seafood,
];

/** Phrases that contain an animal word but name a plant food. They are removed before the test. */
const PLANT_PHRASES = compileWords(
  `almond milk, coconut milk, rice milk, soy milk, coconut cream, coconut meat,
  grated meat, peanut butter, almond butter, cashew butter, sesame butter, seed butter,
  cocoa butter, nutmeg butter, ucuhuba butter, fruit butter, bread and butter, mushrooms oyster,
  vegetable oyster, cream style, cream of tartar, cream of wheat, cream of rice, cream soda,
  desiccated creamed, soy yogurt, tofu yogurt, curd cheese, steak fries, steak cut,
  made without egg, hamburger or hotdog, hamburger or hot dog, relish hamburger,
  poultry seasoning`,
  'gi'
);

/** Animal ingredients, and dishes that usually contain one. */
const ANIMAL_WORDS =
  compileWords(`meat, beef, pork, ham, bacon, lard, tallow, frank, frankfurter, sausage, meatball,
  chicken, turkey, poultry, mutton, fish, clam, oyster, shrimp, anchovy, egg, eggnog, milk,
  buttermilk, dairy, whey, cheese, cheddar, parmesan, queso, nacho, ranch, butter, cream, creme,
  creamed, yogurt, honey, gelatin, marshmallow, krispies treats,
  caramel, mayonnaise, worcestershire, souffle,
  pudding, au gratin, scalloped, potato salad, potato pancakes, o'brien, potatoes mashed,
  chili with beans, cooked candied, latte, mocha, cappuccino, cafe, whitener, pina colada,
  horchata, naan, paratha, biscuit, cornbread, bread banana, irish soda, garlic bread,
  chocolate coated, chocolate chip, leaves in oil, confectioner's coating, kimchi, with omega 3`);

/** Foods that are of plants unless their name or their cholesterol says otherwise. */
const findPlantRule = compileRules<Condition>([
  { groups: [GROUP.fruit, GROUP.vegetables, GROUP.nuts, GROUP.grains, GROUP.spices] },
  {
    groups: [GROUP.legumes],
    families: ['Beans and lentils', 'Nuts and seeds', 'Nut and seed butters', 'Flour and bran'],
    except: 'refried',
  },
  // Meat substitutes often contain egg white or milk protein, so only named soy foods pass.
  {
    groups: [GROUP.legumes],
    name: `tofu, tempeh, natto, okara, miso, soy sauce, soy protein, soymilk, silk, vegan,
      refried beans canned vegetarian, refried beans canned fat free, noodles, vermicelli, papad,
      yokan, curd`,
  },
  {
    groups: [GROUP.fats],
    families: ['Oils and cooking fats'],
    name: 'oil, vegetable, soy, soybean, palm, coconut',
  },
  { families: ['Juice', 'Coffee and tea', 'Water and soft drinks', 'Alcoholic drinks'] },
  { families: ['Sugars and syrups', 'Jams and sweet spreads'], except: 'chocolate, topping' },
  {
    groups: [GROUP.indigenous],
    families: [
      'Fruit',
      'Leafy greens',
      'Root vegetables',
      'Other vegetables',
      'Squash',
      'Nuts and seeds',
      'Rice and grains',
    ],
  },
  {
    name: `leavening, cocoa dry powder, baking chocolate unsweetened, pectin, seed gums,
      almond milk, rice milk, coconut milk, protein powder soy based, oats regular and quick`,
  },
  {
    groups: [GROUP.soups],
    title: `salsa, hot sauce, chili sauce, sriracha, tabasco, teriyaki, hoisin, plum sauce,
      vegetable broth, vegetarian, pasta sauce`,
  },
]);

/** Foods whose recipes vary. They pass only with a measured cholesterol of 0. */
const findVariableRecipeRule = compileRules<Condition>([
  {
    groups: [GROUP.baked, GROUP.snacks, GROUP.indigenous],
    families: ['Bread', 'Crackers', 'Savory snacks', 'Nuts and seeds'],
    except: `gluten free, barbecue, taco flavor, seasoned, sandwich, bread protein,
      bread potato, pepperidge`,
  },
  {
    families: ['Breakfast cereals'],
    except: 'frosted, chocolate, cocoa, lucky charms, protein, special k',
  },
  { title: 'fruit leather, italian ice, ice pop, hard candy' },
]);

/** Tests whether a food has no animal ingredient. A food in doubt does not pass. */
export function isPlant(subject: RuleSubject, values: UsdaFood['values']): boolean {
  if (ANIMAL_GROUPS.includes(subject.groupCode)) return false;
  if (ANIMAL_WORDS.test(subject.name.replace(PLANT_PHRASES, ''))) return false;

  const cholesterolMg = values.get('cholesterol')?.amount;
  if (findPlantRule(subject)) return cholesterolMg === undefined || cholesterolMg === 0;
  return cholesterolMg === 0 && findVariableRecipeRule(subject) !== undefined;
}
