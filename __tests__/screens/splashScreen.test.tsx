import { act, screen } from '@testing-library/react-native';
import * as SplashScreen from 'expo-splash-screen';

import { createStandInProviders } from '@/dev/createStandInProviders';
import { acceptDisclaimer } from '@/lib/state/preferencesStore';

import { createDeferred } from './createDeferred';
import { launchApp } from './launchApp';

jest.mock('expo-splash-screen', () => ({
  preventAutoHideAsync: jest.fn(),
  setOptions: jest.fn(),
  hide: jest.fn(),
}));

/** Launches with storage pending, and resolves to a function that completes the start. */
async function launchWithPendingStorage(providers = createStandInProviders()) {
  const storage = createDeferred();
  providers.acquireStorage = () => storage.promise.then(() => 'granted');
  jest.mocked(SplashScreen.hide).mockClear();
  await launchApp({ providers });
  return () => act(async () => storage.resolve());
}

it('hides for the disclaimer without waiting for storage', async () => {
  await launchWithPendingStorage();

  expect(SplashScreen.hide).toHaveBeenCalled();
});

describe('on a later launch', () => {
  beforeEach(() => acceptDisclaimer());

  it('stays while the services open', async () => {
    await launchWithPendingStorage();

    expect(SplashScreen.hide).not.toHaveBeenCalled();
  });

  it('offers no tab while the services open', async () => {
    await launchWithPendingStorage();

    expect(screen.queryByLabelText('Search')).toBeNull();
  });

  it.each([
    ['the services are open', {}],
    ['the catalog fails to open', { catalogError: new Error('file is not a database') }],
  ])('hides once %s', async (_condition, options) => {
    const completeStart = await launchWithPendingStorage(createStandInProviders(options));

    await completeStart();

    expect(SplashScreen.hide).toHaveBeenCalled();
  });

  it('is replaced by the loading screen after its timeout', async () => {
    await launchWithPendingStorage();

    await act(() => jest.advanceTimersByTimeAsync(1000));

    expect(SplashScreen.hide).toHaveBeenCalled();
    expect(screen.getByLabelText('Opening the food data')).toBeOnTheScreen();
  });
});
