import { screen, waitFor } from '@testing-library/react-native';

import { createStandInProviders } from '@/dev/createStandInProviders';

import { createSpyableProviders } from './createSpyableProviders';
import { createUserStoreWith, TIMESTAMP } from './createUserStoreWith';
import { launchAndAcceptDisclaimer, launchApp, pressControl } from './launchApp';

describe('first launch', () => {
  it('shows the disclaimer once', async () => {
    await launchAndAcceptDisclaimer();
    await screen.findByTestId('ranked-count');
    await screen.unmountAsync();

    await launchApp();

    expect(await screen.findByTestId('ranked-count')).toBeOnTheScreen();
    expect(screen.queryByLabelText('I understand')).toBeNull();
  });
});

it("shows no row of the stored ranking while a link's ranking loads", async () => {
  const { providers, repository } = await createSpyableProviders();
  const { loadColumn } = repository;
  jest
    .spyOn(repository, 'loadColumn')
    .mockImplementation((id) => (id === 'iron' ? new Promise(() => {}) : loadColumn(id)));

  await launchAndAcceptDisclaimer({ providers, url: 'pith://rankings?by=iron' });

  expect(await screen.findByLabelText('Rank by Iron')).toBeOnTheScreen();
  expect(screen.queryAllByTestId(/^ranking-row-/)).toHaveLength(0);
});

describe('a catalog that throws on open', () => {
  it('recovers through "Reinstall data", with the favourites intact', async () => {
    const favourite = { foodId: 'sample-3', addedAt: TIMESTAMP };
    const userStore = await createUserStoreWith({ favourites: [favourite] });
    const catalogError = new Error('file is not a database');
    const providers = createStandInProviders({ userStore, catalogError });
    await launchAndAcceptDisclaimer({ providers, url: 'pith://search' });
    expect(await screen.findByText('The food data cannot be opened')).toBeOnTheScreen();

    await pressControl('Reinstall data');

    expect(await screen.findByLabelText(/^Kale, raw/)).toBeOnTheScreen();
  });
});

describe('a user database that cannot be opened', () => {
  it.each([
    ['corrupt', 'Your saved data cannot be opened'],
    ['newer', 'Your saved data is from a newer version'],
    ['missing', 'Your saved data is missing'],
  ] as const)('names the fault "%s" and continues to Restore', async (userStoreFault, title) => {
    const providers = createStandInProviders({ userStoreFault });
    await launchAndAcceptDisclaimer({ providers, url: 'pith://settings' });
    expect(await screen.findByText(title)).toBeOnTheScreen();

    await pressControl('Continue without it');

    expect(await screen.findByTestId('restore')).toBeOnTheScreen();
  });
});

describe('an invalid stored record', () => {
  beforeEach(async () => {
    const providers = createStandInProviders({
      invalidRecords: [{ kind: 'favourites', key: 'sample-3' }],
    });
    await launchAndAcceptDisclaimer({ providers, url: 'pith://settings' });
  });

  it('is reported at launch', async () => {
    expect(
      await screen.findByText(/^1 favourite could not be read\. Everything else/)
    ).toBeOnTheScreen();
  });

  it('is reported in Settings until the user deletes it', async () => {
    await pressControl('Delete what is damaged');
    await pressControl('Delete');

    await waitFor(() => expect(screen.queryByText(/kept untouched/)).toBeNull());
  });
});

describe('stored ids that the catalog lacks', () => {
  it('keeps and marks a favourite', async () => {
    const favourite = { foodId: 'rda-2410', addedAt: TIMESTAMP };
    const userStore = await createUserStoreWith({ favourites: [favourite] });
    const providers = createStandInProviders({ userStore });

    await launchAndAcceptDisclaimer({ providers, url: 'pith://search' });

    expect(await screen.findByText(/^Unavailable: this food/)).toBeOnTheScreen();
    expect((await userStore.load()).favourites).toEqual([favourite]);
  });

  it("keeps and marks a formula's nutrient", async () => {
    const formula = {
      id: '00000000-0000-4000-8000-000000000001',
      name: 'Thyroid',
      terms: [{ nutrientId: 'iodine', weight: 1 }],
      createdAt: TIMESTAMP,
      updatedAt: TIMESTAMP,
    };
    const userStore = await createUserStoreWith({ formulas: [formula] });
    const providers = createStandInProviders({ userStore });

    await launchAndAcceptDisclaimer({ providers, url: 'pith://formulas' });

    expect(await screen.findByText(/^iodine.*unavailable$/i)).toBeOnTheScreen();
    expect((await userStore.load()).formulas).toEqual([formula]);
  });
});
