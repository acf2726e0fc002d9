import { scaleToPortion } from '../basis';
import { getParentId } from '../detail/nutrientParents';
import { getAmount } from '../food';
import type { Nutrient } from '../nutrient';
import { getShortName, joinNames, uncapitalizeName } from '../nutrientNames';
import type { ComparedFood } from './comparedFood';
import { MIN_SLOT_COUNT } from './compareView';
import type { ComparisonRow } from './comparisonRow';
import { computeDifferencePercent, describeIncrease, isSignificant } from './difference';
import { formatRow } from './formatRow';
import { computeGapImportance } from './nutrientImportance';

const MAX_LEADS_PER_FOOD = 3;
/** A lead below this fraction of the most important one is omitted. */
const MIN_RELATIVE_IMPORTANCE = 0.01;
/** A larger multiple says only that the other food has almost none, so both amounts replace it. */
const MAX_STATED_MULTIPLE = 10;

export interface DifferenceStatement {
  food: ComparedFood;
  nutrientIds: string[];
  /** "4.3× the vitamin C and 1.5× the iron" for two foods, else "the most vitamin C and iron". */
  text: string;
}

/** A nutrient of which one food has significantly more than every other. */
interface Lead {
  food: ComparedFood;
  nutrient: Nutrient;
  amount: number;
  secondAmount: number;
  importance: number;
}

interface StatedLead extends Lead {
  row: ComparisonRow;
}

function findLead(foods: readonly ComparedFood[], nutrient: Nutrient): Lead | null {
  // A food with only a lower bound may have any amount above it.
  if (foods.some(({ profile }) => profile.values.get(nutrient.id)?.isLowerBound)) return null;
  const [first, second] = foods
    .flatMap((food) => {
      const amountPer100g = getAmount(food.profile, nutrient.id);
      if (amountPer100g === null || food.grams === null) return [];
      return [{ food, amount: scaleToPortion(amountPer100g, food.grams) }];
    })
    .sort((left, right) => right.amount - left.amount);
  if (!second) return null;
  const differencePercent = computeDifferencePercent(first.amount, second.amount);
  const importance =
    computeGapImportance(nutrient, first.amount - second.amount) * differencePercent;
  if (!isSignificant(differencePercent) || importance === 0) return null;
  return { ...first, nutrient, secondAmount: second.amount, importance };
}

/** Nutrients with the same topic, such as sodium and salt, would repeat each other. */
function getTopicId({ id, category }: Nutrient): string {
  if (category === 'amino-acid') return 'protein';
  return id === 'epa-dha' ? 'omega-3' : (getParentId(id) ?? id);
}

function keepFirstOfEachTopic(leads: readonly Lead[]): Lead[] {
  const topicIds = leads.map((lead) => getTopicId(lead.nutrient));
  return leads.filter((_, index) => topicIds.indexOf(topicIds[index]) === index);
}

function hasStatedMultiple({ amount, secondAmount }: Lead): boolean {
  return amount <= secondAmount * MAX_STATED_MULTIPLE;
}

/** Returns text such as "483 mcg of vitamin K (vs 1.7)". `foodIndex` is 0 or 1. */
function describeAmounts(
  { row, secondAmount }: StatedLead,
  foodIndex: number,
  name: string
): string {
  // 1% of dry matter is 1 g in 100 g of it.
  const { amounts, numbers } = formatRow(row.unit === '%' ? { ...row, unit: 'g' } : row);
  const otherIndex = 1 - foodIndex;
  const zeroText = row.cells[otherIndex].quantity?.isTrace ? 'a trace' : 'none';
  const otherText = secondAmount === 0 ? zeroText : numbers[otherIndex];
  return `${amounts[foodIndex]} of ${name} (vs ${otherText})`;
}

function describeLeads(leads: readonly StatedLead[], foods: readonly ComparedFood[]): string {
  const names = leads.map((lead) => uncapitalizeName(getShortName(lead.nutrient)));
  if (foods.length > MIN_SLOT_COUNT) return `the most ${joinNames(names, 'and')}`;
  const phrases = leads.map((lead, index) =>
    hasStatedMultiple(lead)
      ? describeIncrease(lead.amount, lead.secondAmount, names[index])
      : describeAmounts(lead, foods.indexOf(lead.food), names[index])
  );
  const hasDryAmount = leads.some((lead) => lead.row.unit === '%' && !hasStatedMultiple(lead));
  return joinNames(phrases, 'and') + (hasDryAmount ? ', in 100 g of dry matter' : '');
}

/** Returns a statement for each food that leads in something, the most important first. */
export function summarizeDifferences(
  foods: readonly ComparedFood[],
  nutrients: readonly Nutrient[],
  getRow: (nutrient: Nutrient) => ComparisonRow
): DifferenceStatement[] {
  const allLeads = nutrients
    .flatMap((nutrient) => findLead(foods, nutrient) ?? [])
    .sort((first, second) => second.importance - first.importance);
  const leads = allLeads.filter(
    (lead) => lead.importance >= allLeads[0].importance * MIN_RELATIVE_IMPORTANCE
  );
  return Array.from(new Set(leads.map((lead) => lead.food)), (food) => {
    const distinctLeads = keepFirstOfEachTopic(leads.filter((lead) => lead.food === food));
    const statedLeads = distinctLeads
      .slice(0, MAX_LEADS_PER_FOOD)
      .map((lead) => ({ ...lead, row: getRow(lead.nutrient) }));
    return {
      food,
      nutrientIds: statedLeads.map((lead) => lead.nutrient.id),
      text: describeLeads(statedLeads, foods),
    };
  });
}
