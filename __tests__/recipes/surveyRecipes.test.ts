import { z } from 'zod';

import { getAmount } from '@/lib/nutrition/food';
import { DATA_DIRECTORY } from '@/scripts/catalog/dataDirectory';
import { fnddsSource } from '@/scripts/catalog/fndds/fnddsSource';
import { groupByKey } from '@/scripts/catalog/groupByKey';
import { amountSchema, parseCsv } from '@/scripts/catalog/parseCsv';
import { readArchive, type ReadEntry } from '@/scripts/catalog/readArchive';

import { addRecipes, createRecipe, getFoodId } from './recipeFixtures';
import { describeSurveyTable, openBuiltCatalog } from '../support/builtCatalog';

/** The step that USDA rounds each nutrient to, in its ingredients and again in their total. */
const ROUNDING_STEPS = { energy: 1, protein: 0.01, iron: 0.01, sodium: 1 };

const codeSchema = z.object({ fdc_id: z.string(), food_code: z.string() });
const inputSchema = z.object({
  fdc_id: z.string(),
  sr_code: z.string(),
  gram_weight: amountSchema,
  retention_code: z.string(),
});

/** Reads the recipes that have only survey foods and no retention factor, named by their food ids. */
function readSurveyRecipes(readEntry: ReadEntry) {
  const foods = parseCsv('survey_fndds_food.csv', readEntry('survey_fndds_food.csv'), codeSchema);
  const inputs = parseCsv('input_food.csv', readEntry('input_food.csv'), inputSchema);
  const inputsByFdcId = groupByKey(inputs, (row) => row.fdc_id);
  const surveyCodes = new Set(foods.map((food) => food.food_code));
  return foods.flatMap((food) => {
    const rows = inputsByFdcId.get(food.fdc_id);
    if (!rows?.every((row) => surveyCodes.has(row.sr_code) && row.retention_code === '0'))
      return [];
    const ingredients = rows.map((row) => ({
      foodId: `fndds-${row.sr_code}`,
      name: row.sr_code,
      grams: row.gram_weight,
      measure: null,
    }));
    return createRecipe(`fndds-${food.food_code}`, {}, { ingredients });
  });
}

describeSurveyTable("USDA's survey recipes", () => {
  test('the 193 mixtures and the single foods have its energy, protein, iron and sodium, within 1% or its rounding', async () => {
    const recipes = await readArchive(
      fnddsSource.listInputFiles(DATA_DIRECTORY)[0],
      readSurveyRecipes
    );
    const catalog = addRecipes(await openBuiltCatalog(), ...recipes);

    const mismatches = [];
    for (const recipe of recipes) {
      const foods = await Promise.all([catalog.get(getFoodId(recipe)), catalog.get(recipe.name)]);
      for (const [nutrientId, step] of Object.entries(ROUNDING_STEPS)) {
        const [actual, expected] = foods.map((food) => getAmount(food!, nutrientId) ?? NaN);
        const isClose = Math.abs(actual - expected) <= Math.max(step, expected / 100);
        if (!isClose) mismatches.push({ foodId: recipe.name, nutrientId, actual, expected });
      }
    }

    expect(recipes.filter(({ ingredients }) => ingredients.length > 1).length).toBe(193);
    expect(mismatches).toEqual([]);
  }, 60_000);
});
