import { parseRows } from './parseRows';
import type { UsdaFood } from './usdaFood';

/** Parses FOOD_DES.txt into foods by food number, each with empty `measures` and `values`. */
export function parseFoodDescriptions(bytes: Uint8Array): Map<string, UsdaFood> {
  const foods = new Map<string, UsdaFood>();
  parseRows(bytes, (fields) => {
    const [foodNumber, groupCode, name, , commonNames, , , , , scientificName] = fields;
    foods.set(foodNumber, {
      foodNumber,
      groupCode,
      name,
      commonNames,
      scientificName,
      measures: [],
      values: new Map(),
    });
  });
  return foods;
}
