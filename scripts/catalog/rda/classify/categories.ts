import type { Category } from './rule';
import { ALCOHOL } from './rules/alcohol';
import { BEVERAGES } from './rules/beverages';
import { DAIRY } from './rules/dairy';
import { EGGS } from './rules/eggs';
import { FATS } from './rules/fats';
import { FRUITS } from './rules/fruits';
import { GRAINS } from './rules/grains';
import { MEATS } from './rules/meats';
import { MUSHROOMS } from './rules/mushrooms';
import { NUTS } from './rules/nuts';
import { OTHER_FOODS } from './rules/otherFoods';
import { PREPARED_FOODS } from './rules/preparedFoods';
import { PULSES } from './rules/pulses';
import { SEAFOOD } from './rules/seafood';
import { SEASONINGS } from './rules/seasonings';
import { SEAWEEDS } from './rules/seaweeds';
import { STARCHES } from './rules/starches';
import { SWEETS } from './rules/sweets';
import { TEAS } from './rules/teas';
import { VEGETABLES } from './rules/vegetables';

/** RDA's food groups by their name in the workbook. */
export const CATEGORIES: ReadonlyMap<string, Category> = new Map([
  ['곡류 및 그 제품', GRAINS],
  ['감자류 및 전분류', STARCHES],
  ['당류', SWEETS],
  ['두류', PULSES],
  ['견과류 및 종실류', NUTS],
  ['채소류', VEGETABLES],
  ['버섯류', MUSHROOMS],
  ['과일류', FRUITS],
  ['육류 및 그 제품', MEATS],
  ['난류', EGGS],
  ['어패류 및 그 제품', SEAFOOD],
  ['해조류', SEAWEEDS],
  ['우유 및 그 제품', DAIRY],
  ['유지류', FATS],
  ['차류', TEAS],
  ['음료류', BEVERAGES],
  ['주류', ALCOHOL],
  ['조미료류', SEASONINGS],
  ['조리가공식품류', PREPARED_FOODS],
  ['기타', OTHER_FOODS],
]);
