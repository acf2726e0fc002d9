import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { createStandInProviders } from '@/dev/createStandInProviders';
import { createMemoryFoodRepository } from '@/dev/memoryFoodRepository';
import { createMemoryUserStore } from '@/dev/memoryUserStore';
import { SAMPLE_TABLE } from '@/dev/sampleTable';
import type { UserStore } from '@/lib/user/userStore';

import { launchAndAcceptDisclaimer, pressControl } from './launchApp';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

function createDeferred() {
  let resolve = () => {};
  const promise = new Promise<void>((resolvePromise) => {
    resolve = resolvePromise;
  });
  return { promise, resolve };
}

describe('dry matter basis', () => {
  it('shows 50 mg of vitamin C at 90 g of moisture as 0.5%', async () => {
    await launchAndAcceptDisclaimer({ url: 'pith://rankings?by=vitamin-c&groups=vegetable' });
    await screen.findByLabelText(/Spinach, raw, 50 mg/);

    await userEvent.press(screen.getByTestId('basis-dry'));

    expect(await screen.findByLabelText(/Spinach, raw, 0.5%/)).toHaveTextContent(/0\.5%/);
  });

  it('leaves a food without a moisture value out of the ranking', async () => {
    await launchAndAcceptDisclaimer({ url: 'pith://rankings?groups=grain' });
    await screen.findByLabelText(/Cereal, toasted/);

    await userEvent.press(screen.getByTestId('basis-dry'));

    expect(await screen.findByText('1 food ranked')).toBeOnTheScreen();
    expect(screen.queryByLabelText(/Cereal, toasted/)).toBeNull();
  });

  it('shows "DMB unavailable" in the detail of that food', async () => {
    await launchAndAcceptDisclaimer({ url: 'pith://rankings?groups=grain' });

    await pressControl(/Cereal, toasted/);

    expect(await screen.findByText('Food detail')).toBeOnTheScreen();
    expect(await screen.findAllByText(/DMB unavailable/)).not.toHaveLength(0);
  });
});

describe('Compare', () => {
  it('hides a 5% difference and keeps a 50% one under the significance filter', async () => {
    await launchAndAcceptDisclaimer({ url: 'pith://compare?a=sample-1&b=sample-3' });
    expect(await screen.findByTestId('nutrient-row-calcium')).toHaveTextContent(/5%/);

    fireEvent(screen.getByRole('switch', { name: 'Only differences ≥10%' }), 'valueChange', true);

    await waitFor(() => expect(screen.queryByTestId('nutrient-row-calcium')).toBeNull());
    expect(screen.getByTestId('nutrient-row-iron')).toHaveTextContent(/50%/);
  });

  it("fills a slot through a ranking row's screen reader action", async () => {
    await launchAndAcceptDisclaimer({ url: 'pith://rankings?groups=seafood' });
    const row = await screen.findByLabelText(/Tuna, canned/);
    const [action] = row.props.accessibilityActions;
    expect(action.label).toBe('Add to Compare');

    fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName: action.name } });
    await userEvent.press(await screen.findByText('Open Compare'));

    expect(await screen.findByLabelText('Food A: Tuna, canned')).toBeOnTheScreen();
  });
});

describe('the formula editor', () => {
  async function fillNewFormula(userStore: UserStore) {
    const providers = createStandInProviders({ userStore });
    await launchAndAcceptDisclaimer({ providers, url: 'pith://formulas' });
    await pressControl('New formula');
    await userEvent.paste(await screen.findByLabelText('Name'), 'Test');
    await pressControl('Add a nutrient');
    await pressControl(/^Protein, /);
  }

  it('makes one formula from a double tap on Save', async () => {
    const userStore = createMemoryUserStore();
    const writeCompletion = createDeferred();
    const applyDeferred = jest.fn<Promise<void>, Parameters<UserStore['apply']>>((changes) =>
      writeCompletion.promise.then(() => userStore.apply(changes))
    );
    await fillNewFormula({ ...userStore, apply: applyDeferred });

    await pressControl('Save');
    await pressControl('Save');
    await act(async () => writeCompletion.resolve());

    await screen.findByLabelText('Saved');
    expect(applyDeferred).toHaveBeenCalledTimes(1);
    expect((await userStore.load()).formulas).toMatchObject([{ name: 'Test' }]);
  });

  it('keeps the form and shows an error when the save fails', async () => {
    const userStore = createMemoryUserStore();
    await fillNewFormula(userStore);
    jest.spyOn(userStore, 'apply').mockRejectedValue(new Error('database or disk is full'));

    await pressControl('Save');

    expect(await screen.findByText(/^That could not be saved/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Test');
    expect(screen.getByLabelText('Remove Protein')).toBeOnTheScreen();
    expect(screen.getByLabelText('Save')).toBeEnabled();
  });
});

describe('CSV export', () => {
  const FAILURE_MESSAGE = /^The file could not be written/;

  beforeEach(async () => {
    jest.mocked(shareAsync).mockReset();
    await launchAndAcceptDisclaimer({ url: 'pith://rankings?groups=grain' });
    await screen.findByText('2 foods ranked');
  });

  it('leaves the screen unchanged when the share is cancelled', async () => {
    const listTexts = () => screen.getAllByText(/./).map((element) => element.props.children);
    await screen.findByLabelText(/Cereal, toasted/);
    const initialTexts = listTexts();
    // On both platforms a dismissed share sheet resolves without a value.
    jest.mocked(shareAsync).mockResolvedValue();

    await pressControl('Export CSV');

    await waitFor(() => expect(shareAsync).toHaveBeenCalledTimes(1));
    expect(listTexts()).toEqual(initialTexts);
  });

  it('shows a toast and shares nothing when the write fails', async () => {
    jest.spyOn(File.prototype, 'write').mockImplementationOnce(() => {
      throw new Error('ENOSPC');
    });

    await pressControl('Export CSV');

    expect(await screen.findByText(FAILURE_MESSAGE)).toBeOnTheScreen();
    expect(shareAsync).not.toHaveBeenCalled();
  });
});

describe('Search', () => {
  it('never replaces a newer result with a slower, older one', async () => {
    const repository = createMemoryFoodRepository(SAMPLE_TABLE);
    const slowResponse = createDeferred();
    const searchFoods = jest.fn(async (query: string) => {
      if (query === 'spinach') await slowResponse.promise;
      return repository.search(query, []);
    });
    const providers = createStandInProviders();
    jest
      .spyOn(providers.catalogInstaller, 'open')
      .mockResolvedValue({ ...repository, search: searchFoods });
    await launchAndAcceptDisclaimer({ providers, url: 'pith://search' });
    const input = await screen.findByLabelText('Search foods');
    await userEvent.paste(input, 'spinach');
    await waitFor(() => expect(searchFoods).toHaveBeenCalledWith('spinach', [], []));
    await userEvent.paste(input, 'kale');
    await screen.findByLabelText(/^Kale, raw/);

    await act(async () => {
      slowResponse.resolve();
      await Promise.all(searchFoods.mock.results.map((result) => result.value));
    });

    expect(screen.getByLabelText(/^Kale, raw/)).toBeOnTheScreen();
    expect(screen.queryAllByLabelText(/^Spinach/)).toHaveLength(0);
  });
});
