import { BUTCHER_GROUPS, GROUP } from './groupCodes';
import { compileRules, type Condition, type RuleSubject } from './rule';
import { splitList } from '../wordList';

interface VariantRule extends Condition {
  key: string;
}

/** Foods that share a key although their titles do not say so. The first match applies. */
const RENAMING_RULES: readonly VariantRule[] = [
  { key: 'infant formula', families: ['Infant formula'] },
  { key: 'baby cereal', families: ['Baby food'], name: 'cereal' },
  { key: 'baby food', families: ['Baby food'] },
  { key: 'ground beef', groups: [GROUP.beef], title: 'ground, patties' },
  { key: 'beef ribs', groups: [GROUP.beef], title: 'ribs' },
  {
    key: 'beef steak',
    groups: [GROUP.beef],
    families: ['Red meat'],
    name: 'steak, filet, broiled, grilled, fried',
  },
  { key: 'beef', groups: [GROUP.beef], families: ['Red meat'] },
  { key: 'ground pork', groups: [GROUP.pork], title: 'ground' },
  { key: 'pork ribs', groups: [GROUP.pork], title: 'ribs, spareribs' },
  { key: 'pork belly', groups: [GROUP.pork], title: 'belly' },
  { key: 'pork', groups: [GROUP.pork], families: ['Red meat'] },
  { key: 'chicken', groups: [GROUP.poultry], title: 'capon, cornish hen' },
  { key: 'deli turkey', groups: [GROUP.sausages], title: 'turkey breast' },
  { key: 'deli turkey', groups: [GROUP.sausages], name: 'turkey white' },
  { key: 'deli chicken', groups: [GROUP.sausages], title: 'chicken breast' },
  { key: 'processed cheese', families: ['Cheese'], name: 'process, american, cheese spread' },
  { key: 'milk', groups: [GROUP.dairy], title: 'whole milk, skim milk' },
  { key: 'egg', families: ['Eggs'], title: 'omelet' },
  {
    key: 'oats',
    groups: [GROUP.cereals, GROUP.grains],
    title: 'oats, oatmeal',
    except: 'ready to eat',
  },
  { key: 'wheat germ', name: 'wheat germ', groups: [GROUP.cereals, GROUP.grains] },
  { key: 'granola', groups: [GROUP.cereals], name: 'granola' },
  { key: 'breakfast cereal', name: 'cereals ready to eat' },
  { key: 'laver', families: ['Seaweed'], name: 'laver' },
  { key: 'edamame', title: 'green soybeans' },
  { key: 'green beans', title: 'wax beans' },
  { key: 'black beans', title: 'black turtle beans' },
  { key: 'white beans', title: 'small white beans' },
  { key: 'potatoes', title: 'russet potatoes, red potatoes, white potatoes, potato skins' },
  { key: 'mushrooms', title: 'white mushrooms, cremini, portabella', families: ['Mushrooms'] },
  { key: 'liverwurst', title: 'braunschweiger, liver sausage, liverwurst' },
  { key: 'sweet corn', families: ['Fresh beans, peas and corn'], title: 'corn', except: 'pudding' },
  { key: 'onions', title: 'sweet onions', groups: [GROUP.vegetables] },
  { key: 'lemon juice', title: 'lemon juice' },
  { key: 'surimi', title: 'imitation crab' },
  { key: 'soy yogurt', title: 'tofu yogurt' },
  { key: 'whole wheat pasta', title: 'whole grain pasta' },
  { key: 'pasta', groups: [GROUP.grains], title: 'macaroni, spaghetti' },
  { key: 'margarine', title: 'vegetable oil butter spread' },
  { key: 'beer', title: 'malt liquor' },
  { key: 'herbal tea', title: 'hibiscus tea' },
  { key: 'bean with ham soup', title: 'bean & ham soup' },
  { key: 'split pea and ham soup', title: 'split pea with ham soup' },
  { key: 'chicken rice soup', title: 'chicken with rice soup' },
  { key: 'chicken vegetable soup', title: 'chicken and vegetable soup, vegetable chicken soup' },
  { key: 'chicken noodle soup', title: 'chunky chicken noodle soup' },
  { key: 'vegetable soup', title: 'chunky vegetable soup' },
  { key: 'spirits', families: ['Alcoholic drinks'], name: 'distilled' },
  { key: 'energy drink', name: 'energy drink' },
  {
    key: 'soda',
    families: ['Water and soft drinks'],
    name: 'carbonated',
    except: 'water, club soda',
  },
  {
    key: 'fruit drink',
    groups: [GROUP.beverages],
    families: ['Juice', 'Water and soft drinks'],
    title: 'drink, punch, cocktail, splash',
  },
  { key: 'coconut milk drink', groups: [GROUP.beverages], title: 'coconut milk' },
  { key: 'soymilk', name: 'soymilk' },
  { key: 'tofu', families: ['Tofu and meat alternatives'], name: 'tofu' },
  {
    key: 'meat substitute',
    families: ['Tofu and meat alternatives'],
    except: 'tempeh, natto, okara, curd',
  },
  { key: 'salad dressing', families: ['Dressings and mayonnaise'], except: 'mayonnaise' },
  { key: 'pizza', families: ['Pizza'] },
  { key: 'cookies', families: ['Cookies'] },
  { key: 'nutrition bar', name: 'formulated bar' },
];

/** Within these foods, a title that contains one of the words takes that word as its key. */
const SHARED_NOUN_RULES: readonly (Condition & { title: string })[] = [
  {
    groups: BUTCHER_GROUPS,
    families: ['Red meat', 'Poultry'],
    title: `chicken breast, chicken skin, chicken, turkey breast, turkey skin, turkey, duck,
      goose, lamb, veal, bison, venison, elk, emu, ostrich`,
  },
  {
    families: ['Sausages and bacon', 'Ham and deli meats'],
    title: 'bologna, frankfurter, salami, pastrami, pepperoni, sausage, loaf',
  },
  { families: ['Organ meats'], title: 'pate' },
  {
    families: ['Cheese'],
    title: `parmesan, cheddar, mozzarella, ricotta, feta, brie, camembert, gouda, edam,
      gruyere, provolone, romano, cottage cheese`,
  },
  { families: ['Milk and milk alternatives'], title: 'almond milk' },
  { families: ['Yogurt'], title: 'greek yogurt, soy yogurt, yogurt' },
  { families: ['Cream and creamers'], title: 'sour cream, coconut cream, creamer, cream, topping' },
  {
    families: ['Butter and spreads', 'Oils and cooking fats', 'Dressings and mayonnaise'],
    title: 'shortening, margarine, mayonnaise',
  },
  {
    groups: [GROUP.vegetables],
    title: 'bell peppers, chili peppers, pickles, carrots, tomatoes, turnip greens',
    except: 'peas and carrots, sun dried',
  },
  { groups: [GROUP.vegetables], title: 'lettuce, broccoli', except: 'cornsalad, raab, chinese' },
  {
    families: ['Fish', 'Shellfish'],
    title: 'salmon, trout, crab, lobster, bass',
    except: 'imitation',
  },
  { families: ['Nuts and seeds'], title: 'walnuts, sesame seeds' },
  { families: ['Soy and fish sauces'], title: 'soy sauce' },
  { families: ['Sauces and gravies'], title: 'gravy' },
  { families: ['Alcoholic drinks'], title: 'wine, beer' },
  {
    families: ['Coffee and tea'],
    title: 'coffee substitute, coffee, black tea, green tea, oolong tea, herbal tea, tea',
  },
  { families: ['Water and soft drinks'], title: 'tonic water, water' },
  { families: ['Bread'], title: 'bagels, english muffins, tortillas, rolls, biscuits' },
  { families: ['Crackers', 'Pancakes and waffles'], title: 'crackers, pancakes, waffles' },
  {
    families: ['Cakes, pies and pastries'],
    title: 'toaster pastries, cake, pie, muffins, croissants',
  },
  {
    families: ['Frozen desserts', 'Puddings and desserts', 'Baking ingredients'],
    title: 'ice cream, pudding, frosting, pie filling, pie crust',
  },
  {
    families: ['Sandwiches and burgers', 'Prepared dishes'],
    title: 'cheeseburger, hamburger, burrito, taco, lasagna, macaroni and cheese, chili',
  },
];

const findVariantRule = compileRules<VariantRule>([
  ...RENAMING_RULES,
  ...SHARED_NOUN_RULES.flatMap((rule) =>
    splitList(rule.title).map((noun) => ({ ...rule, title: noun, key: noun }))
  ),
]);

/** Returns the plain lower-case name that all forms of a food share. The default is its title. */
export function getVariantKey(subject: RuleSubject): string {
  return findVariantRule(subject)?.key ?? subject.title;
}
