import type { Page } from '@playwright/test';

import { hasOverlap } from '@/lib/components/scatter/geometry/placeLabels';

import { getButton } from './support/controls';
import { expect, test } from './support/fixtures';
import { swipeVertically } from './support/swipeVertically';

async function readPlotTop(page: Page): Promise<number> {
  return (await page.getByTestId('plot-area').boundingBox())!.y;
}

test.beforeEach(async ({ page }) => {
  await page.goto('/rankings?by=protein&against=sodium');
  await page.getByTestId('plot-label').first().waitFor();
});

test('rendered labels do not overlap', async ({ page }) => {
  const labels = await page.getByTestId('plot-label').all();
  const boxes = await Promise.all(labels.map(async (label) => (await label.boundingBox())!));

  expect(
    boxes.filter((box) => boxes.some((other) => other !== box && hasOverlap(box, other)))
  ).toEqual([]);
});

test('a swipe over the unzoomed plot scrolls the screen', async ({ page }) => {
  const top = await readPlotTop(page);

  await swipeVertically(page, top + 200, top + 100);

  await expect.poll(() => readPlotTop(page)).toBeLessThan(top - 50);
});

test('a swipe over the zoomed plot pans it, and not the screen', async ({ page }) => {
  const top = await readPlotTop(page);
  const readSelectionTop = async () => (await page.getByTestId('plot-selection').boundingBox())!.y;
  await page.getByTestId('plot-area').tap();
  await getButton(page, 'Zoom in').tap();
  await expect(getButton(page, 'Zoom out')).toBeEnabled();
  const selectionTop = await readSelectionTop();

  await swipeVertically(page, top + 200, top + 100);

  await expect.poll(readSelectionTop).toBeLessThan(selectionTop - 50);
  expect(await readPlotTop(page)).toBe(top);
});

test('the zoom button reaches the highest zoom', async ({ page }) => {
  await expect(async () => {
    await getButton(page, 'Zoom in').tap({ force: true });
    await expect(getButton(page, 'Zoom in')).toBeDisabled({ timeout: 500 });
  }).toPass({ intervals: [0] });
});

test('the zoom is kept while a food is open', async ({ page }) => {
  await page.getByTestId('plot-area').tap({ position: { x: 100, y: 200 } });
  await getButton(page, 'Zoom in').tap();
  await expect(getButton(page, 'Zoom out')).toBeEnabled();
  const firstTile = page.getByTestId('plot-area').locator('svg').first();
  const zoomedBox = await firstTile.boundingBox();

  await page.getByTestId('point-card').getByLabel(/^Open/).tap();
  await page.getByTestId('favourite').waitFor();
  await page.goBack();
  await getButton(page, 'Close the card').tap();

  expect(await firstTile.boundingBox()).toEqual(zoomedBox);
});
