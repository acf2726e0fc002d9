import { z } from 'zod';

import type { UsdaFood } from './usdaFood';

/** Nutrient ids by the keys of @nutrition/usda, for the nutrients that ABBREV.txt lacks. */
const NUTRIENT_IDS_BY_KEY = {
  starch: 'starch',
  sucrose: 'sucrose',
  glucose: 'glucose',
  fructose: 'fructose',
  lactose: 'lactose',
  maltose: 'maltose',
  galactose: 'galactose',
  alcohol: 'alcohol',
  caffeine: 'caffeine',
  theobromine: 'theobromine',
  betaine: 'betaine',
  tocopherol_beta: 'beta-tocopherol',
  tocopherol_gamma: 'gamma-tocopherol',
  tocopherol_delta: 'delta-tocopherol',
  tocotrienol_alpha: 'alpha-tocotrienol',
  tocotrienol_beta: 'beta-tocotrienol',
  tocotrienol_gamma: 'gamma-tocotrienol',
  tocotrienol_delta: 'delta-tocotrienol',
  tryptophan: 'tryptophan',
  threonine: 'threonine',
  isoleucine: 'isoleucine',
  leucine: 'leucine',
  lysine: 'lysine',
  methionine: 'methionine',
  cystine: 'cystine',
  phenylalanine: 'phenylalanine',
  tyrosine: 'tyrosine',
  valine: 'valine',
  arginine: 'arginine',
  histidine: 'histidine',
  alanine: 'alanine',
  aspartic_acid: 'aspartic-acid',
  glutamic_acid: 'glutamic-acid',
  glycine: 'glycine',
  proline: 'proline',
  serine: 'serine',
  hydroxyproline: 'hydroxyproline',
  phytosterols: 'phytosterols',
  stigmasterol: 'stigmasterol',
  campesterol: 'campesterol',
  beta_sitosterol: 'beta-sitosterol',
  fatty_acids_trans: 'trans-fat',
  fatty_acids_trans_monoenoic: 'monounsaturated-trans-fat',
  fatty_acids_trans_polyenoic: 'polyunsaturated-trans-fat',
};

const variantSchema = z.object({
  originalUsdaDescription: z.string(),
  nutrients: z.record(z.string(), z.object({ amount: z.number() })),
});
const indexSchema = z.array(z.object({ variants: z.array(variantSchema) }));

/** Parses the SR Legacy index of @nutrition/usda into values by USDA's long food name. */
export function parseLegacyValues(json: string): Map<string, UsdaFood['values']> {
  const variants = indexSchema.parse(JSON.parse(json)).flatMap((entry) => entry.variants);
  return new Map(
    variants.map((variant) => [variant.originalUsdaDescription, extractValues(variant)])
  );
}

function extractValues(variant: z.infer<typeof variantSchema>): UsdaFood['values'] {
  const values: UsdaFood['values'] = new Map();
  for (const [key, nutrientId] of Object.entries(NUTRIENT_IDS_BY_KEY)) {
    const { amount } = variant.nutrients[key];
    // The package writes 0 for not measured, so a measured 0 is indistinguishable from it.
    if (amount > 0) values.set(nutrientId, { amount, origin: 'unrecorded', sampleCount: null });
  }
  return values;
}
