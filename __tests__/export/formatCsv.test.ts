import fc from 'fast-check';

import { formatCsv, type CsvCell } from '@/lib/export/formatCsv';

import { parseCsv } from './parseCsv';

const formatCell = (cell: CsvCell) => formatCsv(['cell'], [[cell]], 'comma').split('\r\n')[1];

test.each([
  ['comma', '\uFEFFfood,value\r\n"Ham, 1/8"" fat; 2.5%",-9.1\r\n'],
  ['semicolon', '\uFEFFfood;value\r\n"Ham, 1/8"" fat; 2.5%";-9,1\r\n'],
] as const)(
  'the %s format has a byte order mark, CRLF and doubled quotes',
  (format, expectedText) => {
    expect(formatCsv(['food', 'value'], [['Ham, 1/8" fat; 2.5%', -9.1]], format)).toBe(
      expectedText
    );
  }
);

test('a table without rows is only its header', () => {
  expect(formatCsv(['food', 'value'], [], 'comma')).toBe('\uFEFFfood,value\r\n');
});

test.each([
  [-0, '0'],
  [100, '100'],
  [38758, '38758'],
  [1234567, '1234570'],
  [2 / 3, '0.666667'],
  [3.7316562e-9, '0.00000000373166'],
])('the number %d is written as %s', (value, expectedText) => {
  expect(formatCell(value)).toBe(expectedText);
});

test.each(['=1+1', '+1', '-1+2', '-5', '@SUM(A1)', '\t=1', '=1\n+2'])(
  'the text %j stays text in a spreadsheet',
  (text) => {
    expect(formatCell(text)).toBe(`"'${text}"`);
  }
);

test.each([
  ['comma', ','],
  ['semicolon', ';'],
] as const)('any row in the %s format reads back', (format, delimiter) => {
  const anyText = fc.string({ unit: fc.constantFrom(...'a1 ,;"\'\r\n김🥦') });
  const anyNumber = fc.integer().map((integer) => integer / 1e4);
  const property = fc.property(anyText, anyNumber, (text, value) => {
    const name = `Food ${text}`;
    const [, row] = parseCsv(formatCsv(['food', 'value'], [[name, value]], format), delimiter);
    expect(row).toEqual([name, expect.any(String)]);
    expect(Number(row[1].replace(',', '.'))).toBe(Number(value.toPrecision(6)));
  });
  fc.assert(property, { seed: 1, numRuns: 300 });
});
