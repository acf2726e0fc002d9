import Papa from 'papaparse';

import type { FoodRepository } from '@/lib/catalog/foodRepository';
import { formatCsvHeader } from '@/lib/export/formatCsv';
import {
  listTemplateColumns,
  MAX_IMPORT_BYTES,
  MAX_IMPORT_ROWS,
} from '@/lib/user/foodImport/importFormat';
import { parseFoodCsv } from '@/lib/user/foodImport/parseFoodCsv';

import { createOwnFood } from './createOwnFood';
import { importCsv } from './importCsv';
import { openBuiltCatalog } from '../support/builtCatalog';

const CLEAN_FILE = 'name,serving_g,protein,sodium\nWhey,30,80.5,1200\n';
let catalog: FoodRepository;

beforeAll(async () => {
  catalog = await openBuiltCatalog();
});

function parseText(text: string) {
  return parseFoodCsv(new Blob([text]), catalog);
}

describe('reading', () => {
  test.each([
    ['clean', CLEAN_FILE],
    ['semicolons and decimal commas', 'name;serving_g;protein;sodium\r\nWhey;30;80,5;1.200\r\n'],
    ['tabs', 'name\tserving_g\tprotein\tsodium\nWhey\t30\t80.5\t1,200'],
    [
      'a title and empty rows',
      'Clients, March;;;\n\nname;serving_g;protein;sodium\n;;;\nWhey;30;80,5;1200\n\n',
    ],
    [
      'other letter case and a byte order mark',
      '\uFEFF NAME ,Serving (g),PROTEIN,Sodium\nWhey ,30,80.5,1200',
    ],
    ['units in brackets', 'name,serving_g,Protein [g/100 g],sodium (g)\nWhey,30 g,80.5,1.2'],
    ['an exponent', 'name,serving_g,protein,sodium\nWhey,3.0E+01,80.5,1.2E+03'],
    ['full-width brackets', 'name,serving_g,protein（g）,sodium\nWhey,30,80.5,1200'],
    ['a repeated header', `${CLEAN_FILE}name,serving_g,protein,sodium\n`],
  ])('a file with %s gives the same food', async (_, text) => {
    expect(await parseText(text)).toMatchObject({
      rows: [{ name: 'Whey', serving: { grams: 30 }, amounts: { protein: 80.5, sodium: 1200 } }],
      errors: [],
    });
  });

  test('Papa Parse never has to detect the line ending', async () => {
    const parseSpy = jest.spyOn(Papa, 'parse');

    await parseText(CLEAN_FILE);

    const newlines = parseSpy.mock.calls.map(([, config]) => config.newline);
    parseSpy.mockRestore();
    expect(new Set(newlines)).toEqual(new Set(['\n']));
  });

  test('nutrients are found by name or synonym', async () => {
    const { rows } = await parseText(
      'name,Energy (kJ),Fibre,Thiamin (B1),Vitamin D (IU)\nA,1046,2,0.3,400'
    );
    expect(rows[0].amounts).toEqual({ energy: 250, fiber: 2, thiamin: 0.3, 'vitamin-d': 10 });
  });

  test('an empty cell is not measured', async () => {
    expect((await parseText('name,fat,protein,iron\nA,,0,n/a')).rows[0].amounts).toEqual({
      protein: 0,
    });
  });

  test('unknown columns are reported', async () => {
    expect((await parseText('name,protien,fat\nA,1,2')).ignoredColumns).toEqual(['protien']);
  });

  test.each(['comma', 'semicolon'] as const)(
    'every column of the %s template is known',
    async (format) => {
      const header = formatCsvHeader(listTemplateColumns(catalog.nutrients()), format);
      expect((await parseText(`${header}Whey`)).ignoredColumns).toEqual([]);
    }
  );
});

describe('faults', () => {
  test.each([
    [',1,1', 'name'],
    ['B,lots,1', 'carbohydrate: “lots”'],
    ['B,-1,1', 'negative'],
    ['B,120,1', 'Carbohydrate cannot be 120 g'],
    ['B,5,9', 'Sugars (9 g)'],
    ['B,5,5,1', 'more cells'],
    ['B,"1,200",1', 'two ways'],
    ['B,,', 'no amounts'],
    ['two lines,5,1', 'Line 2 has the same name'],
    ['"B,5,1', 'quotation mark'],
  ])('the row %s is reported by line and cause', async (row, cause) => {
    expect(await parseText(`name,carbohydrate,sugars\n"Two\nlines",5,1\n\n${row}`)).toMatchObject({
      rows: [{ name: 'Two lines' }],
      errors: [{ line: 5, message: expect.stringContaining(cause) }],
    });
  });

  test.each([
    ['', 'empty'],
    ['food,protein\nA,1', '“name” column'],
    ['name,price\nA,1', 'None of its columns'],
    ['name,protein\n', 'no foods'],
    ['name,protein (ml)\nA,1', 'protein (ml)'],
  ])('the file %j is refused', async (text, cause) => {
    await expect(parseText(text)).rejects.toThrow(cause);
  });

  test.each(['latin1', 'utf16le'] as const)('a file in %s is refused', async (encoding) => {
    const file = new Blob([Buffer.from('name,fat\nCrème,1', encoding)]);
    await expect(parseFoodCsv(file, catalog)).rejects.toThrow('UTF-8');
  });

  test('a row with only estimates is reported with that cause', async () => {
    expect((await parseText('name,calcium,estimated\nMilk,113,calcium')).errors).toMatchObject([
      { message: expect.stringContaining('only estimates') },
    ]);
  });

  test('a file over the size limit is refused unread', async () => {
    const file = {
      size: MAX_IMPORT_BYTES + 1,
      arrayBuffer: () => Promise.reject(new Error('Unexpected read')),
    };
    await expect(parseFoodCsv(file, catalog)).rejects.toThrow('5 MB');
  });

  test('a file over the row limit is refused', async () => {
    await expect(parseText(`name,fat\n${'A,1\n'.repeat(MAX_IMPORT_ROWS + 1)}`)).rejects.toThrow(
      '20,000 foods'
    );
  });
});

describe('importing again', () => {
  const CHANGED_FILE = 'name,serving_g,protein\nWHEY,35,70';

  test('changes nothing for the same file', async () => {
    const foods = await importCsv(catalog, CLEAN_FILE);
    expect(await importCsv(catalog, CLEAN_FILE, foods)).toEqual(foods);
  });

  test('makes no duplicate of a renamed food', async () => {
    const [food] = await importCsv(catalog, CLEAN_FILE);
    expect(await importCsv(catalog, CLEAN_FILE, [{ ...food, name: 'Anna’s' }])).toMatchObject([
      { name: 'Anna’s' },
    ]);
  });

  test('takes changed amounts and keeps those that the file lacks', async () => {
    const [food] = await importCsv(catalog, CHANGED_FILE, await importCsv(catalog, CLEAN_FILE));
    expect(food.amounts).toEqual({ protein: 70, sodium: 1200 });
  });

  test('takes a changed serving', async () => {
    const [food] = await importCsv(catalog, CHANGED_FILE, await importCsv(catalog, CLEAN_FILE));
    expect(food.serving?.grams).toBe(35);
  });

  test.each([CLEAN_FILE, CHANGED_FILE])(
    'keeps a serving that was edited since, for %j',
    async (text) => {
      const [food] = await importCsv(catalog, CLEAN_FILE);
      const serving = { label: '2 scoops', grams: 60 };
      expect(await importCsv(catalog, text, [{ ...food, serving }])).toMatchObject([{ serving }]);
    }
  );

  test('replaces the salt of a food with the file’s sodium', async () => {
    const [food] = await importCsv(catalog, CLEAN_FILE, [createOwnFood('Whey', { salt: 1 })]);
    expect(food.amounts).toEqual({ protein: 80.5, sodium: 1200 });
  });
});
