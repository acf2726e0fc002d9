import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { STATE_VISITORS, waitForState } from './appStates';
import { expect, test } from '../support/fixtures';

async function listViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`)
  );
}

for (const colorScheme of ['dark', 'light'] as const) {
  test.describe(`${colorScheme} theme`, () => {
    test.use({ colorScheme, contextOptions: { reducedMotion: 'reduce' } });

    for (const [area, visitStates] of Object.entries(STATE_VISITORS)) {
      test(`${area} has no axe violation`, async ({ page }) => {
        await visitStates(page, async (text) => {
          await waitForState(page, text);
          expect.soft(await listViolations(page), `state "${text}"`).toEqual([]);
        });
      });
    }

    test.describe('first launch', () => {
      test.use({ isDisclaimerAccepted: false });

      test('has no axe violation', async ({ page }) => {
        await page.goto('/');
        await waitForState(page, 'I understand');
        expect(await listViolations(page)).toEqual([]);
      });
    });
  });
}
