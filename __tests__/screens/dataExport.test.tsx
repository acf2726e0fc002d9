import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { createDeferred } from './createDeferred';
import { createSpyableProviders } from './createSpyableProviders';
import { launchAndAcceptDisclaimer, pressControl } from './launchApp';
import { parseCsv } from '../export/parseCsv';
import { clearFileSystem } from '../native/clearFileSystem';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const RANKING_URL = 'pith://rankings?by=protein&groups=seafood';

async function pressTestId(testId: string): Promise<void> {
  await waitFor(() => expect(screen.getByTestId(testId)).toBeEnabled());
  await userEvent.press(screen.getByTestId(testId));
}

async function openExportMenu(url: string) {
  const { providers, repository } = await createSpyableProviders();
  await launchAndAcceptDisclaimer({ providers, url });
  await pressTestId('export-menu');
  return repository;
}

async function readSharedRows(): Promise<string[][]> {
  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  return parseCsv(new File(jest.mocked(shareAsync).mock.lastCall![0]).textSync());
}

beforeEach(() => {
  jest.mocked(shareAsync).mockClear();
  clearFileSystem();
});

it.each([
  [RANKING_URL, ['sample-11', 'sample-12', 'sample-10']],
  ['pith://compare?foods=sample-3,sample-1,sample-4', ['sample-3', 'sample-1', 'sample-4']],
  ['pith://food/sample-1', ['sample-1']],
])('one press in the menu of %s shares the foods %j', async (url, expectedIds) => {
  await openExportMenu(url);
  await pressTestId('export-data');
  const [, ...rows] = await readSharedRows();
  expect(rows.map(([id]) => id)).toEqual(expectedIds);
});

it('adds a column for a selected nutrient', async () => {
  await openExportMenu(RANKING_URL);
  await pressControl('Choose nutrients');
  await userEvent.press(await screen.findByRole('checkbox', { name: 'Fiber' }));
  await pressTestId('confirm-export-data');
  const [header] = await readSharedRows();
  expect(header.slice(-2)).toEqual(['protein (g per 100 g)', 'fiber (g per 100 g)']);
});

it.each([
  ['against=fiber', ['protein (g per 100 g)', 'fiber (g per 100 g)']],
  ['against=auto&basis=serving', ['protein (g per serving)', 'energy (kcal per serving)']],
  ['against=fiber&chart=hidden', ['rank', 'protein (g per 100 g)']],
])('the columns of a ranking with %s end in %j', async (params, expectedNames) => {
  await openExportMenu(`${RANKING_URL}&${params}`);
  await pressTestId('export-data');
  const [header] = await readSharedRows();
  expect(header.slice(-2)).toEqual(expectedNames);
});

it('shares nothing and leaves no file after Cancel', async () => {
  const repository = await openExportMenu(RANKING_URL);
  const slowResponse = createDeferred();
  const { loadColumn } = repository;
  jest
    .spyOn(repository, 'loadColumn')
    .mockImplementation((id) => slowResponse.promise.then(() => loadColumn(id)));
  await pressTestId('export-data');

  await pressControl('Cancel');
  await act(async () => slowResponse.resolve());

  await screen.findByTestId('export-data');
  expect(shareAsync).not.toHaveBeenCalled();
  expect(Paths.cache.list()).toEqual([]);
});

it('reports a failed write', async () => {
  await openExportMenu(RANKING_URL);
  jest.spyOn(File.prototype, 'write').mockImplementationOnce(() => {
    throw new Error('ENOSPC');
  });
  await pressTestId('export-data');
  expect(await screen.findByText(/could not be written/)).toBeOnTheScreen();
});
