import { deriveAmounts, type DerivationInput } from './derivedNutrients';
import type { Food } from './food';
import type { NutrientValue } from './nutrient';

/** The fields that depend on the list that a food is put in. */
export type FoodPlacement = Pick<Food, 'index' | 'variantGroup'>;

/** The amounts that every basis needs, and that a food therefore carries. */
export type BasisAmounts = Pick<Food, 'moistureG' | 'energyKcal'>;

interface FoodInput extends Omit<Food, keyof FoodPlacement | keyof BasisAmounts>, DerivationInput {
  values: ReadonlyMap<string, NutrientValue>;
}

/** Unlike `localeCompare`, this gives the same order for every locale and ICU version. */
function compareCodeUnits(first: string, second: string): number {
  if (first === second) return 0;
  return first < second ? -1 : 1;
}

export function getNameSortKey(name: string): string {
  return name.toLowerCase();
}

/** Defines name order, which breaks ties in rankings. */
export function compareFoodNames(
  first: Pick<Food, 'id' | 'name'>,
  second: Pick<Food, 'id' | 'name'>
): number {
  return (
    compareCodeUnits(getNameSortKey(first.name), getNameSortKey(second.name)) ||
    compareCodeUnits(first.id, second.id)
  );
}

export function createDerivedValue(amount: number): NutrientValue {
  return { amount, origin: 'derived', sampleCount: null };
}

function addDerivedValues(
  food: Pick<FoodInput, keyof DerivationInput>
): Map<string, NutrientValue> {
  const values = new Map(food.values);
  for (const [nutrientId, amount] of deriveAmounts(food)) {
    values.set(nutrientId, createDerivedValue(amount));
  }
  return values;
}

export function readBasisAmounts(
  readValue: (nutrientId: string) => NutrientValue | undefined
): BasisAmounts {
  return {
    moistureG: readValue('water')?.amount ?? null,
    energyKcal: readValue('energy')?.amount ?? null,
  };
}

/** Completes a labelled food with its placement and all that follows from its values. */
export function assembleFood<Input extends FoodInput>(
  food: Input,
  placement: FoodPlacement
): Input & Food {
  return {
    ...food,
    ...placement,
    ...readBasisAmounts((nutrientId) => food.values.get(nutrientId)),
    values: addDerivedValues(food),
  };
}
