/** The only module that distinguishes the kinds of target. */
import type { Basis } from '../basis';
import { parseId, parseOption, type LinkParams } from '../linkParams';
import { findNutrient } from '../nutrientNames';
import { findNamedRatio } from './namedRatios';
import type { RankingSubject, SubjectContext } from './rankingSubject';
import type { RankingTarget, SortOrder } from './rankingView';
import { createFormulaSubject } from './subjects/formulaSubject';
import { createNutrientSubject } from './subjects/nutrientSubject';
import { createRatioSubject } from './subjects/ratioSubject';
import { createScoreSubject } from './subjects/scoreSubject';
import { findFormula, findPreset } from '../scores/presets';
import { findPublishedScore } from '../scores/publishedScores';

export const TARGET_PARAM_NAMES = ['by', 'per', 'preset', 'formula'];

/** The controls that a target opens with, in place of the user's own. */
export interface TargetDefaults {
  basis?: Basis;
  order?: SortOrder;
  isEveryday?: true;
  basicOnly?: true;
  hideFortified?: true;
}

/** Returns undefined for a target that is absent, such as a deleted formula. */
export function resolveTarget(
  target: RankingTarget,
  basis: Basis,
  context: SubjectContext
): RankingSubject | undefined {
  switch (target.kind) {
    case 'nutrient': {
      const nutrient = findNutrient(context.nutrients, target.id);
      return nutrient && createNutrientSubject(nutrient, basis, context);
    }
    case 'ratio': {
      const numerator = findNutrient(context.nutrients, target.id);
      const denominator = findNutrient(context.nutrients, target.perId);
      return numerator && denominator && createRatioSubject(numerator, denominator, context);
    }
    case 'score': {
      const score = findPublishedScore(target.id);
      return score && createScoreSubject(score, context);
    }
    case 'formula': {
      const formula = findFormula(context.formulas, target.id);
      return formula && createFormulaSubject(formula, basis, context);
    }
  }
}

export function getTargetDefaults(target: RankingTarget): TargetDefaults {
  switch (target.kind) {
    case 'nutrient':
      return {};
    case 'ratio': {
      const namedRatio = findNamedRatio(target.id, target.perId);
      return namedRatio ? { order: namedRatio.order } : {};
    }
    case 'score':
      return { order: 'desc' };
    case 'formula': {
      const preset = findPreset(target.id);
      return preset ? { order: 'desc', basis: preset.basis, isEveryday: true } : { order: 'desc' };
    }
  }
}

export function formatTargetParams(target: RankingTarget): Record<string, string> {
  switch (target.kind) {
    case 'nutrient':
    case 'score':
      return { by: target.id };
    case 'ratio':
      return { by: target.id, per: target.perId };
    case 'formula':
      return findPreset(target.id) ? { preset: target.id } : { formula: target.id };
  }
}

/** Returns an id that is unique among all targets, such as "iron" or "leucine-per-protein". */
export function getTargetKey(target: RankingTarget): string {
  return Object.values(formatTargetParams(target)).join('-per-');
}

export function parseTargetParams(
  params: LinkParams,
  { nutrients, formulas }: Pick<SubjectContext, 'nutrients' | 'formulas'>
): RankingTarget | undefined {
  const formulaIds = formulas.map((formula) => formula.id);
  const formulaId =
    parseOption(params.formula, formulaIds) ??
    findPreset(parseId(params.preset ?? params.formula ?? params.by))?.id;
  if (formulaId) return { kind: 'formula', id: formulaId };

  const id = parseId(params.by);
  if (findPublishedScore(id)) return { kind: 'score', id };
  if (!findNutrient(nutrients, id)) return undefined;
  const perId = parseId(params.per);
  const isRatio = perId !== id && findNutrient(nutrients, perId) !== undefined;
  return isRatio ? { kind: 'ratio', id, perId } : { kind: 'nutrient', id };
}
