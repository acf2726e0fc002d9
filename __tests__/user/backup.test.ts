import fc from 'fast-check';

import { assertBackupSize, InvalidBackupError } from '@/lib/user/backup/backupFormat';
import { decodeBackup } from '@/lib/user/backup/decodeBackup';
import { describeFileFault, type FileSubject } from '@/lib/user/backup/describeFileFault';
import { formatBackup } from '@/lib/user/backup/formatBackup';
import { parseBackup } from '@/lib/user/backup/parseBackup';

import { anyUserData } from './arbitraries';
import { createFormula, createSavedRanking, createUserData } from './userRecords';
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

async function readBackup(content: string | Buffer) {
  return parseBackup(decodeBackup(Buffer.from(content)));
}

function describeRefusal(content: string | Buffer, subject: FileSubject = 'backup') {
  return readBackup(content).catch(({ fault }: InvalidBackupError) =>
    describeFileFault(fault, subject)
  );
}

test('any data is equal after it is written to a backup and read back', async () => {
  const property = fc.asyncProperty(anyUserData, async (data) => {
    expect(await readBackup(formatBackup(data, new Date(0)))).toEqual(data);
  });
  await fc.assert(property, { seed: 1 });
});

test('a name that contains U+FFFD as valid UTF-8 is restored', async () => {
  const { formulas } = await readBackup(editFormula({ name: 'caf\uFFFD' }));
  expect(formulas.map(({ name }) => name)).toContain('caf\uFFFD');
});

test('data beyond the size limit is not written', () => {
  const ranking = createSavedRanking(1, { params: { with: '김'.repeat(7_000_000) } });
  const data = createUserData({ savedRankings: [ranking] });
  expect(() => formatBackup(data, new Date(0))).toThrow(InvalidBackupError);
});

test('the size limit is 20 MB', () => {
  expect(() => assertBackupSize(20_000_000)).not.toThrow();
  expect(() => assertBackupSize(20_000_001)).toThrow('too-large');
});

test.each([
  ['a byte order mark', `\uFEFF${BACKUP_TEXT}`],
  ['CRLF', BACKUP_TEXT.replaceAll('\n', '\r\n')],
  ['tab indentation', JSON.stringify(BACKUP, null, '\t')],
  ['reversed keys', JSON.stringify(BACKUP, reverseKeys)],
  ['Unicode escapes', BACKUP_TEXT.replace('🌊', '\\ud83c\\udf0a')],
  ['a time zone offset', BACKUP_TEXT.replace('T09:30:00.000Z', 'T18:30:00+09:00')],
  ['a space in a timestamp', BACKUP_TEXT.replace('T09:30:00.000Z', ' 18:30:00+0900')],
  ['an unknown key', editBackup({ comment: 'For Ana' })],
  ['a repeated record', editBackup({ formulas: [...BACKUP.formulas, ...BACKUP.formulas] })],
])('a backup re-saved with %s has the same data', async (_description, text) => {
  expect(await readBackup(text)).toEqual(await readBackup(BACKUP_TEXT));
});

describe.each([
  ['an empty file', /empty/, ''],
  ['a blank file', /empty/, '\uFEFF \r\n'],
  ['a CSV file', /not a Pith backup/, 'rank,food\r\n1,Kale'],
  ['a PNG file', /not a Pith backup/, Buffer.from('\x89PNG\r\n\x1a\n\0\0', 'latin1')],
  ["another app's JSON", /not a Pith backup/, '{"version":1,"formulas":[]}'],
  ['JSON null', /not a Pith backup/, 'null'],
  ['a file in Latin-1', /text encoding/, Buffer.from(editFormula({ name: 'café' }), 'latin1')],
  ['a file in UTF-16', /text encoding/, Buffer.from(BACKUP_TEXT, 'utf16le')],
  ['a newer version', /newer version/, '{"format":"pith-backup","version":999}'],
  ['a missing list', /list of favourites is missing/, editBackup({ favourites: undefined })],
  [
    'a weight of 0',
    /“Formula 2”.*A weight cannot be 0/,
    editFormula({ terms: [{ nutrientId: 'iron', weight: 0 }] }),
  ],
  ["a preset's id", /Its id is/, editFormula({ id: 'heart-health' })],
  ['one id on two formulas', /two different versions/, editFormula({ id: createFormula(1).id })],
  ['a name of 41 characters', /^Formula 2 .*40 characters/, editFormula({ name: 'a'.repeat(41) })],
  ['an impossible date', /Its date is/, editFormula({ updatedAt: '2027-02-30T00:00:00Z' })],
  ['a five-digit UTC year', /Its date is/, editFormula({ updatedAt: '9999-12-31T23:59:59-05:00' })],
])('%s', (_description, expectedCause, content) => {
  test(`is refused with the cause ${expectedCause}`, async () => {
    expect(await describeRefusal(content)).toMatch(expectedCause);
  });

  test('is refused by Import without a word of backups, JSON or paths', async () => {
    expect(await describeRefusal(content, 'formula')).not.toMatch(/backup|JSON|›/i);
  });
});

test('a backup truncated at any byte is refused as incomplete', async () => {
  const bytes = Buffer.from(BACKUP_TEXT.trimEnd());
  for (let length = 1; length < bytes.length; length++) {
    expect(await describeRefusal(bytes.subarray(0, length))).toContain('incomplete');
  }
});
