import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';

import { FRAME } from './renderOnPhone';

export const KEYBOARD_HEIGHT = 300;

async function emitKeyboardEvent(change: 'Show' | 'Hide', height: number): Promise<void> {
  const name = `keyboard${Platform.OS === 'ios' ? 'Will' : 'Did'}${change}`;
  const endCoordinates = { screenY: FRAME.height - height, height };
  await act(async () =>
    DeviceEventEmitter.emit(name, { endCoordinates, duration: 0, easing: 'keyboard' })
  );
}

export function showKeyboard(): Promise<void> {
  return emitKeyboardEvent('Show', KEYBOARD_HEIGHT);
}

export function hideKeyboard(): Promise<void> {
  return emitKeyboardEvent('Hide', 0);
}

async function pressAndroidBack(): Promise<void> {
  await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
}

/** Android's Back, or VoiceOver's escape gesture on the sheet or dialog titled `title`. */
export async function sendCloseRequest(title: string): Promise<void> {
  const heading = await screen.findByRole('heading', { name: title });
  if (Platform.OS === 'android') return pressAndroidBack();
  await act(async () => fireEvent(heading, 'accessibilityEscape'));
}

/** Android's Back, or a completed back swipe on iOS. */
export async function sendSystemBack(): Promise<void> {
  if (Platform.OS === 'android') return pressAndroidBack();
  const event = { nativeEvent: { dismissCount: 1 } };
  await act(async () => fireEvent(screen.getByLabelText('Back'), 'dismissed', event));
}

export async function advanceTime(durationMs: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}
