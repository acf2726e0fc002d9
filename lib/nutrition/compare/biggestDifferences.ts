import { convertToBasis } from '../basis';
import { getDailyIntakePercent } from '../dailyValues';
import { getAmount } from '../food';
import { uncapitalizeName } from '../nutrientNames';
import { getOtherSlot, SLOTS, type Slot } from './compareView';
import type { Comparison, ComparisonRow } from './comparison';
import { describeIncrease, isSignificant } from './difference';

const MAX_NUTRIENTS_PER_FOOD = 3;
/** A gap below this percentage of a day's intake is negligible, however large the ratio. */
const MIN_DAILY_GAP_PERCENT = 1;

export interface DifferenceStatement {
  slot: Slot;
  /** Such as "Kale: 4.3× the vitamin C and 1.5× the calcium." */
  text: string;
}

/** Returns the percentage of a day's intake in the compared amount of one food. */
function getDailyPercent(comparison: Comparison, nutrientId: string, slot: Slot): number | null {
  const food = comparison.foods[slot];
  const amountPer100g = getAmount(food, nutrientId);
  if (amountPer100g === null) return null;
  // With the unit 'g', the dry basis gives the amount per 100 g of dry matter in its own unit.
  const amount = convertToBasis(amountPer100g, 'g', food, comparison.basis);
  return getDailyIntakePercent(nutrientId, amount);
}

/** Weights the relative difference by the gap in daily intake. Returns 0 for a negligible one. */
function computeImportance(comparison: Comparison, row: ComparisonRow): number {
  const percentA = getDailyPercent(comparison, row.nutrient.id, 'A');
  const percentB = getDailyPercent(comparison, row.nutrient.id, 'B');
  if (percentA === null || percentB === null || row.differencePercent === null) return 0;
  const dailyGap = Math.abs(percentA - percentB);
  return dailyGap < MIN_DAILY_GAP_PERCENT ? 0 : dailyGap * row.differencePercent;
}

function describeRow({ nutrient, quantities }: ComparisonRow, slot: Slot): string[] {
  const larger = quantities[slot];
  const smaller = quantities[getOtherSlot(slot)];
  if (!larger || !smaller) return [];
  return [describeIncrease(larger.value, smaller.value, uncapitalizeName(nutrient.name))];
}

export function joinWithAnd(phrases: readonly string[]): string {
  if (phrases.length < 2) return phrases.join('');
  return `${phrases.slice(0, -1).join(', ')} and ${phrases[phrases.length - 1]}`;
}

export function listBiggestDifferences(comparison: Comparison): DifferenceStatement[] {
  return SLOTS.flatMap((slot) => {
    const phrases = comparison.rows
      .filter((row) => row.largerSlot === slot && isSignificant(row.differencePercent))
      .map((row) => ({ row, importance: computeImportance(comparison, row) }))
      .filter(({ importance }) => importance > 0)
      .sort((first, second) => second.importance - first.importance)
      .slice(0, MAX_NUTRIENTS_PER_FOOD)
      .flatMap(({ row }) => describeRow(row, slot));
    if (phrases.length === 0) return [];
    return [{ slot, text: `${comparison.labels[slot]}: ${joinWithAnd(phrases)}.` }];
  });
}
