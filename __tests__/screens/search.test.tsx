import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import { createStandInProviders } from '@/dev/createStandInProviders';
import { createMemoryFoodRepository } from '@/dev/memoryFoodRepository';
import { SAMPLE_TABLE } from '@/dev/sampleTable';

import { createDeferred } from './createDeferred';
import { launchAndAcceptDisclaimer, pressControl } from './launchApp';
import { launchWithUserData } from './launchWithUserData';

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
    await waitFor(() => expect(searchFoods).toHaveBeenCalledWith('spinach', [], expect.anything()));
    await userEvent.paste(input, 'kale');
    await screen.findByLabelText(/^Kale, raw/);

    await act(async () => {
      slowResponse.resolve();
      await Promise.all(searchFoods.mock.results.map((result) => result.value));
    });

    expect(screen.getByLabelText(/^Kale, raw/)).toBeOnTheScreen();
    expect(screen.queryAllByLabelText(/^Spinach/)).toHaveLength(0);
  });

  it.each([
    [140, 0],
    [150, 1],
  ])('%i ms after a keystroke, has %i matching rows', async (elapsedMs, expectedCount) => {
    await launchAndAcceptDisclaimer({ url: 'pith://search' });
    fireEvent.changeText(await screen.findByLabelText('Search foods'), 'kale');

    await act(() => jest.advanceTimersByTimeAsync(elapsedMs));

    expect(screen.queryAllByLabelText(/^Kale, raw/)).toHaveLength(expectedCount);
  });

  it('lists one form of a food', async () => {
    await launchAndAcceptDisclaimer({ url: 'pith://search?q=spinach' });
    expect(await screen.findAllByLabelText(/^Spinach, /)).toHaveLength(1);
  });

  it('lists the other forms after a tap', async () => {
    await launchAndAcceptDisclaimer({ url: 'pith://search?q=spinach' });
    await pressControl('2 forms of Spinach');
    await waitFor(() => expect(screen.getAllByLabelText(/^Spinach, /)).toHaveLength(2));
  });

  it("opens a food at the query's amount", async () => {
    await launchAndAcceptDisclaimer({ url: 'pith://search?q=kale 37 g' });
    await pressControl(/^Kale, raw/);
    expect(await screen.findByTestId('portion-input')).toHaveDisplayValue(/^37/);
  });

  it("opens a nutrient's ranking", async () => {
    await launchAndAcceptDisclaimer({ url: 'pith://search?q=foods high in iron' });
    await pressControl('Iron: Rank foods, highest first');
    expect(await screen.findByTestId('target-picker')).toHaveTextContent(/iron/i);
  });

  it('suggests similar foods under "No foods found"', async () => {
    await launchAndAcceptDisclaimer({ url: 'pith://search?q=oat milk' });
    expect(await screen.findByTestId('search-no-match')).toHaveTextContent(/^No foods found/);
    expect(await screen.findByLabelText(/^Milk, whole/)).toBeOnTheScreen();
  });

  it('lists favourites under their chip', async () => {
    const { sourceCode } = SAMPLE_TABLE.foods.find((food) => food.title === 'Kale')!;
    const favourite = { foodId: `${SAMPLE_TABLE.details.id}-${sourceCode}`, addedAt: 1 };
    await launchWithUserData('pith://search', { favourites: [favourite] });
    await pressControl('Favourites');
    expect(await screen.findByLabelText(/^Kale, raw.*Favourite/)).toBeOnTheScreen();
  });

  it('names an invalid link parameter', async () => {
    await launchAndAcceptDisclaimer({ url: 'pith://search?q=kale&groups=vegetable,candy' });
    expect(await screen.findByText(/Not applied.*“groups=candy”/)).toBeOnTheScreen();
  });
});
