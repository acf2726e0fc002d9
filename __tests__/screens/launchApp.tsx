import AsyncStorage from '@react-native-async-storage/async-storage';
import { renderAsync, screen, userEvent } from '@testing-library/react-native';
import { getLinkingURL } from 'expo-linking';
import type { StoreApi } from 'zustand';

import { Root } from '@/app/Root';
import { createStandInProviders } from '@/dev/createStandInProviders';
import { usePreferencesStore } from '@/lib/state/preferencesStore';
import { useServicesStore, type ServiceProviders } from '@/lib/state/services';
import { useStartupStore } from '@/lib/state/startupStore';
import { useToastStore } from '@/lib/state/toastStore';

// Debounces and toast timeouts then do not depend on the machine's speed.
jest.useFakeTimers();

beforeEach(() => AsyncStorage.clear());

interface LaunchOptions {
  providers?: ServiceProviders;
  /** The link that launches the app. */
  url?: string;
}

function resetStore<State>(store: StoreApi<State>): void {
  store.setState(store.getInitialState(), true);
}

/** Starts the app as a new process does. AsyncStorage and `providers` keep their contents. */
export async function launchApp({
  providers = createStandInProviders(),
  url,
}: LaunchOptions = {}): Promise<void> {
  // Start-up overwrites the other stores.
  resetStore(usePreferencesStore);
  resetStore(useServicesStore);
  resetStore(useStartupStore);
  resetStore(useToastStore);
  jest.mocked(getLinkingURL).mockReturnValue(url ?? null);
  await renderAsync(<Root providers={providers} />);
}

export async function pressControl(label: string | RegExp): Promise<void> {
  await userEvent.press(await screen.findByLabelText(label));
}

export async function launchAndAcceptDisclaimer(options?: LaunchOptions): Promise<void> {
  await launchApp(options);
  await pressControl('I understand');
}
