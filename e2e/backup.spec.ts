import type { Page } from '@playwright/test';

import {
  confirmRestore,
  createBackupText,
  createFormulaRecord,
  downloadBackup,
  pickBackup,
} from './support/backups';
import { SPINACH } from './support/catalog';
import { getButton, getHeading, openTab, selectFood } from './support/controls';
import { expect, test } from './support/fixtures';
import { createFormula } from './support/formulas';
import { clearStorage } from './support/storage';

const STORED_FORMULA = createFormulaRecord('Stored');
const OTHER_FORMULA = createFormulaRecord('Other');
const INVALID_FORMULA = { ...createFormulaRecord('Invalid'), terms: [] };

const REFUSED_FILES = [
  { text: '', expectedCause: 'empty' },
  { text: createBackupText([OTHER_FORMULA]).slice(0, -20), expectedCause: 'incomplete' },
  { text: '{"name":"another app"}', expectedCause: 'not a Pith backup' },
  { text: createBackupText([OTHER_FORMULA], 999), expectedCause: 'newer version' },
  { text: createBackupText([OTHER_FORMULA]).padEnd(20_000_001), expectedCause: 'too large' },
  { text: createBackupText([OTHER_FORMULA, INVALID_FORMULA]), expectedCause: 'damaged' },
];

/** Creates one record of every kind, and ends in Settings. */
async function createUserData(page: Page): Promise<void> {
  await createFormula(page, 'Test');
  await getButton(page, 'Apply to Rankings').click();
  await getButton(page, 'Saved rankings').click();
  await getButton(page, 'Save ranking').click();

  await openTab(page, 'Search');
  await selectFood(page, SPINACH);
  await getButton(page, 'Add to favourites').click();
  await expect(getButton(page, 'Remove from favourites')).toBeVisible();
  await getButton(page, 'Back').click();
  await openTab(page, 'Settings');
}

test('back up, clear storage and restore gives equal data', async ({ page }) => {
  await createUserData(page);
  const backup = await downloadBackup(page);
  expect(Object.values(backup.data)).not.toContainEqual([]);
  await clearStorage(page);
  await page.goto('/settings');
  expect(Object.values((await downloadBackup(page)).data).flat()).toEqual([]);

  await pickBackup(page, backup.text);
  await expect(page.getByRole('dialog')).toContainText(
    /1 new formula.*1 new saved ranking.*1 new favourite/
  );
  await confirmRestore(page);
  await page.reload();

  expect((await downloadBackup(page)).data).toEqual(backup.data);
});

test.describe('after a restore', () => {
  const backupText = createBackupText([STORED_FORMULA]);

  test.beforeEach(async ({ page }) => {
    await page.goto('/settings');
    await pickBackup(page, backupText);
    await confirmRestore(page);
  });

  test('the same backup, re-saved by an editor, adds nothing', async ({ page }) => {
    const indentedText = JSON.stringify(JSON.parse(backupText), null, '\t');

    await pickBackup(page, `\uFEFF${indentedText.replaceAll('\n', '\r\n')}`);

    await expect(getHeading(page, 'Nothing to add')).toBeVisible();
  });

  test('an invalid file is refused with its cause and changes nothing', async ({ page }) => {
    for (const { text, expectedCause } of REFUSED_FILES) {
      await pickBackup(page, text);
      await expect(getHeading(page, 'This file cannot be restored')).toBeVisible();
      await expect(page.getByRole('dialog')).toContainText(expectedCause);
      await getButton(page, 'OK').click();
    }

    expect((await downloadBackup(page)).data.formulas).toEqual([STORED_FORMULA]);
  });
});
