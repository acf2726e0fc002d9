import { act, screen, userEvent } from '@testing-library/react-native';

import { createStandInProviders } from '@/dev/createStandInProviders';
import { createMemoryUserStore } from '@/dev/memoryUserStore';
import { type UserStore } from '@/lib/user/userStore';

import { createDeferred } from './createDeferred';
import { launchAndAcceptDisclaimer, pressControl } from './launchApp';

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
