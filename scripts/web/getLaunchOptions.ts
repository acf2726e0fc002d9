import { chromium, type LaunchOptions } from '@playwright/test';
import { existsSync } from 'node:fs';
import path from 'node:path';

// The headless shell comes first, because it starts faster.
const EXECUTABLE_NAMES = [
  'chromium-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
  'google-chrome-stable',
];
const MACOS_PATHS = [
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

function listCandidatePaths(): string[] {
  const searchPath: string = process.env.PATH ?? '';
  const pathsOnPath = searchPath
    .split(path.delimiter)
    .flatMap((directory) => EXECUTABLE_NAMES.map((name) => path.join(directory, name)));
  const windowsPaths = [process.env.PROGRAMFILES, process.env.LOCALAPPDATA].flatMap((directory) =>
    directory ? path.join(directory, 'Google/Chrome/Application/chrome.exe') : []
  );
  return [...pathsOnPath, ...MACOS_PATHS, ...windowsPaths, chromium.executablePath()];
}

/** Returns the options that start `CHROMIUM_PATH`, else an installed Chromium or Chrome. */
export function getLaunchOptions(): LaunchOptions {
  const executablePath = process.env.CHROMIUM_PATH || listCandidatePaths().find(existsSync);
  if (!executablePath) {
    throw new Error('No browser was found. Install Chromium or Chrome, or set CHROMIUM_PATH.');
  }
  // The app needs no network, so every host except loopback is made unreachable.
  const hostRules = '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1';
  return { executablePath, args: [hostRules] };
}
