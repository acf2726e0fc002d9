import type { Locator, Page } from '@playwright/test';

import { SPINACH } from './support/catalog';
import { getButton, getHeading, openTab } from './support/controls';
import { expect, test } from './support/fixtures';
import { getRankingRow, openRanking, readVisibleRows, waitForRows } from './support/rankings';
import { swipeVertically } from './support/swipeVertically';

async function scrollRanking(page: Page, distance: number): Promise<void> {
  await page.getByTestId('ranking-list').hover();
  await page.mouse.wheel(0, distance);
}

async function readFirstVisibleRank(page: Page): Promise<number> {
  return (await readVisibleRows(page))[0]?.rank ?? 0;
}

test('scrolls to the last food of the whole ranking', async ({ page }) => {
  await openRanking(page, 'tables=usda');

  // Foods that tie are listed by name, and this is the last name without protein.
  await expect(async () => {
    await scrollRanking(page, 10_000_000);
    expect((await readVisibleRows(page)).at(-1)?.name).toMatch(/^Water, with corn syrup/);
  }).toPass();
});

test('a swipe that starts on a row scrolls the ranking', async ({ page }) => {
  await openRanking(page);

  await swipeVertically(page, 700, 100);

  await expect(getButton(page, /^Rank 1,/).first()).not.toBeInViewport();
  await expect(page).toHaveURL(/\/rankings/);
});

test('"Go to it" shows the whole of a leading row', async ({ page }) => {
  const soyIsolateId = 'usda-16122';
  await page.setViewportSize({ width: 320, height: 400 });
  await page.goto(`/ranking?by=protein&food=${soyIsolateId}`);
  await expect(async () => {
    await scrollRanking(page, 1000);
    expect(await readFirstVisibleRank(page)).toBeGreaterThan(5);
  }).toPass();

  await getButton(page, 'Go to it').tap();

  await expect(getRankingRow(page, soyIsolateId)).toBeInViewport({ ratio: 1 });
});

test('"Go to it" reaches a row that is thousands of ranks down', async ({ page }) => {
  await page.goto(`/ranking?by=protein&food=${SPINACH.id}`);

  await getButton(page, 'Go to it').tap();

  await expect(getRankingRow(page, SPINACH.id)).toBeInViewport({ ratio: 1 });
});

test('an animated scroll to the top of a long ranking mounts few rows', async ({ page }) => {
  await openRanking(page, 'by=protein');
  await expect(async () => {
    await scrollRanking(page, 600_000);
    expect(await readFirstVisibleRank(page)).toBeGreaterThan(5000);
  }).toPass();

  await openTab(page, 'Rankings');

  await expect(page.getByTestId('target-picker')).toBeInViewport();
  expect(await page.getByTestId(/^ranking-row-/).count()).toBeLessThan(50);
});

test('the top bar of a scrolled, pushed ranking shows the whole basis', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 640 });
  await page.goto(`/ranking?by=protein&basis=kcal&food=${SPINACH.id}`);

  await getButton(page, 'Go to it').tap();

  const basisText = getButton(page, 'Protein, per 100 kcal').getByText('per 100 kcal');
  expect(await basisText.evaluate((text) => text.scrollWidth - text.clientWidth)).toBe(0);
});

test.describe('a scrolled ranking', () => {
  let visibleRow: Locator;

  test.beforeEach(async ({ page }) => {
    await openRanking(page);
    await scrollRanking(page, 5000);
    await expect.poll(() => readFirstVisibleRank(page)).toBeGreaterThan(30);
    visibleRow = getRankingRow(page, (await waitForRows(page))[3].foodId);
    // A hover waits until the row has stopped moving.
    await visibleRow.hover();
  });

  test('keeps its position after opening a food and going back', async ({ page }) => {
    const expectedBox = await visibleRow.boundingBox();

    await visibleRow.click();
    await expect(getHeading(page, 'Food detail')).toBeVisible();
    await getButton(page, 'Back').click();

    await expect(visibleRow).toBeInViewport();
    await expect.poll(() => visibleRow.boundingBox()).toEqual(expectedBox);
  });

  test('keeps its position when the window changes height', async ({ page }) => {
    const expectedBox = await visibleRow.boundingBox();

    await page.setViewportSize({ width: 390, height: 600 });
    await visibleRow.hover();

    expect(await visibleRow.boundingBox()).toEqual(expectedBox);
  });

  test('scrolls further after a visit to another tab', async ({ page }) => {
    await openTab(page, 'Settings');
    await openTab(page, 'Rankings');

    await scrollRanking(page, 50_000);

    await expect.poll(() => readFirstVisibleRank(page)).toBeGreaterThan(300);
  });

  test('returns to the top when another screen changes what is ranked', async ({ page }) => {
    await openTab(page, 'Formulas');

    await getButton(page, 'Apply Lean Diet').click();

    await expect(getButton(page, 'Rank by Lean Diet')).toBeInViewport();
    await expect.poll(() => readFirstVisibleRank(page)).toBe(1);
  });
});
