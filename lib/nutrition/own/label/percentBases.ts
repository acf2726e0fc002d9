import { DAILY_VALUE_TARGETS } from '../../dailyValues';
import type { LabelFormatId } from '../ownFood';

/**
 * The amounts that a label prints as 100%, in the catalog's units. They are from Annex XIII of
 * Regulation (EU) 1169/2011, Australia's Standard 1.2.8, and Table 5 of Korea's Enforcement Rule.
 */
// prettier-ignore
const PERCENT_BASES: Record<Exclude<LabelFormatId, 'us'>, Partial<Record<string, number>>> = {
  eu: {
    energy: 2000, fat: 70, 'saturated-fat': 20, 'net-carbs': 260, sugars: 90, protein: 50, salt: 6,
    'vitamin-a': 800, 'vitamin-c': 80, 'vitamin-d': 5, 'vitamin-e': 12, 'vitamin-k': 75,
    thiamin: 1.1, riboflavin: 1.4, niacin: 16, 'pantothenic-acid': 6, 'vitamin-b6': 1.4, biotin: 50,
    folate: 200, 'folic-acid': 200, 'vitamin-b12': 2.5, calcium: 800, iron: 14, magnesium: 375,
    phosphorus: 700, potassium: 2000, zinc: 10, copper: 1, manganese: 2, selenium: 55, iodine: 150,
    molybdenum: 50, fluoride: 3500,
  },
  au: {
    energy: 2079, fat: 70, 'saturated-fat': 24, 'net-carbs': 310, sugars: 90, fiber: 30,
    protein: 50, sodium: 2300,
  },
  kr: {
    energy: 2000, fat: 54, 'saturated-fat': 15, carbohydrate: 324, sugars: 100, fiber: 25,
    protein: 55, cholesterol: 300, sodium: 2000, 'vitamin-a': 700, 'vitamin-c': 100,
    'vitamin-d': 10, 'vitamin-e': 11, 'vitamin-k': 70, thiamin: 1.2, riboflavin: 1.4, niacin: 15,
    'pantothenic-acid': 5, 'vitamin-b6': 1.5, biotin: 30, folate: 400, 'vitamin-b12': 2.4,
    calcium: 700, iron: 12, magnesium: 315, phosphorus: 700, potassium: 3500, zinc: 8.5,
    copper: 0.8, manganese: 3, selenium: 55, iodine: 150, molybdenum: 25, 'linoleic-acid': 10,
    ala: 1.3, 'epa-dha': 0.33,
  },
};

export function getPercentBase(format: LabelFormatId, nutrientId: string): number | undefined {
  if (format === 'us') return DAILY_VALUE_TARGETS.byNutrientId.get(nutrientId)?.amount;
  return PERCENT_BASES[format][nutrientId];
}
