import type { EnteredAmounts } from './ownFood';
import { PART_RULES, WEIGHT_PART_IDS } from './partRules';
import { capitalizeFirst } from '../capitalizeFirst';
import { SALT_G_PER_SODIUM_MG } from '../derivedNutrients';
import { formatNumber, isAtLeast, sumValues } from '../numbers';
import type { Nutrient } from '../nutrient';
import { getNutrientName, joinNames } from '../nutrientNames';
import { GRAMS_PER_UNIT } from '../units';

export interface AmountFault {
  /** The field to correct. */
  nutrientId: string;
  /** One sentence for users. */
  message: string;
  /** True if the amounts would be valid with a carbohydrate that excludes fiber. */
  suggestsNetCarbs?: boolean;
}

/** `amounts` are those of `grams` of a food. */
export interface Sample {
  amounts: EnteredAmounts;
  grams: number;
}

/** Above that of pure fat, which leaves room for energy that is rounded to tens. */
const MAX_KCAL_PER_G = 9.5;
const ENERGY_ROUNDING_KCAL = 5;
const SALT_TOLERANCE = 0.1;
const MESSAGE_DIGITS = 4;

/** Half of the coarsest step that a label could have rounded `grams` to. */
function getRoundingError(grams: number): number {
  const step = [1, 0.5, 0.1].find((size) => Number.isInteger(Number((grams / size).toFixed(6))));
  return (step ?? 0.01) / 2;
}

function readAmount({ amounts }: Sample, id: string): number | undefined {
  const amount = amounts[id];
  return amount === 'trace' ? 0 : amount;
}

/** The least that was rounded to the entered amount. A missing whole weighs at least its parts. */
function getMinimumGrams(sample: Sample, id: string): number {
  const grams = readAmount(sample, id);
  if (grams !== undefined) return Math.max(0, grams - getRoundingError(grams));
  const rules = PART_RULES.filter(([wholeId]) => wholeId === id);
  return Math.max(0, ...rules.map(([, partIds]) => sumMinimumGrams(sample, partIds)));
}

function sumMinimumGrams(sample: Sample, ids: readonly string[]): number {
  return sumValues(ids.map((id) => getMinimumGrams(sample, id)));
}

/** A serving's weight is rounded too, whereas 100 g is exact. */
function getMaximumWeight({ grams }: Sample): number {
  return grams === 100 ? grams : grams + getRoundingError(grams);
}

function formatGrams(grams: number): string {
  return `${formatNumber(grams, MESSAGE_DIGITS)} g`;
}

function getPlainName(nutrients: readonly Nutrient[], id: string): string {
  return getNutrientName(nutrients, id).replace(' (estimated)', '');
}

/** Replaces each of `ids` that is not entered with those of its parts that are. */
function listEnteredIds(sample: Sample, ids: readonly string[]): string[] {
  return ids.flatMap((id) => {
    if (id in sample.amounts) return readAmount(sample, id) ? [id] : [];
    const minimumGrams = getMinimumGrams(sample, id);
    const rule = PART_RULES.find(
      ([wholeId, partIds]) => wholeId === id && sumMinimumGrams(sample, partIds) === minimumGrams
    );
    return rule ? listEnteredIds(sample, rule[1]) : [];
  });
}

/** The fault is put on the largest of the parts. */
function createExcessFault(
  sample: Sample,
  partIds: readonly string[],
  limitText: string,
  nutrients: readonly Nutrient[]
): AmountFault {
  const ids = listEnteredIds(sample, partIds);
  const amounts = ids.map((id) => readAmount(sample, id) ?? 0);
  const names = capitalizeFirst(
    joinNames(
      ids.map((id) => getPlainName(nutrients, id)),
      'and'
    )
  );
  const totalText = formatGrams(sumValues(amounts)) + (ids.length > 1 ? ' together' : '');
  return {
    nutrientId: ids[amounts.indexOf(Math.max(...amounts))],
    message: `${names} (${totalText}) cannot be more than ${limitText}.`,
  };
}

function findOversizedAmounts(sample: Sample, nutrients: readonly Nutrient[]): AmountFault[] {
  const maxGrams = getMaximumWeight(sample);
  return nutrients.flatMap(({ id, unit }) => {
    const amount = readAmount(sample, id);
    if (amount === undefined) return [];
    const isPossible =
      unit === 'kcal'
        ? amount <= maxGrams * MAX_KCAL_PER_G + ENERGY_ROUNDING_KCAL
        : isAtLeast(maxGrams, (amount - getRoundingError(amount)) * GRAMS_PER_UNIT[unit]);
    if (isPossible) return [];
    const amountText = `${formatNumber(amount, MESSAGE_DIGITS)} ${unit}`;
    const message = `${getPlainName(nutrients, id)} cannot be ${amountText} in ${formatGrams(sample.grams)} of food.`;
    return [{ nutrientId: id, message }];
  });
}

function findOversizedParts(sample: Sample, nutrients: readonly Nutrient[]): AmountFault[] {
  return PART_RULES.flatMap(([wholeId, partIds]) => {
    const whole = readAmount(sample, wholeId);
    if (whole === undefined) return [];
    const fitsWhole = (ids: readonly string[]): boolean =>
      isAtLeast(whole + getRoundingError(whole), sumMinimumGrams(sample, ids));
    if (fitsWhole(partIds)) return [];
    const oversizedId = partIds.find((id) => !fitsWhole([id]));
    const limitText = `${getPlainName(nutrients, wholeId === 'net-carbs' ? 'carbohydrate' : wholeId).toLowerCase()} (${formatGrams(whole)})`;
    const fault = createExcessFault(
      sample,
      oversizedId ? [oversizedId] : partIds,
      limitText,
      nutrients
    );
    return [{ ...fault, suggestsNetCarbs: fitsWhole(partIds.filter((id) => id !== 'fiber')) }];
  });
}

function findOversizedTotal(sample: Sample, nutrients: readonly Nutrient[]): AmountFault[] {
  const partIds = 'ash' in sample.amounts ? WEIGHT_PART_IDS : [...WEIGHT_PART_IDS, 'salt'];
  if (isAtLeast(getMaximumWeight(sample), sumMinimumGrams(sample, partIds))) return [];
  return [
    createExcessFault(sample, partIds, `the ${formatGrams(sample.grams)} of food`, nutrients),
  ];
}

function findSaltMismatch(sample: Sample): AmountFault[] {
  const [saltG, sodiumMg] = [readAmount(sample, 'salt'), readAmount(sample, 'sodium')];
  if (saltG === undefined || sodiumMg === undefined) return [];
  const expectedG = sodiumMg * SALT_G_PER_SODIUM_MG;
  if (Math.abs(saltG - expectedG) <= getRoundingError(saltG) + expectedG * SALT_TOLERANCE)
    return [];
  const message = `Salt and sodium disagree: that much sodium is ${formatGrams(expectedG)} of salt. Give only one.`;
  return [{ nutrientId: 'salt', message }];
}

/** Lists what is impossible even after label rounding. One wrong figure gives one kind of fault. */
export function findAmountFaults(sample: Sample, nutrients: readonly Nutrient[]): AmountFault[] {
  for (const findFaults of [findOversizedAmounts, findOversizedParts, findOversizedTotal]) {
    const faults = findFaults(sample, nutrients);
    if (faults.length > 0) return faults;
  }
  return findSaltMismatch(sample);
}
