import { act, screen, userEvent } from '@testing-library/react-native';

import { createStandInProviders } from '@/dev/createStandInProviders';
import { createMemoryUserStore } from '@/dev/memoryUserStore';
import * as tabTitleModule from '@/lib/components/ui/TabTitle';
import { selectRankingTarget } from '@/lib/state/rankingStore';
import { type UserStore } from '@/lib/user/userStore';

import { createDeferred } from './createDeferred';
import { launchAndAcceptDisclaimer, pressControl } from './launchApp';
import { launchWithUserData } from './launchWithUserData';
import { createFormula, createSavedRanking } from '../user/userRecords';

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

describe('a stored formula', () => {
  const formula = createFormula(1, { name: 'Lean' });
  const savedRankings = [createSavedRanking(1, { name: 'Lunch', params: { formula: formula.id } })];
  let userStore: UserStore;

  beforeEach(async () => {
    const formulas = [formula, createFormula(2, { name: 'Other' })];
    userStore = await launchWithUserData(`pith://formulas/${formula.id}`, {
      formulas,
      savedRankings,
    });
  });

  it.each([
    ['other', 'Another formula has this name.'],
    ['Lean Diet', 'Another formula has this name.'],
    ['\u200B', 'Give it a name that can be seen.'],
  ])('cannot take the name %j', async (name, expectedMessage) => {
    await userEvent.paste(await screen.findByLabelText('Name'), name);
    await pressControl('Save');

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  it('gets a removed term back in its place on Undo, and keeps a later edit', async () => {
    await pressControl('Remove Protein');
    await pressControl(/^Increase Sodium weight/);

    await userEvent.press(screen.getByText('Undo'));
    await pressControl('Save');

    await screen.findByLabelText('Saved');
    expect((await userStore.load()).formulas[1].terms).toEqual([
      { nutrientId: 'protein', weight: 1 },
      { nutrientId: 'sodium', weight: -0.7 },
    ]);
  });

  it('names the saved rankings that an edit changes', async () => {
    expect(await screen.findByText(/also changes the saved ranking “Lunch”/)).toBeOnTheScreen();
  });

  it('names its saved rankings before a delete, and keeps them', async () => {
    await pressControl('Delete');
    expect(await screen.findByText(/^It is used by the saved ranking “Lunch”/)).toBeOnTheScreen();

    await pressControl('Delete');

    await screen.findByText('Deleted “Lean”.');
    expect(await userStore.load()).toMatchObject({ formulas: [{ name: 'Other' }], savedRankings });
  });
});

describe('the Formulas tab', () => {
  it('mounts only the first of 300 formulas', async () => {
    const formulas = Array.from({ length: 300 }, (_, index) => createFormula(index));
    await launchWithUserData('pith://formulas', { formulas });

    expect((await screen.findAllByLabelText(/^Open Formula/)).length).toBeLessThan(60);
  });

  it('does not render while it is hidden and the ranking changes', async () => {
    const titleSpy = jest.spyOn(tabTitleModule, 'TabTitle');
    const countRenders = () =>
      titleSpy.mock.calls.filter(([{ title }]) => title === 'Formulas').length;
    await launchWithUserData('pith://formulas');
    await pressControl('Apply Lean Diet');
    const expectedCount = countRenders();

    await act(async () => selectRankingTarget({ kind: 'formula', id: 'heart-health' }));

    expect(expectedCount).toBeGreaterThan(0);
    expect(countRenders()).toBe(expectedCount);
  });

  it('names a linked formula that does not exist', async () => {
    await launchWithUserData('pith://formulas/absent');

    expect(
      await screen.findByText(/Not applied from this link: “formulas\/absent”/)
    ).toBeOnTheScreen();
  });
});
