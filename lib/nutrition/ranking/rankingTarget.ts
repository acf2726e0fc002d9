/** The only module that distinguishes the kinds of target. */
import type { Basis } from '../basis';
import {
  omitEmptyParams,
  parseId,
  parseOption,
  parseOptionList,
  type LinkParams,
} from '../linkParams';
import { findNutrient } from '../nutrientNames';
import { findNamedRatio } from './namedRatios';
import type { RankingSubject, SubjectContext } from './rankingSubject';
import type { RankingTarget, SortOrder } from './rankingView';
import { PERSONAL_SCORE_ID } from '../person/personalScore';
import { scaleSourceServings } from '../person/servingScale';
import { createFormulaSubject } from './subjects/formulaSubject';
import { createNutrientSubject } from './subjects/nutrientSubject';
import { createPersonalSubject } from './subjects/personalSubject';
import { createRatioSubject } from './subjects/ratioSubject';
import { createScoreSubject } from './subjects/scoreSubject';
import { findFormula, findPreset } from '../scores/presets';
import { findPublishedScore } from '../scores/publishedScores';

export const TARGET_PARAM_NAMES = ['by', 'per', 'preset', 'formula', 'nutrients'];

/** The controls that a target opens with, in place of the user's own. */
export interface TargetDefaults {
  basis?: Basis;
  order?: SortOrder;
  isEveryday?: true;
  basicOnly?: true;
  hideFortified?: true;
}

/** An empty `nutrientIds` selects all of the person's goals. */
export function createPersonalTarget(nutrientIds: readonly string[]): RankingTarget {
  return { kind: 'personal', id: PERSONAL_SCORE_ID, nutrientIds };
}

/** Makes `subject` evaluate the person's servings in place of the catalog's. */
export function applyServingScale(
  subject: RankingSubject,
  { person }: SubjectContext
): RankingSubject {
  return {
    ...subject,
    evaluateMetric: (columns, foodIndexes, order) =>
      subject.evaluateMetric(scaleSourceServings(columns, person), foodIndexes, order),
  };
}

/** Returns undefined for a target that is absent, such as a deleted formula. */
export function resolveTarget(
  target: RankingTarget,
  basis: Basis,
  context: SubjectContext
): RankingSubject | undefined {
  const subject = createSubject(target, basis, context);
  return subject && applyServingScale(subject, context);
}

function createSubject(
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
    case 'personal':
      return createPersonalSubject(target.nutrientIds, basis, context);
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
    case 'personal':
      // Per 100 kcal, tea and diet drinks would outrank every food.
      return { order: 'desc', basis: 'kcal', isEveryday: true, basicOnly: true };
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
    case 'personal':
      return omitEmptyParams({ by: target.id, nutrients: target.nutrientIds.join(',') });
  }
}

/** Returns an id that is unique among all targets, such as "iron" or "leucine-per-protein". */
export function getTargetKey(target: RankingTarget): string {
  return target.kind === 'ratio' ? `${target.id}-per-${target.perId}` : target.id;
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
  if (id === PERSONAL_SCORE_ID) {
    return createPersonalTarget(
      parseOptionList(
        params.nutrients,
        nutrients.map((nutrient) => nutrient.id)
      )
    );
  }
  if (findPublishedScore(id)) return { kind: 'score', id };
  if (!findNutrient(nutrients, id)) return undefined;
  const perId = parseId(params.per);
  const isRatio = perId !== id && findNutrient(nutrients, perId) !== undefined;
  return isRatio ? { kind: 'ratio', id, perId } : { kind: 'nutrient', id };
}
