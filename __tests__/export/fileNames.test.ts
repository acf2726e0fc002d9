import fc from 'fast-check';

import { createBaseName } from '@/lib/export/createBaseName';
import { createRankingCsv } from '@/lib/export/createRankingCsv';
import { getFileName } from '@/lib/export/exportFile';

import { loadRanking } from '../support/loadViews';
import { createTestCatalog } from '../support/testCatalog';

const DATE = new Date(2027, 0, 8, 12);

test("a ranking's name has what was ranked, the basis and the date", async () => {
  const result = await loadRanking(createTestCatalog(['Kale', { protein: 4 }]));
  expect(getFileName(createRankingCsv(result, 'comma', DATE))).toBe(
    'pith-protein-per-100-g-2027-01-08.csv'
  );
});

test('the date is the local one where it differs from UTC', () => {
  const date = new Date('2027-01-08T20:00:00Z');
  // A test cannot change the time zone of its process.
  jest.spyOn(date, 'getDate').mockReturnValue(9);
  expect(createBaseName([], date)).toBe('pith-2027-01-09');
});

test.each([
  ['Beef, trimmed to 1/8" fat', 'pith-beef-trimmed-to-1-8-fat-2027-01-08'],
  ['../<script>"a"\\b', 'pith-script-a-b-2027-01-08'],
  ['김치, 배추', 'pith-김치-배추-2027-01-08'],
  ['🥦', 'pith-2027-01-08'],
  ['a'.repeat(134), `pith-${'a'.repeat(60)}-2027-01-08`],
  [`a${'김'.repeat(30)}`, `pith-a${'김'.repeat(19)}-2027-01-08`],
])('%s becomes %s', (name, expectedBaseName) => {
  expect(createBaseName([name], DATE)).toBe(expectedBaseName);
});

test('any name becomes at most 60 bytes of letters with their marks, digits and hyphens', () => {
  const property = fc.property(
    fc.string({ unit: 'grapheme', maxLength: 200, size: 'max' }),
    (name) => {
      const baseName = createBaseName([name], DATE);
      expect(baseName).toMatch(/^[\p{L}\p{M}\p{N}-]+$/u);
      expect(Buffer.byteLength(baseName)).toBeLessThanOrEqual('pith--2027-01-08'.length + 60);
    }
  );
  fc.assert(property, { seed: 1 });
});
