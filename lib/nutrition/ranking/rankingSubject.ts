import { describeBasis, describeBasisOfUnit, type Basis } from '../basis';
import type { Nutrient } from '../nutrient';
import { findNutrient, getNutrient } from '../nutrientNames';
import type { Formula } from '../scores/formula';
import { findFormula } from '../scores/presets';
import type { PublishedScore } from '../scores/publishedScore';
import { findPublishedScore } from '../scores/publishedScores';
import type { EnergyUnit } from '../units';
import { DEFAULT_VIEW, type RankingTarget } from './rankingView';

/** A ranking's target, resolved to its definition. */
export type RankingSubject =
  | ({ kind: 'nutrient' } & Nutrient)
  | ({ kind: 'score' } & PublishedScore)
  | ({ kind: 'formula' } & Formula);

function findSubject(
  { kind, id }: RankingTarget,
  nutrients: readonly Nutrient[],
  userFormulas: readonly Formula[]
): RankingSubject | undefined {
  switch (kind) {
    case 'nutrient': {
      const nutrient = findNutrient(nutrients, id);
      return nutrient && { kind, ...nutrient };
    }
    case 'score': {
      const score = findPublishedScore(id);
      return score && { kind, ...score };
    }
    case 'formula': {
      const formula = findFormula(userFormulas, id);
      return formula && { kind, ...formula };
    }
  }
}

/** A target that no longer exists, such as a deleted formula, gives the default nutrient. */
export function getSubject(
  target: RankingTarget,
  nutrients: readonly Nutrient[],
  userFormulas: readonly Formula[]
): RankingSubject {
  const subject = findSubject(target, nutrients, userFormulas);
  return subject ?? { kind: 'nutrient', ...getNutrient(nutrients, DEFAULT_VIEW.target.id) };
}

/** Describes the basis in effect: a published score ignores the selected one. */
export function describeSubjectBasis(
  subject: RankingSubject,
  basis: Basis,
  energyUnit: EnergyUnit
): string {
  if (subject.kind === 'score') {
    return subject.baseNutrientId === 'energy'
      ? describeBasis('kcal', energyUnit)
      : 'per gram of protein';
  }
  const isEnergy = subject.kind === 'nutrient' && subject.unit === 'kcal';
  return isEnergy
    ? describeBasisOfUnit(basis, energyUnit, energyUnit)
    : describeBasis(basis, energyUnit);
}

/** Tests whether the subject's bars run both ways from zero. */
export function canBeNegative(subject: RankingSubject): boolean {
  if (subject.kind === 'score') return subject.penalisedNutrientIds.length > 0;
  return subject.kind === 'formula';
}
