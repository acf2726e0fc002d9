import type { Page } from '@playwright/test';
import { readFile, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { writeServiceWorker } from '@/scripts/web/writeServiceWorker';

import { findBuildFile, test } from './support/buildCopy';
import { CATALOG_VERSION, SPINACH } from './support/catalog';
import { getButton, openTab } from './support/controls';
import { expect } from './support/fixtures';
import { createFormula } from './support/formulas';
import { openRanking } from './support/rankings';

const CONTENT_HASH_PATTERN = /[0-9a-f]{32}/;
const NEW_CONTENT_HASH = 'f'.repeat(32);
const NEW_CATALOG_VERSION = 'e'.repeat(CATALOG_VERSION.length);

test.use({ serviceWorkers: 'allow' });

async function waitForServiceWorker(page: Page): Promise<void> {
  await page.waitForFunction(() => navigator.serviceWorker.controller?.state === 'activated');
}

/** Latin-1 maps each byte to one character, so binary files keep their other bytes. */
async function replaceInFile(filePath: string, oldText: string, newText: string): Promise<void> {
  const content = await readFile(filePath, 'latin1');
  await writeFile(filePath, content.replaceAll(oldText, newText), 'latin1');
}

/** Changes the catalog version in a file, the hash in its name, and the reference to it. */
async function updateHashedFile(filePath: string, referrerPath: string): Promise<void> {
  const [oldHash] = CONTENT_HASH_PATTERN.exec(path.basename(filePath))!;
  await replaceInFile(filePath, CATALOG_VERSION, NEW_CATALOG_VERSION);
  await replaceInFile(referrerPath, oldHash, NEW_CONTENT_HASH);
  await rename(filePath, filePath.replace(oldHash, NEW_CONTENT_HASH));
}

async function publishNewVersion(buildDirectory: string): Promise<void> {
  const catalogPath = await findBuildFile(buildDirectory, /^catalog\..+\.db$/);
  const bundlePath = await findBuildFile(buildDirectory, /^index-.+\.js$/);
  await updateHashedFile(catalogPath, bundlePath);
  await updateHashedFile(bundlePath, path.join(buildDirectory, 'index.html'));
  await writeServiceWorker(buildDirectory);
}

test('the build is installable', async ({ page, context }) => {
  await openRanking(page);
  const session = await context.newCDPSession(page);

  const { installabilityErrors } = await session.send('Page.getInstallabilityErrors');

  expect(installabilityErrors).toEqual([]);
});

test('starts with the network off after one visit', async ({ page, context }) => {
  await openRanking(page);
  await waitForServiceWorker(page);
  const session = await context.newCDPSession(page);
  await session.send('Network.clearBrowserCache');
  await context.setOffline(true);

  await page.goto('/search?q=spin');
  await page.getByTestId(`search-row-${SPINACH.id}`).click();

  await expect(page.getByTestId('nutrient-row-iron')).toContainText('2.71 mg');
});

test('a new version replaces the old one and keeps user data', async ({ page, buildDirectory }) => {
  await createFormula(page, 'Test');
  await waitForServiceWorker(page);
  await publishNewVersion(buildDirectory);

  // A browser checks for an update some time after a visit. This starts that check at once.
  const oldWorker = await page.evaluateHandle(() => navigator.serviceWorker.controller!);
  await page.evaluate(async () => void (await (await navigator.serviceWorker.ready).update()));
  await page.waitForFunction((worker) => worker.state === 'redundant', oldWorker);
  await waitForServiceWorker(page);
  await page.goto('/settings');

  await expect(page.getByText(NEW_CATALOG_VERSION)).toBeVisible();
  await openTab(page, 'Formulas');
  await expect(getButton(page, 'Open Test')).toBeVisible();
});
