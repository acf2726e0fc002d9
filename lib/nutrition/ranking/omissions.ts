import { capitalizeFirst } from '../capitalizeFirst';
import type { Food } from '../food';
import { formatInteger } from '../numbers';
import { joinNames } from '../nutrientNames';
import type { Exclusion, RequiredInput } from './metric';

/** A count line names at most this many nutrients. Each food's own entry names them all. */
const MAX_SUMMARY_NAME_COUNT = 2;

/** The foods that no filter removes, but that a ranking leaves out for one reason. */
export interface Omission {
  /** Follows the count of foods, such as "not measured for sodium". */
  summary: string;
  explanation: string;
  foods: readonly Food[];
  /** Gives one food's own reason, such as "No value for vitamin K". */
  describeFood(food: Food): string;
}

/** Returns text such as "518 not measured for sodium". */
export function describeOmission({ foods, summary }: Omission): string {
  return `${formatInteger(foods.length)} ${summary}`;
}

/** Names the inputs that any of `foods` lacks, the most often missing first. */
function listMissingNames(inputs: readonly RequiredInput[], foods: readonly Food[]): string[] {
  const missingInputs = inputs
    .map(({ name, amounts }) => ({
      name,
      count: foods.filter((food) => Number.isNaN(amounts[food.index])).length,
    }))
    .filter(({ count }) => count > 0)
    .sort((first, second) => second.count - first.count);
  return [...new Set(missingInputs.map((input) => input.name))];
}

function createUnmeasuredOmission(
  foods: readonly Food[],
  inputs: readonly RequiredInput[]
): Omission {
  const names = listMissingNames(inputs, foods);
  const summaryNames = names.length > MAX_SUMMARY_NAME_COUNT ? [names[0], 'others'] : names;
  return {
    summary: `not measured for ${joinNames(summaryNames, 'or')}`,
    explanation: `These foods have no value for ${joinNames(names, 'or')}. That does not mean they have none.`,
    foods,
    describeFood: (food) => `No value for ${joinNames(listMissingNames(inputs, [food]), 'or')}`,
  };
}

function createLowerBoundOmission(
  foods: readonly Food[],
  inputs: readonly RequiredInput[]
): Omission {
  return {
    summary: 'with only an “at least” value',
    explanation: 'A part of each of these foods is not measured, so its true amount may be higher.',
    foods,
    describeFood: (food) =>
      `Only an “at least” value for ${joinNames(listMissingNames(inputs, [food]), 'and')}`,
  };
}

/** Tests whether `food` has a lower bound for some input, and lacks no input entirely. */
function hasOnlyLowerBounds({ index }: Food, inputs: readonly RequiredInput[]): boolean {
  return (
    inputs.some(({ lowerBounds }) => lowerBounds?.has(index)) &&
    inputs.every(
      ({ amounts, lowerBounds }) => !Number.isNaN(amounts[index]) || lowerBounds?.has(index)
    )
  );
}

/** Assigns each of `omittedFoods` to one reason: `exclusion`, a missing input or a lower bound. */
export function listOmissions(
  omittedFoods: readonly Food[],
  inputs: readonly RequiredInput[],
  exclusion: Exclusion | null
): Omission[] {
  const isExcluded = (food: Food): boolean => exclusion?.appliesTo(food.index) ?? false;
  const unmeasuredFoods = omittedFoods.filter((food) => !isExcluded(food));
  const boundedFoods = new Set(unmeasuredFoods.filter((food) => hasOnlyLowerBounds(food, inputs)));
  const omissions = [
    createUnmeasuredOmission(
      unmeasuredFoods.filter((food) => !boundedFoods.has(food)),
      inputs
    ),
    createLowerBoundOmission([...boundedFoods], inputs),
  ];
  if (exclusion) {
    const { summary, explanation } = exclusion;
    const foods = omittedFoods.filter(isExcluded);
    omissions.push({ summary, explanation, foods, describeFood: () => capitalizeFirst(summary) });
  }
  return omissions.filter((omission) => omission.foods.length > 0);
}
