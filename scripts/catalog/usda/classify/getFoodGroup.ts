import type { FoodGroup } from '@/lib/nutrition/food';

const GROUP_BY_CODE: Record<string, FoodGroup | undefined> = {
  '0100': 'dairy',
  '0500': 'meat',
  '0700': 'meat',
  '0800': 'grain',
  '0900': 'fruit',
  '1000': 'meat',
  '1100': 'vegetable',
  '1200': 'nut',
  '1300': 'meat',
  '1500': 'seafood',
  '1600': 'vegetable',
  '1700': 'meat',
  '1800': 'grain',
  '2000': 'grain',
};

/** Maps an SR28 food group code to the app's group. Peanuts move from legumes to nuts. */
export function getFoodGroup(groupCode: string, name: string): FoodGroup {
  if (groupCode === '1600' && /\bpeanut/i.test(name)) return 'nut';
  return GROUP_BY_CODE[groupCode] ?? 'other';
}
