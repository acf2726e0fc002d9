import type { FoodKind } from '../../referenceAmounts';
import type { FoodCondition } from '../foodCondition';

export interface KindRule extends FoodCondition {
  kind: FoodKind;
}

/** Model-labelled rules for one USDA food group. The first match applies. */
export interface KindTable {
  rules: readonly KindRule[];
  defaultKind: FoodKind;
}

/** Matches powders, mixes and other dry foods, whose names often do not say that they are dry. */
export const DRY: FoodCondition = { below: { water: 20 } };
