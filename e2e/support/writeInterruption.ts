import type { Page } from '@playwright/test';

const WORKER_URL_PATTERN = /\/worker-\w+\.js$/;
const SUSPEND_PATH = '/suspend-worker';

/** Runs in the database worker. A synchronous request that is never answered suspends it. */
function installWriteHook(allowedWriteCount: number, suspendPath: string): void {
  const { prototype } = Reflect.get(globalThis, 'FileSystemSyncAccessHandle');
  const writeBytes = prototype.write;
  const headerByteCount = 4096;
  let writeCount = 0;
  prototype.write = function (bytes: Uint8Array, options: { at: number }) {
    // At launch expo-sqlite rewrites the header of each unused file in its pool.
    const isPoolSetup = writeCount === 0 && options.at < headerByteCount;
    if (!isPoolSetup && writeCount++ >= allowedWriteCount) {
      const request = new XMLHttpRequest();
      request.open('GET', suspendPath, false);
      request.send();
    }
    return writeBytes.call(this, bytes, options);
  };
}

/**
 * Makes the next launch's database worker stop after `allowedWriteCount` file writes, so that a
 * reload interrupts it at an exact step. Returns a function that tests whether it has stopped.
 */
export async function suspendAfterWrites(
  page: Page,
  allowedWriteCount: number
): Promise<() => boolean> {
  const hookSource = `(${installWriteHook})(${allowedWriteCount}, '${SUSPEND_PATH}');`;
  let isSuspended = false;
  await page.route(SUSPEND_PATH, () => {
    isSuspended = true;
  });
  await page.route(
    WORKER_URL_PATTERN,
    async (route) => {
      const response = await route.fetch();
      await route.fulfill({
        contentType: 'text/javascript',
        body: hookSource + (await response.text()),
      });
    },
    { times: 1 }
  );
  return () => isSuspended;
}
