import { fireEvent, screen } from '@testing-library/react-native';

import { ActionButton } from '@/lib/components/ui/ActionButton';
import { SwitchRow } from '@/lib/components/ui/SwitchRow';

import { createTapEvent } from './createTapEvent';
import { renderOnPhone } from './renderOnPhone';

jest.useFakeTimers();

const onFirst = jest.fn();
const onSecond = jest.fn();

function tapAfter(delayMs: number, label: string, pageY: number): void {
  jest.advanceTimersByTime(delayMs);
  fireEvent.press(screen.getByLabelText(label), createTapEvent(pageY));
}

beforeEach(async () => {
  jest.clearAllMocks();
  await renderOnPhone(
    <>
      <ActionButton label="First" onPress={onFirst} />
      <ActionButton label="Second" onPress={onSecond} />
      <SwitchRow label="Switch" value={false} onChange={onSecond} />
    </>
  );
  tapAfter(1000, 'First', 200);
});

it('ignores a second tap that lands on another control', () => {
  tapAfter(150, 'Second', 210);

  expect(onSecond).not.toHaveBeenCalled();
});

it('ignores a second tap that starts after 250 ms and lasts 100 ms', () => {
  tapAfter(350, 'Second', 200);

  expect(onSecond).not.toHaveBeenCalled();
});

it('ignores a second tap that lands on a switch', () => {
  fireEvent(screen.getByRole('switch'), 'startShouldSetResponderCapture', createTapEvent(200));
  fireEvent(screen.getByRole('switch'), 'valueChange', true);

  expect(onSecond).not.toHaveBeenCalled();
});

it('ignores a second tap that a busy JavaScript thread delivers late', () => {
  const event = createTapEvent(200);
  jest.advanceTimersByTime(2000);

  fireEvent.press(screen.getByLabelText('Second'), event);

  expect(onSecond).not.toHaveBeenCalled();
});

it('accepts quick repeats on one control', () => {
  tapAfter(100, 'First', 200);
  tapAfter(100, 'First', 200);

  expect(onFirst).toHaveBeenCalledTimes(3);
});

it('accepts a quick tap at another position', () => {
  tapAfter(100, 'Second', 248);

  expect(onSecond).toHaveBeenCalledTimes(1);
});

it('accepts a later tap at the same position', () => {
  tapAfter(400, 'Second', 200);

  expect(onSecond).toHaveBeenCalledTimes(1);
});

it("accepts a screen reader's press, which has no position", () => {
  fireEvent.press(screen.getByLabelText('Second'), { nativeEvent: {} });

  expect(onSecond).toHaveBeenCalledTimes(1);
});
