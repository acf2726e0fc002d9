import type { FoodGroup } from '@/lib/nutrition/food';

export type Category = readonly [englishName: string, group: FoodGroup];

/** RDA's food groups by their name in the workbook. */
export const CATEGORIES = new Map<string, Category>([
  ['곡류 및 그 제품', ['Cereals and cereal products', 'grain']],
  ['감자류 및 전분류', ['Potatoes and starches', 'vegetable']],
  ['당류', ['Sugars and sweets', 'other']],
  ['두류', ['Pulses', 'vegetable']],
  ['견과류 및 종실류', ['Nuts and seeds', 'nut']],
  ['채소류', ['Vegetables', 'vegetable']],
  ['버섯류', ['Mushrooms', 'vegetable']],
  ['과일류', ['Fruits', 'fruit']],
  ['육류 및 그 제품', ['Meat and meat products', 'meat']],
  ['난류', ['Eggs', 'dairy']],
  ['어패류 및 그 제품', ['Fish and shellfish', 'seafood']],
  ['해조류', ['Seaweeds', 'vegetable']],
  ['우유 및 그 제품', ['Milk and milk products', 'dairy']],
  ['유지류', ['Fats and oils', 'other']],
  ['차류', ['Teas and coffee', 'other']],
  ['음료류', ['Beverages', 'other']],
  ['주류', ['Alcoholic beverages', 'other']],
  ['조미료류', ['Seasonings', 'other']],
  ['조리가공식품류', ['Prepared foods', 'other']],
  ['기타', ['Other foods', 'other']],
]);
