import { FAMILIES } from '@/scripts/catalog/usda/classify/families';

import { queryCatalog } from '../support/queryCatalog';

interface FoodRow {
  name: string;
  title: string;
  subtitle: string;
  category: string;
  family: string;
  variant_group: number;
  is_everyday: number;
}

let foods: FoodRow[];

beforeAll(async () => {
  foods = await queryCatalog<FoodRow>(`SELECT * FROM food WHERE table_id = 'usda'`);
});

test('no two foods share a title and subtitle', () => {
  const displayNames = foods.map(({ title, subtitle }) => `${title}|${subtitle}`.toLowerCase());
  expect(new Set(displayNames).size).toBe(8789);
});

test('no title is empty or a bare shelf word', () => {
  const shelfPattern =
    /^(|beverages?|nuts|seeds|snacks?|cereals( ready.to.eat)?|leavening agents|spices|fish|candies|soups?|game meat|fast foods?|restaurant)$/i;
  expect(foods.filter(({ title }) => shelfPattern.test(title)).map(({ name }) => name)).toEqual([]);
});

test('at least 98% of everyday titles fit in 24 characters', () => {
  const everydayFoods = foods.filter((food) => food.is_everyday);
  const fittingCount = everydayFoods.filter(({ title }) => title.length <= 24).length;
  expect(fittingCount / everydayFoods.length).toBeGreaterThanOrEqual(0.98);
});

test.each([
  'Oats',
  'Lentils, mature seeds, cooked, boiled, without salt',
  'Tofu, raw, firm, prepared with calcium sulfate',
  'Fish, sardine, Atlantic, canned in oil, drained solids with bone',
  'Fish, salmon, Atlantic, farmed, cooked, dry heat',
  'Chicken, broilers or fryers, breast, meat only, cooked, roasted',
  'Raisins, seedless',
  'Seeds, chia seeds, dried',
  'Seeds, flaxseed',
  'Nuts, almonds',
  'Egg, whole, raw, fresh',
  'Milk, whole, 3.25% milkfat, with added vitamin D',
  'Yogurt, Greek, plain, nonfat',
  'Oil, olive, salad or cooking',
  'Soy sauce made from soy and wheat (shoyu)',
  'Quinoa, cooked',
  'Rice, brown, long-grain, cooked',
  'Bread, whole-wheat, commercially prepared',
  'Spinach, raw',
  'Bananas, raw',
])('the staple "%s" is an everyday food', (name) => {
  expect(foods.find((food) => food.name === name)?.is_everyday).toBe(1);
});

test.each(['Beef Products', 'Pork Products', 'Poultry Products', 'Lamb, Veal, and Game Products'])(
  'the everyday foods of "%s" form at most 10 variant groups',
  (category) => {
    const variantGroups = foods
      .filter((food) => food.category === category && food.is_everyday)
      .map((food) => food.variant_group);
    expect(variantGroups.length).toBeGreaterThan(100);
    expect(new Set(variantGroups).size).toBeLessThanOrEqual(10);
  }
);

test('only families of ingredients and infant foods have fewer than three everyday foods', () => {
  const sparseFamilies = FAMILIES.filter(
    (family) => foods.filter((food) => food.family === family && food.is_everyday).length < 3
  );
  expect(sparseFamilies).toEqual([
    'Spices and seasonings',
    'Flour and bran',
    'Baking ingredients',
    'Nutrition drinks and powders',
    'Baby food',
    'Infant formula',
  ]);
});
