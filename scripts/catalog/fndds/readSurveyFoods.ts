import { z } from 'zod';

import type { NutrientValue } from '@/lib/nutrition/nutrient';

import { groupByKey } from '../groupByKey';
import { amountSchema, parseCsv } from '../parseCsv';
import type { ReadEntry } from '../readArchive';
import type { SourceRecord } from '../source';
import { NUTRIENT_IDS } from '../usda/nutrientIds';

const ADDITIONAL_DESCRIPTION_TYPE = '1001';
/** Default and guideline amounts start with a word, and nobody measures food by the square inch. */
const HOUSEHOLD_MEASURE = /^\d(?!.*(cubic|surface) inch)/;
const UNSPECIFIED_SUFFIX = /,? \(?(NFS|NS as to [a-z ]+)\)?/;

const keySchema = z.object({ fdc_id: z.string().min(1) });
const codeSchema = keySchema.extend({ food_code: z.string().length(8) });
const foodSchema = keySchema.extend({
  description: z.string().min(1),
  food_category_id: z.string(),
});
const valueSchema = keySchema.extend({
  // The column holds SR28's nutrient number, and the amount is in SR28's unit.
  nutrient_id: z.enum(Object.keys(NUTRIENT_IDS)),
  amount: amountSchema,
});
const portionSchema = keySchema.extend({
  seq_num: amountSchema,
  portion_description: z.string(),
  gram_weight: amountSchema,
});
const attributeSchema = keySchema.extend({ food_attribute_type_id: z.string(), value: z.string() });
const categorySchema = z.object({
  wweia_food_category: z.string(),
  wweia_food_category_description: z.string(),
});

/** Parses the survey archive. A food without any value is left out. */
export function readSurveyFoods(readEntry: ReadEntry): SourceRecord[] {
  const readRows = <Row>(fileName: string, schema: z.ZodType<Row>): Row[] =>
    parseCsv(fileName, readEntry(fileName), schema);
  function indexByFood<Row extends { fdc_id: string }>(rows: Row[]): (fdcId: string) => Row[] {
    const rowsByFood = groupByKey(rows, (row) => row.fdc_id);
    return (fdcId) => rowsByFood.get(fdcId) ?? [];
  }
  const listCodes = indexByFood(readRows('survey_fndds_food.csv', codeSchema));
  const listValues = indexByFood(readRows('food_nutrient.csv', valueSchema));
  const listPortions = indexByFood(readRows('food_portion.csv', portionSchema));
  const listAttributes = indexByFood(readRows('food_attribute.csv', attributeSchema));
  const categories = Object.fromEntries(
    readRows('wweia_food_category.csv', categorySchema).map((row) => [
      row.wweia_food_category,
      row.wweia_food_category_description,
    ])
  );

  return readRows('food.csv', foodSchema)
    .filter((food) => listValues(food.fdc_id).length > 0)
    .map((food) => ({
      sourceCode: listCodes(food.fdc_id)[0].food_code,
      name: food.description.trim(),
      localName: null,
      category: categories[food.food_category_id],
      categoryGroup: 'other',
      aliasList: listAttributes(food.fdc_id)
        .filter((row) => row.food_attribute_type_id === ADDITIONAL_DESCRIPTION_TYPE)
        .map((row) => row.value),
      measures: listPortions(food.fdc_id)
        .filter((row) => HOUSEHOLD_MEASURE.test(row.portion_description) && row.gram_weight > 0)
        .sort((a, b) => a.seq_num - b.seq_num)
        .map((row) => ({
          label: row.portion_description.replace(UNSPECIFIED_SUFFIX, ''),
          grams: row.gram_weight,
        })),
      values: new Map<string, NutrientValue>(
        listValues(food.fdc_id).map((row) => [
          NUTRIENT_IDS[row.nutrient_id],
          { amount: row.amount, origin: 'survey', sampleCount: null },
        ])
      ),
      // The powerhouse score covers only SR28's groups.
      isProduce: false,
    }));
}
