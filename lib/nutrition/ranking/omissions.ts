import { capitalizeFirst } from '../capitalizeFirst';
import type { Food } from '../food';
import type { FoodList } from '../foodList';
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
  foodIndexes: readonly number[],
  reason: OmissionReason
): Omission {
  return { ...reason, foodCount: foodIndexes.length, listFoods: () => foodIndexes.map(foods.get) };
}

/** Names the inputs that any food at `foodIndexes` lacks, the most often missing first. */
function listMissingNames(
  inputs: readonly RequiredInput[],
  foodIndexes: readonly number[]
): string[] {
  const missingInputs = inputs
    .map(({ name, amounts }) => ({
      name,
      count: foodIndexes.filter((index) => Number.isNaN(amounts[index])).length,
    }))
    .filter(({ count }) => count > 0)
    .sort((first, second) => second.count - first.count);
  return [...new Set(missingInputs.map((input) => input.name))];
}

function describeUnmeasured(
  foodIndexes: readonly number[],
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
      `No value for ${joinNames(listMissingNames(inputs, [index]), 'or')}`,
  };
}

function describeLowerBounds(inputs: readonly RequiredInput[]): OmissionReason {
  return {
    summary: 'with only an “at least” value',
    explanation: 'A part of each of these foods is not measured, so its true amount may be higher.',
    describeFood: ({ index }) =>
      `Only an “at least” value for ${joinNames(listMissingNames(inputs, [index]), 'and')}`,
  };
}

/** Tests whether the food at `index` has a lower bound for some input, and lacks no input entirely. */
function hasOnlyLowerBounds(index: number, inputs: readonly RequiredInput[]): boolean {
  return (
    inputs.some(({ lowerBounds }) => lowerBounds?.has(index)) &&
    inputs.every(
      ({ amounts, lowerBounds }) => !Number.isNaN(amounts[index]) || lowerBounds?.has(index)
    )
  );
}

/** Assigns each of `omittedIndexes` to one reason: `exclusion`, a missing input or a lower bound. */
export function listOmissions(
  foods: FoodList,
  omittedIndexes: readonly number[],
  inputs: readonly RequiredInput[],
  exclusion: Exclusion | null
): Omission[] {
  const excludedIndexes: number[] = [];
  const boundedIndexes: number[] = [];
  const unmeasuredIndexes: number[] = [];
  const hasLowerBounds = inputs.some(({ lowerBounds }) => lowerBounds?.size);
  omittedIndexes.forEach((index) => {
    if (exclusion?.appliesTo(index)) excludedIndexes.push(index);
    else if (hasLowerBounds && hasOnlyLowerBounds(index, inputs)) boundedIndexes.push(index);
    else unmeasuredIndexes.push(index);
  });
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
