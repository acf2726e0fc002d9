import { STATE_VISITORS, waitForState } from './appStates';
import { expect, test } from '../support/fixtures';

test.use({ viewport: { width: 320, height: 640 }, contextOptions: { reducedMotion: 'reduce' } });

test.beforeEach(async ({ page, context }) => {
  const session = await context.newCDPSession(page);
  await session.send('Page.setFontSizes', { fontSizes: { standard: 32 } });
});

/** Lists the text that is truncated, or that is outside the window and cannot be scrolled to. */
function listClippedText() {
  function canScrollSideways(element: Element | null): boolean {
    if (!element) return false;
    return (
      getComputedStyle(element).overflowX === 'auto' || canScrollSideways(element.parentElement)
    );
  }

  function isClipped(element: Element) {
    const { left, right } = element.getBoundingClientRect();
    const isOutside = left < -1 || right > innerWidth + 1;
    return (
      element.scrollWidth > element.clientWidth + 1 || (isOutside && !canScrollSideways(element))
    );
  }

  const textElements = [...document.querySelectorAll('[dir="auto"]:not(input, textarea)')];
  return textElements.filter(isClipped).map((element) => element.textContent);
}

test("text follows the browser's font size", async ({ page }) => {
  await page.goto('/settings');
  await expect(page.getByText('Energy unit')).toHaveCSS('font-size', '32px');
});

for (const [area, visitStates] of Object.entries(STATE_VISITORS)) {
  test(`${area} clips no text at 320 wide and 200%`, async ({ page }) => {
    await visitStates(page, async (text) => {
      await waitForState(page, text);
      expect.soft(await page.evaluate(listClippedText), `state "${text}"`).toEqual([]);
    });
  });
}
