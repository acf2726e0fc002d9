import { computeBalance, isMaximum, listGaps, type BalanceRow } from './balance';
import { loadGapCandidates, type GapCandidates } from './gapCandidates';
import { createIngredient, type RecipeDraft, type RecipeIngredient } from './recipe';
import type { ResolvedRecipe } from './resolveRecipe';
import { scaleToPortion } from '../basis';
import type { ColumnSource } from '../column';
import type { Food } from '../food';
import { SOURCE_DIGITS, sumValues } from '../numbers';
import type { Nutrient } from '../nutrient';
import { createStagePerson } from '../person/createPerson';
import type { Person } from '../person/person';
import { scaleFoodServing } from '../person/servingScale';

const MAX_SUGGESTION_COUNT = 10;
const MAX_SUGGESTIONS_PER_GROUP = 3;
const MAX_ADDITION_COUNT = 3;
/** A lighter serving counts as this much energy, so that a garnish does not outrank a side dish. */
const MIN_SERVING_KCAL = 50;
/** A food that closes less of what is lacking is not worth adding. */
const MIN_CLOSED_FRACTION = 0.05;
/** This many of the largest gaps have their best source among the suggestions. */
const COVERED_GAP_COUNT = 3;
/**
 * The share of a maximum that a food may add if the maximum is passed or its total is unknown. The
 * FDA's guide to labels calls this much low.
 */
const LOW_SHARE = 0.05;
/** The Daily Values have no upper levels, so without a profile this life stage's apply. */
const DEFAULT_STAGE_ID = 'female-19-30';

export interface GapSuggestion {
  /** With the person's serving. */
  food: Food;
  servingKcal: number;
  /** The part of all that is lacking that one serving supplies, from 0 to 1. */
  closedFraction: number;
  /** A serving's amounts of the nutrients whose gaps it closes most. */
  additions: { nutrient: Nutrient; amount: number }[];
}

interface TargetColumn extends BalanceRow {
  /** What a goal still needs, or what a maximum still allows. */
  remainder: number;
  /** Per 100 g of each candidate. */
  amounts: Float64Array;
}

/** One serving of the candidate at `position`. */
interface ScoredFood {
  food: Food;
  position: number;
  grams: number;
  servingKcal: number;
  /** The sum over the gaps of the share of each target that it closes. */
  closedShare: number;
  score: number;
}

function addDefaultUpperLevels(person: Person): Person {
  if (person.origin !== 'default') return person;
  return { ...person, maximums: createStagePerson(DEFAULT_STAGE_ID, person).maximums };
}

function getRemainder({ kind, status, amount, targetAmount }: BalanceRow): number {
  // Nearly every total lacks some upper level's nutrient, so there the known part counts.
  const isExhausted = status === 'over' || (status === 'unknown' && kind === 'ceiling');
  return isExhausted ? targetAmount * LOW_SHARE : targetAmount - (amount ?? 0);
}

function createTargetColumns(
  { amountsById }: GapCandidates,
  rows: readonly BalanceRow[]
): TargetColumn[] {
  return rows.map((row) => ({
    ...row,
    remainder: getRemainder(row),
    amounts: amountsById[row.nutrient.id],
  }));
}

/** A food must have a value for each ceiling. Few foods have one for every upper level. */
function isWithinMaximum(maximum: TargetColumn, position: number, grams: number): boolean {
  const amount = scaleToPortion(maximum.amounts[position], grams);
  return Number.isNaN(amount) ? maximum.kind === 'upper-level' : amount <= maximum.remainder;
}

/** Returns how much of `gap` a portion closes, as a share of the target. */
function getClosedShare(gap: TargetColumn, position: number, grams: number): number {
  const amount = scaleToPortion(gap.amounts[position], grams);
  return Number.isNaN(amount) ? 0 : Math.min(amount, gap.remainder) / gap.targetAmount;
}

function listAdditions(
  gaps: readonly TargetColumn[],
  position: number,
  grams: number
): GapSuggestion['additions'] {
  return gaps
    .filter((gap) => getClosedShare(gap, position, grams) > 0)
    .sort((a, b) => getClosedShare(b, position, grams) - getClosedShare(a, position, grams))
    .slice(0, MAX_ADDITION_COUNT)
    .map(({ nutrient, amounts }) => ({
      nutrient,
      amount: scaleToPortion(amounts[position], grams),
    }));
}

/** Returns the first of `options` that closes half of `gap`, or else the one that closes most. */
function findBestSource(options: readonly ScoredFood[], gap: TargetColumn): ScoredFood | undefined {
  const halfGapShare = gap.remainder / gap.targetAmount / 2;
  const shares = options.map(({ position, grams }) =>
    Math.min(halfGapShare, getClosedShare(gap, position, grams))
  );
  const maxShare = Math.max(0, ...shares);
  return maxShare > 0 ? options[shares.indexOf(maxShare)] : undefined;
}

/** The tables file pulses under vegetables, where lighter foods would always displace them. */
function getVarietyGroup({ family, group }: Food): string {
  return family === 'Beans and lentils' ? family : group;
}

/** Takes the first of `options`, with at most one of a family and a few of a food group. */
function selectVariedFoods(options: readonly ScoredFood[]): ScoredFood[] {
  const selected: ScoredFood[] = [];
  for (const option of options) {
    if (selected.length === MAX_SUGGESTION_COUNT) break;
    const group = getVarietyGroup(option.food);
    const groupCount = selected.filter(({ food }) => getVarietyGroup(food) === group).length;
    const hasFamily = selected.some(({ food }) => food.family === option.food.family);
    if (!hasFamily && groupCount < MAX_SUGGESTIONS_PER_GROUP) selected.push(option);
  }
  return selected;
}

/** Lists the everyday foods whose serving closes the most of a recipe's gaps for its energy. */
export async function fillGaps(
  source: ColumnSource,
  resolved: ResolvedRecipe,
  person: Person,
  homeTableIds: readonly string[]
): Promise<GapSuggestion[]> {
  const { profile, recipe } = resolved;
  const candidates = await loadGapCandidates(source, person, homeTableIds);
  const rows = computeBalance(
    profile,
    recipe.scope,
    addDefaultUpperLevels(person),
    source.nutrients()
  );
  const gaps = createTargetColumns(candidates, listGaps(rows));
  const maximums = createTargetColumns(candidates, rows.filter(isMaximum));
  const lackingShare = sumValues(gaps.map((gap) => gap.remainder / gap.targetAmount));

  const usedGenericIds = new Set(resolved.foods.map(({ genericId }) => genericId));
  const options = candidates.foods.flatMap((food, position): ScoredFood | [] => {
    if (usedGenericIds.has(food.genericId)) return [];
    const grams = food.serving.grams * person.servingScale;
    if (!maximums.every((maximum) => isWithinMaximum(maximum, position, grams))) return [];
    const closedShare = gaps.reduce((sum, gap) => sum + getClosedShare(gap, position, grams), 0);
    if (closedShare === 0 || closedShare < MIN_CLOSED_FRACTION * lackingShare) return [];
    const servingKcal = scaleToPortion(food.energyKcal ?? NaN, grams);
    const score = closedShare / Math.max(servingKcal, MIN_SERVING_KCAL);
    return { food, position, grams, servingKcal, closedShare, score };
  });

  options.sort((first, second) => second.score - first.score);
  const bestSources = gaps
    .slice(0, COVERED_GAP_COUNT)
    .flatMap((gap) => findBestSource(options, gap) ?? []);
  const selectedOptions = selectVariedFoods([...options.slice(0, 1), ...bestSources, ...options]);
  return options
    .filter((option) => selectedOptions.includes(option))
    .map(({ food, position, grams, servingKcal, closedShare }) => ({
      food: scaleFoodServing(food, person),
      servingKcal,
      closedFraction: closedShare / lackingShare,
      additions: listAdditions(gaps, position, grams),
    }));
}

/** Returns the ingredient that puts one serving of `food` in each serving of a recipe. */
export function createGapIngredient(food: Food, { servingCount }: RecipeDraft): RecipeIngredient {
  const grams = Number((food.serving.grams * servingCount).toPrecision(SOURCE_DIGITS));
  return createIngredient(food, { label: servingCount === 1 ? food.serving.label : null, grams });
}
