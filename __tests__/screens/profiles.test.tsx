import { screen, userEvent } from '@testing-library/react-native';

import { getRankingParams } from '@/lib/state/rankingStore';
import type { UserProfile } from '@/lib/user/records/profileKind';

import { TIMESTAMP } from './createUserStoreWith';
import { pressControl } from './launchApp';
import { launchWithUserData } from './launchWithUserData';
import { createTestProfile } from '../support/testPerson';

const CALCIUM_URL = 'pith://rankings?by=calcium';
const CHEDDAR_ID = 'sample-13';

function launchWithProfile(
  url: string,
  changes?: Partial<UserProfile>,
  hiddenFoodIds: string[] = []
) {
  const profile = createTestProfile({ excludedIngredients: ['milk'], ...changes });
  return launchWithUserData(url, {
    profiles: [profile],
    hiddenFoods: hiddenFoodIds.map((foodId) => ({
      foodId,
      profileId: profile.id,
      hiddenAt: TIMESTAMP,
    })),
    settings: [{ key: 'activeProfileId', value: profile.id }],
  });
}

describe('the profile editor', () => {
  async function fillNewProfile() {
    const userStore = await launchWithUserData(CALCIUM_URL);
    await pressControl('Profile: Anyone');
    await pressControl('New profile');
    await userEvent.paste(await screen.findByLabelText('Name'), 'Theo');
    await userEvent.paste(screen.getByLabelText('Age'), '7');
    await pressControl('Male');
    await pressControl('Leave out milk');
    return userStore;
  }

  it("returns to the new profile's ranking after a save", async () => {
    await fillNewProfile();
    await pressControl('Save profile');

    expect(await screen.findByLabelText('Profile: Theo')).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Rank 1, Almonds.*27% of your day/)).toBeOnTheScreen();
  });

  it('keeps what was typed when the save fails', async () => {
    const userStore = await fillNewProfile();
    jest.spyOn(userStore, 'apply').mockRejectedValue(new Error('database or disk is full'));
    await pressControl('Save profile');

    expect(await screen.findByText(/^That could not be saved/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Theo');
  });

  it('asks before it discards what was typed', async () => {
    await fillNewProfile();
    await pressControl('Back');
    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe("a profile's exclusion", () => {
  it('holds after Clear all', async () => {
    await launchWithProfile(`${CALCIUM_URL}&exclude=tree-nut`);
    await pressControl(/^Filters/);
    await pressControl('Clear all');
    expect(await screen.findByLabelText('Show 18 foods')).toBeOnTheScreen();
  });

  it('stays out of the link', async () => {
    await launchWithProfile(CALCIUM_URL);
    await screen.findByText(/^2 hidden/);
    expect(getRankingParams()).toEqual({ by: 'calcium', basis: 'eaten' });
  });

  it('ends with a switch to no profile', async () => {
    await launchWithProfile(CALCIUM_URL);
    await pressControl('Profile: Mina');
    await pressControl(/^Anyone, /);
    expect(await screen.findByLabelText(/^Rank 1, Cheddar/)).toBeOnTheScreen();
  });

  it('marks a food in Search', async () => {
    await launchWithProfile('pith://search?q=cheddar');
    expect(await screen.findByTestId(`search-row-${CHEDDAR_ID}`)).toHaveTextContent(
      /Contains milk/
    );
  });

  it.each([
    CALCIUM_URL,
    'pith://search?q=kale',
    'pith://food/sample-3',
    'pith://compare?a=sample-1&b=sample-3',
    'pith://formulas/lean-diet',
  ])('says to check the label at %s', async (url) => {
    await launchWithProfile(url);
    expect(await screen.findByText(/check the label/)).toBeOnTheScreen();
  });
});

it('makes a target a ceiling', async () => {
  const userStore = await launchWithProfile('pith://profile');
  await pressControl('Potassium, 2,600 mg');
  await pressControl('Limit to stay under');
  await userEvent.paste(screen.getByLabelText('Amount a day'), '2 g');
  await pressControl('Save target');

  await screen.findByLabelText(/^Potassium, limit 2,000 mg/);
  expect((await userStore.load()).profiles[0].customTargets).toEqual([
    { nutrientId: 'potassium', amount: 2000, isCeiling: true },
  ]);
});

it('restores a deleted profile with its hidden foods on Undo', async () => {
  const userStore = await launchWithProfile('pith://profile', {}, ['sample-3']);
  const { profiles, hiddenFoods } = await userStore.load();
  await pressControl('Delete profile');
  await pressControl('Delete');
  await pressControl('Undo');

  await screen.findByLabelText('Profile: Mina');
  expect(await userStore.load()).toMatchObject({ profiles, hiddenFoods });
});

describe('a link with a life stage', () => {
  it('shows that stage in Rankings and leaves the stored profile', async () => {
    const userStore = await launchWithProfile('pith://rankings?by=iron&stage=pregnancy-19-30');
    await screen.findByLabelText('Profile: Pregnant, 19–30');

    expect(await screen.findByLabelText(/^Rank 1, Cereal.*30% of your day/)).toBeOnTheScreen();
    expect((await userStore.load()).profiles).toMatchObject([{ maternalStatus: 'none' }]);
  });

  it("opens a food in that stage's serving", async () => {
    await launchWithUserData('pith://food/sample-3?stage=child-1-3');
    expect(await screen.findByTestId('portion-input')).toHaveDisplayValue('40');
  });

  it('ends when the user selects a profile', async () => {
    await launchWithProfile('pith://rankings?stage=male-71');
    await pressControl('Profile: Male, 71+');
    await pressControl(/^Mina, /);
    expect(await screen.findByLabelText('Profile: Mina')).toBeOnTheScreen();
  });
});

describe('a hidden food', () => {
  it('leaves the ranking, which counts it', async () => {
    await launchWithUserData(CALCIUM_URL);
    await pressControl(/^Rank 1, Cheddar/);
    await pressControl('Hide this food');
    await pressControl('Back');

    expect(await screen.findByLabelText(/ranked, 1 hidden by you$/)).toBeOnTheScreen();
    expect(screen.queryByTestId(`ranking-row-${CHEDDAR_ID}`)).toBeNull();
  });

  it('can be shown again from the list', async () => {
    await launchWithProfile('pith://hidden-foods', {}, ['sample-3']);
    await pressControl('Show again: Kale');
    expect(await screen.findByText('No hidden foods')).toBeOnTheScreen();
  });
});
