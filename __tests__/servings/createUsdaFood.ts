import type { UsdaFood } from '@/scripts/catalog/usda/usdaFood';

/** Creates a food from amounts per 100 g by nutrient id and grams by measure label. */
export function createUsdaFood(
  groupCode: string,
  name: string,
  amounts: Record<string, number> = {},
  gramsByLabel: Record<string, number> = {}
): UsdaFood {
  return {
    foodNumber: '00000',
    groupCode,
    name,
    commonNames: '',
    manufacturer: '',
    isSurveyFood: false,
    scientificName: '',
    measures: Object.entries(gramsByLabel).map(([label, grams]) => ({ label, grams })),
    values: new Map(
      Object.entries(amounts).map(([nutrientId, amount]) => [
        nutrientId,
        { amount, origin: 'unrecorded', sampleCount: null },
      ])
    ),
  };
}
