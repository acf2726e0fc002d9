import { screen, userEvent } from '@testing-library/react-native';

import { pressControl } from './launchApp';
import { launchWithUserData } from './launchWithUserData';
import { createSavedRanking, createUuid } from '../user/userRecords';

const LUNCH = createSavedRanking(2, { name: 'Lunch' });
const DINNER = createSavedRanking(1, { name: 'Dinner' });

async function openSavedRankings(savedRankings = [LUNCH, DINNER]) {
  const userStore = await launchWithUserData('pith://rankings?by=fiber', { savedRankings });
  await pressControl('Saved rankings');
  return async () => (await userStore.load()).savedRankings;
}

async function renameLunch(name: string): Promise<void> {
  await pressControl('Edit Lunch');
  await userEvent.paste(await screen.findByDisplayValue('Lunch'), name);
  await pressControl('Rename');
}

it('Save stores the view under the name of what is ranked', async () => {
  const loadRankings = await openSavedRankings([]);
  await pressControl('Save ranking');
  expect(await loadRankings()).toMatchObject([{ name: 'Fiber', params: { by: 'fiber' } }]);
});

it('Rename changes only the name', async () => {
  const loadRankings = await openSavedRankings();
  await renameLunch('Brunch');
  expect(await loadRankings()).toEqual([{ ...LUNCH, name: 'Brunch' }, DINNER]);
});

it("Rename refuses another ranking's name", async () => {
  await openSavedRankings();
  await renameLunch('dinner');
  expect(screen.getByText('Another saved ranking has this name.')).toBeOnTheScreen();
});

it('Update stores the current view', async () => {
  const loadRankings = await openSavedRankings();
  await pressControl('Edit Lunch');
  await pressControl(/^Update/);
  expect(await loadRankings()).toMatchObject([{ id: LUNCH.id, params: { by: 'fiber' } }, DINNER]);
});

it('Delete can be undone', async () => {
  const loadRankings = await openSavedRankings();
  await pressControl('Edit Lunch');
  await pressControl('Delete');
  expect(await loadRankings()).toEqual([DINNER]);

  await userEvent.press(await screen.findByText('Undo'));

  expect(await loadRankings()).toEqual([LUNCH, DINNER]);
});

it('a ranking whose formula is deleted takes another target and keeps its filters', async () => {
  const filters = { groups: 'vegetable', limits: 'sodium:max:140:eaten' };
  const loadRankings = await openSavedRankings([
    { ...LUNCH, params: { ...filters, formula: createUuid(9) } },
  ]);

  await pressControl(/^Lunch, Choose something else to rank by.*Vegetables/);
  await pressControl(/^Rank by something else/);
  await userEvent.paste(await screen.findByLabelText('Search nutrients'), 'Potassium');
  await pressControl(/^Potassium, /);

  expect((await loadRankings())[0].params).toEqual({ ...filters, by: 'potassium' });
});

it('a list of 300 mounts only its first rows', async () => {
  await openSavedRankings(Array.from({ length: 300 }, (_, index) => createSavedRanking(index)));
  expect((await screen.findAllByLabelText(/^Edit Ranking/)).length).toBeLessThan(60);
});
