import { capitalizeFirst } from '../capitalizeFirst';
import type { Food } from '../food';
import {
  createFlags,
  NO_INDEXES,
  partitionByFlag,
  partitionByTest,
  type FoodIndexes,
} from '../foodIndexes';
import { listFoodsAt, type FoodList } from '../foodList';
import { formatInteger } from '../numbers';
import { joinNames } from '../nutrientNames';
import type { Exclusion, RequiredInput } from './metric';

/** A count line names at most this many nutrients. Each food's own entry names them all. */
const MAX_SUMMARY_NAME_COUNT = 2;

/** The foods that no filter removes, but that a ranking leaves out for one reason. */
export interface Omission {
  /** Follows the count of foods, such as "not measured for sodium". */
  summary: string;
  /** Replaces `summary` where that does not fit, such as "not measured". */
  shortSummary?: string;
  explanation: string;
  foodCount: number;
  listFoods(): Food[];
  /** Gives one food's own reason, such as "No value for vitamin K". */
  describeFood(food: Food): string;
}

type OmissionReason = Omit<Omission, 'foodCount' | 'listFoods'>;

/** Returns text such as "518 not measured for sodium". */
export function describeOmission({ foodCount, summary }: Omission): string {
  return `${formatInteger(foodCount)} ${summary}`;
}

export function createOmission(
  foods: FoodList,
  foodIndexes: FoodIndexes,
  reason: OmissionReason
): Omission {
  return {
    ...reason,
    foodCount: foodIndexes.length,
    listFoods: () => listFoodsAt(foods, foodIndexes),
  };
}

function countUnmeasured(foodIndexes: FoodIndexes, amounts: Float64Array): number {
  const count = foodIndexes.length;
  let measuredCount = 0;
  for (let position = 0; position < count; position++) {
    if (amounts[foodIndexes[position]] >= 0) measuredCount++;
  }
  return count - measuredCount;
}

/** Names the inputs that any food at `foodIndexes` lacks, the most often missing first. */
function listMissingNames(inputs: readonly RequiredInput[], foodIndexes: FoodIndexes): string[] {
  const missingInputs = inputs
    .map(({ name, amounts }) => ({
      name,
      count: countUnmeasured(foodIndexes, amounts),
    }))
    .filter(({ count }) => count > 0)
    .sort((first, second) => second.count - first.count);
  return [...new Set(missingInputs.map((input) => input.name))];
}

function describeUnmeasured(
  foodIndexes: FoodIndexes,
  inputs: readonly RequiredInput[]
): OmissionReason {
  const names = listMissingNames(inputs, foodIndexes);
  const summary =
    names.length > MAX_SUMMARY_NAME_COUNT
      ? 'not fully measured'
      : `not measured for ${joinNames(names, 'or')}`;
  return {
    summary,
    shortSummary: 'not measured',
    explanation: `These foods have no value for ${joinNames(names, 'or')}. That does not mean they have none.`,
    describeFood: ({ index }) =>
      `No value for ${joinNames(listMissingNames(inputs, Int32Array.of(index)), 'or')}`,
  };
}

function describeLowerBounds(inputs: readonly RequiredInput[]): OmissionReason {
  return {
    summary: 'with only an “at least” value',
    explanation: 'A part of each of these foods is not measured, so its true amount may be higher.',
    describeFood: ({ index }) =>
      `Only an “at least” value for ${joinNames(listMissingNames(inputs, Int32Array.of(index)), 'and')}`,
  };
}

/** Flags the foods that have a lower bound for some input, and lack no input entirely. */
function createBoundedFlags(
  inputs: readonly RequiredInput[],
  foodCount: number
): Uint8Array | undefined {
  const candidates = new Set(inputs.flatMap(({ lowerBounds }) => [...(lowerBounds?.keys() ?? [])]));
  const hasAllInputs = (index: number): boolean =>
    inputs.every(
      ({ amounts, lowerBounds }) => !Number.isNaN(amounts[index]) || lowerBounds?.has(index)
    );
  return createFlags([...candidates].filter(hasAllInputs), foodCount);
}

/** Assigns each of `omittedIndexes` to one reason: `exclusion`, a missing input or a lower bound. */
export function listOmissions(
  foods: FoodList,
  omittedIndexes: FoodIndexes,
  inputs: readonly RequiredInput[],
  exclusion: Exclusion | null
): Omission[] {
  const [excludedIndexes, incompleteIndexes] = exclusion
    ? partitionByTest(omittedIndexes, exclusion.appliesTo, foods.length)
    : [NO_INDEXES, omittedIndexes];
  const [boundedIndexes, unmeasuredIndexes] = partitionByFlag(
    incompleteIndexes,
    createBoundedFlags(inputs, foods.length)
  );
  const omissions = [
    createOmission(foods, unmeasuredIndexes, describeUnmeasured(unmeasuredIndexes, inputs)),
    createOmission(foods, boundedIndexes, describeLowerBounds(inputs)),
  ];
  if (exclusion) {
    const { summary, explanation } = exclusion;
    const describeFood = (): string => capitalizeFirst(summary);
    omissions.push(createOmission(foods, excludedIndexes, { summary, explanation, describeFood }));
  }
  return omissions.filter((omission) => omission.foodCount > 0);
}
