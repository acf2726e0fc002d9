import path from 'node:path';
import { z } from 'zod';

import { countPlainFoods } from '@/bench/profiles/plainFoods';
import type { FoodRepository } from '@/lib/catalog/foodRepository';
import { INGREDIENTS, type Ingredient } from '@/lib/nutrition/foodLabels';
import { DATA_DIRECTORY } from '@/scripts/catalog/dataDirectory';
import { SURVEY_ARCHIVE } from '@/scripts/catalog/fndds/fnddsSource';
import { groupByKey } from '@/scripts/catalog/groupByKey';
import { parseCsv } from '@/scripts/catalog/parseCsv';
import { readArchive } from '@/scripts/catalog/readArchive';

import {
  describeFullEdition,
  describeSurveyTable,
  openBuiltCatalog,
} from '../support/builtCatalog';
import { loadNutrientRanking } from '../support/loadViews';

/** Matches USDA's names of recipe inputs, so that the test does not depend on our labels. */
const INPUT_PATTERNS: Record<Ingredient, RegExp> = {
  milk: /^(Milk|Cheese|Butter|Cream|Yogurt|Whey|Ice creams?),(?!.*(imitation|soy|almond|coconut))/,
  egg: /^Eggs?,|^Noodles, egg/,
  fish: /^Fish,|^Sauce, fish/,
  crustacean: /^Crustaceans,/,
  mollusc: /^Mollusks,|^Sauce, oyster/,
  'tree-nut': /^Nuts, (?!coconut)/,
  peanut: /^Peanuts?\b(?! oil)/,
  gluten: /^(Wheat flour|Flour, wheat|Pasta|Bread|Rolls|Barley|Couscous|Bulgur),(?!.*gluten.free)/,
  soy: /^(Tofu|Soybeans|Soy sauce|Soymilk|Miso|Edamame)\b/,
  sesame: /^(Seeds|Oil), sesame/,
  meat: /^(Beef|Pork|Lamb|Veal|Chicken|Turkey|Ham|Gelatins),(?!.*meatless)/,
  pork: /^(Pork|Ham|Lard)\b/,
  honey: /^Honey$/,
  alcohol: /^Alcoholic beverage/,
};

let catalog: FoodRepository;
beforeAll(async () => {
  catalog = await openBuiltCatalog();
});

describeFullEdition('plain foods', () => {
  test.each(INGREDIENTS)('at least 90%% of those that are free of %s pass', (ingredient) => {
    const { passingCount, freeCount } = countPlainFoods(catalog.listFoods(), ingredient);
    expect(passingCount / freeCount).toBeGreaterThanOrEqual(0.9);
  });
});

describeSurveyTable('survey foods', () => {
  const inputSchema = z.object({
    fdc_id: z.string(),
    sr_code: z.string(),
    sr_description: z.string(),
  });
  let inputsByCode: Map<string | undefined, z.infer<typeof inputSchema>[]>;

  beforeAll(async () => {
    inputsByCode = await readArchive(
      path.join(DATA_DIRECTORY, SURVEY_ARCHIVE.fileName),
      (readEntry) => {
        const readRows = <Row>(name: string, schema: z.ZodType<Row>) =>
          parseCsv(name, readEntry(name), schema);
        const codeRows = readRows(
          'survey_fndds_food.csv',
          z.object({ fdc_id: z.string(), food_code: z.string() })
        );
        const codes = new Map(codeRows.map((row) => [row.fdc_id, row.food_code]));
        return groupByKey(readRows('input_food.csv', inputSchema), (row) => codes.get(row.fdc_id));
      }
    );
  });

  function hasInput(foodCode: string, pattern: RegExp): boolean {
    return (inputsByCode.get(foodCode) ?? []).some(
      (input) => pattern.test(input.sr_description) || hasInput(input.sr_code, pattern)
    );
  }

  test.each(INGREDIENTS)('none whose recipe holds %s passes its exclusion', async (ingredient) => {
    const holders = catalog
      .listFoods()
      .filter(
        (food) => food.tableId === 'fndds' && hasInput(food.sourceCode, INPUT_PATTERNS[ingredient])
      );
    const { ranking } = await loadNutrientRanking(catalog, 'energy', {
      excludedIngredients: [ingredient],
    });
    const passingIndexes = new Set(ranking.listFoodIndexes());

    expect(holders.length).toBeGreaterThan(0);
    expect(
      holders.filter((food) => passingIndexes.has(food.index)).map((food) => food.name)
    ).toEqual([]);
  });
});
