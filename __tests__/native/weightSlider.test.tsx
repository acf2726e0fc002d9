import { act, fireEvent, screen } from '@testing-library/react-native';

import { TermEditor } from '@/lib/components/formulas/TermEditor';
import { playHaptic } from '@/lib/components/ui/playHaptic';

import { renderOnPhone } from './renderOnPhone';

jest.mock('@/lib/components/ui/playHaptic');

const onChange = jest.fn();
const getSlider = () => screen.getByTestId('weight-slider', { includeHiddenElements: true });

function fireTouch(name: 'touchStart' | 'touchMove' | 'touchCancel', pageX = 0, pageY = 0): void {
  fireEvent(getSlider(), name, { nativeEvent: { touches: [{ pageX, pageY }] } });
}

function emitValue(value: number): void {
  act(() => getSlider().props.onChange({ nativeEvent: { value } }));
}

function emitRelease(value: number): void {
  act(() => getSlider().props.onRNCSliderSlidingComplete({ nativeEvent: { value } }));
}

beforeEach(async () => {
  onChange.mockClear();
  await renderOnPhone(
    <TermEditor isAvailable name="Iron" weight={0.5} onChange={onChange} onRemove={jest.fn()} />
  );
});

describe('a horizontal drag', () => {
  beforeEach(() => {
    fireTouch('touchStart', 200, 400);
    fireTouch('touchMove', 150, 405);
    emitValue(Math.fround(-0.8));
  });

  it("rounds the native slider's single-precision value to a step", () => {
    expect(onChange).toHaveBeenCalledWith(-0.8);
  });

  it('plays a haptic', () => {
    expect(playHaptic).toHaveBeenCalledWith('step');
  });
});

it('a tap sets the weight on release', () => {
  fireTouch('touchStart', 100, 400);
  emitRelease(-0.6);

  expect(getSlider().props.tapToSeek).toBe(true);
  expect(onChange).toHaveBeenCalledWith(-0.6);
});

it.each([
  ['moves vertically', () => fireTouch('touchMove', 104, 370)],
  ['the scroll view takes over', () => fireTouch('touchCancel')],
])('a touch that %s changes nothing', (_description, startScroll) => {
  fireTouch('touchStart', 100, 400);
  emitValue(-0.6);
  startScroll();
  emitValue(-0.5);
  emitRelease(-0.5);

  expect(onChange).not.toHaveBeenCalled();
});
