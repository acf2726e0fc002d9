import { SAMPLE_TABLE } from '@/dev/sampleTable';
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
    ...SAMPLE_TABLE.foods[0],
    sourceCode: name,
    name,
    title: name,
    subtitle: '',
    genericId: name,
    values: createValues({ protein: 1 }),
    addedSugarsRule: 'unknown',
    ...overrides,
  };
}

export function createSourceTable(foods: SourceFood[], id = 'test'): SourceTable {
  return {
    details: {
      id,
      country: 'US',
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
