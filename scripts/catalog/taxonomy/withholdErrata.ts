import { z } from 'zod';

import type { FoodProfile } from '@/lib/nutrition/food';

import { readLabelFile } from './readMapping';
import { groupByKey } from '../groupByKey';
import { amountSchema } from '../parseCsv';

const erratumSchema = z.strictObject({
  food: z.string().min(1),
  nutrient: z.string().min(1),
  /** The suspect amount per 100 g, in the catalog's unit, exactly as the reader produces it. */
  amount: amountSchema,
  /** One sentence for users. */
  reason: z.string().min(1),
});

/** A source value that is a suspected error. */
export type Erratum = z.infer<typeof erratumSchema>;

/** Returns the errata by food id. */
export function readErrata(labelDirectory?: string): Map<string, Erratum[]> {
  const errata = readLabelFile('errata.csv', erratumSchema, labelDirectory);
  return groupByKey(errata, (erratum) => erratum.food);
}

/** Withholds the value of each of one food's `errata`, unless the source has changed that amount. */
export function withholdErrata(
  values: FoodProfile['values'],
  errata: readonly Erratum[]
): Pick<FoodProfile, 'values' | 'withheldValues'> {
  const withheldValues = new Map(
    errata
      .filter(({ nutrient, amount }) => values.get(nutrient)?.amount === amount)
      .map(({ nutrient, amount, reason }) => [nutrient, { amount, reason }])
  );
  if (withheldValues.size === 0) return { values, withheldValues };
  const keptValues = [...values].filter(([nutrientId]) => !withheldValues.has(nutrientId));
  return { values: new Map(keptValues), withheldValues };
}
