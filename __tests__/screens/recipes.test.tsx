import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { shareAsync } from 'expo-sharing';

import { launchApp, pressControl } from './launchApp';
import { launchWithUserData } from './launchWithUserData';
import { createRecipe, getFoodId } from '../recipes/recipeFixtures';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const OATS_ID = 'sample-16';
const SHRIMP_ID = 'sample-12';
const KALE_ID = 'sample-3';
const PORRIDGE_LINK = `pith://recipes/new?items=${OATS_ID}:100&cooked=400`;

async function enterText(label: string, text: string): Promise<void> {
  await userEvent.paste(await screen.findByLabelText(label), text);
}

describe('the editor', () => {
  it('shows the total and the amount per 100 g of a linked recipe', async () => {
    await launchWithUserData(PORRIDGE_LINK);
    expect(await screen.findByTestId('nutrient-row-energy')).toHaveTextContent(/380 kcal95 kcal/);
  });

  it('names the ingredient that makes a total a lower bound', async () => {
    await launchWithUserData(`pith://recipes/new?items=${OATS_ID}:100,${SHRIMP_ID}:100`);
    expect(await screen.findByTestId('nutrient-row-fiber')).toHaveTextContent(
      /at least 10 g.*No value for “Shrimp”/
    );
  });

  it('stores the recipe and opens it as a food', async () => {
    const userStore = await launchWithUserData(PORRIDGE_LINK);
    await enterText('Name', 'Porridge');

    await pressControl('Save');

    expect(await screen.findByLabelText('Share as a file')).toBeOnTheScreen();
    expect((await userStore.load()).recipes).toMatchObject([
      { name: 'Porridge', cookedGrams: 400 },
    ]);
  });

  it('keeps the form when the save fails', async () => {
    const userStore = await launchWithUserData(PORRIDGE_LINK);
    await enterText('Name', 'Porridge');
    jest.spyOn(userStore, 'apply').mockRejectedValue(new Error('database or disk is full'));

    await pressControl('Save');

    expect(await screen.findByText(/^That could not be saved/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Porridge');
  });

  it('asks before discarding a change', async () => {
    await launchWithUserData(PORRIDGE_LINK);
    await enterText('Servings', '2');

    await pressControl('Back');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('adds a food at the amount in its search', async () => {
    await launchWithUserData('pith://recipes/new');
    await pressControl('Add a food');
    await enterText('Search foods', '30 g kale');

    await userEvent.press(await screen.findByTestId(`search-row-${KALE_ID}`));
    await pressControl('Done');

    expect(await screen.findByLabelText('Kale, raw, 30 g')).toBeOnTheScreen();
  });

  it('keeps a typed amount when its sheet is closed', async () => {
    await launchWithUserData(PORRIDGE_LINK);
    await pressControl('Oats, rolled, 100 g');
    fireEvent.changeText(await screen.findByLabelText('Portion'), '2 helpings');

    await pressControl('Close');

    expect(await screen.findByLabelText('Oats, rolled, 2 helpings (160 g)')).toBeOnTheScreen();
  });

  it('restores a removed ingredient with Undo', async () => {
    await launchWithUserData(PORRIDGE_LINK);
    await pressControl('Oats, rolled, 100 g');
    await pressControl('Remove');

    await pressControl('Undo');

    expect(await screen.findByLabelText('Oats, rolled, 100 g')).toBeOnTheScreen();
  });
});

describe('a pasted list', () => {
  beforeEach(async () => {
    await launchWithUserData('pith://recipes/new');
    await pressControl('Paste a list');
    await enterText(
      'Ingredients, one on each line',
      '- 50 g oats\n- 20-40 g kale\n- salt to taste'
    );
    await pressControl('Find the foods');
  });

  it('keeps the lines that were not confirmed', async () => {
    await pressControl('Add 1 of 3');
    expect(
      await screen.findByText('Pasted but not added: “20-40 g kale” and “salt to taste”.')
    ).toBeOnTheScreen();
  });

  it('adds an assumed amount once it is confirmed', async () => {
    await pressControl('Confirm 20-40 g kale');
    await pressControl('Add 2 of 3');
    expect(await screen.findByLabelText('Kale, raw, 30 g')).toBeOnTheScreen();
  });
});

describe('a saved recipe', () => {
  const porridge = createRecipe('Porridge', { [OATS_ID]: 50 });
  const breakfast = createRecipe('Breakfast', { [getFoodId(porridge)]: 50 });
  const launchAt = (path: string) =>
    launchWithUserData(`pith://${path}`, { recipes: [breakfast, porridge] });

  it("takes a portion from a food's screen", async () => {
    const userStore = await launchAt(`food/${KALE_ID}?grams=25`);
    await pressControl('Add to a recipe');

    await pressControl(/^Porridge/);

    await screen.findByText('Added Kale to “Porridge”.');
    expect((await userStore.load()).recipes[1].ingredients[1]).toMatchObject({
      foodId: KALE_ID,
      grams: 25,
    });
  });

  it('cannot be added to a recipe that it contains', async () => {
    await launchAt(`food/${getFoodId(breakfast)}`);
    await pressControl('Add to a recipe');
    expect(await screen.findByText('Cannot hold “Breakfast”, which contains it')).toBeOnTheScreen();
  });

  describe('after one tap on a suggestion', () => {
    beforeEach(async () => {
      await launchAt(`food/${getFoodId(porridge)}`);
      await pressControl(/^Fill the gaps/);
      await pressControl(/^Add Spinach, raw/);
    });

    it('has its bars recomputed', async () => {
      expect(await screen.findByLabelText(/^Sodium, 67 of 767 mg/)).toBeOnTheScreen();
    });

    it('offers no Undo once a later edit is saved', async () => {
      await pressControl('Close');
      await pressControl('Edit recipe');
      await screen.findByLabelText('Undo');

      await pressControl('Save');

      expect(screen.queryByLabelText('Undo')).toBeNull();
    });

    it('shows its larger serving', async () => {
      await pressControl('Close');
      expect(await screen.findByDisplayValue('130')).toBeOnTheScreen();
    });
  });

  it('leaves its values in the recipes that use it when it is deleted', async () => {
    const userStore = await launchAt(`recipes/${porridge.id}`);
    await pressControl('Delete');
    await screen.findByText(/^The recipe “Breakfast” uses it/);

    await userEvent.press(screen.getAllByLabelText('Delete').at(-1)!);

    await screen.findByText('Deleted “Porridge”.');
    expect((await userStore.load()).recipes).toMatchObject([
      { ingredients: [{ snapshot: { values: { energy: { amount: 380 } } } }] },
    ]);
  });

  it('is imported on another device from its shared file', async () => {
    await launchAt(`food/${getFoodId(breakfast)}`);
    await pressControl('Share as a file');
    await waitFor(() => expect(shareAsync).toHaveBeenCalled());
    const assets = [
      { uri: jest.mocked(shareAsync).mock.calls[0][0], name: 'recipe.json', lastModified: 0 },
    ];
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets });
    await screen.unmountAsync();

    await launchApp({ url: 'pith://search?tables=own' });
    await pressControl('Import a shared recipe');
    await userEvent.press(await screen.findByTestId('confirm-restore'));

    expect(await screen.findByTestId(`search-row-${getFoodId(breakfast)}`)).toHaveTextContent(
      /380/
    );
  });
});
