import type { Basis } from '../basis';
import {
  formatFlag,
  omitEmptyParams,
  parseFlag,
  parseId,
  parseOption,
  type LinkParams,
} from '../linkParams';

export const COMPARE_BASES = ['eaten', 'dry', 'serving'] as const;
export type CompareBasis = (typeof COMPARE_BASES)[number];

export const SLOTS = ['A', 'B'] as const;
export type Slot = (typeof SLOTS)[number];

export interface CompareView {
  foodIds: Record<Slot, string | null>;
  basis: CompareBasis;
  significantOnly: boolean;
}

export function getOtherSlot(slot: Slot): Slot {
  return slot === 'A' ? 'B' : 'A';
}

export function getCompareBasis(basis: Basis): CompareBasis {
  return basis === 'kcal' ? 'eaten' : basis;
}

export function formatCompareParams(view: CompareView): Record<string, string> {
  return omitEmptyParams({
    a: view.foodIds.A ?? '',
    b: view.foodIds.B ?? '',
    basis: view.basis,
    significant: formatFlag(view.significantOnly),
  });
}

/** Builds a whole view. A missing or invalid parameter takes its default. */
export function parseCompareParams(params: LinkParams, defaultBasis: Basis): CompareView {
  const foodAId = parseId(params.a) || null;
  const foodBId = parseId(params.b) || null;
  return {
    foodIds: { A: foodAId, B: foodBId === foodAId ? null : foodBId },
    basis: parseOption(params.basis, COMPARE_BASES) ?? getCompareBasis(defaultBasis),
    significantOnly: parseFlag(params.significant),
  };
}
