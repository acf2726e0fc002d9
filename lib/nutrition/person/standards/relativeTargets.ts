/** The targets that a standard states relative to body weight, energy or diet. */
import type { StandardId } from './intakeStandards';
import { convertEnergy, KCAL_PER_GRAM } from '../../units';
import type { ProfileDraft } from '../profile';

export interface RelativeTarget {
  nutrientId: string;
  /** Null if the profile lacks the weight or energy need that the target depends on. */
  amount: number | null;
  /** Tells users how the amount was derived. */
  note: string;
}

type TargetRule = (profile: ProfileDraft, amounts: ReadonlyMap<string, number>) => RelativeTarget[];

const US_ADULT_AGE = 19;
const US_ADULT_PROTEIN_G_PER_KG = 0.8;
const US_VEGETARIAN_IRON_FACTOR = 1.8;

const EFSA_ADULT_AGE = 18;
/** For each age from 1 to `EFSA_ADULT_AGE`. The first value is that of 12 to 17 months. */
const EFSA_PROTEIN_G_PER_KG = {
  male: [
    1.14, 0.97, 0.9, 0.86, 0.85, 0.89, 0.91, 0.92, 0.92, 0.91, 0.91, 0.9, 0.9, 0.89, 0.88, 0.87,
    0.86, 0.83,
  ],
  female: [
    1.14, 0.97, 0.9, 0.86, 0.85, 0.89, 0.91, 0.92, 0.92, 0.91, 0.9, 0.89, 0.88, 0.87, 0.85, 0.84,
    0.83, 0.83,
  ],
};
const MJ_PER_KCAL = convertEnergy(1, 'kJ') / 1000;
const EFSA_AMOUNTS_PER_KCAL: [nutrientId: string, amountPerKcal: number, rule: string][] = [
  ['thiamin', 0.1 * MJ_PER_KCAL, '0.1 mg per MJ of energy'],
  ['niacin', 1.6 * MJ_PER_KCAL, '1.6 mg of equivalents per MJ of energy'],
  ['ala', 0.005 / KCAL_PER_GRAM.fat, '0.5% of energy'],
  ['linoleic-acid', 0.04 / KCAL_PER_GRAM.fat, '4% of energy'],
  ['carbohydrate', 0.45 / KCAL_PER_GRAM.carbohydrate, 'The low end of 45–60% of energy'],
];

function createProteinTarget(
  { weightKg }: ProfileDraft,
  gramsPerKg: number,
  scope = ''
): RelativeTarget {
  const rule = `${gramsPerKg} g per kg of body weight${scope}`;
  return weightKg === null
    ? { nutrientId: 'protein', amount: null, note: `${rule}. Add a weight to the profile` }
    : { nutrientId: 'protein', amount: gramsPerKg * weightKg, note: rule };
}

function createEnergyTarget(
  { energyKcal }: ProfileDraft,
  [nutrientId, amountPerKcal, rule]: (typeof EFSA_AMOUNTS_PER_KCAL)[number]
): RelativeTarget {
  return energyKcal === null
    ? { nutrientId, amount: null, note: `${rule}. Add an energy need to the profile` }
    : { nutrientId, amount: amountPerKcal * energyKcal, note: rule };
}

const listUsTargets: TargetRule = (profile, amounts) => {
  const { age, maternalStatus, weightKg, diet } = profile;
  const targets: RelativeTarget[] = [];
  if (weightKg !== null && age >= US_ADULT_AGE && maternalStatus === 'none') {
    targets.push(createProteinTarget(profile, US_ADULT_PROTEIN_G_PER_KG));
  } else if (amounts.has('protein')) {
    const amount = amounts.get('protein') ?? null;
    targets.push({ nutrientId: 'protein', amount, note: 'For a typical body weight' });
  }
  const iron = amounts.get('iron');
  if (iron && (diet === 'vegan' || diet === 'vegetarian')) {
    const note = `${US_VEGETARIAN_IRON_FACTOR} × ${iron} mg, since less is absorbed from plants`;
    targets.push({ nutrientId: 'iron', amount: iron * US_VEGETARIAN_IRON_FACTOR, note });
  }
  return targets;
};

const listEfsaTargets: TargetRule = (profile, amounts) => {
  const { age, sex, maternalStatus } = profile;
  const [minFatPercent, maxFatPercent] = age < 4 ? [35, 40] : [20, 35];
  const targets = [
    ...EFSA_AMOUNTS_PER_KCAL.map((entry) => createEnergyTarget(profile, entry)),
    createEnergyTarget(profile, [
      'fat',
      minFatPercent / 100 / KCAL_PER_GRAM.fat,
      `The low end of ${minFatPercent}–${maxFatPercent}% of energy`,
    ]),
  ];
  if (maternalStatus === 'none') {
    const gramsPerKg = EFSA_PROTEIN_G_PER_KG[sex][Math.min(age, EFSA_ADULT_AGE) - 1];
    targets.push(createProteinTarget(profile, gramsPerKg, age === 1 ? ' at 12–17 months' : ''));
  }
  if (age >= EFSA_ADULT_AGE) {
    const note = 'For 600 mg of phytate a day. Plant-based diets need more';
    targets.push({ nutrientId: 'zinc', amount: amounts.get('zinc') ?? null, note });
  }
  return targets;
};

/** Each rule takes the life stage's tabulated `amounts`, and its targets replace those. */
export const RELATIVE_TARGET_RULES: Record<StandardId, TargetRule> = {
  us: listUsTargets,
  efsa: listEfsaTargets,
  korea: () => [],
};
