import AdmZip from 'adm-zip';
import path from 'node:path';

import { DATA_DIRECTORY } from '@/scripts/catalog/dataDirectory';
import { SURVEY_ARCHIVE } from '@/scripts/catalog/fndds/fnddsSource';
import { readSurveyFoods } from '@/scripts/catalog/fndds/readSurveyFoods';
import { NUTRIENT_IDS } from '@/scripts/catalog/usda/nutrientIds';

import { describeSurveyTable } from '../support/builtCatalog';
import { listErrataKeys } from '../support/listErrataKeys';
import { queryCatalog } from '../support/queryCatalog';

const FILES = {
  'food.csv': 'fdc_id,description,food_category_id\n1,Oat milk,19\n2,"Milk, human",19',
  'survey_fndds_food.csv': 'fdc_id,food_code\n1,11360200\n2,11000000',
  'wweia_food_category.csv': 'wweia_food_category,wweia_food_category_description\n19,Plant milk',
  'food_nutrient.csv': 'fdc_id,nutrient_id,amount\n1,203,0.5',
  'food_attribute.csv':
    'fdc_id,food_attribute_type_id,value\n1,1001,oat drink\n1,1002,Moisture change: 0%',
  'food_portion.csv': `fdc_id,seq_num,portion_description,gram_weight
1,2,1 fl oz (NFS),30
1,1,1 cup,244
1,3,Quantity not specified,244
1,4,Guideline amount per cup of hot cereal,61
1,5,1 cubic inch,17`,
};

const readFoods = (overrides = {}) =>
  readSurveyFoods((fileName) => Buffer.from({ ...FILES, ...overrides }[fileName]));

test('omits a food without values', () => {
  expect(readFoods().map((food) => food.sourceCode)).toEqual(['11360200']);
});

test('gives no value the origin "analysed"', () => {
  expect(readFoods()[0].values.get('protein')).toMatchObject({ amount: 0.5, origin: 'survey' });
});

test('keeps only household measures, in sequence', () => {
  expect(readFoods()[0].measures).toEqual([
    { label: '1 cup', grams: 244 },
    { label: '1 fl oz', grams: 30 },
  ]);
});

test('lists additional descriptions as aliases', () => {
  expect(readFoods()[0].aliasList).toEqual(['oat drink']);
});

test('rejects a blank amount', () => {
  expect(() => readFoods({ 'food_nutrient.csv': 'fdc_id,nutrient_id,amount\n1,203,' })).toThrow(
    'food_nutrient.csv, row 2'
  );
});

describeSurveyTable('the catalog built from the survey archive', () => {
  /** Parses a file of numeric columns without the build's parser. */
  function readArchiveRows(fileName: string) {
    const entries = new AdmZip(path.join(DATA_DIRECTORY, SURVEY_ARCHIVE.fileName)).getEntries();
    const text = entries
      .find(({ name }) => name === fileName)!
      .getData()
      .toString();
    return text
      .replaceAll('"', '')
      .trim()
      .split('\n')
      .slice(1)
      .map((line) => line.split(','));
  }

  test('every value reads back, errata aside', async () => {
    const codes = Object.fromEntries(readArchiveRows('survey_fndds_food.csv'));
    const expectedAmounts = new Map(
      readArchiveRows('food_nutrient.csv').map(([, fdcId, nutrientNumber, amount]) => [
        `fndds-${codes[fdcId]} ${NUTRIENT_IDS[nutrientNumber]}`,
        Number(amount),
      ])
    );
    const rows = await queryCatalog(
      `SELECT food_id || ' ' || nutrient_id AS key, amount_per_100g AS amount
       FROM food_nutrient WHERE food_id LIKE 'fndds-%'`
    );
    const actualAmounts = new Map(rows.map(({ key, amount }) => [key, amount]));
    const differentKeys = [...expectedAmounts.keys()].filter(
      (key) => actualAmounts.get(key) !== expectedAmounts.get(key)
    );
    expect(expectedAmounts.size).toBe(353_015);
    expect(differentKeys.sort()).toEqual(listErrataKeys('fndds').sort());
  });
});
