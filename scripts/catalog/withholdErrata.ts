import type { SourceFood } from './source';

/** A source value that is a suspected error. */
export interface Erratum {
  sourceCode: string;
  nutrientId: string;
  /** The suspect amount per 100 g, in the catalog's unit, exactly as the reader produces it. */
  amount: number;
  reason: string;
}

/** Removes each erratum's value, unless the source has since changed that amount. */
export function withholdErrata<T extends Pick<SourceFood, 'sourceCode' | 'values'>>(
  foods: readonly T[],
  errata: readonly Erratum[]
): T[] {
  return foods.map((food) => {
    const matches = errata.filter(
      ({ sourceCode, nutrientId, amount }) =>
        sourceCode === food.sourceCode && food.values.get(nutrientId)?.amount === amount
    );
    if (matches.length === 0) return food;

    const values = new Map(food.values);
    for (const { nutrientId } of matches) values.delete(nutrientId);
    return { ...food, values };
  });
}
