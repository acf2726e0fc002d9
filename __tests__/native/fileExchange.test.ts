import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import type { ExportFile } from '@/lib/export/exportFile';
import { pickFile } from '@/lib/export/pickFile';
import { CAN_SAVE_TO_DIRECTORY, saveToDirectory } from '@/lib/export/saveToDirectory';
import { shareFile } from '@/lib/export/shareFile';

import { clearFileSystem } from './clearFileSystem';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const CSV_FILE: ExportFile = { baseName: 'pith-protein', type: 'csv', content: '\uFEFFa\r\n' };
const PDF_FILE: ExportFile = { baseName: 'pith-egg', type: 'pdf', content: '<h1>Egg</h1>' };
const BACKUP_FILE: ExportFile = { baseName: 'pith-backup', type: 'json', content: '{}' };

function getSharedFile(): File {
  const [uri] = jest.mocked(shareAsync).mock.lastCall!;
  return new File(uri);
}

function failNextWrite(): void {
  jest.spyOn(File.prototype, 'write').mockImplementationOnce(() => {
    throw new Error('ENOSPC');
  });
}

beforeEach(() => {
  jest.restoreAllMocks();
  jest.clearAllMocks();
  clearFileSystem();
});

describe('shareFile with text', () => {
  it('shares a cache file with its name and type', async () => {
    await shareFile(CSV_FILE);
    expect(shareAsync).toHaveBeenCalledWith(`${Paths.cache.uri}pith-protein.csv`, {
      mimeType: 'text/csv',
      UTI: 'public.comma-separated-values-text',
    });
  });

  it('keeps the byte order mark and CRLF', async () => {
    await shareFile(CSV_FILE);
    expect([...getSharedFile().bytesSync()]).toEqual([0xef, 0xbb, 0xbf, 0x61, 0x0d, 0x0a]);
  });

  it('percent-encodes a Hangul file name once', async () => {
    await shareFile({ ...CSV_FILE, baseName: '김' });
    expect(getSharedFile().uri).toBe(`${Paths.cache.uri}%EA%B9%80.csv`);
  });

  it('overwrites an earlier export of the same name', async () => {
    await shareFile(CSV_FILE);
    await shareFile({ ...CSV_FILE, content: 'b' });
    expect(getSharedFile().textSync()).toBe('b');
  });

  it('rejects without sharing when the write fails', async () => {
    failNextWrite();
    await expect(shareFile(CSV_FILE)).rejects.toThrow('ENOSPC');
    expect(shareAsync).not.toHaveBeenCalled();
  });
});

describe('shareFile with a PDF', () => {
  beforeEach(() => {
    jest.mocked(printToFileAsync).mockImplementation(async (options) => ({
      uri: 'file:///inaccessible/Print/0123.pdf',
      numberOfPages: 1,
      base64: options?.base64 ? btoa('%PDF-1.4') : undefined,
    }));
  });

  it("shares the rendered bytes under the export's name", async () => {
    await shareFile(PDF_FILE);
    expect(getSharedFile().name).toBe('pith-egg.pdf');
    expect(getSharedFile().textSync()).toBe('%PDF-1.4');
  });

  it('renders the HTML at a fixed page size and text zoom', async () => {
    await shareFile(PDF_FILE);
    expect(printToFileAsync).toHaveBeenCalledWith(
      expect.objectContaining({ html: '<h1>Egg</h1>', width: 595, height: 792, textZoom: 100 })
    );
  });

  it('rejects without sharing when rendering fails', async () => {
    jest.mocked(printToFileAsync).mockRejectedValue(new Error('PDF not rendered'));
    await expect(shareFile(PDF_FILE)).rejects.toThrow('PDF not rendered');
    expect(shareAsync).not.toHaveBeenCalled();
  });
});

describe('pickFile', () => {
  beforeEach(() => {
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });
  });

  it('resolves to null when the picker is cancelled', async () => {
    expect(await pickFile()).toBeNull();
  });

  it('requests a cache copy on iOS only', async () => {
    await pickFile();
    expect(getDocumentAsync).toHaveBeenCalledWith(
      expect.objectContaining({ copyToCacheDirectory: Platform.OS === 'ios' })
    );
  });

  it("gives the file's size and bytes", async () => {
    const source = new File(Paths.cache, 'backup.json');
    source.write('김치');
    const asset = { uri: source.uri, name: source.name, lastModified: 0 };
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets: [asset] });

    const pickedFile = await pickFile();

    expect(pickedFile?.size).toBe(6);
    expect(new TextDecoder().decode(await pickedFile?.arrayBuffer())).toBe('김치');
  });
});

describe('saveToDirectory', () => {
  beforeEach(() => {
    jest.spyOn(Directory, 'pickDirectoryAsync').mockResolvedValue(Paths.document);
  });

  it('is offered on Android only', () => {
    expect(CAN_SAVE_TO_DIRECTORY).toBe(Platform.OS === 'android');
  });

  it('writes the file to the picked directory', async () => {
    expect(await saveToDirectory(BACKUP_FILE)).toBe(true);
    expect(new File(Paths.document, 'pith-backup.json').textSync()).toBe('{}');
  });

  it('resolves to false when the picker is cancelled', async () => {
    const cancellation = Object.assign(new Error('Cancelled'), { code: 'ERR_PICKER_CANCELLED' });
    jest.mocked(Directory.pickDirectoryAsync).mockRejectedValue(cancellation);
    expect(await saveToDirectory(BACKUP_FILE)).toBe(false);
  });

  it('rejects and leaves no file when the write fails', async () => {
    failNextWrite();
    await expect(saveToDirectory(BACKUP_FILE)).rejects.toThrow('ENOSPC');
    expect(Paths.document.list()).toEqual([]);
  });
});
