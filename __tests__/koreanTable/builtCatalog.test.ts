import readXlsxFile from 'read-excel-file/node';

import { OPTIONAL_TOTAL_IDS } from '@/lib/nutrition/derivedNutrients';
import { DATA_DIRECTORY } from '@/scripts/catalog/dataDirectory';
import { NUTRIENT_IDS } from '@/scripts/catalog/rda/columns';
import { listWorkbookPaths } from '@/scripts/catalog/rda/workbook';

import { describeKoreanTable } from '../support/builtCatalog';
import { listErrataKeys } from '../support/listErrataKeys';
import { queryCatalog } from '../support/queryCatalog';

const WORKBOOK_PATHS = listWorkbookPaths(DATA_DIRECTORY);
const SHEET_NAME = '국가표준식품성분 Database 10.3';
const UNIT_EXPONENTS: Record<string, number> = { kcal: 0, g: 0, mg: -3, μg: -6, mcg: -6 };
const WITHHELD_KEYS = listErrataKeys('rda');

/** Reads the amounts without the build's parser, keyed by "<food id> <nutrient id>". */
async function readWorkbookAmounts(): Promise<Map<string, number>> {
  const sheets = (await Promise.all(WORKBOOK_PATHS.map((file) => readXlsxFile(file)))).flat();
  const [sections, headers, units, ...rows] = sheets.find(
    ({ sheet }) => sheet === SHEET_NAME
  )!.data;
  const nutrients = await queryCatalog<{ id: string; unit: string }>(
    'SELECT id, unit FROM nutrient'
  );
  const amounts = new Map<string, number>();

  headers.forEach((header, columnIndex) => {
    const nutrientId = NUTRIENT_IDS[String(header ?? sections[columnIndex]).replace(/\s/g, '')];
    if (!nutrientId) return;
    const { unit } = nutrients.find(({ id }) => id === nutrientId)!;
    const exponent = UNIT_EXPONENTS[String(units[columnIndex])] - UNIT_EXPONENTS[unit];
    for (const row of rows) {
      const text = String(row[columnIndex]).replace(/[(),]/g, '').replace(/tr/i, '0');
      if (text === '-') continue;
      amounts.set(`rda-${row[0]} ${nutrientId}`, Number(`${Number(text).toFixed(8)}e${exponent}`));
    }
  });
  return amounts;
}

async function readCatalogAmounts(): Promise<Map<string, number>> {
  const rows = await queryCatalog<{ entries: string }>(
    `SELECT json_group_array(json_array(food_id || ' ' || nutrient_id, amount_per_100g)) AS entries
     FROM food_nutrient
     WHERE food_id LIKE 'rda-%' AND nutrient_id IN (SELECT value FROM json_each(?))
     GROUP BY nutrient_id`,
    [JSON.stringify(Object.values(NUTRIENT_IDS))]
  );
  return new Map(rows.flatMap(({ entries }) => JSON.parse(entries) as [string, number][]));
}

it('maps 130 columns to distinct nutrient ids', () => {
  expect(new Set(Object.values(NUTRIENT_IDS)).size).toBe(130);
});

describeKoreanTable('edition 10.3 in the built catalog', () => {
  it('has 3,330 Korean foods, 2,978 of them with an English name', async () => {
    const rows = await queryCatalog(
      "SELECT count(*) AS foodCount, count(local_name) AS englishNameCount FROM food WHERE table_id = 'rda'"
    );
    expect(rows).toEqual([{ foodCount: 3330, englishNameCount: 2978 }]);
  });

  it('differs from the workbook only in the errata', async () => {
    const expected = await readWorkbookAmounts();
    const actual = await readCatalogAmounts();
    const measuredKeys = [...actual.keys()].filter(
      (key) => !OPTIONAL_TOTAL_IDS.includes(key.split(' ')[1])
    );
    const keys = [...new Set([...expected.keys(), ...measuredKeys])];
    const differences = keys
      .filter((key) => actual.get(key) !== expected.get(key))
      .map((key) => [key, actual.get(key)]);
    expect(differences.sort()).toEqual(WITHHELD_KEYS.map((key) => [key, undefined]).sort());
  });

  it.each(['usda', 'rda'])(
    'has 60 to 90 mg of leucine per gram of protein in %s',
    async (tableId) => {
      const [{ ratio }] = await queryCatalog<{ ratio: number }>(
        `SELECT sum(leucine) / sum(protein) AS ratio FROM (
         SELECT max(iif(nutrient_id = 'leucine', amount_per_100g, NULL)) AS leucine,
                max(iif(nutrient_id = 'protein', amount_per_100g, NULL)) AS protein
         FROM food_nutrient WHERE nutrient_id IN ('leucine', 'protein') AND food_id LIKE ?
         GROUP BY food_id HAVING count(*) = 2)`,
        [`${tableId}-%`]
      );
      expect(ratio).toBeGreaterThan(0.06);
      expect(ratio).toBeLessThan(0.09);
    }
  );

  it.each([
    ['Spinach, raw', '시금치, 생것'],
    ['Cabbage, kimchi', '김치, 배추 김치'],
    ['Nuts, almonds', '아몬드, 말린것'],
    ['Egg, whole, raw, fresh', '달걀, 생것'],
    ['Fish, salmon, sockeye, raw', '연어, 홍연어, 생것'],
    ['Beef, variety meats and by-products, liver, raw', '소 부산물, 간, 생것'],
  ])('gives %p and %p one generic food', async (usdaName, koreanName) => {
    const [first, second] = await queryCatalog(
      "SELECT variant_group FROM food WHERE (table_id = 'usda' AND name = ?) OR local_name = ?",
      [usdaName, koreanName]
    );
    expect(second).toBeDefined();
    expect(second).toEqual(first);
  });
});
