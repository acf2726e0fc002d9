import { expect, type Locator, type Page } from '@playwright/test';

import { getButton } from './controls';

/** Matches a row's label, such as "Rank 1, Kale, raw, 4.28 g, gold medal, Vegetables". */
const ROW_LABEL_PATTERN =
  /^Rank (\d+), (.+?), (?:score (−?[\d,.]+)|([\d,.]+)(?: g| mg| mcg|%)(?: per g)?), (.+)$/;

export interface RankingRow {
  foodId: string;
  rank: number;
  name: string;
  value: number;
  /** The rest of the label: serving, medal, group and table. */
  details: string;
}

export function parseDisplayedNumber(text: string): number {
  return parseFloat(text.replaceAll(',', '').replace('−', '-'));
}

export function getRankingRow(page: Page, foodId: string): Locator {
  return page.getByTestId(`ranking-row-${foodId}`);
}

export async function readRankedCount(page: Page): Promise<number> {
  return parseDisplayedNumber(await page.getByTestId('ranked-count').innerText());
}

/** Reads the rows in the viewport, top to bottom. Rows are recycled, so DOM order differs. */
export async function readVisibleRows(page: Page): Promise<RankingRow[]> {
  const elements = await getButton(page, /^Rank \d/).evaluateAll((buttons) =>
    buttons
      .map((button) => ({ button, box: button.getBoundingClientRect() }))
      .filter(({ box }) => box.bottom > 0 && box.top < innerHeight)
      .sort((first, second) => first.box.top - second.box.top)
      .map(({ button }) => ({ testId: button.dataset.testid!, label: button.ariaLabel! }))
  );
  return elements.map(({ testId, label }) => {
    const match = ROW_LABEL_PATTERN.exec(label);
    if (!match) throw new Error(`Row label "${label}" has no rank, name or value`);
    const [, rank, name, score, amount, details] = match;
    const foodId = testId.replace('ranking-row-', '');
    const value = parseDisplayedNumber(score ?? amount);
    return { foodId, rank: Number(rank), name, value, details };
  });
}

export async function waitForRows(page: Page): Promise<RankingRow[]> {
  await expect.poll(async () => (await readVisibleRows(page)).length).toBeGreaterThanOrEqual(5);
  return readVisibleRows(page);
}

/** Opens the ranking link with `query`, and returns its first rows. The default is unfiltered. */
export async function openRanking(page: Page, query = 'by=protein'): Promise<RankingRow[]> {
  await page.goto(query ? `/rankings?${query}` : '/rankings');
  return waitForRows(page);
}

/** Runs `changeFilters`, and returns the first rows once the count line has changed. */
export async function applyFilters(
  page: Page,
  changeFilters: () => Promise<void>
): Promise<RankingRow[]> {
  const previousCount = await readRankedCount(page);
  await changeFilters();
  await expect.poll(() => readRankedCount(page)).not.toBe(previousCount);
  return waitForRows(page);
}
