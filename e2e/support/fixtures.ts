import { test as base, expect, type BrowserContext } from '@playwright/test';
import { existsSync } from 'node:fs';
import path from 'node:path';

import { startStaticServer } from '@/scripts/web/startStaticServer';

interface Fixtures {
  /** Set to false with `test.use` to start at the first-launch screen. */
  isDisclaimerAccepted: boolean;
  /** The production build that is served at `baseURL`. */
  buildDirectory: string;
  browserErrorCheck: void;
  disclaimerSetup: void;
}

/** Returns a growing list of console errors, uncaught errors and requests outside `origin`. */
function collectBrowserErrors(context: BrowserContext, origin: string | undefined): string[] {
  const errors: string[] = [];
  context.on('console', (message) => {
    if (message.type() === 'error') errors.push(`Console error: ${message.text()}`);
  });
  context.on('weberror', (webError) => errors.push(`Uncaught error: ${webError.error()}`));
  context.on('request', (request) => {
    const url = new URL(request.url());
    if (url.protocol !== 'data:' && url.origin !== origin) errors.push(`External request: ${url}`);
  });
  return errors;
}

export const test = base.extend<Fixtures>({
  isDisclaimerAccepted: [true, { option: true }],
  buildDirectory: path.resolve(__dirname, '../../dist'),

  baseURL: async ({ buildDirectory }, provide) => {
    if (!existsSync(path.join(buildDirectory, 'index.html'))) {
      throw new Error(`${buildDirectory} holds no build. Run "npm run build" first.`);
    }
    const server = await startStaticServer(buildDirectory);
    await provide(server.url);
    server.close();
  },

  // Each test gets a temporary profile on disk. Playwright's default context is incognito, where
  // Chromium emulates the file system, several times more slowly, and installs no app.
  context: async ({ playwright }, provide) => {
    const context = await playwright.chromium.launchPersistentContext('');
    await provide(context);
    await context.close();
  },

  page: ({ context }, provide) => provide(context.pages()[0]),

  disclaimerSetup: [
    async ({ context, isDisclaimerAccepted }, provide) => {
      if (isDisclaimerAccepted) {
        await context.addInitScript(() => {
          // about:blank has no storage.
          if (location.protocol !== 'http:') return;
          localStorage.setItem('pith.disclaimerAcceptedAt', '2026-01-01T00:00:00.000Z');
        });
      }
      await provide();
    },
    { auto: true },
  ],

  browserErrorCheck: [
    async ({ context, baseURL }, provide) => {
      const errors = collectBrowserErrors(context, baseURL);
      await provide();
      expect(errors).toEqual([]);
    },
    { auto: true },
  ],
});

export { expect };
