import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import { createStandInProviders } from '@/dev/createStandInProviders';
import { createMemoryFoodRepository } from '@/dev/memoryFoodRepository';
import { SAMPLE_TABLE } from '@/dev/sampleTable';

import { createDeferred } from './createDeferred';
import { launchAndAcceptDisclaimer } from './launchApp';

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

  it('names an invalid link parameter', async () => {
    await launchAndAcceptDisclaimer({ url: 'pith://search?q=kale&groups=vegetable,candy' });
    expect(await screen.findByText(/Not applied.*“groups=candy”/)).toBeOnTheScreen();
  });
});
