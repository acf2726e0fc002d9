import type { FoodLayer, LayerFood } from './foodLayer';
import type { OwnFood } from './ownFood';
import { readOwnValue, readOwnValues, roundAmount } from './readOwnValue';
import { listUnstatedIngredients } from './statedContents';
import { readBasisAmounts } from '../assembleFood';
import { createColumn } from '../column';
import { UNMAPPED_FAMILY } from '../families';
import type { Measure, Serving } from '../food';
import type { Nutrient } from '../nutrient';

const OWN_FOODS_CATEGORY = 'My foods';

export const DEFAULT_SERVING: Serving = { label: null, grams: 100 };

function describeOwnFood(food: OwnFood): LayerFood {
  const { moistureG, energyKcal } = readBasisAmounts((id) => readOwnValue(food, id));
  return {
    sourceCode: food.id,
    name: food.name,
    subtitle: '',
    group: food.group,
    category: OWN_FOODS_CATEGORY,
    family: food.similarFood?.family ?? UNMAPPED_FAMILY,
    serving: food.serving ?? DEFAULT_SERVING,
    contains: food.contains ?? [],
    mayContain: listUnstatedIngredients(food),
    hazards: food.similarFood?.hazards ?? [],
    isFortified: food.similarFood?.isFortified ?? false,
    moistureG,
    energyKcal,
  };
}

function listMeasures({ serving, gramsPerMl }: OwnFood): Measure[] {
  const measures = serving?.label ? [{ label: serving.label, grams: serving.grams }] : [];
  if (gramsPerMl && serving?.label !== '100 ml') {
    measures.push({ label: '100 ml', grams: roundAmount(100 * gramsPerMl) });
  }
  return measures;
}

export function createOwnFoodLayer(
  foods: readonly OwnFood[],
  nutrients: readonly Nutrient[]
): FoodLayer {
  return {
    records: foods,
    describeFood: (position) => describeOwnFood(foods[position]),
    loadColumn: async (nutrientId) =>
      createColumn(foods.map((food) => readOwnValue(food, nutrientId))),
    loadDetails: async (position) => ({
      measures: listMeasures(foods[position]),
      values: readOwnValues(foods[position], nutrients),
    }),
  };
}
