import { chromium } from '@playwright/test';

import { getLaunchOptions } from './web/getLaunchOptions';
import { startStaticServer } from './web/startStaticServer';

const SCREENS = [
  {
    name: 'rankings',
    theme: 'dark',
    link: '/rankings?by=iron&basis=serving&everyday=1&unfortified=1&basic=1&variants=grouped&tables=usda,fndds',
    readyText: 'foods ranked',
  },
  { name: 'food', theme: 'light', link: '/food/usda-11457', readyText: 'Richest in' },
  {
    name: 'compare',
    theme: 'dark',
    link: '/compare?a=usda-11457&b=usda-16070',
    readyText: 'Biggest differences',
  },
  {
    name: 'chart',
    theme: 'light',
    link: '/rankings?by=protein&against=energy&everyday=1&variants=grouped&tables=usda,fndds',
    readyText: 'Less is better',
  },
] as const;

/** Writes the README's screenshots from the production build in dist/. */
async function takeScreenshots(): Promise<void> {
  const server = await startStaticServer('dist');
  const browser = await chromium.launch(getLaunchOptions());
  const page = await browser.newPage({
    baseURL: server.url,
    viewport: { width: 390, height: 844 },
    deviceScaleFactor: 2,
  });
  await page.goto('/');
  await page.getByTestId('accept-disclaimer').click();
  await page.getByTestId('ranked-count').waitFor();

  for (const { name, theme, link, readyText } of SCREENS) {
    await page.emulateMedia({ colorScheme: theme });
    await page.goto(link);
    await page.getByText(readyText).waitFor();
    await page.screenshot({ path: `docs/screenshots/${name}.png`, animations: 'disabled' });
  }
  await browser.close();
  server.close();
}

void takeScreenshots();
