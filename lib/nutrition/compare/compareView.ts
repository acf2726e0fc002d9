import type { Basis } from '../basis';
import { formatFlag, omitEmptyParams, parseId, type LinkParams } from '../linkParams';
import { readLink } from '../readLink';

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
export function parseCompareLink(
  params: LinkParams,
  defaultBasis: Basis
): { view: CompareView; ignoredParams: string[] } {
  return readLink(params, (link) => {
    const foodAId = link.readValue('a', parseId);
    const foodBId = link.readValue('b', (text) =>
      parseId(text) === foodAId ? undefined : parseId(text)
    );
    return {
      foodIds: { A: foodAId || null, B: foodBId || null },
      basis: link.readOption('basis', COMPARE_BASES) ?? getCompareBasis(defaultBasis),
      significantOnly: link.readFlag('significant'),
    };
  });
}

/** Parses a stored view, whose invalid values need no notice. */
export function parseCompareParams(params: LinkParams, defaultBasis: Basis): CompareView {
  return parseCompareLink(params, defaultBasis).view;
}
