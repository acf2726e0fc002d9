import type { FoodGroup } from '@/lib/nutrition/food';

/** SR28's food groups by group code. The core edition has no file that lists them. */
export const CATEGORIES: Readonly<Record<string, [name: string, group: FoodGroup]>> = {
  '0100': ['Dairy and Egg Products', 'dairy'],
  '0200': ['Spices and Herbs', 'other'],
  '0300': ['Baby Foods', 'other'],
  '0400': ['Fats and Oils', 'other'],
  '0500': ['Poultry Products', 'meat'],
  '0600': ['Soups, Sauces, and Gravies', 'other'],
  '0700': ['Sausages and Luncheon Meats', 'meat'],
  '0800': ['Breakfast Cereals', 'grain'],
  '0900': ['Fruits and Fruit Juices', 'fruit'],
  '1000': ['Pork Products', 'meat'],
  '1100': ['Vegetables and Vegetable Products', 'vegetable'],
  '1200': ['Nut and Seed Products', 'nut'],
  '1300': ['Beef Products', 'meat'],
  '1400': ['Beverages', 'other'],
  '1500': ['Finfish and Shellfish Products', 'seafood'],
  '1600': ['Legumes and Legume Products', 'vegetable'],
  '1700': ['Lamb, Veal, and Game Products', 'meat'],
  '1800': ['Baked Products', 'grain'],
  '1900': ['Sweets', 'other'],
  '2000': ['Cereal Grains and Pasta', 'grain'],
  '2100': ['Fast Foods', 'other'],
  '2200': ['Meals, Entrees, and Side Dishes', 'other'],
  '2500': ['Snacks', 'other'],
  '3500': ['American Indian/Alaska Native Foods', 'other'],
  '3600': ['Restaurant Foods', 'other'],
};

export const PRODUCE_GROUP_CODES: readonly string[] = ['0900', '1100'];
