/** The share of a food's total sugars that is added. */
export type AddedSugarsRule = 'none' | 'all' | 'unknown';

export interface DerivationInput {
  /** Values per 100 g by nutrient id. An absent key means not measured. */
  values: ReadonlyMap<string, { amount: number }>;
  addedSugarsRule: AddedSugarsRule;
}

/** Returns the amount per 100 g, or NaN if an input is not measured. */
type Derivation = (food: DerivationInput) => number;

/** The factor of 2.5 that food labels use, with the conversion from mg to g. */
const SALT_G_PER_SODIUM_MG = 0.0025;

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

function readAmount(food: DerivationInput, nutrientId: string): number {
  return food.values.get(nutrientId)?.amount ?? NaN;
}

function sumAmounts(food: DerivationInput, nutrientIds: readonly string[]): number {
  return nutrientIds.reduce((sum, nutrientId) => sum + readAmount(food, nutrientId), 0);
}

/** Steps 1 to 3 of Louie et al., Eur J Clin Nutr 2015;69:154. */
function estimateAddedSugars(food: DerivationInput): number {
  const totalSugars = readAmount(food, 'sugars');
  if (totalSugars === 0 || food.addedSugarsRule === 'none') return 0;
  return food.addedSugarsRule === 'all' ? totalSugars : NaN;
}

function estimateAla(food: DerivationInput): number {
  if (food.values.has('measured-ala')) return readAmount(food, 'measured-ala');

  const measuredIsomerIds = NON_ALA_ISOMER_IDS.filter((isomerId) => food.values.has(isomerId));
  return readAmount(food, 'total-linolenic-acid') - sumAmounts(food, measuredIsomerIds);
}

const DERIVATIONS = {
  'added-sugars': estimateAddedSugars,
  'net-carbs': (food) => readAmount(food, 'carbohydrate') - readAmount(food, 'fiber'),
  salt: (food) => readAmount(food, 'sodium') * SALT_G_PER_SODIUM_MG,
  bcaas: (food) => sumAmounts(food, BCAA_IDS),
  'essential-amino-acids': (food) => sumAmounts(food, ESSENTIAL_AMINO_ACID_IDS),
  'epa-dha': (food) => sumAmounts(food, ['epa', 'dha']),
  ala: estimateAla,
} satisfies Record<string, Derivation>;

export type DerivedNutrientId = keyof typeof DERIVATIONS;

/** Returns amounts per 100 g by derived nutrient id. An absent key means not measured. */
export function deriveAmounts(food: DerivationInput): Map<string, number> {
  const amounts = new Map<string, number>();
  for (const [nutrientId, deriveAmount] of Object.entries(DERIVATIONS)) {
    const amount = deriveAmount(food);
    if (Number.isNaN(amount)) continue;
    // A difference can be negative, because a source measures a total and its parts separately.
    amounts.set(nutrientId, Number(Math.max(0, amount).toFixed(DECIMAL_COUNT)));
  }
  return amounts;
}
