import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import type { FoodRepository } from '@/lib/catalog/foodRepository';

import { createDeferred } from './createDeferred';
import { createSpyableProviders } from './createSpyableProviders';
import { launchAndAcceptDisclaimer, pressControl } from './launchApp';

const SPINACH_ID = 'sample-1';
const KALE_ID = 'sample-3';

async function launchWithRepository(url: string): Promise<FoodRepository> {
  const { providers, repository } = await createSpyableProviders();
  await launchAndAcceptDisclaimer({ providers, url });
  return repository;
}

/** Waits until `foodId` is cached, then leaves every later call of `get` pending. */
async function blockQueriesAfterPreload(repository: FoodRepository, foodId: string): Promise<void> {
  await waitFor(() => expect(repository.findCachedProfile(foodId)).toBeDefined());
  jest.spyOn(repository, 'get').mockReturnValue(new Promise(() => {}));
}

it.each([
  ['search', 'pith://search?q=spinach'],
  ['ranking', 'pith://rankings?by=iron&groups=vegetables'],
])('opens a food from a leading %s row without a query', async (listName, url) => {
  await blockQueriesAfterPreload(await launchWithRepository(url), SPINACH_ID);

  await userEvent.press(screen.getByTestId(`${listName}-row-${SPINACH_ID}`));

  expect(screen.getByTestId('nutrient-row-protein')).toBeOnTheScreen();
});

it('opens Compare from the food picker without a query', async () => {
  const repository = await launchWithRepository(`pith://food/${SPINACH_ID}`);
  await pressControl('Compare with…');
  fireEvent.changeText(await screen.findByTestId('search-input'), 'kale');
  await blockQueriesAfterPreload(repository, KALE_ID);

  await userEvent.press(screen.getByTestId(`search-row-${KALE_ID}`));

  expect(screen.getByTestId('radar')).toBeOnTheScreen();
});

it('keeps the Back button mounted while an uncached food loads', async () => {
  const { providers, repository } = await createSpyableProviders();
  const { get } = repository;
  const response = createDeferred();
  jest.spyOn(repository, 'get').mockImplementation((id) => response.promise.then(() => get(id)));
  await launchAndAcceptDisclaimer({ providers, url: `pith://food/${SPINACH_ID}` });
  const initialButton = await screen.findByLabelText('Back');

  await act(async () => response.resolve());

  await screen.findByTestId('portion-input');
  expect(initialButton).toBeOnTheScreen();
});
