import { convertEnergy, GRAMS_PER_UNIT } from './units';

interface TypedUnit {
  dimension: 'mass' | 'volume' | 'energy';
  /** In grams, millilitres or kcal. */
  size: number;
  /** Lower case and singular. */
  names: readonly string[];
}

const GRAMS_PER_POUND = 453.59237;
const MILLILITRES_PER_US_CUP = 236.5882365;

const TYPED_UNITS: readonly TypedUnit[] = [
  { dimension: 'mass', size: GRAMS_PER_UNIT.mcg, names: ['mcg', 'μg', 'ug', 'microgram'] },
  { dimension: 'mass', size: GRAMS_PER_UNIT.mg, names: ['mg', 'milligram'] },
  { dimension: 'mass', size: GRAMS_PER_UNIT.g, names: ['g', 'gm', 'gram', 'gramme'] },
  { dimension: 'mass', size: 1000, names: ['kg', 'kilo', 'kilogram'] },
  { dimension: 'mass', size: GRAMS_PER_POUND / 16, names: ['oz', 'ounce'] },
  { dimension: 'mass', size: GRAMS_PER_POUND, names: ['lb', 'pound'] },
  { dimension: 'volume', size: 1, names: ['ml', 'millilitre', 'milliliter'] },
  { dimension: 'volume', size: 1000, names: ['l', 'litre', 'liter'] },
  { dimension: 'volume', size: MILLILITRES_PER_US_CUP / 48, names: ['tsp', 'teaspoon'] },
  { dimension: 'volume', size: MILLILITRES_PER_US_CUP / 16, names: ['tbsp', 'tablespoon'] },
  { dimension: 'volume', size: MILLILITRES_PER_US_CUP / 8, names: ['fl oz', 'fluid ounce'] },
  { dimension: 'volume', size: MILLILITRES_PER_US_CUP, names: ['cup'] },
  { dimension: 'volume', size: MILLILITRES_PER_US_CUP * 2, names: ['pint'] },
  { dimension: 'energy', size: 1, names: ['kcal', 'cal', 'calorie', 'kilocalorie'] },
  { dimension: 'energy', size: 1 / convertEnergy(1, 'kJ'), names: ['kj', 'kilojoule'] },
];

/** More digits than anyone types, so rounding removes only floating-point error. */
const CONVERSION_DIGITS = 15;

/** NFKC maps the micro sign to the Greek letter mu, and a square unit such as ㎎ to letters. */
export function normalizeUnitName(name: string): string {
  return name
    .normalize('NFKC')
    .toLowerCase()
    .replace(/s?\.?$/, '');
}

function findTypedUnit(name: string): TypedUnit | undefined {
  return TYPED_UNITS.find(({ names }) => names.includes(normalizeUnitName(name)));
}

/** Returns null if `fromName` is unknown or has another dimension than `toName`. */
export function convertTypedUnit(value: number, fromName: string, toName: string): number | null {
  if (normalizeUnitName(fromName) === normalizeUnitName(toName)) return value;
  const fromUnit = findTypedUnit(fromName);
  const toUnit = findTypedUnit(toName);
  if (!fromUnit || fromUnit.dimension !== toUnit?.dimension) return null;
  return Number(((value * fromUnit.size) / toUnit.size).toPrecision(CONVERSION_DIGITS));
}
