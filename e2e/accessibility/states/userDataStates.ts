import type { Page } from '@playwright/test';

import { pressButton, type StateVisitor } from '../stateVisitor';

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

export const USER_DATA_STATES: Record<string, StateVisitor> = {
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
    await checkState('No saved ranking uses it');
  },

  async Settings(page, checkState) {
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
  },
};
