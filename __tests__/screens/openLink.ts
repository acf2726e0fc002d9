import { act } from '@testing-library/react-native';
import { Linking } from 'react-native';

/** Delivers `url` to the running app. */
export async function openLink(url: string): Promise<void> {
  const [, handleUrl] = jest.mocked(Linking.addEventListener).mock.lastCall!;
  await act(async () => handleUrl({ url }));
}
