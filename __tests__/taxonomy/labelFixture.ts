import { writeFileSync } from 'node:fs';
import path from 'node:path';
import Papa from 'papaparse';

import { labelTables } from '@/scripts/catalog/taxonomy/labelTables';

import { createSourceTable, createValues } from '../catalogBuild/sourceFixtures';
import { createTemporaryDirectory } from '../catalogBuild/temporaryDirectory';

const GENERIC_FOOD = {
  id: 'lentils',
  title: 'Lentils',
  group: 'vegetable',
  family: 'Beans and lentils',
  servingKind: 'cookedBeans',
  US: 'staple',
  KR: 'rare',
  addedSugars: 'none',
  contains: '',
  mayContain: '',
  hazards: '',
  otherNames: '',
  koreanNames: '',
};
const MAPPING_ROW = {
  code: '1',
  food: 'lentils',
  order: 1,
  form: '',
  servingKind: '',
  addedSugars: '',
  contains: '',
  mayContain: '',
  hazards: '',
  freeOf: '',
  description: '',
};
const ERRATUM = { food: 'test-1', nutrient: 'iron', amount: 99, reason: 'Implausible.' };

const RECORDS = ['Lentils, boiled', 'Lentils, raw'].map((name, index) => ({
  sourceCode: String(index + 1),
  name,
  localName: null,
  category: 'Pulses',
  categoryGroup: 'grain',
  aliasList: [],
  measures: [],
  values: createValues({ iron: 99, zinc: 99 }),
  isProduce: false,
}));

/** Labels the records with the codes "1" and "2". Each row gives only its non-default columns. */
export function labelRecords({
  generics = [{}],
  mapping = [{}],
  errata = [],
  country = 'US',
} = {}) {
  const directory = createTemporaryDirectory();
  const writeRows = (fileName, defaults, rows) => {
    const data = rows.map((row) => ({ ...defaults, ...row }));
    writeFileSync(
      path.join(directory, fileName),
      Papa.unparse({ fields: Object.keys(defaults), data })
    );
  };
  writeRows('genericFoods.csv', GENERIC_FOOD, generics);
  writeRows('test.csv', MAPPING_ROW, mapping);
  writeRows('errata.csv', ERRATUM, errata);
  const table = createSourceTable(RECORDS);
  return labelTables([{ ...table, details: { ...table.details, country } }], directory)[0].foods;
}
