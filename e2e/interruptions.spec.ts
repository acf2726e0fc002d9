import type { Page } from '@playwright/test';
import fc from 'fast-check';

import {
  createBackupText,
  createFormulaRecord,
  downloadBackup,
  pickBackup,
} from './support/backups';
import { getButton, openTab } from './support/controls';
import { expect, test } from './support/fixtures';
import { createFormula, draftFormula, saveFormula } from './support/formulas';
import { waitForRows } from './support/rankings';
import { suspendAfterWrites } from './support/writeInterruption';

const SEED = 1;
const INTERRUPTION_COUNT = Number(process.env.INTERRUPTION_COUNT ?? 2);
const RESTORED_NAMES = Array.from({ length: 100 }, (_, index) => `Restored ${index}`);

/** Returns distinct seeded counts of the file writes that precede an interruption. */
function sampleWriteCounts(min: number, max: number): number[] {
  const options = { seed: SEED, numRuns: INTERRUPTION_COUNT, unbiased: true };
  return [...new Set(fc.sample(fc.integer({ min, max }), options))];
}

async function readFormulaNames(page: Page): Promise<string[]> {
  await openTab(page, 'Settings');
  const { data } = await downloadBackup(page);
  return data.formulas.map((formula) => formula.name).sort();
}

for (const writeCount of sampleWriteCounts(1, 14)) {
  test(`a reload after write ${writeCount} of a save loses no confirmed save`, async ({ page }) => {
    await createFormula(page, 'Confirmed');
    const isSuspended = await suspendAfterWrites(page, writeCount);
    await page.goto('/formulas');
    await draftFormula(page, 'Interrupted');
    await getButton(page, 'Save').click();
    await expect.poll(isSuspended).toBe(true);

    page.once('dialog', (unloadWarning) => unloadWarning.accept());
    await page.reload();

    await getButton(page, 'Back').click();
    expect([['Confirmed'], ['Confirmed', 'Interrupted']]).toContainEqual(
      await readFormulaNames(page)
    );
  });
}

for (const writeCount of sampleWriteCounts(1, 20)) {
  test(`a reload after write ${writeCount} of a restore applies all or nothing`, async ({
    page,
  }) => {
    await createFormula(page, 'Confirmed');
    const isSuspended = await suspendAfterWrites(page, writeCount);
    await page.goto('/settings');
    await pickBackup(page, createBackupText(RESTORED_NAMES.map(createFormulaRecord)));
    await page.getByTestId('confirm-restore').click();
    await expect.poll(isSuspended).toBe(true);

    await page.reload();

    const allNames = ['Confirmed', ...RESTORED_NAMES].sort();
    expect([['Confirmed'], allNames]).toContainEqual(await readFormulaNames(page));
  });
}

for (const writeCount of sampleWriteCounts(1, 400)) {
  test(`a reload after write ${writeCount} of the first install completes it`, async ({ page }) => {
    const isSuspended = await suspendAfterWrites(page, writeCount);
    await page.goto('/formulas');
    await expect.poll(isSuspended).toBe(true);

    await page.reload();

    await draftFormula(page, 'Test');
    await saveFormula(page);
    await getButton(page, 'Apply to Rankings').click();
    expect((await waitForRows(page))[0].rank).toBe(1);
  });
}
