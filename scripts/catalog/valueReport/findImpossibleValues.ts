import { GRAMS_PER_UNIT } from '@/lib/nutrition/units';

import type { CheckedFood, SuspectValue } from './suspectValue';
import { AMINO_ACIDS } from '../nutrients/aminoAcids';

/** A source measures a total and its parts separately, often in different samples. */
const PARTS_TOLERANCE = { ratio: 1.25, grams: 1 };
const MASS_TOLERANCE_G = 5;
const ENERGY_TOLERANCE = { ratio: 1.25, kcal: 20 };

const MACRO_IDS = ['protein', 'fat', 'carbohydrate'];
const PROXIMATE_IDS = [...MACRO_IDS, 'water', 'ash'];

/** A total in grams, disjoint parts of it, and the grams in a unit of those parts if not 1. */
const PARTS_OF_TOTALS: readonly (readonly [string, readonly string[], number?])[] = [
  ['carbohydrate', ['fiber', 'sugars', 'starch']],
  ['fiber', ['soluble-fiber', 'insoluble-fiber']],
  ['sugars', ['sucrose', 'glucose', 'fructose', 'lactose', 'maltose', 'galactose']],
  ['protein', AMINO_ACIDS.map(({ id }) => id)],
  ['fat', ['saturated-fat', 'monounsaturated-fat', 'polyunsaturated-fat']],
  ['fat', ['trans-fat']],
  ['saturated-fat', ['lauric-acid', 'myristic-acid', 'palmitic-acid', 'stearic-acid']],
  ['polyunsaturated-fat', ['total-linoleic-acid', 'total-linolenic-acid', 'epa', 'dha']],
  ['polyunsaturated-fat', ['omega-3', 'omega-6']],
  ['ash', ['sodium', 'potassium', 'calcium', 'phosphorus', 'magnesium'], GRAMS_PER_UNIT.mg],
];

function sumAmounts(food: CheckedFood, nutrientIds: readonly string[]): number {
  return nutrientIds.reduce((sum, id) => sum + (food.values.get(id)?.amount ?? 0), 0);
}

/** Whether `food` has all of `nutrientIds`, and alcohol too if it contains any. */
function hasComponents(food: CheckedFood, nutrientIds: readonly string[]): boolean {
  const requiredIds = food.contains.includes('alcohol') ? [...nutrientIds, 'alcohol'] : nutrientIds;
  return requiredIds.every((id) => food.values.has(id));
}

/** Reports the total and its largest part, since either may be the error. */
function checkParts(food: CheckedFood): SuspectValue[] {
  return PARTS_OF_TOTALS.flatMap(([totalId, partIds, gramsPerUnit = 1]): SuspectValue[] => {
    const totalG = food.values.get(totalId)?.amount ?? Infinity;
    const partsG = sumAmounts(food, partIds) * gramsPerUnit;
    if (partsG <= totalG * PARTS_TOLERANCE.ratio + PARTS_TOLERANCE.grams) return [];
    const amounts = partIds.map((id) => sumAmounts(food, [id]));
    const maxAmount = Math.max(...amounts);
    const partId = partIds[amounts.indexOf(maxAmount)];
    const expectedAmount = Math.max(0, maxAmount - (partsG - totalG) / gramsPerUnit);
    return [
      { food, nutrientId: totalId, check: 'below its parts', expectedAmount: partsG },
      { food, nutrientId: partId, check: 'above its total', expectedAmount },
    ];
  });
}

/** Reports water if the components exceed 100 g, or are all measured and fall short of it. */
function checkMass(food: CheckedFood): SuspectValue[] {
  const excessG = sumAmounts(food, [...PROXIMATE_IDS, 'alcohol']) - 100;
  const errorG = hasComponents(food, PROXIMATE_IDS) ? Math.abs(excessG) : excessG;
  if (errorG <= MASS_TOLERANCE_G) return [];
  const expectedAmount = Math.max(0, sumAmounts(food, ['water']) - excessG);
  return [{ food, nutrientId: 'water', check: 'mass balance', expectedAmount }];
}

/** Compares energy with the general Atwater factors, counting fiber as 0 to 4 kcal a gram. */
function checkEnergy(food: CheckedFood): SuspectValue[] {
  if (!hasComponents(food, [...MACRO_IDS, 'energy'])) return [];
  const energy = sumAmounts(food, ['energy']);
  const maxKcal =
    4 * sumAmounts(food, ['protein', 'carbohydrate']) +
    9 * sumAmounts(food, ['fat']) +
    7 * sumAmounts(food, ['alcohol']);
  const minKcal = maxKcal - 4 * sumAmounts(food, ['fiber']);
  const { ratio, kcal } = ENERGY_TOLERANCE;
  if (energy >= minKcal / ratio - kcal && energy <= maxKcal * ratio + kcal) return [];
  return [{ food, nutrientId: 'energy', check: 'energy balance', expectedAmount: maxKcal }];
}

/** Finds the values that contradict the food's other values. */
export function findImpossibleValues(food: CheckedFood): SuspectValue[] {
  return [...checkParts(food), ...checkMass(food), ...checkEnergy(food)];
}
