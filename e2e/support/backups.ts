import { expect, type Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';

import type { UserFormula } from '@/lib/user/records/formulaKind';
import type { UserData } from '@/lib/user/userData';

import { openTab } from './controls';
import { downloadFile } from './downloads';

const TIMESTAMP = '2026-01-01T00:00:00.000Z';

export function createFormulaRecord(name: string): UserFormula {
  const terms = [
    { nutrientId: 'protein', weight: 1 },
    { nutrientId: 'sodium', weight: -0.8 },
  ];
  return { id: randomUUID(), name, terms, createdAt: TIMESTAMP, updatedAt: TIMESTAMP };
}

export function createBackupText(formulas: UserFormula[], version = 1): string {
  const header = { format: 'pith-backup', version, exportedAt: TIMESTAMP };
  const data = { formulas, savedRankings: [], favourites: [], recentViews: [], settings: [] };
  return JSON.stringify({ ...header, ...data });
}

/** From Settings, backs up. Returns the file's text and the user data in it. */
export async function downloadBackup(page: Page): Promise<{ text: string; data: UserData }> {
  const { text } = await downloadFile(page.getByTestId('backup'));
  const { formulas, savedRankings, favourites, recentViews, settings } = JSON.parse(text);
  return { text, data: { formulas, savedRankings, favourites, recentViews, settings } };
}

/** From Settings, picks a file that holds `text`. */
export async function pickBackup(page: Page, text: string): Promise<void> {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    page.getByTestId('restore').click(),
  ]);
  const buffer = Buffer.from(text);
  await fileChooser.setFiles({ name: 'backup.json', mimeType: 'application/json', buffer });
}

export async function confirmRestore(page: Page): Promise<void> {
  await page.getByTestId('confirm-restore').click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

/** A view is stored in the background with no confirmation, but a backup holds only stored data. */
export async function waitForStoredSetting(page: Page, key: string, value: unknown): Promise<void> {
  await openTab(page, 'Settings');
  await expect
    .poll(async () => (await downloadBackup(page)).data.settings)
    .toContainEqual(expect.objectContaining({ key, value }));
}
