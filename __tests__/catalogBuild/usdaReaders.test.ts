import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { BASE_NUTRIENTS } from '@/scripts/catalog/nutrients/baseNutrients';
import { listAliases } from '@/scripts/catalog/usda/listAliases';
import { parseFoodDescriptions } from '@/scripts/catalog/usda/parseFoodDescriptions';
import { readCoreEdition } from '@/scripts/catalog/usda/readCoreEdition';
import { readFullEdition } from '@/scripts/catalog/usda/readFullEdition';
import type { UsdaFood } from '@/scripts/catalog/usda/usdaFood';

import { createZip } from './createZip';
import { createTemporaryDirectory } from './temporaryDirectory';

const DESCRIPTION_ROW = '~00001~^~0100~^~Crème, 1" cube~^~CREME~^^~~^~Y~^^0^\r\n';

function createArchive(amount: string) {
  return createZip(
    {
      'FOOD_DES.txt': DESCRIPTION_ROW,
      'NUT_DATA.txt': `~00001~^~203~^${amount}^3^^~1~\r\n`,
      'WEIGHT.txt': '~00001~^1^.5^~cup~^100\r\n',
    },
    'latin1'
  );
}

function changeDigit(archive: Uint8Array) {
  return Buffer.from(Buffer.from(archive).toString('latin1').replace('12.5', '92.5'), 'latin1');
}

test('parses Windows-1252 text, quotation marks and bare empty fields', () => {
  const food = parseFoodDescriptions(Buffer.from(DESCRIPTION_ROW, 'latin1')).get('00001');
  expect(food).toMatchObject({ name: 'Crème, 1" cube', commonNames: '' });
});

test('lists common and scientific names as aliases, without trade codes', () => {
  const food = { commonNames: 'URMIS # 2203, Filet Mignon', scientificName: 'Bos taurus' };
  expect(listAliases(food)).toEqual(['Filet Mignon', 'Bos taurus']);
});

test.each([
  ['is empty', new Uint8Array(), 'zip format'],
  ['is truncated', createArchive('1').slice(0, 100), 'zip format'],
  ['lacks an entry', createZip({}), 'FOOD_DES.txt'],
  ['has one changed digit', changeDigit(createArchive('12.5')), 'CRC'],
  ['has a non-numeric amount', createArchive('x'), 'expected number'],
  ['has too few foods', createArchive('1'), 'Expected 8789 foods, found 1'],
])('names the file and the cause when the archive %s', async (_, bytes, expectedCause) => {
  const archivePath = path.join(createTemporaryDirectory(), 'sr28asc.zip');
  writeFileSync(archivePath, bytes);
  await expect(readFullEdition(archivePath)).rejects.toThrow(`${archivePath} is damaged`);
  await expect(readFullEdition(archivePath)).rejects.toThrow(expectedCause);
});

describe('core edition', () => {
  let foods: UsdaFood[];

  beforeAll(() => {
    foods = readCoreEdition();
  });

  const listAmounts = (nutrientId: string) =>
    foods.flatMap((food) => food.values.get(nutrientId)?.amount ?? []);

  test('has 8,789 foods', () => {
    expect(foods.length).toBe(8_789);
  });

  test('has 4,449 leucine values', () => {
    expect(listAmounts('leucine').length).toBe(4_449);
  });

  test('reads a 0 from SR Legacy as not measured', () => {
    expect(listAmounts('caffeine')).not.toContain(0);
  });

  test('keeps a 0 from ABBREV.txt', () => {
    expect(listAmounts('fiber')).toContain(0);
  });

  test('writes the quantity of a measure as a fraction', () => {
    const broccoli = foods.find((food) => food.foodNumber === '11091');
    expect(broccoli?.measures[0]).toEqual({ label: '1/2 cup, chopped', grams: 78 });
  });

  test('has every nutrient of the comparison table', () => {
    const missing = BASE_NUTRIENTS.filter(
      ({ id, isCompareCore }) => isCompareCore && listAmounts(id).length === 0
    );
    expect(missing).toEqual([]);
  });
});
