import { cp, mkdtemp, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { test as base } from './fixtures';

/** Serves a copy of the build, which the test may change. */
export const test = base.extend({
  buildDirectory: async ({ buildDirectory }, provide) => {
    const copyDirectory = await mkdtemp(path.join(tmpdir(), 'pith-build-'));
    await cp(buildDirectory, copyDirectory, { recursive: true });
    await provide(copyDirectory);
    await rm(copyDirectory, { recursive: true, maxRetries: 5 });
  },
});

export async function findBuildFile(buildDirectory: string, namePattern: RegExp): Promise<string> {
  const filePaths = await readdir(buildDirectory, { recursive: true });
  const filePath = filePaths.find((candidate) => namePattern.test(path.basename(candidate)));
  if (!filePath) throw new Error(`No file in ${buildDirectory} matches ${namePattern}`);
  return path.join(buildDirectory, filePath);
}
