import type { NutrientDefinition } from '../source';
import { AMINO_ACIDS } from './aminoAcids';
import { MACROS } from './macros';
import { MAIN_FATTY_ACIDS } from './mainFattyAcids';
import { MINERALS } from './minerals';
import { OTHER_COMPOUNDS } from './otherCompounds';
import { SATURATED_FATTY_ACIDS } from './saturatedFattyAcids';
import { UNSATURATED_FATTY_ACIDS } from './unsaturatedFattyAcids';
import { VITAMINS } from './vitamins';

/** The measured nutrients that any source may use, in display order. Ids never change. */
export const BASE_NUTRIENTS: readonly NutrientDefinition[] = [
  ...MACROS,
  ...VITAMINS,
  ...MINERALS,
  ...AMINO_ACIDS,
  ...MAIN_FATTY_ACIDS,
  ...SATURATED_FATTY_ACIDS,
  ...UNSATURATED_FATTY_ACIDS,
  ...OTHER_COMPOUNDS,
];

/** Inputs of the published scores. The catalog stores their values but does not list them. */
export const UNLISTED_NUTRIENT_IDS: readonly string[] = ['vitamin-a-iu', 'vitamin-d-iu'];
