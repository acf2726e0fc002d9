import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { pickFile } from '@/lib/export/pickFile';
import { shareFile } from '@/lib/export/shareFile';

import { pressControl } from './launchApp';
import { launchWithUserData } from './launchWithUserData';
import { createOwnFood } from '../ownFoods/createOwnFood';

jest.mock('@/lib/export/pickFile');
jest.mock('@/lib/export/shareFile');

const WHEY = createOwnFood('Whey', { protein: 80, fat: 5, carbohydrate: 8 });
const WHEY_URL = `pith://food/own-${WHEY.id}`;
const NEW_FOOD_URL = 'pith://my-foods/new?name=Bar';

async function fillFields(textsByLabel: Record<string, string>) {
  for (const [label, text] of Object.entries(textsByLabel)) {
    fireEvent.changeText(await screen.findByLabelText(label), text);
  }
}

describe('the label form', () => {
  it('starts from a search that found nothing', async () => {
    const store = await launchWithUserData('pith://search?q=skyr');
    await pressControl(/^Add it from its label/);
    await fillFields({ 'Serving size': '150 g', 'Protein (g)': '15' });
    await pressControl('Save');

    await screen.findByLabelText('Edit food');
    expect((await store.load()).ownFoods).toMatchObject([
      { name: 'Skyr', amounts: { protein: 10 } },
    ]);
  });

  it('starts from a copy of a food', async () => {
    await launchWithUserData('pith://food/sample-3');
    await pressControl('Copy to My foods');
    expect(await screen.findByLabelText('Protein (g)')).toHaveDisplayValue('4');
  });

  it('names the impossible field and saves nothing', async () => {
    const store = await launchWithUserData(NEW_FOOD_URL);
    await fillFields({
      'Serving size': '50',
      'Total Carbohydrate (g)': '5',
      'Total Sugars (g)': '9',
    });
    await pressControl('Save');

    expect(await screen.findByText(/^Sugars \(9 g\) cannot be more/)).toBeOnTheScreen();
    expect((await store.load()).ownFoods).toEqual([]);
  });

  it('saves unlikely energy only after a question', async () => {
    const store = await launchWithUserData(`pith://my-foods/${WHEY.id}`, { ownFoods: [WHEY] });
    await fillFields({ 'Calories (kcal)': '100' });
    await pressControl('Save');
    await pressControl('Save as typed');

    await screen.findByLabelText('Edit food');
    expect((await store.load()).ownFoods[0].amounts.energy).toBe(100);
  });

  it('keeps what was typed when the save fails', async () => {
    const store = await launchWithUserData(NEW_FOOD_URL);
    jest.spyOn(store, 'apply').mockRejectedValue(new Error('Disk full'));
    await fillFields({ 'Serving size': '50', 'Protein (g)': '<0.5' });
    await pressControl('Save');

    await screen.findByText(/not (be )?saved/i);
    expect(screen.getByLabelText('Protein (g)')).toHaveDisplayValue('<0.5');
  });

  it('asks before it discards typed text', async () => {
    await launchWithUserData(NEW_FOOD_URL);
    await fillFields({ 'Protein (g)': '5' });
    await pressControl('Back');
    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('a saved food', () => {
  it('is marked as the user’s in the default ranking', async () => {
    await launchWithUserData('pith://rankings', { ownFoods: [WHEY] });
    expect(await screen.findByLabelText(/^Rank 1, Whey.*Mine/)).toBeOnTheScreen();
  });

  it('shows an edit on the ranking beneath it', async () => {
    await launchWithUserData('pith://rankings', { ownFoods: [WHEY] });
    await pressControl(/^Rank 1, Whey/);
    await pressControl('Edit food');
    await fillFields({ 'Protein (g)': '70' });
    await pressControl('Save');
    await screen.findByLabelText('Edit food');
    await pressControl('Back');
    expect(await screen.findByLabelText(/^Rank 1, Whey.*70 g/)).toBeOnTheScreen();
  });

  it('returns with Undo after it is deleted', async () => {
    const store = await launchWithUserData(WHEY_URL, { ownFoods: [WHEY] });
    await pressControl('Edit food');
    await pressControl('Delete');
    await pressControl('Delete');
    await screen.findByText('Deleted “Whey”.');
    expect((await store.load()).ownFoods).toEqual([]);

    await pressControl('Undo');
    await screen.findByLabelText(/^Rank 1, Whey/);
    expect((await store.load()).ownFoods).toEqual([WHEY]);
  });

  it('is in a backup, which leaves out a record that fails deferred validation', async () => {
    const ownFoods = [WHEY, createOwnFood('Damaged', { protein: -1 })];
    await launchWithUserData('pith://settings', { ownFoods });
    await userEvent.press(await screen.findByTestId('backup'));
    expect(JSON.parse(jest.mocked(shareFile).mock.lastCall![0].content).ownFoods).toEqual([WHEY]);
  });
});

it('imports the valid rows of a file after a preview of the others', async () => {
  const store = await launchWithUserData('pith://search?tables=own');
  const { length, buffer } = Uint8Array.from(Buffer.from('name,protein\nSkyr,11\nBar,120'));
  jest.mocked(pickFile).mockResolvedValue({ size: length, arrayBuffer: async () => buffer });

  await userEvent.press(await screen.findByTestId('import-foods'));
  expect(await screen.findByText(/^Protein cannot be 120 g/)).toBeOnTheScreen();
  await userEvent.press(await screen.findByTestId('confirm-import'));

  await screen.findByText('Imported 1 food.');
  expect((await store.load()).ownFoods).toMatchObject([{ name: 'Skyr' }]);
});
