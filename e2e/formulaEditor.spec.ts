import type { Page } from '@playwright/test';

import { getButton, getHeading, getTextbox } from './support/controls';
import { expect, test } from './support/fixtures';
import { createFormula, draftFormula, setWeight } from './support/formulas';

const BACK_ACTIONS: Record<string, (page: Page) => Promise<void>> = {
  "the app's Back": (page) => getButton(page, 'Back').click(),
  "the browser's Back": (page) => page.evaluate(() => history.back()),
};

test('a name with quotes, emoji, Hangul and a leading = comes back unchanged', async ({ page }) => {
  const name = `="Kim's" 김치 🥬`;
  await createFormula(page, name);
  await expect(page).not.toHaveURL('/formulas/new');

  await page.reload();

  await expect(getTextbox(page, 'Name')).toHaveValue(name);
});

test.describe('with an unsaved formula', () => {
  test.use({ hasTouch: true });

  test.beforeEach(async ({ page }) => {
    await page.goto('/formulas');
    await draftFormula(page, 'Draft');
  });

  test('a double tap on Save makes one formula', async ({ page }) => {
    await getButton(page, 'Save').dblclick();
    await expect(getButton(page, 'Saved')).toBeVisible();
    await getButton(page, 'Back').click();

    await expect(getButton(page, 'Open Draft')).toHaveCount(1);
  });

  test('Save is refused once the last term is removed', async ({ page }) => {
    await getButton(page, 'Remove Protein').click();

    await getButton(page, 'Save').click();

    await expect(page.getByRole('alert')).toContainText('Add at least one nutrient.');
    await expect(getButton(page, 'Apply to Rankings')).toBeDisabled();
  });

  test('dragging the slider to its left end sets the weight to −1.0', async ({ page }) => {
    const slider = page.getByTestId('weight-slider');

    await slider.dragTo(slider, { targetPosition: { x: 1, y: 20 }, steps: 5 });

    await expect(getButton(page, 'Increase Protein weight, now −1.0')).toBeVisible();
  });

  test('the top five follows the weights', async ({ page }) => {
    const topFive = page.getByTestId('top-five');
    await expect(topFive).toContainText('Beef jerky');

    await setWeight(page, 'Protein', -0.1);

    await expect(topFive).not.toContainText('Beef jerky');
  });

  test('a scroll that starts on the slider keeps its weight', async ({ page }) => {
    const slider = page.getByTestId('weight-slider');
    await slider.hover();
    const box = (await slider.boundingBox())!;
    const session = await page.context().newCDPSession(page);
    const sendTouch = (type: 'touchStart' | 'touchMove' | 'touchEnd', offset: number) =>
      session.send('Input.dispatchTouchEvent', {
        type,
        touchPoints: [{ x: box.x + 5, y: box.y + 20 - offset }],
      });

    await sendTouch('touchStart', 0);
    for (const offset of [4, 20, 60]) await sendTouch('touchMove', offset);
    await sendTouch('touchEnd', 60);
    await getButton(page, /^Increase Protein weight/).click();
    await expect(getButton(page, 'Increase Protein weight, now +0.6')).toBeVisible();
  });

  test('a tap on the slider sets its weight', async ({ page }) => {
    await page.getByTestId('weight-slider').tap({ position: { x: 5, y: 20 } });

    await expect(getButton(page, 'Increase Protein weight, now −1.0')).toBeVisible();
  });

  for (const [actionName, goBack] of Object.entries(BACK_ACTIONS)) {
    test(`${actionName} asks before discarding it`, async ({ page }) => {
      await goBack(page);
      await getButton(page, 'Keep editing').click();
      await expect(getTextbox(page, 'Name')).toHaveValue('Draft');
      await expect(page).toHaveURL('/formulas/new');

      await goBack(page);
      await getButton(page, 'Discard').click();

      await expect(getHeading(page, 'Formulas')).toBeVisible();
      await expect(page).toHaveURL('/formulas');
      await expect(getButton(page, 'Open Draft')).toBeHidden();
    });
  }
});
