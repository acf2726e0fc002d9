import { buildSync } from 'esbuild';

import { STATE_VISITORS, waitForState } from '../accessibility/appStates';
import { expect, test } from '../support/fixtures';

const [{ text: BUNDLE }] = buildSync({
  entryPoints: ['e2e/phoneLayout/listLayoutDifferences.ts'],
  bundle: true,
  write: false,
  globalName: 'phoneLayout',
  logLevel: 'error',
}).outputFiles;

const DISPLAYS = [
  { viewport: { width: 390, height: 844 }, fontSize: 16 },
  { viewport: { width: 320, height: 640 }, fontSize: 32 },
];

for (const { viewport, fontSize } of DISPLAYS) {
  test.describe(`at ${viewport.width} wide with font size ${fontSize}`, () => {
    test.use({ viewport, contextOptions: { reducedMotion: 'reduce' } });

    test.beforeEach(async ({ page, context }) => {
      const session = await context.newCDPSession(page);
      await session.send('Page.setFontSizes', { fontSizes: { standard: fontSize } });
    });

    for (const [area, visitStates] of Object.entries(STATE_VISITORS)) {
      test(`${area} has the same layout in Yoga as in the browser`, async ({ page }) => {
        await visitStates(page, async (text) => {
          await waitForState(page, text);
          const listDifferences = () =>
            page.evaluate(`${BUNDLE} phoneLayout.listLayoutDifferences()`);
          // A sheet has no height until it is measured, a frame after it mounts.
          await expect.poll(listDifferences, `state "${text}"`).toEqual([]);
        });
      });
    }
  });
}
