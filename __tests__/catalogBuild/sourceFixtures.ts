import type { NutrientValue } from '@/lib/nutrition/nutrient';
import type { SourceFood, SourceTable } from '@/scripts/catalog/source';

export function createValues(amounts: Record<string, number>): Map<string, NutrientValue> {
  return new Map(
    Object.entries(amounts).map(([nutrientId, amount]) => [
      nutrientId,
      { amount, origin: 'analysed', sampleCount: null },
    ])
  );
}

export function createSourceFood(name: string, overrides: Partial<SourceFood> = {}): SourceFood {
  return {
    sourceCode: name,
    name,
    title: name,
    subtitle: '',
    localName: null,
    group: 'other',
    category: 'Test foods',
    family: 'Test foods',
    variantKey: name,
    serving: { label: null, grams: 100 },
    isEveryday: true,
    isPlant: true,
    isFortified: false,
    isProduce: false,
    isBranded: false,
    isSurveyFood: false,
    aliasList: [],
    measures: [],
    values: createValues({ protein: 1 }),
    addedSugarsRule: 'unknown',
    ...overrides,
  };
}

export function createSourceTable(foods: SourceFood[], id = 'test'): SourceTable {
  return {
    details: {
      id,
      shortName: 'Test',
      name: 'Test table',
      edition: '1',
      isFullEdition: true,
      credit: 'Test data',
      foodCount: foods.length,
      nutrientCount: 1,
    },
    foods,
    extraNutrients: [],
  };
}
