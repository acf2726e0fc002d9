import {
  convertToBasis,
  describeBasis,
  describeBasisOfUnit,
  getBasisLabel,
  type Basis,
} from '../basis';
import type { Food } from '../food';
import type { EnergyUnit } from '../units';

export const COMPARE_BASES = ['eaten', 'dry', 'kcal', 'protein', 'serving'] as const;
export type CompareBasis = (typeof COMPARE_BASES)[number];

/** About the protein of one meal. */
const EQUAL_PROTEIN_G = 20;
const EQUAL_PROTEIN_TEXT = `${EQUAL_PROTEIN_G} g of protein`;

export const BASIS_EXPLANATIONS: Record<CompareBasis, string | null> = {
  eaten: null,
  dry: 'With the water taken out, so that wet and dry foods compare fairly.',
  kcal: 'As much of each food as gives 100 kcal.',
  protein: `As much of each food as gives ${EQUAL_PROTEIN_TEXT}.`,
  serving: 'Each food in its own portion.',
};

/** The columns of a data file that give the grams of food which a value on each basis describes. */
export const WEIGHT_COLUMN_NAMES: Partial<Record<CompareBasis, string>> = {
  dry: 'dry_basis_g',
  kcal: 'kcal_basis_g',
  protein: 'protein_basis_g',
};

/** The equal-protein basis is the serving basis, with `getEqualProteinGrams` as each serving. */
export function getConversionBasis(basis: CompareBasis): Basis {
  return basis === 'protein' ? 'serving' : basis;
}

/** Returns NaN if `proteinPer100g` is 0 or not measured. */
export function getEqualProteinGrams(proteinPer100g: number | null): number {
  return proteinPer100g ? (EQUAL_PROTEIN_G / proteinPer100g) * 100 : NaN;
}

/** Returns the weight as eaten that a value on `basis` describes, or null if `basis` excludes `food`. */
export function getBasisGrams(food: Food, basis: CompareBasis): number | null {
  const grams = convertToBasis(100, 'g', food, getConversionBasis(basis));
  return Number.isNaN(grams) ? null : grams;
}

export function getCompareBasisLabel(basis: CompareBasis, energyUnit: EnergyUnit): string {
  return basis === 'protein' ? 'Equal protein' : getBasisLabel(basis, energyUnit);
}

export function describeCompareBasis(basis: CompareBasis, energyUnit: EnergyUnit): string {
  return basis === 'protein' ? `per ${EQUAL_PROTEIN_TEXT}` : describeBasis(basis, energyUnit);
}

/** Returns text such as "mg per 100 kcal", which is the same under either energy setting. */
export function describeUnitOnBasis(unit: string, basis: CompareBasis): string {
  if (basis === 'protein') return `${unit} per ${EQUAL_PROTEIN_TEXT}`;
  return `${unit} ${describeBasisOfUnit(basis, unit, 'kcal')}`;
}
