import { act, renderHook } from '@testing-library/react-native';

import { useCatalogQuery } from '@/hooks/useCatalogQuery';

interface Props {
  query: () => Promise<string>;
  cachedData?: string;
}

function renderQuery(initialProps: Props) {
  return renderHook(({ query, cachedData }: Props) => useCatalogQuery(query, () => cachedData), {
    initialProps,
  });
}

const createPendingQuery = () => jest.fn(() => new Promise<string>(() => {}));

it('returns cached data without running the query', () => {
  const query = createPendingQuery();
  const { result } = renderQuery({ query, cachedData: 'cached' });
  expect(result.current).toEqual({ data: 'cached', isPending: false });
  expect(query).not.toHaveBeenCalled();
});

it('keeps cached data as the stale result of a later query', () => {
  const { result, rerender } = renderQuery({ query: createPendingQuery(), cachedData: 'cached' });
  rerender({ query: createPendingQuery() });
  expect(result.current).toEqual({ data: 'cached', isPending: true });
});

it('ignores an earlier query that resolves after a cache hit', async () => {
  const { result, rerender } = renderQuery({ query: async () => 'earlier' });
  rerender({ query: createPendingQuery(), cachedData: 'cached' });
  await act(async () => {});
  expect(result.current).toEqual({ data: 'cached', isPending: false });
});
