import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { clearInitialURL } from 'expo-linking';
import { Modal, Platform } from 'react-native';

import { SearchScreen } from '@/app/search/SearchScreen';
import { createStandInProviders } from '@/dev/createStandInProviders';
import { createMemoryFoodRepository } from '@/dev/memoryFoodRepository';
import { SAMPLE_TABLE } from '@/dev/sampleTable';

import { launchAndAcceptDisclaimer, launchApp, pressControl } from './launchApp';
import { openLink } from './openLink';
import { createTapEvent } from '../native/createTapEvent';
import { advanceTime, sendCloseRequest, sendSystemBack } from '../native/systemEvents';

/** Both presses arrive before the next render. */
async function pressTwice(control: ReturnType<typeof screen.getByText>): Promise<void> {
  await act(async () => {
    fireEvent.press(control);
    fireEvent.press(control);
  });
}

describe('the tab beneath a launch link to a food', () => {
  beforeEach(async () => {
    await launchAndAcceptDisclaimer({ url: 'pith://food/sample-3' });
    await screen.findByTestId('portion-input');
  });

  it('is not mounted', () => {
    expect(screen.queryByTestId('all-foods', { includeHiddenElements: true })).toBeNull();
  });

  it('mounts after Back', async () => {
    await pressControl('Back');

    expect(await screen.findByTestId('ranked-count')).toBeOnTheScreen();
  });
});

describe('deep links', () => {
  it('follows the launch link after the disclaimer', async () => {
    await launchAndAcceptDisclaimer({ url: 'pith://rankings?by=iron&groups=seafood' });

    expect(await screen.findByLabelText(/^Rank 1, Tuna, canned, 1.5 mg/)).toBeOnTheScreen();
  });

  it('clears the launch link once it has been followed', async () => {
    jest.mocked(clearInitialURL).mockClear();

    await launchAndAcceptDisclaimer({ url: 'pith://settings' });

    expect(clearInitialURL).toHaveBeenCalledTimes(1);
  });

  it('follows a link that arrives while the app is running', async () => {
    await launchAndAcceptDisclaimer({ url: 'pith://settings' });
    await screen.findByText('Preferences');

    await openLink('pith://food/sample-999');

    expect(await screen.findByText('Food not found')).toBeOnTheScreen();
  });

  it('opens a linked food above the open one', async () => {
    await launchAndAcceptDisclaimer({ url: 'pith://food/sample-3?grams=200' });
    await screen.findByLabelText('Compare with…');
    await openLink('pith://food/sample-5');

    await sendSystemBack();

    expect(await screen.findByDisplayValue('200')).toBeOnTheScreen();
  });

  it('applies the same link again after the view has changed', async () => {
    await launchAndAcceptDisclaimer({ url: 'pith://search?q=kale' });
    await userEvent.paste(await screen.findByTestId('search-input'), 'tuna');

    await openLink('pith://search?q=kale');

    expect(screen.getByTestId('search-input')).toHaveDisplayValue('kale');
  });

  it('does not write typed text back to the route', async () => {
    await launchAndAcceptDisclaimer({ url: 'pith://search' });

    await userEvent.type(await screen.findByTestId('search-input'), 'kale');
    await advanceTime(1000);

    expect(screen.UNSAFE_getByType(SearchScreen).props.route.params).toBeUndefined();
  });

  it("closes a tab's sheet when a link opens another tab", async () => {
    await launchAndAcceptDisclaimer();
    await pressControl(/^Filters/);

    await openLink('pith://settings');

    expect(await screen.findByTestId('backup')).toBeOnTheScreen();
  });

  it('shows the question of a covered editor that a link would close', async () => {
    await launchAndAcceptDisclaimer({ url: 'pith://formulas/new' });
    await userEvent.paste(await screen.findByLabelText('Name'), 'Test');
    await openLink('pith://food/sample-3');

    await openLink('pith://settings');

    expect(await screen.findByLabelText('Keep editing')).toBeOnTheScreen();
  });
});

describe('the privacy policy', () => {
  it('opens from Settings', async () => {
    await launchAndAcceptDisclaimer({ url: 'pith://settings' });

    await pressControl(/^Privacy policy/);

    expect(await screen.findByText('Deleting your data')).toBeOnTheScreen();
  });
});

describe("the system's Back", () => {
  it('closes a sheet and leaves its screen open', async () => {
    await launchAndAcceptDisclaimer({ url: 'pith://food/sample-3' });
    await pressControl('Compare with…');

    await sendCloseRequest('Compare with…');

    expect(screen.getByTestId('favourite')).toBeOnTheScreen();
  });

  it('asks about an unsaved formula without a native modal', async () => {
    await launchAndAcceptDisclaimer({ url: 'pith://formulas/new' });
    const nameInput = await screen.findByLabelText('Name');
    await userEvent.paste(nameInput, 'Test');

    if (Platform.OS === 'android') await sendSystemBack();
    else fireEvent(nameInput, 'nativeDismissCancelled', { nativeEvent: { dismissCount: 1 } });

    expect(await screen.findByLabelText('Keep editing')).toBeOnTheScreen();
    expect(screen.UNSAFE_queryByType(Modal)).toBeNull();
  });
});

describe('a double tap', () => {
  it('on "I understand" opens no food', async () => {
    const tapEvent = createTapEvent();
    await launchApp();

    fireEvent.press(await screen.findByLabelText('I understand'), tapEvent);
    fireEvent.press(await screen.findByTestId('ranking-row-sample-8'), tapEvent);

    await advanceTime(500);
    expect(screen.queryByLabelText('Back')).toBeNull();
  });

  it('on a row opens one screen', async () => {
    await launchAndAcceptDisclaimer();
    await pressTwice(await screen.findByTestId('ranking-row-sample-8'));

    await pressControl('Back');

    expect(screen.getByTestId('ranked-count')).toBeOnTheScreen();
  });

  it('on Back closes one screen', async () => {
    await launchAndAcceptDisclaimer({ url: 'pith://food/sample-3' });
    await screen.findByTestId('favourite');
    await openLink('pith://privacy');

    await pressTwice(screen.getByLabelText('Back'));

    expect(screen.getByTestId('favourite')).toBeOnTheScreen();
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
    const columnSpy = jest
      .spyOn(repository, 'loadColumn')
      .mockRejectedValue(new Error('loadColumn failed'));
    const providers = createStandInProviders();
    jest.spyOn(providers.catalogInstaller, 'open').mockResolvedValue(repository);
    await launchAndAcceptDisclaimer({ providers });
    expect(await screen.findByText('Something went wrong')).toBeOnTheScreen();

    columnSpy.mockRestore();
    await pressControl('Try again');

    expect(await screen.findByTestId('ranked-count')).toBeOnTheScreen();
  });
});
