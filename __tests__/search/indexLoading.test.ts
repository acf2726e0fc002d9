import { createSearchFixture } from './searchFixture';

const FOODS = ['Spinach, raw'];

it('reads nothing before the first query', () => {
  expect(createSearchFixture(FOODS).readIndexPart).not.toHaveBeenCalled();
});

it('loads the index for an empty query', async () => {
  const { searchAll, readIndexPart, partCount } = createSearchFixture(FOODS);

  await searchAll('');

  expect(readIndexPart).toHaveBeenCalledTimes(partCount);
});

it('loads the index once for concurrent and later queries', async () => {
  const { searchAll, readIndexPart, partCount } = createSearchFixture(FOODS);

  await Promise.all([searchAll('s'), searchAll('sp')]);
  await searchAll('spi');

  expect(readIndexPart).toHaveBeenCalledTimes(partCount);
});

it('retries a failed load at the next query', async () => {
  const { searchAll, readIndexPart } = createSearchFixture(FOODS);
  readIndexPart.mockRejectedValueOnce(new Error('disk I/O error'));

  await expect(searchAll('spin')).rejects.toThrow('disk I/O error');

  expect((await searchAll('spin')).foods).toHaveLength(1);
});

it('lets timers run while a large index loads', async () => {
  const { searchAll } = createSearchFixture(
    Array.from({ length: 1000 }, (_, index) => `Food${index}`)
  );
  const handleTimeout = jest.fn();
  setTimeout(handleTimeout, 0);

  await searchAll('');

  expect(handleTimeout).toHaveBeenCalled();
});
