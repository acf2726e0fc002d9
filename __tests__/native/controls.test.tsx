import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo, Platform, Text, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { fireGestureHandler } from 'react-native-gesture-handler/jest-utils';

import { ActionButton } from '@/lib/components/ui/ActionButton';
import { AppText } from '@/lib/components/ui/AppText';
import { ErrorText } from '@/lib/components/ui/ErrorText';
import { IconButton } from '@/lib/components/ui/IconButton';
import { LongPressCard } from '@/lib/components/ui/LongPressCard';
import { playHaptic } from '@/lib/components/ui/playHaptic';
import { ScreenFrame } from '@/lib/components/ui/ScreenFrame';

import { INSETS, renderOnPhone } from './renderOnPhone';

jest.mock('@/lib/components/ui/playHaptic');
jest.useFakeTimers();

const CONTENT = <Text>Content</Text>;

beforeEach(() => jest.clearAllMocks());

describe('safe areas', () => {
  it('keeps a screen clear of the status bar and the home bar', async () => {
    await renderOnPhone(<ScreenFrame hasBottomInset />);
    const { style } = screen.UNSAFE_getByType(ScreenFrame).findByType(View).props;
    expect(style).toMatchObject({ paddingTop: INSETS.top, paddingBottom: INSETS.bottom });
  });
});

describe('a long press', () => {
  it('runs its action with haptic feedback', async () => {
    const handlers = { onPress: jest.fn(), onLongPress: jest.fn() };
    await renderOnPhone(
      <LongPressCard label="Egg" longPressLabel="Add" shortcutKey="c" testID="row" {...handlers}>
        {CONTENT}
      </LongPressCard>
    );
    const detector = await waitFor(() => screen.UNSAFE_getByType(GestureDetector));

    fireGestureHandler(detector.props.gesture);

    expect(handlers.onLongPress).toHaveBeenCalledTimes(1);
    expect(playHaptic).toHaveBeenCalledWith('longPress');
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

describe('a control', () => {
  it('is 48 dp on Android and 44 pt on iOS', async () => {
    await renderOnPhone(<IconButton icon="close" label="Close" onPress={jest.fn()} />);

    const expectedSize = Platform.OS === 'android' ? 48 : 44;
    expect(screen.getByLabelText('Close')).toHaveStyle({
      minWidth: expectedSize,
      minHeight: expectedSize,
    });
  });

  it('has a ripple on Android only', async () => {
    await renderOnPhone(<IconButton icon="close" label="Close" onPress={jest.fn()} />);

    const { nativeForegroundAndroid } = screen.getByLabelText('Close').props;
    expect(nativeForegroundAndroid?.type).toBe(Platform.select({ android: 'RippleAndroid' }));
  });

  it('sets its border width to 0 when it loses its outline', async () => {
    await renderOnPhone(<ActionButton emphasis="outlined" label="Save" onPress={jest.fn()} />);

    await screen.rerenderAsync(<ActionButton emphasis="main" label="Save" onPress={jest.fn()} />);

    expect(screen.getByLabelText('Save')).toHaveStyle({ borderWidth: 0 });
  });

  it('ignores a press while it is busy', async () => {
    const onPress = jest.fn();
    await renderOnPhone(<ActionButton isBusy label="Create PDF" onPress={onPress} />);

    fireEvent.press(screen.getByRole('button', { busy: true }));

    expect(onPress).not.toHaveBeenCalled();
  });
});

describe('a title at the largest text size', () => {
  it('caps its line height with its font size', async () => {
    await renderOnPhone(<AppText variant="title">Rankings</AppText>, { fontScale: 2 });

    expect(screen.getByText('Rankings')).toHaveStyle({ fontSize: 30 * 1.3, lineHeight: 36 * 1.3 });
    expect(screen.getByText('Rankings')).toHaveProp('allowFontScaling', false);
  });
});
