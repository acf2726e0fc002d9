import type { FrameLocator, Page } from '@playwright/test';

import { EGG, KALE, SPINACH } from './support/catalog';
import { getButton, getTextbox } from './support/controls';
import { expect, test } from './support/fixtures';
import { createFormula } from './support/formulas';

async function openHandoutSheet(page: Page): Promise<void> {
  await page.getByTestId('export-menu').filter({ visible: true }).click();
  await getButton(page, /^Share as PDF/).click();
}

/** Presses "Create PDF", and returns the document that goes to the print dialog. */
async function printHandout(page: Page): Promise<FrameLocator> {
  await getButton(page, 'Create PDF').click();
  const handout = page.getByTitle('Handout').contentFrame();
  await expect(handout.locator('body')).toHaveAttribute('data-printed');
  return handout;
}

test.beforeEach(async ({ context }) => {
  // A headless browser has no print dialog, so the call is recorded on the document.
  await context.addInitScript(() => {
    window.print = () => document.body.setAttribute('data-printed', '');
  });
});

test('a ranking handout has the top 25, the filters, the credit and the disclaimer', async ({
  page,
}) => {
  await page.goto('/rankings?by=iron&everyday=1&tables=usda');
  await openHandoutSheet(page);

  const handout = await printHandout(page);

  await expect(handout.locator('tbody tr')).toHaveCount(25);
  await expect(handout.locator('body')).toContainText('Filters: Everyday foods');
  await expect(handout.locator('footer')).toContainText('US Department of Agriculture');
  await expect(handout.locator('footer')).toContainText('not medical advice');
});

test('a comparison handout has the radar, the biggest differences and the table', async ({
  page,
}) => {
  await page.goto(`/compare?a=${SPINACH.id}&b=${KALE.id}`);
  await openHandoutSheet(page);

  const handout = await printHandout(page);

  await expect(handout.getByLabel('Radar chart')).toBeAttached();
  await expect(handout.getByText('Biggest differences')).toBeAttached();
  await expect(handout.locator('tr', { hasText: 'Iron' })).toHaveText(/2\.71 mg\s*1\.47 mg/);
});

test('a food handout has the chosen portion', async ({ page }) => {
  await page.goto(`/food/${EGG.id}?grams=200`);
  await openHandoutSheet(page);

  const handout = await printHandout(page);

  await expect(handout.locator('body')).toContainText(EGG.name);
  await expect(handout.locator('tr', { hasText: /^\s*Protein/ })).toContainText('25.1 g');
});

test('markup in a title, note or formula name stays text', async ({ page }) => {
  const formulaName = '<script>name</script>';
  const title = `</title><script>title</script> "A/B's"`;
  const note = '<img src="note.png"> & <b>bold</b>';
  await createFormula(page, formulaName);
  await getButton(page, 'Apply to Rankings').click();
  await openHandoutSheet(page);
  await getTextbox(page, /^Title/).fill(title);
  await getTextbox(page, /^Note/).fill(note);

  const handout = await printHandout(page);

  await expect(handout.locator('h1')).toHaveText(title);
  await expect(handout.locator('body')).toContainText(note);
  await expect(handout.locator('body')).toContainText(formulaName);
  await expect(handout.locator('script, img, b')).toHaveCount(0);
  // The browser proposes the document's title as the file name.
  expect(await handout.locator('title').textContent()).toMatch(/^[a-z0-9-]+$/);
});
