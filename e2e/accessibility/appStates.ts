import type { Page } from '@playwright/test';

function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name }).last().click();
}

const FAVOURITE_BACKUP = {
  format: 'pith-backup',
  version: 1,
  formulas: [],
  savedRankings: [],
  favourites: ['usda-11457', 'absent-1'].map((foodId) => ({
    foodId,
    addedAt: '2026-01-01T00:00:00Z',
  })),
  recentViews: [],
  settings: [],
};

async function pickRestoreFile(page: Page, content: string) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    page.getByTestId('restore').click(),
  ]);
  await chooser.setFiles({
    name: 'backup.json',
    mimeType: 'application/json',
    buffer: Buffer.from(content),
  });
}

/** Waits until `text` is visible, then checks the page. */
type CheckState = (text: string | RegExp) => Promise<void>;

/** Each entry visits one area's screens, sheets and dialogs. */
export const STATE_VISITORS: Record<string, (page: Page, checkState: CheckState) => Promise<void>> =
  {
    async Rankings(page, checkState) {
      await page.goto('/rankings?by=leucine&basis=dry&order=asc&variants=grouped');
      await checkState('foods ranked');
      await pressButton(page, 'not measured');
      await checkState('These foods are left out');
      await pressButton(page, 'Close');
      await pressButton(page, 'Rank by');
      await checkState('Published scores');
      await pressButton(page, 'Close');
      await pressButton(page, 'Filters');
      await checkState('Group variants');
      await pressButton(page, 'Add a limit');
      await pressButton(page, 'Set limit');
      await checkState('Type an amount');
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
      await pressButton(page, 'About this score');
      await checkState('Fulgoni');
      await pressButton(page, 'Close');
      await pressButton(page, 'Share as PDF');
      await checkState('Create PDF');
      await pressButton(page, 'Close');
      await pressButton(page, 'Saved rankings');
      await pressButton(page, 'Save ranking');
      await checkState('Saved “NRF9.3”');
      await pressButton(page, 'Saved rankings');
      await checkState('Save this ranking');
    },

    async 'Food detail'(page, checkState) {
      await page.goto('/food/usda-01009');
      await checkState('Cholesterol');
      await page.getByTestId('nutrient-row-protein').click();
      await checkState('Rank by this nutrient');
      await pressButton(page, 'Close');
      await pressButton(page, 'Better swaps');
      await checkState('Low sodium');
      await page.goto('/food/usda-0');
      await checkState('Food not found');
    },

    async Compare(page, checkState) {
      await page.goto('/compare?a=usda-01123&basis=dry');
      await checkState('Pick a second food');
      await pressButton(page, 'Choose food B');
      await page.getByTestId('search-input').fill('egg');
      await checkState('Already chosen');
      await page.getByTestId('search-input').fill('spinach');
      await page.getByTestId('search-row-usda-11457').click();
      await checkState('Cholesterol');
    },

    async Formulas(page, checkState) {
      await page.goto('/formulas');
      await checkState('Presets');
      await pressButton(page, 'Open Clean Eating');
      await checkState('Presets are read-only');
      await pressButton(page, 'Duplicate');
      await checkState('Edit formula');
      await pressButton(page, 'Add a nutrient');
      await checkState('Choose a nutrient');
      await pressButton(page, 'Close');
      await pressButton(page, 'Delete');
      await checkState('This cannot be undone');
    },

    async 'Settings and Search'(page, checkState) {
      await page.goto('/settings');
      await checkState('Database version');
      await pickRestoreFile(page, '');
      await checkState('This file is empty');
      await pressButton(page, 'OK');
      await pickRestoreFile(page, JSON.stringify(FAVOURITE_BACKUP));
      await checkState('This will add');
      await page.getByTestId('confirm-restore').click();
      await page.getByRole('tab', { name: 'Search' }).click();
      await checkState(/^Favourites$/);
      await page.getByTestId('search-input').fill('brocoli');
      await checkState('Showing results for');
      await page.getByTestId('search-input').fill('zzqqxx');
      await checkState('No foods found');
    },
  };

export async function waitForState(page: Page, text: string | RegExp) {
  await page.getByText(text).filter({ visible: true }).first().waitFor();
}
