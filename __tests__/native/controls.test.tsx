import { act, fireEvent, renderAsync, screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import {
  AccessibilityInfo,
  DeviceEventEmitter,
  Dimensions,
  KeyboardAvoidingView,
  Modal,
  Platform,
  ScrollView,
  Text,
  View,
} from 'react-native';
import { GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import { fireGestureHandler } from 'react-native-gesture-handler/jest-utils';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { TermEditor } from '@/lib/components/formulas/TermEditor';
import { BottomSheet } from '@/lib/components/ui/BottomSheet';
import { ConfirmDialog } from '@/lib/components/ui/ConfirmDialog';
import { ErrorText } from '@/lib/components/ui/ErrorText';
import { LongPressTouchable } from '@/lib/components/ui/LongPressTouchable';
import { playHaptic } from '@/lib/components/ui/playHaptic';
import { ScreenFrame } from '@/lib/components/ui/ScreenFrame';
import { ScrollColumn } from '@/lib/components/ui/ScrollColumn';
import { ThemeProvider } from '@/lib/theme/ThemeProvider';

jest.mock('@/lib/components/ui/playHaptic');

const FRAME = { x: 0, y: 0, width: 390, height: 844 };
const INSETS = { top: 47, right: 0, bottom: 34, left: 0 };
const KEYBOARD_HEIGHT = 300;
const CONTENT = <Text>Content</Text>;

function renderOnPhone(element: ReactElement) {
  return renderAsync(
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={{ frame: FRAME, insets: INSETS }}>
        <ThemeProvider isDark>{element}</ThemeProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function getKeyboardAvoidingView() {
  return screen.UNSAFE_getByType(KeyboardAvoidingView).find((node) => String(node.type) === 'View');
}

async function showKeyboard(): Promise<void> {
  const layoutEvent = { nativeEvent: { layout: FRAME }, persist: jest.fn() };
  await act(async () => getKeyboardAvoidingView().props.onLayout(layoutEvent));
  const eventName = Platform.OS === 'ios' ? 'keyboardWillShow' : 'keyboardDidShow';
  const endCoordinates = { screenY: FRAME.height - KEYBOARD_HEIGHT, height: KEYBOARD_HEIGHT };
  await act(async () => DeviceEventEmitter.emit(eventName, { endCoordinates }));
}

beforeAll(() => Dimensions.set({ window: { ...FRAME, scale: 3, fontScale: 1 } }));
beforeEach(() => jest.clearAllMocks());

describe('safe areas', () => {
  it('keeps a screen clear of the status bar and the home bar', async () => {
    await renderOnPhone(<ScreenFrame hasBottomInset />);
    const { style } = screen.UNSAFE_getByType(ScreenFrame).findByType(View).props;
    expect(style).toMatchObject({ paddingTop: INSETS.top, paddingBottom: INSETS.bottom });
  });
});

describe('the keyboard', () => {
  it('lifts a sheet by its height', async () => {
    await renderOnPhone(
      <BottomSheet title="Filters" onClose={jest.fn()}>
        {CONTENT}
      </BottomSheet>
    );
    await showKeyboard();
    expect(getKeyboardAvoidingView()).toHaveStyle({ paddingBottom: KEYBOARD_HEIGHT });
  });

  it('pads a form on Android, and leaves it to the scroll insets on iOS', async () => {
    await renderOnPhone(<ScrollColumn>{CONTENT}</ScrollColumn>);
    await showKeyboard();
    const paddingBottom = Platform.OS === 'android' ? KEYBOARD_HEIGHT : 0;
    expect(getKeyboardAvoidingView()).toHaveStyle({ paddingBottom });
    expect(screen.UNSAFE_getByType(ScrollView).props.automaticallyAdjustKeyboardInsets).toBe(true);
  });
});

describe('the system back action', () => {
  it('closes a sheet', async () => {
    const onClose = jest.fn();
    await renderOnPhone(
      <BottomSheet title="Filters" onClose={onClose}>
        {CONTENT}
      </BottomSheet>
    );
    fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');
    expect(onClose).toHaveBeenCalledTimes(1);
  });

  it('cancels a confirmation', async () => {
    const handlers = { onConfirm: jest.fn(), onCancel: jest.fn() };
    await renderOnPhone(
      <ConfirmDialog title="Delete?" message="No undo." confirmLabel="Delete" {...handlers} />
    );
    fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');
    expect(handlers.onCancel).toHaveBeenCalledTimes(1);
    expect(handlers.onConfirm).not.toHaveBeenCalled();
  });
});

describe('a long press', () => {
  it('runs its action with haptic feedback', async () => {
    const handlers = { onPress: jest.fn(), onLongPress: jest.fn() };
    await renderOnPhone(
      <LongPressTouchable
        label="Egg"
        longPressLabel="Add"
        shortcutKey="c"
        testID="row"
        {...handlers}
      >
        {CONTENT}
      </LongPressTouchable>
    );

    fireGestureHandler(screen.UNSAFE_getByType(GestureDetector).props.gesture);

    expect(handlers.onLongPress).toHaveBeenCalledTimes(1);
    expect(playHaptic).toHaveBeenCalledWith('longPress');
  });
});

describe('the weight slider', () => {
  it("rounds the native slider's single-precision value to a step", async () => {
    const onChange = jest.fn();
    await renderOnPhone(
      <TermEditor isAvailable name="Iron" weight={0.5} onChange={onChange} onRemove={jest.fn()} />
    );
    const slider = screen.getByTestId('weight-slider', { includeHiddenElements: true });

    act(() => slider.props.onChange({ nativeEvent: { value: Math.fround(-0.8) } }));

    expect(onChange).toHaveBeenCalledWith(-0.8);
    expect(playHaptic).toHaveBeenCalledWith('step');
  });
});

describe('the screen reader', () => {
  it('announces an error when it appears', async () => {
    await renderOnPhone(<ErrorText message="Enter a name." />);
    expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledWith(
      'Enter a name.',
      { queue: true }
    );
  });
});
