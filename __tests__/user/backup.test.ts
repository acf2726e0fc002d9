import fc from 'fast-check';

import { assertBackupSize, formatBackup, InvalidBackupError, parseBackup } from '@/lib/user/backup';

import { anyChanges } from './arbitraries';
import { createFormula, openSqliteStore, restoreData } from './userRecords';
import { readFixture } from '../support/readFixture';

const BACKUP_TEXT = readFixture('backupV1.json');
const BACKUP = JSON.parse(BACKUP_TEXT);

const editBackup = (changes: object) => JSON.stringify({ ...BACKUP, ...changes });
const editFormula = (changes: object) =>
  editBackup({ formulas: [createFormula(1), createFormula(2, changes)] });

function reverseKeys(_key: string, value: unknown): unknown {
  const isObject = typeof value === 'object' && value !== null && !Array.isArray(value);
  return isObject ? Object.fromEntries(Object.entries(value).reverse()) : value;
}

test('any data is equal after a backup is restored into an empty database', async () => {
  const property = fc.asyncProperty(anyChanges, async (changes) => {
    const originalStore = await openSqliteStore();
    await originalStore.apply(changes);
    const fileBytes = Buffer.from(formatBackup(await originalStore.load(), new Date(0)));

    const emptyStore = await openSqliteStore();
    await restoreData(emptyStore, parseBackup(fileBytes.toString()));

    expect(await emptyStore.load()).toEqual(await originalStore.load());
  });
  await fc.assert(property, { seed: 1 });
});

test.each([
  ['a byte order mark', `\uFEFF${BACKUP_TEXT}`],
  ['CRLF', BACKUP_TEXT.replaceAll('\n', '\r\n')],
  ['tab indentation', JSON.stringify(BACKUP, null, '\t')],
  ['reversed keys', JSON.stringify(BACKUP, reverseKeys)],
  ['Unicode escapes', BACKUP_TEXT.replace('🌊', '\\ud83c\\udf0a')],
  ['a time zone offset', BACKUP_TEXT.replace('T09:30:00.000Z', 'T18:30:00+09:00')],
  ['an unknown key', editBackup({ comment: 'For Ana' })],
])('a backup re-saved with %s has the same data', (_description, text) => {
  expect(parseBackup(text)).toEqual(parseBackup(BACKUP_TEXT));
});

test.each([
  ['an empty file', /empty/, ''],
  ['a blank file', /empty/, '\uFEFF \r\n'],
  ['a CSV file', /not a Pith backup/, 'rank,food\r\n1,Kale'],
  ["another app's JSON", /not a Pith backup/, '{"version":1,"formulas":[]}'],
  ['JSON null', /not a Pith backup/, 'null'],
  ['a newer version', /newer version/, '{"format":"pith-backup","version":2}'],
  ['a missing list', /damaged at “favourites”/, editBackup({ favourites: undefined })],
  [
    'a weight of 0',
    /formulas › 2 › terms › 1 › weight/,
    editFormula({ terms: [{ nutrientId: 'iron', weight: 0 }] }),
  ],
  ["a preset's id", /formulas › 2 › id/, editFormula({ id: 'heart-health' })],
  ['a name of 41 characters', /formulas › 2 › name/, editFormula({ name: 'a'.repeat(41) })],
  ['an impossible date', /updatedAt/, editFormula({ updatedAt: '2027-02-30T00:00:00Z' })],
  ['a five-digit UTC year', /updatedAt/, editFormula({ updatedAt: '9999-12-31T23:59:59-05:00' })],
])('%s is refused with the cause %s', (_description, expectedCause, text) => {
  expect(() => parseBackup(text)).toThrow(InvalidBackupError);
  expect(() => parseBackup(text)).toThrow(expectedCause);
});

test('a backup truncated at any length is refused as incomplete', () => {
  const anyLength = fc.integer({ min: 1, max: BACKUP_TEXT.trimEnd().length - 1 });
  const property = fc.property(anyLength, (length) => {
    expect(() => parseBackup(BACKUP_TEXT.slice(0, length))).toThrow('incomplete');
  });
  fc.assert(property, { seed: 1 });
});

test('the size limit is 5 MB', () => {
  expect(() => assertBackupSize(5_000_000)).not.toThrow();
  expect(() => assertBackupSize(5_000_001)).toThrow('5 MB');
});
