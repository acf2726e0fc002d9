import { describeServing } from '../basis';
import { parseFoodLink } from '../detail/foodView';
import { getAmount, isEstimated, type FoodProfile, type Serving } from '../food';
import { formatNumber } from '../numbers';
import { ESTIMATE_SIGN } from '../quantity';
import { getBasisGrams, getEqualProteinGrams, type CompareBasis } from './compareBasis';
import type { Slot } from './compareView';
import { getQualifier } from './foodQualifier';

/** A portion of up to 10 kg shows whole grams. */
const PORTION_DIGITS = 4;

export interface FilledSlot {
  slot: Slot;
  profile: FoodProfile;
  /** Null selects the food's own serving. */
  portion: Serving | null;
}

export interface ComparedFood extends FilledSlot {
  portion: Serving;
  /** `profile`, with the serving that the basis converts its values to. */
  portionedProfile: FoodProfile;
  /** The words that tell it from a compared food with the same title. Can be empty. */
  qualifier: string;
  /** The title and the qualifier, unique in the comparison. */
  label: string;
  /** The weight that its values describe, or null if the basis excludes the food. */
  grams: number | null;
}

/** Drops a label that is not true of the weight, since a link can state any label. */
function verifyPortion(profile: FoodProfile, { grams, label }: Serving): Serving {
  return parseFoodLink(profile, { grams: String(grams), measure: label ?? '' }).view.portion;
}

export function listComparedFoods(
  slots: readonly FilledSlot[],
  basis: CompareBasis
): ComparedFood[] {
  const profiles = slots.map(({ profile }) => profile);
  return slots.map(({ slot, profile, portion: chosenPortion }) => {
    const portion = chosenPortion ? verifyPortion(profile, chosenPortion) : profile.serving;
    const serving =
      basis === 'protein'
        ? { label: null, grams: getEqualProteinGrams(getAmount(profile, 'protein')) }
        : portion;
    const portionedProfile = { ...profile, serving };
    const qualifier = getQualifier(profile, profiles);
    return {
      slot,
      profile,
      portion,
      portionedProfile,
      qualifier,
      label: qualifier ? `${profile.title}, ${qualifier}` : profile.title,
      grams: getBasisGrams(portionedProfile, basis),
    };
  });
}

function describeExclusion({ profile }: ComparedFood, basis: CompareBasis): string {
  if (basis === 'dry') return 'DMB unavailable';
  if (basis === 'kcal') return profile.energyKcal === null ? 'Energy unknown' : 'No calories';
  return getAmount(profile, 'protein') === null ? 'Protein unknown' : 'No protein';
}

/** Returns how much of the food is compared, in a few characters, or why none is. */
export function describeWeight(food: ComparedFood, basis: CompareBasis): string {
  const { grams, profile } = food;
  if (grams === null) return describeExclusion(food, basis);
  if (basis === 'dry' && profile.moistureG !== null) {
    const prefix = isEstimated(profile, 'water') ? ESTIMATE_SIGN : '';
    return `${prefix}${formatNumber(profile.moistureG)}% water`;
  }
  return describeServing({ label: null, grams }, basis === 'serving' ? PORTION_DIGITS : undefined);
}

/** Like `describeWeight`, with a portion's household measure. */
export function describeAmount(food: ComparedFood, basis: CompareBasis): string {
  return basis === 'serving'
    ? describeServing(food.portion, PORTION_DIGITS)
    : describeWeight(food, basis);
}

/** Returns a sentence on why `basis` gives the food no values, or null if it gives some. */
export function explainExclusion(food: ComparedFood, basis: CompareBasis): string | null {
  if (food.grams !== null) return null;
  if (basis !== 'dry') {
    return `${food.label} has no values here: ${describeExclusion(food, basis).toLowerCase()}.`;
  }
  const reason =
    food.profile.moistureG === null ? 'its water was not measured' : 'it is almost all water';
  return `${food.label} has no dry-matter basis (DMB), because ${reason}.`;
}
