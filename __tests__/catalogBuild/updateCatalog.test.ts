import { readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { describeTables } from '@/scripts/catalog/describeTables';
import { SURVEY_ARCHIVE } from '@/scripts/catalog/fndds/fnddsSource';
import { type CatalogOptions, updateCatalog } from '@/scripts/catalog/updateCatalog';

import { queryDatabase } from './queryDatabase';
import { createSourceFood, createSourceTable, createValues } from './sourceFixtures';
import { createTemporaryDirectory } from './temporaryDirectory';

const FULL_TABLE = createSourceTable(
  [createSourceFood('kelp', { categoryGroup: 'other' })],
  'usda'
);
const CORE_TABLE = { ...FULL_TABLE, details: { ...FULL_TABLE.details, isFullEdition: false } };

const readTable = jest.fn();
let directory: string;
let options: CatalogOptions;

const resolvePath = (fileName: string) => path.join(directory, fileName);

beforeEach(() => {
  readTable.mockReset().mockResolvedValue(FULL_TABLE);
  directory = createTemporaryDirectory();
  writeFileSync(resolvePath('input.txt'), 'input');
  writeFileSync(resolvePath('code.ts'), 'code');
  options = {
    sources: [{ listInputFiles: () => [resolvePath('input.txt')], readTable }],
    dataDirectory: directory,
    outputDirectory: directory,
    codeFiles: [resolvePath('code.ts')],
    isFullEditionRequired: false,
    logMessage: jest.fn(),
  };
});

test('writes the same version to the manifest and the database', async () => {
  await updateCatalog(options);
  const { version } = JSON.parse(readFileSync(resolvePath('manifest.json'), 'utf8'));
  const bytes = readFileSync(resolvePath('catalog.db'));
  expect(await queryDatabase(bytes, 'SELECT version FROM catalog')).toEqual([[version]]);
});

test('omits a source whose files are absent', async () => {
  const absentSource = { listInputFiles: () => [], readTable: async () => null };
  const { tables } = await updateCatalog({
    ...options,
    sources: [...options.sources, absentSource],
  });
  expect(tables).toEqual([FULL_TABLE.details]);
});

test('skips the build when only an unrelated file has changed', async () => {
  await updateCatalog(options);
  writeFileSync(resolvePath('unrelated.ts'), 'changed');
  await updateCatalog(options);
  expect(readTable).toHaveBeenCalledTimes(1);
});

test.each(['input.txt', 'code.ts', 'catalog.db', 'manifest.json'])(
  'rebuilds when %s has changed',
  async (fileName) => {
    await updateCatalog(options);
    writeFileSync(resolvePath(fileName), 'changed');
    await updateCatalog(options);
    expect(readTable).toHaveBeenCalledTimes(2);
  }
);

test('rebuilds a deleted database', async () => {
  await updateCatalog(options);
  rmSync(resolvePath('catalog.db'));
  await updateCatalog(options);
  expect(readdirSync(directory)).toContain('catalog.db');
});

test('keeps the previous database when a build fails', async () => {
  await updateCatalog(options);
  const previousBytes = readFileSync(resolvePath('catalog.db'));
  writeFileSync(resolvePath('input.txt'), 'changed');
  readTable.mockRejectedValue(new Error('Unreadable input'));
  await expect(updateCatalog(options)).rejects.toThrow('Unreadable input');
  expect(readFileSync(resolvePath('catalog.db')).equals(previousBytes)).toBe(true);
});

test('writes no core edition when the full edition is required', async () => {
  readTable.mockResolvedValue(CORE_TABLE);
  await expect(updateCatalog({ ...options, isFullEditionRequired: true })).rejects.toThrow(
    '--require-full'
  );
  expect(readdirSync(directory)).not.toContain('catalog.db');
});

test('rejects an up-to-date core edition when the full edition is required', async () => {
  readTable.mockResolvedValue(CORE_TABLE);
  await updateCatalog(options);
  await expect(updateCatalog({ ...options, isFullEditionRequired: true })).rejects.toThrow(
    '--require-full'
  );
});

test('counts the food codes that have no mapping', async () => {
  await updateCatalog(options);
  expect(options.logMessage).toHaveBeenCalledWith(expect.stringContaining('without a mapping: 1'));
});

describe('with an impossible value', () => {
  beforeEach(() => {
    const values = createValues({ water: 90, protein: 30 });
    const food = createSourceFood('kelp', { categoryGroup: 'other', values });
    readTable.mockResolvedValue(createSourceTable([food], 'usda'));
  });

  test('counts it', async () => {
    await updateCatalog(options);
    expect(options.logMessage).toHaveBeenCalledWith(expect.stringContaining('1 impossible'));
  });

  test('writes it to the report', async () => {
    await updateCatalog(options);
    expect(readFileSync(resolvePath('suspect-values.csv'), 'utf8')).toContain(
      'usda-kelp,water,90,70,mass balance'
    );
  });
});

test('names a missing file and how to get it', () => {
  expect(describeTables([FULL_TABLE.details], [SURVEY_ARCHIVE])).toMatch(
    /without USDA's survey foods[^]*npm run catalog/
  );
});

test('gives no download advice when no file is missing', () => {
  expect(describeTables([FULL_TABLE.details], [])).not.toContain('npm run catalog');
});
