import type { Page } from '@playwright/test';
import { readFile, rm, truncate, writeFile } from 'node:fs/promises';

import { findBuildFile, test } from './support/buildCopy';
import { getButton, getHeading, openTab } from './support/controls';
import { expect } from './support/fixtures';
import { createFormula, draftFormula, saveFormula } from './support/formulas';
import { openRanking, waitForRows } from './support/rankings';
import { corruptDatabase } from './support/storage';

const CATALOG_ERROR_TITLE = 'The food data cannot be opened';

const ASSET_FAULTS: Record<string, (assetPath: string) => Promise<void>> = {
  missing: (assetPath) => rm(assetPath),
  truncated: (assetPath) => truncate(assetPath, 1_000_000),
  'not a database': (assetPath) => writeFile(assetPath, '<!doctype html>'.repeat(1000)),
};

/** Where the corruption starts, as a fraction of the file's length. */
const CORRUPTION_STARTS = { header: 0, middle: 0.5 };

async function expectRecoveredApp(page: Page): Promise<void> {
  await expect(getButton(page, 'Open Test')).toBeVisible();
  await openTab(page, 'Rankings');
  expect((await waitForRows(page))[0].rank).toBe(1);
}

for (const [faultName, damageAsset] of Object.entries(ASSET_FAULTS)) {
  test(`"Reinstall data" recovers after the catalog asset was ${faultName}`, async ({
    page,
    buildDirectory,
  }) => {
    const assetPath = await findBuildFile(buildDirectory, /^catalog\..+\.db$/);
    const assetBytes = await readFile(assetPath);
    await damageAsset(assetPath);
    await page.goto('/');
    await expect(getHeading(page, CATALOG_ERROR_TITLE)).toBeVisible();

    await writeFile(assetPath, assetBytes);
    await getButton(page, 'Reinstall data').click();

    expect((await waitForRows(page))[0].rank).toBe(1);
  });
}

for (const [partName, start] of Object.entries(CORRUPTION_STARTS)) {
  test(`"Reinstall data" replaces an installed catalog with a corrupt ${partName}, and keeps user data`, async ({
    page,
  }) => {
    await createFormula(page, 'Test');
    await corruptDatabase(page, 'catalog.db', start);
    await page.goto('/formulas');
    await expect(getHeading(page, CATALOG_ERROR_TITLE)).toBeVisible();

    await getButton(page, 'Reinstall data').click();

    await expectRecoveredApp(page);
  });
}

test('an unreadable user database is reported, and new work is still saved', async ({ page }) => {
  await openRanking(page);
  await corruptDatabase(page, 'user.db');
  await page.goto('/formulas');
  await expect(getHeading(page, 'Your saved data cannot be opened')).toBeVisible();

  await getButton(page, 'Continue without it').click();
  await draftFormula(page, 'Test');
  await saveFormula(page);
  await page.goto('/formulas');

  await expectRecoveredApp(page);
});
