import { expect, type Page } from '@playwright/test';

/** Leaves the app for a document of the same origin, so that the app releases its files. */
async function unloadApp(page: Page): Promise<void> {
  await page.goto('/icon-192.png');
}

export async function clearStorage(page: Page): Promise<void> {
  await unloadApp(page);
  const session = await page.context().newCDPSession(page);
  const { origin } = new URL(page.url());
  await session.send('Storage.clearDataForOrigin', { origin, storageTypes: 'all' });
}

/** Runs in the browser. */
async function overwriteDatabase({ name, start }: { name: string; start: number }): Promise<void> {
  // expo-sqlite gives its files random names, and stores the database's path in a header.
  const headerByteCount = 4096;
  const root = await navigator.storage.getDirectory();
  const directory = await root.getDirectoryHandle('expo-sqlite');
  for await (const fileName of directory.keys()) {
    const handle = await directory.getFileHandle(fileName);
    const file = await handle.getFile();
    if (!(await file.slice(0, headerByteCount).text()).includes(`/${name}\0`)) continue;
    const position = headerByteCount + Math.floor((file.size - headerByteCount) * start);
    const data = new Uint8Array(Math.min(65_536, file.size - position)).fill(0xff);
    const stream = await handle.createWritable({ keepExistingData: true });
    await stream.write({ type: 'write', position, data });
    return stream.close();
  }
  throw new Error(`No stored database is named ${name}`);
}

/** Unloads the app and overwrites 64 kB of a database, from the fraction `start` of its length. */
export async function corruptDatabase(page: Page, name: string, start = 0): Promise<void> {
  await unloadApp(page);
  // The app's worker can hold the file for a moment after the page has gone.
  await expect(() => page.evaluate(overwriteDatabase, { name, start })).toPass();
}
