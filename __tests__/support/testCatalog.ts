import { createMemoryFoodRepository } from '@/dev/memoryFoodRepository';
import { SAMPLE_TABLE } from '@/dev/sampleTable';
import type { NutrientValue } from '@/lib/nutrition/nutrient';
import type { SourceFood, SourceTable } from '@/scripts/catalog/source';

export type TestAmounts = Record<string, number | 'trace'>;
export type TestFood = [name: string, amounts: TestAmounts, overrides?: Partial<SourceFood>];

function createValue(amount: number | 'trace'): NutrientValue {
  return amount === 'trace'
    ? { amount: 0, origin: 'trace', sampleCount: null }
    : { amount, origin: 'analysed', sampleCount: 3 };
}

function createFood([name, amounts, overrides]: TestFood): SourceFood {
  return {
    ...SAMPLE_TABLE.foods[0],
    sourceCode: name.toLowerCase(),
    name,
    title: name,
    subtitle: '',
    genericId: name,
    group: 'vegetable',
    serving: { label: '1 cup', grams: 50 },
    addedSugarsRule: 'unknown',
    values: new Map(Object.entries(amounts).map(([id, amount]) => [id, createValue(amount)])),
    ...overrides,
  };
}

/** Each food is an everyday vegetable with a 50 g serving and the id "test-<lower-case name>". */
export function createTestTable(foods: TestFood[]): SourceTable {
  return {
    details: { ...SAMPLE_TABLE.details, id: 'test', foodCount: foods.length },
    foods: foods.map(createFood),
    extraNutrients: [],
  };
}

export function createTestCatalog(...foods: TestFood[]) {
  return createMemoryFoodRepository(createTestTable(foods));
}
