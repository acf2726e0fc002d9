import { act, fireEvent, screen } from '@testing-library/react-native';
import { ScrollView, Text } from 'react-native';

import { ViewportFirstList } from '@/lib/components/ui/ViewportFirstList';

import { FRAME, renderOnPhone } from './renderOnPhone';

jest.mock('@react-navigation/native', () => ({
  ...jest.requireActual('@react-navigation/native'),
  useScrollToTop: () => {},
}));
jest.useFakeTimers();

/** Lists the characters of `text`, of which two are leading items. */
function createList(text: string, scrollResetKey = text) {
  return (
    <ViewportFirstList
      listItems={(maxCount) => [...text].slice(0, maxCount)}
      leadingCount={2}
      renderItem={(item) => <Text testID="item">{item}</Text>}
      footer={<Text testID="item">.</Text>}
      scrollResetKey={scrollResetKey}
    />
  );
}

function readMountedText(): string {
  return screen
    .getAllByTestId('item')
    .map((element) => element.props.children)
    .join('');
}

function advanceToNextPaint(): Promise<void> {
  return act(() => jest.advanceTimersByTimeAsync(100));
}

it('mounts only the leading items before the first paint', async () => {
  await renderOnPhone(createList('abcd'));

  expect(readMountedText()).toBe('ab');
});

describe('after the first paint', () => {
  beforeEach(async () => {
    await renderOnPhone(createList('abcd'));
    await advanceToNextPaint();
  });

  it('has each item once, and then the footer', () => {
    expect(readMountedText()).toBe('abcd.');
  });

  it('replaces the leading items first', async () => {
    await screen.rerenderAsync(createList('wxyz'));

    expect(readMountedText()).toBe('wxcd.');
  });

  it('replaces the other items after the next paint', async () => {
    await screen.rerenderAsync(createList('wxyz'));
    await advanceToNextPaint();

    expect(readMountedText()).toBe('wxyz.');
  });

  it('leaves no stale item under a list that ends in the viewport', async () => {
    await screen.rerenderAsync(createList('w'));

    expect(readMountedText()).toBe('w.');
  });

  it('updates every item at once if the scroll offset is kept', async () => {
    await screen.rerenderAsync(createList('axbcd', 'abcd'));

    expect(readMountedText()).toBe('axbcd.');
  });
});

describe('a new scroll reset key', () => {
  const { scrollTo } = ScrollView.prototype;

  beforeEach(async () => {
    await renderOnPhone(createList('abcd'));
    await advanceToNextPaint();
    jest.mocked(scrollTo).mockClear();
  });

  it('scrolls a scrolled list to offset 0', async () => {
    const nativeEvent = {
      contentOffset: { x: 0, y: 1 },
      contentSize: FRAME,
      layoutMeasurement: FRAME,
    };
    fireEvent.scroll(screen.UNSAFE_getByType(ScrollView), { nativeEvent });

    await screen.rerenderAsync(createList('wxyz'));

    expect(scrollTo).toHaveBeenCalledWith(expect.objectContaining({ y: 0 }));
  });

  it('sends no scroll command at offset 0', async () => {
    await screen.rerenderAsync(createList('wxyz'));

    expect(scrollTo).not.toHaveBeenCalled();
  });
});
