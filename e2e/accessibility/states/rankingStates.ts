import { pressButton, type StateVisitor } from '../stateVisitor';

export const RANKING_STATES: Record<string, StateVisitor> = {
  async Rankings(page, checkState) {
    await page.goto('/rankings?by=leucine&basis=dry&order=asc&variants=grouped');
    await checkState('foods ranked');
    await pressButton(page, 'foods ranked');
    await checkState('That does not mean they have none');
    await page.goto('/rankings?by=protein&everyday=1&variants=grouped&tables=usda');
    await pressButton(page, 'forms of Bacon');
    await checkState('Shown in the ranking');
    await pressButton(page, 'Close');
    await pressButton(page, 'Rank by');
    await checkState('Published scores');
    await pressButton(page, 'Close');
    await pressButton(page, 'Filters');
    await checkState('One row for each food');
    await pressButton(page, 'Add a limit');
    await pressButton(page, 'Set limit');
    await checkState('Type one amount');
    await page.getByRole('radio', { name: 'At least' }).click();
    await page.getByLabel('Amount').fill('99999');
    await pressButton(page, 'Set limit');
    await pressButton(page, 'Show 0 foods');
    await checkState('Remove this filter');
  },

  async Scores(page, checkState) {
    await page.goto('/rankings?preset=heart-health&basis=serving&order=asc');
    await checkState('foods ranked');
    await pressButton(page, /^Rank 1,/);
    await checkState('Open food detail');
    await page.goto('/rankings?by=nrf');
    await pressButton(page, 'How it works');
    await checkState('Fulgoni');
    await pressButton(page, 'Close');
    await pressButton(page, 'Export');
    await checkState('The top 100 foods');
    await pressButton(page, 'Share as PDF');
    await checkState('Create PDF');
    await pressButton(page, 'Close');
    await pressButton(page, 'Saved rankings');
    await pressButton(page, 'Save ranking');
    await checkState('Saved “All-round (NRF9.3)”');
    await pressButton(page, 'Saved rankings');
    await checkState('Save this ranking');
  },
};
