import type { EnteredAmounts } from './ownFood';
import { readOwnValue } from './readOwnValue';
import { formatInteger } from '../numbers';
import { convertEnergy, KCAL_PER_GRAM, type EnergyUnit } from '../units';

const ALCOHOL_KCAL_PER_GRAM = 7;
const RELATIVE_TOLERANCE = 0.2;
/** What rounding each macro to a gram and energy to 10 kcal can add up to. */
const ROUNDING_KCAL = 15;

/** Returns a question for the user if energy is far from what the macros give, else null. */
export function describeEnergyMismatch(amounts: EnteredAmounts, unit: EnergyUnit): string | null {
  const readAmount = (id: string, fallback = NaN): number =>
    readOwnValue({ amounts, group: 'other' }, id)?.amount ?? fallback;
  const energy = readAmount('energy');
  const maxKcal =
    readAmount('protein') * KCAL_PER_GRAM.protein +
    readAmount('fat') * KCAL_PER_GRAM.fat +
    readAmount('carbohydrate') * KCAL_PER_GRAM.carbohydrate +
    readAmount('alcohol', 0) * ALCOHOL_KCAL_PER_GRAM;
  // Labels count fiber as anything from no energy to that of other carbohydrate.
  const minKcal = maxKcal - readAmount('fiber', 0) * KCAL_PER_GRAM.carbohydrate;
  const tolerance = Math.max(ROUNDING_KCAL, maxKcal * RELATIVE_TOLERANCE);
  const isFar = (kcal: number): boolean => kcal < minKcal - tolerance || kcal > maxKcal + tolerance;
  if (!isFar(energy)) return null;

  const formatEnergy = (kcal: number): string =>
    `${formatInteger(Math.round(convertEnergy(kcal, unit)))} ${unit}`;
  const comparison = `Energy is ${formatEnergy(energy)}, but the protein, fat and carbohydrate give about ${formatEnergy((minKcal + maxKcal) / 2)}.`;
  if (!isFar(energy / convertEnergy(1, 'kJ'))) return `${comparison} Is the figure in kJ?`;
  if (!isFar(convertEnergy(energy, 'kJ')) && unit === 'kJ')
    return `${comparison} Is the figure in kcal?`;
  return `${comparison} Is a figure mistyped?`;
}
