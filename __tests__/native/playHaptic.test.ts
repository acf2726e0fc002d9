import { impactAsync, performAndroidHapticsAsync } from 'expo-haptics';
import { Platform } from 'react-native';

import { playHaptic } from '@/lib/components/ui/playHaptic';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(async () => {}),
  performAndroidHapticsAsync: jest.fn(async () => {}),
}));

// On Android, impactAsync needs the VIBRATE permission, which the release blocks.
const [expectedFunction, unexpectedFunction] =
  Platform.OS === 'ios'
    ? [impactAsync, performAndroidHapticsAsync]
    : [performAndroidHapticsAsync, impactAsync];

it.each([
  ['step', { ios: 'light', android: 'clock-tick' }],
  ['longPress', { ios: 'medium', android: 'long-press' }],
] as const)('plays %s through the API that needs no permission', (effect, expectedTypes) => {
  playHaptic(effect);
  expect(expectedFunction).toHaveBeenLastCalledWith(Platform.select(expectedTypes));
  expect(unexpectedFunction).not.toHaveBeenCalled();
});
