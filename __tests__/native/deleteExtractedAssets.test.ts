import { File, Paths } from 'expo-file-system';

import { deleteExtractedAssets } from '@/lib/catalog/deleteExtractedAssets';

import { clearFileSystem } from './clearFileSystem';

function createCacheFile(name: string): File {
  const file = new File(Paths.cache, name);
  file.create({ intermediates: true });
  return file;
}

beforeEach(clearFileSystem);

it('deletes the extracted copy of every catalog version', () => {
  const files = ['ExponentAsset-0a1b.db', 'ExponentAsset-2c3d.db'].map(createCacheFile);

  deleteExtractedAssets();

  expect(files.map((file) => file.exists)).toEqual([false, false]);
});

it.each(['catalog/catalog.db', 'ExponentAsset-0a1b.ttf', 'pith-protein.csv'])(
  'keeps %s',
  (name) => {
    const file = createCacheFile(name);

    deleteExtractedAssets();

    expect(file.exists).toBe(true);
  }
);

it('lets the launch continue when a delete fails', () => {
  createCacheFile('ExponentAsset-0a1b.db');
  jest.spyOn(File.prototype, 'delete').mockImplementationOnce(() => {
    throw new Error('EACCES');
  });

  expect(deleteExtractedAssets).not.toThrow();
});
