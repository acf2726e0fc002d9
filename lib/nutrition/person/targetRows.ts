import { mergeTargets } from './createPerson';
import { isAlwaysCeiling, targetAmountSchema, type ProfileDraft } from './profile';
import type { DailyTarget } from '../dailyShare';
import { formatNumber } from '../numbers';
import type { Nutrient } from '../nutrient';
import { parseAmount } from '../parseAmount';
import type { NumberLocale, ParsedNumber } from '../parseNumber';
import { createQuantity } from '../quantity';
import type { EnergyUnit } from '../units';
import { INTAKE_STANDARDS } from './standards/intakeStandards';
import { loadIntakeTable } from './standards/intakeTable';
import { describeLifeStage, findStageIndex, type StageDetails } from './standards/lifeStages';
import { getRecommendations } from './standards/recommendations';

const TARGET_DIGITS = 5;

/** Listed even without a value, because people often set one. */
const SUGGESTED_IDS = ['energy', 'protein', 'added-sugars', 'sodium', 'saturated-fat'];

const USUAL_CEILING_IDS = [
  'added-sugars',
  'sugars',
  'saturated-fat',
  'trans-fat',
  'cholesterol',
  'caffeine',
  'alcohol',
];

/** Amounts are in the nutrient's unit. */
export interface TargetRow {
  nutrient: Nutrient;
  target: DailyTarget | null;
  isCustom: boolean;
  standardAmount: number | null;
  upperLevel: number | null;
  /** How `standardAmount` was derived, or why there is none. */
  note: string | null;
}

/** Returns a row for each of `nutrients`. */
export function listTargetRows(profile: ProfileDraft, nutrients: readonly Nutrient[]): TargetRow[] {
  const recommendations = getRecommendations(profile);
  const { amounts, upperLevels, notes } = recommendations;
  const targets = mergeTargets(profile, recommendations);
  return nutrients.map((nutrient) => ({
    nutrient,
    target: targets.get(nutrient.id) ?? null,
    isCustom: profile.customTargets.some(({ nutrientId }) => nutrientId === nutrient.id),
    standardAmount: amounts.get(nutrient.id) ?? null,
    upperLevel: upperLevels.get(nutrient.id) ?? null,
    note: notes.get(nutrient.id) ?? null,
  }));
}

export function isListedRow({ nutrient, target, upperLevel, note }: TargetRow): boolean {
  return Boolean(target ?? upperLevel ?? note) || SUGGESTED_IDS.includes(nutrient.id);
}

export function formatTargetAmount(
  amount: number,
  nutrient: Nutrient,
  energyUnit: EnergyUnit
): string {
  const { value, unit } = createQuantity(amount, nutrient, 'eaten', energyUnit);
  return `${formatNumber(nutrient.unit === 'kcal' ? Math.round(value) : value, TARGET_DIGITS)} ${unit}`;
}

/** Returns a sentence on which values apply, and whether the standard has any for `profile`. */
export function describeCoverage(profile: StageDetails & Pick<ProfileDraft, 'standardId'>): {
  text: string;
  isCovered: boolean;
} {
  const { lifeStages } = loadIntakeTable(profile.standardId);
  const stageId = lifeStages[findStageIndex(lifeStages, profile)] ?? null;
  const { description } = INTAKE_STANDARDS[profile.standardId];
  if (stageId !== null) {
    return {
      text: `${describeLifeStage(stageId)}, in the ${description}. Tap one to change it.`,
      isCovered: true,
    };
  }
  const statusText = profile.maternalStatus === 'pregnancy' ? 'pregnancy' : 'breastfeeding';
  return {
    text: `Pith has no ${description} for ${statusText} at ${profile.age}, and borrows none. Choose another standard, or set the targets yourself.`,
    isCovered: false,
  };
}

/** Returns sentences on the standard's target and upper level. */
export function describeStandardValues(
  { nutrient, standardAmount, upperLevel, note }: TargetRow,
  energyUnit: EnergyUnit
): string {
  const formatAmount = (amount: number): string => formatTargetAmount(amount, nutrient, energyUnit);
  const sentences = [
    standardAmount === null
      ? 'The standard gives no target'
      : `By default: ${formatAmount(standardAmount)}`,
    upperLevel !== null && `Upper level: ${formatAmount(upperLevel)}`,
    note,
    isAlwaysCeiling(nutrient.id) && `${nutrient.name} is always a limit`,
  ];
  return `${sentences.filter(Boolean).join('. ')}.`;
}

export function isInitiallyCeiling({ nutrient: { id }, target }: TargetRow): boolean {
  return target?.isCeiling ?? (isAlwaysCeiling(id) || USUAL_CEILING_IDS.includes(id));
}

/** Parses an amount that is typed in the nutrient's display unit, and returns it in its own. */
export function parseTargetAmount(
  text: string,
  nutrient: Nutrient,
  energyUnit: EnergyUnit,
  locale: NumberLocale
): ParsedNumber {
  const { value: displayFactor, unit } = createQuantity(1, nutrient, 'eaten', energyUnit);
  const parsed = parseAmount(text, unit, locale);
  if (parsed.value === undefined) return parsed;
  const result = targetAmountSchema.safeParse(parsed.value / displayFactor);
  return result.success ? { value: result.data } : { error: result.error.issues[0].message };
}
