import { act, fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { Keyboard, Platform, ScrollView, TextInput } from 'react-native';

import { ActionButton } from '@/lib/components/ui/ActionButton';
import { BottomSheet } from '@/lib/components/ui/BottomSheet';
import { revealFocusedInput } from '@/lib/components/ui/keyboard/revealFocusedInput';
import { ScrollColumn } from '@/lib/components/ui/ScrollColumn';
import { TextField } from '@/lib/components/ui/TextField';
import { VirtualList } from '@/lib/components/ui/VirtualList';

import { FRAME, renderOnPhone } from './renderOnPhone';
import {
  ANIMATION_TIMEOUT_MS,
  CONTAINER_HEIGHT,
  getSheetElevation,
  layOutSheet,
  reportHeights,
} from './sheetGeometry';
import { advanceTime, hideKeyboard, KEYBOARD_HEIGHT, showKeyboard } from './systemEvents';

jest.useFakeTimers();
jest.mock('@react-navigation/native', () => ({
  ...jest.requireActual('@react-navigation/native'),
  useScrollToTop: jest.fn(),
}));

const FIELD = <TextField label="Amount" />;

function AmountSheet() {
  const [text, setText] = useState('');
  return (
    <BottomSheet
      title="Limit"
      onClose={jest.fn()}
      footer={<ActionButton label="Save" onPress={jest.fn()} />}
    >
      <TextField label="Amount" value={text} onChangeText={setText} />
    </BottomSheet>
  );
}

describe('a sheet with a field and a footer', () => {
  const EXPECTED_SHEET_HEIGHT = 12 + 48 + 100 + 110;

  beforeEach(async () => {
    await renderOnPhone(<AmountSheet />);
    await reportHeights(screen.getByText('Limit'), [48]);
    await reportHeights(screen.getByLabelText('Amount'), [100]);
    await reportHeights(screen.getByLabelText('Save'), [110]);
    await layOutSheet();
    fireEvent(screen.getByLabelText('Amount'), 'focus', { nativeEvent: { target: 1 } });
    await showKeyboard();
    await advanceTime(ANIMATION_TIMEOUT_MS);
  });

  it('rises above the keyboard whole', () => {
    expect(getSheetElevation()).toBe(EXPECTED_SHEET_HEIGHT + KEYBOARD_HEIGHT);
  });

  it('returns when the keyboard hides', async () => {
    await hideKeyboard();
    await advanceTime(ANIMATION_TIMEOUT_MS);

    expect(getSheetElevation()).toBe(EXPECTED_SHEET_HEIGHT);
  });

  it('never renders the old text after a keystroke', () => {
    const input = screen.UNSAFE_getByType(TextInput).instance;
    const renderedValues: string[] = [];
    input.componentDidUpdate = () => renderedValues.push(input.props.value);

    // React Native's TextInput also renders itself for each change event.
    act(() => {
      input.props.onChangeText('김');
      input.forceUpdate();
    });

    expect(new Set(renderedValues)).toEqual(new Set(['김']));
  });
});

it('does not raise a sheet that already fills the window', async () => {
  await renderOnPhone(<AmountSheet />);
  await reportHeights(screen.getByLabelText('Amount'), [2000]);
  await reportHeights(screen.getByTestId('sheet-handle'), [12, CONTAINER_HEIGHT, FRAME.height]);
  await advanceTime(ANIMATION_TIMEOUT_MS);

  fireEvent(screen.getByLabelText('Amount'), 'focus', { nativeEvent: { target: 1 } });
  await showKeyboard();
  await advanceTime(ANIMATION_TIMEOUT_MS);

  expect(getSheetElevation()).toBe(CONTAINER_HEIGHT - 1);
});

describe('a field that selects its text on focus', () => {
  beforeEach(() => renderOnPhone(<TextField selectTextOnFocus label="Portion" value="150" />));

  it('selects the text by a command', () => {
    fireEvent(screen.getByLabelText('Portion'), 'focus');

    expect(TextInput.prototype.setSelection).toHaveBeenLastCalledWith(0, 3);
  });

  it('leaves the native selection prop off', () => {
    expect(screen.getByLabelText('Portion')).toHaveProp('selectTextOnFocus', false);
  });
});

describe('a scroll', () => {
  it.each([
    ['a screen', <ScrollColumn key="column">{FIELD}</ScrollColumn>],
    ['a list', <VirtualList key="list" items={[]} renderItem={jest.fn()} header={FIELD} />],
  ])('in %s dismisses the keyboard', async (_name, element) => {
    await renderOnPhone(element);
    const dismissSpy = jest.spyOn(Keyboard, 'dismiss').mockClear();

    fireEvent(screen.getByText('Amount'), 'scrollBeginDrag', {
      nativeEvent: { contentOffset: { y: 0 } },
    });
    await advanceTime(0);

    expect(dismissSpy).toHaveBeenCalledTimes(1);
  });
});

describe('keypads', () => {
  it('gives a number pad a Done key', async () => {
    await renderOnPhone(<TextField label="Age" inputMode="numeric" />);

    expect(screen.getByLabelText('Age')).toHaveProp('enterKeyHint', 'done');
  });

  it('gives an amount a keyboard with a slash and letters', async () => {
    await renderOnPhone(<TextField isAmount label="Amount" />);

    const expectedType = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'visible-password';
    expect(screen.getByLabelText('Amount')).toHaveProp('keyboardType', expectedType);
  });
});

describe('revealFocusedInput', () => {
  function revealInputAt(inputBottom: number) {
    const input = { getBoundingClientRect: () => ({ bottom: inputBottom }) };
    const viewport = {
      scrollTop: 50,
      contains: () => true,
      getBoundingClientRect: () => ({ bottom: 400 }),
    };
    const scrollView = { getNativeScrollRef: () => viewport, scrollTo: jest.fn() };
    jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValueOnce(input as TextInput);
    revealFocusedInput(scrollView as unknown as ScrollView);
    return scrollView.scrollTo;
  }

  it('scrolls a covered field into view, with room for its error', () => {
    expect(revealInputAt(600)).toHaveBeenCalledWith({ y: 50 + 200 + 40 });
  });

  it('leaves a visible field in place', () => {
    expect(revealInputAt(200)).not.toHaveBeenCalled();
  });
});
