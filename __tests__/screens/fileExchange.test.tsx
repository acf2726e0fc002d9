import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { createDeferred } from './createDeferred';
import { TIMESTAMP } from './createUserStoreWith';
import { launchAndAcceptDisclaimer, launchApp, pressControl } from './launchApp';
import { launchWithUserData } from './launchWithUserData';
import { clearFileSystem } from '../native/clearFileSystem';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const PDF_CONTENT = '%PDF-1.7';
const PRINT_RESULT = { uri: 'file:///print.pdf', numberOfPages: 1, base64: btoa(PDF_CONTENT) };

async function pressTestId(testId: string): Promise<void> {
  await userEvent.press(await screen.findByTestId(testId));
}

async function findSharedFile(): Promise<File> {
  await waitFor(() => expect(shareAsync).toHaveBeenCalledTimes(1));
  return new File(jest.mocked(shareAsync).mock.calls[0][0]);
}

beforeEach(() => {
  jest.mocked(shareAsync).mockReset();
  clearFileSystem();
});

describe('printing', () => {
  beforeEach(async () => {
    jest.mocked(printToFileAsync).mockResolvedValue(PRINT_RESULT);
    await launchAndAcceptDisclaimer({ url: 'pith://food/sample-3' });
    await pressTestId('export-menu');
    await pressControl(/^Share as PDF/);
  });

  it('prints the title that was typed in the sheet', async () => {
    await userEvent.type(screen.getByLabelText('Title (optional)'), 'For Kim');

    await pressControl('Create PDF');

    await findSharedFile();
    expect(jest.mocked(printToFileAsync).mock.lastCall?.[0]?.html).toContain('For Kim');
  });

  it('shares the printed PDF', async () => {
    await pressControl('Create PDF');

    const file = await findSharedFile();
    expect([file.extension, file.textSync()]).toEqual(['.pdf', PDF_CONTENT]);
  });

  it('shows Create PDF as busy until the printing ends', async () => {
    const printing = createDeferred();
    jest.mocked(printToFileAsync).mockReturnValue(printing.promise.then(() => PRINT_RESULT));

    await pressControl('Create PDF');

    expect(screen.getByLabelText('Create PDF')).toBeBusy();
    await act(async () => printing.resolve());
    expect(screen.queryByRole('button', { busy: true })).toBeNull();
  });
});

describe('picking a file', () => {
  it('restores the backup that another installation shared', async () => {
    const favourites = [{ foodId: 'sample-3', addedAt: TIMESTAMP }];
    await launchWithUserData('pith://settings', { favourites });
    await pressTestId('backup');
    const { uri, name } = await findSharedFile();
    await screen.unmountAsync();
    const assets = [{ uri, name, lastModified: 0 }];
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets });

    await launchApp({ url: 'pith://settings' });
    await pressTestId('restore');
    await pressTestId('confirm-restore');

    await pressControl('Search');
    expect(await screen.findByTestId('search-row-sample-3')).toBeOnTheScreen();
  });

  it('opens no sheet when the picker is cancelled', async () => {
    jest.mocked(getDocumentAsync).mockReset().mockResolvedValue({ canceled: true, assets: null });
    await launchAndAcceptDisclaimer({ url: 'pith://settings' });

    await pressTestId('restore');

    expect(getDocumentAsync).toHaveBeenCalledTimes(1);
    expect(screen.queryByTestId('sheet-handle')).toBeNull();
  });
});
