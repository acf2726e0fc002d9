import { act, renderHook } from '@testing-library/react-native';

import { useBatchedCount } from '@/lib/scheduling/useBatchedCount';

jest.useFakeTimers();

const INITIAL_COUNT = 3;
const BATCH_SIZE = 10;

function renderCount(totalCount: number) {
  return renderHook((count: number) => useBatchedCount(count, INITIAL_COUNT, BATCH_SIZE), {
    initialProps: totalCount,
  });
}

function advanceFrames(frameCount: number): void {
  for (let index = 0; index < frameCount; index++) act(() => jest.runAllTimers());
}

it('starts at the initial count', () => {
  expect(renderCount(40).result.current).toBe(INITIAL_COUNT);
});

it('adds one batch after a paint', () => {
  const { result } = renderCount(40);
  advanceFrames(1);
  expect(result.current).toBe(INITIAL_COUNT + BATCH_SIZE);
});

it('settles one batch above the total', () => {
  const { result } = renderCount(40);
  advanceFrames(10);
  expect(result.current).toBe(40 + BATCH_SIZE);
});

it('follows a smaller total, so that a later increase is batched again', () => {
  const { result, rerender } = renderCount(40);
  advanceFrames(10);
  rerender(5);
  advanceFrames(1);
  expect(result.current).toBe(5 + BATCH_SIZE);
});
