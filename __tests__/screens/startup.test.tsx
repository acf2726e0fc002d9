import { screen } from '@testing-library/react-native';

import { createStandInProviders } from '@/dev/createStandInProviders';
import { NewerDatabaseError } from '@/lib/user/userStore';

import { createUserStoreWith, TIMESTAMP } from './createUserStoreWith';
import { launchAndAcceptDisclaimer, launchApp, pressControl } from './launchApp';

describe('first launch', () => {
  it('shows the disclaimer once', async () => {
    await launchAndAcceptDisclaimer();
    await screen.findByText('20 foods ranked');
    await screen.unmountAsync();

    await launchApp();

    expect(await screen.findByText('20 foods ranked')).toBeOnTheScreen();
    expect(screen.queryByLabelText('I understand')).toBeNull();
  });
});

describe('a catalog that throws on open', () => {
  it('recovers through "Reinstall data", with the favourites intact', async () => {
    const favourite = { foodId: 'sample-3', addedAt: TIMESTAMP };
    const userStore = await createUserStoreWith({ type: 'putFavourite', favourite });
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
    ['Your saved data cannot be opened', new Error('file is not a database')],
    ['Your saved data is from a newer version', new NewerDatabaseError('user_version is 99')],
  ])('says "%s" and continues with a fallback', async (title, userStoreError) => {
    const providers = createStandInProviders({ userStoreError });
    await launchAndAcceptDisclaimer({ providers, url: 'pith://settings' });
    expect(await screen.findByText(title)).toBeOnTheScreen();

    await pressControl('Continue without it');

    expect(await screen.findByText(/New work is saved beside it/)).toBeOnTheScreen();
  });
});

describe('stored ids that the catalog lacks', () => {
  it('keeps and marks a favourite', async () => {
    const favourite = { foodId: 'rda-2410', addedAt: TIMESTAMP };
    const userStore = await createUserStoreWith({ type: 'putFavourite', favourite });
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
    const userStore = await createUserStoreWith({ type: 'putFormula', formula });
    const providers = createStandInProviders({ userStore });

    await launchAndAcceptDisclaimer({ providers, url: 'pith://formulas' });

    expect(await screen.findByText(/^iodine.*unavailable$/i)).toBeOnTheScreen();
    expect((await userStore.load()).formulas).toEqual([formula]);
  });
});
