import { expect, type Page } from '@playwright/test';

import { getButton, getTextbox } from './controls';
import { parseDisplayedNumber } from './rankings';

/** Presses a term's plus or minus button until it has `weight`. */
export async function setWeight(page: Page, nutrientName: string, weight: number): Promise<void> {
  const increaseButton = getButton(page, new RegExp(`^Increase ${nutrientName} weight`));
  const decreaseButton = getButton(page, new RegExp(`^Decrease ${nutrientName} weight`));
  const readWeight = async () =>
    parseDisplayedNumber((await increaseButton.getAttribute('aria-label'))!.split('now ')[1]);

  let currentWeight = await readWeight();
  while (currentWeight !== weight) {
    await (currentWeight < weight ? increaseButton : decreaseButton).click();
    await expect.poll(readWeight).not.toBe(currentWeight);
    currentWeight = await readWeight();
  }
}

/** Adds a term to the open editor. Without `weight`, it keeps its initial weight. */
export async function addTerm(page: Page, nutrientName: string, weight?: number): Promise<void> {
  await getButton(page, 'Add a nutrient').click();
  await getTextbox(page, 'Search nutrients').fill(nutrientName);
  await page.getByTestId(`target-${nutrientName.toLowerCase()}`).click();
  if (weight !== undefined) await setWeight(page, nutrientName, weight);
}

/** From the Formulas tab, fills in a new formula that rewards protein, without saving it. */
export async function draftFormula(page: Page, name: string): Promise<void> {
  await getButton(page, 'New formula').click();
  await getTextbox(page, 'Name').fill(name);
  await addTerm(page, 'Protein');
}

export async function saveFormula(page: Page): Promise<void> {
  await getButton(page, 'Save').click();
  await expect(getButton(page, 'Saved')).toBeVisible();
}

/** Launches the app and saves a formula that rewards protein. The editor stays open. */
export async function createFormula(page: Page, name: string): Promise<void> {
  await page.goto('/formulas');
  await draftFormula(page, name);
  await saveFormula(page);
}
