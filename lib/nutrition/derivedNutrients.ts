import type { FoodGroup } from './food';

export const ADDED_SUGARS_RULES = ['none', 'all', 'unknown'] as const;

/** The share of a food's total sugars that is added. */
export type AddedSugarsRule = (typeof ADDED_SUGARS_RULES)[number];

export interface DerivationInput {
  /** Values per 100 g by nutrient id. An absent key means not measured. */
  values: Pick<ReadonlyMap<string, { amount: number }>, 'get' | 'has'>;
  /** A sum that would omit one of these nutrients is not measured. */
  withheldValues: ReadonlyMap<string, unknown>;
  addedSugarsRule: AddedSugarsRule;
  group: FoodGroup;
}

/** Returns the amount per 100 g, or NaN if an input is not measured. */
type Derivation = (food: DerivationInput) => number;

/** The factor of 2.5 that food labels use, with the conversion from mg to g. */
export const SALT_G_PER_SODIUM_MG = 0.0025;

/** 60 mg of tryptophan counts as 1 mg of niacin. */
const NIACIN_MG_PER_TRYPTOPHAN_G = 1000 / 60;
/** More decimals than any source has, so rounding removes only floating-point error. */
const DECIMAL_COUNT = 9;

const BCAA_IDS = ['isoleucine', 'leucine', 'valine'];
const ESSENTIAL_AMINO_ACID_IDS = [
  ...BCAA_IDS,
  'histidine',
  'lysine',
  'methionine',
  'phenylalanine',
  'threonine',
  'tryptophan',
];
const NON_ALA_ISOMER_IDS = ['gla', 'other-linolenic-isomers'];
const NON_LINOLEIC_ISOMER_IDS = [
  'trans-linoleic-acid',
  'other-linoleic-isomers',
  'linoelaidic-acid',
  'cla',
];
const MINOR_OMEGA_3_IDS = [
  'stearidonic-acid',
  'eicosatrienoic-acid',
  'heneicosapentaenoic-acid',
  'dpa',
];
const MINOR_OMEGA_6_IDS = ['gla', 'eicosadienoic-acid', 'dgla', 'adrenic-acid'];

function readAmount(food: DerivationInput, nutrientId: string): number {
  return food.values.get(nutrientId)?.amount ?? NaN;
}

function sumAmounts(food: DerivationInput, nutrientIds: readonly string[]): number {
  return nutrientIds.reduce((sum, nutrientId) => sum + readAmount(food, nutrientId), 0);
}

/** Adds those of `nutrientIds` that the source lists. */
function sumListedAmounts(food: DerivationInput, nutrientIds: readonly string[]): number {
  const listedIds = nutrientIds.filter((id) => food.values.has(id) || food.withheldValues.has(id));
  return sumAmounts(food, listedIds);
}

/** Steps 1 to 3 of Louie et al., Eur J Clin Nutr 2015;69:154. */
function estimateAddedSugars(food: DerivationInput): number {
  const totalSugars = readAmount(food, 'sugars');
  if (totalSugars === 0 || food.addedSugarsRule === 'none') return 0;
  return food.addedSugarsRule === 'all' ? totalSugars : NaN;
}

function estimateAla(food: DerivationInput): number {
  if (food.values.has('measured-ala')) return readAmount(food, 'measured-ala');

  return readAmount(food, 'total-linolenic-acid') - sumListedAmounts(food, NON_ALA_ISOMER_IDS);
}

/** Needs the parts that make most of the total: EPA and DHA in seafood, and ALA in other foods. */
function sumOmega3(food: DerivationInput): number {
  const ala = Math.max(0, estimateAla(food));
  const minorAmount = sumListedAmounts(food, MINOR_OMEGA_3_IDS);
  if (food.group !== 'seafood') return ala + sumListedAmounts(food, ['epa', 'dha']) + minorAmount;
  const marineAmount = sumAmounts(food, ['epa', 'dha']) + minorAmount;
  return Number.isNaN(ala) ? marineAmount : marineAmount + ala;
}

/** Needs linoleic acid, which makes most of the total. */
function sumOmega6(food: DerivationInput): number {
  const linoleicAcid = food.values.has('linoleic-acid')
    ? readAmount(food, 'linoleic-acid')
    : readAmount(food, 'total-linoleic-acid') - sumListedAmounts(food, NON_LINOLEIC_ISOMER_IDS);
  const arachidonicId = food.values.has('arachidonic-acid')
    ? 'arachidonic-acid'
    : 'total-arachidonic-acid';
  return Math.max(0, linoleicAcid) + sumListedAmounts(food, [arachidonicId, ...MINOR_OMEGA_6_IDS]);
}

const DERIVATIONS = {
  'added-sugars': estimateAddedSugars,
  'net-carbs': (food) => readAmount(food, 'carbohydrate') - readAmount(food, 'fiber'),
  salt: (food) => readAmount(food, 'sodium') * SALT_G_PER_SODIUM_MG,
  bcaas: (food) => sumAmounts(food, BCAA_IDS),
  'essential-amino-acids': (food) => sumAmounts(food, ESSENTIAL_AMINO_ACID_IDS),
  'epa-dha': (food) => sumAmounts(food, ['epa', 'dha']),
  ala: estimateAla,
  'omega-3': sumOmega3,
  'omega-6': sumOmega6,
  'niacin-equivalents': (food) =>
    readAmount(food, 'niacin') + readAmount(food, 'tryptophan') * NIACIN_MG_PER_TRYPTOPHAN_G,
} satisfies Record<string, Derivation>;

export type DerivedNutrientId = keyof typeof DERIVATIONS;

/** The totals that some sources give. They are derived only for a food that lacks them. */
export const OPTIONAL_TOTAL_IDS: readonly DerivedNutrientId[] = [
  'omega-3',
  'omega-6',
  'niacin-equivalents',
];

const DERIVED_NUTRIENT_IDS = Object.keys(DERIVATIONS) as DerivedNutrientId[];

export function isDerivedNutrient(nutrientId: string): nutrientId is DerivedNutrientId {
  return nutrientId in DERIVATIONS;
}

/** Returns the amount per 100 g, or null if an input is not measured. */
export function deriveAmount(food: DerivationInput, nutrientId: DerivedNutrientId): number | null {
  const amount = DERIVATIONS[nutrientId](food);
  // A difference can be negative, because a source measures a total and its parts separately.
  return Number.isNaN(amount) ? null : Number(Math.max(0, amount).toFixed(DECIMAL_COUNT));
}

/** Returns amounts per 100 g by derived nutrient id. An absent key means not measured. */
export function deriveAmounts(food: DerivationInput): Map<string, number> {
  const amounts = new Map<string, number>();
  for (const nutrientId of DERIVED_NUTRIENT_IDS) {
    if (food.values.has(nutrientId) || food.withheldValues.has(nutrientId)) continue;
    const amount = deriveAmount(food, nutrientId);
    if (amount !== null) amounts.set(nutrientId, amount);
  }
  return amounts;
}
