import { act, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { createStandInProviders } from '@/dev/createStandInProviders';
import { createMemoryFoodRepository } from '@/dev/memoryFoodRepository';
import { SAMPLE_TABLE } from '@/dev/sampleTable';

import { launchAndAcceptDisclaimer, pressControl } from './launchApp';

describe('deep links', () => {
  it('follows the launch link after the disclaimer', async () => {
    await launchAndAcceptDisclaimer({ url: 'pith://rankings?by=iron&groups=seafood' });

    expect(await screen.findByLabelText(/^Rank 1, Tuna, canned, 1.5 mg/)).toBeOnTheScreen();
  });

  it('follows a link that arrives while the app is running', async () => {
    await launchAndAcceptDisclaimer({ url: 'pith://settings' });
    await screen.findByText('Preferences');
    const [, handleUrl] = jest.mocked(Linking.addEventListener).mock.lastCall!;

    await act(async () => handleUrl({ url: 'pith://food/sample-999' }));

    expect(await screen.findByText('Food not found')).toBeOnTheScreen();
  });
});

describe('a screen that throws', () => {
  let consoleErrorSpy: jest.SpyInstance;
  beforeEach(() => {
    // React logs every error that a boundary catches.
    consoleErrorSpy = jest.spyOn(console, 'error').mockImplementation();
  });
  afterEach(() => consoleErrorSpy.mockRestore());

  it('shows the recovery screen, whose retry renders the screen again', async () => {
    const repository = createMemoryFoodRepository(SAMPLE_TABLE);
    const rankSpy = jest.spyOn(repository, 'rank').mockRejectedValue(new Error('rank failed'));
    const providers = createStandInProviders();
    jest.spyOn(providers.catalogInstaller, 'open').mockResolvedValue(repository);
    await launchAndAcceptDisclaimer({ providers });
    expect(await screen.findByText('Something went wrong')).toBeOnTheScreen();

    rankSpy.mockRestore();
    await pressControl('Try again');

    expect(await screen.findByText('20 foods ranked')).toBeOnTheScreen();
  });
});
