import { buildFoodIndex } from '@/lib/search/indexing/buildFoodIndex';
import { createIndexLoader } from '@/lib/search/indexing/createIndexLoader';
import { INDEX_PART_KEYS, type IndexParts } from '@/lib/search/indexing/searchIndex';

function createLoader() {
  const parts = buildFoodIndex([]);
  const readIndexPart = jest.fn(async (partKey: keyof IndexParts) => parts[partKey]);
  return { readIndexPart, getIndex: createIndexLoader(readIndexPart) };
}

it('reads nothing before the first call', () => {
  expect(createLoader().readIndexPart).not.toHaveBeenCalled();
});

it('loads the index once for concurrent and later calls', async () => {
  const { getIndex, readIndexPart } = createLoader();

  await Promise.all([getIndex(), getIndex()]);
  await getIndex();

  expect(readIndexPart).toHaveBeenCalledTimes(INDEX_PART_KEYS.length);
});

it('retries a failed load at the next call', async () => {
  const { getIndex, readIndexPart } = createLoader();
  readIndexPart.mockRejectedValueOnce(new Error('disk I/O error'));

  await expect(getIndex()).rejects.toThrow('disk I/O error');

  await expect(getIndex()).resolves.toHaveProperty('vocabulary');
});
