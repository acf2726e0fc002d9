import type { FoodIndexes } from '../foodIndexes';
import type { FoodList } from '../foodList';

/** Exceeds every `Food.formOrder`, so that a preference outweighs how typical a form is. */
const PREFERENCE_STEP = 1e6;

interface FormPreferences {
  /** This form is kept before any other. */
  focusedFoodIndex?: number;
  /** A form without a flag is kept before one with a flag. */
  partialFlags?: Uint8Array;
}

export interface TypicalForms {
  typicalIndexes: FoodIndexes;
  /** How many of the input's forms each `Food.variantGroup` has. */
  formCounts: Uint16Array;
}

/** Keeps the most typical form of each variant group among `foodIndexes`, in their order. */
export function selectTypicalForms(
  foods: FoodList,
  foodIndexes: FoodIndexes,
  { focusedFoodIndex, partialFlags }: FormPreferences = {}
): TypicalForms {
  const formOrders = foods.getField('formOrder').listValues();
  const orderCodes = foods.getField('formOrder').listCodes();
  const variantGroups = foods.getField('variantGroup').listValues();
  const groupCodes = foods.getField('variantGroup').listCodes();

  const count = foodIndexes.length;
  const formCounts = new Uint16Array(foods.length);
  const bestOrders = new Float64Array(foods.length);
  const bestPositions = new Int32Array(foods.length);
  const keptFlags = new Uint8Array(count);
  let groupCount = 0;
  for (let position = 0; position < count; position++) {
    const index = foodIndexes[position];
    const group = variantGroups[groupCodes[index]];
    let order = formOrders[orderCodes[index]];
    if (index === focusedFoodIndex) order -= PREFERENCE_STEP;
    else if (partialFlags?.[index]) order += PREFERENCE_STEP;
    if (formCounts[group]++ === 0) groupCount++;
    else if (order < bestOrders[group]) keptFlags[bestPositions[group]] = 0;
    else continue;
    keptFlags[position] = 1;
    bestOrders[group] = order;
    bestPositions[group] = position;
  }

  const typicalIndexes = new Int32Array(groupCount);
  for (let row = 0, position = -1; row < groupCount; row++) {
    position = keptFlags.indexOf(1, position + 1);
    typicalIndexes[row] = foodIndexes[position];
  }
  return { typicalIndexes, formCounts };
}
