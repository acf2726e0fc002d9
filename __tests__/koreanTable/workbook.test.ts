import { createCellError } from '@/scripts/catalog/rda/cell';

import {
  CATEGORY_COLUMN,
  type Column,
  createNameSheet,
  createValueSheet,
  FOOD_COLUMNS,
  INDEX_COLUMN,
  NAME_COLUMN,
  readFood,
  readWorkbooks,
} from './fixtures';
import type { CellContent } from './writeWorkbook';

const SHEET = 'Sheet "국가표준식품성분 Database 10.3"';

function createProteinColumn(content: CellContent): Column {
  return [null, '단백질', 'g', content];
}

function createEditionSheet(edition: string) {
  return createValueSheet(
    [[null, `DB${edition}\n색인`, null, 7], CATEGORY_COLUMN, NAME_COLUMN],
    edition
  );
}

describe('files and sheets', () => {
  it('returns null when there is no workbook', async () => {
    expect(await readWorkbooks({})).toBeNull();
  });

  it('ignores a lock file', async () => {
    expect(await readWorkbooks({ '~$db.xlsx': createEditionSheet('10.3') })).toBeNull();
  });

  it('joins values and names from separate files', async () => {
    const table = await readWorkbooks({
      'names.xlsx': createNameSheet(),
      'values.xlsx': createEditionSheet('10.3'),
    });
    expect(table?.foods).toMatchObject([{ sourceCode: '7', name: 'Oat (gwiri), covered, raw' }]);
  });

  it('selects the newest edition by number across files', async () => {
    const table = await readWorkbooks({
      'a.xlsx': { ...createEditionSheet('9.3'), ...createEditionSheet('10.10') },
      'b.xlsx': { ...createEditionSheet('10.4'), ...createNameSheet() },
    });
    expect(table?.details.edition).toBe('DB 10.10');
  });

  it('rejects files without an edition sheet', async () => {
    await expect(readWorkbooks({ 'db.xlsx': createNameSheet() })).rejects.toThrow(
      'No sheet name starts with "국가표준식품성분 Database "'
    );
  });

  it('rejects files without the names appendix', async () => {
    await expect(readWorkbooks({ 'db.xlsx': createEditionSheet('10.3') })).rejects.toThrow(
      'No sheet name starts with "부록2"'
    );
  });
});

describe('columns', () => {
  it('reads the same food from reordered columns', async () => {
    const columns = [...FOOD_COLUMNS, createProteinColumn(10), [null, '요오드', 'μg', 3]];
    expect(await readFood([...columns].reverse())).toEqual(await readFood(columns));
  });

  it('reads a header that contains a line break', async () => {
    const food = await readFood([...FOOD_COLUMNS, [null, '수용성 \n식이섬유', 'g', 2]]);
    expect(food.values.get('soluble-fiber')?.amount).toBe(2);
  });

  it('reads a merged header from the first row', async () => {
    const food = await readFood([...FOOD_COLUMNS, ['콜레스테롤', null, 'mg', 12]]);
    expect(food.values.get('cholesterol')?.amount).toBe(12);
  });

  it('keeps total vitamin E separate from alpha-tocopherol', async () => {
    const food = await readFood([
      ...FOOD_COLUMNS,
      [null, '비타민 E', 'mg', 3],
      [null, '알파 \n토코페롤', 'mg', 2],
    ]);
    expect(Object.fromEntries(food.values)).toMatchObject({
      'total-vitamin-e': { amount: 3 },
      'vitamin-e': { amount: 2 },
    });
  });

  it('converts milligrams to grams without floating-point error', async () => {
    const food = await readFood([...FOOD_COLUMNS, [null, '류신', 'mg', 700]]);
    expect(food.values.get('leucine')?.amount).toBe(0.7);
  });
});

describe('values', () => {
  it.each([
    [9.88, 9.88, 'unrecorded'],
    [0, 0, 'unrecorded'],
    [1.9300000000000002, 1.93, 'unrecorded'],
    ['12.5', 12.5, 'unrecorded'],
    ['(4)', 4, 'calculated'],
    ['(1,100.5)', 1100.5, 'calculated'],
    ['Tr', 0, 'trace'],
    ['tr', 0, 'trace'],
    ['(Tr)', 0, 'trace'],
  ])('reads %p as %p with origin %s', async (content, amount, origin) => {
    const food = await readFood([...FOOD_COLUMNS, createProteinColumn(content)]);
    expect(food.values.get('protein')).toEqual({ amount, origin, sampleCount: null });
  });

  it('reads "-" as not measured', async () => {
    const food = await readFood([...FOOD_COLUMNS, createProteinColumn('-')]);
    expect(food.values.has('protein')).toBe(false);
  });
});

describe('errors', () => {
  it.each<[string, Column, string]>([
    [
      'an unknown header',
      [null, '가격', 'g', 1],
      'D2: expected a known column header, found "가격"',
    ],
    ['a column without a header', [null, null, null, 1], 'D1: expected a known column header'],
    ['a repeated header', NAME_COLUMN, 'D2: expected a unique column header'],
    [
      'an unknown unit',
      [null, '철', 'IU', 1],
      'D3: expected a unit that converts to mg, found "IU"',
    ],
    [
      'an energy unit for a mass',
      [null, '철', 'kcal', 1],
      'D3: expected a unit that converts to mg',
    ],
  ])('names the cell of %s', async (_, column, message) => {
    await expect(readFood([...FOOD_COLUMNS, column])).rejects.toThrow(`${SHEET}, cell ${message}`);
  });

  it.each(['n/a', '1,5', '(3', '(-)', -2, null])(
    'names the cell of the value %p',
    async (content) => {
      await expect(readFood([...FOOD_COLUMNS, createProteinColumn(content)])).rejects.toThrow(
        `${SHEET}, cell D4: expected a non-negative number`
      );
    }
  );

  it('names the cell of an unknown food group', async () => {
    const columns = [INDEX_COLUMN, [null, '식품군', null, '새 식품군'], NAME_COLUMN];
    await expect(readFood(columns)).rejects.toThrow(
      `${SHEET}, cell B4: expected a known food group`
    );
  });

  it('names the cell of a food index that is not an integer', async () => {
    const columns = [[null, 'DB10.3색인', null, 'A7'], CATEGORY_COLUMN, NAME_COLUMN];
    await expect(readFood(columns)).rejects.toThrow(`${SHEET}, cell A4: expected an integer`);
  });

  it('names the cell of a repeated food index', async () => {
    const columns = FOOD_COLUMNS.map((column) => [...column, ...column.slice(-1)]);
    await expect(readFood(columns)).rejects.toThrow(`${SHEET}, cell A5: expected a unique`);
  });

  it('names a missing required column', async () => {
    await expect(readFood([INDEX_COLUMN, NAME_COLUMN])).rejects.toThrow(
      `${SHEET}, row 2: column "식품군" is missing`
    );
  });

  it.each([
    [25, 'Z1'],
    [26, 'AA1'],
    [136, 'EG1'],
  ])('addresses column index %p as %s', (columnIndex, address) => {
    const cell = { content: 1, sheetName: 'Foods', rowIndex: 0, columnIndex };
    expect(createCellError(cell, 'expected text').message).toContain(`cell ${address}:`);
  });
});
