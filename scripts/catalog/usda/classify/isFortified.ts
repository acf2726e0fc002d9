import type { UsdaFood } from '../usdaFood';
import { BUTCHER_GROUPS, GROUP } from './groupCodes';
import { compileRules, type Condition, type RuleSubject } from './rule';

/** Matches a denial and the nutrient that it names, such as "without added vitamin A". */
const DENIAL_PATTERN =
  /\b(without|not|non|no) (added \w+|fortified( with vitamin)?|enriched|vitamin|calcium)/g;

/** These calcium salts are a preservative and a coagulant. */
const ADDITIVE_PATTERN = /calcium (propionate|sulfate)/g;

const findFortifiedRule = compileRules<Condition>([
  { families: ['Infant formula'] },
  {
    name: `fortified, enriched, added vitamin, added vit, added ascorbic acid, added calcium, added iron,
      added nutrients, with vitamin, with calcium, with iron, high vitamin, vitamin c added,
      formulated bar, energy drink, meal replacement, supplement, nutritional, instant breakfast,
      soymilk enhanced, yeast extract spread, tofu plus`,
  },
]);

const ADDED_NUTRIENT_IDS = ['added-vitamin-e', 'added-vitamin-b12', 'folic-acid'];

/** The folic acid in these groups is a trace from breading, so values do not decide. */
const MEAT_AND_FISH_GROUPS: readonly string[] = [...BUTCHER_GROUPS, GROUP.sausages, GROUP.seafood];

interface NaturalLimit extends Condition {
  /** Per 100 g, in each nutrient's unit. These foods exceed an amount only if it was added. */
  maximums: Record<string, number>;
  /** The amounts are per 100 g of dry matter, so that they also hold for cooked cereals. */
  isDryMatter?: boolean;
}

/** The first match applies. */
const findNaturalLimit = compileRules<NaturalLimit>([
  { groups: [GROUP.fats], title: 'margarine, spread', maximums: { 'vitamin-a': 400 } },
  {
    groups: [GROUP.fruit],
    title: 'peaches, applesauce',
    except: 'dried, dehydrated',
    maximums: { 'vitamin-c': 15 },
  },
  {
    groups: [GROUP.vegetables],
    title: 'tomato juice, vegetable juice',
    maximums: { 'vitamin-c': 35 },
  },
  {
    families: ['Juice'],
    title: 'drink, punch, cocktail',
    except: 'concentrate',
    maximums: { niacin: 1, 'vitamin-c': 25, 'vitamin-d': 0.6 },
  },
  {
    families: ['Breakfast cereals', 'Snack bars', 'Pancakes and waffles', 'Cookies'],
    isDryMatter: true,
    maximums: {
      iron: 12,
      niacin: 10,
      'vitamin-b6': 1.2,
      'vitamin-b12': 1,
      'vitamin-c': 15,
      'vitamin-a': 200,
    },
  },
  {
    families: ['Water and soft drinks'],
    maximums: { niacin: 1, 'vitamin-b6': 0.1, 'vitamin-b12': 0.1, 'vitamin-c': 15 },
  },
  {
    families: ['Nutrition drinks and powders', 'Baby food'],
    maximums: { iron: 10, 'vitamin-d': 1 },
  },
  { families: ['Tofu and meat alternatives'], maximums: { 'vitamin-b12': 0.5, thiamin: 1 } },
  { families: ['Crackers'], except: 'cheese', maximums: { 'vitamin-b12': 1 } },
  { title: 'soymilk, juice smoothie', maximums: { 'vitamin-b12': 0.2, 'vitamin-d': 0.6 } },
  { families: ['Milk and milk alternatives', 'Yogurt', 'Juice'], maximums: { 'vitamin-d': 0.6 } },
]);

/** Tests whether vitamins or minerals were added to a food or to its flour. */
export function isFortified(subject: RuleSubject, values: UsdaFood['values']): boolean {
  const name = subject.name.replace(DENIAL_PATTERN, '').replace(ADDITIVE_PATTERN, '');
  if (findFortifiedRule({ ...subject, name })) return true;
  if (/\b(unenriched|unfortified|not fortified)\b/.test(subject.name)) return false;
  if (MEAT_AND_FISH_GROUPS.includes(subject.groupCode)) return false;

  const isAbove = (nutrientId: string, maximum: number): boolean => {
    const value = values.get(nutrientId);
    return value !== undefined && value.amount > maximum;
  };
  const limit = findNaturalLimit(subject);
  const water = values.get('water');
  const limitScale = limit?.isDryMatter && water ? 1 - water.amount / 100 : 1;
  return (
    ADDED_NUTRIENT_IDS.some((nutrientId) => isAbove(nutrientId, 0)) ||
    Object.entries(limit?.maximums ?? {}).some(([nutrientId, maximum]) =>
      isAbove(nutrientId, maximum * limitScale)
    )
  );
}
