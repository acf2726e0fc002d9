import { isBasisAllowed, type Basis } from '../basis';
import type { DailyTargets } from '../dailyShare';
import type { Nutrient } from '../nutrient';
import { findNutrient, getNutrient } from '../nutrientNames';
import type { RankingQuery } from '../ranking/rankingQuery';
import type { RankingSubject } from '../ranking/rankingSubject';
import { applyServingScale, getTargetKey } from '../ranking/rankingTarget';
import type { SortOrder } from '../ranking/rankingView';
import { createNutrientSubject } from '../ranking/subjects/nutrientSubject';

/** The nutrient that a target is usually weighed against, where that is not energy. */
const COUNTERPART_IDS = new Map([
  ['energy', 'protein'],
  ['fat', 'protein'],
  ['saturated-fat', 'protein'],
  ['cholesterol', 'protein'],
  ['phosphorus', 'protein'],
  ['carbohydrate', 'fiber'],
  ['sugars', 'fiber'],
  ['added-sugars', 'fiber'],
  ['sodium', 'potassium'],
  ['potassium', 'sodium'],
  ['phosphorus-per-protein', 'protein'],
]);

/** People usually look for less of these, whether or not they have a daily limit. */
const MINIMIZED_IDS = new Set([
  'energy',
  'fat',
  'carbohydrate',
  'sugars',
  'trans-fat',
  'salt',
  'alcohol',
  'caffeine',
]);

export interface SecondAxis {
  nutrient: Nutrient;
  subject: RankingSubject;
  /** "desc" if more is better. */
  order: SortOrder;
}

function suggestNutrient({ view, context }: RankingQuery, basis: Basis): Nutrient {
  const defaultId = isBasisAllowed('energy', basis) ? 'energy' : 'sodium';
  const counterpartId = COUNTERPART_IDS.get(getTargetKey(view.target)) ?? defaultId;
  return (
    findNutrient(context.nutrients, counterpartId) ?? getNutrient(context.nutrients, defaultId)
  );
}

function getDefaultOrder({ id }: Nutrient, { byNutrientId }: DailyTargets): SortOrder {
  return MINIMIZED_IDS.has(id) || byNutrientId.get(id)?.isCeiling ? 'asc' : 'desc';
}

/** A suggested nutrient stands in if the view names none, or names the one that is ranked. */
export function resolveSecondAxis(query: RankingQuery): SecondAxis {
  const { view, context } = query;
  const basis = query.subject.basis ?? view.basis;
  const isRanked = view.againstId === getTargetKey(view.target);
  const selectedNutrient = isRanked ? undefined : findNutrient(context.nutrients, view.againstId);
  const selectedOrder = isRanked ? null : view.againstOrder;
  const nutrient = selectedNutrient ?? suggestNutrient(query, basis);
  return {
    nutrient,
    subject: applyServingScale(createNutrientSubject(nutrient, basis, context), context),
    order: selectedOrder ?? getDefaultOrder(nutrient, context.person.targets),
  };
}
