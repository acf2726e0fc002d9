import { act, fireEvent, screen } from '@testing-library/react-native';
import { StyleSheet, Text } from 'react-native';

import { VirtualList } from '@/lib/components/ui/VirtualList';

import { FRAME, renderOnPhone } from './renderOnPhone';

jest.mock('@react-navigation/native', () => ({
  ...jest.requireActual('@react-navigation/native'),
  useScrollToTop: () => {},
}));
jest.useFakeTimers();

async function renderScrolledList(scrollOffset: number): Promise<void> {
  await renderOnPhone(
    <VirtualList
      testID="list"
      items={[...'abcdef']}
      stickyHeaderIndices={[1]}
      renderItem={(item) => <Text>{item}</Text>}
    />
  );
  const nativeEvent = {
    contentOffset: { x: 0, y: scrollOffset },
    contentSize: FRAME,
    layoutMeasurement: FRAME,
  };
  fireEvent.scroll(screen.getByTestId('list'), { nativeEvent });
  await act(() => jest.advanceTimersByTimeAsync(500));
}

function countTransformedViews(): number {
  return screen.root.findAll(
    ({ type, props }) => typeof type === 'string' && StyleSheet.flatten(props.style)?.transform
  ).length;
}

it('mounts the sticky header once its item has scrolled out of the viewport', async () => {
  await renderScrolledList(100);

  expect(countTransformedViews()).toBe(1);
});

// An empty sticky header's translateY is -Infinity at a negative offset, which hides the list on iOS.
it('mounts no sticky header at a negative scroll offset', async () => {
  await renderScrolledList(-1);

  expect(countTransformedViews()).toBe(0);
});
