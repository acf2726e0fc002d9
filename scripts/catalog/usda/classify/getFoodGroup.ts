import type { FoodGroup } from '@/lib/nutrition/food';

import { GROUP } from './groupCodes';

const GROUP_BY_CODE: Record<string, FoodGroup | undefined> = {
  [GROUP.vegetables]: 'vegetable',
  [GROUP.legumes]: 'vegetable',
  [GROUP.fruit]: 'fruit',
  [GROUP.poultry]: 'meat',
  [GROUP.sausages]: 'meat',
  [GROUP.pork]: 'meat',
  [GROUP.beef]: 'meat',
  [GROUP.lambAndGame]: 'meat',
  [GROUP.seafood]: 'seafood',
  [GROUP.dairy]: 'dairy',
  [GROUP.nuts]: 'nut',
  [GROUP.cereals]: 'grain',
  [GROUP.baked]: 'grain',
  [GROUP.grains]: 'grain',
};

/** Maps an SR28 food group code to the app's group. Peanuts move from legumes to nuts. */
export function getFoodGroup(groupCode: string, name: string): FoodGroup {
  if (groupCode === GROUP.legumes && /\bpeanut/i.test(name)) return 'nut';
  return GROUP_BY_CODE[groupCode] ?? 'other';
}
