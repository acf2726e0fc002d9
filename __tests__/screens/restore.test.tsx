import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, userEvent } from '@testing-library/react-native';

import { pickFile } from '@/lib/export/pickFile';
import { shareFile } from '@/lib/export/shareFile';
import { formatBackup } from '@/lib/user/backup/formatBackup';
import type { UserData } from '@/lib/user/userData';

import { createDeferred } from './createDeferred';
import { TIMESTAMP } from './createUserStoreWith';
import { pressControl } from './launchApp';
import { launchWithUserData } from './launchWithUserData';
import { createOwnFood } from '../ownFoods/createOwnFood';
import { createFormula, createSavedRanking, createUserData } from '../user/userRecords';

jest.mock('@/lib/export/pickFile');
jest.mock('@/lib/export/shareFile');

const LOCAL = createFormula(1, { name: 'Lean' });
const EDITED = { ...LOCAL, terms: [{ nutrientId: 'protein', weight: 0.4 }] };

function setPickedText(text: string): void {
  const { length, buffer } = Uint8Array.from(Buffer.from(text));
  jest.mocked(pickFile).mockResolvedValue({ size: length, arrayBuffer: async () => buffer });
}

function setPickedData(lists: Partial<UserData>): void {
  setPickedText(formatBackup(createUserData(lists), new Date(0)));
}

async function pressByTestId(testId: string): Promise<void> {
  await userEvent.press(await screen.findByTestId(testId));
}

describe('Restore', () => {
  it('shows how two versions differ, and keeps both by default', async () => {
    const userStore = await launchWithUserData('pith://settings', { formulas: [LOCAL] });
    setPickedData({ formulas: [EDITED] });

    await pressByTestId('restore');
    expect(await screen.findByLabelText('Protein: yours +1.0, in the file +0.4')).toBeOnTheScreen();
    await pressByTestId('confirm-restore');

    await screen.findByText('Restored.');
    expect((await userStore.load()).formulas).toHaveLength(2);
  });

  it('names the saved rankings that Replace changes', async () => {
    const savedRankings = [createSavedRanking(1, { name: 'Lunch', params: { formula: LOCAL.id } })];
    await launchWithUserData('pith://settings', { formulas: [LOCAL], savedRankings });
    setPickedData({ formulas: [EDITED] });

    await pressByTestId('restore');
    await pressControl('Replace');

    expect(screen.getByText(/also changes the saved ranking “Lunch”/)).toBeOnTheScreen();
  });

  it('names a favourite that is an own food in the file', async () => {
    const food = createOwnFood('Whey', { protein: 80 });
    const favourites = [{ foodId: `own-${food.id}`, addedAt: TIMESTAMP }];
    await launchWithUserData('pith://settings');
    setPickedData({ ownFoods: [food], favourites });

    await pressByTestId('restore');

    expect(await screen.findAllByText(/“Whey”/)).toHaveLength(2);
  });

  it('brings the theme to another device', async () => {
    await launchWithUserData('pith://settings');
    await pressControl('Light');
    await pressByTestId('backup');
    setPickedText(jest.mocked(shareFile).mock.calls[0][0].content);
    await screen.unmountAsync();
    await AsyncStorage.clear();

    const userStore = await launchWithUserData('pith://settings');
    await pressByTestId('restore');
    await pressByTestId('confirm-restore');

    expect(await screen.findByLabelText('Light')).toBeChecked();
    expect((await userStore.load()).settings).toEqual([]);
  });

  it('reports a write that fails after the sheet is closed', async () => {
    const userStore = await launchWithUserData('pith://settings');
    const writeCompletion = createDeferred();
    setPickedData({ formulas: [LOCAL] });
    jest.spyOn(userStore, 'apply').mockImplementation(async () => {
      await writeCompletion.promise;
      throw new Error('database or disk is full');
    });
    await pressByTestId('restore');
    await pressByTestId('confirm-restore');
    await pressControl('Close');

    await act(async () => writeCompletion.resolve());

    expect(await screen.findByText(/^That could not be saved/)).toBeOnTheScreen();
  });

  it('shows the progress of a write that is under way', async () => {
    const userStore = await launchWithUserData('pith://settings');
    setPickedData({ formulas: [LOCAL] });
    jest
      .spyOn(userStore, 'apply')
      .mockImplementation((_changes, onProgress) => new Promise(() => onProgress?.(0.4)));

    await pressByTestId('restore');
    await pressByTestId('confirm-restore');

    expect(await screen.findByText('Restoring… 40%')).toBeOnTheScreen();
  });
});

describe('Import', () => {
  it("takes only a file's formulas", async () => {
    const userStore = await launchWithUserData('pith://formulas');
    setPickedData({ formulas: [LOCAL], favourites: [{ foodId: 'sample-1', addedAt: TIMESTAMP }] });

    await pressControl('Import a formula');
    await pressControl('Import');

    await screen.findByLabelText('Open Lean');
    expect(await userStore.load()).toEqual(createUserData({ formulas: [LOCAL] }));
  });

  it('speaks of a formula when it refuses a file', async () => {
    await launchWithUserData('pith://formulas');
    setPickedText('rank,food');

    await pressControl('Import a formula');

    expect(await screen.findByText(/^This is not a Pith formula/)).toBeOnTheScreen();
  });
});
