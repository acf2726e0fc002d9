import type { OwnFoodContent } from './ownFood';
import { createDerivedValue } from '../assembleFood';
import { deriveAmount, isDerivedNutrient, SALT_G_PER_SODIUM_MG } from '../derivedNutrients';
import type { Nutrient, NutrientValue } from '../nutrient';

export type OwnValueSource = Pick<
  OwnFoodContent,
  'amounts' | 'group' | 'isWaterEstimated' | 'similarFood'
>;

type ValueReader = (food: OwnValueSource) => NutrientValue | undefined;

export const VITAMIN_D_IU_PER_MCG = 40;
/** The factor for retinol, which gives the fewest IU that an amount in RAE can have. */
const VITAMIN_A_IU_PER_MCG = 1 / 0.3;
/** More digits than a tie compares, so rounding removes only floating-point error. */
const AMOUNT_DIGITS = 12;
const NO_WITHHELD_VALUES = new Map<string, never>();

export function roundAmount(amount: number): number {
  return Number(amount.toPrecision(AMOUNT_DIGITS));
}

function createEstimate(amount: number, note: string): NutrientValue {
  return { amount, origin: 'estimated', sampleCount: null, note };
}

/** A value that is calculated from an estimate is itself an estimate. */
function createCalculatedValue(
  food: OwnValueSource,
  amount: number,
  inputs: readonly (NutrientValue | undefined)[]
): NutrientValue {
  if (!inputs.some((input) => input?.origin === 'estimated')) return createDerivedValue(amount);
  return createEstimate(amount, `Worked out with values from “${food.similarFood?.name}”.`);
}

function readEnteredValue(food: OwnValueSource, nutrientId: string): NutrientValue | undefined {
  const amount = food.amounts[nutrientId];
  if (amount === 'trace') return { amount: 0, origin: 'trace', sampleCount: null };
  return typeof amount === 'number' ? { amount, origin: 'entered', sampleCount: null } : undefined;
}

function readBorrowedValue(food: OwnValueSource, nutrientId: string): NutrientValue | undefined {
  const amount = food.similarFood?.estimates[nutrientId];
  if (typeof amount !== 'number') return undefined;
  return createEstimate(amount, `Borrowed from “${food.similarFood?.name}”.`);
}

function scaleValue(value: NutrientValue | undefined, factor: number): NutrientValue | undefined {
  return value && { ...value, amount: roundAmount(value.amount * factor) };
}

const addFiberToNetCarbs: ValueReader = (food) => {
  const netCarbs = readEnteredValue(food, 'net-carbs');
  if (!netCarbs) return undefined;
  const fiber = readBaseValue(food, 'fiber');
  if (!fiber) {
    const note = 'The label’s carbohydrate leaves out fiber, and the label gives no fiber.';
    return { ...createDerivedValue(netCarbs.amount), isLowerBound: true, note };
  }
  return createCalculatedValue(food, roundAmount(netCarbs.amount + fiber.amount), [fiber]);
};

/** Returns null unless protein, fat and carbohydrate are known. Salt stands in for unknown ash. */
export function estimateWater(food: OwnValueSource): number | null {
  const readAmount = (id: string): number | undefined => readOwnValue(food, id)?.amount;
  const solidsG =
    (readAmount('protein') ?? NaN) +
    (readAmount('fat') ?? NaN) +
    (readAmount('carbohydrate') ?? NaN) +
    (readAmount('alcohol') ?? 0) +
    Math.max(readAmount('ash') ?? 0, readAmount('salt') ?? 0);
  return Number.isNaN(solidsG) ? null : Number(Math.max(0, 100 - solidsG).toFixed(1));
}

const readWaterByDifference: ValueReader = (food) => {
  const amount = food.isWaterEstimated ? estimateWater(food) : null;
  if (amount === null) return undefined;
  return createEstimate(amount, 'By difference: what remains of 100 g after the other parts.');
};

/** The values that a label gives in another form. The last two are unlisted score inputs. */
const CONVERSIONS = new Map<string, ValueReader>([
  ['sodium', (food) => scaleValue(readEnteredValue(food, 'salt'), 1 / SALT_G_PER_SODIUM_MG)],
  ['carbohydrate', addFiberToNetCarbs],
  ['water', readWaterByDifference],
  ['vitamin-a-iu', (food) => readBorrowedValue(food, 'vitamin-a-iu') ?? convertVitaminA(food)],
  ['vitamin-d-iu', (food) => scaleValue(readBaseValue(food, 'vitamin-d'), VITAMIN_D_IU_PER_MCG)],
]);

function convertVitaminA(food: OwnValueSource): NutrientValue | undefined {
  return scaleValue(readBaseValue(food, 'vitamin-a'), VITAMIN_A_IU_PER_MCG);
}

function readBaseValue(food: OwnValueSource, nutrientId: string): NutrientValue | undefined {
  return (
    readEnteredValue(food, nutrientId) ??
    CONVERSIONS.get(nutrientId)?.(food) ??
    readBorrowedValue(food, nutrientId)
  );
}

function readDerivedValue(food: OwnValueSource, nutrientId: string): NutrientValue | undefined {
  if (!isDerivedNutrient(nutrientId)) return undefined;
  const inputs: (NutrientValue | undefined)[] = [];
  const values = {
    has: (id: string) => readBaseValue(food, id) !== undefined,
    get(id: string) {
      const value = readBaseValue(food, id);
      inputs.push(value);
      return value;
    },
  };
  const amount = deriveAmount(
    { values, withheldValues: NO_WITHHELD_VALUES, addedSugarsRule: 'unknown', group: food.group },
    nutrientId
  );
  return amount === null ? undefined : createCalculatedValue(food, amount, inputs);
}

/** Returns one value per 100 g without assembling the others, or undefined if it is not measured. */
export function readOwnValue(food: OwnValueSource, nutrientId: string): NutrientValue | undefined {
  return readBaseValue(food, nutrientId) ?? readDerivedValue(food, nutrientId);
}

export function readOwnValues(
  food: OwnValueSource,
  nutrients: readonly Nutrient[]
): Map<string, NutrientValue> {
  const entries = nutrients.flatMap(({ id }) => {
    const value = readOwnValue(food, id);
    return value ? [[id, value] as const] : [];
  });
  return new Map(entries);
}
