import { screen } from '@testing-library/react-native';
import { AccessibilityInfo, Text, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { fireGestureHandler } from 'react-native-gesture-handler/jest-utils';

import { ErrorText } from '@/lib/components/ui/ErrorText';
import { LongPressTouchable } from '@/lib/components/ui/LongPressTouchable';
import { playHaptic } from '@/lib/components/ui/playHaptic';
import { ScreenFrame } from '@/lib/components/ui/ScreenFrame';

import { INSETS, renderOnPhone } from './renderOnPhone';

jest.mock('@/lib/components/ui/playHaptic');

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

describe('the screen reader', () => {
  it('announces an error when it appears', async () => {
    await renderOnPhone(<ErrorText message="Enter a name." />);
    expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledWith(
      'Enter a name.',
      { queue: true }
    );
  });
});
