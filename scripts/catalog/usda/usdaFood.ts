import type { Measure } from '@/lib/nutrition/food';
import type { NutrientValue } from '@/lib/nutrition/nutrient';

/** One SR28 food, from either edition. A text field that USDA leaves blank is an empty string. */
export interface UsdaFood {
  /** Five digits, such as "01123". */
  foodNumber: string;
  /** Four digits, such as "0100". */
  groupCode: string;
  name: string;
  commonNames: string;
  scientificName: string;
  /** In USDA's order, with labels such as "1 cup, chopped", "3 oz" and "1/2 cup". */
  measures: Measure[];
  /** Values per 100 g by nutrient id. An absent key means not measured. */
  values: Map<string, NutrientValue>;
}
